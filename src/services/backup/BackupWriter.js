import { COLLECTION_NAMES } from '../store/storageFormat';

export const IMAGES_SECTION = 'images';

/** The arrays of a backup file, in the order in which they are written. */
const SECTIONS = [...COLLECTION_NAMES, IMAGES_SECTION];

/** An upper bound on the header, the section names and the trailer of one file. */
const ENVELOPE_SIZE_BYTES = 1000;

function getSectionOpening(sectionIndex) {
  const name = SECTIONS[sectionIndex];
  if (sectionIndex === 0) return `"collections":{"${name}":[`;
  return name === IMAGES_SECTION ? `]},"${name}":[` : `],"${name}":[`;
}

/**
 * Writes a backup's JSON piece by piece, so that memory never holds the whole text. When the next item would take a
 * file past `maxFileSizeBytes`, it starts a further file at `getPath(fileNumber)`. Every file has every section.
 */
export class BackupWriter {
  constructor(files, { header, getPath, maxFileSizeBytes }) {
    this.files = files;
    this.header = header;
    this.getPath = getPath;
    this.capacityBytes = maxFileSizeBytes - ENVELOPE_SIZE_BYTES;
    this.paths = [];
  }

  async startFile() {
    const fileNumber = this.paths.length + 1;
    this.paths.push(this.getPath(fileNumber));
    this.sectionIndex = 0;
    this.isSectionEmpty = true;
    this.contentSizeBytes = 0;
    const headerFields = JSON.stringify({ ...this.header, fileNumber }).slice(1, -1);
    await this.files.writeText(this.paths.at(-1), `{${headerFields},${getSectionOpening(0)}`);
  }

  /** Appends `items` to the array `section`. Sections must be written in the order of SECTIONS. */
  async appendItems(section, items) {
    if (items.length === 0) return;
    const text = JSON.stringify(items).slice(1, -1);
    const sizeBytes = new TextEncoder().encode(text).length + ','.length;

    if (this.contentSizeBytes + sizeBytes > this.capacityBytes) {
      if (items.length > 1) {
        const middleIndex = Math.floor(items.length / 2);
        await this.appendItems(section, items.slice(0, middleIndex));
        await this.appendItems(section, items.slice(middleIndex));
        return;
      }
      if (sizeBytes > this.capacityBytes) throw new RangeError(`Item of sizeBytes=${sizeBytes} fits in no file`);
      await this.advanceToSection(IMAGES_SECTION);
      await this.startFile();
    }

    await this.advanceToSection(section);
    await this.files.appendText(this.paths.at(-1), this.isSectionEmpty ? text : `,${text}`);
    this.isSectionEmpty = false;
    this.contentSizeBytes += sizeBytes;
  }

  /** Completes every file, now that their number is known. Resolves to their paths. */
  async finishFiles() {
    await this.advanceToSection(IMAGES_SECTION);
    for (const path of this.paths) await this.files.appendText(path, `],"fileCount":${this.paths.length}}`);
    return this.paths;
  }

  async advanceToSection(section) {
    let text = '';
    while (this.sectionIndex < SECTIONS.indexOf(section)) {
      this.sectionIndex += 1;
      this.isSectionEmpty = true;
      text += getSectionOpening(this.sectionIndex);
    }
    if (text) await this.files.appendText(this.paths.at(-1), text);
  }
}

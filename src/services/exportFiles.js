const EXPORTS_DIRECTORY = 'exports';
// File systems allow 255 bytes, and a character takes up to four.
const MAX_TITLE_LENGTH = 60;

const MIME_TYPES = { csv: 'text/csv', json: 'application/json', pdf: 'application/pdf', txt: 'text/plain' };

/** Builds a file name from user text. Only letters, digits and single hyphens remain. */
export function createFileName(title, extension) {
  const hyphenated = title
    .normalize('NFC')
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
  const baseName = [...hyphenated].slice(0, MAX_TITLE_LENGTH).join('').replace(/^-|-$/g, '');
  return `${baseName || 'Creasebook'}.${extension}`;
}

/** The path in `device.cacheFiles` for an export. */
export const getExportPath = (title, extension) => `${EXPORTS_DIRECTORY}/${createFileName(title, extension)}`;

export function shareExport({ device }, path) {
  return device.sharing.shareFile({ path, mimeType: MIME_TYPES[path.split('.').at(-1)] });
}

export async function shareTextFile(context, { title, extension, text }) {
  const path = getExportPath(title, extension);
  await context.device.cacheFiles.writeText(path, text);
  await shareExport(context, path);
}

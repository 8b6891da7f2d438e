import { readBackup } from '../../src/services/backup/backupReader';
import { createBackup } from '../../src/services/backup/backupService';
import { importBackup } from '../../src/services/backup/importService';
import { createMemoryFiles } from './createMemoryFiles';
import { createTestContext } from './testContext';

/** What the document picker resolves to for a file that holds `text`. */
export const createTextDocument = (text) => ({
  name: 'backup.json',
  sizeBytes: Buffer.byteLength(text),
  readText: async () => text,
});

/** Resolves to the text of each file of a new backup. `options` are passed to createBackup. */
export async function exportBackupTexts(context, options) {
  const { paths } = await createBackup(context, options);
  return Promise.all(paths.map((path) => context.device.cacheFiles.readText(path)));
}

export const exportBackupText = async (context) => (await exportBackupTexts(context))[0];

export async function importBackupText(context, text) {
  return importBackup(context, await readBackup(createTextDocument(text)));
}

/** Backs up `source` and imports the file on `target`. Resolves to the import's summary. */
export const transferBackup = async (source, target) => importBackupText(target, await exportBackupText(source));

/** Starts the app on a copy of `contents`, a Map from path to bytes. */
export const createContextFromFiles = (contents, deviceOverrides) =>
  createTestContext({ files: createMemoryFiles({ contents: new Map(contents) }), ...deviceOverrides });

/** A second device with the same files and time as `context`. */
export const cloneContext = ({ device }) =>
  createContextFromFiles(device.files.contents, { startTimeMs: device.getTime() });

/** Returns `{ [path]: bytes }` for the files under `directory`. */
export const readDirectory = ({ device }, directory) =>
  Object.fromEntries([...device.files.contents].filter(([path]) => path.startsWith(`${directory}/`)));

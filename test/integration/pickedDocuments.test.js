import { readBackup } from '../../src/services/backup/backupReader';
import { pickRosterFile } from '../../src/services/rosterImportService';
import { createTextDocument, exportBackupText } from '../support/backupTransfer';
import { createTestContext } from '../support/testContext';

const createDocument = (text, fields) => ({
  ...createTextDocument(text),
  readBytes: async () => Buffer.from(text),
  deleteCopy: jest.fn(),
  ...fields,
});

const readRoster = (document) =>
  pickRosterFile(createTestContext({ documents: { pickDocument: async () => document } }));

describe.each([
  ['backup', readBackup, () => exportBackupText(createTestContext())],
  ['roster', readRoster, async () => '18 Kai Ito'],
])('the picker’s copy of a %s', (_kind, readDocument, createText) => {
  test('is deleted once it is read', async () => {
    const document = createDocument(await createText());
    await readDocument(document);
    expect(document.deleteCopy).toHaveBeenCalledTimes(1);
  });

  test('is deleted when it is refused as too large', async () => {
    const document = createDocument('', { sizeBytes: Number.MAX_SAFE_INTEGER });
    await expect(readDocument(document)).rejects.toThrow('MB');
    expect(document.deleteCopy).toHaveBeenCalledTimes(1);
  });

  test('is still read if it cannot be deleted', async () => {
    const document = createDocument(await createText(), { deleteCopy: () => Promise.reject(new Error('EACCES')) });
    await expect(readDocument(document)).resolves.toEqual(expect.any(Object));
  });
});

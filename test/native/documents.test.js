import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { documents } from '../../src/device/documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

// Android providers may report a generic type and no size.
function mockPickedFile(text) {
  const file = new File(Paths.cache, 'picked');
  file.write(text);
  const asset = { uri: file.uri, name: 'backup', mimeType: 'application/octet-stream' };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
}

test('the picker accepts any type and copies the file to the cache', async () => {
  mockPickedFile('{}');
  await documents.pickDocument();
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('the size comes from the copied file', async () => {
  mockPickedFile('José');
  expect(await documents.pickDocument()).toMatchObject({ name: 'backup', sizeBytes: 5 });
});

test('the file is readable as text and as bytes', async () => {
  mockPickedFile('hi');
  const document = await documents.pickDocument();
  expect([await document.readText(), [...(await document.readBytes())]]).toEqual(['hi', [104, 105]]);
});

test('deleteCopy removes the file from the cache', async () => {
  mockPickedFile('{}');
  await (await documents.pickDocument()).deleteCopy();
  expect(new File(Paths.cache, 'picked').exists).toBe(false);
});

test('a cancelled picker resolves to null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await documents.pickDocument()).toBeNull();
});

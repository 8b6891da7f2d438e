import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { createFiles } from '../../src/device/files';

let directoryCount = 0;
let files;

beforeEach(() => {
  directoryCount += 1;
  files = createFiles(new Directory(Paths.document, `root${directoryCount}`));
});

afterEach(() => jest.restoreAllMocks());

test('writeText creates missing directories', async () => {
  await files.writeText('quarantine/1/games.json', 'José');
  expect(await files.readText('quarantine/1/games.json')).toBe('José');
});

test('writeText replaces a longer file', async () => {
  await files.writeText('journal/next.tmp', 'a long first text');
  await files.writeText('journal/next.tmp', 'short');
  expect(await files.readText('journal/next.tmp')).toBe('short');
});

test('writeBase64 stores the decoded bytes', async () => {
  await files.writeBase64('images/a.png', 'aGk=');
  expect([await files.readText('images/a.png'), await files.readBase64('images/a.png')]).toEqual(['hi', 'aGk=']);
});

test('appendText adds UTF-8 to the end of the file', async () => {
  await files.writeText('backups/a.json', 'Jos');
  await files.appendText('backups/a.json', 'é 🥍');
  expect(await files.readText('backups/a.json')).toBe('José 🥍');
});

test('appendText closes its handle after a failed write', async () => {
  const handle = { writeBytes: jest.fn(), close: jest.fn() };
  handle.writeBytes.mockImplementation(() => {
    throw new Error('No space left on device');
  });
  const openHandle = jest.spyOn(File.prototype, 'open').mockReturnValue(handle);
  await expect(files.appendText('backups/a.json', 'text')).rejects.toThrow('No space left');
  expect(openHandle).toHaveBeenCalledWith(FileMode.Append);
  expect(handle.close).toHaveBeenCalled();
});

test('moveFile moves into a missing directory', async () => {
  await files.writeText('collections/games.json', 'games');
  await files.moveFile('collections/games.json', 'quarantine/1/games.json');
  expect(await files.hasFile('collections/games.json')).toBe(false);
  expect(await files.readText('quarantine/1/games.json')).toBe('games');
});

test('moveFile never overwrites its target', async () => {
  await files.writeText('a.json', 'a');
  await files.writeText('b.json', 'b');
  await expect(files.moveFile('a.json', 'b.json')).rejects.toThrow();
  expect(await files.readText('b.json')).toBe('b');
});

test('deleteFile rejects for a missing file', async () => {
  await expect(files.deleteFile('missing.json')).rejects.toThrow();
});

test('listFiles lists file names without subdirectories', async () => {
  await files.writeText('journal/0000000001.json', '');
  await files.writeText('journal/nested/other.json', '');
  expect(await files.listFiles('journal')).toEqual(['0000000001.json']);
});

test('listFiles is empty for a missing directory', async () => {
  expect(await files.listFiles('journal')).toEqual([]);
});

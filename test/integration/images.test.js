import { getImageUri, IMAGES_DIRECTORY } from '../../src/services/imageFiles';
import { discardPickedImages, pickImage } from '../../src/services/imageService';
import { deletePlayer, getPlayer, savePlayer } from '../../src/services/playerService';
import { copyTeam, deleteTeam, saveTeam } from '../../src/services/teamService';
import { createMemoryFiles, simulateFullDisk } from '../support/createMemoryFiles';
import { createTestContext, flushPromises } from '../support/testContext';

let context;

beforeEach(() => {
  context = createTestContext({ photos: { pickImage: async () => ({ status: 'picked', base64: btoa('pixels') }) } });
});

const pickImageName = async () => (await pickImage(context, { source: 'library', format: 'jpg' })).imageName;

const listSavedImages = () => context.device.files.listFiles(IMAGES_DIRECTORY);

const savePhoto = (photoUri) => savePlayer(context, { id: 'grant', lastName: 'Grant', photoUri });

async function saveNewPhoto() {
  return (await savePhoto(await pickImageName())).photoUri;
}

test('a picked image shows before it is saved', async () => {
  const imageName = await pickImageName();
  expect(await getImageUri(context, imageName)).toBe(`file:///cache/images/${imageName}`);
});

test('a discarded image leaves no file', async () => {
  await discardPickedImages(context, [await pickImageName()]);
  expect([...context.device.files.contents, ...context.device.cacheFiles.contents]).toEqual([]);
});

test('a replacement is written before the save, and the old file is deleted after it', async () => {
  const oldName = await saveNewPhoto();
  const operations = [];
  context.device.files.beforeMutation = ({ operation, path }) => operations.push(`${operation} ${path}`);
  const newName = await saveNewPhoto();
  expect(operations).toEqual([
    `write images/${newName}`,
    expect.stringMatching(/^write journal/),
    expect.stringMatching(/^move journal/),
    `delete images/${oldName}`,
  ]);
});

test('a removed photo keeps its file until the save reaches the disk', async () => {
  const imageName = await saveNewPhoto();
  const restoreDisk = simulateFullDisk(context.device.files);
  const save = savePhoto(null);
  await flushPromises();
  expect(await listSavedImages()).toEqual([imageName]);

  restoreDisk();
  await Promise.all([context.store.retrySaves(), save]);
  expect(await listSavedImages()).toEqual([]);
});

test('an edit to another field keeps the photo', async () => {
  const imageName = await saveNewPhoto();
  await savePlayer(context, { id: 'grant', jerseyText: '22' });
  expect(await listSavedImages()).toEqual([imageName]);
});

test('a refused save keeps only the old photo', async () => {
  const oldName = await saveNewPhoto();
  const changes = { id: 'grant', jerseyText: 'x', photoUri: await pickImageName() };
  await expect(savePlayer(context, changes)).rejects.toThrow('Use up to three digits.');
  expect(await listSavedImages()).toEqual([oldName]);
});

test('an image that cannot be written is not named by any record', async () => {
  const imageName = await pickImageName();
  simulateFullDisk(context.device.files);
  await expect(savePhoto(imageName)).rejects.toThrow('The image could not be saved.');
  expect(await getPlayer(context, 'grant')).toBeNull();
});

test('an image that the system purged from the cache is refused', async () => {
  const imageName = await pickImageName();
  context.device.cacheFiles.contents.clear();
  await expect(savePhoto(imageName)).rejects.toThrow('Choose it again.');
});

test('an unreadable image gets a message', async () => {
  context.device.photos.pickImage = () => Promise.reject(new Error('Could not load the image'));
  await expect(pickImageName()).rejects.toThrow('That image could not be opened.');
});

test('deleting a player deletes the photo', async () => {
  await saveNewPhoto();
  await deletePlayer(context, 'grant');
  expect(await listSavedImages()).toEqual([]);
});

test('a logo shared by two seasons is deleted with the last of them', async () => {
  const { logoUri } = await saveTeam(context, { id: 'first', name: 'Hawks', logoUri: await pickImageName() });
  await copyTeam(context, 'first', { id: 'second' });
  await deleteTeam(context, 'first');
  expect(await listSavedImages()).toEqual([logoUri]);
  await deleteTeam(context, 'second');
  expect(await listSavedImages()).toEqual([]);
});

test('a photo still shows after the app’s directory moves', async () => {
  await saveNewPhoto();
  const files = createMemoryFiles({ contents: context.device.files.contents, rootUri: 'file:///moved' });
  const movedContext = createTestContext({ files });
  const { photoUri } = await getPlayer(movedContext, 'grant');
  expect(await getImageUri(movedContext, photoUri)).toBe(`file:///moved/images/${photoUri}`);
});

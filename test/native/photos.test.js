import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { photos } from '../../src/device/photos';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PICKED_URI = 'file:///cache/ImagePicker/picked.heic';
const ENCODED_URI = 'file:///cache/ImageManipulator/encoded.jpg';
const LIBRARY_REQUEST = { source: 'library', format: 'jpg' };
const CAMERA_REQUEST = { source: 'camera', format: 'jpg' };

/** Mocks a picked image of `originalSize`. Its "base64" is the saved format and size, such as "jpeg 800x600". */
function mockPickedImage(originalSize = { width: 4032, height: 3024 }) {
  const pickerResult = { canceled: false, assets: [{ uri: PICKED_URI, width: 0, height: 0 }] };
  launchImageLibraryAsync.mockResolvedValue(pickerResult);
  launchCameraAsync.mockResolvedValue(pickerResult);

  const retainedObjects = new Set();
  function createSharedObject(members) {
    const sharedObject = { ...members, release: () => retainedObjects.delete(sharedObject) };
    retainedObjects.add(sharedObject);
    return sharedObject;
  }

  let size = originalSize;
  const saveAsync = async ({ format }) => ({ uri: ENCODED_URI, base64: `${format} ${size.width}x${size.height}` });
  const context = createSharedObject({
    resize(targetSize) {
      size = targetSize;
      return context;
    },
    renderAsync: async () => createSharedObject({ ...size, saveAsync }),
  });
  ImageManipulator.manipulate.mockReturnValue(context);

  const deletedUris = [];
  File.mockImplementation((uri) => ({ delete: () => deletedUris.push(uri) }));
  return { retainedObjects, deletedUris };
}

beforeEach(() => {
  jest.resetAllMocks();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test.each([
  [4032, 3024, '1600x1200'],
  [3024, 4032, '1200x1600'],
  [1600, 900, '1600x900'],
  [640, 480, '640x480'],
])('a %ix%i photo is saved as %s', async (width, height, expectedSize) => {
  mockPickedImage({ width, height });
  expect(await photos.pickImage(CAMERA_REQUEST)).toEqual({ status: 'picked', base64: `jpeg ${expectedSize}` });
});

test('a logo is saved as PNG', async () => {
  mockPickedImage({ width: 512, height: 512 });
  expect((await photos.pickImage({ source: 'library', format: 'png' })).base64).toBe('png 512x512');
});

test('the library opens without a permission prompt', async () => {
  mockPickedImage();
  await photos.pickImage(LIBRARY_REQUEST);
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('the decoded images are released', async () => {
  const { retainedObjects } = mockPickedImage();
  await photos.pickImage(LIBRARY_REQUEST);
  expect(retainedObjects.size).toBe(0);
});

test('the libraries’ cached copies are deleted', async () => {
  const { deletedUris } = mockPickedImage();
  await photos.pickImage(LIBRARY_REQUEST);
  expect(deletedUris).toEqual([PICKED_URI, ENCODED_URI]);
});

test('a closed picker reports cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photos.pickImage(LIBRARY_REQUEST)).toEqual({ status: 'cancelled' });
});

test('a refused camera permission reports denied', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await photos.pickImage(CAMERA_REQUEST)).toEqual({ status: 'denied' });
});

test('a refused storage permission on old Android reports denied', async () => {
  launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await photos.pickImage(CAMERA_REQUEST)).toEqual({ status: 'denied' });
});

import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { fitImageSize } from '../models/imageSize';

const SAVE_FORMATS = { jpg: SaveFormat.JPEG, png: SaveFormat.PNG };
// On Android 9 and older the camera also asks for storage, and throws this if that is refused.
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

/** Resolves to `{ uri, base64 }`. Encoding anew also drops the photo's metadata, such as its location. */
async function encodeImage(uri, format) {
  // The picker can report a size of 0, so the size comes from the decoded image.
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const size = fitImageSize(original);
  const isOversized = size.width < original.width || size.height < original.height;
  const image = isOversized ? await context.resize(size).renderAsync() : original;
  try {
    return await image.saveAsync({ format: SAVE_FORMATS[format], compress: 0.85, base64: true });
  } finally {
    // A decoded photo holds about 50 MB of native memory until it is released.
    for (const sharedObject of new Set([context, original, image])) sharedObject.release();
  }
}

/** Resolves to the picker's result, or to null if a permission was refused. */
async function launchPicker(source) {
  const options = { mediaTypes: ['images'] };
  if (source === 'library') return launchImageLibraryAsync(options);
  if (!(await requestCameraPermissionsAsync()).granted) return null;
  return launchCameraAsync(options).catch((error) => {
    if (error.code !== PERMISSION_ERROR_CODE) throw error;
    return null;
  });
}

export const photos = {
  /** `source` is camera or library, and `format` is jpg or png. Resolves to `{ status }`: denied, cancelled, or picked with `base64`. */
  async pickImage({ source, format }) {
    const result = await launchPicker(source);
    if (!result) return { status: 'denied' };
    if (result.canceled) return { status: 'cancelled' };
    const pickedUri = result.assets[0].uri;
    const { uri: encodedUri, base64 } = await encodeImage(pickedUri, format);
    // Both are the libraries' own copies in the cache directory.
    await Promise.allSettled([pickedUri, encodedUri].map(async (uri) => new File(uri).delete()));
    return { status: 'picked', base64 };
  },
};

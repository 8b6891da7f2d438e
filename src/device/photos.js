import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { fitImageSize } from '../models/imageSize';

const SAVE_FORMATS = { jpg: SaveFormat.JPEG, png: SaveFormat.PNG };

async function encodeImage(uri, format) {
  // The picker can report a size of 0, so the size comes from the decoded image.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const size = fitImageSize(original);
  const isOversized = size.width < original.width || size.height < original.height;
  const image = isOversized ? await ImageManipulator.manipulate(original).resize(size).renderAsync() : original;
  const { base64 } = await image.saveAsync({ format: SAVE_FORMATS[format], compress: 0.85, base64: true });
  return base64;
}

export const photos = {
  /** `source` is camera or library, and `format` is jpg or png. Resolves to `{ status }`: denied, cancelled, or picked with `base64`. */
  async pickImage({ source, format }) {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { canceled, assets } = await launchPicker({ mediaTypes: ['images'] });
    return canceled ? { status: 'cancelled' } : { status: 'picked', base64: await encodeImage(assets[0].uri, format) };
  },
};

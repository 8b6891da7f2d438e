import { fitImageSize } from '../../src/models/imageSize';
import { chooseBrowserFile } from './browserDocuments';
import { encodeBlobAsBase64 } from './createBrowserFiles';

const MIME_TYPES = { jpg: 'image/jpeg', png: 'image/png' };

/** The file chooser stands in for both the camera and the photo library. */
export const browserPhotos = {
  async pickImage({ format }) {
    const file = await chooseBrowserFile('image/*');
    if (!file) return { status: 'cancelled' };
    const bitmap = await createImageBitmap(file);
    const { width, height } = fitImageSize(bitmap);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
    return {
      status: 'picked',
      base64: await encodeBlobAsBase64(await canvas.convertToBlob({ type: MIME_TYPES[format] })),
    };
  },
};

import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { FONT_ASSETS } from '../config/fontAssets';

export function createPrinter(cacheFiles) {
  return {
    /** Renders `html` as a PDF at `path` in `cacheFiles`. `pageSize` is `{ width, height }` in points. */
    async printToFile({ html, path, pageSize }) {
      const { uri } = await printToFileAsync({ html, ...pageSize });
      const target = new File(await cacheFiles.getFileUri(path));
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(uri).move(target, { overwrite: true });
    },
    async readFontBase64(fontFamily) {
      const { localUri } = await Asset.fromModule(FONT_ASSETS[fontFamily]).downloadAsync();
      return new File(localUri).base64();
    },
  };
}

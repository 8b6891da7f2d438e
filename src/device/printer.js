import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { FONT_ASSETS } from '../config/fontAssets';

// Android's WebView otherwise scales text with the system font size, and tables would overflow the page.
const TEXT_ZOOM_PERCENT = 100;

export function createPrinter(cacheFiles) {
  return {
    /** Android takes its margins from the CSS `@page` rule, and iOS from the `margins` option. */
    supportsPageRule: Platform.OS === 'android',

    /** Renders `html` as a PDF at `path` in `cacheFiles`. The values of `pageLayout` are in points. */
    async printToFile({ html, path, pageLayout: { width, height, margin } }) {
      const margins = { top: margin, right: margin, bottom: margin, left: margin };
      const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: TEXT_ZOOM_PERCENT });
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

import { Asset } from 'expo-asset';
import { FONT_ASSETS } from '../../src/config/fontAssets';
import { encodeBlobAsBase64 } from './createBrowserFiles';

/** A page cannot write a PDF, so the file holds the HTML, which the sharing stand-in opens in a tab for printing. */
export function createBrowserPrinter(cacheFiles) {
  return {
    printToFile: ({ html, path }) => cacheFiles.writeText(path, html),
    async readFontBase64(fontFamily) {
      const response = await fetch(Asset.fromModule(FONT_ASSETS[fontFamily]).uri);
      return encodeBlobAsBase64(await response.blob());
    },
  };
}

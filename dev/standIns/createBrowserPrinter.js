import { Asset } from 'expo-asset';
import { FONT_ASSETS } from '../../src/config/fontAssets';
import { encodeBlobAsBase64 } from './createBrowserFiles';

/** Gives the tab the paper's width and margins, which `@page` sets only when printing. */
const renderScreenStyles = ({ width, margin }) =>
  `<style media="screen">body { width: ${width}pt; margin: auto; padding: ${margin}pt; }</style>`;

/** A page cannot write a PDF, so the file holds the HTML, which the sharing stand-in opens in a tab for printing. */
export function createBrowserPrinter(cacheFiles) {
  return {
    supportsPageRule: true,
    printToFile: ({ html, path, pageLayout }) =>
      cacheFiles.writeText(path, html.replace('</head>', `${renderScreenStyles(pageLayout)}</head>`)),
    async readFontBase64(fontFamily) {
      const response = await fetch(Asset.fromModule(FONT_ASSETS[fontFamily]).uri);
      return encodeBlobAsBase64(await response.blob());
    },
  };
}

import { createTestContext } from './testContext';

/** A test context whose printer writes the HTML itself, so a shared PDF's `bytes` hold its markup. */
export function createPrintingContext({ supportsPageRule = true } = {}) {
  const context = createTestContext();
  context.device.printer = {
    supportsPageRule,
    printToFile: ({ html, path }) => context.device.cacheFiles.writeText(path, html),
    readFontBase64: async (fontFamily) => Buffer.from(fontFamily).toString('base64'),
  };
  return context;
}

/** Returns `{ name, mimeType, text }` of the most recently shared file. */
export function getLastSharedFile({ device }) {
  const { name, mimeType, bytes } = device.sharing.sharedFiles.at(-1);
  return { name, mimeType, text: bytes.toString('utf8') };
}

/** Returns the body of the most recently shared PDF, with each run of tags and whitespace as one space. */
export function getLastPdfText(context) {
  const [, body] = getLastSharedFile(context).text.split('<body>');
  return body.replace(/(<[^>]*>|\s)+/g, ' ');
}

import { extractText } from 'unpdf';

/**
 * Runs `startExport()`, prints the page that the sharing stand-in opens, and reads the PDF back. Resolves to
 * `{ bytes, pageTexts, text }`, where the texts have one line for each printed line.
 */
export async function capturePdf(page, startExport) {
  const [printablePage] = await Promise.all([page.waitForEvent('popup'), startExport()]);
  await printablePage.waitForURL(/^blob:/);
  await printablePage.evaluate(() => document.fonts.ready);
  const bytes = await printablePage.pdf({ preferCSSPageSize: true });
  await printablePage.close();
  const { text: pageTexts } = await extractText(new Uint8Array(bytes));
  return { bytes, pageTexts, text: pageTexts.join('\n') };
}

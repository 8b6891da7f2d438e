import { readFile } from 'node:fs/promises';

/** Runs `startExport()` and resolves to `{ name, text }` of the file that the sharing stand-in downloads. */
export async function captureDownload(page, startExport) {
  const [download] = await Promise.all([page.waitForEvent('download'), startExport()]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

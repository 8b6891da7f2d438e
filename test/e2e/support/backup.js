import { pressButton } from './app';

/** On the Backup & Import screen, picks a file that holds `text`, with the name and type that Android may give it. */
export async function chooseBackupFile(page, text) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose backup file')]);
  await fileChooser.setFiles({ name: 'backup.bin', mimeType: 'application/octet-stream', buffer: Buffer.from(text) });
}

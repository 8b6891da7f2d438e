import { createTestContext, foldCompletely } from '../../support/testContext';

export const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };
export const TABLET_VIEWPORT = { width: 1024, height: 768 };

/** Runs in the browser before each load. `seedId` keeps a reload from writing the files again. */
function defineSeedHook({ seedId, entries }) {
  window.seedPreviewFiles = async (files) => {
    if (localStorage.getItem(seedId)) return;
    await Promise.all(entries.map(([path, base64]) => files.writeBase64(path, base64)));
    localStorage.setItem(seedId, 'written');
  };
}

async function installSeed(page, seedRecords) {
  const context = createTestContext({ startTimeMs: await page.evaluate(() => Date.now()) });
  const result = await seedRecords(context);
  await foldCompletely(context);
  const entries = [...context.device.files.contents].map(([path, bytes]) => [path, bytes.toString('base64')]);
  await page.addInitScript(defineSeedHook, { seedId: context.device.createId(), entries });
  return result;
}

/**
 * Opens the preview. If given, `seedRecords(context)` first runs against an in-memory device, whose files are then
 * copied into the browser. Resolves to the result of `seedRecords`.
 */
export async function openApp(page, seedRecords, { url = '/' } = {}) {
  const result = seedRecords ? await installSeed(page, seedRecords) : undefined;
  await page.goto(url);
  await page.getByRole('button').first().waitFor();
  return result;
}

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const getTextbox = (scope, name) => scope.getByRole('textbox', { name, exact: true });

/** Covered screens stay mounted, so text queries are limited to what is visible. */
export const getVisibleText = (scope, text) => scope.getByText(text, { exact: true }).filter({ visible: true });

export const pressButton = (scope, name) => getButton(scope, name).click();

export const pressDialogButton = (page, name) => pressButton(page.getByRole('dialog'), name);

export const chooseRadio = (scope, name) => scope.getByRole('radio', { name, exact: true }).click();

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

export async function openMoreItem(page, name) {
  await openTab(page, 'More');
  await pressButton(page, name);
}

/** Fills each textbox named by a key of `valuesByLabel`. */
export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) await getTextbox(scope, label).fill(String(value));
}

/** Locates a DataTable cell. */
export const getTableCell = (scope, rowLabel, columnLabel) =>
  scope.getByRole('row', { name: rowLabel, exact: true }).getByRole('cell', { name: `${rowLabel}, ${columnLabel}: ` });

export const overwriteFile = (page, path, text) =>
  page.evaluate((args) => window.previewDevice.files.writeText(...args), [path, text]);

/** Makes every text write fail until the returned function is called. */
export async function simulateFullDisk(page) {
  const originalWriteText = await page.evaluateHandle(() => {
    const { files } = window.previewDevice;
    const { writeText } = files;
    files.writeText = () => Promise.reject(new Error('ENOSPC: no space left on device'));
    return writeText;
  });
  return () =>
    page.evaluate((writeText) => {
      window.previewDevice.files.writeText = writeText;
    }, originalWriteText);
}

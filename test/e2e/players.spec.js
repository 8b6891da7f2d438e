import { fitImageSize } from '../../src/models/imageSize';
import { seedTeam } from '../support/factories';
import {
  chooseRadio,
  fillFields,
  getButton,
  getTableCell,
  getTextbox,
  getVisibleText,
  openApp,
  openMoreItem,
  openTab,
  pressButton,
  pressDialogButton,
  simulateFullDisk,
  TABLET_VIEWPORT,
} from './support/app';
import { expect, test } from './support/fixtures';
import { createGameSeeder, getFigure } from './support/games';

async function openNewPlayerForm(page) {
  await openApp(page);
  await openMoreItem(page, 'Players');
  await pressButton(page, 'New Player');
}

async function openScorer(page) {
  await openApp(page, createGameSeeder({ lines: [{ playerId: 'grant', goals: 3, assists: 2, shots: 6 }] }));
  await openMoreItem(page, 'Players');
  await pressButton(page, /^Miles Grant/);
}

/** Picks a blank PNG of `size` from the library, and waits until the form shows it. */
async function choosePhoto(page, buttonName, size) {
  const dataUrl = await page.evaluate(
    (attributes) => Object.assign(document.createElement('canvas'), attributes).toDataURL(),
    size,
  );
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await pressDialogButton(page, 'Choose from library');
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  await (await chooserPromise).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await expect(page.locator('img').filter({ visible: true })).toHaveJSProperty(
    'naturalWidth',
    fitImageSize(size).width,
  );
}

function countImageFiles(page) {
  return page.evaluate(async () => {
    const { files, cacheFiles } = window.previewDevice;
    return (await files.listFiles('images')).length + (await cacheFiles.listFiles('images')).length;
  });
}

test('Players: a new player is listed after a reload', async ({ page }) => {
  await openNewPlayerForm(page);
  await fillFields(page, { 'First name': 'Maya', 'Last name': 'Grant', 'Jersey number': '00' });
  await chooseRadio(page, 'Attack');
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Maya Grant, #00 · Attack')).toBeVisible();

  await page.reload();
  await openMoreItem(page, 'Players');
  await expect(getButton(page, 'Maya Grant, #00 · Attack')).toBeVisible();
});

test('Players: an edit shows in the detail and in the list', async ({ page }) => {
  await openApp(page, seedTeam);
  await openMoreItem(page, 'Players');
  await pressButton(page, /^Miles Grant/);
  await pressButton(page, 'Edit');
  await fillFields(page, { 'Last name': 'Grantham' });
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Miles Grantham')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, /^Miles Grantham/)).toBeVisible();
});

test('Players: an empty form is not saved', async ({ page }) => {
  await openNewPlayerForm(page);
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert').first()).toHaveText('Enter a name or a jersey number.');
});

test('Players: leaving an edited form asks first', async ({ page }) => {
  await openNewPlayerForm(page);
  await fillFields(page, { 'First name': 'Maya' });
  await pressButton(page, 'Back');
  await pressDialogButton(page, 'Keep editing');
  await expect(getTextbox(page, 'First name')).toHaveValue('Maya');
  await pressButton(page, 'Back');
  await pressDialogButton(page, 'Discard');
  await expect(getVisibleText(page, 'No players yet')).toBeVisible();
});

test('Players: a failed save is shown, and Retry completes it', async ({ page }) => {
  await openNewPlayerForm(page);
  const restoreDisk = await simulateFullDisk(page);
  await fillFields(page, { 'First name': 'Maya' });
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Not saved yet');
  await restoreDisk();
  await pressButton(page, 'Retry');
  await expect(getButton(page, 'Maya')).toBeVisible();
});

test('Players: a covered list stays virtualised', async ({ page }) => {
  await openApp(page, (context) => seedTeam(context, { playerCount: 200 }));
  await openMoreItem(page, 'Players');
  await pressButton(page, 'New Player');
  await expect(getTextbox(page, 'First name')).toBeVisible();
  expect(await page.getByRole('button', { name: /^Sam /, includeHidden: true }).count()).toBeLessThan(50);
});

test('Players: a tablet shows the detail beside the list', async ({ page }) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await openApp(page, seedTeam);
  await openMoreItem(page, 'Players');
  await pressButton(page, /^Dev Patel/);
  await expect(getVisibleText(page, 'Dev Patel')).toHaveCount(2);
});

test('Players: a photo is resized, survives a reload, and its file goes when it is replaced', async ({ page }) => {
  await openNewPlayerForm(page);
  await fillFields(page, { 'First name': 'Maya' });
  await choosePhoto(page, 'Add photo', { width: 3200, height: 800 });
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Maya')).toBeVisible();

  await page.reload();
  await openMoreItem(page, 'Players');
  const listPhoto = getButton(page, 'Maya').locator('img');
  await expect(listPhoto).toHaveJSProperty('naturalWidth', 1600);

  await pressButton(page, 'Maya');
  await pressButton(page, 'Edit');
  await choosePhoto(page, 'Change photo', { width: 200, height: 200 });
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Edit')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(listPhoto).toHaveJSProperty('naturalWidth', 200);
  await expect.poll(() => countImageFiles(page)).toBe(1);
});

test('Players: a discarded form leaves no image file', async ({ page }) => {
  await openNewPlayerForm(page);
  await choosePhoto(page, 'Add photo', { width: 200, height: 200 });
  await pressButton(page, 'Back');
  await pressDialogButton(page, 'Discard');
  await expect.poll(() => countImageFiles(page)).toBe(0);
});

test('Players: a denied camera says what to do', async ({ page }) => {
  await openNewPlayerForm(page);
  await page.evaluate(() => {
    window.previewDevice.photos.pickImage = async () => ({ status: 'denied' });
  });
  await pressButton(page, 'Add photo');
  await pressDialogButton(page, 'Take a photo');
  await expect(getVisibleText(page, 'Allow camera access in Settings or choose from your library.')).toBeVisible();
});

test('Players: the detail shows career figures and opens a game', async ({ page }) => {
  await openScorer(page);
  await expect(getFigure(page, 'Points: 5')).toBeVisible();
  await openTab(page, 'Games');
  await pressButton(page, /^Northgate, /);
  await expect(getTableCell(page, '#22 Grant', 'Goals')).toHaveText('3');
});

test('Players: a deleted scorer leaves the list and stays in the box score', async ({ page }) => {
  await openScorer(page);
  await pressButton(page, 'Delete player');
  await expect(page.getByRole('dialog')).toContainText('photo, notes, roster places and contact links are removed');
  await pressDialogButton(page, 'Delete');
  await expect(getVisibleText(page, '4 players')).toBeVisible();

  await pressButton(page, 'Back');
  await openTab(page, 'Coach');
  await pressButton(page, /^Northgate, /);
  await expect(getTableCell(page, '#22 Grant', 'Goals')).toHaveText('3');
});

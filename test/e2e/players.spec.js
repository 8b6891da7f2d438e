import { seedTeam } from '../support/factories';
import {
  chooseRadio,
  fillFields,
  getButton,
  getTextbox,
  getVisibleText,
  openApp,
  openMoreItem,
  pressButton,
  pressDialogButton,
  simulateFullDisk,
  TABLET_VIEWPORT,
} from './support/app';
import { expect, test } from './support/fixtures';

async function openNewPlayerForm(page) {
  await openApp(page);
  await openMoreItem(page, 'Players');
  await pressButton(page, 'New Player');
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
  await expect(page.getByRole('alert')).toHaveText('Enter a name or a jersey number.');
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

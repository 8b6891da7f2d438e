import { fillFields, getButton, getTextbox, openApp, openMoreItem, pressButton, simulateFullDisk } from './support/app';
import { expect, test } from './support/fixtures';
import { openNewGameForm } from './support/games';

/** Presses Save on a full disk. Resolves to the function that frees the disk. */
async function submitOnFullDisk(page) {
  const restoreDisk = await simulateFullDisk(page);
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Retry')).toBeVisible();
  return restoreDisk;
}

test('Failed save: the player form takes no edit that Retry would lose', async ({ page }) => {
  await openApp(page);
  await openMoreItem(page, 'Players');
  await pressButton(page, 'New Player');
  await fillFields(page, { 'First name': 'Maya' });
  await submitOnFullDisk(page);
  await fillFields(page, { 'First name': 'Mia' });
  await expect(getTextbox(page, 'First name')).toHaveValue('Maya');
});

test('Failed save: a form that was covered during Retry closes when it is shown again', async ({ page }) => {
  await openNewGameForm(page, 'Coach');
  const restoreDisk = await submitOnFullDisk(page);
  await pressButton(page, 'New Team');
  await restoreDisk();
  await pressButton(page, 'Retry');
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Game options')).toBeVisible();
});

test('Failed save: the game form takes no edit that Retry would lose', async ({ page }) => {
  await openNewGameForm(page, 'Coach');
  await submitOnFullDisk(page);
  await fillFields(page, { Venue: 'Hawk Field' });
  await expect(getTextbox(page, 'Venue')).toHaveValue('');
});

import { seedGame, seedTeam } from '../support/factories';
import {
  fillFields,
  getButton,
  getTextbox,
  getVisibleText,
  openApp,
  openMoreItem,
  overwriteFile,
  simulateFullDisk,
} from './support/app';
import { expect, test } from './support/fixtures';
import { expectFigures, openWatch, raiseSteppers, tapButtons, WATCH_DIAMETERS_DP } from './support/watch';

const SAVED_GAME_NAME = /^Northgate, 9–8, Win/;

async function seedSavedGame(context) {
  const lines = [{ playerId: 'grant', goals: 2, shots: 2 }];
  await seedGame(context, await seedTeam(context), { mode: 'individual', ourScore: 9, theirScore: 8, lines });
}

for (const diameter of WATCH_DIAMETERS_DP) {
  test(`Watch: an individual game is logged without a keyboard at ${diameter} dp`, async ({ page }) => {
    await openWatch(page, { diameter });
    await tapButtons(page, 'Individual', 'New player');
    await raiseSteppers(page, { 'first digit': 2, 'last digit': 2 });
    await tapButtons(page, 'Done', 'Field', '#22', /^#22, 0 G/);
    await raiseSteppers(page, { Shots: 6, Goals: 3, Assists: 2 });
    await tapButtons(page, 'Done', 'Score, 0–0');
    await raiseSteppers(page, { 'Our score': 9, 'Their score': 8 });
    await tapButtons(page, 'Done', 'Save');

    await expectFigures(page, { Points: 5, 'Shooting %': '50%' });
    await tapButtons(page, 'Back');
    await expect(getButton(page, /^#22, 9–8, Win/)).toBeVisible();
  });

  test(`Watch: a coach game totals a field player and a goalkeeper at ${diameter} dp`, async ({ page }) => {
    await openWatch(page, { diameter, seedRecords: seedTeam });
    await tapButtons(page, 'Coach', '#1 Reyes', '#22 Grant', 'Continue, 2 players', /^#1 Reyes, 0 Sv/);
    await raiseSteppers(page, { Saves: 10, 'Goals allowed': 2, 'Shots faced (on goal)': 12, 'Minutes by 10': 6 });
    await tapButtons(page, 'Done', /^#22 Grant/);
    await raiseSteppers(page, { Shots: 4, Goals: 1 });
    await tapButtons(page, 'Done', 'Save');

    await expectFigures(page, { 'Shooting %': '25%', 'Save %': '83%', 'GAA per 60 minutes': '2.00' });
    await tapButtons(page, /^#1 Reyes/);
    await expectFigures(page, { Saves: 10, 'Time in goal': '60:00' });
  });

  test(`Watch: a draft is resumed after the app closes at ${diameter} dp`, async ({ page }) => {
    await openWatch(page, { diameter, seedRecords: seedTeam });
    await tapButtons(page, 'Individual', '#22 Grant');
    await fillFields(page, { Opponent: 'Lakeview' });
    await tapButtons(page, /^#22 Grant, 0 G/);
    await raiseSteppers(page, { Assists: 2 });

    await page.reload();
    await expect(page.getByRole('group', { name: 'Assists' }).getByRole('status')).toHaveText('2');
    await tapButtons(page, 'Done', 'Keep as draft', /^Lakeview, Draft/, 'Save');
    await expectFigures(page, { Points: 2 });
  });
}

test('Watch: more goals than shots blocks Save', async ({ page }) => {
  await openWatch(page, { seedRecords: seedTeam });
  await tapButtons(page, 'Individual', '#22 Grant', /^#22 Grant, 0 G/);
  await raiseSteppers(page, { Shots: 3, Goals: 4 });
  await expect(page.getByRole('alert')).toHaveText('Goals cannot exceed shots.');
  await tapButtons(page, 'Done', 'Save');
  await expect(page.getByRole('dialog')).toContainText('Goals cannot exceed shots.');
  await tapButtons(page, 'OK', 'Back');
  await expect(getButton(page, /^#22 Grant, Draft/)).toBeVisible();
});

test('Watch: a saved game is reopened and corrected', async ({ page }) => {
  await openWatch(page, { seedRecords: seedSavedGame });
  await tapButtons(page, SAVED_GAME_NAME, 'Edit', /^#22 Grant/);
  await raiseSteppers(page, { Goals: 1, Shots: 2 });
  await tapButtons(page, 'Done', 'Save');
  await expectFigures(page, { Goals: 3, 'Shooting %': '75%' });
});

test('Watch: a game is deleted after a confirmation', async ({ page }) => {
  await openWatch(page, { seedRecords: seedSavedGame });
  await tapButtons(page, SAVED_GAME_NAME, 'Delete game', 'Delete');
  await expect(getVisibleText(page, 'No games yet – add your first game.')).toBeVisible();
});

test('Watch: a deleted player keeps their name in a game', async ({ page }) => {
  await openWatch(page, { seedRecords: seedSavedGame });
  await tapButtons(page, 'Players', /^#22 Grant/);
  await getTextbox(page, 'Name').fill('Miles');
  await tapButtons(page, 'Delete player', 'Delete');
  await expect(getButton(page, 'New player')).toBeVisible();
  await expect(getButton(page, /^#22/)).toHaveCount(0);
  await tapButtons(page, 'Back', SAVED_GAME_NAME);
  await expect(getButton(page, /^#22 Miles, 2 G/)).toBeVisible();
});

test('Watch: phone records do not appear on the watch', async ({ page }) => {
  await openApp(page, seedSavedGame);
  await openWatch(page);
  await expect(getVisibleText(page, 'No games yet – add your first game.')).toBeVisible();
  await tapButtons(page, 'Players');
  await expect(page.getByText('No players yet')).toBeVisible();
});

test('Watch: its records do not appear on the phone', async ({ page }) => {
  await openWatch(page, { seedRecords: seedSavedGame });
  await expect(getButton(page, SAVED_GAME_NAME)).toBeVisible();
  await openApp(page);
  await expect(getVisibleText(page, 'No games yet – add your first game.')).toBeVisible();
  await openMoreItem(page, 'Players');
  await expect(getVisibleText(page, 'No players yet')).toBeVisible();
});

test('Watch: a failed save is shown, and Retry keeps the tap', async ({ page }) => {
  await openWatch(page, { seedRecords: seedSavedGame });
  await tapButtons(page, SAVED_GAME_NAME, 'Edit', 'Score, 9–8');
  const restoreDisk = await simulateFullDisk(page);
  await raiseSteppers(page, { 'Our score': 1 });
  await expect(page.getByRole('heading', { name: 'Not saved yet' })).toBeVisible();
  await restoreDisk();
  await tapButtons(page, 'Retry', 'Done');

  await page.reload();
  await expect(getButton(page, 'Score, 10–8')).toBeVisible();
});

test('Watch: an unreadable file is restored from its previous copy', async ({ page }) => {
  await openWatch(page, { seedRecords: seedSavedGame });
  await overwriteFile(page, 'collections/games.json', '{"formatVersion":');
  await page.reload();
  await expect(page.getByRole('alert')).toHaveText('Your games could not be read.');
  await tapButtons(page, 'Restore previous copy');
  await expect(getButton(page, SAVED_GAME_NAME)).toBeVisible();
});

test('Watch: an unreadable recent save is set aside', async ({ page }) => {
  await openWatch(page, { seedRecords: seedSavedGame });
  await overwriteFile(page, 'journal/0000000099.json', '');
  await page.reload();
  await expect(page.getByRole('alert')).toHaveText('1 recent save could not be read.');
  await tapButtons(page, 'Set aside', 'Set aside');
  await expect(getButton(page, SAVED_GAME_NAME)).toBeVisible();
});

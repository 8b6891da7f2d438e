import { saveGame } from '../../src/services/gameService';
import { seedGame, seedLiveSession, seedTeam } from '../support/factories';
import { chooseRadio, fillFields, getButton, openApp, openTab, pressButton, pressDialogButton } from './support/app';
import { expect, test } from './support/fixtures';
import { chooseMenuItem, expectScore, openLiveSession, recordStats } from './support/live';

const getCheckbox = (page, name) => page.getByRole('checkbox', { name, exact: true });

async function openSetupOfSavedGame(page, gameFields) {
  await openApp(page, async (context) => seedGame(context, await seedTeam(context), gameFields));
  await openTab(page, 'Coach');
  await pressButton(page, 'Live Scoring');
  await pressButton(page, /^Northgate/);
}

test('Sideline: New Live Game leads through the form and setup to scoring', async ({ page }) => {
  await openApp(page, (context) => seedTeam(context, { playerCount: 1 }));
  await pressButton(page, 'Live Scoring');
  await pressButton(page, 'New Live Game');
  await fillFields(page, { Opponent: 'Lakeview' });
  await pressButton(page, 'Save & Continue');
  await pressButton(page, 'Save setup');
  await pressButton(page, 'Goal');
  await expectScore(page, 1, 0);
  await pressButton(page, 'Back');
  await expect(getButton(page, /^Resume vs Lakeview/)).toBeVisible();
});

test('Sideline: Live Scoring on the Coach tab resumes a game in progress', async ({ page }) => {
  await openApp(page, (context) => seedLiveSession(context, { setup: { startOur: 4 } }));
  await openTab(page, 'Coach');
  await pressButton(page, 'Live Scoring');
  await pressButton(page, /^Resume vs Northgate/);
  await expectScore(page, 4, 0);
});

test('Sideline: a game’s detail starts live scoring, and then resumes it', async ({ page }) => {
  await openApp(page, async (context) => {
    await seedTeam(context);
    await saveGame(context, { opponent: 'Lakeview', lines: [{ playerId: 'grant' }] });
  });
  await pressButton(page, /^Lakeview/);
  await pressButton(page, 'Start Live Scoring');
  await pressButton(page, 'Save setup');
  await pressButton(page, 'Their goal');
  await pressButton(page, 'Back');
  await pressButton(page, 'Resume Live Scoring');
  await expectScore(page, 0, 1);
});

test('Sideline: a game with no players leads to its editor', async ({ page }) => {
  await openSetupOfSavedGame(page, { lines: [] });
  await pressButton(page, 'Choose Tracked Players');
  await expect(getButton(page, 'Add players')).toBeVisible();
});

test('Sideline: setup sets the format, rules, starting score and goalkeeper', async ({ page }) => {
  await openSetupOfSavedGame(page);
  await chooseRadio(page, 'Tournament 2×25');
  await chooseRadio(page, 'Girls’ game');
  await fillFields(page, { 'Our score': 3, 'Their score': 2 });
  await page.getByRole('combobox', { name: 'Starting goalkeeper' }).selectOption({ label: '#30 Shaw' });
  await pressButton(page, 'Save setup');
  await expectScore(page, 3, 2);
  for (const name of ['Start clock, H1 25:00', 'In goal #30 Shaw', 'Draw control'])
    await expect(getButton(page, name)).toBeVisible();
});

test('Sideline: setup refuses values outside its ranges', async ({ page }) => {
  await openSetupOfSavedGame(page);
  await fillFields(page, { Periods: 9, 'Minutes per period': 31, 'Our score': 100 });
  await pressButton(page, 'Save setup');
  await expect(page.getByRole('alert')).toContainText(['1 to 8', '1 to 30', '0 to 99']);
});

test('Sideline: only the players ticked in setup get buttons', async ({ page }) => {
  await openSetupOfSavedGame(page);
  await getCheckbox(page, 'Select all').uncheck();
  await getCheckbox(page, '#3 Dev Patel').check();
  await pressButton(page, 'Save setup');
  await expect(page.getByRole('group')).toHaveAccessibleName('#3 Patel');
});

test('Sideline: a late arrival gets a card', async ({ page }) => {
  await openLiveSession(page);
  await chooseMenuItem(page, 'Add a late arrival');
  await pressDialogButton(page, 'New Player');
  await fillFields(page, { 'Jersey number': 44, 'Last name': 'Yoon' });
  await pressDialogButton(page, 'Add player');
  await recordStats(page, '#44 Yoon', 'Goal');
  await expectScore(page, 1, 0);
});

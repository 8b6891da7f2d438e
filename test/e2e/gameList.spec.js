import { saveGame } from '../../src/services/gameService';
import { deletePlayer } from '../../src/services/playerService';
import { seedLiveSession, seedTeam } from '../support/factories';
import { createLiveDriver } from '../support/liveDriver';
import {
  fillFields,
  getButton,
  getTableCell,
  getTextbox,
  getVisibleText,
  openApp,
  openMoreItem,
  openTab,
  overwriteFile,
  pressButton,
  pressDialogButton,
  TABLET_VIEWPORT,
} from './support/app';
import { expect, test } from './support/fixtures';
import { createGameSeeder, getFigure, openCoachGame } from './support/games';

const SCORED_GAME = {
  ourScore: 1,
  lines: [{ playerId: 'grant', goals: 1, shots: 2 }, { playerId: 'patel' }],
  events: [{ playerId: 'grant' }],
};

async function seedIndividualGames(context) {
  await seedTeam(context);
  await saveGame(context, { opponent: 'Lakeview', date: '2020-04-17', lines: [{ playerId: 'grant' }] });
  await saveGame(context, { opponent: 'Millbrook', date: '2020-04-10', lines: [{ playerId: 'reyes' }] });
}

test('Acceptance 1: an empty Game tab shows its empty state and New Game', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Game');
  await expect(getVisibleText(page, 'No games yet – add your first game.')).toBeVisible();
  await expect(getButton(page, 'New Game')).toBeVisible();
});

test('Game list: a tablet shows the searched game beside the list', async ({ page }) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await openApp(page, seedIndividualGames);
  await expect(page.getByRole('heading', { name: 'vs Lakeview' })).toBeVisible();
  await page.getByRole('searchbox').fill('JOSE');
  await expect(page.getByRole('heading', { name: 'vs Millbrook' })).toBeVisible();
  await expect(getButton(page, /^Lakeview/)).toBeHidden();
});

test('Game list: an edited score shows in the row and in the record', async ({ page }) => {
  await openCoachGame(page, createGameSeeder());
  await pressButton(page, 'Edit');
  await fillFields(page, { 'Our score': 9, 'Their score': 8 });
  await page.getByRole('switch', { name: 'Overtime' }).click();
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, '9–8')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, /^Northgate, .*9–8, Win · OT$/)).toBeVisible();
  await expect(getFigure(page, 'Record: 1–0–0')).toBeVisible();
});

test('Game list: a game in progress shows its live score and period', async ({ page }) => {
  await openApp(page, async (context) => {
    const driver = await createLiveDriver({}, context);
    await driver.recordAction('goal', 'grant');
    await driver.advancePeriod();
  });
  await openTab(page, 'Coach');
  await expect(getButton(page, /^Northgate, .*1–0, Resume · Q2$/)).toBeVisible();
});

test('Game list: it opens although sessions, actions and stat lines are unreadable', async ({ page }) => {
  await openApp(page, seedLiveSession);
  for (const name of ['liveSessions', 'liveActions', 'statLines'])
    await overwriteFile(page, `collections/${name}.json`, '{');
  await page.reload();
  await openTab(page, 'Coach');
  await expect(getButton(page, /^Northgate, .*No score yet$/)).toBeVisible();
});

test('Game detail: Delete says what goes, and removes the game from the list', async ({ page }) => {
  await openCoachGame(page, createGameSeeder());
  await pressButton(page, 'Game options');
  await pressDialogButton(page, 'Delete game');
  await expect(page.getByRole('dialog')).toContainText('stat lines, events, notes and live history');
  await pressDialogButton(page, 'Delete');
  await expect(getButton(page, 'New Game')).toBeVisible();
  await expect(getButton(page, /^Northgate/)).toBeHidden();
});

test('Game detail: "New game like this" starts a form with the same players', async ({ page }) => {
  await openCoachGame(page, createGameSeeder(SCORED_GAME));
  await pressButton(page, 'Game options');
  await pressDialogButton(page, 'New game like this');
  await expect(getButton(page, '2 players')).toBeVisible();
  await expect(getTextbox(page, 'Opponent')).toHaveValue('');
});

test('Game detail: a deleted scorer stays in the box score, the events and the editor', async ({ page }) => {
  await openCoachGame(page, async (context) => {
    await createGameSeeder(SCORED_GAME)(context);
    await deletePlayer(context, 'grant');
  });
  await expect(getTableCell(page, '#22 Grant', 'Goals')).toHaveText('1');
  await openTab(page, 'Events');
  await expect(getVisibleText(page, 'Goal · #22 Grant')).toBeVisible();
  await pressButton(page, 'Edit');
  await openTab(page, 'Players');
  await expect(getButton(page, 'Remove #22 Grant')).toBeVisible();
});

test('Game detail: an individual game shows the player’s penalty time', async ({ page }) => {
  const events = [
    { id: 'slash', type: 'infraction', side: 'us', playerId: 'grant', period: 1, clockSec: 30, durationSec: 60 },
  ];
  await openApp(page, createGameSeeder({ mode: 'individual', lines: [{ playerId: 'grant' }], events }));
  await pressButton(page, /^Northgate, /);
  await expect(getFigure(page, 'Penalty time: 1:00')).toBeVisible();
});

test('Game list: a draft among a team’s games opens its form', async ({ page }) => {
  await openApp(page, createGameSeeder({ status: 'draft' }));
  await openMoreItem(page, 'Teams');
  await pressButton(page, /^Riverside Hawks/);
  await openTab(page, 'Games');
  await pressButton(page, /^Northgate, /);
  await expect(page.getByRole('heading', { name: 'Draft Game' })).toBeVisible();
});

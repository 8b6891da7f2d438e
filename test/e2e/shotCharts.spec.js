import { recordAction } from '../../src/services/live/liveActionService';
import { applySession } from '../../src/services/live/liveApplyService';
import { seedLiveSession } from '../support/factories';
import { chooseRadio, getTableCell, getVisibleText, openApp, openTab, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import { getFigure, openCoachGame } from './support/games';
import { grantPro } from './support/pro';
import { getShotChart, getZoneLocation } from './support/shots';

const SHOTS = [
  ['goal', 'grant', 'Slot'],
  ['shotSaved', 'grant', 'Slot'],
  ['shotMissed', 'patel', 'Slot'],
  ['shotMissed', 'patel', null],
  ['save', null, 'Crease'],
  ['save', null, 'Crease'],
  ['theirGoal', null, 'Crease'],
];

async function seedShots(context) {
  const { sessionId } = await seedLiveSession(context);
  for (const [action, playerId, zoneLabel] of SHOTS) {
    await recordAction(context, sessionId, { action, playerId, location: zoneLabel && getZoneLocation(zoneLabel) });
  }
  await applySession(context, sessionId);
}

async function openGameChart(page) {
  await openCoachGame(page, seedShots);
  await openTab(page, 'Shots');
}

async function openSeasonChart(page) {
  await grantPro(page);
  await openApp(page, seedShots);
  await openTab(page, 'Stats');
  await openTab(page, 'Charts');
  await pressButton(page, 'Season shot chart');
}

async function choosePlayer(page, name) {
  await pressButton(page, /^Player: /);
  await chooseRadio(page, name);
}

test('Pro: a game’s shot chart is free, and shows both sides', async ({ page }) => {
  await openGameChart(page);
  await expect(getShotChart(page)).toHaveAccessibleName('Shot chart. Slot: 1 goal on 3 shots.');
  await expect(getVisibleText(page, '1 shot has no location.')).toBeVisible();
  await openTab(page, 'Their shots');
  await expect(getShotChart(page)).toHaveAccessibleName('Shot chart. Crease: 1 goal on 3 shots.');
  await expect(getFigure(page, 'Saved: 2')).toBeVisible();
});

test('Pro: the locked season shot chart leads to the Pro screen', async ({ page }) => {
  await openGameChart(page);
  await pressButton(page, 'Season shot chart');
  await pressButton(page, 'See what Pro adds');
  await expect(page.getByRole('heading', { name: 'Pro', exact: true })).toBeVisible();
});

test('Pro: the season shot chart has percentages by zone for the team and for a player', async ({ page }) => {
  await openSeasonChart(page);
  await expect(getTableCell(page, 'Slot', 'Shooting %')).toHaveText('33%');
  await choosePlayer(page, /Grant/);
  await expect(getTableCell(page, 'Slot', 'Shooting %')).toHaveText('50%');
  await choosePlayer(page, /Silva/);
  await expect(getVisibleText(page, 'No shot locations here yet')).toBeVisible();
});

test('Pro: a goalkeeper’s season shot chart opens on saves by zone', async ({ page }) => {
  await openSeasonChart(page);
  await choosePlayer(page, /Reyes/);
  await expect(getTableCell(page, 'Crease', 'Save %')).toHaveText('67%');
});

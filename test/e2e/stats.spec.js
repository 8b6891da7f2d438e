import { recordAction } from '../../src/services/live/liveActionService';
import { seedGame, seedLiveSession, seedTeam } from '../support/factories';
import { seedSeason } from '../support/seasonFactories';
import {
  chooseRadio,
  getButton,
  getTableCell,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  pressDialogButton,
  TABLET_VIEWPORT,
} from './support/app';
import { expect, test } from './support/fixtures';

const grantLine = { playerId: 'grant', goals: 3, assists: 2, shots: 6 };
const GAMES = [
  { date: '2026-05-02', season: 'Spring 2026', opponent: 'Bayport', lines: [grantLine] },
  { date: '2027-04-10', opponent: 'Northgate', lines: [grantLine, { playerId: 'patel', goals: 1, shots: 1 }] },
  {
    date: '2027-04-17',
    opponent: 'Lakeview',
    ourScore: 4,
    theirScore: 7,
    lines: [{ playerId: 'grant', goals: 1, shots: 4 }],
  },
];

async function openStats(page, games = GAMES) {
  await openApp(page, (context) => seedSeason(context, games));
  await openTab(page, 'Stats');
}

const getHeroFigure = (page, label) => page.getByRole('group', { name: new RegExp(`^${label}: `) });

const getTableRows = (page, name) => page.getByRole('table', { name, exact: true }).getByRole('row');

test('Stats: an empty app says how to get stats', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Stats');
  await expect(getVisibleText(page, 'No stats yet')).toBeVisible();
});

test('Stats: the filters change the figures', async ({ page }) => {
  await openStats(page);
  await expect(getHeroFigure(page, 'Record')).toHaveAccessibleName('Record: 1–1–0');
  await pressButton(page, 'Season: Spring 2027');
  await chooseRadio(page, 'All seasons');
  await expect(getHeroFigure(page, 'Record')).toHaveAccessibleName('Record: 2–1–0');
  await pressButton(page, 'Player: All players');
  await chooseRadio(page, '#22 Miles Grant');
  await expect(getHeroFigure(page, 'Points')).toHaveAccessibleName('Points: 11');
});

test('Stats: a leader opens the player’s game log and career', async ({ page }) => {
  await openStats(page);
  await pressButton(page, 'Rank 1, Miles Grant, 40%, 4 of 10');
  await expect(getTableCell(page, 'Total', 'Points')).toHaveText('6');
  await openTab(page, 'Career');
  await expect(getTableCell(page, 'Career', 'Points')).toHaveText('11');
});

test('Stats: a sheet of 300 players sorts across its pages', async ({ page }) => {
  await openApp(page, async (context) => {
    const team = await seedTeam(context, { playerCount: 300 });
    await seedGame(context, team, {
      lines: team.playerIds.map((playerId, index) => ({ playerId, assists: index + 1 })),
    });
  });
  await openTab(page, 'Stats');
  await openTab(page, 'Sheet');
  await pressButton(page, 'Sort by Assists');
  await pressButton(page, 'Field players: next page');
  await expect(getTableRows(page, 'Field players').nth(1).getByRole('cell', { name: 'Assists' })).toHaveText('260');
});

test('Stats: a tap on a chart shows that game’s values', async ({ page }) => {
  await openStats(page);
  await openTab(page, 'Charts');
  const chart = page.getByRole('img', { name: /^Goal margin chart/ });
  // A scroll cancels a tap, so the chart is scrolled into view before the click starts.
  await chart.scrollIntoViewIfNeeded();
  await chart.click({ position: { x: 100, y: 80 } });
  await expect(getButton(page, 'Apr 10 Northgate · W 10–5: Margin +5')).toBeVisible();
});

test('Stats: a chart can be read as a table', async ({ page }) => {
  await openStats(page);
  await openTab(page, 'Charts');
  await pressButton(page, 'Show Goal margin as a table');
  await expect(page.getByRole('cell', { name: 'Margin' })).toHaveText(['−3', '+5']);
});

test('Stats: a match logged in both modes can be counted once, and twice again', async ({ page }) => {
  await openStats(page, [GAMES[1], { ...GAMES[1], mode: 'individual', lines: [grantLine] }]);
  await expect(getVisibleText(page, '1 match is logged twice, and both copies count.')).toBeVisible();
  await pressButton(page, 'Count once');
  await expect(getHeroFigure(page, 'Record')).toHaveAccessibleName('Record: 1–0–0');
  await pressButton(page, 'Matches logged twice');
  await chooseRadio(page, 'Separate games');
  await pressButton(page, 'Back');
  await expect(getHeroFigure(page, 'Record')).toHaveAccessibleName('Record: 2–0–0');
});

test('Stats: live history that was never applied leads to its session', async ({ page }) => {
  await openApp(page, async (context) => {
    const { sessionId } = await seedLiveSession(context);
    await recordAction(context, sessionId, { action: 'goal', playerId: 'grant' });
  });
  await openTab(page, 'Stats');
  await pressButton(page, 'Show unapplied live history');
  await pressDialogButton(page, 'Northgate · Apr 10, 2027');
  await expect(getVisibleText(page, 'Provisional – not yet in match stats')).toBeVisible();
});

test('Stats: a tablet shows charts side by side', async ({ page }) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await openStats(page);
  await openTab(page, 'Charts');
  const getChartTop = async (name) => (await page.getByRole('img', { name }).boundingBox()).y;
  expect(await getChartTop(/^Goal margin chart/)).toBe(await getChartTop(/^Scoring chart/));
});

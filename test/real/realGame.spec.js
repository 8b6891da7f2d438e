import { PENALTY_COLUMNS } from '../../src/models/boxScore';
import { FIGURES } from '../../src/models/figures';
import { formatDuration, formatPeriod } from '../../src/models/gameFormat';
import { PAD_BUTTONS } from '../../src/models/live/actionPads';
import { CARD_LABELS } from '../../src/models/live/penalties';
import {
  chooseRadio,
  fillFields,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  pressDialogButton,
} from '../e2e/support/app';
import { expect, test } from '../e2e/support/fixtures';
import { applyLiveSession, chooseMenuItem, endRegulation, reloadAndResume, setGameClock } from '../e2e/support/live';
import { readRealJsonFiles } from './support/realData';
import {
  convertPlayToAction,
  getRealFormat,
  listGoalkeeperKeys,
  pickExpectedStats,
  seedRealGame,
} from './support/realGame';

const COLUMNS_BY_OFFICIAL_STAT = {
  ...FIGURES,
  seconds: FIGURES.timeInGoal,
  penalties: PENALTY_COLUMNS[0],
  penaltySeconds: PENALTY_COLUMNS[1],
};
const DURATION_STATS = ['seconds', 'penaltySeconds'];
const PENALTY_BUTTON_NAMES = { 30: '30 seconds', 60: '1 minute', 120: '2 minutes', 180: '3 minutes' };

function getPlayerLabel(realGame, playerKey) {
  if (!playerKey) return 'Team';
  const { jersey } = realGame.roster.find(({ key }) => key === playerKey);
  return jersey ? `#${jersey} ${playerKey}` : playerKey;
}

async function startLiveGame(page, realGame) {
  await openApp(page, (context) => seedRealGame(context, realGame));
  await openTab(page, 'Coach');
  await pressButton(page, 'Live Scoring');
  await page.getByRole('button', { name: realGame.opponent }).click();
  const { periods, periodLengthMin, overtimeLengthsMin } = getRealFormat(realGame);
  await fillFields(page, {
    Periods: periods,
    'Minutes per period': periodLengthMin,
    'Minutes per overtime': overtimeLengthsMin[0],
  });
  const label = getPlayerLabel(realGame, listGoalkeeperKeys(realGame)[0]);
  await page.getByRole('combobox', { name: 'Starting goalkeeper' }).selectOption({ label });
  await pressButton(page, 'Save setup');
}

async function pressPadButton(page, label) {
  const control = getButton(page, label).or(page.getByRole('switch', { name: label }));
  if ((await control.count()) === 0) await pressButton(page, 'More');
  await control.click();
}

async function tapAction(
  page,
  realGame,
  { action, playerId, assistPlayerId, freePosition, side, durationSec, detail },
) {
  if (action === 'save' || action === 'theirGoal') return pressButton(page, PAD_BUTTONS[action].label);
  if (action === 'inGoal') {
    await pressButton(page, /^In goal /);
    return playerId ? chooseRadio(page, getPlayerLabel(realGame, playerId)) : pressDialogButton(page, /^Empty net/);
  }

  await chooseRadio(page, getPlayerLabel(realGame, playerId));
  if (freePosition) await pressPadButton(page, 'Free position');
  if (assistPlayerId) {
    await pressPadButton(page, 'Assisted goal');
    return chooseRadio(page, getPlayerLabel(realGame, assistPlayerId));
  }
  await pressPadButton(
    page,
    Object.values(PAD_BUTTONS).find((button) => button.action === action && button.side === side).label,
  );
  if (action === 'penalty') await pressDialogButton(page, PENALTY_BUTTON_NAMES[durationSec]);
  if (action === 'card') await pressDialogButton(page, new RegExp(`^${CARD_LABELS[detail]}`));
  return undefined;
}

async function goToPeriod(page, realGame, period) {
  if (period === Math.floor(realGame.periods / 2) + 1) await reloadAndResume(page);
  await setGameClock(page, formatPeriod(realGame, period - 1), '0:00');
  await chooseMenuItem(page, period > realGame.periods ? 'Overtime' : 'Next period');
  if (period > realGame.periods) await pressDialogButton(page, 'Go to overtime');
}

async function scorePlays(page, realGame) {
  let period = 1;
  for (const play of realGame.plays) {
    for (; period < play.period; period += 1) await goToPeriod(page, realGame, period + 1);
    const action = convertPlayToAction(play);
    if (!action) continue;
    // Only time in goal depends on the clock.
    if (play.clockSec !== null && (action.action === 'inGoal' || period > realGame.periods)) {
      await setGameClock(page, formatPeriod(realGame, period), formatDuration(play.clockSec));
    }
    await tapAction(page, realGame, action);
  }
  await (realGame.overtime ? pressButton(page, 'End game') : endRegulation(page));
}

/** Lists the official figures that the box score does not show. A zero may be absent: empty rows and columns are hidden. */
async function listBoxScoreMismatches(page, realGame) {
  const cellEntries = await page
    .getByRole('cell')
    .evaluateAll((cells) => cells.map((cell) => cell.ariaLabel.split(': ')));
  const textsByCell = new Map(cellEntries);
  return Object.entries(realGame.official).flatMap(([playerKey, officialLine]) =>
    Object.entries(pickExpectedStats(realGame, officialLine))
      .map(([stat, value]) => {
        const cell = `${getPlayerLabel(realGame, playerKey)}, ${COLUMNS_BY_OFFICIAL_STAT[stat].label}`;
        const formatValue = DURATION_STATS.includes(stat) ? formatDuration : String;
        return { cell, expected: formatValue(value), actual: textsByCell.get(cell) ?? formatValue(0) };
      })
      .filter(({ expected, actual }) => expected !== actual),
  );
}

const realGames = readRealJsonFiles('games').map(([, realGame]) => realGame);

for (const code of ['men', 'women']) {
  test(`Real game: the first ${code}’s game, scored tap by tap, shows its official box score`, async ({ page }) => {
    const realGame = realGames.find((candidate) => candidate.code === code);
    test.skip(!realGame, `LACROSSE_DATA has no game with code=${code}`);

    await startLiveGame(page, realGame);
    await scorePlays(page, realGame);
    await applyLiveSession(page);

    const { finalScore, scoreByPeriod } = realGame;
    await expect(getVisibleText(page, `${finalScore.us}–${finalScore.them}`)).toBeVisible();
    const expectedPeriodCells = [...scoreByPeriod.us, finalScore.us, ...scoreByPeriod.them, finalScore.them].map(
      String,
    );
    await expect(page.getByRole('table', { name: 'Score by period' }).getByRole('cell')).toHaveText(
      expectedPeriodCells,
    );
    expect(await listBoxScoreMismatches(page, realGame)).toEqual([]);
  });
}

import { FIGURES } from '../../src/models/figures';
import { computePlayerTotals } from '../../src/models/season/seasonTotals';
import { deleteGame } from '../../src/services/gameService';
import { getStats, listDuplicateGames, saveDuplicateChoice } from '../../src/services/statsService';
import { createSeasonContext, loadSeasonStats } from '../support/seasonFactories';
import { restartContext } from '../support/testContext';

const buildCoachGame = (fields) => ({
  id: 'coach',
  opponent: 'Northgate',
  lines: [{ playerId: 'grant', assists: 2 }],
  ...fields,
});

const buildIndividualGame = (playerId, fields) => ({
  id: playerId,
  mode: 'individual',
  opponent: 'Northgate',
  lines: [{ playerId, assists: 3 }],
  ...fields,
});

async function loadMergedStats(games, filter) {
  const context = await createSeasonContext(games);
  const duplicates = await listDuplicateGames(context);
  await saveDuplicateChoice(
    context,
    duplicates.map(({ id }) => id),
    true,
  );
  return getStats(restartContext(context), filter);
}

const listPairs = ({ duplicates }) => duplicates.map(({ game, primaryGame }) => [primaryGame.id, game.id]);

const getAssistsByPlayer = (stats) =>
  Object.fromEntries(computePlayerTotals(stats).map(({ key, totals }) => [key, totals.assists]));

describe('detection', () => {
  test.each([
    ['the same team, date and opponent', {}, 1],
    ['an opponent typed in another case', { opponent: 'NORTHGATE' }, 1],
    ['no team, for a player in the coach game', { teamId: null }, 1],
    ['another team', { teamId: 'storm' }, 0],
    ['another date', { date: '2027-04-11' }, 0],
    ['another opponent', { opponent: 'Lakeview' }, 0],
    ['draft status', { status: 'draft' }, 0],
  ])('an individual game with %s', async (_, fields, expectedCount) => {
    const stats = await loadSeasonStats([buildCoachGame(), buildIndividualGame('grant', fields)]);
    expect(stats.duplicates.filter((duplicate) => duplicate.needsReview)).toHaveLength(expectedCount);
  });

  test.each([
    ['coach', [buildCoachGame(), buildCoachGame({ id: 'second' })]],
    ['individual', [buildIndividualGame('grant'), buildIndividualGame('grant', { id: 'second' })]],
  ])('a doubleheader of %s games is not a duplicate', async (_, games) => {
    expect(listPairs(await loadSeasonStats(games))).toEqual([]);
  });

  test('a doubleheader logged in both modes is paired by score', async () => {
    const stats = await loadSeasonStats([
      buildCoachGame({ id: 'coachWin' }),
      buildCoachGame({ id: 'coachLoss', ourScore: 1 }),
      buildIndividualGame('grant', { id: 'loss', ourScore: 1 }),
      buildIndividualGame('grant', { id: 'win' }),
    ]);
    expect(listPairs(stats)).toEqual([
      ['coachWin', 'win'],
      ['coachLoss', 'loss'],
    ]);
  });

  test('another player’s duplicate is not reported under a player filter', async () => {
    const stats = await loadSeasonStats([buildCoachGame(), buildIndividualGame('patel')], { playerId: 'grant' });
    expect(listPairs(stats)).toEqual([]);
  });
});

describe('counting once', () => {
  test('the record has one game', async () => {
    const { totals } = await loadMergedStats([buildCoachGame(), buildIndividualGame('grant')]);
    expect(totals.record).toMatchObject({ gameCount: 1, goalsFor: 10 });
  });

  test('a player in both games keeps the coach’s line', async () => {
    expect(getAssistsByPlayer(await loadMergedStats([buildCoachGame(), buildIndividualGame('grant')]))).toEqual({
      grant: 2,
    });
  });

  test('a player in the individual game alone keeps that line', async () => {
    expect(getAssistsByPlayer(await loadMergedStats([buildCoachGame(), buildIndividualGame('patel')]))).toEqual({
      grant: 2,
      patel: 3,
    });
  });

  test('an empty coach line is replaced by the individual line', async () => {
    const stats = await loadMergedStats([
      buildCoachGame({ lines: [{ playerId: 'grant' }] }),
      buildIndividualGame('grant'),
    ]);
    expect(getAssistsByPlayer(stats)).toEqual({ grant: 3 });
  });

  test('a coach game with no score takes the individual game’s', async () => {
    const { totals } = await loadMergedStats([
      buildCoachGame({ ourScore: 0, theirScore: 0 }),
      buildIndividualGame('grant'),
    ]);
    expect(totals.record).toMatchObject({ win: 1, goalsFor: 10 });
  });

  test('a penalty recorded in both games counts once', async () => {
    const events = [{ type: 'infraction', playerId: 'grant', durationSec: 60 }];
    const { totals } = await loadMergedStats([buildCoachGame({ events }), buildIndividualGame('grant', { events })]);
    expect(totals.penalties).toBe(1);
  });

  test('a counter kept only in the individual game is not treated as kept for teammates', async () => {
    const games = [
      buildCoachGame({ lines: [{ playerId: 'grant', clears: 4 }] }),
      buildIndividualGame('patel', { lines: [{ playerId: 'patel', clears: 1, clearsFailed: 1 }] }),
    ];
    expect(FIGURES.clearPct.formatValue((await loadMergedStats(games)).totals)).toBe('50%');
  });

  test('the choice can be reversed', async () => {
    const context = await createSeasonContext([
      buildCoachGame(),
      buildIndividualGame('grant', { excludedFromStats: true }),
    ]);
    await saveDuplicateChoice(context, ['grant'], false);
    expect(await getStats(context)).toMatchObject({ totals: { assists: 5 }, duplicates: [{ needsReview: false }] });
  });

  test('the individual game counts again after the coach game is deleted', async () => {
    const context = await createSeasonContext([
      buildCoachGame(),
      buildIndividualGame('grant', { excludedFromStats: true }),
    ]);
    await deleteGame(context, 'coach');
    expect((await getStats(context)).totals.assists).toBe(3);
  });
});

describe('teammates’ individual games', () => {
  test('with equal scores they are one game with both lines', async () => {
    const { totals } = await loadSeasonStats([buildIndividualGame('grant'), buildIndividualGame('patel')]);
    expect(totals).toMatchObject({ assists: 6, record: { gameCount: 1 } });
  });

  test('with different scores they need review', async () => {
    const stats = await loadSeasonStats([buildIndividualGame('grant'), buildIndividualGame('patel', { ourScore: 9 })]);
    expect(stats).toMatchObject({ totals: { record: { gameCount: 2 } }, duplicates: [{ needsReview: true }] });
  });

  test('a doubleheader is paired by score', async () => {
    const stats = await loadSeasonStats([
      buildIndividualGame('grant', { id: 'grantWin' }),
      buildIndividualGame('patel', { id: 'patelLoss', ourScore: 1 }),
      buildIndividualGame('grant', { id: 'grantLoss', ourScore: 1 }),
      buildIndividualGame('patel', { id: 'patelWin' }),
    ]);
    expect(listPairs(stats)).toEqual([
      ['grantWin', 'patelWin'],
      ['patelLoss', 'grantLoss'],
    ]);
  });
});

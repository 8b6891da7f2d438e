import fc from 'fast-check';
import { selectTopRows } from '../../src/models/season/leaders';
import { getLeaders } from '../../src/services/statsService';
import { createSeasonContext } from '../support/seasonFactories';

const PLAYER_IDS = ['grant', 'patel', 'silva', 'reyes', 'shaw'];

async function loadLeaderboard(games, key, { rankedField = 'playerId', filter = {} } = {}) {
  const { leaderboards } = await getLeaders(await createSeasonContext(games), { filter, rankedField });
  return leaderboards.find((leaderboard) => leaderboard.key === key);
}

const buildAssistGames = (counts) => [
  { lines: counts.map((assists, index) => ({ playerId: PLAYER_IDS[index], assists })) },
];

const listRows = ({ rows }) => rows.map(({ rank, label, text }) => [rank, label, text]);

test('a rank is one more than the number of better players', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 1, maxLength: 5 }), async (counts) => {
      const { rows } = await loadLeaderboard(buildAssistGames(counts), 'assists');
      const expectedRanks = counts.map((count) => 1 + counts.filter((other) => other > count).length).sort();
      expect(rows.map((row) => row.rank)).toEqual(expectedRanks);
    }),
    { numRuns: 25 },
  );
});

test('a rate needs the minimum attempts', async () => {
  const lines = [
    { playerId: 'grant', goals: 1, shots: 3 },
    { playerId: 'patel', goals: 2, shots: 2 },
  ];
  const leaderboard = await loadLeaderboard([{ lines }], 'shootingPct');
  expect(leaderboard.minimumText).toBe('Minimum 3 shots');
  expect(listRows(leaderboard)).toEqual([[1, 'Miles Grant', '33%']]);
});

test.each([
  [12, 'Minimum 12 shots'],
  [30, 'Minimum 20 shots'],
])('after %i games a rate shows "%s"', async (gameCount, expected) => {
  const games = Array(gameCount).fill({ lines: [{ playerId: 'grant', shots: 1 }] });
  expect((await loadLeaderboard(games, 'shootingPct')).minimumText).toBe(expected);
});

test('the lowest GAA leads', async () => {
  const lines = [
    { playerId: 'reyes', minutes: 30, goalsAllowed: 5, shotsFaced: 5 },
    { playerId: 'shaw', minutes: 30 },
  ];
  expect(listRows(await loadLeaderboard([{ lines }], 'gaa'))).toEqual([
    [1, 'Owen Shaw', '0.00'],
    [2, 'José Reyes', '10.00'],
  ]);
});

test('the Team line is never a leader', async () => {
  const lines = [
    { playerId: null, groundBalls: 9 },
    { playerId: 'grant', groundBalls: 1 },
  ];
  expect(listRows(await loadLeaderboard([{ lines }], 'groundBalls'))).toEqual([[1, 'Miles Grant', '1']]);
});

test('a category with no data is left out', async () => {
  expect(await loadLeaderboard(buildAssistGames([1]), 'faceoffPct')).toBeUndefined();
});

test('teams are ranked whichever team is filtered', async () => {
  const games = [{}, { teamId: 'storm' }, { teamId: 'storm' }];
  const leaderboard = await loadLeaderboard(games, 'wins', { rankedField: 'teamId', filter: { teamId: 'hawks' } });
  expect(listRows(leaderboard)).toEqual([
    [1, 'Lakeside Storm', '2'],
    [2, 'Riverside Hawks', '1'],
  ]);
});

test('seasons are ranked for the filtered player', async () => {
  const games = [
    { season: '2026', ...buildAssistGames([3, 0])[0] },
    { season: '2027', ...buildAssistGames([1, 9])[0] },
  ];
  const leaderboard = await loadLeaderboard(games, 'assists', { rankedField: 'season', filter: { playerId: 'grant' } });
  expect(listRows(leaderboard)).toEqual([
    [1, '2026', '3'],
    [2, '2027', '1'],
  ]);
});

test('the top rows report a tie that they cut off', async () => {
  const { rows } = await loadLeaderboard(buildAssistGames([3, 2, 2, 2, 1]), 'assists');
  expect(selectTopRows(rows, 3, null).omittedTieCount).toBe(1);
});

test('the top rows include the selected player', async () => {
  const { rows } = await loadLeaderboard(buildAssistGames([5, 4, 3, 2, 1]), 'assists');
  expect(selectTopRows(rows, 3, 'shaw').topRows.map((row) => row.rank)).toEqual([1, 2, 3, 5]);
});

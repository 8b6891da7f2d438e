import fc from 'fast-check';
import { FIGURES } from '../../src/models/figures';
import { formatWinLossRecord } from '../../src/models/game';
import {
  buildCareer,
  buildGameLog,
  buildStatSheet,
  moveResultToCaption,
  sortTable,
} from '../../src/models/season/seasonTables';
import { computePlayerTotals } from '../../src/models/season/seasonTotals';
import { EMPTY_FILTER } from '../../src/models/season/statsFilter';
import { getStats, getStatsOverview } from '../../src/services/statsService';
import { createSeasonContext, loadSeasonStats, readTableRow } from '../support/seasonFactories';

const listLabels = (table) => table.rows.map((row) => row.label);

describe('games that count', () => {
  test('the record leaves out drafts and games with no score', async () => {
    const futureGame = { ourScore: 0, theirScore: 0, lines: [{ playerId: 'grant' }] };
    const stats = await loadSeasonStats([
      {},
      { status: 'draft', ourScore: 3, theirScore: 1 },
      ...Array(4).fill(futureGame),
    ]);
    expect(formatWinLossRecord(stats.totals.record)).toBe('1–0–0');
  });

  test('a draft’s lines do not count', async () => {
    const stats = await loadSeasonStats([{ status: 'draft', lines: [{ playerId: 'grant', assists: 2 }] }]);
    expect(stats.totals.assists).toBe(0);
  });

  test('the lines of a game with no score count', async () => {
    const stats = await loadSeasonStats([{ ourScore: 0, theirScore: 0, lines: [{ playerId: 'grant', assists: 2 }] }]);
    expect(stats.totals).toMatchObject({ assists: 2, record: { gameCount: 0 } });
  });

  test.each([
    ['an empty line in a scored game', 10, {}, 1],
    ['an empty line in a game with no score', 0, {}, 0],
    ['a line with a stat in a game with no score', 0, { assists: 1 }, 1],
    ['a line marked "Did not play"', 10, { didNotPlay: true }, 0],
  ])('games played for %s', async (_, ourScore, line, expected) => {
    const games = [{ ourScore, theirScore: 0, lines: [{ playerId: 'grant', ...line }] }];
    expect((await loadSeasonStats(games, { playerId: 'grant' })).totals.gamesPlayed).toBe(expected);
  });
});

describe('the goalkeepers’ total of games played', () => {
  const goalkeeperLine = { role: 'goalkeeper', minutes: 48 };

  test('leaves out a game with no goalkeeper', async () => {
    const stats = await loadSeasonStats([
      { lines: [{ ...goalkeeperLine, playerId: 'reyes' }] },
      { lines: [{ ...goalkeeperLine, playerId: 'shaw' }] },
      { lines: [{ playerId: 'grant' }] },
    ]);
    expect(readTableRow(buildStatSheet(stats).goalkeepers, 'Total').gamesPlayed).toBe('2');
  });

  test('leaves a season in the field out of a career', async () => {
    const games = [
      { season: '2025', lines: [{ role: 'field', playerId: 'reyes' }] },
      { season: '2026', lines: [{ ...goalkeeperLine, playerId: 'reyes' }] },
      { season: '2027', lines: [{ ...goalkeeperLine, playerId: 'reyes' }] },
    ];
    const stats = await loadSeasonStats(games, { playerId: 'reyes' });
    expect(readTableRow(buildCareer(stats).goalkeepers, 'Career').gamesPlayed).toBe('2');
  });
});

describe('stat sheet', () => {
  test('a percentage is a ratio of sums', async () => {
    const stats = await loadSeasonStats([1, 9].map((shots) => ({ lines: [{ playerId: 'grant', goals: 1, shots }] })));
    expect(readTableRow(buildStatSheet(stats).field, '#22 Grant').shootingPct).toBe('20%');
  });

  test('a player who kept goal and scored is in both tables', async () => {
    const line = { playerId: 'reyes', saves: 6, shotsFaced: 10, goalsAllowed: 4, minutes: 25, goals: 2, shots: 3 };
    const { field, goalkeepers } = buildStatSheet(await loadSeasonStats([{ lines: [line] }]));
    expect(readTableRow(field, '#1 Reyes')).toMatchObject({ gamesPlayed: '1', shootingPct: '67%' });
    expect(readTableRow(goalkeepers, '#1 Reyes')).toMatchObject({ gamesPlayed: '1', savePct: '60%', gaa: '9.60' });
  });

  test('a player’s shots on goal come from the games in which any teammate has a saved shot', async () => {
    const grantLine = { playerId: 'grant', goals: 2, shots: 5 };
    const games = [{ lines: [grantLine, { playerId: 'patel', shots: 1, shotsSaved: 1 }] }, { lines: [grantLine] }];
    expect(FIGURES.shotsOnGoal.getValue((await loadSeasonStats(games, { playerId: 'grant' })).totals)).toBe(2);
  });

  test('the Team line counts in the total', async () => {
    const stats = await loadSeasonStats([
      {
        lines: [
          { playerId: 'grant', turnovers: 1 },
          { playerId: null, turnovers: 2 },
        ],
      },
    ]);
    expect(readTableRow(buildStatSheet(stats).field, 'Total').turnovers).toBe('3');
  });

  test('penalties are our side’s infractions', async () => {
    const events = [
      { type: 'infraction', playerId: 'grant', durationSec: 90 },
      { type: 'infraction', side: 'them', durationSec: 60 },
    ];
    const stats = await loadSeasonStats([{ lines: [{ playerId: 'grant' }, { playerId: 'patel' }], events }]);
    expect(readTableRow(buildStatSheet(stats).field, 'Total')).toMatchObject({ penalties: '1', penaltyTime: '1:30' });
  });

  test.each([
    [false, ['#22 Grant', '#18 Silva', '#3 Patel', 'Team', 'Total']],
    [true, ['#18 Silva', '#22 Grant', '#3 Patel', 'Team', 'Total']],
  ])('sorting with isAscending=%s keeps blanks, the Team line and the total last', async (isAscending, expected) => {
    const lines = [
      { playerId: 'patel' },
      { playerId: 'silva', goals: 1, shots: 11 },
      { playerId: 'grant', goals: 1, shots: 2 },
      { playerId: null, goals: 1, shots: 1 },
    ];
    const { field } = buildStatSheet(await loadSeasonStats([{ lines }]));
    expect(listLabels(sortTable(field, { key: 'shootingPct', isAscending }))).toEqual(expected);
  });

  test('the players’ totals add up to the team’s', async () => {
    const lineArbitrary = fc.record({
      playerId: fc.constantFrom('grant', 'reyes', null),
      groundBalls: fc.nat(5),
      didNotPlay: fc.boolean(),
    });
    const gameArbitrary = fc.record({
      ourScore: fc.nat(1),
      theirScore: fc.nat(1),
      lines: fc.uniqueArray(lineArbitrary, { selector: (line) => line.playerId }),
    });
    const sumGroundBalls = (records) => records.reduce((sum, record) => sum + record.groundBalls, 0);
    await fc.assert(
      fc.asyncProperty(fc.array(gameArbitrary, { maxLength: 4 }), async (games) => {
        const stats = await loadSeasonStats(games);
        const expected = sumGroundBalls(games.flatMap((game) => game.lines));
        expect(stats.totals.groundBalls).toBe(expected);
        expect(sumGroundBalls(computePlayerTotals(stats).map(({ totals }) => totals))).toBe(expected);
      }),
      { numRuns: 30 },
    );
  });
});

describe('shutouts', () => {
  const fullGame = { theirScore: 0, lines: [{ playerId: 'reyes', minutes: 48 }] };
  const reliefGame = { lines: [{ playerId: 'reyes', minutes: 10 }] };
  const sharedGame = {
    theirScore: 0,
    lines: [
      { playerId: 'reyes', minutes: 48 },
      { playerId: 'shaw', minutes: 12 },
    ],
  };
  const collegeFormat = { periods: 4, periodLengthMin: 15, overtimeLengthsMin: [4] };

  test.each([
    ['a full game and two spells of relief', [fullGame, reliefGame, reliefGame], '3 (1 full game)'],
    ['full games only', [fullGame, fullGame], '2'],
    ['a shared shutout', [sharedGame], '1 (0 full games)'],
    ['48 minutes of a 60-minute game', [{ ...fullGame, format: collegeFormat }], '1 (0 full games)'],
    ['a youth game with no format set', [{ theirScore: 0, lines: [{ playerId: 'reyes', minutes: 40 }] }], '1'],
  ])('%s', async (_, games, expected) => {
    const { goalkeepers } = buildStatSheet(await loadSeasonStats(games));
    expect(readTableRow(goalkeepers, '#1 Reyes').shutouts).toBe(expected);
  });

  test('the team has one for each game without a goal against', async () => {
    expect((await loadSeasonStats([sharedGame, reliefGame])).totals.shutouts).toBe(1);
  });
});

describe('filter', () => {
  const games = [
    {
      date: '2026-05-01',
      season: '2026',
      lines: [
        { playerId: 'grant', assists: 1 },
        { playerId: 'silva', assists: 16 },
      ],
    },
    { date: '2027-03-01', teamId: 'storm', season: '2027', lines: [{ playerId: 'grant', assists: 2 }] },
    {
      date: '2027-04-01',
      season: '2027',
      lines: [
        { playerId: 'grant', assists: 4 },
        { playerId: 'patel', assists: 8 },
      ],
    },
  ];
  const loadOverview = async (gameList, filter) => getStatsOverview(await createSeasonContext(gameList), filter);

  test.each([
    [{}, 31],
    [{ season: '2027' }, 14],
    [{ teamId: 'hawks' }, 29],
    [{ playerId: 'grant' }, 7],
    [{ season: '2027', teamId: 'hawks', playerId: 'grant' }, 4],
  ])('%j selects %i assists', async (filter, expected) => {
    expect((await loadSeasonStats(games, filter)).totals.assists).toBe(expected);
  });

  test('the default is the latest game’s season and team', async () => {
    expect((await loadOverview(games, null)).stats.filter).toEqual({ season: '2027', teamId: 'hawks', playerId: null });
  });

  test('the default selects the only athlete of individual games', async () => {
    const { stats } = await loadOverview([{ mode: 'individual', lines: [{ playerId: 'grant' }] }], null);
    expect(stats.filter.playerId).toBe('grant');
  });

  test('a player with no game in the chosen season is cleared', async () => {
    const { stats } = await loadOverview(games, { ...EMPTY_FILTER, season: '2026', playerId: 'patel' });
    expect(stats.filter).toEqual({ ...EMPTY_FILTER, season: '2026' });
  });

  test('a game log runs newest first, with the year when it spans years', async () => {
    const { field } = buildGameLog(await loadSeasonStats(games, { playerId: 'grant', teamId: 'hawks' }));
    expect(listLabels(field)).toEqual(['Apr 1 ’27 Opponent 3', 'May 1 ’26 Opponent 1', 'Total']);
  });

  test('a game log’s results can be captions', async () => {
    const { field } = buildGameLog(await loadSeasonStats(games, { season: '2027' }));
    expect(moveResultToCaption(field).rows.map((row) => row.caption)).toEqual(['W 10–5', 'W 10–5', '2–0–0']);
  });

  test('a career has a row per season', async () => {
    const { field } = buildCareer(await loadSeasonStats(games, { playerId: 'grant' }));
    expect(field.rows.map((row) => [row.label, row.totals.assists])).toEqual([
      ['2026', 1],
      ['2027', 6],
      ['Career', 7],
    ]);
  });

  test('a player whose record is missing keeps a row', async () => {
    const context = await createSeasonContext(games);
    await context.store.runTransaction(['players'], ({ players }) => players.removeRecord('patel'));
    expect(readTableRow(buildStatSheet(await getStats(context, {})).field, 'Unknown player').assists).toBe('8');
  });
});

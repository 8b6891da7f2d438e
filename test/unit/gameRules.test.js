import {
  computeWinLossRecord,
  formatScore,
  formatWinLossRecord,
  GAME_DEFAULTS,
  hasPartialShutout,
  isGamePlayed,
} from '../../src/models/game';
import { clearInapplicableFields, computeRunningScores, computeScoreByPeriod } from '../../src/models/gameEvent';
import { searchGames, summarizeCurrentSeason } from '../../src/models/gameList';
import { buildStatLine } from '../support/statLineFactory';

const buildGame = (fields) => ({ ...GAME_DEFAULTS, playerIds: [], ...fields });

test('one 10–5 game, a 3–1 draft and four future games make 1–0–0', () => {
  const games = [{ ourScore: 10, theirScore: 5 }, { ourScore: 3, theirScore: 1, status: 'draft' }, {}, {}, {}, {}];
  expect(formatWinLossRecord(computeWinLossRecord(games.map(buildGame)))).toBe('1–0–0');
});

test.each([
  ['an empty line in a scored game', true, { theirScore: 1 }, {}],
  ['a line with stats in a game with no score', true, {}, { assists: 1 }],
  ['an empty line in a game with no score', false, {}, {}],
  ['a line marked Did not play', false, { ourScore: 1 }, { didNotPlay: true }],
  ['a line in a draft', false, { ourScore: 1, status: 'draft' }, { assists: 1 }],
])('isGamePlayed for %s is %s', (_description, expected, gameFields, lineFields) => {
  expect(isGamePlayed(buildGame(gameFields), buildStatLine(lineFields))).toBe(expected);
});

test.each([
  [0, [{ minutes: 48 }], false],
  [2, [{ minutes: 12 }], true],
  [0, [{ minutes: 24 }], true],
  [0, [{ minutes: 24 }, { minutes: 24 }], true],
])('hasPartialShutout with theirScore=%i and lines %j is %s', (theirScore, lines, expected) => {
  expect(hasPartialShutout(buildGame({ theirScore }), lines.map(buildStatLine))).toBe(expected);
});

describe('goal events', () => {
  const events = [
    { id: 'first', type: 'goal', side: 'them', period: 1 },
    { id: 'timeout', type: 'timeout', side: 'us', period: 2 },
    { id: 'second', type: 'goal', side: 'us', period: 3 },
    { id: 'third', type: 'goal', side: 'us', period: 6 },
  ];
  const game = buildGame({ ourScore: 2, theirScore: 1, overtime: true });

  test('give the score by period, including a scoreless overtime', () => {
    expect(computeScoreByPeriod(game, events)).toEqual({
      labels: ['Q1', 'Q2', 'Q3', 'Q4', 'OT', '2OT'],
      us: [0, 0, 1, 0, 0, 1],
      them: [1, 0, 0, 0, 0, 0],
    });
  });

  test('give the running score', () => {
    expect([...computeRunningScores(game, events).values()].map(formatScore)).toEqual(['0–1', '1–1', '2–1']);
  });

  test('give neither when a goal is missing', () => {
    expect(computeScoreByPeriod(game, events.slice(1))).toBeNull();
    expect(computeRunningScores(game, events.slice(1)).size).toBe(0);
  });
});

test.each([
  [{ type: 'goal', side: 'us' }, ['grant', 'patel', null]],
  [{ type: 'goal', side: 'us', assistPlayerId: 'grant' }, ['grant', null, null]],
  [{ type: 'infraction', side: 'them' }, [null, null, 30]],
  [{ type: 'timeout', side: 'us' }, [null, null, null]],
])('the player, assist and duration of %j are %j', (fields, expected) => {
  const event = clearInapplicableFields({ playerId: 'grant', assistPlayerId: 'patel', durationSec: 30, ...fields });
  expect([event.playerId, event.assistPlayerId, event.durationSec]).toEqual(expected);
});

describe('searchGames', () => {
  const playersById = { reyes: { id: 'reyes', firstName: 'José', lastName: 'Reyes' } };
  const games = [
    buildGame({ id: 'away', opponent: 'Montréal', venue: 'St. Mary’s Field', playerIds: ['missing'] }),
    buildGame({ id: 'home', opponent: 'Lakeview', venue: 'Hawk Field', playerIds: ['reyes'] }),
  ];

  test.each([
    ['MONTREAL', ['away']],
    ["mary's", ['away']],
    ['jose', ['home']],
    ['field reyes', ['home']],
    [' ', ['away', 'home']],
    ['undefined', []],
  ])('"%s" matches %j', (query, expected) => {
    expect(searchGames(games, playersById, query).map((game) => game.id)).toEqual(expected);
  });
});

describe('summarizeCurrentSeason', () => {
  const games = [
    { date: '2027-05-01', teamId: 'storm', season: '2027' },
    { date: '2027-04-20', teamId: 'hawks', season: '2027' },
    { date: '2027-04-09', teamId: 'storm', season: '2027', status: 'draft' },
    { date: '2027-04-08', teamId: 'hawks', season: '2027', ourScore: 10, theirScore: 5 },
    { date: '2027-04-01', teamId: 'storm', season: '2027', theirScore: 3 },
    { date: '2026-04-01', teamId: 'hawks', season: '2026', theirScore: 7 },
  ].map((fields) => buildGame({ mode: 'coach', ...fields }));

  test('covers only the team and season of the latest saved game up to today', () => {
    expect(summarizeCurrentSeason(games, '2027-04-10')).toMatchObject({
      subjectId: 'hawks',
      record: { gameCount: 1, goalsFor: 10, goalsAgainst: 5 },
      nextGame: { date: '2027-04-20' },
    });
  });

  test('uses the first game when all are in the future', () => {
    expect(summarizeCurrentSeason(games, '2026-01-01').season).toBe('2026');
  });
});

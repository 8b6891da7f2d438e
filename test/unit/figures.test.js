import fc from 'fast-check';
import { computeTotals, FIGURES, findKeptGameIds, formatPercent, formatQuotient } from '../../src/models/figures';
import { buildStatLine } from '../support/statLineFactory';

/** Formats the figure `key` over one line per game. */
function formatFigure(key, ...countersByGame) {
  const lines = countersByGame.map((counters, index) => buildStatLine({ gameId: `game${index}`, ...counters }));
  return FIGURES[key].formatValue(computeTotals(lines));
}

test.each([
  ['points', { goals: 3, assists: 2 }, '5'],
  ['shootingPct', { goals: 3, shots: 6 }, '50%'],
  ['faceoffPct', { faceoffsWon: 23, faceoffsLost: 17 }, '58%'],
  ['savePct', { saves: 10, shotsFaced: 12 }, '83%'],
  ['gaa', { goalsAllowed: 2, minutes: 60 }, '2.00'],
  ['gaa', { goalsAllowed: 8, minutes: 49, seconds: 40 }, '9.66'],
  ['possessions', { drawControls: 1, groundBalls: 2, faceoffsWon: 4 }, '7'],
])('%s of %j is %s', (key, counters, expected) => {
  expect(formatFigure(key, counters)).toBe(expected);
});

test.each(['shootingPct', 'faceoffPct', 'savePct', 'gaa'])('%s is a dash when its denominator is 0', (key) => {
  expect(formatFigure(key, { goalsAllowed: 1 })).toBe('—');
});

test('a total is a ratio of sums: 1 of 1 and 1 of 9 make 20%', () => {
  expect(formatFigure('shootingPct', { goals: 1, shots: 1 }, { goals: 1, shots: 9 })).toBe('20%');
});

test('one line yields both goalkeeper and field figures', () => {
  const counters = { saves: 6, shotsFaced: 10, goalsAllowed: 4, minutes: 25, goals: 2, shots: 3 };
  expect(['savePct', 'gaa', 'shootingPct'].map((key) => formatFigure(key, counters))).toEqual(['60%', '9.60', '67%']);
});

test('save % divides by shots faced, even above saves plus goals allowed', () => {
  expect(formatFigure('savePct', { saves: 5, goalsAllowed: 1, shotsFaced: 10 })).toBe('50%');
});

test('every exact half of a percent rounds up', () => {
  fc.assert(
    fc.property(fc.nat(99), fc.integer({ min: 1, max: 50 }), (percent, scale) => {
      expect(formatPercent((2 * percent + 1) * scale, 200 * scale)).toBe(`${percent + 1}%`);
    }),
  );
});

test('a quotient rounds half up where binary floating point would not', () => {
  expect(formatQuotient(201, 200, 2)).toBe('1.01');
});

test('shutouts count each line with time in goal and nothing allowed', () => {
  expect(formatFigure('shutouts', { minutes: 48 }, { seconds: 30 }, { minutes: 48, goalsAllowed: 1 }, {})).toBe('2');
});

describe.each([
  ['shotsOnGoal', { goals: 1, shotsSaved: 2, shots: 5 }, { goals: 4, shots: 4 }, '3'],
  ['clearPct', { clears: 3, clearsFailed: 1 }, { clears: 10 }, '75%'],
  ['drawPct', { drawControls: 1, drawsLost: 1 }, { drawControls: 8 }, '50%'],
])('%s', (key, keptCounters, unkeptCounters, expected) => {
  test('uses only the games that kept its optional counter', () => {
    expect(formatFigure(key, keptCounters, unkeptCounters)).toBe(expected);
  });

  test('has no value when no game kept it', () => {
    expect(formatFigure(key, unkeptCounters)).toBe('—');
  });
});

test('a teammate’s optional counter marks the whole game as kept', () => {
  const lines = [buildStatLine({ clears: 2 }), buildStatLine({ playerId: 'patel', clearsFailed: 1 })];
  expect(FIGURES.clearPct.formatValue(computeTotals([lines[0]], findKeptGameIds(lines)))).toBe('100%');
});

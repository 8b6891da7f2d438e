import fc from 'fast-check';
import { getLineErrors } from '../../src/models/gameForm/formChecks';
import { getSecondsInGoal, getStatLineHints, getStatLineId, sumCounters } from '../../src/models/statLine';
import { buildStatLine } from '../support/statLineFactory';

test('a line’s id derives from its game and player', () => {
  expect([getStatLineId('game1', 'grant'), getStatLineId('game1', null)]).toEqual(['game1:grant', 'game1:team']);
});

test.each([
  [{ goals: 4, shots: 3 }, 'goals'],
  [{ goals: 2, shotsSaved: 2, shots: 3 }, 'shotsSaved'],
  [{ freePositionGoals: 2, freePositionShots: 1, shots: 3 }, 'freePositionGoals'],
  [{ freePositionShots: 4, shots: 3 }, 'freePositionShots'],
  [{ saves: 10, goalsAllowed: 3, shotsFaced: 12 }, 'shotsFaced'],
  [{ minutes: 121 }, 'minutes'],
  [{ seconds: 60 }, 'seconds'],
  [{ assists: -1 }, 'assists'],
  [{ assists: 1.5 }, 'assists'],
])('%j has an error on %s', (counters, field) => {
  expect(Object.keys(getLineErrors(buildStatLine(counters)))).toEqual([field]);
});

test.each([
  { goals: 3, shots: 3 },
  { goals: 1, shotsSaved: 2, shots: 3 },
  { freePositionGoals: 1, freePositionShots: 1, shots: 1, goals: 0 },
  { saves: 1, shotsFaced: 9 },
  { minutes: 120 },
  { didNotPlay: true, assists: 1 },
])('%j is valid', (counters) => {
  expect(getLineErrors(buildStatLine(counters))).toEqual({});
});

test.each([
  [{ saves: 10, goalsAllowed: 2, shotsFaced: 12, minutes: 48 }, []],
  [{ saves: 10, goalsAllowed: 2, shotsFaced: 13, minutes: 48 }, ['shotsFaced']],
  [{ goalsAllowed: 2, shotsFaced: 2 }, ['minutes']],
  [{ freePositionGoals: 1, freePositionShots: 1, shots: 1 }, ['freePositionGoals']],
  [{ didNotPlay: true, assists: 1 }, ['didNotPlay']],
])('%j has hints on %j', (counters, fields) => {
  expect(Object.keys(getStatLineHints(buildStatLine(counters)))).toEqual(fields);
});

test('a sum carries seconds into minutes', () => {
  const timeArbitrary = fc.record({ minutes: fc.nat(120), seconds: fc.nat(59) });
  fc.assert(
    fc.property(fc.array(timeArbitrary), (times) => {
      const totals = sumCounters(times.map(buildStatLine));
      expect(totals.seconds).toBeLessThan(60);
      expect(getSecondsInGoal(totals)).toBe(times.reduce((sum, time) => sum + time.minutes * 60 + time.seconds, 0));
    }),
  );
});

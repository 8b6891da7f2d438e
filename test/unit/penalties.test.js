import { DEFAULT_FORMAT } from '../../src/models/gameFormat';
import { listRunningPenalties, schedulePenalties } from '../../src/models/live/penalties';

const createPenalty = (id, playerId, durationSec) => ({
  id,
  action: 'penalty',
  playerId,
  durationSec,
  period: 1,
  clockSec: 100,
});

function listRemainingSeconds(actions, elapsedSec) {
  const session = { ...DEFAULT_FORMAT, currentPeriod: 1 };
  return listRunningPenalties(session, schedulePenalties(session, actions), elapsedSec).map(
    ({ remainingSec }) => remainingSec,
  );
}

test('two players serve their penalties at the same time', () => {
  expect(listRemainingSeconds([createPenalty('a', 'grant', 60), createPenalty('b', 'patel', 30)], 110)).toEqual([
    20, 50,
  ]);
});

test('one player serves two penalties consecutively', () => {
  expect(listRemainingSeconds([createPenalty('a', 'grant', 60), createPenalty('b', 'grant', 30)], 110)).toEqual([
    50, 80,
  ]);
});

test('a penalty ends when its time is served', () => {
  expect(listRemainingSeconds([createPenalty('a', 'grant', 30)], 130)).toEqual([]);
});

test('a clock set back shows no more than the penalty’s length', () => {
  expect(listRemainingSeconds([createPenalty('a', 'grant', 30)], 20)).toEqual([30]);
});

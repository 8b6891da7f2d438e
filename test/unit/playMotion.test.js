import fc from 'fast-check';
import { findCarrier, isBall } from '../../src/models/play/boardElements';
import { moveItem, removeItem } from '../../src/models/play/elementEdits';
import { buildStepAnimation } from '../../src/models/play/stepAnimation';
import { addStep, getCurrentStep } from '../../src/models/play/stepEdits';
import { boardArbitrary, createBoard, getRoundedPoint } from '../support/boardFactories';

const [LEFT, RIGHT, LOW_LEFT, LOW_RIGHT, GOAL] = [
  [10, 40],
  [50, 40],
  [10, 20],
  [50, 20],
  [30, 15],
];
const ITEMS = [
  ['player', LEFT],
  ['player', RIGHT],
  ['ball', LEFT],
];

const createSecondStep = (...strokes) => addStep(createBoard(ITEMS, strokes));

const getFirstStepKeyframes = ({ field, steps }, itemId) =>
  buildStepAnimation(field, steps[0], steps[1]).keyframesById[itemId];

function getCarrierId(board) {
  const { items } = getCurrentStep(board);
  return findCarrier(board.field, items, items.find(isBall))?.id;
}

describe('a new step', () => {
  test('starts a runner at the end of the run', () => {
    expect(getRoundedPoint(createSecondStep(['run', RIGHT, LOW_RIGHT]), 'player-2')).toEqual(LOW_RIGHT);
  });

  test('follows a run that continues another', () => {
    expect(getRoundedPoint(createSecondStep(['run', RIGHT, LOW_RIGHT], ['run', LOW_RIGHT, GOAL]), 'player-2')).toEqual(
      GOAL,
    );
  });

  test('follows only the first of two runs from one player', () => {
    expect(getRoundedPoint(createSecondStep(['run', RIGHT, LOW_RIGHT], ['run', RIGHT, GOAL]), 'player-2')).toEqual(
      LOW_RIGHT,
    );
  });

  test('lets two players exchange positions', () => {
    const board = createSecondStep(['run', LEFT, RIGHT], ['run', RIGHT, LEFT]);
    expect([getRoundedPoint(board, 'player-1'), getRoundedPoint(board, 'player-2')]).toEqual([RIGHT, LEFT]);
  });

  test.each([
    ['a freehand line', ['freehand', LEFT, GOAL]],
    ['a run that starts at nobody', ['run', GOAL, LOW_LEFT]],
    ['a pass from a player without the ball', ['pass', RIGHT, GOAL]],
  ])('ignores %s', (_description, stroke) => {
    const { steps } = createSecondStep(stroke);
    expect(steps[1].items).toEqual(steps[0].items);
  });

  test.each([
    ['a pass', 'player-2', ['pass', LEFT, RIGHT]],
    ['a carry', 'player-1', ['run', LEFT, LOW_LEFT]],
    ['a dodge and a feed', 'player-2', ['run', LEFT, LOW_LEFT], ['pass', LOW_LEFT, RIGHT]],
    ['a pass from mid-run', 'player-2', ['run', LEFT, LOW_LEFT], ['pass', [10, 30], RIGHT]],
    ['a pass to a cutter', 'player-2', ['pass', LEFT, LOW_RIGHT], ['run', RIGHT, LOW_RIGHT]],
    ['a catch and a dodge', 'player-2', ['pass', LEFT, RIGHT], ['run', RIGHT, LOW_RIGHT]],
    ['a give-and-go', 'player-1', ['pass', LEFT, RIGHT], ['run', LEFT, GOAL], ['pass', RIGHT, GOAL]],
  ])('after %s gives the ball to %s', (_description, expectedId, ...strokes) => {
    expect(getCarrierId(createSecondStep(...strokes))).toBe(expectedId);
  });

  test('leaves the ball at the end of a shot that was drawn before its feed', () => {
    expect(getRoundedPoint(createSecondStep(['shot', RIGHT, GOAL], ['pass', LEFT, RIGHT]), 'ball-1')).toEqual(GOAL);
  });

  test('gives the ball to the receiver and not to a close defender', () => {
    const board = addStep(createBoard([...ITEMS, ['opponent', [53, 43]]], [['pass', LEFT, RIGHT]]));
    expect(getCarrierId(board)).toBe('player-2');
  });
});

describe('a step animation', () => {
  test('takes a runner along the curve of the run', () => {
    const keyframes = getFirstStepKeyframes(createSecondStep(['run', LEFT, [25, 30], LOW_LEFT]), 'player-1');
    expect(Math.max(...keyframes.map(({ point }) => point[0]))).toBeGreaterThan(22);
  });

  test('takes an item with no stroke straight to its next position', () => {
    const keyframes = getFirstStepKeyframes(moveItem(createSecondStep(), 'player-2', LOW_RIGHT), 'player-2');
    expect(keyframes.map(({ point }) => point.map(Math.round))).toEqual([RIGHT, RIGHT, LOW_RIGHT]);
  });

  test('matches items by id when the next step lacks one', () => {
    const keyframes = getFirstStepKeyframes(removeItem(createSecondStep(), 'player-1'), 'player-2');
    expect(keyframes.at(-1).point.map(Math.round)).toEqual(RIGHT);
  });

  test('has finite keyframes in time order for every item of any valid play', () => {
    fc.assert(
      fc.property(boardArbitrary, (board) => {
        for (const { id } of board.steps[0].items) {
          const keyframes = getFirstStepKeyframes(board, id);
          const timesMs = keyframes.map(({ timeMs }) => timeMs);
          expect(keyframes.flatMap(({ timeMs, point }) => [timeMs, ...point]).every(Number.isFinite)).toBe(true);
          expect(timesMs).toEqual([...timesMs].sort((left, right) => left - right));
        }
      }),
    );
  });
});

import fc from 'fast-check';
import { findVacantPoint } from '../../src/models/play/boardElements';
import { EMPTY_HISTORY, performEdit, redoEdit, undoEdit } from '../../src/models/play/editHistory';
import { addItem, addStroke, labelItem, moveItem, removeItem, removeStroke } from '../../src/models/play/elementEdits';
import { getDistance } from '../../src/models/play/geometry';
import { PLAY_LIMITS } from '../../src/models/play/play';
import { addStep, deleteStep, duplicateStep, flipPlay, moveStep, setStepNote } from '../../src/models/play/stepEdits';
import { playStepsSchema } from '../../src/models/schemas/playSchema';
import { boardArbitrary, createBoard, getRoundedPoint } from '../support/boardFactories';

const START = [12, 44];
const END = [12, 22];
const TARGET = [30, 33];

const selectStep = (board, stepIndex) => ({ ...board, stepIndex });
const listNotes = (board) => board.steps.map((step) => step.note);
const countItems = (board) => board.steps.map((step) => step.items.length);
const repeatEdit = (board, count, editBoard) => Array.from({ length: count }).reduce(editBoard, board);

function createThreeSteps(stepIndex) {
  const firstBoard = setStepNote(createBoard([['player', START]]), 'a');
  return selectStep(setStepNote(addStep(setStepNote(addStep(firstBoard), 'b')), 'c'), stepIndex);
}

describe('items', () => {
  test('an added item is in the current and later steps', () => {
    expect(countItems(addItem(createThreeSteps(1), 'cone', TARGET))).toEqual([1, 2, 2]);
  });

  test('a removed item stays in earlier steps', () => {
    expect(countItems(removeItem(createThreeSteps(1), 'player-1'))).toEqual([1, 0, 0]);
  });

  test('a new item does not reuse an id from another step', () => {
    const board = addItem(removeItem(createThreeSteps(1), 'player-1'), 'player', TARGET);
    expect(board.steps[1].items[0].id).toBe('player-2');
  });

  test('a label applies to every step', () => {
    const { steps } = labelItem(createThreeSteps(1), 'player-1', 'M1');
    expect(steps.map((step) => step.items[0].label)).toEqual(['M1', 'M1', 'M1']);
  });

  test('a move is clamped to the field', () => {
    expect(getRoundedPoint(moveItem(createThreeSteps(0), 'player-1', [-5, 90]), 'player-1')).toEqual([0, 55]);
  });

  test('a moved carrier keeps the ball', () => {
    const board = addItem(createThreeSteps(0), 'ball', START);
    expect(getRoundedPoint(moveItem(board, 'player-1', TARGET), 'ball-1')).toEqual([31.9, 34.9]);
  });

  test('a moved runner keeps the run', () => {
    const board = moveItem(createBoard([['player', START]], [['run', START, END]]), 'player-1', TARGET);
    expect(getRoundedPoint(addStep(board), 'player-1')).toEqual(END);
  });

  test('a vacant point is clear of other markers', () => {
    const center = [30, 27.5];
    const { field, steps } = createBoard([['player', center]]);
    expect(getDistance(findVacantPoint(field, steps[0]), center)).toBeGreaterThan(field.markerRadius * 2);
  });
});

describe('strokes', () => {
  test('a pass keeps only its endpoints', () => {
    expect(createBoard([], [['pass', START, TARGET, END]]).steps[0].strokes[0].points.flat()).toEqual([
      0.2, 0.8, 0.2, 0.4,
    ]);
  });

  test('a run added to an earlier step moves the runner in later steps', () => {
    expect(getRoundedPoint(addStroke(createThreeSteps(0), 'run', [START, END]), 'player-1', 2)).toEqual(END);
  });

  test('a run added to an earlier step keeps a position that the user set', () => {
    const board = selectStep(moveItem(createThreeSteps(1), 'player-1', TARGET), 0);
    expect(getRoundedPoint(addStroke(board, 'run', [START, END]), 'player-1', 1)).toEqual(TARGET);
  });

  test('erasing a run returns the runner in later steps', () => {
    const board = removeStroke(addStroke(createThreeSteps(0), 'run', [START, END]), 'run-1');
    expect(getRoundedPoint(board, 'player-1', 2)).toEqual(START);
  });
});

describe('steps', () => {
  test('a duplicate follows its original', () => {
    expect(listNotes(duplicateStep(createThreeSteps(1)))).toEqual(['a', 'b', 'b', 'c']);
  });

  test('a moved step keeps its note', () => {
    expect(listNotes(moveStep(createThreeSteps(0), 1))).toEqual(['b', 'a', 'c']);
  });

  test('deleting the last step selects the previous one', () => {
    expect(deleteStep(createThreeSteps(2)).stepIndex).toBe(1);
  });

  test('the only step cannot be deleted', () => {
    expect(() => deleteStep(createBoard([]))).toThrow('A play needs at least one step.');
  });

  test('a flip mirrors items and strokes', () => {
    const board = flipPlay(createBoard([['player', START]], [['run', START, END]]));
    expect(getRoundedPoint(addStep(board), 'player-1')).toEqual([48, 22]);
  });

  test('two flips restore any play', () => {
    fc.assert(
      fc.property(boardArbitrary, (board) => {
        expect(flipPlay(flipPlay(board)).steps).toEqual(board.steps);
      }),
    );
  });
});

test.each([
  ['stepCount', addStep],
  ['itemsPerStep', (board) => addItem(board, 'cone', START)],
  ['strokesPerStep', (board) => addStroke(board, 'pass', [START, END])],
])('an edit past the limit %s is refused', (limitName, editBoard) => {
  const limit = PLAY_LIMITS[limitName];
  expect(() => repeatEdit(createBoard([]), limit + 1, editBoard)).toThrow(`up to ${limit}`);
});

test('any sequence of edits keeps a play valid', () => {
  const editArbitrary = fc.constantFrom(
    addStep,
    duplicateStep,
    flipPlay,
    (board) => moveStep(board, 0),
    (board) => addItem(board, 'ball', TARGET),
    (board) => addStroke(board, 'run', [[30, 27.5], TARGET, END]),
    (board) => moveItem(board, 'item0', TARGET),
    (board) => removeItem(board, 'item1'),
    (board) => removeStroke(board, 'stroke0'),
  );
  fc.assert(
    fc.property(boardArbitrary, fc.array(editArbitrary), (initialBoard, edits) => {
      const { steps } = edits.reduce((board, editBoard) => editBoard(board), initialBoard);
      expect(playStepsSchema.safeParse(steps).error).toBeUndefined();
    }),
  );
});

describe('history', () => {
  const initialState = { board: createThreeSteps(2), history: EMPTY_HISTORY };
  const editedState = performEdit(initialState, deleteStep);

  test('undo restores the steps and the selected step', () => {
    expect(undoEdit(editedState).board).toEqual(initialState.board);
  });

  test('undo with an empty stack changes nothing', () => {
    expect(undoEdit(initialState)).toBe(initialState);
  });

  test('redo restores a change that another editor made before the undo', () => {
    const board = flipPlay(editedState.board);
    expect(redoEdit(undoEdit({ ...editedState, board })).board).toEqual(board);
  });

  test('a new edit clears the redo stack', () => {
    expect(performEdit(undoEdit(editedState), flipPlay).history.redoStack).toEqual([]);
  });
});

import { ValidationError } from '../errors';
import { roundCoordinate } from './fieldTypes';
import { EMPTY_STEP, PLAY_LIMITS } from './play';
import { listItemsAtStepEnd } from './stepMotion';

// A board is `{ field, steps, stepIndex }`: a play and the step being edited. Each edit returns a new board.

export const getCurrentStep = (board) => board.steps[board.stepIndex];

function replaceSteps(board, steps, stepIndex) {
  if (steps.length > PLAY_LIMITS.stepCount)
    throw new ValidationError(`A play can have up to ${PLAY_LIMITS.stepCount} steps.`);
  return { ...board, stepIndex, steps: steps.map((step, order) => ({ ...step, order })) };
}

const insertAtIndex = (steps, index, step) => [...steps.slice(0, index), step, ...steps.slice(index)];

const listOtherSteps = (board) => board.steps.filter((_, index) => index !== board.stepIndex);

function insertNextStep(board, step) {
  const nextIndex = board.stepIndex + 1;
  return replaceSteps(board, insertAtIndex(board.steps, nextIndex, step), nextIndex);
}

export function updateCurrentStep(board, changes) {
  return {
    ...board,
    steps: board.steps.map((step, index) => (index === board.stepIndex ? { ...step, ...changes } : step)),
  };
}

/** Adds a step that starts where the current step's strokes end. */
export const addStep = (board) =>
  insertNextStep(board, { ...EMPTY_STEP, items: listItemsAtStepEnd(board.field, getCurrentStep(board)) });

export const duplicateStep = (board) => insertNextStep(board, getCurrentStep(board));

export const moveStep = (board, targetIndex) =>
  replaceSteps(board, insertAtIndex(listOtherSteps(board), targetIndex, getCurrentStep(board)), targetIndex);

export function deleteStep(board) {
  const steps = listOtherSteps(board);
  if (steps.length === 0) throw new ValidationError('A play needs at least one step.');
  return replaceSteps(board, steps, Math.min(board.stepIndex, steps.length - 1));
}

export const setStepNote = (board, note) => updateCurrentStep(board, { note });

/** Mirrors every step left to right. */
export function flipPlay(board) {
  const flipCoordinate = (x) => roundCoordinate(1 - x);
  const steps = board.steps.map((step) => ({
    ...step,
    items: step.items.map((item) => ({ ...item, x: flipCoordinate(item.x) })),
    strokes: step.strokes.map((stroke) => ({
      ...stroke,
      points: stroke.points.map(([x, y]) => [flipCoordinate(x), y]),
    })),
  }));
  return { ...board, steps };
}

import { keyById } from '../../utils/collections';
import { ValidationError } from '../errors';
import { findCarryPoint, getItemPoint, isAthlete, setItemPoint, toStrokePoints } from './boardElements';
import { findNearest, getDistance } from './geometry';
import { PLAY_LIMITS } from './play';
import { relocateItems } from './relocateItems';
import { getCurrentStep, updateCurrentStep } from './stepEdits';
import { listItemsAtStepEnd } from './stepMotion';

// Edits to the items and strokes of a board (see stepEdits.js). Points are in field units.

const SAME_POSITION_TOLERANCE = 0.1;

function findUnusedName(usedNames, prefix) {
  const usedNameSet = new Set(usedNames);
  let number = 1;
  while (usedNameSet.has(`${prefix}${number}`)) number += 1;
  return `${prefix}${number}`;
}

function createElementId({ steps }, kind) {
  const usedIds = steps.flatMap((step) => [...step.items, ...step.strokes]).map((element) => element.id);
  return findUnusedName(usedIds, `${kind}-`);
}

function getDefaultLabel({ steps }, kind) {
  if (kind === 'goalkeeper') return 'G';
  const usedLabels = steps.flatMap((step) => step.items).map((item) => item.label);
  return kind === 'player' ? findUnusedName(usedLabels, '') : '';
}

function updateItemsFromIndex(board, firstStepIndex, updateItems) {
  const steps = board.steps.map((step, index) =>
    index < firstStepIndex ? step : { ...step, items: updateItems(step.items) },
  );
  return { ...board, steps };
}

/** In each later step, an item that started where the previous step used to leave it starts where it is left now. */
function propagateToLaterSteps(oldBoard, newBoard) {
  const { field, stepIndex } = newBoard;
  const steps = [...newBoard.steps];
  const hasSamePosition = (left, right) =>
    getDistance(getItemPoint(field, left), getItemPoint(field, right)) < SAME_POSITION_TOLERANCE;

  for (let index = stepIndex + 1; index < steps.length; index += 1) {
    const oldEndsById = keyById(listItemsAtStepEnd(field, oldBoard.steps[index - 1]));
    const newEndsById = keyById(listItemsAtStepEnd(field, steps[index - 1]));
    const staleItems = steps[index].items.filter(
      (item) =>
        oldEndsById[item.id] &&
        hasSamePosition(item, oldEndsById[item.id]) &&
        !hasSamePosition(item, newEndsById[item.id]),
    );
    if (staleItems.length === 0) break;
    const pointsById = new Map(staleItems.map(({ id }) => [id, getItemPoint(field, newEndsById[id])]));
    steps[index] = relocateItems(field, steps[index], pointsById);
  }
  return { ...newBoard, steps };
}

const listAthletePoints = (board) =>
  getCurrentStep(board)
    .items.filter(isAthlete)
    .map((item) => getItemPoint(board.field, item));

/** Returns the centre of the athlete's marker that covers `point`, or null. */
const findAthletePointAt = (board, point) =>
  findNearest(listAthletePoints(board), board.field.markerRadius, (athletePoint) => getDistance(athletePoint, point));

/** Adds an item to the current and later steps. A ball that is added on an athlete goes beside them. */
export function addItem(board, kind, point) {
  const { field, steps, stepIndex } = board;
  if (steps.slice(stepIndex).some((step) => step.items.length >= PLAY_LIMITS.itemsPerStep)) {
    throw new ValidationError(`A step can hold up to ${PLAY_LIMITS.itemsPerStep} players, balls and cones.`);
  }
  const carrierPoint = kind === 'ball' && findAthletePointAt(board, point);
  const itemPoint = carrierPoint
    ? findCarryPoint(field, { carrierPoint, athletePoints: listAthletePoints(board) })
    : point;
  const item = setItemPoint(
    field,
    { id: createElementId(board, kind), kind, label: getDefaultLabel(board, kind) },
    itemPoint,
  );

  // Strokes that already exist may move the new item, so each later step takes it from the end of the previous one.
  const newSteps = steps.slice(0, stepIndex);
  for (const step of steps.slice(stepIndex)) {
    const stepItem = step.order === stepIndex ? item : listItemsAtStepEnd(field, newSteps.at(-1)).at(-1);
    newSteps.push({ ...step, items: [...step.items, stepItem] });
  }
  return { ...board, steps: newSteps };
}

export const moveItem = (board, itemId, point) =>
  updateCurrentStep(board, relocateItems(board.field, getCurrentStep(board), new Map([[itemId, point]])));

/** Sets the item's label in every step. */
export const labelItem = (board, itemId, label) =>
  updateItemsFromIndex(board, 0, (items) =>
    items.map((item) => (item.id === itemId ? { ...item, label: label.trim() } : item)),
  );

/** Removes the item from the current and later steps. */
export const removeItem = (board, itemId) =>
  updateItemsFromIndex(board, board.stepIndex, (items) => items.filter((item) => item.id !== itemId));

const replaceStrokes = (board, strokes) => propagateToLaterSteps(board, updateCurrentStep(board, { strokes }));

export function addStroke(board, kind, pointerPath) {
  const { strokes } = getCurrentStep(board);
  if (strokes.length >= PLAY_LIMITS.strokesPerStep)
    throw new ValidationError(`A step can hold up to ${PLAY_LIMITS.strokesPerStep} lines.`);
  const points = toStrokePoints(board.field, kind, pointerPath);
  return replaceStrokes(board, [...strokes, { id: createElementId(board, kind), kind, points }]);
}

export const removeStroke = (board, strokeId) =>
  replaceStrokes(
    board,
    getCurrentStep(board).strokes.filter((stroke) => stroke.id !== strokeId),
  );

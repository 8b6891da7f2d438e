import { getItemPoint, setItemPoint } from '../boardElements';
import { addItem, addStroke } from '../elementEdits';
import { FIELD_TYPES, GOAL_LINE_DISTANCES } from '../fieldTypes';
import { EMPTY_STEP } from '../play';
import { relocateItems } from '../relocateItems';
import { addStep, getCurrentStep, setStepNote, updateCurrentStep } from '../stepEdits';

const SHOT_DEPTH = 1;

function createInitialBoard({ fieldType, players, opponents, goalkeepers, ballCarrier }) {
  const field = FIELD_TYPES[fieldType];
  const createItems = (kind, pointsById, getLabel) =>
    Object.entries(pointsById).map(([id, point]) => setItemPoint(field, { id, kind, label: getLabel(id) }, point));
  const items = [
    ...createItems('goalkeeper', goalkeepers, () => 'G'),
    ...createItems('opponent', opponents, () => ''),
    ...createItems('player', players, (id) => id),
  ];
  const carrierPoint = { ...players, ...opponents, ...goalkeepers }[ballCarrier];
  return addItem({ field, steps: [{ ...EMPTY_STEP, items }], stepIndex: 0 }, 'ball', carrierPoint);
}

function drawStep(board, { note, passesBefore = [], runs = {}, passesAfter = [], shooter }) {
  const { field } = board;
  const getStartPoint = (id) =>
    getItemPoint(
      field,
      getCurrentStep(board).items.find((item) => item.id === id),
    );
  const getEndPoint = (id) => runs[id]?.at(-1) ?? getStartPoint(id);
  const listPasses = (points) => points.slice(1).map((point, index) => ['pass', [points[index], point]]);
  const goalPoint = [field.width / 2, GOAL_LINE_DISTANCES[field.discipline] - SHOT_DEPTH];

  const strokes = [
    ...listPasses(passesBefore.map(getStartPoint)),
    ...Object.entries(runs).map(([id, waypoints]) => ['run', [getStartPoint(id), ...waypoints]]),
    ...listPasses(passesAfter.map(getEndPoint)),
    ...(shooter ? [['shot', [getEndPoint(shooter), goalPoint]]] : []),
  ];
  return strokes.reduce((result, [kind, path]) => addStroke(result, kind, path), setStepNote(board, note));
}

function advanceStep(board, { shifts = {} }) {
  const nextBoard = addStep(board);
  return updateCurrentStep(
    nextBoard,
    relocateItems(board.field, getCurrentStep(nextBoard), new Map(Object.entries(shifts))),
  );
}

/**
 * Builds a play's steps by applying `template` through the editor's own edits. Points are in field units, with the
 * end line at the top. Each template step has a `note` and, optionally:
 * - `passesBefore` and `passesAfter`: the ids that the ball visits before and after the runs;
 * - `runs`: waypoints by id;
 * - `shooter`: an id;
 * - `shifts`: positions in the next step, by id, of those who move without a drawn line.
 */
export function buildTemplateSteps(template) {
  let board = createInitialBoard(template);
  template.steps.forEach((step, index) => {
    board = drawStep(board, step);
    if (index < template.steps.length - 1) board = advanceStep(board, step);
  });
  return board.steps;
}

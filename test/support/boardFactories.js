import fc from 'fast-check';
import { getItemPoint } from '../../src/models/play/boardElements';
import { addItem, addStroke } from '../../src/models/play/elementEdits';
import { FIELD_TYPES } from '../../src/models/play/fieldTypes';
import { EMPTY_STEP, ITEM_KIND_LABELS, STROKE_KIND_LABELS } from '../../src/models/play/play';

/**
 * Builds a one-step board on the men's half field. `items` are `[kind, point]` and `strokes` are `[kind, ...points]`,
 * in yards. Ids are numbered by kind: player-1, player-2, ball-1, run-1.
 */
export function createBoard(items, strokes = []) {
  const emptyBoard = { field: FIELD_TYPES.mensHalf, steps: [EMPTY_STEP], stepIndex: 0 };
  const board = items.reduce((result, [kind, point]) => addItem(result, kind, point), emptyBoard);
  return strokes.reduce((result, [kind, ...path]) => addStroke(result, kind, path), board);
}

/** Returns the item's position in field units, rounded to one decimal. */
export function getRoundedPoint(board, itemId, stepIndex = board.stepIndex) {
  const item = board.steps[stepIndex].items.find(({ id }) => id === itemId);
  return getItemPoint(board.field, item).map((coordinate) => Math.round(coordinate * 10) / 10);
}

// The constants make coincident points likely.
const coordinateArbitrary = fc.oneof(
  fc.constantFrom(0, 0.5, 0.52, 1),
  fc.nat(10000).map((value) => value / 10000),
);

const createElementsArbitrary = (prefix, labelsByKind, fields) =>
  fc
    .array(fc.record({ kind: fc.constantFrom(...Object.keys(labelsByKind)), ...fields }), { maxLength: 8 })
    .map((elements) => elements.map((element, index) => ({ ...element, id: `${prefix}${index}` })));

const stepArbitrary = fc.record({
  note: fc.string(),
  items: createElementsArbitrary('item', ITEM_KIND_LABELS, {
    x: coordinateArbitrary,
    y: coordinateArbitrary,
    label: fc.string(),
  }),
  strokes: createElementsArbitrary('stroke', STROKE_KIND_LABELS, {
    points: fc.array(fc.tuple(coordinateArbitrary, coordinateArbitrary), { minLength: 2, maxLength: 5 }),
  }),
});

/** Any board whose steps satisfy playStepsSchema. */
export const boardArbitrary = fc.record({
  field: fc.constantFrom(...Object.values(FIELD_TYPES)),
  steps: fc
    .array(stepArbitrary, { minLength: 1, maxLength: 3 })
    .map((steps) => steps.map((step, order) => ({ ...step, order }))),
  stepIndex: fc.constant(0),
});

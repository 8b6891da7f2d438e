import { groupBy } from '../../utils/collections';
import { formatCount, joinParts } from '../../utils/text';
import { FIELD_TYPES, toFieldPoint } from './fieldTypes';

export const ITEM_KIND_LABELS = {
  player: 'Player',
  opponent: 'Opponent',
  goalkeeper: 'Goalkeeper',
  ball: 'Ball',
  cone: 'Cone',
};

export const STROKE_KIND_LABELS = { run: 'Run', pass: 'Pass', shot: 'Shot', freehand: 'Freehand' };

const STROKE_NOUNS = { run: ['run'], pass: ['pass', 'passes'], shot: ['shot'], freehand: ['freehand line'] };

export const PLAY_LIMITS = {
  nameLength: 80,
  labelLength: 20,
  noteLength: 600,
  stepCount: 30,
  itemsPerStep: 60,
  strokesPerStep: 60,
  pointsPerStroke: 600,
};

export const EMPTY_STEP = { order: 0, note: '', items: [], strokes: [] };

/** "Player A1", or "Ball". */
export const formatItemName = (item) => `${ITEM_KIND_LABELS[item.kind]} ${item.label}`.trim();

export const formatPlaySummary = (play) =>
  joinParts(FIELD_TYPES[play.fieldType].label, formatCount(play.steps.length, 'step'));

/** Tolerates a damaged record, because lists are not validated. */
export function getPlaySearchText({ name, fieldType, steps }) {
  const notes = Array.isArray(steps) ? steps.map((step) => step?.note) : [];
  return [name, FIELD_TYPES[fieldType]?.label, ...notes].join(' ');
}

/** "2 runs, 1 pass", or "no lines". */
export function describeStrokes({ strokes }) {
  const counts = [...groupBy(strokes, (stroke) => stroke.kind)].map(([kind, group]) =>
    formatCount(group.length, ...STROKE_NOUNS[kind]),
  );
  return counts.join(', ') || 'no lines';
}

/** "21 yd from the left, 32 yd from the top". */
export function describePosition(field, storedPoint) {
  const unit = field.discipline === 'boys' ? 'yd' : 'm';
  const [x, y] = toFieldPoint(field, storedPoint).map(Math.round);
  return `${x} ${unit} from the left, ${y} ${unit} from the top`;
}

import { formatCount, joinParts } from '../../utils/text';
import { FIELD_TYPES } from './fieldTypes';

export const ITEM_KIND_LABELS = {
  player: 'Player',
  opponent: 'Opponent',
  goalkeeper: 'Goalkeeper',
  ball: 'Ball',
  cone: 'Cone',
};

export const STROKE_KIND_LABELS = { run: 'Run', pass: 'Pass', shot: 'Shot', freehand: 'Freehand' };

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

import { FIELD_TYPES, toStoredPoint } from '../models/play/fieldTypes';
import { ITEM_KIND_LABELS, STROKE_KIND_LABELS } from '../models/play/play';
import { toDrawingPoint } from './fieldDrawing';
import { buildMarkerDrawing } from './markerShapes';
import { buildStrokeShapes } from './strokeShapes';

const FIELD = FIELD_TYPES.mensHalf;
const SAMPLE_STROKE_LENGTH = 8;

function buildStrokeSample(kind, colors) {
  const points = [0, SAMPLE_STROKE_LENGTH].map((x) => toStoredPoint(FIELD, [x, 0]));
  const [width, centerY] = toDrawingPoint([SAMPLE_STROKE_LENGTH + 0.5, 0]);
  return { width, height: centerY * 2, shapes: buildStrokeShapes(FIELD, { kind, points }, [], colors) };
}

/** Returns `{ label, drawing }` for each kind of item and stroke. */
export function buildLegendEntries(colors) {
  return [
    ...Object.entries(ITEM_KIND_LABELS).map(([kind, label]) => ({
      label,
      drawing: buildMarkerDrawing(FIELD, { kind, label: '' }, colors),
    })),
    ...Object.entries(STROKE_KIND_LABELS).map(([kind, label]) => ({ label, drawing: buildStrokeSample(kind, colors) })),
  ];
}

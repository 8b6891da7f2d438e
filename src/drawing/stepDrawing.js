import { getItemPoint, getStrokePath, isBall } from '../models/play/boardElements';
import { SCREEN_BOARD_COLORS } from './boardColors';
import { buildFieldDrawing, DRAWING_SCALE, formatPathData, toDrawingPoint } from './fieldDrawing';
import { buildMarkerShape } from './markerShapes';
import { buildStrokeShapes } from './strokeShapes';

/** Orders `items` back to front: balls are drawn over their carriers. */
export const sortItemsForDrawing = (items) => [...items.filter((item) => !isBall(item)), ...items.filter(isBall)];

/** Draws the field and the strokes of `step`. The board adds each item as a view of its own, so that it can move. */
export function buildBackgroundDrawing(field, step, colors = SCREEN_BOARD_COLORS) {
  const drawing = buildFieldDrawing(field, colors);
  const strokeShapes = step.strokes.flatMap((stroke) => buildStrokeShapes(field, stroke, step.items, colors));
  return { ...drawing, shapes: [...drawing.shapes, ...strokeShapes] };
}

/** Draws the whole of `step`, for thumbnails and PDFs. */
export function buildStepDrawing(field, step, colors = SCREEN_BOARD_COLORS) {
  const drawing = buildBackgroundDrawing(field, step, colors);
  const markerShapes = sortItemsForDrawing(step.items).map((item) => ({
    type: 'g',
    transform: `translate(${toDrawingPoint(getItemPoint(field, item)).join(' ')})`,
    children: [buildMarkerShape(field, item, colors)],
  }));
  return { ...drawing, shapes: [...drawing.shapes, ...markerShapes] };
}

/** Returns the highlight for `element`, which is an item or a stroke. */
export function buildSelectionShape(field, element) {
  const color = SCREEN_BOARD_COLORS.selection;
  if (element.points) {
    const d = formatPathData(getStrokePath(field, element));
    return {
      type: 'path',
      d,
      fill: 'none',
      stroke: color,
      strokeOpacity: 0.5,
      strokeWidth: 20,
      strokeLinecap: 'round',
      strokeLinejoin: 'round',
    };
  }
  const [cx, cy] = toDrawingPoint(getItemPoint(field, element));
  const r = field.markerRadius * DRAWING_SCALE * (isBall(element) ? 0.9 : 1.55);
  return { type: 'circle', cx, cy, r, fill: color, fillOpacity: 0.3, stroke: color, strokeWidth: 3 };
}

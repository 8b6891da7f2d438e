import { FONT_FAMILY } from '../config/fontFamilies';
import { getItemPoint, isAthlete } from '../models/play/boardElements';
import { DRAWING_SCALE } from './fieldDrawing';

// Markers are centred on the origin and drawn for a radius of 20, then scaled to the field's marker radius.
const BASE_RADIUS = 20;
const MAX_INNER_LABEL_LENGTH = 3;
const CAPTION_FONT_SIZE = 21;
const CAPTION_MAX_CHARACTER_WIDTH = CAPTION_FONT_SIZE;
const CAPTION_EDGE_FRACTION = 0.3;

const MARKER_BUILDERS = {
  player: (colors) => ({ type: 'circle', r: BASE_RADIUS, fill: colors.player, stroke: colors.playerEdge }),
  opponent: (colors) => ({ type: 'path', d: 'M0 -22L21 15H-21Z', fill: colors.opponent, stroke: colors.opponentEdge }),
  goalkeeper: (colors) => ({
    type: 'rect',
    x: -14,
    y: -14,
    width: 28,
    height: 28,
    rx: 6,
    fill: colors.goalkeeper,
    stroke: colors.outline,
    strokeWidth: 1.2,
  }),
  ball: (colors) => ({ type: 'circle', r: 8, fill: colors.ball, stroke: colors.stroke, strokeWidth: 1.8 }),
  cone: (colors) => ({
    type: 'path',
    d: 'M-3 -14H3L9 8H14V13H-14V8H-9ZM-6 -3H6',
    fill: colors.cone,
    stroke: colors.outline,
    strokeWidth: 1.2,
  }),
};

const INNER_LABEL_STYLES = {
  player: { fontSize: 23, centerY: 0, color: 'onPlayer' },
  opponent: { fontSize: 18, centerY: 4.5, color: 'outline' },
  goalkeeper: { fontSize: 21, centerY: 0, color: 'outline' },
};

const getMarkerScale = (field) => (field.markerRadius * DRAWING_SCALE) / BASE_RADIUS;
const getLabelLength = (item) => [...item.label].length;
const hasCaption = (item) => getLabelLength(item) > (isAthlete(item) ? MAX_INNER_LABEL_LENGTH : 0);

function buildInnerLabel(item, colors) {
  const style = INNER_LABEL_STYLES[item.kind];
  const fontSize = getLabelLength(item) === MAX_INNER_LABEL_LENGTH ? style.fontSize * 0.8 : style.fontSize;
  return { y: style.centerY + fontSize * 0.35, fontSize, textAnchor: 'middle', fill: colors[style.color] };
}

/** A label that does not fit in its marker goes beneath it, and extends inward when the marker is near a boundary. */
function buildCaption(field, item, colors) {
  const isNearBottom = getItemPoint(field, item)[1] > field.length - field.markerRadius * 2;
  const caption = {
    y: isNearBottom ? -28 : 40,
    fontSize: CAPTION_FONT_SIZE,
    textAnchor: 'middle',
    fill: colors.stroke,
  };
  if (item.x < CAPTION_EDGE_FRACTION) return { ...caption, x: -BASE_RADIUS / 2, textAnchor: 'start' };
  if (item.x > 1 - CAPTION_EDGE_FRACTION) return { ...caption, x: BASE_RADIUS / 2, textAnchor: 'end' };
  return caption;
}

/** Returns the shape of `item` with its label, centred on the origin, in drawing units. */
export function buildMarkerShape(field, item, colors) {
  const children = [{ strokeWidth: 2.6, strokeLinejoin: 'round', ...MARKER_BUILDERS[item.kind](colors) }];
  if (item.label !== '') {
    const layout = hasCaption(item) ? buildCaption(field, item, colors) : buildInnerLabel(item, colors);
    children.push({ type: 'text', text: item.label, fontFamily: FONT_FAMILY.numeric, ...layout });
  }
  return { type: 'g', transform: `scale(${getMarkerScale(field)})`, children };
}

/** Returns the `{ width, height }` of an origin-centred box that contains the marker's shape, in drawing units. */
function getMarkerBounds(field, item) {
  const scale = getMarkerScale(field);
  const size = BASE_RADIUS * 2.5;
  if (!hasCaption(item)) return { width: size * scale, height: size * scale };
  return { width: (size + 2 * getLabelLength(item) * CAPTION_MAX_CHARACTER_WIDTH) * scale, height: size * 2 * scale };
}

/** Draws the marker alone, at the centre of the drawing. */
export function buildMarkerDrawing(field, item, colors) {
  const { width, height } = getMarkerBounds(field, item);
  const children = [buildMarkerShape(field, item, colors)];
  return { width, height, shapes: [{ type: 'g', transform: `translate(${width / 2} ${height / 2})`, children }] };
}

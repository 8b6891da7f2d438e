import { getItemPoint, getStrokePath, isAthlete } from '../models/play/boardElements';
import { findNearest, getDistance, getPolarPoint, listCumulativeLengths, truncatePath } from '../models/play/geometry';
import { formatPathData } from './fieldDrawing';

const STROKE_STYLES = {
  run: { color: 'stroke', width: 3.6, dashArray: '9 9', arrowLength: 1.2 },
  pass: { color: 'stroke', width: 3.6, arrowLength: 1.2 },
  shot: { color: 'shot', width: 6, arrowLength: 1.7, isArrowFilled: true },
  freehand: { color: 'freehand', width: 3 },
};
const ARROW_HALF_ANGLE_RAD = 0.5;
const MARKER_CLEARANCE_RADII = 1.15;
const TRIM_INCREMENT = 0.2;

/** The SVG attributes of a stroke of `kind`. */
export function getStrokeAttributes(kind, colors) {
  const { color, width, dashArray } = STROKE_STYLES[kind];
  return {
    fill: 'none',
    stroke: colors[color],
    strokeWidth: width,
    strokeDasharray: dashArray,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

/** Shortens a path that ends under an athlete's marker, so that its arrowhead stays visible. */
function trimAtMarker(field, items, path) {
  const clearance = field.markerRadius * MARKER_CLEARANCE_RADII;
  const athletePoints = items.filter(isAthlete).map((item) => getItemPoint(field, item));
  const markerPoint = findNearest(athletePoints, clearance + TRIM_INCREMENT * 2, (point) =>
    getDistance(point, path.at(-1)),
  );
  if (!markerPoint) return path;

  const totalLength = listCumulativeLengths(path).at(-1);
  let length = Math.max(field.markerRadius, totalLength - clearance * 2.5);
  while (
    length < totalLength &&
    getDistance(truncatePath(path, length + TRIM_INCREMENT).at(-1), markerPoint) > clearance
  )
    length += TRIM_INCREMENT;
  return truncatePath(path, length);
}

function buildArrowhead(path, { arrowLength, isArrowFilled }, attributes) {
  const tip = path.at(-1);
  const totalLength = listCumulativeLengths(path).at(-1);
  const base = truncatePath(path, Math.max(0, totalLength - arrowLength)).at(-1);
  const angle = Math.atan2(base[1] - tip[1], base[0] - tip[0]);
  const [left, right] = [-ARROW_HALF_ANGLE_RAD, ARROW_HALF_ANGLE_RAD].map((offset) =>
    getPolarPoint(tip, arrowLength, angle + offset),
  );
  const arrowhead = { ...attributes, type: 'path', d: formatPathData([left, tip, right]), strokeDasharray: undefined };
  return isArrowFilled ? { ...arrowhead, d: `${arrowhead.d}Z`, fill: attributes.stroke, strokeWidth: 3 } : arrowhead;
}

/** Returns the shapes of `stroke`. `items` are those of its step. */
export function buildStrokeShapes(field, stroke, items, colors) {
  const style = STROKE_STYLES[stroke.kind];
  const attributes = getStrokeAttributes(stroke.kind, colors);
  const fullPath = getStrokePath(field, stroke);
  if (!style.arrowLength) return [{ ...attributes, type: 'path', d: formatPathData(fullPath) }];
  const path = trimAtMarker(field, items, fullPath);
  return [{ ...attributes, type: 'path', d: formatPathData(path) }, buildArrowhead(path, style, attributes)];
}

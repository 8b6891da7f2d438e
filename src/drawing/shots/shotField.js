import { toFieldPoint, toStoredPoint } from '../../models/play/fieldTypes';
import { getPointFromGoal, SHOT_AREAS } from '../../models/shots/shotZones';
import { SCREEN_BOARD_COLORS } from '../boardColors';
import { buildFieldDrawing, DRAWING_SCALE, toDrawingPoint } from '../fieldDrawing';

export const SHOT_FIELD_SIZE = { width: 360, height: 300 };

/** The width of the part of the half field that is shown, in field units. */
const VIEWPORT_WIDTHS = { boys: 36, girls: 32 };
const GOAL_CHART_Y = 66;
const EDGE_INSET = 8;
const ARC_SEGMENT_COUNT = 36;

function defineViewport(discipline) {
  const [goalX, goalY] = SHOT_AREAS[discipline].goalPoint;
  const scale = SHOT_FIELD_SIZE.width / VIEWPORT_WIDTHS[discipline];
  return { scale, left: goalX - VIEWPORT_WIDTHS[discipline] / 2, top: goalY - GOAL_CHART_Y / scale };
}

const VIEWPORTS = { boys: defineViewport('boys'), girls: defineViewport('girls') };

function projectFieldPoint(discipline, [x, y]) {
  const { scale, left, top } = VIEWPORTS[discipline];
  return [(x - left) * scale, (y - top) * scale];
}

const clampToInset = (coordinate, size) => Math.min(size - EDGE_INSET, Math.max(EDGE_INSET, coordinate));

/** Converts a shot's `location` to a point of the drawing. A location outside the viewport is drawn at its edge. */
export function toChartPoint(discipline, location) {
  const [x, y] = projectFieldPoint(discipline, toFieldPoint(SHOT_AREAS[discipline].field, location));
  return [clampToInset(x, SHOT_FIELD_SIZE.width), clampToInset(y, SHOT_FIELD_SIZE.height)];
}

/** Converts a point of the drawing to the `location` to store. */
export function toShotLocation(discipline, [x, y]) {
  const { scale, left, top } = VIEWPORTS[discipline];
  return toStoredPoint(SHOT_AREAS[discipline].field, [left + x / scale, top + y / scale]);
}

/** Returns the `scale` and the `[x, y]` `offset` at which the drawing is centred in `bounds`, as large as fits. */
export function fitShotField(bounds) {
  const { width, height } = SHOT_FIELD_SIZE;
  const scale = Math.min(bounds.width / width, bounds.height / height);
  return { scale, offset: [(bounds.width - width * scale) / 2, (bounds.height - height * scale) / 2] };
}

export const formatChartPoint = ([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`;

function listArcPoints(discipline, zone, radius) {
  const [startAngle, endAngle] = zone.getAngles(radius);
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const angleRad = startAngle + ((endAngle - startAngle) * index) / ARC_SEGMENT_COUNT;
    return projectFieldPoint(discipline, getPointFromGoal(SHOT_AREAS[discipline].goalPoint, radius, angleRad));
  });
}

function formatZonePath(discipline, zone) {
  const [innerRadius, outerRadius] = zone.radii;
  const innerPoints = innerRadius > 0 ? listArcPoints(discipline, zone, innerRadius).reverse() : [];
  return `M${[...listArcPoints(discipline, zone, outerRadius), ...innerPoints].map(formatChartPoint).join('L')}Z`;
}

/**
 * Draws the board's half field cropped to the shooting area, with the zones outlined and `foregroundShapes` on top.
 * `zoneOpacities` lightens zones, by key.
 */
export function drawShotField(discipline, foregroundShapes, zoneOpacities = {}) {
  const { field, zones } = SHOT_AREAS[discipline];
  const { scale, left, top } = VIEWPORTS[discipline];
  const [offsetX, offsetY] = toDrawingPoint([left, top]);
  const fieldShape = {
    type: 'g',
    transform: `scale(${scale / DRAWING_SCALE}) translate(${-offsetX} ${-offsetY})`,
    children: buildFieldDrawing(field).shapes,
  };
  const zoneShapes = zones.map((zone) => ({
    type: 'path',
    d: formatZonePath(discipline, zone),
    fill: SCREEN_BOARD_COLORS.stroke,
    fillOpacity: zoneOpacities[zone.key] ?? 0,
    stroke: SCREEN_BOARD_COLORS.outline,
    strokeOpacity: 0.22,
    strokeWidth: 1.2,
  }));
  return { ...SHOT_FIELD_SIZE, shapes: [fieldShape, ...zoneShapes, ...foregroundShapes] };
}

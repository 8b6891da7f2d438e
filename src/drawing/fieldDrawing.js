import { GOAL_LINE_DISTANCES } from '../models/play/fieldTypes';
import { getPolarPoint } from '../models/play/geometry';
import { SCREEN_BOARD_COLORS } from './boardColors';

/** The turf that is drawn outside the boundary lines, in field units. */
export const FIELD_MARGIN = 2.5;
/** Drawing units per field unit. Native SVG text is laid out badly at font sizes of two or three units. */
export const DRAWING_SCALE = 10;

const MENS_FIELD_YD = { creaseRadius: 3, goalWidth: 2, restrainingFromCenter: 20, alleyWidth: 10, wingLength: 20 };
const WOMENS_FIELD_M = {
  creaseRadius: 2.6,
  goalWidth: 1.83,
  centerCircleRadius: 9,
  drawLineLength: 3,
  restrainingFromGoal: 27,
  arcRadius: 10.6,
  fanRadius: 14.6,
  hashSpacing: 4,
};
const FIELD_WIDTH = 60;
const CENTER_X = FIELD_WIDTH / 2;
const CENTER_Y = 55;
const HASH_INDEXES = [-3, -2, -1, 0, 1, 2, 3];
const HASH_HALF_LENGTH = 0.5;
const CENTER_MARK_RADIUS = 0.8;

/** Converts a point in field units to drawing units. */
export function toDrawingPoint(point) {
  'worklet';
  return point.map((coordinate) => Math.round((coordinate + FIELD_MARGIN) * DRAWING_SCALE * 10) / 10);
}

/** Converts a path in field units to SVG path data in drawing units. */
export function formatPathData(path) {
  'worklet';
  return `M${path.map((point) => toDrawingPoint(point).join(' ')).join('L')}`;
}

export function getDrawingSize(field) {
  const [width, height] = toDrawingPoint([field.width + FIELD_MARGIN, field.length + FIELD_MARGIN]);
  return { width, height };
}

const buildLine = (...path) => ({ type: 'path', d: formatPathData(path) });

const buildCrossFieldLine = (y) => buildLine([0, y], [FIELD_WIDTH, y]);

/** Angles increase clockwise from the positive x axis. The arc spans at most a half circle. */
function buildArc(center, radius, startAngleRad, endAngleRad) {
  const [start, end] = [startAngleRad, endAngleRad].map((angle) =>
    toDrawingPoint(getPolarPoint(center, radius, angle)).join(' '),
  );
  const drawingRadius = radius * DRAWING_SCALE;
  return { type: 'path', d: `M${start}A${drawingRadius} ${drawingRadius} 0 0 1 ${end}` };
}

function buildGoal(goalY, { creaseRadius, goalWidth }) {
  const [cx, cy] = toDrawingPoint([CENTER_X, goalY]);
  const leftPost = [CENTER_X - goalWidth / 2, goalY];
  return [
    { type: 'circle', cx, cy, r: creaseRadius * DRAWING_SCALE },
    buildLine(leftPost, [CENTER_X + goalWidth / 2, goalY], [CENTER_X, goalY - goalWidth], leftPost),
  ];
}

function buildMensHalf() {
  const { restrainingFromCenter, alleyWidth, wingLength } = MENS_FIELD_YD;
  const restrainingY = CENTER_Y - restrainingFromCenter;
  const markY = CENTER_Y - CENTER_MARK_RADIUS;
  return [
    ...buildGoal(GOAL_LINE_DISTANCES.boys, MENS_FIELD_YD),
    buildCrossFieldLine(restrainingY),
    buildCrossFieldLine(CENTER_Y),
    ...[alleyWidth, FIELD_WIDTH - alleyWidth].flatMap((x) => [
      buildLine([x, 0], [x, restrainingY]),
      buildLine([x, CENTER_Y - wingLength / 2], [x, CENTER_Y]),
    ]),
    ...[-CENTER_MARK_RADIUS, CENTER_MARK_RADIUS].map((offset) =>
      buildLine([CENTER_X - offset, markY], [CENTER_X + offset, CENTER_Y + CENTER_MARK_RADIUS]),
    ),
  ];
}

/** The sides start where the crease meets the goal line extended, and run at 45° until they meet the arc. */
function buildEightMeterArc(goalCenter) {
  const { creaseRadius, arcRadius, hashSpacing } = WOMENS_FIELD_M;
  const cornerAngle = Math.PI / 4 - Math.asin((creaseRadius * Math.SQRT1_2) / arcRadius);
  const getPoint = (radius, angle) => getPolarPoint(goalCenter, radius, angle);
  return [
    buildArc(goalCenter, arcRadius, cornerAngle, Math.PI - cornerAngle),
    buildLine(getPoint(creaseRadius, 0), getPoint(arcRadius, cornerAngle)),
    buildLine(getPoint(creaseRadius, Math.PI), getPoint(arcRadius, Math.PI - cornerAngle)),
    ...HASH_INDEXES.map((index) => {
      const angle = Math.PI / 2 + (index * hashSpacing) / arcRadius;
      return buildLine(getPoint(arcRadius - HASH_HALF_LENGTH, angle), getPoint(arcRadius + HASH_HALF_LENGTH, angle));
    }),
  ];
}

function buildWomensHalf() {
  const { creaseRadius, centerCircleRadius, drawLineLength, restrainingFromGoal, fanRadius } = WOMENS_FIELD_M;
  const goalY = GOAL_LINE_DISTANCES.girls;
  const goalCenter = [CENTER_X, goalY];
  return [
    ...buildGoal(goalY, WOMENS_FIELD_M),
    ...buildEightMeterArc(goalCenter),
    buildArc(goalCenter, fanRadius, 0, Math.PI),
    ...[0, Math.PI].map((angle) =>
      buildLine(getPolarPoint(goalCenter, creaseRadius, angle), getPolarPoint(goalCenter, fanRadius, angle)),
    ),
    buildCrossFieldLine(goalY + restrainingFromGoal),
    buildArc([CENTER_X, CENTER_Y], centerCircleRadius, Math.PI, 2 * Math.PI),
    buildLine([CENTER_X - drawLineLength / 2, CENTER_Y], [CENTER_X + drawLineLength / 2, CENTER_Y]),
  ];
}

/** Draws the empty `field`, a value of FIELD_TYPES, with an end line at the top. */
export function buildFieldDrawing(field, colors = SCREEN_BOARD_COLORS) {
  const { width, height } = getDrawingSize(field);
  const halfMarkings = field.discipline === 'boys' ? buildMensHalf() : buildWomensHalf();
  const markings = [
    buildLine([0, 0], [field.width, 0], [field.width, field.length], [0, field.length], [0, 0]),
    ...halfMarkings,
  ];
  if (field.isFull)
    markings.push({ type: 'g', transform: `rotate(180 ${width / 2} ${height / 2})`, children: halfMarkings });

  const shapes = [
    { type: 'rect', width, height, rx: 20, fill: colors.turf },
    {
      type: 'g',
      fill: 'none',
      stroke: colors.marking,
      strokeWidth: 2.2,
      strokeLinecap: 'round',
      strokeLinejoin: 'round',
      children: markings,
    },
  ];
  return { width, height, shapes };
}

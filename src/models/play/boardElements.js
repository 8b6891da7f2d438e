import { toFieldPoint, toStoredPoint } from './fieldTypes';
import { cutCorners, findNearest, getDistance, getDistanceToPath, getPolarPoint, simplifyPath } from './geometry';

// Points and distances in this module are in field units.

const ATHLETE_KINDS = ['player', 'opponent', 'goalkeeper'];
const SIMPLIFY_TOLERANCES = { run: 0.45, freehand: 0.1 };
const RUN_CORNER_CUT_LENGTHS = [3, 1.5, 0.75];
const CARRY_ANGLES_RAD = [1, 3, 7, 5].map((eighthCount) => (eighthCount * Math.PI) / 4);
const CARRY_OFFSET_RADII = 1.2;
const POSSESSION_RANGE_RADII = 2;

export const isAthlete = (item) => ATHLETE_KINDS.includes(item.kind);

export const isBall = (item) => item.kind === 'ball';

/** Passes and shots are straight lines that move the ball. */
export const isThrowKind = (strokeKind) => strokeKind === 'pass' || strokeKind === 'shot';

export const getItemPoint = (field, item) => toFieldPoint(field, [item.x, item.y]);

export function setItemPoint(field, item, point) {
  const [x, y] = toStoredPoint(field, point);
  return { ...item, x, y };
}

/** Returns the athlete among `items` who has `ball`, or null if it is loose. */
export function findCarrier(field, items, ball) {
  return findNearest(items.filter(isAthlete), field.markerRadius * POSSESSION_RANGE_RADII, (athlete) =>
    getDistance(getItemPoint(field, athlete), getItemPoint(field, ball)),
  );
}

/**
 * Returns a ball position beside `carrierPoint` to which none of `athletePoints` is closer, so that findCarrier gives
 * the same athlete. `preferredPoint` is optional and is tried first.
 */
export function findCarryPoint(field, { carrierPoint, athletePoints, preferredPoint }) {
  const diagonalPoints = CARRY_ANGLES_RAD.map((angle) =>
    getPolarPoint(carrierPoint, field.markerRadius * CARRY_OFFSET_RADII, angle),
  );
  const isUncontested = (point) =>
    athletePoints.every((athletePoint) => getDistance(point, athletePoint) >= getDistance(point, carrierPoint));
  return [preferredPoint, ...diagonalPoints].filter(Boolean).find(isUncontested) ?? carrierPoint;
}

/** Converts the pointer positions of one gesture to the stored points of a stroke of `kind`. */
export function toStrokePoints(field, kind, pointerPath) {
  const path = isThrowKind(kind)
    ? [pointerPath[0], pointerPath.at(-1)]
    : simplifyPath(pointerPath, SIMPLIFY_TOLERANCES[kind]);
  return path.map((point) => toStoredPoint(field, point));
}

/** The path that is drawn for `stroke`, and along which items travel. */
export function getStrokePath(field, stroke) {
  const path = stroke.points.map((point) => toFieldPoint(field, point));
  return stroke.kind === 'run' ? RUN_CORNER_CUT_LENGTHS.reduce(cutCorners, path) : path;
}

export function findStrokeAt(field, step, point, maxDistance) {
  return findNearest(step.strokes, maxDistance, (stroke) => getDistanceToPath(point, getStrokePath(field, stroke)));
}

/** Returns the unoccupied grid point that is nearest to the centre of the field. */
export function findVacantPoint(field, step) {
  const spacing = field.markerRadius * 2.5;
  const center = [field.width / 2, field.length / 2];
  const itemPoints = step.items.map((item) => getItemPoint(field, item));
  const gridPoints = [];
  for (let y = spacing; y < field.length; y += spacing) {
    for (let x = spacing; x < field.width; x += spacing) gridPoints.push([x, y]);
  }
  const vacantPoints = gridPoints.filter((point) =>
    itemPoints.every((itemPoint) => getDistance(point, itemPoint) > field.markerRadius * 2),
  );
  return findNearest(vacantPoints, Infinity, (point) => getDistance(point, center)) ?? center;
}

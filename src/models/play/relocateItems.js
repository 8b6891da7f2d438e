import { findCarrier, findCarryPoint, getItemPoint, isAthlete, isBall, setItemPoint } from './boardElements';
import { toFieldPoint, toStoredPoint } from './fieldTypes';
import { findNearest, getDistance, translatePoint } from './geometry';

/** A run, pass or shot stays attached to the athlete it starts on, and a pass also to its receiver. */
function isAnchorIndex(stroke, pointIndex) {
  if (pointIndex === 0) return stroke.kind !== 'freehand';
  return stroke.kind === 'pass' && pointIndex === stroke.points.length - 1;
}

function relocateStrokes(field, step, pointsById) {
  const athletes = step.items.filter(isAthlete);

  function relocateAnchor(storedPoint) {
    const point = toFieldPoint(field, storedPoint);
    const athlete = findNearest(athletes, field.markerRadius, (item) => getDistance(getItemPoint(field, item), point));
    return pointsById.has(athlete?.id) ? toStoredPoint(field, pointsById.get(athlete.id)) : storedPoint;
  }

  return step.strokes.map((stroke) => ({
    ...stroke,
    points: stroke.points.map((point, index) => (isAnchorIndex(stroke, index) ? relocateAnchor(point) : point)),
  }));
}

/**
 * Moves the items of `step` named in `pointsById`, a Map from item id to a point in field units. Each carrier keeps
 * the ball, and attached strokes follow.
 */
export function relocateItems(field, step, pointsById) {
  const getNewPoint = (item) => pointsById.get(item.id) ?? getItemPoint(field, item);
  const athletePoints = step.items.filter(isAthlete).map(getNewPoint);

  const items = step.items.map((item) => {
    const carrier = isBall(item) && !pointsById.has(item.id) && findCarrier(field, step.items, item);
    if (!carrier) return setItemPoint(field, item, getNewPoint(item));
    const carrierPoint = getNewPoint(carrier);
    const preferredPoint = translatePoint(getItemPoint(field, item), getItemPoint(field, carrier), carrierPoint);
    return setItemPoint(field, item, findCarryPoint(field, { carrierPoint, athletePoints, preferredPoint }));
  });
  return { ...step, items, strokes: relocateStrokes(field, step, pointsById) };
}

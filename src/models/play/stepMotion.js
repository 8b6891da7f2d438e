import { mapRecordsById } from '../../utils/collections';
import {
  findCarrier,
  findCarryPoint,
  getItemPoint,
  getStrokePath,
  isAthlete,
  isBall,
  isThrowKind,
  setItemPoint,
} from './boardElements';
import { findNearest, getDistance, getDistanceToPath, translatePoint } from './geometry';

// Strokes store no reference to items. This module infers from proximity which item follows which stroke.

const ATTACH_RANGE_RADII = 2.2;

const getAttachRange = (field) => field.markerRadius * ATTACH_RANGE_RADII;
const getDistanceToStart = (route, point) => getDistance(route.path[0], point);
const getDistanceToEnd = (route, point) => getDistance(route.path.at(-1), point);
const getDistanceToEndpoints = (route, point) =>
  Math.min(getDistanceToStart(route, point), getDistanceToEnd(route, point));
const isNearerToStart = (route, point) => getDistanceToStart(route, point) <= getDistanceToEnd(route, point);

/** Returns the route that a run from `point` extends. A second run from the same marker is an option, and has none. */
function findRouteForRun(field, routes, point) {
  const idleRoutes = routes.filter((route) => route.path.length === 1);
  const route =
    findNearest(idleRoutes, field.markerRadius, (candidate) => getDistanceToStart(candidate, point)) ??
    findNearest(routes, getAttachRange(field), (candidate) => getDistanceToEndpoints(candidate, point));
  return route && getDistanceToEnd(route, point) <= getDistanceToStart(route, point) ? route : null;
}

/** Returns `{ id, path }` for each athlete. The path of an athlete who does not run has one point. */
function traceRoutes(field, step) {
  const routes = step.items.filter(isAthlete).map((item) => ({ id: item.id, path: [getItemPoint(field, item)] }));
  for (const run of step.strokes.filter((stroke) => stroke.kind === 'run')) {
    const [startPoint, ...laterPoints] = getStrokePath(field, run);
    findRouteForRun(field, routes, startPoint)?.path.push(...laterPoints);
  }
  return routes;
}

/** Returns the route of the athlete who throws or catches at `point`: before, after or else during their run. */
function findRouteAt(field, routes, point) {
  return (
    findNearest(routes, getAttachRange(field), (route) => getDistanceToEndpoints(route, point)) ??
    findNearest(routes, field.markerRadius, (route) => getDistanceToPath(point, route.path))
  );
}

function listThrows(field, step, routes) {
  return step.strokes
    .filter((stroke) => isThrowKind(stroke.kind))
    .map((stroke) => {
      const path = getStrokePath(field, stroke);
      return { path, receiver: stroke.kind === 'pass' ? findRouteAt(field, routes, path.at(-1)) : null };
    });
}

/** Removes from `pendingThrows`, and returns, the first drawn throw that starts at the ball or on its carrier's route. */
function takeNextThrow(field, pendingThrows, { point, carrier }) {
  const origins = carrier?.path ?? [point];
  const index = pendingThrows.findIndex(({ path }) => getDistanceToPath(path[0], origins) < getAttachRange(field));
  return index < 0 ? null : pendingThrows.splice(index, 1)[0];
}

/** A throw precedes the runs unless it is a shot or its thrower or receiver has to run first. */
function getThrowPhase(thrower, { path, receiver }) {
  if (!receiver || (thrower && !isNearerToStart(thrower, path[0]))) return 'after';
  if (isNearerToStart(receiver, path.at(-1))) return 'before';
  return thrower?.path.length > 1 ? 'during' : 'after';
}

function traceBall(field, { routes, pendingThrows }, initialState) {
  const motion = { before: [], during: null, after: [] };
  let state = initialState;

  function getCarryPoint(carrier, pathIndex, preferredPoint) {
    const athletePoints = routes.map((route) => route.path.at(pathIndex));
    return findCarryPoint(field, { carrierPoint: carrier.path.at(pathIndex), athletePoints, preferredPoint });
  }

  function carryThroughRuns() {
    if (motion.during) return;
    const { point, carrier } = state;
    const path = carrier?.path.map((routePoint) => translatePoint(point, carrier.path[0], routePoint));
    motion.during = carrier ? [...path, getCarryPoint(carrier, -1, path.at(-1))] : [point];
    state = { point: motion.during.at(-1), carrier };
  }

  let nextThrow = takeNextThrow(field, pendingThrows, state);
  while (nextThrow) {
    const { path, receiver } = nextThrow;
    const phase = motion.during ? 'after' : getThrowPhase(state.carrier, nextThrow);
    if (phase === 'after') carryThroughRuns();
    const endPoint = receiver ? getCarryPoint(receiver, phase === 'before' ? 0 : -1) : path.at(-1);
    const flightPath = [state.point, ...path.slice(1, -1), endPoint];
    if (phase === 'during') motion.during = flightPath;
    else motion[phase].push(flightPath);
    state = { point: endPoint, carrier: receiver };
    nextThrow = takeNextThrow(field, pendingThrows, state);
  }
  carryThroughRuns();
  return motion;
}

/**
 * Returns a Map from item id to `{ before, during, after }`, in field units. All runs of a step are simultaneous:
 * `during` is the item's path in that phase, and `before` and `after` list the paths of a ball's throws around it.
 */
export function traceStepMotion(field, step) {
  const routes = traceRoutes(field, step);
  const routesById = mapRecordsById(routes);
  const pendingThrows = listThrows(field, step, routes);

  function traceItem(item) {
    const point = getItemPoint(field, item);
    if (!isBall(item)) return { before: [], during: routesById.get(item.id)?.path ?? [point], after: [] };
    const carrier = routesById.get(findCarrier(field, step.items, item)?.id);
    return traceBall(field, { routes, pendingThrows }, { point, carrier });
  }

  return new Map(step.items.map((item) => [item.id, traceItem(item)]));
}

/** Returns the items of `step` at the positions where its strokes leave them. */
export function listItemsAtStepEnd(field, step) {
  const motionsById = traceStepMotion(field, step);
  return step.items.map((item) => {
    const { during, after } = motionsById.get(item.id);
    return setItemPoint(field, item, (after.at(-1) ?? during).at(-1));
  });
}

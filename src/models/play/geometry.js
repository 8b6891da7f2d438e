// A point is `[x, y]` and a path is an array of points. Functions marked 'worklet' also run on the UI thread.

export function getDistance(from, to) {
  'worklet';
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** Returns `point` moved by the vector from `from` to `to`. */
export function translatePoint(point, from, to) {
  'worklet';
  return [point[0] + to[0] - from[0], point[1] + to[1] - from[1]];
}

/** Returns the candidate with the least `measureDistance(candidate)` below `maxDistance`, or null. */
export function findNearest(candidates, maxDistance, measureDistance) {
  'worklet';
  let nearest = null;
  let nearestDistance = maxDistance;
  for (const candidate of candidates) {
    const distance = measureDistance(candidate);
    if (distance < nearestDistance) {
      nearest = candidate;
      nearestDistance = distance;
    }
  }
  return nearest;
}

const interpolatePoint = (from, to, fraction) => [
  from[0] + (to[0] - from[0]) * fraction,
  from[1] + (to[1] - from[1]) * fraction,
];

export const getPolarPoint = ([x, y], radius, angleRad) => [
  x + radius * Math.cos(angleRad),
  y + radius * Math.sin(angleRad),
];

function getDistanceToSegment(point, from, to) {
  const [deltaX, deltaY] = [to[0] - from[0], to[1] - from[1]];
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) return getDistance(point, from);
  const projection = ((point[0] - from[0]) * deltaX + (point[1] - from[1]) * deltaY) / squaredLength;
  return getDistance(point, interpolatePoint(from, to, Math.min(1, Math.max(0, projection))));
}

export const getDistanceToPath = (point, path) =>
  Math.min(...path.map((vertex, index) => getDistanceToSegment(point, vertex, path[index + 1] ?? vertex)));

/** Returns the distance along `path` to each of its points. */
export function listCumulativeLengths(path) {
  const lengths = [0];
  for (let index = 1; index < path.length; index += 1)
    lengths.push(lengths[index - 1] + getDistance(path[index - 1], path[index]));
  return lengths;
}

/** Drops the points that lie within `tolerance` of the result (Ramer–Douglas–Peucker). */
export function simplifyPath(path, tolerance) {
  const [first, last] = [path[0], path.at(-1)];
  const deviations = path.map((point) => getDistanceToSegment(point, first, last));
  const maxDeviation = Math.max(...deviations);
  if (maxDeviation <= tolerance) return [first, last];
  const splitIndex = deviations.indexOf(maxDeviation);
  return [
    ...simplifyPath(path.slice(0, splitIndex + 1), tolerance),
    ...simplifyPath(path.slice(splitIndex), tolerance).slice(1),
  ];
}

/** Replaces each corner with two points at most `maxCutLength` from it (Chaikin). The endpoints are kept. */
export function cutCorners(path, maxCutLength) {
  return path.flatMap((corner, index) => {
    if (index === 0 || index === path.length - 1) return [corner];
    return [path[index - 1], path[index + 1]].map((neighbor) =>
      interpolatePoint(corner, neighbor, Math.min(0.25, maxCutLength / getDistance(corner, neighbor))),
    );
  });
}

/** Returns the first `length` units of `path`. */
export function truncatePath(path, length) {
  const lengths = listCumulativeLengths(path);
  const endIndex = lengths.findIndex((cumulativeLength) => cumulativeLength > length);
  if (endIndex < 1) return path;
  const fraction = (length - lengths[endIndex - 1]) / (lengths[endIndex] - lengths[endIndex - 1]);
  return [...path.slice(0, endIndex), interpolatePoint(path[endIndex - 1], path[endIndex], fraction)];
}

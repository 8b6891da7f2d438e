import { getPolarPoint } from '../../models/play/geometry';
import { groupBy } from '../../utils/collections';
import { SCREEN_BOARD_COLORS } from '../boardColors';
import { drawShotField, formatChartPoint, toChartPoint } from './shotField';

/** More markers than this hide one another and the field. */
export const MAX_MARKER_COUNT = 300;

const LARGE_MARKER_MAX_COUNT = 60;
const MARKER_RADII = { large: 6.5, small: 4.5 };
const LEGEND_ICON_SIZE = 22;
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));
const MAX_SPREAD_RADIUS = 16;

const { ball, outline, selection, stroke, turf } = SCREEN_BOARD_COLORS;

/** By outcome, in drawing order. `formatPath(radius)` is relative to the marker's centre. */
const MARKERS = {
  missed: {
    formatPath: (radius) =>
      `m${-radius * 0.75} ${-radius * 0.75}l${radius * 1.5} ${radius * 1.5}m0 ${-radius * 1.5}l${-radius * 1.5} ${radius * 1.5}`,
    style: { fill: 'none', stroke, strokeWidth: 2.2, strokeLinecap: 'round' },
  },
  saved: {
    formatPath: (radius) => `m0 ${-radius}l${radius} ${radius * 1.75}h${-radius * 2}z`,
    style: { fill: selection, stroke: outline, strokeWidth: 1, strokeLinejoin: 'round' },
  },
  goal: {
    formatPath: (radius) =>
      `m${-radius} 0a${radius} ${radius} 0 1 0 ${radius * 2} 0a${radius} ${radius} 0 1 0 ${-radius * 2} 0z`,
    style: { fill: ball, stroke, strokeWidth: 1.4 },
  },
};

/** One path holds all the markers of an outcome, because each SVG element is a native view. */
function buildMarkersShape(outcome, points, radius) {
  const { formatPath, style } = MARKERS[outcome];
  const markerPath = formatPath(radius);
  return { type: 'path', d: points.map((point) => `M${formatChartPoint(point)}${markerPath}`).join(''), ...style };
}

/** Shots that were located by zone share one location, so they are spread in a spiral around it. */
function layOutMarkers(discipline, shots) {
  return [...groupBy(shots, (shot) => shot.location.join()).values()].flatMap((group) =>
    group.map(({ outcome, location }, index) => {
      const distance = MAX_SPREAD_RADIUS * Math.sqrt(index / group.length);
      return { outcome, point: getPolarPoint(toChartPoint(discipline, location), distance, index * GOLDEN_ANGLE_RAD) };
    }),
  );
}

/** Draws the last MAX_MARKER_COUNT of `shots`, each `{ outcome, location }`. */
export function drawShotChart(discipline, shots) {
  const radius = shots.length > LARGE_MARKER_MAX_COUNT ? MARKER_RADII.small : MARKER_RADII.large;
  const markersByOutcome = groupBy(layOutMarkers(discipline, shots.slice(-MAX_MARKER_COUNT)), ({ outcome }) => outcome);
  const shapes = Object.keys(MARKERS)
    .filter((outcome) => markersByOutcome.has(outcome))
    .map((outcome) => {
      const points = markersByOutcome.get(outcome).map(({ point }) => point);
      return buildMarkersShape(outcome, points, radius);
    });
  return drawShotField(discipline, shapes);
}

/** Draws the marker of `outcome` on a square of turf. */
export function drawLegendIcon(outcome) {
  const size = { width: LEGEND_ICON_SIZE, height: LEGEND_ICON_SIZE };
  const center = [LEGEND_ICON_SIZE / 2, LEGEND_ICON_SIZE / 2];
  return {
    ...size,
    shapes: [{ type: 'rect', ...size, rx: 6, fill: turf }, buildMarkersShape(outcome, [center], MARKER_RADII.large)],
  };
}

// All the bars or markers of a series are one path, so that a chart has the same few elements for any number of games.

const HATCH_GAP = 4;

export const BAR_PATTERNS = ['solid', 'outlined', 'hatched'];

export const LINE_STYLES = [
  { marker: 'circle', dash: undefined },
  { marker: 'square', dash: '6 4' },
];

const roundCoordinate = (value) => Math.round(value * 100) / 100;

const formatPoint = ({ x, y }) => `${roundCoordinate(x)} ${roundCoordinate(y)}`;

const formatRectangle = ({ x, y, width, height }) =>
  `M${formatPoint({ x, y })}h${roundCoordinate(width)}v${roundCoordinate(height)}h${roundCoordinate(-width)}z`;

function formatHatching({ x, y, width, height }) {
  const lineCount = Math.max(0, Math.ceil(height / HATCH_GAP) - 1);
  const formatLine = (_, index) => `M${formatPoint({ x, y: y + (index + 1) * HATCH_GAP })}h${roundCoordinate(width)}`;
  return Array.from({ length: lineCount }, formatLine).join('');
}

function formatMarker({ x, y }, marker, radius) {
  const diameter = radius * 2;
  if (marker === 'square') return formatRectangle({ x: x - radius, y: y - radius, width: diameter, height: diameter });
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${formatPoint({ x: x - radius, y })}${arc} ${diameter} 0${arc} ${-diameter} 0z`;
}

/** `pattern` is one of BAR_PATTERNS. */
export function drawBars(rectangles, { pattern, color, opacity = 1 }) {
  const outlines = rectangles.map(formatRectangle).join('');
  if (opacity < 1) return { type: 'path', d: outlines, fill: color, fillOpacity: opacity };
  return {
    type: 'path',
    d: pattern === 'hatched' ? outlines + rectangles.map(formatHatching).join('') : outlines,
    fill: color,
    fillOpacity: pattern === 'solid' ? 1 : 0.15,
    stroke: color,
    strokeWidth: 1.25,
  };
}

export function drawLine(points, { color, dash, width = 2 }) {
  return {
    type: 'path',
    d: points.map((point, index) => `${index === 0 ? 'M' : 'L'}${formatPoint(point)}`).join(''),
    fill: 'none',
    stroke: color,
    strokeWidth: width,
    strokeDasharray: dash,
    strokeLinejoin: 'round',
  };
}

/** Circles are filled and squares are hollow. */
export function drawMarkers(points, { marker, color, surfaceColor, radius, opacity = 1 }) {
  return {
    type: 'path',
    d: points.map((point) => formatMarker(point, marker, radius)).join(''),
    fill: marker === 'circle' ? color : surfaceColor,
    stroke: color,
    strokeWidth: radius / 2,
    opacity,
  };
}

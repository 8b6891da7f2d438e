import { BAR_PATTERNS, drawBars, drawLine, drawMarkers, LINE_STYLES } from './chartMarks';
import { computeRollingValues, toValue } from './chartScale';

// A layer is `{ label, drawPlot(scale), drawKey(box) }`. It draws one series in the plot area, and its symbol in the
// legend. `scale` is `{ getX(index), getY(value), left, right, columnWidth }`.

const MAX_BAR_WIDTH = 32;
const DASH_HEIGHT = 3;
const FAINT_OPACITY = 0.45;

const listValues = (series) => series.fractions.map(toValue);

const listPoints = (values, { getX, getY }) =>
  values.flatMap((value, index) => (value === null ? [] : [{ x: getX(index), y: getY(value) }]));

const hasHeight = ({ low, high }) => high > low;

/** `ranges` are `{ index, low, high }`. An empty range is drawn as a dash. */
function createBarLayer(label, ranges, style) {
  function drawPlot({ getX, getY, columnWidth }) {
    const width = Math.min(MAX_BAR_WIDTH, columnWidth * (style.opacity ? 1 : 0.62));
    const rectangles = ranges.map(({ index, low, high }) => ({
      x: getX(index) - width / 2,
      y: getY(high) - (low === high ? DASH_HEIGHT / 2 : 0),
      width,
      height: low === high ? DASH_HEIGHT : getY(low) - getY(high),
    }));
    return [drawBars(rectangles, style)];
  }
  function drawKey(box) {
    const height = ranges.some(hasHeight) ? box.height : DASH_HEIGHT;
    const rectangle = {
      x: box.x + box.width - box.height,
      y: box.y + (box.height - height) / 2,
      width: box.height,
      height,
    };
    return [drawBars([rectangle], style)];
  }
  return { label, drawPlot, drawKey };
}

/** Either of `lineStyle` and `markerStyle` may be omitted. */
function createLineLayer(label, values, { lineStyle, markerStyle }) {
  const drawShapes = (linePoints, markerPoints) =>
    [lineStyle && drawLine(linePoints, lineStyle), markerStyle && drawMarkers(markerPoints, markerStyle)].filter(
      Boolean,
    );
  return {
    label,
    drawPlot(scale) {
      const points = listPoints(values, scale);
      return drawShapes(points, points);
    },
    drawKey({ x, y, width, height }) {
      const [start, middle, end] = [0, 0.5, 1].map((ratio) => ({ x: x + width * ratio, y: y + height / 2 }));
      return drawShapes([start, end], [middle]);
    },
  };
}

function createAverageLayer({ label, value }, colors) {
  const lineStyle = { color: colors.text, dash: '2 3', width: 1.5 };
  return {
    ...createLineLayer(label, [], { lineStyle }),
    drawPlot: ({ left, right, getY }) => [
      drawLine(
        [left, right].map((x) => ({ x, y: getY(value) })),
        lineStyle,
      ),
    ],
  };
}

/** The window is ten games for each hundred plotted, which keeps the line equally smooth. */
function createRollingLayer(series, lineStyle, labelPrefix = '') {
  const windowSize = 10 * Math.ceil(series.fractions.length / 100);
  const values = computeRollingValues(series.fractions, windowSize);
  return createLineLayer(`${labelPrefix}${windowSize}-game average`, values, { lineStyle });
}

function listLineLayers(plot, colors, isDense) {
  return plot.series.flatMap((series, index) => {
    const { marker, dash } = LINE_STYLES[index];
    const lineStyle = { color: colors.series[index], dash };
    const markerStyle = { color: colors.series[index], surfaceColor: colors.surface, marker, radius: 3 };
    if (isDense) {
      const faintStyle = { ...markerStyle, radius: 1.25, opacity: FAINT_OPACITY };
      return [
        createLineLayer(null, listValues(series), { markerStyle: faintStyle }),
        createRollingLayer(series, lineStyle, `${series.label}, `),
      ];
    }
    const layer = createLineLayer(series.label, listValues(series), { lineStyle, markerStyle });
    return series.average ? [layer, createAverageLayer(series.average, colors)] : [layer];
  });
}

const listRangesFromZero = (series) =>
  listValues(series).map((value, index) => ({ index, low: Math.min(0, value), high: Math.max(0, value) }));

function listStackedLayers(plot, colors) {
  let baseValues = plot.total.fractions.map(() => 0);
  return plot.series.map((series, seriesIndex) => {
    const ranges = listValues(series).map((value, index) => ({
      index,
      low: baseValues[index],
      high: baseValues[index] + value,
    }));
    baseValues = ranges.map((range) => range.high);
    const style = { pattern: BAR_PATTERNS[seriesIndex], color: colors.series[seriesIndex] };
    return createBarLayer(series.label, ranges.filter(hasHeight), style);
  });
}

function listSignedLayers(plot, colors) {
  const ranges = listRangesFromZero(plot.total);
  return [
    ['Win', ranges.filter(({ high }) => high > 0), { pattern: 'solid', color: colors.positive }],
    ['Loss', ranges.filter(({ low }) => low < 0), { pattern: 'outlined', color: colors.negative }],
    ['Tie', ranges.filter((range) => !hasHeight(range)), { pattern: 'solid', color: colors.text }],
  ]
    .filter(([, resultRanges]) => resultRanges.length > 0)
    .map(([label, resultRanges, style]) => createBarLayer(label, resultRanges, style));
}

/** With `isDense` there is no room for a mark per series and game: games are drawn faintly under a rolling average. */
export function listPlotLayers(plot, colors, isDense) {
  if (plot.type === 'lines') return listLineLayers(plot, colors, isDense);
  if (!isDense) return plot.type === 'stackedBars' ? listStackedLayers(plot, colors) : listSignedLayers(plot, colors);
  const [color] = colors.series;
  return [
    createBarLayer(plot.total.label, listRangesFromZero(plot.total).filter(hasHeight), {
      color,
      opacity: FAINT_OPACITY,
    }),
    createRollingLayer(plot.total, { color }),
  ];
}

/** Lists the values that the vertical axis of `plot` must span. */
export const listPlotValues = (plot) =>
  (plot.total ? [plot.total] : plot.series).flatMap(listValues).filter((value) => value !== null);

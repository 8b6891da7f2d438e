import { FONT_FAMILY } from '../../config/fontFamilies';
import { listPlotLayers, listPlotValues } from './chartLayers';
import { listTicks } from './chartScale';

const DEFAULT_FONT_SIZE = 12;
const SINGLE_PLOT_HEIGHT = 150;
const PAIRED_PLOT_HEIGHT = 104;
const MIN_COLUMN_WIDTH = 8;
const MIN_DENSE_ROW_COUNT = 25;
const MAX_HIGHLIGHT_WIDTH = 48;
const RIGHT_PADDING = 4;
const LEGEND_KEY_WIDTH = 20;

// SVG text cannot be measured here, so its width is estimated at half an em per character.
const estimateTextWidth = (text, fontSize) => text.length * fontSize * 0.5;

function createHorizontalScale(chart, { width, fontSize = DEFAULT_FONT_SIZE }) {
  const left = fontSize * 3;
  const right = width - RIGHT_PADDING;
  const columnWidth = (right - left) / chart.rows.length;
  return { left, right, columnWidth, getX: (index) => left + (index + 0.5) * columnWidth };
}

/** Returns the index of the row nearest to `x` in the drawing that drawTrendChart makes with the same `options`. */
export function findRowIndex(chart, options, x) {
  const { left, columnWidth } = createHorizontalScale(chart, options);
  return Math.min(chart.rows.length - 1, Math.max(0, Math.floor((x - left) / columnWidth)));
}

/** `y` is the middle of the line of text. */
const drawText = (text, x, y, textAnchor, { colors, fontSize }) => ({
  type: 'text',
  text,
  x,
  y: y + fontSize * 0.35,
  textAnchor,
  fontSize,
  fontFamily: FONT_FAMILY.regular,
  fill: colors.text,
});

function drawLegend(layers, top, options) {
  const { width, fontSize } = options;
  const lineHeight = fontSize * 1.5;
  const shapes = [];
  const position = { x: 0, y: top + lineHeight / 2 };
  for (const { label, drawKey } of layers.filter((layer) => layer.label)) {
    const itemWidth = LEGEND_KEY_WIDTH + 6 + estimateTextWidth(label, fontSize);
    if (position.x > 0 && position.x + itemWidth > width) Object.assign(position, { x: 0, y: position.y + lineHeight });
    shapes.push(
      ...drawKey({ x: position.x, y: position.y - 5, width: LEGEND_KEY_WIDTH, height: 10 }),
      drawText(label, position.x + LEGEND_KEY_WIDTH + 6, position.y, 'start', options),
    );
    position.x += itemWidth + fontSize;
  }
  return { shapes, bottom: position.y + lineHeight / 2 };
}

function drawValueAxis(ticks, { left, right, getY }, options) {
  return ticks.flatMap(({ value, label }) => [
    {
      type: 'line',
      x1: left,
      x2: right,
      y1: getY(value),
      y2: getY(value),
      stroke: value === 0 ? options.colors.text : options.colors.grid,
      strokeWidth: 1,
    },
    drawText(label, left - 6, getY(value), 'end', options),
  ]);
}

function drawPlot(plot, { top, height, horizontalScale, isDense }, options) {
  const { colors, fontSize, selectedIndex } = options;
  const layers = listPlotLayers(plot, colors, isDense);
  const legend = drawLegend(layers, top, options);
  const areaTop = legend.bottom + fontSize;
  const ticks = listTicks(listPlotValues(plot), plot.isPercent);
  const [min, max] = [ticks[0].value, ticks.at(-1).value];
  const scale = { ...horizontalScale, getY: (value) => areaTop + (height * (max - value)) / (max - min) };

  const shapes = [...legend.shapes];
  if (selectedIndex !== null) {
    const width = isDense ? 1 : Math.min(MAX_HIGHLIGHT_WIDTH, scale.columnWidth);
    const x = scale.getX(selectedIndex) - width / 2;
    shapes.push({
      type: 'rect',
      x,
      y: areaTop - 6,
      width,
      height: height + 6,
      fill: isDense ? colors.text : colors.highlight,
    });
  }
  const marks = layers.flatMap((layer) => layer.drawPlot(scale)).filter((shape) => shape.d !== '');
  return { shapes: [...shapes, ...drawValueAxis(ticks, scale, options), ...marks], bottom: areaTop + height };
}

/** Labels as many games as fit, at even intervals. */
function drawDateAxis(rows, { getX, columnWidth }, top, options) {
  const { width, fontSize, colors } = options;
  const labelWidth = Math.max(...rows.map((row) => estimateTextWidth(row.dateLabel, fontSize)));
  const interval = Math.ceil((labelWidth + fontSize) / columnWidth);
  return rows.flatMap((row, index) => {
    const x = getX(index);
    if (index % interval !== 0 || x + labelWidth / 2 > width) return [];
    return [
      { type: 'line', x1: x, x2: x, y1: top, y2: top + 4, stroke: colors.text, strokeWidth: 1 },
      drawText(row.dateLabel, x, top + 6 + fontSize / 2, 'middle', options),
    ];
  });
}

/**
 * Draws a chart of buildTrendCharts, with its legend and axes. `colors` is `{ text, grid, surface, highlight,
 * positive, negative, series: [first, second, third] }`; series also differ in pattern, so all may be black.
 */
export function drawTrendChart(chart, { width, colors, fontSize = DEFAULT_FONT_SIZE, selectedIndex = null }) {
  const options = { width, colors, fontSize, selectedIndex };
  if (chart.rows.length === 0) {
    return {
      width,
      height: fontSize * 4,
      shapes: [drawText(chart.summary, width / 2, fontSize * 2, 'middle', options)],
    };
  }

  const horizontalScale = createHorizontalScale(chart, options);
  const isDense = horizontalScale.columnWidth < MIN_COLUMN_WIDTH && chart.rows.length >= MIN_DENSE_ROW_COUNT;
  const height = ((chart.plots.length > 1 ? PAIRED_PLOT_HEIGHT : SINGLE_PLOT_HEIGHT) * fontSize) / DEFAULT_FONT_SIZE;
  const shapes = [];
  let bottom = 0;
  for (const [index, plot] of chart.plots.entries()) {
    const top = index === 0 ? 0 : bottom + fontSize;
    const drawnPlot = drawPlot(plot, { top, height, horizontalScale, isDense }, options);
    shapes.push(...drawnPlot.shapes);
    bottom = drawnPlot.bottom;
  }
  shapes.push(...drawDateAxis(chart.rows, horizontalScale, bottom, options));
  return { width, height: bottom + fontSize * 2, shapes };
}

import { drawTrendChart } from '../../drawing/charts/trendChart';
import { renderDrawing } from './drawingMarkup';
import { markup } from './markup';

const CHART_WIDTH_PT = 540;
const CHART_COLORS = {
  text: '#4b5563',
  grid: '#e2e8f0',
  surface: '#ffffff',
  positive: '#166534',
  negative: '#b91c1c',
  series: ['#1d4ed8', '#ea580c', '#166534'],
};

export const CHART_STYLES = markup`
.chart-heading { display: flex; align-items: baseline; justify-content: space-between; gap: 12pt; }
`;

const hasNonzeroValue = ({ series, total }) =>
  (total ? [total] : series).some(({ fractions }) => fractions.some(([numerator]) => numerator !== 0));

/** Whether `chart` has at least two games and a value other than zero. */
export const isTrend = ({ rows, plots }) => rows.length > 1 && plots.some(hasNonzeroValue);

/** Renders a chart of buildTrendCharts at the width of a portrait page. Its height is proportional to `fontSizePt`. */
export function renderChart(chart, { fontSizePt }) {
  const drawing = drawTrendChart(chart, { width: CHART_WIDTH_PT, colors: CHART_COLORS, fontSize: fontSizePt });
  return markup`<div class="unsplit">
    <div class="chart-heading"><h2>${chart.title}</h2> <p class="muted">${chart.summary}</p></div>
    ${renderDrawing(drawing)}
  </div>`;
}

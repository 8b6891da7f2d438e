import { drawTrendChart, findRowIndex } from '../../src/drawing/charts/trendChart';
import { buildChartTable, buildTrendCharts } from '../../src/models/season/trends';
import { loadSeasonStats, readTableRow } from '../support/seasonFactories';

const BLACK = '#000000';
const OPTIONS = {
  width: 328,
  colors: {
    text: BLACK,
    grid: BLACK,
    surface: '#ffffff',
    highlight: '#ffffff',
    positive: BLACK,
    negative: BLACK,
    series: [BLACK, BLACK, BLACK],
  },
};
const FULL_GAME = {
  lines: [
    { playerId: 'grant', goals: 3, assists: 2, shots: 8, groundBalls: 4, faceoffsWon: 2, drawControls: 1 },
    { playerId: 'reyes', saves: 15, goalsAllowed: 5, shotsFaced: 20, minutes: 48 },
  ],
};

const loadChart = async (games, key, filter) =>
  buildTrendCharts(await loadSeasonStats(games, filter)).find((chart) => chart.key === key);

const listTextShapes = (chart) => drawTrendChart(chart, OPTIONS).shapes.filter((shape) => shape.type === 'text');

test.each([
  ['scoring', { goalsFor: '10', goalsAgainst: '5' }],
  ['margin', { margin: '+5' }],
  ['possession', { possessions: '7', groundBalls: '4', faceoffsWon: '2', drawControls: '1' }],
  ['shooting', { shootingPct: '38%', goals: '3', shots: '8' }],
  ['goalkeeping', { savePct: '75%', gaa: '6.25', saves: '15', goalsAllowed: '5' }],
])('the %s chart has a game’s values', async (key, expected) => {
  expect(readTableRow(buildChartTable(await loadChart([FULL_GAME], key)), 'Apr 10 Opponent 1')).toEqual(expected);
});

test('a player’s scoring chart shows points', async () => {
  const chart = await loadChart([FULL_GAME, { lines: [{ playerId: 'grant' }] }], 'scoring', { playerId: 'grant' });
  expect(chart.summary).toBe('2.5 points per game · 2 games');
});

test('a game with no score has no margin', async () => {
  const chart = await loadChart([{ ourScore: 2 }, { ...FULL_GAME, ourScore: 0, theirScore: 0 }], 'margin');
  expect(chart.summary).toBe('Goal difference −3 · 1 game');
});

test('a game with only a score is not plotted as zero possessions', async () => {
  expect((await loadChart([FULL_GAME, { lines: [{ playerId: 'grant' }] }], 'possession')).rows).toHaveLength(1);
});

test('GAA is not plotted without time in goal', async () => {
  const chart = await loadChart([{ lines: [{ playerId: 'reyes', saves: 1, shotsFaced: 2 }] }], 'goalkeeping');
  expect(chart.plots.map((plot) => plot.series[0].label)).toEqual(['Save %']);
});

test.each([0, 1, 20, 200])('every chart of %i games is a small drawing with finite coordinates', async (gameCount) => {
  const charts = buildTrendCharts(await loadSeasonStats(Array(gameCount).fill(FULL_GAME)));
  expect(charts).toHaveLength(5);
  for (const chart of charts) {
    const drawing = drawTrendChart(chart, OPTIONS);
    expect(JSON.stringify(drawing)).not.toMatch(/NaN|Infinity|null/);
    expect(drawing.shapes.length).toBeLessThan(70);
  }
});

test('a chart of 200 games shows a rolling average', async () => {
  const texts = listTextShapes(await loadChart(Array(200).fill({}), 'margin')).map((shape) => shape.text);
  expect(texts).toContain('20-game average');
});

test('the two scoring lines differ when both are black', async () => {
  const { shapes } = drawTrendChart(await loadChart([{}, {}], 'scoring'), OPTIONS);
  const dashPatterns = shapes.filter((shape) => shape.fill === 'none').map((shape) => shape.strokeDasharray);
  expect(new Set(dashPatterns).size).toBe(2);
});

test('a tap above a date selects its game', async () => {
  const chart = await loadChart([{ date: '2027-04-01' }, { date: '2027-04-02' }, { date: '2027-04-03' }], 'margin');
  const { x } = listTextShapes(chart).find((shape) => shape.text === 'Apr 2');
  expect(findRowIndex(chart, OPTIONS, x)).toBe(1);
});

test('a tap outside the plot selects the nearest game', async () => {
  const chart = await loadChart([{}, {}, {}], 'margin');
  expect([0, OPTIONS.width].map((x) => findRowIndex(chart, OPTIONS, x))).toEqual([0, 2]);
});

import { formatCount } from '../../utils/text';
import { defineCount, FIGURES, formatQuotient } from '../figures';
import { hasScore } from '../game';
import { hasAnyCounter, hasGoalkeeperCounters } from '../statLine';
import { buildTable, listGameRows } from './seasonTables';

// A chart is `{ key, title, summary, rows, figures, plots }`, with one row per game, oldest first. A plot is
// `{ type, series, total, isPercent }`, where `type` is lines, stackedBars or signedBars. A series is
// `{ label, fractions, average }` with one `[numerator, denominator]` per row, so that any average is a ratio of sums.

const formatSigned = (text) => (Number(text) > 0 ? `+${text}` : String(text).replace('-', '−'));

const GOALS_FOR = defineCount('goalsFor', 'Goals for', 'For', ({ record }) => record.goalsFor);
const GOALS_AGAINST = defineCount('goalsAgainst', 'Goals against', 'Against', ({ record }) => record.goalsAgainst);
const getMargin = ({ record }) => record.goalsFor - record.goalsAgainst;
const MARGIN = defineCount('margin', 'Margin', 'Margin', getMargin, formatSigned);

const sumValues = (figure, rows) => rows.reduce((sum, row) => sum + figure.getValue(row.totals), 0);

const formatPerGame = (figure, rows) => formatQuotient(sumValues(figure, rows), rows.length, 1);

const createCountSeries = (figure, rows) => ({
  label: figure.label,
  fractions: rows.map((row) => [figure.getValue(row.totals), 1]),
});

function createRatioPlot(figure, rows, totals, isPercent) {
  const series = {
    label: figure.label,
    fractions: rows.map((row) => figure.getFraction(row.totals)),
    average: { label: `Overall ${figure.formatValue(totals)}`, value: figure.getValue(totals) },
  };
  return { type: 'lines', series: [series], isPercent };
}

const createStackedPlot = (partFigures, totalFigure, rows) => ({
  type: 'stackedBars',
  series: partFigures.map((figure) => createCountSeries(figure, rows)),
  total: createCountSeries(totalFigure, rows),
});

const TEAM_SCORING_CHART = {
  key: 'scoring',
  title: 'Scoring',
  emptyText: 'No game has a score yet.',
  includesRow: (row) => hasScore(row.game),
  buildContent: (rows) => ({
    headline: `${formatPerGame(GOALS_FOR, rows)} for, ${formatPerGame(GOALS_AGAINST, rows)} against per game`,
    figures: [GOALS_FOR, GOALS_AGAINST],
    plots: [{ type: 'lines', series: [GOALS_FOR, GOALS_AGAINST].map((figure) => createCountSeries(figure, rows)) }],
  }),
};

/** A team's game with a score alone has no stats to plot, while a player's empty line is a real zero. */
const hasLineStats = (row, filter) => filter.playerId !== null || hasAnyCounter(row.totals);

const POINTS_CHART = {
  key: 'scoring',
  title: 'Scoring',
  emptyText: 'No goals or assists recorded yet.',
  includesRow: hasLineStats,
  buildContent: (rows) => ({
    headline: `${formatPerGame(FIGURES.points, rows)} points per game`,
    figures: [FIGURES.goals, FIGURES.assists, FIGURES.points],
    plots: [createStackedPlot([FIGURES.goals, FIGURES.assists], FIGURES.points, rows)],
  }),
};

const MARGIN_CHART = {
  key: 'margin',
  title: 'Goal margin',
  emptyText: 'No game has a score yet.',
  includesRow: (row) => row.totals.record.gameCount > 0,
  buildContent: (rows) => ({
    headline: `Goal difference ${formatSigned(sumValues(MARGIN, rows))}`,
    figures: [MARGIN],
    plots: [{ type: 'signedBars', series: [], total: createCountSeries(MARGIN, rows) }],
  }),
};

const POSSESSION_CHART = {
  key: 'possession',
  title: 'Possession',
  emptyText: 'No ground balls, faceoffs or draws won yet.',
  includesRow: (row, filter, totals) => FIGURES.possessions.getValue(totals) > 0 && hasLineStats(row, filter),
  buildContent(rows, totals) {
    const partFigures = [FIGURES.groundBalls, FIGURES.faceoffsWon, FIGURES.drawControls].filter(
      (figure) => figure.getValue(totals) > 0,
    );
    return {
      headline: `${formatPerGame(FIGURES.possessions, rows)} won per game`,
      figures: [FIGURES.possessions, ...partFigures],
      plots: [createStackedPlot(partFigures, FIGURES.possessions, rows)],
    };
  },
};

const SHOOTING_CHART = {
  key: 'shooting',
  title: 'Shooting efficiency',
  emptyText: 'No shots recorded yet.',
  includesRow: (row) => row.totals.shots > 0,
  buildContent: (rows, totals) => ({
    headline: `${FIGURES.shootingPct.formatValue(totals)} on ${formatCount(totals.shots, 'shot')}`,
    figures: [FIGURES.shootingPct, FIGURES.goals, FIGURES.shots],
    plots: [createRatioPlot(FIGURES.shootingPct, rows, totals, true)],
  }),
};

const GOALKEEPING_CHART = {
  key: 'goalkeeping',
  title: 'Save % and GAA',
  emptyText: 'No shots faced or time in goal recorded yet.',
  includesRow: (row) => hasGoalkeeperCounters(row.totals),
  buildContent: (rows, totals) => ({
    headline: `${FIGURES.savePct.formatValue(totals)} saved, ${FIGURES.gaa.formatValue(totals)} GAA per 60`,
    figures: [FIGURES.savePct, FIGURES.gaa, FIGURES.saves, FIGURES.goalsAllowed],
    plots: [
      createRatioPlot(FIGURES.savePct, rows, totals, true),
      createRatioPlot(FIGURES.gaa, rows, totals, false),
    ].filter((plot) => plot.series[0].average.value !== null),
  }),
};

/** Builds the five game-by-game charts of `stats`. A chart with no data has no rows and no plots. */
export function buildTrendCharts(stats) {
  const { filter, totals } = stats;
  const gameRows = listGameRows(stats);
  const scoringChart = filter.playerId === null && totals.record.gameCount > 0 ? TEAM_SCORING_CHART : POINTS_CHART;

  return [scoringChart, MARGIN_CHART, POSSESSION_CHART, SHOOTING_CHART, GOALKEEPING_CHART].map((definition) => {
    const { key, title, emptyText } = definition;
    const rows = gameRows.filter((row) => definition.includesRow(row, filter, totals));
    if (rows.length === 0) return { key, title, summary: emptyText, rows, figures: [], plots: [] };
    const { headline, figures, plots } = definition.buildContent(rows, totals);
    return { key, title, summary: `${headline} · ${formatCount(rows.length, 'game')}`, rows, figures, plots };
  });
}

/** The text alternative of `chart`: its values as a table, newest game first. */
export const buildChartTable = (chart) => buildTable(chart.figures, [...chart.rows].reverse());

import { PENALTY_COLUMNS } from '../../../models/boxScore';
import { FIGURES } from '../../../models/figures';
import { buildCareer, buildTable, listGameRows } from '../../../models/season/seasonTables';
import { computeSeasonTotals } from '../../../models/season/seasonTotals';
import { buildTrendCharts } from '../../../models/season/trends';
import { getTeamLabel } from '../../../models/team';
import { groupBy } from '../../../utils/collections';
import { joinParts } from '../../../utils/text';
import { isTrend } from '../pdfChart';
import { getPlayerSubject } from '../pdfHighlights';
import { getMainRole } from '../reportedStats';

const MAX_SEASON_ROW_COUNT = 6;
const MAX_TREND_GAME_COUNT = 20;

/** A game is ranked by the sum of its `rankKeys` and described by its `shownKeys`. `chartKeys` are in order of priority. */
const FOCUS_BY_SUBJECT = {
  field: { chartKeys: ['scoring', 'possession'], rankKeys: ['points'], shownKeys: ['goals', 'assists'] },
  defender: {
    chartKeys: ['possession', 'scoring'],
    rankKeys: ['groundBalls', 'causedTurnovers'],
    shownKeys: ['groundBalls', 'causedTurnovers'],
  },
  faceoff: {
    chartKeys: ['possession', 'scoring'],
    rankKeys: ['faceoffsWon', 'drawControls'],
    shownKeys: ['faceoffsWon', 'drawControls', 'groundBalls'],
  },
  goalkeeper: { chartKeys: ['goalkeeping'], rankKeys: ['saves'], shownKeys: ['saves', 'goalsAllowed'] },
};

const OTHER_ROLE_BY_MAIN_ROLE = {
  field: { label: 'Career in goal', keys: ['saves', 'goalsAllowed', 'savePct', 'gaa'] },
  goalkeeper: { label: 'Career on the field', keys: ['goals', 'assists', 'groundBalls', 'causedTurnovers', 'clears'] },
};

const listNonzeroFigures = (keys, totals) =>
  keys.map((key) => FIGURES[key]).filter((figure) => figure.getValue(totals) > 0);

/** Lists the teams of `entries`, starting with that of the latest game. */
export function listEntryTeams(entries, teamsById) {
  const teamIds = new Set(entries.map((entry) => entry.game.teamId).reverse());
  return [...teamIds].map((id) => teamsById[id]).filter(Boolean);
}

/** Lists `{ label, entries }` per season, oldest first. The seasons beyond MAX_SEASON_ROW_COUNT share the first item. */
function listSeasonGroups({ entries, teamsById }) {
  const groups = [...groupBy(entries, (entry) => entry.game.season)].map(([season, seasonEntries]) => ({
    label: joinParts(season, listEntryTeams(seasonEntries, teamsById).map(getTeamLabel).join(', ')),
    entries: seasonEntries,
  }));
  if (groups.length <= MAX_SEASON_ROW_COUNT) return groups;
  const earlierCount = groups.length - MAX_SEASON_ROW_COUNT + 1;
  const earlierEntries = groups.slice(0, earlierCount).flatMap((group) => group.entries);
  return [{ label: `${earlierCount} earlier seasons`, entries: earlierEntries }, ...groups.slice(earlierCount)];
}

/** Builds the table of the player's main role, by season and career. Returns null if they have no stat line. */
export function buildSeasonTable(stats) {
  const { field, goalkeepers } = buildCareer(stats);
  const careerTable = getMainRole(stats) === 'goalkeeper' ? goalkeepers : field;
  if (!careerTable) return null;
  const rows = listSeasonGroups(stats).map(({ label, entries }) => ({
    label,
    totals: computeSeasonTotals(entries, stats.keptGameIds),
  }));
  const columns = careerTable.columns.filter((column) => !PENALTY_COLUMNS.includes(column));
  return buildTable(columns, rows, { label: 'Career', isTotal: true, totals: stats.totals });
}

/** Returns `{ label, text }` for what the player recorded outside their main role, or null. */
export function describeOtherRole(stats) {
  const { label, keys } = OTHER_ROLE_BY_MAIN_ROLE[getMainRole(stats)];
  const parts = listNonzeroFigures(keys, stats.totals).map(
    (figure) => `${figure.label} ${figure.formatValue(stats.totals)}`,
  );
  return parts.length > 0 ? { label, text: joinParts(...parts) } : null;
}

/** Builds the chart of the latest games that suits the player's position. Returns null if there is too little to plot. */
export function buildRecentTrend(stats) {
  const entries = stats.entries.slice(-MAX_TREND_GAME_COUNT);
  const charts = buildTrendCharts({ ...stats, entries, totals: computeSeasonTotals(entries, stats.keptGameIds) });
  const chart = FOCUS_BY_SUBJECT[getPlayerSubject(stats)].chartKeys
    .map((chartKey) => charts.find(({ key }) => key === chartKey))
    .find(isTrend);
  // The page has room for one plot.
  return chart ? { ...chart, title: 'Recent games', plots: chart.plots.slice(0, 1) } : null;
}

/** Lists up to `count` games as `{ game, text }`, best first. Of two equal games the later comes first. */
export function listBestGames(stats, count) {
  const { rankKeys, shownKeys } = FOCUS_BY_SUBJECT[getPlayerSubject(stats)];
  const getRankValue = (totals) => rankKeys.reduce((sum, key) => sum + FIGURES[key].getValue(totals), 0);
  const describeGame = (totals) =>
    listNonzeroFigures(shownKeys, totals)
      .map((figure) => `${figure.formatValue(totals)} ${figure.abbreviation}`)
      .join(', ');
  return listGameRows(stats)
    .map(({ game, totals }, index) => ({ game, totals, index, rankValue: getRankValue(totals) }))
    .filter(({ rankValue }) => rankValue > 0)
    .sort((left, right) => right.rankValue - left.rankValue || right.index - left.index)
    .slice(0, count)
    .map(({ game, totals }) => ({ game, text: describeGame(totals) }));
}

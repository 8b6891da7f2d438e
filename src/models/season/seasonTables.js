import { GOALKEEPER_COLUMNS, hasFieldCounters, listFieldColumns, PENALTY_COLUMNS } from '../boxScore';
import { defineCount } from '../figures';
import { formatWinLossRecord, getOpponentLabel, hasScore } from '../game';
import { comparePlayersByJersey, formatPlayerLabel } from '../player';
import { hasAnyCounter, hasGoalkeeperCounters, TEAM_LINE_KEY } from '../statLine';
import { createDateFormatter, formatShortResult } from './seasonLabels';
import { computeGroupTotals, computePlayerTotals, computeSeasonTotals, SEASON_SHUTOUTS_FIGURE } from './seasonTotals';

// Every builder returns `{ field, goalkeepers }`. Each is `{ columns, rows }` as DataTable takes them, or null when it
// has no row. A row also keeps its `totals`, so that `column.getValue(row.totals)` is the number behind a cell.

const SEASON_GOALKEEPER_COLUMNS = GOALKEEPER_COLUMNS.map((column) =>
  column.key === 'shutouts' ? SEASON_SHUTOUTS_FIGURE : column,
);

const GAMES_PLAYED_COLUMN = defineCount('gamesPlayed', 'Games played', 'GP', (totals) => totals.gamesPlayed);

const RESULT_COLUMN = {
  key: 'result',
  label: 'Result',
  abbreviation: 'Result',
  getValue: ({ game }) => (game && hasScore(game) ? game.ourScore - game.theirScore : null),
  formatValue: ({ game, record }) => (game ? formatShortResult(game) : formatWinLossRecord(record)),
};

const hasFieldStats = (totals) => totals.roles.includes('field') || hasFieldCounters(totals) || totals.penalties > 0;

const hasGoalkeeperStats = (totals) => totals.roles.includes('goalkeeper') || hasGoalkeeperCounters(totals);

/** Formats the cells of `rows`. The optional `totalRow` follows them unless it would repeat a single row. */
export function buildTable(columns, rows, totalRow) {
  if (rows.length === 0) return null;
  const addCells = (row) => ({ ...row, cells: columns.map((column) => column.formatValue(row.totals)) });
  return { columns, rows: (totalRow && rows.length > 1 ? [...rows, totalRow] : rows).map(addCells) };
}

/** `gamesInGoal` is the goalkeepers' total of games played, which leaves out the games that none of them played. */
function buildTables({ firstColumn, rows, totals, gamesInGoal, totalLabel = 'Total' }) {
  const totalRow = { key: 'total', label: totalLabel, isTotal: true, totals };
  const goalkeeperTotalRow = { ...totalRow, totals: { ...totals, gamesPlayed: gamesInGoal } };
  const fieldColumns = [firstColumn, ...listFieldColumns(totals), ...(totals.penalties > 0 ? PENALTY_COLUMNS : [])];
  const fieldRows = rows.filter((row) => hasFieldStats(row.totals));
  const goalkeeperRows = rows.filter((row) => hasGoalkeeperStats(row.totals));
  return {
    field: buildTable(fieldColumns, fieldRows, totalRow),
    goalkeepers: buildTable([firstColumn, ...SEASON_GOALKEEPER_COLUMNS], goalkeeperRows, goalkeeperTotalRow),
  };
}

/** One row per `player` in jersey order, then the Team line if it holds anything, then the total. */
export function buildStatSheet(stats) {
  const groups = computePlayerTotals(stats);
  const playerRows = groups
    .filter(({ key }) => key !== null)
    .map(({ key, totals }) => ({
      key,
      player: stats.playersById[key],
      label: formatPlayerLabel(stats.playersById[key]),
      totals,
    }))
    .sort((left, right) => comparePlayersByJersey(left.player, right.player));
  const teamRows = groups
    .filter(({ key, totals }) => key === null && (hasAnyCounter(totals) || totals.penalties > 0))
    .map(({ totals }) => ({
      key: TEAM_LINE_KEY,
      player: null,
      label: formatPlayerLabel(null),
      isTeamLine: true,
      totals: { ...totals, gamesPlayed: null },
    }));
  const goalkeeperIds = new Set(playerRows.filter((row) => hasGoalkeeperStats(row.totals)).map((row) => row.key));
  const gamesInGoal = stats.entries.filter(({ lines }) =>
    lines.some((line) => goalkeeperIds.has(line.playerId)),
  ).length;
  const rows = [...playerRows, ...teamRows];
  return buildTables({ firstColumn: GAMES_PLAYED_COLUMN, rows, totals: stats.totals, gamesInGoal });
}

/** Lists `{ key, game, dateLabel, label, totals }` per game of `stats`, oldest first. */
export function listGameRows({ entries, keptGameIds }) {
  const formatDate = createDateFormatter(entries);
  return entries.map((entry) => {
    const { game } = entry;
    const dateLabel = formatDate(game.date);
    const totals = { ...computeSeasonTotals([entry], keptGameIds), game };
    return { key: game.id, game, dateLabel, label: `${dateLabel} ${getOpponentLabel(game)}`, totals };
  });
}

/** One row per `game`, newest first, then the total. */
export function buildGameLog(stats) {
  return buildTables({ firstColumn: RESULT_COLUMN, rows: listGameRows(stats).reverse(), totals: stats.totals });
}

/** Turns the result column of a game log's `table`, if it has one, into a caption under each row's label. */
export function moveResultToCaption({ columns, rows }) {
  if (columns[0] !== RESULT_COLUMN) return { columns, rows };
  return {
    columns: columns.slice(1),
    rows: rows.map(({ cells: [caption, ...cells], ...row }) => ({ ...row, caption, cells })),
  };
}

/** One row per season, oldest first, then the career. */
export function buildCareer({ entries, keptGameIds, totals }) {
  const rows = computeGroupTotals(entries, keptGameIds, (entry) => entry.game.season).map((group) => ({
    key: `season:${group.key}`,
    label: group.key,
    totals: group.totals,
  }));
  const gamesInGoal = rows
    .filter((row) => hasGoalkeeperStats(row.totals))
    .reduce((sum, row) => sum + row.totals.gamesPlayed, 0);
  return buildTables({ firstColumn: GAMES_PLAYED_COLUMN, rows, totals, gamesInGoal, totalLabel: 'Career' });
}

/** Sorts `rows` by `column`. Equal rows keep their order, and rows with no value come last in both directions. */
export function sortRows(rows, column, isAscending) {
  const direction = isAscending ? 1 : -1;
  return rows
    .map((row, index) => ({ row, index, value: column.getValue(row.totals) }))
    .sort(
      (left, right) =>
        Number(left.value === null) - Number(right.value === null) ||
        direction * (left.value - right.value) ||
        left.index - right.index,
    )
    .map(({ row }) => row);
}

/** Applies DataTable's `sort` to `table`. The Team line and the total stay at the end. */
export function sortTable({ columns, rows }, sort) {
  const column = columns.find(({ key }) => key === sort?.key);
  if (!column) return { columns, rows };
  const isFooterRow = (row) => row.isTotal || row.isTeamLine;
  const bodyRows = rows.filter((row) => !isFooterRow(row));
  return { columns, rows: [...sortRows(bodyRows, column, sort.isAscending), ...rows.filter(isFooterRow)] };
}

import { computeTotals, defineCount, FIGURES, findKeptGameIds } from './figures';
import { isTeamShutout, sortLinesByJersey } from './game';
import { sumInfractions } from './gameEvent';
import { formatDuration } from './gameFormat';
import { formatPlayerLabel } from './player';
import { createStatLine, hasAnyCounter, hasGoalkeeperCounters, isShutout } from './statLine';
import { STATS } from './stats';

/** Field columns in order. A group with `shownIfAny` appears only when one of those figures has a value. */
const FIELD_COLUMN_GROUPS = [
  { keys: ['goals', 'assists', 'points', 'shots', 'shootingPct', 'groundBalls'] },
  { keys: ['shotsOnGoal'], shownIfAny: ['shotsOnGoal'] },
  { keys: ['causedTurnovers', 'turnovers'] },
  { keys: ['faceoffsWon', 'faceoffsLost', 'faceoffPct'], shownIfAny: ['faceoffsWon', 'faceoffsLost'] },
  { keys: ['drawControls'], shownIfAny: ['drawControls', 'drawsLost'] },
  { keys: ['drawsLost', 'drawPct'], shownIfAny: ['drawsLost', 'drawPct'] },
  { keys: ['freePositionGoals', 'freePositionShots'], shownIfAny: ['freePositionShots'] },
  { keys: ['clears'], shownIfAny: ['clears', 'clearsFailed'] },
  { keys: ['clearsFailed', 'clearPct'], shownIfAny: ['clearsFailed', 'clearPct'] },
];

export const GOALKEEPER_COLUMNS = [
  'timeInGoal',
  'saves',
  'goalsAllowed',
  'savePct',
  'gaa',
  'shotsFaced',
  'shutouts',
].map((key) => FIGURES[key]);

/** These read the result of sumInfractions, since penalties are events and not counters. */
export const PENALTY_COLUMNS = [
  defineCount('penalties', 'Penalties and cards', 'Pen', (totals) => totals.penalties),
  defineCount('penaltyTime', 'Penalty time', 'PIM', (totals) => totals.penaltySeconds, formatDuration),
];

const FIELD_STAT_KEYS = STATS.filter((stat) => stat.role === 'field').map((stat) => stat.key);

export const hasFieldCounters = (counters) => FIELD_STAT_KEYS.some((key) => counters[key] > 0);

/** Lists the field figures worth a column, given the `totals` of the whole table. */
export function listFieldColumns(totals) {
  const isShown = ({ shownIfAny }) => !shownIfAny || shownIfAny.some((key) => FIGURES[key].getValue(totals) > 0);
  return FIELD_COLUMN_GROUPS.filter(isShown).flatMap((group) => group.keys.map((key) => FIGURES[key]));
}

/** Adds an empty line for each of `playerIds` (null for the Team line) that has none among `lines`. */
function addMissingLines(lines, playerIds) {
  const missingIds = playerIds.filter((playerId) => !lines.some((line) => line.playerId === playerId));
  return [...lines, ...missingIds.map((playerId) => createStatLine({ gameId: lines[0]?.gameId, playerId }))];
}

/**
 * Builds one game's tables, for screens and reports alike. `field` and `goalkeepers` are `{ columns, rows }` as
 * DataTable takes them, or null when they have no row. A player appears in both if their counters call for it.
 * Without `game`, whose score may include empty-net goals, the total's shutout goes by `lines` alone.
 */
export function buildBoxScore({ game, lines, events = [], playersById }) {
  const keptGameIds = findKeptGameIds(lines);
  const infractions = events.filter((event) => sumInfractions([event]).penalties > 0);
  const penalizedPlayerIds = [...new Set(infractions.map((event) => event.playerId))];
  // Every penalty needs a row, so that the rows add up to the total.
  const sortedLines = sortLinesByJersey(addMissingLines(lines, penalizedPlayerIds), playersById);
  const isAbsent = (line) =>
    line.playerId !== null && line.didNotPlay && !hasAnyCounter(line) && !penalizedPlayerIds.includes(line.playerId);
  const shownLines = sortedLines.filter((line) => !isAbsent(line));

  function buildTable(tableLines, columns) {
    if (tableLines.length === 0) return null;
    const formatCells = (totals, rowEvents) =>
      columns.map((column) => column.formatValue({ ...totals, ...sumInfractions(rowEvents) }));
    const rows = tableLines.map((line) => ({
      key: line.id,
      label: formatPlayerLabel(playersById[line.playerId]),
      cells: formatCells(
        computeTotals([line], keptGameIds),
        events.filter((event) => event.playerId === line.playerId),
      ),
    }));
    if (rows.length > 1) {
      const totals = computeTotals(tableLines, keptGameIds);
      const hasShutout = game ? isTeamShutout(game, tableLines) : isShutout(totals);
      const teamTotals = { ...totals, shutouts: hasShutout ? 1 : 0 };
      rows.push({ key: 'total', label: 'Total', isTotal: true, cells: formatCells(teamTotals, events) });
    }
    return { columns, rows };
  }

  const fieldColumns = [
    ...listFieldColumns(computeTotals(lines)),
    ...(penalizedPlayerIds.length > 0 ? PENALTY_COLUMNS : []),
  ];
  const isFieldRow = (line) =>
    line.role === 'field' || hasFieldCounters(line) || penalizedPlayerIds.includes(line.playerId);
  const isGoalkeeperRow = (line) => line.role === 'goalkeeper' || hasGoalkeeperCounters(line);
  return {
    field: buildTable(shownLines.filter(isFieldRow), fieldColumns),
    goalkeepers: buildTable(shownLines.filter(isGoalkeeperRow), GOALKEEPER_COLUMNS),
    absentPlayers: sortedLines.filter(isAbsent).map((line) => playersById[line.playerId]),
  };
}

/** Builds the score-by-period table from a tally of tallyGoalsByPeriod and the `score` that ends each row. */
export function buildPeriodTable({ tally, score, teamLabel, opponentLabel, totalLabel = 'Final' }) {
  const periodColumns = tally.labels.map((label) => ({ key: label, label, abbreviation: label.replace(/^[QHP]/, '') }));
  return {
    columns: [...periodColumns, { key: 'total', label: totalLabel, abbreviation: 'T', isTotal: true }],
    rows: [
      { key: 'us', label: teamLabel, cells: [...tally.us, score.ourScore] },
      { key: 'them', label: opponentLabel, cells: [...tally.them, score.theirScore] },
    ],
  };
}

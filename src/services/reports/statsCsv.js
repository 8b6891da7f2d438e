import { FIGURES } from '../../models/figures';
import { hasScore, NO_SCORE_LABEL, RESULT_LABELS, sortLinesByJersey } from '../../models/game';
import { formatFullName, formatJersey, formatPlayerLabel } from '../../models/player';
import { splitEntryByPlayer } from '../../models/season/gameEntries';
import { computePlayerTotals, computeSeasonTotals } from '../../models/season/seasonTotals';
import { ROLE_LABELS } from '../../models/stats';
import { shareTextFile } from '../exportFiles';
import { BYTE_ORDER_MARK, formatCsvRow } from './csv';
import { formatStatsFileTitle, loadReportedStats } from './reportedStats';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

const GAMES_PER_BATCH = 20;
const MODE_LABELS = { individual: 'Individual', coach: 'Coach' };

const formatBoolean = (value) => (value ? 'Yes' : 'No');

/** A figure that is undefined or was not kept is an empty field, so that spreadsheet averages skip it. */
function getFigureField(figure, totals) {
  const value = figure.getValue(totals);
  if (value === null || totals.kept[figure.key] === null) return null;
  return figure.getFraction ? figure.formatValue(totals) : value;
}

// Each table maps a column's heading to the function that reads its value.

const GAME_COLUMNS = {
  Date: ({ game }) => game.date,
  Season: ({ game }) => game.season,
  Team: ({ team }) => team?.name ?? null,
  Opponent: ({ game }) => game.opponent,
  Venue: ({ game }) => game.venue,
  Mode: ({ game }) => MODE_LABELS[game.mode],
  Result: ({ game }) => (hasScore(game) ? RESULT_LABELS[game.result] : NO_SCORE_LABEL),
  'Our score': ({ game }) => (hasScore(game) ? game.ourScore : null),
  'Their score': ({ game }) => (hasScore(game) ? game.theirScore : null),
  Margin: ({ game }) => (hasScore(game) ? game.ourScore - game.theirScore : null),
  Overtime: ({ game }) => formatBoolean(game.overtime),
  Tiebreak: ({ game }) => formatBoolean(game.tiebreak),
};

// The "#" keeps a jersey as text: a spreadsheet reads both 0 and 00 as the number 0, quoted or not.
const PLAYER_COLUMNS = {
  Jersey: (player) => (player ? formatJersey(player) : null),
  Player: (player) => (player ? formatFullName(player) : formatPlayerLabel(null)),
};

// Time in goal is left to Minutes and Seconds, because a spreadsheet reads 49:40 as hours and minutes.
const STAT_COLUMNS = {
  'Games played': (totals) => totals.gamesPlayed,
  ...Object.fromEntries(
    Object.values(FIGURES)
      .filter((figure) => figure !== FIGURES.timeInGoal)
      .map((figure) => [figure.label, (totals) => getFigureField(figure, totals)]),
  ),
  'Full-game shutouts': (totals) => totals.fullShutouts,
  'Penalties and cards': (totals) => totals.penalties,
  'Penalty seconds': (totals) => totals.penaltySeconds,
};

const LINE_HEADINGS = [...Object.keys(PLAYER_COLUMNS), 'Role', ...Object.keys(STAT_COLUMNS)];

const readColumns = (columns, source) => Object.values(columns).map((getValue) => getValue(source));

/** The Team line has no `player`, and plays no games. */
const readStatColumns = (player, totals) =>
  readColumns(STAT_COLUMNS, player ? totals : { ...totals, gamesPlayed: null });

/** Lists one row per line of `entry`. A game that has only a score gets one row, so that its result is exported. */
function listLineRows({ filter, keptGameIds, playersById, teamsById }, entry) {
  const gameFields = readColumns(GAME_COLUMNS, { game: entry.game, team: teamsById[entry.game.teamId] });
  const playerEntries = filter.playerId ? [entry] : splitEntryByPlayer(entry);
  if (playerEntries.length === 0) return [gameFields.concat(LINE_HEADINGS.map(() => null))];
  return sortLinesByJersey(playerEntries, playersById).map((playerEntry) => {
    const player = playersById[playerEntry.playerId];
    return gameFields.concat(
      readColumns(PLAYER_COLUMNS, player),
      ROLE_LABELS[playerEntry.lines[0]?.role] ?? null,
      readStatColumns(player, computeSeasonTotals([playerEntry], keptGameIds)),
    );
  });
}

function shareCsv(context, title, formattedRows) {
  return shareTextFile(context, { title, extension: 'csv', text: BYTE_ORDER_MARK + formattedRows.join('') });
}

/** Shares one row per player and game within `filter`, oldest game first. */
export async function shareLinesCsv(context, filter) {
  const stats = await loadReportedStats(context, filter);
  const formattedRows = [formatCsvRow([...Object.keys(GAME_COLUMNS), ...LINE_HEADINGS])];
  for (const [index, entry] of stats.entries.entries()) {
    // Many seasons take seconds on a phone, and the screen must stay responsive meanwhile.
    if ((index + 1) % GAMES_PER_BATCH === 0) await yieldToEventLoop();
    formattedRows.push(...listLineRows(stats, entry).map(formatCsvRow));
  }
  await shareCsv(context, formatStatsFileTitle('Lines', stats), formattedRows);
}

/** Shares one row per player within `filter`, followed by their total. */
export async function shareTotalsCsv(context, filter) {
  const stats = await loadReportedStats(context, filter);
  const playerTotals = computePlayerTotals(stats).map(({ key, totals }) => ({ playerId: key, totals }));
  const rows = sortLinesByJersey(playerTotals, stats.playersById).map(({ playerId, totals }) => {
    const player = stats.playersById[playerId];
    return [...readColumns(PLAYER_COLUMNS, player), ...readStatColumns(player, totals)];
  });
  if (rows.length !== 1) rows.push([null, 'Total', ...readColumns(STAT_COLUMNS, stats.totals)]);
  const headings = [...Object.keys(PLAYER_COLUMNS), ...Object.keys(STAT_COLUMNS)];
  await shareCsv(context, formatStatsFileTitle('Totals', stats), [headings, ...rows].map(formatCsvRow));
}

import { computeWinLossRecord, formatWinLossRecord, getOpponentLabel, getResult, hasScore } from '../../../models/game';
import { createDateFormatter, formatShortResult } from '../../../models/season/seasonLabels';

const OPPONENT_COLUMN = { abbreviation: 'Opponent', isText: true, formatCell: getOpponentLabel };
const VENUE_COLUMN = { abbreviation: 'Venue', isText: true, formatCell: (game) => game.venue };
const RESULT_COLUMN = { abbreviation: 'Result', isText: true, formatCell: formatShortResult };
const RECORD_COLUMN = { abbreviation: 'Record', formatCell: (_game, record) => formatWinLossRecord(record) };

/** One row per game of `entries`, oldest first, with the record after it. */
export function buildResultsTable(entries) {
  const hasVenue = entries.some(({ game }) => game.venue);
  const columns = [OPPONENT_COLUMN, hasVenue && VENUE_COLUMN, RESULT_COLUMN, RECORD_COLUMN].filter(Boolean);
  const formatDate = createDateFormatter(entries);
  const record = computeWinLossRecord([]);
  const rows = [];
  for (const { game, isPlayed } of entries) {
    if (isPlayed && hasScore(game)) record[getResult(game)] += 1;
    rows.push({ label: formatDate(game.date), cells: columns.map((column) => column.formatCell(game, record)) });
  }
  return { columns, rows };
}

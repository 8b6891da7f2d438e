import { buildBoxScore, buildPeriodTable } from '../../models/boxScore';
import { getOpponentLabel, hasPartialShutout } from '../../models/game';
import { computeScoreByPeriod } from '../../models/gameEvent';
import { formatJerseyAndName, formatPlayerLabel } from '../../models/player';
import { getTeamLabel } from '../../models/team';
import { markup } from './markup';
import { relabelRows, renderTable } from './pdfTable';

const PARTIAL_SHUTOUT_NOTE = markup`<p class="footnote">A goalkeeper’s shutout covers their own time in goal, not the full game.</p>`;

/** A page has room for first names, which screens omit. */
export const formatLineName = ({ playerId }, playersById) =>
  playerId ? formatJerseyAndName(playersById[playerId]) : formatPlayerLabel(null);

/** Returns null unless the goals among `events` add up to the score. `tableOptions` are passed to renderTable. */
export function renderPeriodTable({ game, team, events }, tableOptions) {
  const tally = computeScoreByPeriod(game, events);
  if (!tally) return null;
  const { columns, rows } = buildPeriodTable({
    tally,
    score: game,
    teamLabel: getTeamLabel(team),
    opponentLabel: getOpponentLabel(game),
  });
  const unabbreviatedColumns = columns.map((column) => ({ ...column, abbreviation: column.label }));
  return renderTable({ columns: unabbreviatedColumns, rows }, { rowHeading: 'Score by period', ...tableOptions });
}

/** `detail` is `{ game, lines, events, playersById }`. `tableOptions` are passed to renderTable. */
export function renderBoxScore(detail, tableOptions) {
  const { field, goalkeepers, absentPlayers } = buildBoxScore(detail);
  const namesByLineId = new Map(detail.lines.map((line) => [line.id, formatLineName(line, detail.playersById)]));
  const renderPlayerTable = (table, headings) =>
    renderTable(relabelRows(table, namesByLineId), { ...headings, hasLegend: true, ...tableOptions });
  const absentNames = absentPlayers.map(formatJerseyAndName).join(', ');
  return [
    renderPlayerTable(field, { title: 'Field', rowHeading: 'Player' }),
    renderPlayerTable(goalkeepers, { title: 'Goalkeepers', rowHeading: 'Goalkeeper' }),
    hasPartialShutout(detail.game, detail.lines) && PARTIAL_SHUTOUT_NOTE,
    absentNames && markup`<p class="footnote"><strong>Did not play:</strong> ${absentNames}</p>`,
  ];
}

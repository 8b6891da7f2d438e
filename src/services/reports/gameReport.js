import { computeTotals } from '../../models/figures';
import { formatScore, hasScore, sortLinesByJersey } from '../../models/game';
import { formatLongDate } from '../../models/localDate';
import { joinParts } from '../../utils/text';
import { buildInfractionTable, buildScoringTable } from './gameEventTables';
import { markup } from './markup';
import { formatLineName, renderBoxScore, renderPeriodTable } from './pdfBoxScore';
import { readImageDataUri, renderPageHeader, sharePdf } from './pdfDocument';
import { listHighlights, renderHighlights } from './pdfHighlights';
import { renderTable } from './pdfTable';
import { formatGameFileTitle, formatMatchup, formatOutcome, loadReportedGame } from './reportedGame';

const PERIOD_TABLE_WIDTH_PT = 290;

const GAME_REPORT_STYLES = markup`
.scoreboard { display: flex; align-items: center; gap: 12pt; padding-top: 8pt; }
.final-score { font-size: 44pt; line-height: 1; white-space: nowrap; }
.outcome { padding: 2pt 9pt 3pt; border: 1pt solid var(--text); border-radius: 10pt; white-space: nowrap; }
.periods { flex: 0 1 ${PERIOD_TABLE_WIDTH_PT}pt; margin-left: auto; }
.note-block { margin-top: 5pt; padding-left: 8pt; border-left: 2pt solid var(--edge); }
`;

const hasNotes = (record) => record.notes.trim() !== '';

function renderScoreboard(detail) {
  const { game } = detail;
  return markup`<div class="scoreboard">
    ${hasScore(game) && markup`<p class="final-score numeric">${formatScore(game)}</p>`}
    <strong class="outcome">${formatOutcome(game)}</strong>
    <div class="periods">${renderPeriodTable(detail, { widthPt: PERIOD_TABLE_WIDTH_PT })}</div>
  </div>`;
}

function renderNotes({ game, lines, playersById }, { includeGameNotes, includeLineNotes }) {
  const notes = [];
  if (includeGameNotes && hasNotes(game)) notes.push({ heading: 'Game', text: game.notes });
  if (includeLineNotes) {
    for (const line of sortLinesByJersey(lines, playersById).filter(hasNotes))
      notes.push({ heading: formatLineName(line, playersById), text: line.notes });
  }
  return notes.map(
    ({ heading, text }, index) => markup`<div class="unsplit">
      ${index === 0 && markup`<h2>Notes</h2>`}
      <div class="note-block"><h3>${heading}</h3><p class="note">${text.trim()}</p></div>
    </div>`,
  );
}

/** Resolves to the kinds of notes that the game's report could include. */
export async function findReportNotes(context, gameId) {
  const { game, lines } = await loadReportedGame(context, gameId);
  return { hasGameNotes: hasNotes(game), hasLineNotes: lines.some(hasNotes) };
}

/** Shares the game's PDF. Notes are omitted unless `noteChoices` sets `includeGameNotes` or `includeLineNotes`. */
export async function shareGameReport(context, gameId, noteChoices = {}) {
  const detail = await loadReportedGame(context, gameId);
  const { game, team, lines, athlete } = detail;
  const body = [
    renderPageHeader({
      eyebrow: joinParts('Game report', game.season),
      title: formatMatchup(detail),
      subtitle: joinParts(athlete && team?.name, formatLongDate(game.date), game.venue),
      imageUri: await readImageDataUri(context, team?.logoUri),
    }),
    renderScoreboard(detail),
    renderHighlights(listHighlights(computeTotals(lines), athlete ? lines[0].role : 'team')),
    renderBoxScore(detail),
    renderTable(buildScoringTable(detail), { title: 'Scoring summary', rowHeading: 'Time left' }),
    renderTable(buildInfractionTable(detail), { title: 'Infractions', rowHeading: 'Time left' }),
    renderNotes(detail, noteChoices),
  ];
  const footer = joinParts(formatMatchup(detail), formatLongDate(game.date));
  await sharePdf(context, { title: formatGameFileTitle(detail), body, footer, styles: GAME_REPORT_STYLES });
}

import { PRINT_BOARD_COLORS } from '../../drawing/boardColors';
import { buildLegendEntries } from '../../drawing/boardLegend';
import { buildStepDrawing } from '../../drawing/stepDrawing';
import { ValidationError } from '../../models/errors';
import { FIELD_TYPES } from '../../models/play/fieldTypes';
import { formatPacketGame } from '../../models/play/packet';
import { formatPlaySummary } from '../../models/play/play';
import { comparePlayersByJersey, formatFullName, POSITION_LABELS } from '../../models/player';
import { playSchema } from '../../models/schemas/playSchema';
import { parseStoredRecord } from '../../models/validation';
import { splitIntoChunks } from '../../utils/collections';
import { joinParts } from '../../utils/text';
import { getPacket } from '../packetService';
import { requireRecord, resolvePlayers } from '../recordLookup';
import { renderDrawing } from './drawingMarkup';
import { markup } from './markup';
import { readImageDataUri, renderPageHeader, sharePdf } from './pdfDocument';

const MAX_NOTE_LINE_COUNT = 8;

const STYLES = markup`
.step-row { display: flex; gap: 2%; padding-top: 9pt; }
.half-field { width: 46%; }
.half-field + .half-field { margin-left: 6%; }
.full-field { width: 32%; }
.step-row h3 { padding-bottom: 2pt; font-size: 10.5pt; }
.step-row .note { padding-top: 3pt; }
.board-legend { display: flex; gap: 10pt; padding-top: 5pt; font-size: 7.5pt; }
.board-legend span { display: flex; align-items: center; gap: 3pt; }
.board-legend svg { width: auto; height: 11pt; }
.roster { display: flex; gap: 4%; }
.roster > div { width: 48%; }
.entry { display: flex; align-items: baseline; gap: 6pt; padding: 2pt 0; border-bottom: 0.5pt solid var(--edge); }
.entry .numeric { flex: none; width: 18pt; font-size: 11pt; }
.entry strong { flex: 1; min-width: 0; overflow-wrap: anywhere; }
`;

function renderLegend() {
  const entries = buildLegendEntries(PRINT_BOARD_COLORS).map(
    ({ label, drawing }) => markup`<span>${renderDrawing(drawing)}${label}</span>`,
  );
  return markup`<div class="board-legend muted">${entries}</div>`;
}

/** Joins the lines of a note that has so many that its step might not fit on one page. */
function formatNote(note) {
  const lines = note.split(/[\r\n]/).filter((line) => line.trim() !== '');
  return lines.length > MAX_NOTE_LINE_COUNT ? joinParts(...lines) : lines.join('\n');
}

function renderStep(field, step) {
  return markup`<div class="${field.isFull ? 'full-field' : 'half-field'}">
    <h3>Step ${step.order + 1}</h3>
    ${renderDrawing(buildStepDrawing(field, step, PRINT_BOARD_COLORS))}
    <p class="note">${formatNote(step.note)}</p>
  </div>`;
}

/** Renders rows of steps that are never split. The heading is part of the first row, so it is never left alone. */
function renderPlay(play, eyebrow) {
  const field = FIELD_TYPES[play.fieldType];
  const columnCount = field.isFull ? 3 : 2;
  const heading = [renderPageHeader({ eyebrow, title: play.name, subtitle: formatPlaySummary(play) }), renderLegend()];
  return splitIntoChunks(play.steps, columnCount).map(
    (steps, rowIndex) => markup`<div class="unsplit">
      ${rowIndex === 0 && heading}
      <div class="step-row">${steps.map((step) => renderStep(field, step))}</div>
    </div>`,
  );
}

function renderCoverEntry(number, title, detail) {
  return markup`<div class="unsplit"><div class="entry">
    <span class="numeric">${number}</span><strong>${title}</strong><span class="muted">${detail}</span>
  </div></div>`;
}

function renderRoster(roster) {
  const entries = roster.map((player) =>
    renderCoverEntry(player.jerseyText, formatFullName(player), POSITION_LABELS[player.position]),
  );
  const rowCount = Math.ceil(entries.length / 2);
  return markup`<h2>Roster</h2>
    <div class="roster"><div>${entries.slice(0, rowCount)}</div><div>${entries.slice(rowCount)}</div></div>`;
}

/** The roster is that of the game's team or, if that has no players, the players in the game. */
async function loadTeamAndRoster({ store }, game) {
  if (!game) return { team: null, roster: [] };
  const { teams, players } = await store.readCollections(['teams', 'players']);
  const team = teams.getById(game.teamId);
  const playerIds = team?.playerIds.length > 0 ? team.playerIds : game.playerIds;
  const roster = Object.values(resolvePlayers(players, playerIds)).filter((player) => !player.deleted);
  return { team, roster: roster.sort(comparePlayersByJersey) };
}

export async function sharePlayPdf(context, playId) {
  const { plays } = await context.store.readCollections(['plays']);
  const play = parseStoredRecord(playSchema, requireRecord(plays, playId, 'play'));
  await sharePdf(context, {
    title: play.name,
    footer: play.name,
    body: markup`${renderPlay(play, 'Play')}`,
    styles: STYLES,
  });
}

export async function sharePacketPdf(context, packetId) {
  const packet = await getPacket(context, packetId);
  if (!packet) throw new ValidationError('This packet no longer exists.');
  const { game, name } = packet;
  const plays = packet.plays.map((play) => parseStoredRecord(playSchema, play));
  const { team, roster } = await loadTeamAndRoster(context, game);

  const header = renderPageHeader({
    eyebrow: joinParts(team?.name, 'Game-day packet'),
    title: name,
    subtitle: game && joinParts(formatPacketGame(game), game.venue),
    imageUri: await readImageDataUri(context, team?.logoUri),
  });
  const body = markup`${header}
    ${roster.length > 0 && renderRoster(roster)}
    <h2>Plays</h2>
    ${plays.map((play, index) => renderCoverEntry(index + 1, play.name, formatPlaySummary(play)))}
    ${plays.map((play, index) => markup`<div class="new-page">${renderPlay(play, `Play ${index + 1} of ${plays.length}`)}</div>`)}`;
  await sharePdf(context, { title: name, footer: name, body, styles: STYLES });
}

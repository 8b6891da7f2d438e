import { formatWinLossRecord } from '../../models/game';
import { formatLongDate } from '../../models/localDate';
import { formatJerseyAndName, formatJerseyAndPosition, getDefaultRole } from '../../models/player';
import { buildPlayerLeaders } from '../../models/season/leaders';
import { describeStats } from '../../models/season/seasonLabels';
import { buildCareer, buildGameLog, buildStatSheet } from '../../models/season/seasonTables';
import { formatCount, joinParts } from '../../utils/text';
import { markup } from './markup';
import { readImageDataUri, renderPageHeader, sharePdf } from './pdfDocument';
import { listHighlights, renderHighlights } from './pdfHighlights';
import { relabelRows, renderTable } from './pdfTable';
import { formatStatsFileTitle, getDuplicateWarning, loadReportedStats } from './reportedStats';

const MAX_PORTRAIT_COLUMN_COUNT = 19;
const TABLE_SIZES = { portrait: {}, landscape: { widthPt: 720, blockLineCount: 22 } };
const LEADERBOARD_KEYS = ['points', 'goals', 'assists', 'groundBalls'];
const LEADER_COUNT = 3;

const STAT_SHEET_STYLES = markup`
.leaders { display: flex; gap: 12pt; font-size: 8.5pt; }
.leaders > div { flex: 1; min-width: 0; max-width: 33%; }
.leaders h3 { margin-bottom: 2pt; border-bottom: 1pt solid var(--text); color: var(--muted); font-size: 0.9em; }
.leaders p { display: flex; justify-content: space-between; gap: 6pt; }
.leaders strong { flex: none; }
`;

function renderLeaderboard({ title, rows }) {
  const leaders = rows.slice(0, LEADER_COUNT);
  const tiedCount = rows.slice(LEADER_COUNT).filter((row) => row.rank === leaders.at(-1).rank).length;
  return markup`<div>
    <h3>${title}</h3>
    ${leaders.map(({ label, text }) => markup`<p><span>${label}</span> <strong>${text}</strong></p>`)}
    ${tiedCount > 0 && markup`<p class="muted">${tiedCount} more with ${leaders.at(-1).text}</p>`}
  </div>`;
}

function renderLeaders(stats) {
  if (Object.keys(stats.playersById).length <= LEADER_COUNT) return null;
  const leaderboards = buildPlayerLeaders(stats).filter(({ key }) => LEADERBOARD_KEYS.includes(key));
  if (leaderboards.length === 0) return null;
  return markup`<div class="unsplit"><h2>Leaders</h2><div class="leaders">${leaderboards.map(renderLeaderboard)}</div></div>`;
}

const getMainRole = ({ player, totals }) => (totals.roles.length === 1 ? totals.roles[0] : getDefaultRole(player));

/** Lists the tables of `buildTables(stats)`. A goalkeeper's own sheet starts with goalkeeping. */
function listRoleSections(stats, buildTables, { rowHeading, titleSuffix = '', labelsByKey = new Map() }) {
  const { field, goalkeepers } = buildTables(stats);
  const sections = [
    { table: relabelRows(field, labelsByKey), rowHeading, title: `Field${titleSuffix}` },
    { table: relabelRows(goalkeepers, labelsByKey), rowHeading, title: `Goalkeeping${titleSuffix}` },
  ].filter((section) => section.table);
  return stats.player && getMainRole(stats) === 'goalkeeper' ? sections.reverse() : sections;
}

/** The first tables: a player's seasons, or every player's totals. */
function listTotalSections(stats) {
  if (stats.player) return listRoleSections(stats, buildCareer, { rowHeading: 'Season' });
  const labelsByKey = new Map(
    Object.values(stats.playersById).map((player) => [player.id, formatJerseyAndName(player)]),
  );
  return listRoleSections(stats, buildStatSheet, { rowHeading: 'Player', labelsByKey });
}

/** A team's many seasons are listed by season, since their games would fill dozens of pages. */
function listHistorySections(stats) {
  const hasSeveralSeasons = new Set(stats.entries.map((entry) => entry.game.season)).size > 1;
  if (stats.player || !hasSeveralSeasons)
    return listRoleSections(stats, buildGameLog, { rowHeading: 'Game', titleSuffix: ' by game' });
  const labelsByKey = new Map([['total', 'Total']]);
  return listRoleSections(stats, buildCareer, { rowHeading: 'Season', titleSuffix: ' by season', labelsByKey });
}

function listSheetHighlights({ player, totals }) {
  if (player) return listHighlights(totals, getMainRole({ player, totals }));
  return [
    { label: 'Record', value: formatWinLossRecord(totals.record) },
    { label: 'Goals for', value: totals.record.goalsFor },
    { label: 'Goals against', value: totals.record.goalsAgainst },
    ...listHighlights(totals, 'team'),
  ];
}

async function renderSheetHeader(context, stats) {
  const { player, team, entries, totals } = stats;
  const { title, subtitle } = describeStats(stats);
  const coverage = `${formatCount(totals.gamesPlayed, 'game')} through ${formatLongDate(entries.at(-1).game.date)}`;
  return renderPageHeader({
    eyebrow: joinParts('Stat sheet', subtitle),
    title,
    subtitle: joinParts(player && formatJerseyAndPosition(player), coverage),
    imageUri: await readImageDataUri(context, team?.logoUri),
  });
}

/** Shares the PDF of the stats within `filter`. */
export async function shareStatSheet(context, filter) {
  const stats = await loadReportedStats(context, filter);
  const totalSections = listTotalSections(stats);
  const isWide = totalSections.some(({ table }) => table.columns.length > MAX_PORTRAIT_COLUMN_COUNT);
  const orientation = isWide ? 'landscape' : 'portrait';
  const renderSection = ({ table, ...options }) => renderTable(table, { ...options, ...TABLE_SIZES[orientation] });
  const warning = getDuplicateWarning(stats);
  const body = [
    await renderSheetHeader(context, stats),
    renderHighlights(listSheetHighlights(stats)),
    warning && markup`<p class="footnote"><strong>${warning}</strong></p>`,
    totalSections.map((section) => renderSection({ ...section, hasLegend: true })),
    renderLeaders(stats),
    listHistorySections(stats).map(renderSection),
  ];
  const { title, subtitle } = describeStats(stats);
  await sharePdf(context, {
    title: formatStatsFileTitle('Stat sheet', stats),
    body,
    styles: STAT_SHEET_STYLES,
    footer: joinParts(title, subtitle),
    orientation,
  });
}

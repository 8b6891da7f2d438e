import { formatLongDate } from '../../models/localDate';
import { formatJerseyAndPosition } from '../../models/player';
import { buildPlayerLeaders } from '../../models/season/leaders';
import { describeStats } from '../../models/season/seasonLabels';
import { buildCareer, buildGameLog } from '../../models/season/seasonTables';
import { formatCount, joinParts } from '../../utils/text';
import { markup } from './markup';
import { readImageDataUri, renderPageHeader, sharePdf } from './pdfDocument';
import { listStatsHighlights, renderHighlights } from './pdfHighlights';
import { LEADER_STYLES, renderLeaderboardRow } from './pdfLeaders';
import { renderTable } from './pdfTable';
import { formatStatsFileTitle, loadReportedStats, renderDuplicateWarning } from './reportedStats';
import { listRoleSections, listTotalSections } from './statSections';

const MAX_PORTRAIT_COLUMN_COUNT = 19;
const TABLE_SIZES = { portrait: {}, landscape: { widthPt: 720, blockLineCount: 22 } };
const LEADERBOARD_KEYS = ['points', 'goals', 'assists', 'groundBalls'];
const LEADER_COUNT = 3;

function renderLeaders(stats) {
  if (Object.keys(stats.playersById).length <= LEADER_COUNT) return null;
  const leaderboards = buildPlayerLeaders(stats).filter(({ key }) => LEADERBOARD_KEYS.includes(key));
  if (leaderboards.length === 0) return null;
  return markup`<div class="unsplit"><h2>Leaders</h2>${renderLeaderboardRow(leaderboards, { leaderCount: LEADER_COUNT })}</div>`;
}

/** A team's many seasons are listed by season, since their games would fill dozens of pages. */
function listHistorySections(stats) {
  const hasSeveralSeasons = new Set(stats.entries.map((entry) => entry.game.season)).size > 1;
  if (stats.player || !hasSeveralSeasons)
    return listRoleSections(stats, buildGameLog, { rowHeading: 'Game', titleSuffix: ' by game' });
  const labelsByKey = new Map([['total', 'Total']]);
  return listRoleSections(stats, buildCareer, { rowHeading: 'Season', titleSuffix: ' by season', labelsByKey });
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
  const body = [
    await renderSheetHeader(context, stats),
    renderHighlights(listStatsHighlights(stats)),
    renderDuplicateWarning(stats),
    totalSections.map((section) => renderSection({ ...section, hasLegend: true })),
    renderLeaders(stats),
    listHistorySections(stats).map(renderSection),
  ];
  const { title, subtitle } = describeStats(stats);
  await sharePdf(context, {
    title: formatStatsFileTitle('Stat sheet', stats),
    body,
    styles: LEADER_STYLES,
    footer: joinParts(title, subtitle),
    orientation,
  });
}

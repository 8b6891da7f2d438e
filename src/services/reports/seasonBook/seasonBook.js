import { buildPlayerLeaders } from '../../../models/season/leaders';
import { describeStats } from '../../../models/season/seasonLabels';
import { buildGameLog } from '../../../models/season/seasonTables';
import { buildTrendCharts } from '../../../models/season/trends';
import { groupBy, splitIntoChunks } from '../../../utils/collections';
import { joinParts } from '../../../utils/text';
import { markup } from '../markup';
import { isTrend, renderChart } from '../pdfChart';
import { sharePdf } from '../pdfDocument';
import { listStatsHighlights, renderHighlights } from '../pdfHighlights';
import { renderLeaderboardRow } from '../pdfLeaders';
import { renderTable } from '../pdfTable';
import { formatStatsFileTitle, loadReportedStats, renderDuplicateWarning } from '../reportedStats';
import { listRoleSections, listTotalSections } from '../statSections';
import { renderBoxScores } from './bookBoxScores';
import { renderCover } from './bookCover';
import { SEASON_BOOK_STYLES } from './bookStyles';
import { buildResultsTable } from './resultsTable';

const LEADERBOARDS_PER_ROW = 3;
const LEADER_COUNT = 5;

/** A chapter without `blocks` is omitted. Unless it `startsPage`, it shares the previous page if all of it fits there. */
function renderChapter(title, blocks, { startsPage = false } = {}) {
  if (blocks.length === 0) return null;
  return markup`<section class="${startsPage ? 'new-page' : 'unsplit'}">
    <h2 class="chapter-title numeric">${title}</h2>${blocks}
  </section>`;
}

const renderCharts = (charts) => charts.filter(isTrend).map((chart) => renderChart(chart, { fontSizePt: 7 }));

function renderResults(stats) {
  const table = renderTable(buildResultsTable(stats.entries), {
    title: 'Results',
    rowHeading: 'Date',
    maxFontSizePt: 9.5,
  });
  return [
    renderHighlights(listStatsHighlights(stats)),
    renderDuplicateWarning(stats),
    markup`<div class="results">${table}</div>`,
  ];
}

function renderLeaders(stats) {
  if (Object.keys(stats.playersById).length < 2) return [];
  const leaderboards = buildPlayerLeaders(stats).filter(({ rows }) => rows.length > 0);
  return splitIntoChunks(leaderboards, LEADERBOARDS_PER_ROW).map(
    (row) => markup`<div class="unsplit">${renderLeaderboardRow(row, { leaderCount: LEADER_COUNT })}</div>`,
  );
}

const renderSections = (sections) =>
  sections.map(({ table, ...options }) => renderTable(table, { ...options, hasLegend: true }));

/** Oldest first, like the rest of the book. */
const buildChronologicalLog = (stats) => buildGameLog({ ...stats, entries: [...stats.entries].reverse() });

/** One player's box score is a single row, so their games share a table. */
function renderPlayerChapters(stats, trendsChapter) {
  const sections = listRoleSections(stats, buildChronologicalLog, { rowHeading: 'Game' });
  return [renderChapter('Game by game', renderSections(sections)), trendsChapter];
}

async function renderTeamChapters(context, stats, trendsChapter) {
  return [
    renderChapter('Leaders', renderLeaders(stats)),
    trendsChapter,
    renderChapter('Player totals', renderSections(listTotalSections(stats))),
    renderChapter('Box scores', await renderBoxScores(context, stats), { startsPage: true }),
  ];
}

/**
 * Lists the books within `requestedFilter` as `{ filter, title, subtitle }`, latest first: one for each season of the filtered
 * player, or else of each team.
 */
export async function listSeasonBooks(context, requestedFilter) {
  const { filter, entries, teamsById, playersById } = await loadReportedStats(context, requestedFilter);
  const getBookFilter = ({ game }) => ({
    ...filter,
    season: game.season,
    teamId: filter.playerId ? filter.teamId : game.teamId,
  });
  const entriesByBook = groupBy([...entries].reverse(), (entry) => JSON.stringify(getBookFilter(entry)));
  return [...entriesByBook.values()].map(([latestEntry]) => {
    const bookFilter = getBookFilter(latestEntry);
    const subject = {
      filter: bookFilter,
      team: teamsById[bookFilter.teamId],
      player: playersById[bookFilter.playerId],
    };
    return { filter: bookFilter, ...describeStats(subject) };
  });
}

/** Shares the PDF of the season within `filter`, which comes from listSeasonBooks. */
export async function shareSeasonBook(context, filter) {
  const stats = await loadReportedStats(context, filter);
  const charts = buildTrendCharts(stats);
  const marginBlocks = renderCharts(charts.filter((chart) => chart.key === 'margin'));
  const trendsChapter = renderChapter('Trends', renderCharts(charts.filter((chart) => chart.key !== 'margin')));
  const body = [
    await renderCover(context, stats),
    renderChapter('The season', [renderResults(stats), marginBlocks], { startsPage: true }),
    stats.player ? renderPlayerChapters(stats, trendsChapter) : await renderTeamChapters(context, stats, trendsChapter),
  ];
  const { title, subtitle } = describeStats(stats);
  await sharePdf(context, {
    title: formatStatsFileTitle('Season book', stats),
    body,
    styles: SEASON_BOOK_STYLES,
    footer: joinParts(title, subtitle),
    hasFirstPageFooter: false,
  });
}

import { getOpponentLabel, hasScore } from '../../../models/game';
import { formatLongDate, getYear } from '../../../models/localDate';
import { formatFullName, formatJersey, HAND_LABELS, POSITION_LABELS } from '../../../models/player';
import { formatShortResult } from '../../../models/season/seasonLabels';
import { formatCount, joinParts } from '../../../utils/text';
import { getOwnerAwards } from '../../awardService';
import { markup } from '../markup';
import { renderChart } from '../pdfChart';
import { BRAND, readImageDataUri, sharePdf } from '../pdfDocument';
import { renderHero, renderHeroFacts, renderHeroTitle } from '../pdfHero';
import { listStatsHighlights, renderHighlights } from '../pdfHighlights';
import { renderTable } from '../pdfTable';
import { formatDateRange, loadReportedStats, renderDuplicateWarning } from '../reportedStats';
import { buildRecentTrend, buildSeasonTable, describeOtherRole, listBestGames, listEntryTeams } from './sheetContent';
import { RECRUITING_SHEET_STYLES, SPACING_STYLES } from './sheetStyles';

const BEST_GAME_COUNT = 5;
const AWARD_LINE_LENGTH = 44;
/** The rows of the season table and the lines of the awards may add up to this many. */
const MAX_SHARED_LINE_COUNT = 12;
/** A sheet with more table rows, footnotes and list lines than this fits its page only with compact spacing. */
const MAX_REGULAR_LINE_COUNT = 9;

function renderHeader({ player, entries, teamsById }, photoUri) {
  const [latestTeam] = listEntryTeams(entries, teamsById);
  const facts = [
    { label: 'Position', value: POSITION_LABELS[player.position] },
    { label: 'Hand', value: HAND_LABELS[player.hand] },
    { label: 'Jersey', value: formatJersey(player) },
  ];
  return renderHero(markup`
    ${photoUri && markup`<img class="portrait" src="${photoUri}" alt="">`}
    <div class="identity">
      <p class="eyebrow single-line">${joinParts('Lacrosse', latestTeam?.name)}</p>
      ${renderHeroTitle(formatFullName(player), { fullSizeLength: 17, maxFontSizePt: 40, minFontSizePt: 20 })}
      ${renderHeroFacts(facts.filter((fact) => fact.value))}
    </div>`);
}

function renderBestGame({ game, text }) {
  return markup`<p>
    <span class="single-line">vs ${getOpponentLabel(game)}</span>
    <span class="muted">${joinParts(formatLongDate(game.date), hasScore(game) && formatShortResult(game))}</span>
    <strong>${text}</strong>
  </p>`;
}

const countAwardLines = (award) => (award.title.length > AWARD_LINE_LENGTH ? 2 : 1);

function renderAward(award) {
  const titleClass = countAwardLines(award) > 1 ? 'two-lines' : 'single-line';
  return markup`<p><strong class="${titleClass}">${award.title}</strong> <span class="muted">${getYear(award.date)}</span></p>`;
}

function selectFittingAwards(awards, maxLineCount) {
  let lineCount = 0;
  return awards.filter((award) => {
    lineCount += countAwardLines(award);
    return lineCount <= maxLineCount;
  });
}

/** Renders the first of `awards` within `maxLineCount` lines, the last of which counts any that are omitted. */
function renderAwards(awards, maxLineCount) {
  if (selectFittingAwards(awards, maxLineCount).length === awards.length) return awards.map(renderAward);
  const shownAwards = selectFittingAwards(awards, maxLineCount - 1);
  const omittedText = formatCount(awards.length - shownAwards.length, 'more award');
  return [...shownAwards.map(renderAward), markup`<p class="muted">And ${omittedText}</p>`];
}

const renderList = (title, items) => items.length > 0 && markup`<section><h2>${title}</h2>${items}</section>`;

function listFootnotes(stats) {
  const otherRole = describeOtherRole(stats);
  return [
    otherRole && markup`<p class="footnote"><strong>${otherRole.label}:</strong> ${otherRole.text}</p>`,
    renderDuplicateWarning(stats),
  ].filter(Boolean);
}

function getSpacingStyles({ rowCount, footnotes, awards }) {
  const awardLineCount = awards.reduce((sum, award) => sum + countAwardLines(award), 0);
  const lineCount = rowCount + footnotes.length + Math.max(BEST_GAME_COUNT, awardLineCount);
  return lineCount <= MAX_REGULAR_LINE_COUNT ? SPACING_STYLES.regular : SPACING_STYLES.compact;
}

/** Shares a one-page PDF of the player's career. */
export async function shareRecruitingSheet(context, playerId) {
  const stats = await loadReportedStats(context, { playerId });
  const { awards } = await getOwnerAwards(context, { ownerType: 'player', ownerId: playerId });
  const seasonTable = buildSeasonTable(stats);
  const rowCount = seasonTable?.rows.length ?? 0;
  const footnotes = listFootnotes(stats);
  const trend = buildRecentTrend(stats);

  const body = markup`
    ${renderHeader(stats, await readImageDataUri(context, stats.player.photoUri))}
    <h2>Career</h2>
    ${renderHighlights([{ label: 'Games', value: stats.totals.gamesPlayed }, ...listStatsHighlights(stats)])}
    ${renderTable(seasonTable, { title: 'By season', rowHeading: 'Season', hasLegend: true })}
    ${footnotes}
    ${trend && renderChart(trend, { fontSizePt: 8 })}
    <div class="lists">
      ${renderList('Best games', listBestGames(stats, BEST_GAME_COUNT).map(renderBestGame))}
      ${renderList('Awards', renderAwards(awards, MAX_SHARED_LINE_COUNT - rowCount))}
    </div>
    <footer><p class="muted">Games recorded ${formatDateRange(stats)}</p>${BRAND}</footer>`;
  await sharePdf(context, {
    title: `Recruiting sheet ${formatFullName(stats.player)}`,
    body,
    styles: [RECRUITING_SHEET_STYLES, getSpacingStyles({ rowCount, footnotes, awards })],
    hasFirstPageFooter: false,
  });
}

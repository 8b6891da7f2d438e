import { getOpponentLabel, hasScore, NO_SCORE_LABEL } from '../../../models/game';
import { formatLongDate } from '../../../models/localDate';
import { formatShortResult } from '../../../models/season/seasonLabels';
import { splitIntoChunks } from '../../../utils/collections';
import { joinParts } from '../../../utils/text';
import { markup } from '../markup';
import { renderBoxScore, renderPeriodTable } from '../pdfBoxScore';
import { yieldToEventLoop } from '../../../utils/yieldToEventLoop';

const GAMES_PER_BATCH = 8;
const PERIOD_TABLE_OPTIONS = { rowHeading: '', widthPt: 220, maxFontSizePt: 7.5 };
const PLAYER_TABLE_OPTIONS = { title: null, hasLegend: false, maxFontSizePt: 7.5, blockLineCount: 50 };

/** The lines and infractions come from `entry`, so that a game logged twice shows what Stats counts. */
function renderGame({ game, lines, infractions }, events, { playersById, teamsById }) {
  const periodTable = renderPeriodTable({ game, team: teamsById[game.teamId], events }, PERIOD_TABLE_OPTIONS);
  return markup`<div class="game unsplit">
    <div class="game-header">
      ${hasScore(game) && markup`<p class="numeric">${formatShortResult(game)}</p>`}
      <div class="game-titles">
        <h3>vs ${getOpponentLabel(game)}</h3>
        <p class="muted">${joinParts(formatLongDate(game.date), game.venue, !hasScore(game) && NO_SCORE_LABEL)}</p>
      </div>
      ${periodTable && markup`<div class="game-periods">${periodTable}</div>`}
    </div>
    ${renderBoxScore({ game, lines, events: infractions, playersById }, PLAYER_TABLE_OPTIONS)}
    ${lines.length === 0 && markup`<p class="footnote muted">No player stats were recorded.</p>`}
  </div>`;
}

/** Resolves to one block per game of `stats`, oldest first. */
export async function renderBoxScores({ store }, stats) {
  const { gameEvents } = await store.readCollections(['gameEvents']);
  const blocks = [];
  for (const entries of splitIntoChunks(stats.entries, GAMES_PER_BATCH)) {
    await yieldToEventLoop();
    blocks.push(...entries.map((entry) => renderGame(entry, gameEvents.listBy('gameId', entry.game.id), stats)));
  }
  return blocks;
}

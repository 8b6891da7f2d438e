import { formatJerseyAndName, POSITION_LABELS } from '../../models/player';
import { computeGroupTotals } from '../../models/season/seasonTotals';
import { formatCount, joinParts } from '../../utils/text';
import { getDuplicateWarning, loadReportedStats } from './reportedStats';
import { describeTotals, joinParagraphs } from './summaryText';

const describeGames = (label, totals) => [
  joinParts(label, formatCount(totals.gamesPlayed, 'game')),
  ...describeTotals(totals),
];

/** Shares plain text about the player of `filter`: the latest season, and the career if there are earlier ones. */
export async function sharePlayerSummary(context, filter) {
  const stats = await loadReportedStats(context, filter);
  const { player, team, entries, keptGameIds, totals } = stats;
  const seasons = computeGroupTotals(entries, keptGameIds, (entry) => entry.game.season);
  const latestSeason = seasons.find(({ key }) => key === entries.at(-1).game.season);
  const summary = joinParagraphs([
    [joinParts(formatJerseyAndName(player), POSITION_LABELS[player.position], team?.name)],
    describeGames(latestSeason.key, latestSeason.totals),
    seasons.length > 1 ? describeGames('Career', totals) : [],
    [getDuplicateWarning(stats)],
  ]);
  await context.device.sharing.shareText(summary);
}

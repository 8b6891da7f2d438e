import { ValidationError } from '../../models/errors';
import { formatLongDate } from '../../models/localDate';
import { getDefaultRole } from '../../models/player';
import { describeStats } from '../../models/season/seasonLabels';
import { formatCount } from '../../utils/text';
import { getStats } from '../statsService';
import { markup } from './markup';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

/** Resolves to the result of getStats, which must hold at least one game. */
export async function loadReportedStats(context, filter) {
  // The button's progress indicator must be painted before the totals block the thread.
  await yieldToEventLoop();
  const stats = await getStats(context, filter);
  if (stats.entries.length === 0) throw new ValidationError('There are no stats to share yet. Save a game first.');
  return stats;
}

/** "Stat sheet Spring 2027 Riverside Hawks". The name comes last, so that a long one cannot truncate the rest. */
export const formatStatsFileTitle = (prefix, stats) =>
  `${prefix} ${stats.filter.season ?? ''} ${describeStats(stats).title}`;

/** "Mar 6, 2027 – May 22, 2027", or one date if every game of `stats` was on that day. */
export function formatDateRange({ entries }) {
  const [firstDate, lastDate] = [entries[0], entries.at(-1)].map((entry) => formatLongDate(entry.game.date));
  return firstDate === lastDate ? firstDate : `${firstDate} – ${lastDate}`;
}

/** Returns a warning if `stats` may count a match twice, otherwise null. */
export function getDuplicateWarning({ duplicates }) {
  const duplicateCount = duplicates.filter((duplicate) => duplicate.needsReview).length;
  if (duplicateCount === 0) return null;
  return `${formatCount(duplicateCount, 'game was', 'games were')} logged in both Game and Coach and may be counted twice.`;
}

export function renderDuplicateWarning(stats) {
  const warning = getDuplicateWarning(stats);
  return warning && markup`<p class="footnote"><strong>${warning}</strong></p>`;
}

/** The only role that the player of `stats` has played, otherwise that of their position. */
export const getMainRole = ({ player, totals }) =>
  totals.roles.length === 1 ? totals.roles[0] : getDefaultRole(player);

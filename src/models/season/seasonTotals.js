import { groupBy } from '../../utils/collections';
import { formatCount } from '../../utils/text';
import { computeTotals, FIGURES } from '../figures';
import { computeWinLossRecord } from '../game';
import { sumInfractions } from '../gameEvent';
import { splitEntryByPlayer } from './gameEntries';

/** "3", or "3 (1 full game)" where some were not whole games. */
const formatShutouts = ({ shutouts, fullShutouts }) =>
  shutouts === fullShutouts ? String(shutouts) : `${shutouts} (${formatCount(fullShutouts, 'full game')})`;

export const SEASON_SHUTOUTS_FIGURE = { ...FIGURES.shutouts, formatValue: formatShutouts };

/** Sums `entries` into the totals that FIGURES read, with games played, the record, penalties and the roles played. */
export function computeSeasonTotals(entries, keptGameIds) {
  const lines = entries.flatMap((entry) => entry.lines);
  const playedGames = entries.filter((entry) => entry.isPlayed).map((entry) => entry.game);
  const infractions = entries.flatMap((entry) => entry.infractions);
  return Object.assign(computeTotals(lines, keptGameIds), sumInfractions(infractions), {
    gamesPlayed: playedGames.length,
    record: computeWinLossRecord(playedGames),
    shutouts: entries.filter((entry) => entry.isShutout).length,
    fullShutouts: entries.filter((entry) => entry.isFullShutout).length,
    roles: [...new Set(lines.map((line) => line.role))],
  });
}

/** Lists `{ key, totals }` for each distinct `getKey(entry)`, in order of first appearance. */
export function computeGroupTotals(entries, keptGameIds, getKey) {
  return [...groupBy(entries, getKey)].map(([key, group]) => ({
    key,
    totals: computeSeasonTotals(group, keptGameIds),
  }));
}

/** Lists `{ key, totals }` per player of `stats`. The key is the player's id, or null for the Team line. */
export function computePlayerTotals({ filter, entries, keptGameIds }) {
  const playerEntries = filter.playerId ? entries : entries.flatMap(splitEntryByPlayer);
  return computeGroupTotals(playerEntries, keptGameIds, (entry) => entry.playerId);
}

import { comparePlayersByJersey, formatJersey, formatPlayerLabel } from '../../models/player';

/** "#22 Miles Grant". Reports have room for the first name, which screens omit. Null is the Team line. */
export function formatReportName(player) {
  if (!player) return formatPlayerLabel(player);
  return [formatJersey(player), player.firstName, player.lastName].filter(Boolean).join(' ');
}

/** Orders rows by their `player`, with the Team line, which has none, last. */
export function compareRowsByJersey(left, right) {
  if (left.player && right.player) return comparePlayersByJersey(left.player, right.player);
  return left.player ? -1 : 1;
}

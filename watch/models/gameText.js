import { getResult, hasScore, NO_SCORE_LABEL, RESULT_LABELS } from '../../src/models/game';
import { formatPlayerLabel } from '../../src/models/player';

export const MODE_LABELS = { individual: 'Individual', coach: 'Coach game' };

/** The opponent is optional, so a game falls back to the name of its `player` or its mode. */
export const getGameTitle = (game, player) =>
  game.opponent || (player ? formatPlayerLabel(player) : MODE_LABELS[game.mode]);

export function getGameStatusLabel(game) {
  if (game.status === 'draft') return 'Draft';
  return hasScore(game) ? RESULT_LABELS[getResult(game)] : NO_SCORE_LABEL;
}

import { ValidationError } from '../../models/errors';
import { getOpponentLabel, hasScore, NO_SCORE_LABEL, RESULT_LABELS } from '../../models/game';
import { formatFullName } from '../../models/player';
import { joinParts } from '../../utils/text';
import { getGameDetail } from '../gameService';

/** Resolves to the result of getGameDetail, plus `athlete`: the player of an individual game, otherwise null. */
export async function loadReportedGame(context, gameId) {
  const detail = await getGameDetail(context, gameId);
  if (!detail) throw new ValidationError('This game no longer exists.');
  const { game, lines, playersById } = detail;
  if (game.status === 'draft') throw new ValidationError('This game is still a draft. Save it first.');
  const athlete = game.mode === 'individual' && lines.length === 1 ? playersById[lines[0].playerId] : null;
  return { ...detail, athlete };
}

/** "Riverside Hawks vs Northgate", with the athlete's name in an individual game. */
export function formatMatchup({ game, team, athlete }) {
  const ourName = athlete ? formatFullName(athlete) : (team?.name ?? '');
  return `${ourName} vs ${getOpponentLabel(game)}`.trim();
}

/** The date comes first, so that files sort by date and a long name cannot truncate it. */
export const formatGameFileTitle = (detail) => `${detail.game.date} ${formatMatchup(detail)}`;

/** "Win", "Loss · Overtime" or "No score yet". */
export function formatOutcome(game) {
  if (!hasScore(game)) return NO_SCORE_LABEL;
  return joinParts(RESULT_LABELS[game.result], game.overtime && 'Overtime', game.tiebreak && 'Tiebreak');
}

import { getResult, hasScore, NO_SCORE_LABEL, RESULT_LABELS } from '../../models/game';

const RESULT_TONES = { win: 'success', loss: 'danger', tie: 'neutral' };

/** Returns the Badge props for a draft, a game with no score, or its result. */
export function getStatusBadge(game) {
  if (game.status === 'draft') return { label: 'Draft', tone: 'info' };
  if (!hasScore(game)) return { label: NO_SCORE_LABEL, tone: 'neutral' };
  const result = getResult(game);
  return { label: RESULT_LABELS[result], tone: RESULT_TONES[result] };
}

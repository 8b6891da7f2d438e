import { Notice } from '../../../components/ui/Notice';
import { useGameSessions } from '../../../hooks/queries/useLiveSessions';
import { formatScore } from '../../../models/game';
import { formatSessionStage, isApplied } from '../../../models/live/liveSession';

/** Explains why the saved figures differ from the live score that the game's list row shows. */
export function LiveScoreNotice({ gameId }) {
  const session = useGameSessions(gameId).data?.findLast((candidate) => !isApplied(candidate));
  if (!session) return null;
  const message = `Live ${formatScore(session)} · ${formatSessionStage(session)} · not yet in match stats`;
  return <Notice tone="warning" icon="live" message={message} />;
}

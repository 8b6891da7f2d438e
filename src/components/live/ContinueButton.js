import { useNavigation } from '@react-navigation/native';
import { useServiceContext } from '../../context/ServiceContext';
import { useGameSessions } from '../../hooks/queries/useLiveSessions';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatScore } from '../../models/game';
import { isApplied } from '../../models/live/liveSession';
import { continueSession } from '../../services/live/liveSessionService';
import { Button } from '../ui/Button';

/** Starts a session from where the game's last one stopped. Renders nothing unless all its sessions are applied. */
export function ContinueButton({ gameId }) {
  const context = useServiceContext();
  const navigation = useNavigation();
  const { data: sessions = [] } = useGameSessions(gameId);
  const lastSession = sessions.at(-1);

  const [continueScoring] = useAsyncAction(async (previousId) => {
    const session = await continueSession(context, previousId);
    navigation.replace('LiveScoring', { sessionId: session.id, gameId });
  });

  if (!lastSession || !sessions.every(isApplied)) return null;
  return (
    <Button
      icon="live"
      label={`Continue from ${formatScore(lastSession)}`}
      onPress={() => continueScoring(lastSession.id)}
    />
  );
}

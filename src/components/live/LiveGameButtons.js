import { useNavigation } from '@react-navigation/native';
import { useGameSessions } from '../../hooks/queries/useLiveSessions';
import { findOpenSession } from '../../models/live/liveSession';
import { RecoveryMessage } from '../layout/RecoveryPanel';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';

/** Start or Resume, and Live history, for a game's detail. */
export function LiveGameButtons({ gameId }) {
  const navigation = useNavigation();
  const { data: sessions = [], error, refetch } = useGameSessions(gameId);
  if (error) return <RecoveryMessage title="Live history could not be loaded" error={error} onRetry={refetch} />;
  const openSession = findOpenSession(sessions);

  return (
    <Columns>
      {openSession ? (
        <Button
          icon="live"
          label="Resume Live"
          accessibleName="Resume Live Scoring"
          onPress={() => navigation.navigate('LiveScoring', { sessionId: openSession.id, gameId })}
        />
      ) : (
        <Button
          variant="secondary"
          icon="live"
          label={sessions.length > 0 ? 'Live Scoring' : 'Start Live Scoring'}
          accessibleName="Start Live Scoring"
          onPress={() => navigation.navigate('LiveSetup', { gameId })}
        />
      )}
      {sessions.length > 0 && (
        <Button
          variant="secondary"
          icon="history"
          label="Live history"
          onPress={() => navigation.navigate('LiveHistory', { gameId })}
        />
      )}
    </Columns>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useOpenSessions } from '../../hooks/queries/useLiveSessions';
import { OpenSessionCard } from './OpenSessionCard';

/** Puts the most recently used open session, of either mode, one tap away. */
export function ResumeLiveNotice() {
  const navigation = useNavigation();
  const { data, error } = useOpenSessions();
  if (error || !data?.length) return null;
  const [{ session, game }] = data;
  return (
    <OpenSessionCard
      session={session}
      game={game}
      onPress={() => navigation.navigate('LiveScoring', { sessionId: session.id, gameId: game.id })}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useOpenSessions } from '../../hooks/queries/useLiveSessions';
import { GameListCard } from '../games/GameListCard';

export function ProfileGameCard({ game }) {
  const navigation = useNavigation();
  const session = useOpenSessions().data?.find((entry) => entry.game.id === game.id)?.session;
  return (
    <GameListCard
      game={game}
      session={session}
      onPress={() => navigation.navigate(game.status === 'draft' ? 'GameForm' : 'GameDetail', { gameId: game.id })}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { GameListCard } from '../games/GameListCard';

export function ProfileGameCard({ game }) {
  const navigation = useNavigation();
  return <GameListCard game={game} onPress={() => navigation.navigate('GameDetail', { gameId: game.id })} />;
}

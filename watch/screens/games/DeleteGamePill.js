import { useNavigation } from '@react-navigation/native';
import { useServiceContext } from '../../../src/context/ServiceContext';
import { deleteGame } from '../../../src/services/gameService';
import { DestructivePill } from '../../components/DestructivePill';

export function DeleteGamePill({ game }) {
  const navigation = useNavigation();
  const context = useServiceContext();

  async function handleConfirm() {
    await deleteGame(context, game.id);
    navigation.popToTop();
  }

  return (
    <DestructivePill
      label={game.status === 'draft' ? 'Delete draft' : 'Delete game'}
      message={game.trackedLocked ? 'Its score, stats and live history go too.' : 'Its score and stats go too.'}
      confirmLabel="Delete"
      onConfirm={handleConfirm}
    />
  );
}

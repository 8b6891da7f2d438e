import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../context/DialogContext';
import { useServiceContext } from '../../context/ServiceContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatFullName } from '../../models/player';
import { deletePlayer } from '../../services/playerService';
import { IconButton } from '../ui/Button';

/** The header buttons of a player's detail. */
export function PlayerActions({ player, onDeleted }) {
  const navigation = useNavigation();
  const context = useServiceContext();
  const { requestConfirmation } = useDialogs();

  const [confirmDeletion] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${formatFullName(player)}?`,
      message:
        'Their photo, notes, roster places and contact links are removed. Past games, stats and awards keep their name, and their contacts stay in Contacts.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletePlayer(context, player.id);
    if (navigation.isFocused()) onDeleted?.();
  });

  return (
    <>
      <IconButton icon="edit" label="Edit" onPress={() => navigation.navigate('PlayerForm', { playerId: player.id })} />
      <IconButton icon="delete" label="Delete player" onPress={confirmDeletion} />
    </>
  );
}

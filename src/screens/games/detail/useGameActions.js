import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../../context/DialogContext';
import { useServiceContext } from '../../../context/ServiceContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { deleteGame } from '../../../services/gameService';

const DELETE_PROMPT = {
  title: 'Delete this game?',
  message:
    'Its stat lines, events, notes and live history go with it, and it is cleared from any packet. Players and teams stay. This cannot be undone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

/** `detail` is null for a game that failed to load, which can still be deleted. */
export function useGameActions({ gameId, detail, onDeleted }) {
  const navigation = useNavigation();
  const context = useServiceContext();
  const { requestConfirmation, showMenu } = useDialogs();

  const [confirmDeletion] = useAsyncAction(async () => {
    if (!(await requestConfirmation(DELETE_PROMPT))) return;
    await deleteGame(context, gameId);
    if (navigation.isFocused()) onDeleted?.();
  });

  const menuItems = [
    detail && {
      icon: 'duplicate',
      label: 'New game like this',
      description: 'Same team, players and format',
      onSelect: () => navigation.navigate('GameForm', { templateGameId: gameId }),
    },
    { icon: 'delete', label: 'Delete game', isDestructive: true, onSelect: confirmDeletion },
  ];
  return {
    openEditor: (section) => navigation.navigate('GameForm', { gameId, section }),
    openMenu: () => showMenu({ title: 'Game options', items: menuItems }),
  };
}

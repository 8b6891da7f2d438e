import { useNavigation } from '@react-navigation/native';
import { RecordActions } from '../../../components/layout/RecordActions';
import { useServiceContext } from '../../../context/ServiceContext';
import { deleteGame } from '../../../services/gameService';

const DELETE_PROMPT = {
  title: 'Delete this game?',
  message:
    'Its stat lines, events, notes and live history go with it, and it is cleared from any packet. Players and teams stay. This cannot be undone.',
};

/** The header buttons of a game's detail. A game that failed to load can only be deleted. */
export function GameActions({ gameId, isLoaded, onEdit, onDeleted }) {
  const navigation = useNavigation();
  const context = useServiceContext();
  const copyItem = {
    icon: 'duplicate',
    label: 'New game like this',
    description: 'Same team, players and format',
    onSelect: () => navigation.navigate('GameForm', { templateGameId: gameId }),
  };
  return (
    <RecordActions
      noun="game"
      menu={{ title: 'Game options', items: [isLoaded && copyItem] }}
      deletePrompt={DELETE_PROMPT}
      deleteRecord={() => deleteGame(context, gameId)}
      onEdit={isLoaded ? onEdit : null}
      onDeleted={onDeleted}
    />
  );
}

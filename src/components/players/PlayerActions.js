import { useNavigation } from '@react-navigation/native';
import { useServiceContext } from '../../context/ServiceContext';
import { formatFullName } from '../../models/player';
import { deletePlayer } from '../../services/playerService';
import { RecordActions } from '../layout/RecordActions';

const DELETE_MESSAGE =
  'Their photo, notes, roster places and contact links are removed. Past games, stats and awards keep their name, and their contacts stay in Contacts.';

/** The header buttons of a player's detail. */
export function PlayerActions({ player, onDeleted }) {
  const navigation = useNavigation();
  const context = useServiceContext();
  return (
    <RecordActions
      noun="player"
      deletePrompt={{ title: `Delete ${formatFullName(player)}?`, message: DELETE_MESSAGE }}
      deleteRecord={() => deletePlayer(context, player.id)}
      onEdit={() => navigation.navigate('PlayerForm', { playerId: player.id })}
      onDeleted={onDeleted}
    />
  );
}

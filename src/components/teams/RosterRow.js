import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../context/DialogContext';
import { useServiceContext } from '../../context/ServiceContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatFullName } from '../../models/player';
import { removePlayerFromTeam } from '../../services/teamService';
import { PlayerListCard } from '../players/PlayerListCard';
import { IconButton } from '../ui/Button';

export function RosterRow({ team, player }) {
  const navigation = useNavigation();
  const context = useServiceContext();
  const { requestConfirmation } = useDialogs();
  const name = formatFullName(player);

  const [removePlayer] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${name} from the roster?`,
      message: `${name} leaves ${team.name}, and stays in your players with every game and stat.`,
      confirmLabel: 'Remove',
    });
    if (isConfirmed) await removePlayerFromTeam(context, team.id, player.id);
  });

  return (
    <PlayerListCard
      player={player}
      action={<IconButton icon="close" color="muted" label={`Remove ${name}`} onPress={removePlayer} />}
      onPress={() => navigation.navigate('PlayerDetail', { playerId: player.id })}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../context/DialogContext';
import { useServiceContext } from '../../context/ServiceContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { listPlayers } from '../../services/playerService';
import { addPlayersToTeam } from '../../services/teamService';
import { PlayerChecklistDialog } from '../players/PlayerChecklistDialog';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';

export function RosterButtons({ team }) {
  const navigation = useNavigation();
  const context = useServiceContext();
  const { showDialog, showMenu } = useDialogs();
  const teamId = team.id;
  const openPlayerForm = () => navigation.navigate('PlayerForm', { teamId });

  async function addExistingPlayers(players) {
    const playerIds = await showDialog(PlayerChecklistDialog, { title: 'Add to the roster', players });
    if (playerIds) await addPlayersToTeam(context, teamId, playerIds);
  }

  const [addPlayer] = useAsyncAction(async () => {
    const rosterIds = new Set(team.playerIds);
    const otherPlayers = (await listPlayers(context)).filter((player) => !rosterIds.has(player.id));
    if (otherPlayers.length === 0) return openPlayerForm();
    return showMenu({
      title: 'Add player',
      items: [
        { icon: 'addPlayer', label: 'New Player', onSelect: openPlayerForm },
        {
          icon: 'team',
          label: 'Existing players',
          description: 'Their stats carry over from other teams',
          onSelect: () => addExistingPlayers(otherPlayers),
        },
      ],
    });
  });

  return (
    <Columns>
      <Button
        variant="tinted"
        icon="paste"
        label="Import roster"
        onPress={() => navigation.navigate('RosterImport', { teamId })}
      />
      <Button variant="tinted" icon="addPlayer" label="Add player" onPress={addPlayer} />
    </Columns>
  );
}

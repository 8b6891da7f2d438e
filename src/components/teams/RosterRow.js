import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDialogs } from '../../context/DialogContext';
import { useServiceContext } from '../../context/ServiceContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatFullName } from '../../models/player';
import { removePlayerFromTeam } from '../../services/teamService';
import { SPACING, TOUCH_TARGET_DP } from '../../styles/tokens';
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

  // The button overlays the card as a sibling: screen readers cannot reach a button nested in another.
  return (
    <View style={styles.row}>
      <PlayerListCard
        player={player}
        trailing={<View style={styles.buttonSpacer} />}
        onPress={() => navigation.navigate('PlayerDetail', { playerId: player.id })}
      />
      <IconButton
        icon="close"
        color="muted"
        label={`Remove ${name}`}
        style={styles.removeButton}
        onPress={removePlayer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  buttonSpacer: { width: TOUCH_TARGET_DP / 2 },
  removeButton: { position: 'absolute', right: SPACING.xs },
});

import { useServiceContext } from '../../../src/context/ServiceContext';
import { usePlayer } from '../../../src/hooks/queries/usePlayers';
import { formatPlayerLabel } from '../../../src/models/player';
import { deletePlayer, savePlayer } from '../../../src/services/playerService';
import { ChoicePill } from '../../components/ChoicePill';
import { DestructivePill } from '../../components/DestructivePill';
import { Pill, TextPill } from '../../components/Pill';
import { RoundList } from '../../components/RoundList';
import { RoundQueryBoundary } from '../../components/RoundQueryBoundary';
import { useAutosave } from '../../hooks/useAutosave';
import { POSITION_OPTIONS } from '../../models/playerInput';

function PlayerEditor({ player, navigation }) {
  const context = useServiceContext();
  const saveChanges = useAutosave(savePlayer, { id: player.id });

  async function handleDelete() {
    await deletePlayer(context, player.id);
    navigation.goBack();
  }

  return (
    <RoundList title={formatPlayerLabel(player)} onBack={navigation.goBack}>
      <Pill
        label="Jersey"
        value={player.jerseyText}
        onPress={() => navigation.navigate('Jersey', { playerId: player.id, jerseyText: player.jerseyText })}
      />
      <ChoicePill
        label="Role"
        options={POSITION_OPTIONS}
        value={player.position}
        onChange={(position) => saveChanges({ position })}
      />
      <TextPill label="Name" initialText={player.lastName} onChange={(lastName) => saveChanges({ lastName })} />
      <DestructivePill
        label="Delete player"
        message={`${formatPlayerLabel(player)} leaves the player list. Their games stay.`}
        confirmLabel="Delete"
        onConfirm={handleDelete}
      />
    </RoundList>
  );
}

export function PlayerEditScreen({ navigation, route }) {
  return (
    <RoundQueryBoundary query={usePlayer(route.params.playerId)} missingMessage="This player no longer exists.">
      {(player) => <PlayerEditor player={player} navigation={navigation} />}
    </RoundQueryBoundary>
  );
}

import { useDevice } from '../../../src/context/ServiceContext';
import { usePlayers } from '../../../src/hooks/queries/usePlayers';
import { comparePlayersByJersey, formatPlayerLabel } from '../../../src/models/player';
import { ListMessage } from '../../components/ListText';
import { Pill } from '../../components/Pill';
import { RoundList } from '../../components/RoundList';
import { RoundQueryBoundary } from '../../components/RoundQueryBoundary';
import { POSITION_OPTIONS } from '../../models/playerInput';

export function RosterScreen({ navigation }) {
  const device = useDevice();
  const addPlayer = () => navigation.navigate('Jersey', { playerId: device.createId(), isNew: true });
  const renderPlayer = (player) => (
    <Pill
      label={formatPlayerLabel(player)}
      detail={POSITION_OPTIONS.find((option) => option.value === player.position)?.label}
      onPress={() => navigation.navigate('Player', { playerId: player.id })}
    />
  );

  return (
    <RoundQueryBoundary query={usePlayers()}>
      {(players) => (
        <RoundList
          title="Players"
          onBack={navigation.goBack}
          items={[...players].sort(comparePlayersByJersey)}
          renderItem={renderPlayer}
        >
          <Pill label="New player" icon="add" variant="primary" onPress={addPlayer} />
          {players.length === 0 && <ListMessage>No players yet. A jersey number is all you need.</ListMessage>}
        </RoundList>
      )}
    </RoundQueryBoundary>
  );
}

import { View } from 'react-native';
import { PlayerCheckboxRow } from '../../../components/players/PlayerChecklistDialog';
import { FieldMessage } from '../../../components/ui/Field';
import { Panel } from '../../../components/ui/Panel';
import { SelectField } from '../../../components/ui/SelectField';
import { CheckboxRow } from '../../../components/ui/ToggleRows';
import { formatPlayerLabel } from '../../../models/player';
import { toggleItem } from '../../../utils/collections';

export function TrackedPlayersPanel({ form, players }) {
  const { trackedPlayerIds, startGoalkeeperId } = form.values;
  const trackedPlayers = players.filter((player) => trackedPlayerIds.includes(player.id));
  const listOptions = (role) =>
    trackedPlayers
      .filter((player) => player.role === role)
      .map((player) => ({ value: player.id, label: formatPlayerLabel(player) }));
  const goalkeeperOptions = [
    ...listOptions('goalkeeper'),
    { value: null, label: 'Not tracked' },
    ...listOptions('field'),
  ];

  const findGoalkeeperId = (ids) =>
    players.find((player) => player.role === 'goalkeeper' && ids.includes(player.id))?.id ?? null;

  function setTrackedIds(ids) {
    form.setFields({
      trackedPlayerIds: ids,
      startGoalkeeperId: ids.includes(startGoalkeeperId) ? startGoalkeeperId : findGoalkeeperId(ids),
    });
  }

  return (
    <Panel
      title="Tracked players"
      subtitle={`${trackedPlayers.length} of ${players.length}. They are locked once scoring starts.`}
    >
      <SelectField
        label="Starting goalkeeper"
        options={goalkeeperOptions}
        {...form.getFieldProps('startGoalkeeperId')}
      />
      <FieldMessage error={form.errors.trackedPlayerIds} />
      <View>
        {players.length > 1 && (
          <CheckboxRow
            label="Select all"
            value={trackedPlayers.length === players.length}
            onChange={(isSelected) => setTrackedIds(isSelected ? players.map((player) => player.id) : [])}
          />
        )}
        {players.map((player) => (
          <PlayerCheckboxRow
            key={player.id}
            player={player}
            value={trackedPlayerIds.includes(player.id)}
            onChange={() => setTrackedIds(toggleItem(trackedPlayerIds, player.id))}
          />
        ))}
      </View>
    </Panel>
  );
}

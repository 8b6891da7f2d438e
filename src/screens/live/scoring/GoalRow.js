import { StyleSheet, View } from 'react-native';
import { PadButton } from '../../../components/live/PadButton';
import { formatPlayerLabel } from '../../../models/player';
import { TEAM_LINE_KEY } from '../../../models/statLine';
import { SPACING } from '../../../styles/tokens';

/** The actions that need no player. With a dock, Team is a card to select; without one it opens its buttons. */
export function GoalRow({ goalkeeper, hasDock, isTeamSelected, padHandlers }) {
  const { onChangeGoalkeeper, onPressButton, onPressCard } = padHandlers;
  return (
    <View style={styles.row}>
      <PadButton
        tone="plain"
        label="In goal"
        caption={goalkeeper ? formatPlayerLabel(goalkeeper) : 'Nobody'}
        onPress={onChangeGoalkeeper}
      />
      <PadButton tone="success" label="Save" onPress={() => onPressButton('save')} />
      {!hasDock && <PadButton label="Our goal" onPress={() => onPressButton('ourGoal')} />}
      <PadButton tone="danger" label="Their goal" onPress={() => onPressButton('theirGoal')} />
      {hasDock ? (
        <PadButton
          role="radio"
          aria-checked={isTeamSelected}
          tone={isTeamSelected ? 'primary' : 'plain'}
          label="Team"
          onPress={() => onPressCard(TEAM_LINE_KEY)}
        />
      ) : (
        <PadButton tone="plain" label="Team" onPress={() => onPressButton('more')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', height: 50, gap: SPACING.xs } });

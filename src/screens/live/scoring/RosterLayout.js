import { StyleSheet, View } from 'react-native';
import { JerseyGrid } from '../../../components/live/JerseyGrid';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { getPadRows } from '../../../models/live/actionPads';
import { formatPlayerLabel } from '../../../models/player';
import { TEAM_LINE_KEY } from '../../../models/statLine';
import { SPACING } from '../../../styles/tokens';
import { ActionPad } from './ActionPad';
import { AssistPrompt } from './AssistPrompt';
import { CardScroller } from './CardScroller';
import { PAD_HEADING_HEIGHT_DP, PadHeading } from './PadHeading';

const PAD_ROW_HEIGHT_DP = 52;

function getColumnCount(playerCount) {
  if (playerCount <= 9) return 3;
  if (playerCount <= 16) return 4;
  return playerCount <= 20 ? 5 : 6;
}

function DockPad({ role, discipline, hasSelection, isInGoal, isFreePosition, onPressSelected }) {
  const rows = getPadRows({ role, discipline });
  const handlePress = useStableCallback((buttonKey) => onPressSelected(buttonKey, rows.flat()));
  const inapplicableKeys = isInGoal ? ['inGoal'] : [];
  return (
    <ActionPad
      rows={rows}
      disabledKeys={hasSelection ? inapplicableKeys : rows.flat()}
      isFreePosition={isFreePosition}
      onPress={handlePress}
    />
  );
}

/** For more than three players: compact cards, with the selected card's buttons docked below. */
export function RosterLayout({ roles, discipline, goalkeeperId, participants, padState, padHandlers }) {
  const { players, playersById } = participants;
  const { selectedKey, isFreePosition, followUp } = padState;
  const role = selectedKey === TEAM_LINE_KEY ? 'team' : (roles[selectedKey] ?? 'field');

  return (
    <>
      <CardScroller>
        <JerseyGrid
          label="Players"
          players={players}
          columnCount={getColumnCount(players.length)}
          selectedId={selectedKey}
          onPress={padHandlers.onPressCard}
        />
      </CardScroller>
      <View style={styles.dock}>
        <PadHeading
          title={selectedKey ? formatPlayerLabel(playersById[selectedKey]) : 'Tap a player, then a stat'}
          lineKey={selectedKey}
          role={role}
          isFreePosition={isFreePosition}
        />
        <DockPad
          role={role}
          discipline={discipline}
          hasSelection={selectedKey !== null}
          isInGoal={selectedKey === goalkeeperId}
          isFreePosition={isFreePosition}
          onPressSelected={padHandlers.onPressSelected}
        />
        {followUp?.type === 'assist' && (
          <AssistPrompt
            scorer={playersById[followUp.action.playerId]}
            onCancel={padHandlers.onSkipFollowUp}
            style={styles.assistPrompt}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dock: { height: PAD_HEADING_HEIGHT_DP + 3 * (PAD_ROW_HEIGHT_DP + SPACING.xs), gap: SPACING.xs },
  // Covers the heading and the goal buttons, so that a double tap cannot record the goal twice.
  assistPrompt: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: PAD_HEADING_HEIGHT_DP + PAD_ROW_HEIGHT_DP + SPACING.xs,
  },
});

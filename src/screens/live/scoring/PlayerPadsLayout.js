import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { JerseyGrid } from '../../../components/live/JerseyGrid';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { getPadRows } from '../../../models/live/actionPads';
import { formatPlayerLabel } from '../../../models/player';
import { SPACING } from '../../../styles/tokens';
import { splitIntoChunks } from '../../../utils/collections';
import { ActionPad } from './ActionPad';
import { AssistPrompt } from './AssistPrompt';
import { PadHeading } from './PadHeading';

export const MAX_PLAYER_PAD_COUNT = 3;

/** Three pads of three rows each need a window this tall. In a shorter one each has two rows. */
const NINE_ROW_MIN_HEIGHT_DP = 900;

/** `rowCount` rearranges a pad's standard three rows. */
const PAD_SIZES = {
  large: { rowCount: 4, textVariant: 'heading' },
  standard: { rowCount: null, textVariant: 'bodyBold' },
  dense: { rowCount: 2, textVariant: 'captionBold' },
};

function getPadSize(playerCount, windowHeight) {
  if (playerCount === 1) return PAD_SIZES.large;
  return playerCount === MAX_PLAYER_PAD_COUNT && windowHeight < NINE_ROW_MIN_HEIGHT_DP
    ? PAD_SIZES.dense
    : PAD_SIZES.standard;
}

function PlayerPad({ playerId, role, discipline, size, isInGoal, isFreePosition, onPressButton }) {
  const standardRows = getPadRows({ role, discipline, hasAssistedGoal: false });
  const keys = standardRows.flat();
  const handlePress = useStableCallback((buttonKey) => onPressButton(buttonKey, playerId, keys));
  return (
    <ActionPad
      rows={size.rowCount ? splitIntoChunks(keys, Math.ceil(keys.length / size.rowCount)) : standardRows}
      textVariant={size.textVariant}
      disabledKeys={isInGoal ? ['inGoal'] : []}
      isFreePosition={isFreePosition}
      onPress={handlePress}
    />
  );
}

/** For up to three players: each has a pad, so a stat is one tap. */
export function PlayerPadsLayout({ roles, discipline, goalkeeperId, participants, padState, padHandlers }) {
  const { players, playersById } = participants;
  const { isFreePosition, followUp } = padState;
  const padSize = getPadSize(players.length, useWindowDimensions().height);

  if (followUp?.type === 'assist') {
    const teammates = players.filter((player) => player.id !== followUp.action.playerId);
    return (
      <View style={styles.pad}>
        <AssistPrompt scorer={playersById[followUp.action.playerId]} onCancel={padHandlers.onSkipFollowUp} />
        <JerseyGrid label="Players" players={teammates} columnCount={1} onPress={padHandlers.onPressCard} />
      </View>
    );
  }

  return players.map((player) => (
    <View key={player.id} role="group" aria-label={formatPlayerLabel(player)} style={styles.pad}>
      <PadHeading
        title={formatPlayerLabel(player)}
        lineKey={player.id}
        role={roles[player.id]}
        isFreePosition={isFreePosition}
      />
      <PlayerPad
        playerId={player.id}
        role={roles[player.id]}
        discipline={discipline}
        size={padSize}
        isInGoal={player.id === goalkeeperId}
        isFreePosition={isFreePosition}
        onPressButton={padHandlers.onPressButton}
      />
    </View>
  ));
}

const styles = StyleSheet.create({ pad: { flex: 1, gap: SPACING.xs } });

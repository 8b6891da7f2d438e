import { View } from 'react-native';
import { IconButton } from '../../../components/ui/Button';
import { Glyph } from '../../../components/ui/Glyph';
import { Touchable } from '../../../components/ui/Touchable';
import { Typography } from '../../../components/ui/Typography';
import { useLiveValue } from '../../../context/LiveStateContext';
import { describeActionBriefly } from '../../../models/live/actionText';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { RADIUS, SPACING, TOUCH_TARGET_DP } from '../../../styles/tokens';

function UndoTargetText({ playersById }) {
  const text = useLiveValue(({ undoTarget }) => undoTarget && describeActionBriefly(undoTarget, playersById));
  return (
    <Typography variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.15}>
      {text}
    </Typography>
  );
}

// The button takes its accessible name from its text, so that a tap re-renders only UndoTargetText.
function UndoButton({ playersById, onPress }) {
  const styles = useStyles();
  const canUndo = useLiveValue(({ undoTarget }) => undoTarget !== null);
  return (
    <Touchable disabled={!canUndo} style={[styles.button, styles.undo]} onPress={onPress}>
      <Glyph name="undo" />
      <View style={styles.undo}>
        <Typography variant="bodyBold" maxFontSizeMultiplier={1.15}>
          Undo
        </Typography>
        {canUndo && <UndoTargetText playersById={playersById} />}
      </View>
    </Touchable>
  );
}

export function HistoryBar({ playersById, onUndo, onRedo, onOpenTimeline }) {
  const styles = useStyles();
  const redoTarget = useLiveValue((liveState) => liveState.redoTarget);
  const redoLabel = redoTarget ? `Redo ${describeActionBriefly(redoTarget, playersById)}` : 'Redo';
  return (
    <View style={styles.bar}>
      <UndoButton playersById={playersById} onPress={onUndo} />
      <IconButton isOutlined icon="redo" label={redoLabel} disabled={!redoTarget} onPress={onRedo} />
      {onOpenTimeline && (
        <Touchable label="Timeline" style={styles.button} onPress={onOpenTimeline}>
          <Glyph name="timeline" size={20} />
          <Typography variant="bodyBold" maxFontSizeMultiplier={1.15}>
            Timeline
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: { flexDirection: 'row', height: TOUCH_TARGET_DP, gap: SPACING.xs, marginTop: 2 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.card,
  },
  undo: { flex: 1 },
}));

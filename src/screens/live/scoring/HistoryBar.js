import { View } from 'react-native';
import { IconButton } from '../../../components/ui/Button';
import { Glyph } from '../../../components/ui/Glyph';
import { Touchable } from '../../../components/ui/Touchable';
import { Typography } from '../../../components/ui/Typography';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { RADIUS, SPACING, TOUCH_TARGET_DP } from '../../../styles/tokens';

/** `undoText` and `redoText` name the affected action, and are null when there is none. */
export function HistoryBar({ undoText, redoText, onUndo, onRedo, onOpenTimeline }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Touchable
        label={undoText ? `Undo ${undoText}` : 'Undo'}
        disabled={!undoText}
        style={[styles.button, styles.undo]}
        onPress={onUndo}
      >
        <Glyph name="undo" />
        <View style={styles.undo}>
          <Typography variant="bodyBold" maxFontSizeMultiplier={1.15}>
            Undo
          </Typography>
          {Boolean(undoText) && (
            <Typography variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {undoText}
            </Typography>
          )}
        </View>
      </Touchable>
      <IconButton
        isOutlined
        icon="redo"
        label={redoText ? `Redo ${redoText}` : 'Redo'}
        disabled={!redoText}
        onPress={onRedo}
      />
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

import { View } from 'react-native';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS, SPACING } from '../../styles/tokens';
import { Typography } from '../ui/Typography';

const ITEM_HINTS = {
  player: 'Tap the field to add a player',
  opponent: 'Tap the field to add an opponent',
  goalkeeper: 'Tap the field to add a goalkeeper',
  ball: 'Tap a player or the field to add a ball',
  cone: 'Tap the field to add a cone',
};

const STROKE_HINTS = {
  run: 'Drag from a player to draw a run',
  pass: 'Drag from the ball to the receiver',
  shot: 'Drag from the shooter to the goal',
  freehand: 'Draw anywhere',
};

function getHint(tool, step) {
  if (tool === 'move') return step.items.length === 0 ? 'Choose Player, then tap the field' : null;
  return step.strokes.some((stroke) => stroke.kind === tool) ? null : (ITEM_HINTS[tool] ?? STROKE_HINTS[tool]);
}

/** Explains `tool` over the bottom edge of the board. Touches pass through it. */
export function ToolHint({ tool, step }) {
  const styles = useStyles();
  const hint = getHint(tool, step);
  return (
    hint && (
      <View style={styles.hint}>
        <Typography variant="captionBold" color="onHero" isCentered>
          {hint}
        </Typography>
      </View>
    )
  );
}

const useStyles = createThemedStyles((palette) => ({
  hint: {
    position: 'absolute',
    bottom: SPACING.xs,
    alignSelf: 'center',
    maxWidth: '94%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 3,
    borderRadius: RADIUS.control,
    backgroundColor: palette.hero,
    pointerEvents: 'none',
  },
}));

import { StyleSheet, View } from 'react-native';
import { ShotLocationPicker } from '../../../components/shots/ShotLocationPicker';
import { describeActionBriefly } from '../../../models/live/actionText';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { RADIUS, SPACING } from '../../../styles/tokens';
import { FollowUpMessage } from './FollowUpMessage';

/** Covers the cards and the pad until the shot `action`, which is already saved, is located or skipped. */
export function LocationPrompt({ discipline, action, playersById, onPick, onSkip }) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.prompt]}>
      <FollowUpMessage
        confirmation={`Recorded: ${describeActionBriefly(action, playersById)}`}
        instruction="Tap where the shot came from"
        style={styles.banner}
      />
      <ShotLocationPicker discipline={discipline} action={action} clearLabel="Skip" onPick={onPick} onClear={onSkip} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  prompt: { gap: SPACING.xs, backgroundColor: palette.page },
  banner: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: palette.successSurface,
  },
}));

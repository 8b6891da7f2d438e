import { StyleSheet, View } from 'react-native';
import { ShotLocationPicker } from '../../../components/shots/ShotLocationPicker';
import { Typography } from '../../../components/ui/Typography';
import { describeActionBriefly } from '../../../models/live/actionText';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { RADIUS, SPACING } from '../../../styles/tokens';

/** Covers the cards and the pad until the shot `action`, which is already saved, is located or skipped. */
export function LocationPrompt({ discipline, action, playersById, onPick, onSkip }) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.prompt]}>
      <View accessible role="alert" style={styles.banner}>
        <Typography variant="small" color="success" numberOfLines={1} maxFontSizeMultiplier={1.15}>
          Recorded: {describeActionBriefly(action, playersById)}
        </Typography>
        <Typography variant="bodyBold" color="success" maxFontSizeMultiplier={1.15}>
          Tap where the shot came from
        </Typography>
      </View>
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

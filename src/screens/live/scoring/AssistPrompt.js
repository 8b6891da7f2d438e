import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Typography } from '../../../components/ui/Typography';
import { formatPlayerLabel } from '../../../models/player';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { RADIUS, SPACING } from '../../../styles/tokens';

export function AssistPrompt({ scorer, onCancel, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.prompt, style]}>
      <View role="alert" style={styles.texts}>
        <Typography variant="small" color="success" numberOfLines={1} maxFontSizeMultiplier={1.15}>
          Goal recorded for {formatPlayerLabel(scorer)}
        </Typography>
        <Typography variant="bodyBold" color="success" maxFontSizeMultiplier={1.15}>
          Tap the player who assisted
        </Typography>
      </View>
      <Button variant="secondary" label="Cancel" onPress={onCancel} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: palette.successSurface,
  },
  texts: { flex: 1 },
}));

import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { formatPlayerLabel } from '../../../models/player';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { RADIUS, SPACING } from '../../../styles/tokens';
import { FollowUpMessage } from './FollowUpMessage';

export function AssistPrompt({ scorer, onCancel, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.prompt, style]}>
      <FollowUpMessage
        confirmation={`Goal recorded for ${formatPlayerLabel(scorer)}`}
        instruction="Tap the player who assisted"
        style={styles.texts}
      />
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

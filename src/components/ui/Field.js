import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useScreenReader';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS, SPACING, TEXT_VARIANTS, TOUCH_TARGET_DP } from '../../styles/tokens';
import { Typography } from './Typography';

function FieldError({ message }) {
  useAnnouncement(message);
  return (
    <Typography role="alert" variant="smallBold" color="danger">
      {message}
    </Typography>
  );
}

export function FieldMessage({ error, hint }) {
  if (error) return <FieldError message={error} />;
  return hint ? (
    <Typography variant="small" color="muted">
      {hint}
    </Typography>
  ) : null;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, error, hint, children }) {
  return (
    <View style={styles.field}>
      {Boolean(label) && (
        <Typography variant="smallBold" color="muted">
          {label}
        </Typography>
      )}
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });

export const useInputStyles = createThemedStyles((palette) => ({
  box: {
    minHeight: TOUCH_TARGET_DP,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.inputEdge,
    backgroundColor: palette.card,
  },
  invalid: { borderColor: palette.danger },
  text: { ...TEXT_VARIANTS.body, color: palette.text },
}));

import { StyleSheet } from 'react-native';
import { Typography } from '../../src/components/ui/Typography';
import { useAnnouncement } from '../../src/hooks/useScreenReader';
import { SPACING } from '../../src/styles/tokens';

export function SectionLabel({ children }) {
  return (
    <Typography variant="smallBold" isCentered style={styles.label}>
      {children}
    </Typography>
  );
}

export function ListMessage({ color = 'muted', ...textProps }) {
  return <Typography variant="caption" color={color} isCentered style={styles.message} {...textProps} />;
}

/** `children` must be one string. */
export function ErrorMessage({ children }) {
  useAnnouncement(children);
  return (
    <ListMessage role="alert" color="danger">
      {children}
    </ListMessage>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.xs },
  message: { paddingHorizontal: SPACING.sm },
});

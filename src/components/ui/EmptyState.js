import { View } from 'react-native';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS, SPACING } from '../../styles/tokens';
import { Glyph } from './Glyph';
import { Typography } from './Typography';

/** `children` are the buttons for the next step. */
export function EmptyState({ icon, title, message, children }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <Glyph name={icon} size={28} color="info" />
      </View>
      <Typography variant="heading" isCentered>
        {title}
      </Typography>
      {Boolean(message) && (
        <Typography color="muted" isCentered>
          {message}
        </Typography>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  icon: { alignSelf: 'center', padding: 14, borderRadius: RADIUS.pill, backgroundColor: palette.infoSurface },
}));

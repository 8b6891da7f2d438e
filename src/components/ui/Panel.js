import { View } from 'react-native';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS, SPACING } from '../../styles/tokens';
import { SectionHeading } from './SectionHeading';
import { Typography } from './Typography';

/** A card with an optional heading. `action` is rendered at the end of the heading row. */
export function Panel({ title, subtitle, action, isCompact = false, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, isCompact && styles.compact, style]}>
      {Boolean(title) && (
        <View style={styles.header}>
          <View style={styles.titles}>
            <SectionHeading>{title}</SectionHeading>
            {Boolean(subtitle) && (
              <Typography variant="small" color="muted">
                {subtitle}
              </Typography>
            )}
          </View>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: {
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.card,
  },
  compact: { gap: 0, paddingVertical: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
}));

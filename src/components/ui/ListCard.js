import { View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS, SPACING } from '../../styles/tokens';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/**
 * A list row with an accent stripe. `accentColor` is a key of the palette. `action` is a button at the row's end,
 * outside the pressable part because screen readers cannot reach a button nested in another.
 */
export function ListCard({
  title,
  subtitle,
  accessibleName,
  leading,
  trailing,
  action,
  accentColor = 'primary',
  isSelected = false,
  onPress,
}) {
  const styles = useStyles();
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.card, isSelected && styles.selected]}>
      <Touchable
        label={accessibleName ?? [title, subtitle].filter(Boolean).join(', ')}
        accessibilityState={{ selected: isSelected }}
        style={[styles.content, action && styles.contentBeforeAction]}
        onPress={onPress}
      >
        <View style={[styles.stripe, { backgroundColor: palette[accentColor] }]} />
        {leading}
        <View style={styles.texts}>
          <Typography variant="heading">{title}</Typography>
          {Boolean(subtitle) && (
            <Typography variant="small" color="muted" numberOfLines={6}>
              {subtitle}
            </Typography>
          )}
          {isLargeText && trailing}
        </View>
        {!isLargeText && trailing}
      </Touchable>
      {action}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.link, backgroundColor: palette.neutralSurface },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  contentBeforeAction: { paddingRight: 0 },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  texts: { flex: 1 },
}));

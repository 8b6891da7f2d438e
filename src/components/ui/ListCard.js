import { View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS, SPACING } from '../../styles/tokens';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** A list row with an accent stripe. `accentColor` is a key of the palette. */
export function ListCard({
  title,
  subtitle,
  accessibleName,
  leading,
  trailing,
  accentColor = 'primary',
  isSelected = false,
  onPress,
}) {
  const styles = useStyles();
  const palette = usePalette();
  const label = accessibleName ?? [title, subtitle].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress} style={[styles.card, isSelected && styles.selected]}>
      <View style={[styles.stripe, { backgroundColor: palette[accentColor] }]} />
      {leading}
      <View style={styles.texts}>
        <Typography variant="heading" numberOfLines={2}>
          {title}
        </Typography>
        {Boolean(subtitle) && (
          <Typography variant="small" color="muted" numberOfLines={2}>
            {subtitle}
          </Typography>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.link, backgroundColor: palette.neutralSurface },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  texts: { flex: 1 },
}));

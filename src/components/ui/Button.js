import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS, SPACING } from '../../styles/tokens';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  tinted: 'info',
  destructive: 'onPrimary',
  hero: 'onHero',
  plain: 'link',
};

/** `accessibleName` replaces `label` for screen readers where the label alone is ambiguous. */
export function Button({ label, accessibleName, icon, variant = 'primary', isBusy = false, style, ...touchableProps }) {
  const styles = useStyles();
  const palette = usePalette();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={accessibleName ?? label}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[color]} aria-hidden />
      ) : (
        icon && <Glyph name={icon} size={20} color={color} />
      )}
      <Typography variant="bodyBold" color={color} isCentered style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

export function IconButton({ icon, color = 'text', isOutlined = false, style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.iconButton, isOutlined && styles.secondary, style]} {...touchableProps}>
      <Glyph name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.primary },
  secondary: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.edge },
  tinted: { backgroundColor: palette.infoSurface },
  destructive: { backgroundColor: palette.dangerFill },
  hero: { backgroundColor: palette.heroTile, borderWidth: 1, borderColor: palette.heroEdge },
}));

import { useWindowDimensions } from 'react-native';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS } from '../../styles/tokens';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

const TEXT_COLORS = { primary: 'onPrimary', plain: 'text' };

/** A button that shares its row equally. `tone` is primary, plain, info, success, warning or danger. */
export function PadButton({ label, caption, tone = 'info', textVariant = 'bodyBold', style, ...touchableProps }) {
  const styles = useStyles();
  const color = TEXT_COLORS[tone] ?? tone;
  // The pad has a fixed layout, so its text scales only as far as the buttons have room.
  const textProps = { color, isCentered: true, maxFontSizeMultiplier: textVariant === 'captionBold' ? 1 : 1.15 };
  const isPadded = useWindowDimensions().fontScale <= 1 && textVariant === 'bodyBold' && !caption;
  return (
    <Touchable
      label={caption ? `${label} ${caption}` : label}
      style={[styles.button, styles[tone], isPadded && styles.padded, style]}
      {...touchableProps}
    >
      <Typography variant={textVariant} {...textProps}>
        {label}
      </Typography>
      {Boolean(caption) && (
        <Typography variant="caption" numberOfLines={1} {...textProps}>
          {caption}
        </Typography>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  padded: { paddingHorizontal: 6 },
  primary: { backgroundColor: palette.primary },
  plain: { borderColor: palette.edge, backgroundColor: palette.card },
  info: { backgroundColor: palette.infoSurface },
  success: { backgroundColor: palette.successSurface },
  warning: { backgroundColor: palette.warningSurface },
  danger: { backgroundColor: palette.dangerSurface },
}));

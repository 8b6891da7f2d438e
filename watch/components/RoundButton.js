import { View } from 'react-native';
import { Glyph } from '../../src/components/ui/Glyph';
import { Touchable } from '../../src/components/ui/Touchable';
import { Typography } from '../../src/components/ui/Typography';
import { FONT_FAMILY } from '../../src/config/fontFamilies';
import { RADIUS, SPACING } from '../../src/styles/tokens';
import { createRoundStyles } from '../styles/createRoundStyles';
import { getVariantColors } from '../styles/watchPalette';

const MAX_LARGE_TEXT_LENGTH = 2;

/** One line of text inside a circle. It scales with the display, and shrinks instead of overflowing. */
export const FittedText = (props) => (
  <Typography isCentered numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.1} {...props} />
);

/** A circular button that shows an `icon` or a short `text`, above a `caption`. `label` is its accessible name. */
export function RoundButton({ icon, text, caption, variant = 'neutral', style, children, ...touchableProps }) {
  const styles = useStyles();
  const { backgroundColor, content, detail } = getVariantColors(variant);
  return (
    <Touchable style={[styles.button, { backgroundColor }, style]} {...touchableProps}>
      {icon && <Glyph name={icon} size={caption ? 20 : 26} color={content} />}
      {Boolean(text) && (
        <FittedText color={content} style={text.length > MAX_LARGE_TEXT_LENGTH ? styles.text : styles.largeText}>
          {text}
        </FittedText>
      )}
      {Boolean(caption) && (
        <FittedText color={detail} style={styles.caption}>
          {caption}
        </FittedText>
      )}
      {children}
    </Touchable>
  );
}

/** Lays RoundButtons out three to a row. */
export function ButtonGrid({ children }) {
  const styles = useStyles();
  return <View style={styles.grid}>{children}</View>;
}

const useStyles = createRoundStyles(({ scale, targetSize }) => ({
  button: {
    width: targetSize,
    height: targetSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  text: { fontFamily: FONT_FAMILY.numeric, fontSize: 15 * scale, lineHeight: 18 * scale },
  largeText: { fontFamily: FONT_FAMILY.numeric, fontSize: 19 * scale, lineHeight: 20 * scale },
  caption: { fontFamily: FONT_FAMILY.numeric, fontSize: 12 * scale, lineHeight: 14 * scale, maxWidth: 38 * scale },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.xs },
}));

import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAnnouncement } from '../../hooks/useScreenReader';
import { getToneSurface } from '../../styles/palettes';
import { RADIUS, SPACING } from '../../styles/tokens';
import { Glyph } from './Glyph';
import { Typography } from './Typography';

const TONE_ICONS = { neutral: 'about', info: 'about', success: 'check', warning: 'warning', danger: 'warning' };

/** An inline message. `action` is rendered beside it, unless the text is large, and `children` below it. */
export function Notice({ message, tone = 'info', icon, isAnnounced, action, style, children }) {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  useAnnouncement((isAnnounced ?? tone === 'danger') && message);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: getToneSurface(palette, tone) }, style]}
    >
      <View style={styles.row}>
        <Glyph name={icon ?? TONE_ICONS[tone]} size={20} color={tone} />
        <Typography variant="smallBold" color={tone} style={styles.message}>
          {message}
        </Typography>
        {!isLargeText && action}
      </View>
      {isLargeText && action}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flex: 1 },
});

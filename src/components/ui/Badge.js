import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { getToneSurface } from '../../styles/palettes';
import { RADIUS, SPACING } from '../../styles/tokens';
import { Typography } from './Typography';

export function Badge({ label, tone = 'neutral' }) {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: getToneSurface(palette, tone) }]}>
      <Typography variant="captionBold" color={tone}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.pill },
});

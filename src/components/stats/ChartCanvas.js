import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { drawTrendChart, findRowIndex } from '../../drawing/charts/trendChart';
import { TEXT_VARIANTS } from '../../styles/tokens';
import { Drawing } from '../ui/Drawing';

const INITIAL_WIDTH_DP = 328;
const MAX_FONT_SCALE = 1.5;

const getChartColors = (palette) => ({
  text: palette.muted,
  grid: palette.edge,
  surface: palette.card,
  highlight: palette.neutralSurface,
  positive: palette.success,
  negative: palette.danger,
  series: [palette.link, palette.warning, palette.success],
});

/** Draws `chart` at its own width, so that text keeps its size. A tap calls `onSelect` with the nearest row's index. */
export function ChartCanvas({ chart, selectedIndex, onSelect }) {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(INITIAL_WIDTH_DP);
  const fontSize = TEXT_VARIANTS.caption.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  const options = { width, fontSize, selectedIndex, colors: getChartColors(palette) };

  function updateWidth({ nativeEvent }) {
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${chart.title} chart. ${chart.summary}`}
      onLayout={updateWidth}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) => onSelect(findRowIndex(chart, options, nativeEvent.locationX))}
      style={styles.canvas}
    >
      <Drawing drawing={drawTrendChart(chart, options)} />
    </View>
  );
}

// With box-only the canvas is always the touch target, so locationX is relative to it.
const styles = StyleSheet.create({ canvas: { pointerEvents: 'box-only' } });

import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import { ScrollBody } from '../layout/ScrollBody';

const BODY_MAX_WIDTH_DP = 1200;
const GRID_GAP_DP = SPACING.md;

/** A ScrollBody that uses a tablet's full width, which wide tables and rows of charts need. */
export function StatsBody({ children }) {
  return <ScrollBody contentContainerStyle={styles.body}>{children}</ScrollBody>;
}

/** Lays out the panels of a StatsBody in as many equal columns of `minWidth` as fit. */
export function PanelGrid({ minWidth, maxColumnCount = 3, children }) {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, BODY_MAX_WIDTH_DP) - 2 * SPACING.lg;
  const columnCount = Math.min(maxColumnCount, Math.max(1, Math.floor(contentWidth / (minWidth * fontScale))));
  // Rounded down, because three cells of exactly a third can wrap after pixel rounding.
  const cellWidth = `${Math.floor(10000 / columnCount) / 100}%`;
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { width: cellWidth }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: BODY_MAX_WIDTH_DP,
    gap: GRID_GAP_DP,
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GRID_GAP_DP / 2 },
  cell: { padding: GRID_GAP_DP / 2 },
});

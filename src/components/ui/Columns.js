import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../styles/tokens';

/** Lays out its children in equal columns, which wrap below `minWidth` (scaled with the system text size). */
export function Columns({ minWidth = 128, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.column, { flexBasis: minWidth * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});

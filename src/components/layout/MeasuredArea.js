import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills the free space, and renders `children({ width, height })` once that is known. */
export function MeasuredArea({ style, children }) {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // A covered screen may be laid out with no size.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View style={[styles.area, style]} onLayout={handleLayout}>
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: 'hidden' } });

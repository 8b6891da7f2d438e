import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiameterContext } from '../styles/createRoundStyles';
import { WATCH_PALETTE } from '../styles/watchPalette';

/** Fills the display, and renders `children` once its diameter is measured. */
export function RoundDisplay({ children }) {
  const [diameter, setDiameter] = useState(0);
  return (
    <View style={styles.display} onLayout={({ nativeEvent }) => setDiameter(nativeEvent.layout.width)}>
      {diameter > 0 && <DiameterContext value={diameter}>{children}</DiameterContext>}
    </View>
  );
}

const styles = StyleSheet.create({ display: { flex: 1, backgroundColor: WATCH_PALETTE.page } });

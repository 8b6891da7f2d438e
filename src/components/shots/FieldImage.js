import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../styles/tokens';
import { Drawing } from '../ui/Drawing';

const FIELD_MAX_WIDTH_DP = 560;

/** Renders a drawing of drawShotField, with rounded corners. */
export function FieldImage({ drawing, label }) {
  return (
    <View style={styles.container}>
      <Drawing drawing={drawing} label={label} style={styles.field} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', width: '100%', maxWidth: FIELD_MAX_WIDTH_DP },
  field: { overflow: 'hidden', borderRadius: RADIUS.control },
});

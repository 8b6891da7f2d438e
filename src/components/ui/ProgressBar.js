import { View } from 'react-native';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS } from '../../styles/tokens';
import { Field } from './Field';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <Field label={label}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: palette.edge },
  fill: { height: 8, backgroundColor: palette.primary },
}));

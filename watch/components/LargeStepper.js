import { View } from 'react-native';
import { Touchable } from '../../src/components/ui/Touchable';
import { useDevice } from '../../src/context/ServiceContext';
import { RADIUS, SPACING } from '../../src/styles/tokens';
import { createRoundStyles } from '../styles/createRoundStyles';
import { ErrorMessage, ListMessage, SectionLabel } from './ListText';
import { FittedText, RoundButton } from './RoundButton';

const MAX_LARGE_VALUE_LENGTH = 3;

/** A whole number within `min` and `max`. Each of `extraSteps`, `{ amount, text }`, adds a row of larger steps. */
export function LargeStepper({ label, value, onChange, min = 0, max = 999, extraSteps = [], ...displayProps }) {
  const { accessibleName = label, valueText = String(value), error, hint } = displayProps;
  const styles = useStyles();
  const { haptics } = useDevice();

  function getStepProps(amount, labelSuffix = '') {
    return {
      label: `${amount > 0 ? 'Increase' : 'Decrease'} ${accessibleName}${labelSuffix}`,
      disabled: amount > 0 ? value >= max : value <= min,
      onPress() {
        haptics.playImpact();
        onChange(Math.min(max, Math.max(min, value + amount)));
      },
    };
  }

  return (
    <View role="group" aria-label={accessibleName} style={styles.container}>
      <SectionLabel>{label}</SectionLabel>
      <View style={styles.track}>
        <RoundButton icon="subtract" variant="tinted" {...getStepProps(-1)} />
        <FittedText
          role="status"
          accessibilityLiveRegion="polite"
          variant="figure"
          color={error ? 'danger' : 'text'}
          style={valueText.length > MAX_LARGE_VALUE_LENGTH ? styles.longValue : styles.value}
        >
          {valueText}
        </FittedText>
        <RoundButton icon="add" variant="primary" {...getStepProps(1)} />
      </View>
      {extraSteps.map(({ amount, text }) => (
        <View key={amount} style={styles.extraRow}>
          <Touchable style={styles.extraButton} {...getStepProps(-amount, ` by ${text}`)}>
            <FittedText variant="smallBold">−{text}</FittedText>
          </Touchable>
          <Touchable style={styles.extraButton} {...getStepProps(amount, ` by ${text}`)}>
            <FittedText variant="smallBold">+{text}</FittedText>
          </Touchable>
        </View>
      ))}
      {error ? <ErrorMessage>{error}</ErrorMessage> : hint && <ListMessage>{hint}</ListMessage>}
    </View>
  );
}

const useStyles = createRoundStyles(({ palette, scale }) => ({
  container: { gap: SPACING.xs },
  track: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.pill, backgroundColor: palette.card },
  value: { flex: 1, fontSize: 27 * scale },
  longValue: { flex: 1, fontSize: 20 * scale },
  extraRow: { flexDirection: 'row', gap: SPACING.xs },
  extraButton: { flex: 1, justifyContent: 'center', borderRadius: RADIUS.pill, backgroundColor: palette.hero },
}));

import { View } from 'react-native';
import { useDevice } from '../../src/context/ServiceContext';
import { SPACING } from '../../src/styles/tokens';
import { createRoundStyles } from '../styles/createRoundStyles';
import { Dial, DialButton } from './Dial';
import { FittedText, RoundButton } from './RoundButton';

function StepButtons({ columns, step }) {
  const styles = useStyles();
  const { haptics } = useDevice();

  function handlePress(column) {
    haptics.playImpact();
    column.onStep(step);
  }

  return (
    <View style={styles.row}>
      {columns.map((column) => (
        <RoundButton
          key={column.label}
          label={`${step > 0 ? 'Increase' : 'Decrease'} ${column.label}`}
          icon={step > 0 ? 'add' : 'subtract'}
          variant="tinted"
          disabled={step < 0 && column.isAtMinimum}
          onPress={() => handlePress(column)}
        />
      ))}
    </View>
  );
}

/** A full display of two upright steppers. Each of `columns` is `{ label, text, isAtMinimum, onStep(1 or -1) }`. */
export function DualStepperDial({ title, valueLabel, columns, onBack, onDone }) {
  const styles = useStyles();
  return (
    <Dial>
      <FittedText role="heading" aria-level={1} variant="number" color="muted" style={styles.title}>
        {title}
      </FittedText>
      <StepButtons columns={columns} step={1} />
      <View accessible role="status" aria-live="polite" aria-label={valueLabel} style={styles.row}>
        {columns.map(({ label, text }) => (
          <FittedText key={label} variant="score" style={styles.value}>
            {text}
          </FittedText>
        ))}
      </View>
      <StepButtons columns={columns} step={-1} />
      <DialButton slot="left" label="Back" icon="back" onPress={onBack} />
      <DialButton slot="right" label="Done" icon="check" variant="primary" onPress={onDone} />
    </Dial>
  );
}

const useStyles = createRoundStyles(({ scale, targetSize }) => ({
  title: { position: 'absolute', top: 7 * scale, fontSize: 13 * scale },
  row: { flexDirection: 'row', gap: SPACING.xs },
  value: { width: 42 * scale, fontSize: 38 * scale, lineHeight: targetSize },
}));

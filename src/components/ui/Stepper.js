import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { useDevice } from '../../context/ServiceContext';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RADIUS, SPACING, TEXT_VARIANTS, TOUCH_TARGET_DP } from '../../styles/tokens';
import { IconButton } from './Button';
import { FieldMessage } from './Field';
import { Typography } from './Typography';

/**
 * A whole number that is stepped within `min` and `max`, or typed. A typed value is left to the form to validate.
 * `onStep(nextValue)`, if given, replaces `onChange` and the announcement for the two buttons.
 */
export function Stepper({ label, accessibleName = label, value, onChange, onStep, min = 0, max = 999, error, hint }) {
  const styles = useStyles();
  const { screenReader } = useDevice();
  // An emptied input means 0, but must stay empty while the user types the new number.
  const [isCleared, setIsCleared] = useState(false);

  function applyStep(nextValue) {
    onChange(nextValue);
    screenReader.announceMessage(String(nextValue));
  }

  const handleStep = onStep ?? applyStep;

  function handleChangeText(text) {
    if (!/^\d*$/.test(text)) return;
    setIsCleared(text === '');
    onChange(Number(text));
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Typography style={styles.label}>{label}</Typography>
        <IconButton
          icon="subtract"
          color="info"
          label={`Decrease ${accessibleName}`}
          disabled={value <= min}
          style={styles.button}
          onPress={() => handleStep(Math.max(min, value - 1))}
        />
        <TextInput
          aria-label={accessibleName}
          inputMode="numeric"
          enterKeyHint="done"
          // On Android a centred single-line input keeps a drag from its scroll view.
          multiline={Platform.OS === 'android'}
          submitBehavior="blurAndSubmit"
          maxLength={3}
          selectTextOnFocus

          value={isCleared && value === 0 ? '' : String(value)}
          onChangeText={handleChangeText}
          onBlur={() => setIsCleared(false)}
          style={[styles.input, error && styles.invalid]}
        />
        <IconButton
          icon="add"
          color="info"
          label={`Increase ${accessibleName}`}
          disabled={value >= max}
          style={styles.button}
          onPress={() => handleStep(Math.min(max, value + 1))}
        />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flex: 1 },
  button: { backgroundColor: palette.infoSurface },
  input: {
    ...TEXT_VARIANTS.number,
    width: 54,
    minHeight: TOUCH_TARGET_DP,
    padding: 0,
    textAlign: 'center',
    textAlignVertical: 'center',
    color: palette.text,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.inputEdge,
  },
  invalid: { color: palette.danger, borderColor: palette.danger },
}));

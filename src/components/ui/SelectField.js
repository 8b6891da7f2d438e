import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { SPACING, TOUCH_TARGET_DP } from '../../styles/tokens';
import { Field, useInputStyles } from './Field';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

// On iOS the picker is a tall wheel. Elsewhere it is a dropdown.
const IS_WHEEL = Platform.OS === 'ios';

/** `options` are `{ value, label }`. Values may be of any type, null included. `action` is rendered beside it. */
export function SelectField({ label, options, value, onChange, error, hint, action, disabled = false }) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedIndex = Math.max(
    0,
    options.findIndex((option) => option.value === value),
  );
  const selectedLabel = options[selectedIndex].label;

  function toggleWheel() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  const picker = (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      enabled={!disabled}
      selectedValue={String(selectedIndex)}
      onValueChange={(_itemValue, index) => onChange(options[index].value)}
      itemStyle={inputStyles.text}
      style={[inputStyles.text, !IS_WHEEL && styles.dropdown]}
    >
      {options.map((option, index) => (
        <Picker.Item key={String(option.value)} label={option.label} value={String(index)} />
      ))}
    </Picker>
  );
  // A dropdown cuts a long choice off, so this wrapping copy covers it and lets touches through.
  const summary = (
    <View aria-hidden style={styles.summary}>
      <Typography color={disabled ? 'muted' : 'text'} style={styles.summaryText}>
        {selectedLabel}
      </Typography>
      <Glyph name={isExpanded ? 'collapse' : 'expand'} color={disabled ? 'edge' : 'muted'} />
    </View>
  );

  return (
    <Field label={label} error={error} hint={hint}>
      <View style={styles.row}>
        <View style={[inputStyles.box, styles.box, error && inputStyles.invalid]}>
          {IS_WHEEL && (
            <Touchable
              label={`${label}, ${selectedLabel}`}
              aria-expanded={isExpanded}
              disabled={disabled}
              onPress={toggleWheel}
            >
              {summary}
            </Touchable>
          )}
          {(!IS_WHEEL || isExpanded) && picker}
          {!IS_WHEEL && summary}
        </View>
        {action}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  box: { flex: 1, paddingHorizontal: 0, overflow: 'hidden' },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_DP,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
    backgroundColor: palette.card,
    pointerEvents: 'none',
  },
  summaryText: { flex: 1 },
  dropdown: { position: 'absolute', width: '100%', height: '100%', backgroundColor: palette.card },
}));

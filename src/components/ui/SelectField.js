import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { SPACING, TOUCH_TARGET_DP } from '../../styles/tokens';
import { Field, useInputStyles } from './Field';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** `options` are `{ value, label }`. Values may be of any type, null included. */
export function SelectField({ label, options, value, onChange, error, hint, disabled = false }) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const palette = usePalette();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedIndex = Math.max(
    0,
    options.findIndex((option) => option.value === value),
  );
  // On iOS the picker is a tall wheel, so it stays collapsed until its row is pressed.
  const isWheel = Platform.OS === 'ios';

  return (
    <Field label={label} error={error} hint={hint}>
      <View style={[inputStyles.box, styles.box, error && inputStyles.invalid]}>
        {isWheel && (
          <Touchable
            label={`${label}, ${options[selectedIndex].label}`}
            aria-expanded={isExpanded}
            disabled={disabled}
            style={styles.summary}
            onPress={() => setIsExpanded(!isExpanded)}
          >
            <Typography style={styles.summaryText}>{options[selectedIndex].label}</Typography>
            <Glyph name={isExpanded ? 'collapse' : 'expand'} color="muted" />
          </Touchable>
        )}
        {(!isWheel || isExpanded) && (
          <Picker
            aria-label={label}
            accessibilityLabel={label}
            enabled={!disabled}
            selectedValue={String(selectedIndex)}
            onValueChange={(_itemValue, index) => onChange(options[index].value)}
            dropdownIconColor={palette.muted}
            itemStyle={inputStyles.text}
            style={[inputStyles.text, styles.picker]}
          >
            {options.map((option, index) => (
              <Picker.Item key={String(option.value)} label={option.label} value={String(index)} />
            ))}
          </Picker>
        )}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((palette) => ({
  box: { paddingHorizontal: SPACING.sm, overflow: 'hidden' },
  summary: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs },
  summaryText: { flex: 1 },
  picker: { minHeight: TOUCH_TARGET_DP, marginVertical: -1, borderWidth: 0, backgroundColor: palette.card },
}));

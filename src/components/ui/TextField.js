import { StyleSheet, TextInput } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { SPACING } from '../../styles/tokens';
import { Field, useInputStyles } from './Field';

export function TextField({ label, value, onChange, error, hint, multiline = false, style, ...inputProps }) {
  const inputStyles = useInputStyles();
  const palette = usePalette();
  return (
    <Field label={label} error={error} hint={hint}>
      <TextInput
        aria-label={label}
        accessibilityHint={error || hint}
        value={value}
        onChangeText={onChange}
        multiline={multiline}
        // Without a return key type, the number pads of iOS have no Done key.
        enterKeyHint={multiline ? undefined : 'done'}
        placeholderTextColor={palette.muted}
        style={[inputStyles.box, inputStyles.text, error && inputStyles.invalid, multiline && styles.multiline, style]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { formatLongDate, parseLocalDate, toLocalDate } from '../models/localDate';

/** `value` and the argument of `onChange` are YYYY-MM-DD. */
export function DatePicker({ label, value, onChange, textStyle, colorScheme }) {
  const pickerProps = {
    mode: 'date',
    value: parseLocalDate(value),
    onValueChange: (_event, date) => onChange(toLocalDate(date)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        themeVariant={colorScheme}
        style={styles.compactPicker}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${formatLongDate(value)}`}
      style={styles.button}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    >
      <Text style={textStyle}>{formatLongDate(value)}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  compactPicker: { alignSelf: 'flex-start' },
  button: { flexGrow: 1, justifyContent: 'center' },
});

import { StyleSheet } from 'react-native';

export function BrowserDatePicker({ label, value, onChange, textStyle, colorScheme }) {
  const style = {
    ...StyleSheet.flatten(textStyle),
    colorScheme,
    height: 48,
    margin: '-1px 0',
    minWidth: 0,
    padding: 0,
    border: 0,
    background: 'none',
  };
  // The native pickers cannot be emptied, so an incomplete date is ignored here too.
  const handleChange = (event) => event.target.value && onChange(event.target.value);
  return <input type="date" aria-label={label} value={value} max="9999-12-31" style={style} onChange={handleChange} />;
}

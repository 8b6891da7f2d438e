import { View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useDevice } from '../../context/ServiceContext';
import { Field, useInputStyles } from './Field';

export function DateField({ label, value, onChange, error }) {
  const { DatePicker } = useDevice();
  const inputStyles = useInputStyles();
  const palette = usePalette();
  return (
    <Field label={label} error={error}>
      <View style={[inputStyles.box, error && inputStyles.invalid]}>
        <DatePicker
          label={label}
          value={value}
          onChange={onChange}
          textStyle={inputStyles.text}
          colorScheme={palette.scheme}
        />
      </View>
    </Field>
  );
}

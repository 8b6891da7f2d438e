import { useState } from 'react';
import { View } from 'react-native';
import { TextField } from '../ui/TextField';
import { RadioRow } from '../ui/ToggleRows';

/** A phone or email field. Where the address book has several `choices`, they are listed below it. */
function ChannelField({ form, field, label, choices = [], ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const { value, error, onChange } = form.getFieldProps(field);
  return (
    <View>
      <TextField
        label={label}
        value={value}
        // A partly typed value is invalid, so its error waits for blur or Save.
        error={isFocused && !form.submitError ? undefined : error}
        autoCorrect={false}
        onChange={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {choices.length > 1 && (
        <View role="radiogroup" aria-label={`${label} to keep`}>
          {choices.map((choice) => (
            <RadioRow key={choice} label={choice} isSelected={choice === value} onPress={() => onChange(choice)} />
          ))}
        </View>
      )}
    </View>
  );
}

/** The fields of the contact `form`. `phones` and `emails` are the choices of an import under review. */
export function ContactFields({ form, phones, emails }) {
  return (
    <>
      <TextField label="Name" autoCapitalize="words" autoCorrect={false} {...form.getFieldProps('name')} />
      <TextField label="Relation" placeholder="Mother, trainer…" {...form.getFieldProps('relation')} />
      <ChannelField form={form} field="phone" label="Phone" choices={phones} inputMode="tel" />
      <ChannelField form={form} field="email" label="Email" choices={emails} inputMode="email" autoCapitalize="none" />
    </>
  );
}

import { useRef } from 'react';
import { HAND_LABELS, POSITION_LABELS } from '../../models/player';
import { toOptions } from '../../utils/collections';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Columns } from '../ui/Columns';
import { TextField } from '../ui/TextField';

const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
};

/** The name, jersey, position and hand of a `form` on playerInputSchema. */
export function PlayerFields({ form, autoFocus = false }) {
  const lastNameRef = useRef(null);
  const jerseyRef = useRef(null);
  return (
    <>
      <Columns>
        <TextField
          label="First name"
          autoFocus={autoFocus}
          onSubmitEditing={() => lastNameRef.current.focus()}
          {...NAME_INPUT_PROPS}
          {...form.getFieldProps('firstName')}
        />
        <TextField
          ref={lastNameRef}
          label="Last name"
          onSubmitEditing={() => jerseyRef.current.focus()}
          {...NAME_INPUT_PROPS}
          {...form.getFieldProps('lastName')}
        />
      </Columns>
      <TextField ref={jerseyRef} label="Jersey number" inputMode="numeric" {...form.getFieldProps('jerseyText')} />
      <ChoiceChips
        label="Position"
        isOptional
        options={toOptions(POSITION_LABELS)}
        {...form.getFieldProps('position')}
      />
      <ChoiceChips label="Hand" isOptional options={toOptions(HAND_LABELS)} {...form.getFieldProps('hand')} />
    </>
  );
}

import { useState } from 'react';
import { DialogCard } from '../dialogs/DialogCard';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

/** Edits a text and calls `onChange(text)` on each keystroke, so that no way of closing the dialog loses it. */
export function LiveTextDialog({ title, initialText, onChange, onClose, ...fieldProps }) {
  const [text, setText] = useState(initialText);

  function handleChange(nextText) {
    setText(nextText);
    onChange(nextText);
  }

  return (
    <DialogCard title={title} cancelLabel={null} confirmButton={<Button label="Done" onPress={onClose} />}>
      <TextField
        autoFocus
        value={text}
        onChange={handleChange}
        onSubmitEditing={fieldProps.multiline ? undefined : () => onClose()}
        {...fieldProps}
      />
    </DialogCard>
  );
}

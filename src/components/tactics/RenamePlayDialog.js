import { useForm } from '../../hooks/useForm';
import { playInputSchema } from '../../models/schemas/playSchema';
import { DialogCard } from '../dialogs/DialogCard';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

/** Closes with the new name. */
export function RenamePlayDialog({ play, onClose }) {
  const form = useForm(playInputSchema, { name: play.name });

  function submitName() {
    if (form.validateForm()) onClose(form.values.name);
  }

  return (
    <DialogCard title="Rename play" onCancel={onClose} confirmButton={<Button label="Save" onPress={submitName} />}>
      <TextField
        label="Name"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitName}
        {...form.getFieldProps('name')}
      />
    </DialogCard>
  );
}

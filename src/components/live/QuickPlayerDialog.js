import { useForm } from '../../hooks/useForm';
import { PLAYER_DEFAULTS } from '../../models/player';
import { playerInputSchema } from '../../models/schemas/playerSchema';
import { DialogCard } from '../dialogs/DialogCard';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { TextField } from '../ui/TextField';

/** The least that identifies a new player during a game. Closes with the player's fields. */
export function QuickPlayerDialog({ onClose }) {
  const form = useForm(playerInputSchema, PLAYER_DEFAULTS);
  const confirmButton = <Button label="Add player" onPress={() => form.validateForm() && onClose(form.changes)} />;
  return (
    <DialogCard title="New Player" onCancel={onClose} confirmButton={confirmButton}>
      <TextField label="Jersey number" inputMode="numeric" {...form.getFieldProps('jerseyText')} />
      <Columns>
        <TextField label="First name" autoCapitalize="words" autoCorrect={false} {...form.getFieldProps('firstName')} />
        <TextField label="Last name" autoCapitalize="words" autoCorrect={false} {...form.getFieldProps('lastName')} />
      </Columns>
    </DialogCard>
  );
}

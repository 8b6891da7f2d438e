import { useState } from 'react';
import { useForm } from '../../hooks/useForm';
import { formatJerseyAndName, PLAYER_DEFAULTS } from '../../models/player';
import { playerInputSchema } from '../../models/schemas/playerSchema';
import { parseInput } from '../../models/validation';
import { DialogCard } from '../dialogs/DialogCard';
import { PlayerFields } from '../players/PlayerFields';
import { Button } from '../ui/Button';
import { SwitchRow } from '../ui/ToggleRows';

/** Corrects one entry of an import plan. Closes with the changes to its row, which is then included. */
export function ImportRowDialog({ entry: { row, status, player }, onClose }) {
  const form = useForm(playerInputSchema, { ...PLAYER_DEFAULTS, ...row.fields });
  const [isDistinct, setIsDistinct] = useState(Boolean(row.isDistinct));

  function applyChanges() {
    if (!form.validateForm()) return;
    const fields = parseInput(playerInputSchema, form.values);
    const correctedFields = [...(row.correctedFields ?? []), ...Object.keys(form.changes)];
    onClose({ fields, correctedFields, isDistinct, isExcluded: false, skipReason: null, warning: '' });
  }

  return (
    <DialogCard
      title="Correct this row"
      message={row.sourceText}
      onCancel={onClose}
      confirmButton={<Button label="Done" onPress={applyChanges} />}
    >
      <PlayerFields form={form} />
      {(player || status === 'repeated' || row.isDistinct) && (
        <SwitchRow
          label="This is a different player"
          description={`Not the same person as ${formatJerseyAndName(player ?? row.fields)}`}
          value={isDistinct}
          onChange={setIsDistinct}
        />
      )}
    </DialogCard>
  );
}

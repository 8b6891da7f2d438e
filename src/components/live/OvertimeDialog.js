import { useState } from 'react';
import { PERIOD_LENGTH_RANGE_MIN } from '../../models/gameFormat';
import { gameFormatSchema } from '../../models/schemas/gameSchema';
import { DialogCard } from '../dialogs/DialogCard';
import { Button } from '../ui/Button';
import { Stepper } from '../ui/Stepper';

/** Closes with the length of the next overtime period, in minutes. */
export function OvertimeDialog({ initialLengthMin, onClose }) {
  const [lengthMin, setLengthMin] = useState(initialLengthMin);
  const error = gameFormatSchema.shape.periodLengthMin.safeParse(lengthMin).error?.issues[0].message;
  const confirmButton = <Button label="Go to overtime" disabled={Boolean(error)} onPress={() => onClose(lengthMin)} />;
  return (
    <DialogCard title="Overtime" onCancel={onClose} confirmButton={confirmButton}>
      <Stepper
        label="Length in minutes"
        {...PERIOD_LENGTH_RANGE_MIN}
        value={lengthMin}
        onChange={setLengthMin}
        error={error}
      />
    </DialogCard>
  );
}

import { useState } from 'react';
import { splitSeconds } from '../../models/statLine';
import { DialogCard } from '../dialogs/DialogCard';
import { Button } from '../ui/Button';
import { DurationSteppers, toTotalSeconds } from './DurationSteppers';

/** Closes with `{ durationSec }`. */
export function DurationDialog({ initialDurationSec, onClose }) {
  const [duration, setDuration] = useState(splitSeconds(initialDurationSec));
  const confirmButton = <Button label="Set" onPress={() => onClose({ durationSec: toTotalSeconds(duration) })} />;
  return (
    <DialogCard title="Change length" onCancel={onClose} confirmButton={confirmButton}>
      <DurationSteppers value={duration} onChange={setDuration} />
    </DialogCard>
  );
}

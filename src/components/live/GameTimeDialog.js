import { useState } from 'react';
import { formatDuration, formatPeriod, getPeriodLengthSec } from '../../models/gameFormat';
import { splitSeconds } from '../../models/statLine';
import { DialogCard } from '../dialogs/DialogCard';
import { Button } from '../ui/Button';
import { ChoiceChips } from '../ui/ChoiceChips';
import { FieldMessage } from '../ui/Field';
import { SwitchRow } from '../ui/ToggleRows';
import { DurationSteppers, toTotalSeconds } from './DurationSteppers';

/** Takes a period and the time left. Closes with `{ period, clockSec, isSessionStart }`; `clockSec` is time gone. */
export function GameTimeDialog({ title, format, lastPeriod, initialTime, offersSessionStart = false, onClose }) {
  const [period, setPeriod] = useState(initialTime.period);
  const [timeLeft, setTimeLeft] = useState(
    splitSeconds(Math.max(0, getPeriodLengthSec(format, period) - initialTime.clockSec)),
  );
  const [isSessionStart, setIsSessionStart] = useState(offersSessionStart);
  const periodLengthSec = getPeriodLengthSec(format, period);
  const clockSec = periodLengthSec - toTotalSeconds(timeLeft);
  const periodOptions = Array.from({ length: lastPeriod }, (_, index) => ({
    value: index + 1,
    label: formatPeriod(format, index + 1),
  }));

  return (
    <DialogCard
      title={title}
      onCancel={onClose}
      confirmButton={
        <Button label="Set" disabled={clockSec < 0} onPress={() => onClose({ period, clockSec, isSessionStart })} />
      }
    >
      <ChoiceChips label="Period" options={periodOptions} value={period} onChange={setPeriod} />
      <DurationSteppers labelSuffix=" left" value={timeLeft} onChange={setTimeLeft} />
      <FieldMessage error={clockSec < 0 && `This period is only ${formatDuration(periodLengthSec)} long.`} />
      {offersSessionStart && (
        <SwitchRow
          label="I’m joining the game here"
          description="Time in goal counts from this time."
          value={isSessionStart}
          onChange={setIsSessionStart}
        />
      )}
    </DialogCard>
  );
}

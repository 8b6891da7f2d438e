import { useState } from 'react';
import { formatDuration, formatPeriod, getPeriodLengthSec } from '../../models/gameFormat';
import { splitSeconds } from '../../models/statLine';
import { DialogCard } from '../dialogs/DialogCard';
import { Button } from '../ui/Button';
import { ChoiceChips } from '../ui/ChoiceChips';
import { FieldMessage } from '../ui/Field';
import { DurationSteppers, toTotalSeconds } from './DurationSteppers';

/** Takes a period and the time left, as the scoreboard shows it. Closes with `{ period, clockSec }` as time gone. */
export function GameTimeDialog({ title, format, lastPeriod, initialTime, onClose }) {
  const [period, setPeriod] = useState(initialTime.period);
  const [timeLeft, setTimeLeft] = useState(
    splitSeconds(Math.max(0, getPeriodLengthSec(format, period) - initialTime.clockSec)),
  );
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
      confirmButton={<Button label="Set" disabled={clockSec < 0} onPress={() => onClose({ period, clockSec })} />}
    >
      <ChoiceChips label="Period" options={periodOptions} value={period} onChange={setPeriod} />
      <DurationSteppers labelSuffix=" left" value={timeLeft} onChange={setTimeLeft} />
      <FieldMessage error={clockSec < 0 && `This period is only ${formatDuration(periodLengthSec)} long.`} />
    </DialogCard>
  );
}

import { useDevice } from '../../context/ServiceContext';
import { formatDuration } from '../../models/gameFormat';
import { splitSeconds } from '../../models/statLine';
import { Stepper } from '../ui/Stepper';

export const toTotalSeconds = ({ minutes, seconds }) => minutes * 60 + seconds;

/** `value` is `{ minutes, seconds }`. `nameSuffix` is added to the accessible names only. */
export function DurationSteppers({ labelSuffix = '', nameSuffix = '', value, onChange }) {
  const { screenReader } = useDevice();
  const getLabelProps = (unit) => ({ label: unit + labelSuffix, accessibleName: unit + labelSuffix + nameSuffix });

  // A step past 0 or 59 carries into the minutes.
  function stepSeconds(seconds) {
    const totalSeconds = toTotalSeconds({ ...value, seconds });
    onChange(splitSeconds(totalSeconds));
    screenReader.announceMessage(formatDuration(totalSeconds));
  }

  return (
    <>
      <Stepper
        {...getLabelProps('Minutes')}
        value={value.minutes}
        onChange={(minutes) => onChange({ ...value, minutes })}
      />
      <Stepper
        {...getLabelProps('Seconds')}
        min={value.minutes > 0 ? -1 : 0}
        value={value.seconds}
        onChange={(seconds) => onChange({ ...value, seconds })}
        onStep={stepSeconds}
      />
    </>
  );
}

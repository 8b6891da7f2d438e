import { Stepper } from '../ui/Stepper';

export const toTotalSeconds = ({ minutes, seconds }) => minutes * 60 + seconds;

/** `value` is `{ minutes, seconds }`. `nameSuffix` is added to the accessible names only. */
export function DurationSteppers({ labelSuffix = '', nameSuffix = '', value, onChange }) {
  const getLabelProps = (unit) => ({ label: unit + labelSuffix, accessibleName: unit + labelSuffix + nameSuffix });
  return (
    <>
      <Stepper
        {...getLabelProps('Minutes')}
        value={value.minutes}
        onChange={(minutes) => onChange({ ...value, minutes })}
      />
      <Stepper
        {...getLabelProps('Seconds')}
        max={59}
        value={value.seconds}
        onChange={(seconds) => onChange({ ...value, seconds })}
      />
    </>
  );
}

import { ChoiceChips } from '../../../components/ui/ChoiceChips';
import { Panel } from '../../../components/ui/Panel';
import { Stepper } from '../../../components/ui/Stepper';
import { FORMAT_PRESETS, PERIOD_COUNT_RANGE, PERIOD_LENGTH_RANGE_MIN } from '../../../models/gameFormat';
import { DISCIPLINE_LABELS } from '../../../models/team';
import { toOptions } from '../../../utils/collections';

const PRESET_OPTIONS = FORMAT_PRESETS.map(({ label, ...value }) => ({
  value,
  label: `${label} ${value.periods}×${value.periodLengthMin}`,
}));

export function FormatPanel({ form }) {
  const { periods, periodLengthMin, overtimeLengthsMin } = form.values;
  const preset = PRESET_OPTIONS.find(
    ({ value }) => value.periods === periods && value.periodLengthMin === periodLengthMin,
  );
  return (
    <Panel title="Format">
      <ChoiceChips label="Rules" options={toOptions(DISCIPLINE_LABELS)} {...form.getFieldProps('discipline')} />
      <ChoiceChips label="Preset" options={PRESET_OPTIONS} value={preset?.value} onChange={form.setFields} />
      <Stepper label="Periods" {...PERIOD_COUNT_RANGE} {...form.getFieldProps('periods')} />
      <Stepper label="Minutes per period" {...PERIOD_LENGTH_RANGE_MIN} {...form.getFieldProps('periodLengthMin')} />
      <Stepper
        label="Minutes per overtime"
        {...PERIOD_LENGTH_RANGE_MIN}
        value={overtimeLengthsMin[0]}
        error={form.errors['overtimeLengthsMin.0']}
        onChange={(lengthMin) => form.setFields({ overtimeLengthsMin: [lengthMin] })}
      />
    </Panel>
  );
}

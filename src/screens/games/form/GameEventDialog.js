import { useState } from 'react';
import { DialogCard } from '../../../components/dialogs/DialogCard';
import { DurationSteppers, toTotalSeconds } from '../../../components/live/DurationSteppers';
import { Button } from '../../../components/ui/Button';
import { ChoiceChips } from '../../../components/ui/ChoiceChips';
import { Columns } from '../../../components/ui/Columns';
import { FieldMessage } from '../../../components/ui/Field';
import { SelectField } from '../../../components/ui/SelectField';
import { TextField } from '../../../components/ui/TextField';
import { useForm } from '../../../hooks/useForm';
import { getGameFormat, getOpponentLabel } from '../../../models/game';
import { clearInapplicableFields, EVENT_TYPE_LABELS, getApplicableFields } from '../../../models/gameEvent';
import { formatDuration, formatPeriod, getPeriodLengthSec } from '../../../models/gameFormat';
import { PENALTY_LENGTHS_SEC } from '../../../models/live/penalties';
import { comparePlayersByJersey, formatPlayerLabel } from '../../../models/player';
import { gameEventInputSchema } from '../../../models/schemas/gameEventSchema';
import { splitSeconds } from '../../../models/statLine';
import { getTeamLabel } from '../../../models/team';
import { listDistinct, toOptions } from '../../../utils/collections';

// Some rule books give a card four or five minutes.
const INFRACTION_DURATIONS_SEC = [...PENALTY_LENGTHS_SEC, 240, 300];
const OVERTIME_OPTION_COUNT = 8;

/** A scoreless overtime period has no event, so an overtime game offers several periods past its last event. */
function listPeriodOptions(game, format) {
  const lastPeriod = Math.max(format.periods, ...game.events.map((event) => event.period));
  return Array.from({ length: lastPeriod + (game.overtime ? OVERTIME_OPTION_COUNT : 1) }, (_, index) => ({
    value: index + 1,
    label: formatPeriod(format, index + 1),
  }));
}

function ParticipantFields({ form, players }) {
  const { hasPlayer, hasAssist, hasDuration } = getApplicableFields(form.values);
  const playerOptions = players.map((player) => ({ value: player.id, label: formatPlayerLabel(player) }));
  const assistOptions = playerOptions.filter((option) => option.value !== form.values.playerId);
  const durationOptions = listDistinct([...INFRACTION_DURATIONS_SEC, form.values.durationSec]).map((value) => ({
    value,
    label: formatDuration(value),
  }));
  if (!hasPlayer && !hasDuration) return null;

  return (
    <Columns>
      {hasPlayer && (
        <SelectField
          label="Player"
          options={[{ value: null, label: 'No player' }, ...playerOptions]}
          {...form.getFieldProps('playerId')}
        />
      )}
      {hasAssist && (
        <SelectField
          label="Assist"
          options={[{ value: null, label: 'No assist' }, ...assistOptions]}
          {...form.getFieldProps('assistPlayerId')}
        />
      )}
      {hasDuration && (
        <SelectField
          label="Penalty time"
          options={[{ value: null, label: 'None' }, ...durationOptions]}
          {...form.getFieldProps('durationSec')}
        />
      )}
    </Columns>
  );
}

/** Edits `event` of the form values `game`, and closes with the edited event. */
export function GameEventDialog({ event, game, team, playersById, onClose }) {
  const format = getGameFormat(game);
  const form = useForm(gameEventInputSchema, event);
  const [timeLeft, setTimeLeft] = useState(
    splitSeconds(Math.max(0, getPeriodLengthSec(format, event.period) - event.clockSec)),
  );
  const periodLengthSec = getPeriodLengthSec(format, form.values.period);
  const clockSec = periodLengthSec - toTotalSeconds(timeLeft);
  const isNew = !game.events.includes(event);
  const players = listDistinct([...game.lines.map((line) => line.playerId), event.playerId, event.assistPlayerId])
    .map((playerId) => playersById[playerId])
    .sort(comparePlayersByJersey);

  const handleConfirm = () => onClose(clearInapplicableFields({ ...form.values, clockSec }));

  return (
    <DialogCard
      title={isNew ? 'Add event' : 'Edit event'}
      onCancel={onClose}
      confirmButton={<Button label={isNew ? 'Add' : 'Done'} disabled={clockSec < 0} onPress={handleConfirm} />}
    >
      <Columns>
        <SelectField label="Type" options={toOptions(EVENT_TYPE_LABELS)} {...form.getFieldProps('type')} />
        <SelectField label="Period" options={listPeriodOptions(game, format)} {...form.getFieldProps('period')} />
      </Columns>
      <DurationSteppers labelSuffix=" left" value={timeLeft} onChange={setTimeLeft} />
      <FieldMessage error={clockSec < 0 && `Enter a time from 0:00 to ${formatDuration(periodLengthSec)}.`} />
      <ChoiceChips
        label="Side"
        options={toOptions({ us: getTeamLabel(team), them: getOpponentLabel(game) })}
        {...form.getFieldProps('side')}
      />
      <ParticipantFields form={form} players={players} />
      <TextField label="Detail" placeholder="Extra man, slashing…" {...form.getFieldProps('detail')} />
    </DialogCard>
  );
}

import { DialogCard } from '../../../components/dialogs/DialogCard';
import { Button } from '../../../components/ui/Button';
import { ChoiceChips } from '../../../components/ui/ChoiceChips';
import { Columns } from '../../../components/ui/Columns';
import { SelectField } from '../../../components/ui/SelectField';
import { Stepper } from '../../../components/ui/Stepper';
import { TextField } from '../../../components/ui/TextField';
import { useForm } from '../../../hooks/useForm';
import { getGameFormat, getOpponentLabel } from '../../../models/game';
import { clearInapplicableFields, EVENT_TYPE_LABELS, getApplicableFields } from '../../../models/gameEvent';
import { formatDuration, formatPeriod, getPeriodLengthSec } from '../../../models/gameFormat';
import { comparePlayersByJersey, formatPlayerLabel } from '../../../models/player';
import { createEventTimeSchema } from '../../../models/schemas/gameEventSchema';
import { splitSeconds } from '../../../models/statLine';
import { getTeamLabel } from '../../../models/team';
import { toOptions } from '../../../utils/collections';

const INFRACTION_DURATIONS_SEC = [30, 60, 120, 180, 240, 300];

const listDistinct = (items) => [...new Set(items.filter(Boolean))];

function getTimeLeft(format, period, clockSec) {
  const { minutes, seconds } = splitSeconds(Math.max(0, getPeriodLengthSec(format, period) - clockSec));
  return { minutesLeft: minutes, secondsLeft: seconds };
}

/** Regulation, then overtime periods: scoreless ones have no event, so an overtime game offers several more. */
function listPeriodOptions(game, format) {
  const lastPeriod = Math.max(format.periods, ...game.events.map((event) => event.period));
  return Array.from({ length: lastPeriod + (game.overtime ? 6 : 1) }, (_, index) => ({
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
export function EventDialog({ event, game, team, playersById, onClose }) {
  const format = getGameFormat(game);
  const form = useForm(createEventTimeSchema(format), {
    ...event,
    ...getTimeLeft(format, event.period, event.clockSec),
  });
  const isNew = !game.events.includes(event);
  const players = listDistinct([...game.lines.map((line) => line.playerId), event.playerId, event.assistPlayerId])
    .map((playerId) => playersById[playerId])
    .sort(comparePlayersByJersey);

  function handleConfirm() {
    if (!form.validateForm()) return;
    const { minutesLeft, secondsLeft, ...fields } = form.values;
    const clockSec = getPeriodLengthSec(format, fields.period) - minutesLeft * 60 - secondsLeft;
    onClose(clearInapplicableFields({ ...fields, clockSec }));
  }

  return (
    <DialogCard
      title={isNew ? 'Add event' : 'Edit event'}
      onCancel={onClose}
      confirmButton={<Button label={isNew ? 'Add' : 'Done'} onPress={handleConfirm} />}
    >
      <Columns>
        <SelectField label="Type" options={toOptions(EVENT_TYPE_LABELS)} {...form.getFieldProps('type')} />
        <SelectField label="Period" options={listPeriodOptions(game, format)} {...form.getFieldProps('period')} />
      </Columns>
      <Stepper label="Minutes left" {...form.getFieldProps('minutesLeft')} />
      <Stepper label="Seconds left" max={59} {...form.getFieldProps('secondsLeft')} />
      <ChoiceChips
        label="Side"
        options={toOptions({ us: getTeamLabel(team), them: getOpponentLabel(game) })}
        {...form.getFieldProps('side')}
      />
      <ParticipantFields form={form} players={players} />
      <TextField label="Detail" placeholder="Extra man, slashing, yellow card…" {...form.getFieldProps('detail')} />
    </DialogCard>
  );
}

import { GameEventList } from '../../../components/games/GameEventList';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Button, IconButton } from '../../../components/ui/Button';
import { Columns } from '../../../components/ui/Columns';
import { FieldMessage } from '../../../components/ui/Field';
import { Panel } from '../../../components/ui/Panel';
import { SelectField } from '../../../components/ui/SelectField';
import { useDialogs } from '../../../context/DialogContext';
import { useDevice } from '../../../context/ServiceContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { getGameFormat } from '../../../models/game';
import { EVENT_TYPE_LABELS, GAME_EVENT_DEFAULTS } from '../../../models/gameEvent';
import { putEvent, removeEvent, setFormatFields } from '../../../models/gameForm/formValues';
import { formatGameTime, PERIOD_COUNT_RANGE, PERIOD_LENGTH_RANGE_MIN } from '../../../models/gameFormat';
import { formatCount } from '../../../utils/text';
import { GameEventDialog } from './GameEventDialog';

const listRangeOptions = ({ min, max }, unit) =>
  Array.from({ length: max - min + 1 }, (_, index) => ({ value: min + index, label: formatCount(min + index, unit) }));

function FormatFields({ format, applyEdit }) {
  const getFieldProps = (field) => ({
    value: format[field],
    onChange: (value) => applyEdit(setFormatFields, { [field]: value }),
  });
  return (
    <Columns>
      <SelectField
        label="Periods"
        options={listRangeOptions(PERIOD_COUNT_RANGE, 'period')}
        {...getFieldProps('periods')}
      />
      <SelectField
        label="Period length"
        options={listRangeOptions(PERIOD_LENGTH_RANGE_MIN, 'minute')}
        {...getFieldProps('periodLengthMin')}
      />
    </Columns>
  );
}

export function EventsEditor({ form: { values, hints, team, playersById, lockedPlayerIds, applyEdit } }) {
  const device = useDevice();
  const { showDialog } = useDialogs();
  const format = getGameFormat(values);

  const [editEvent] = useAsyncAction(async (event) => {
    const edited = await showDialog(GameEventDialog, { event, game: values, team, playersById });
    if (edited) applyEdit(putEvent, edited);
  });

  function addEvent() {
    const { period, clockSec } = values.events.at(-1) ?? GAME_EVENT_DEFAULTS;
    editEvent({ ...GAME_EVENT_DEFAULTS, id: device.createId(), period, clockSec });
  }

  function renderButtons(event) {
    const name = `${EVENT_TYPE_LABELS[event.type]} at ${formatGameTime(format, event)}`;
    return (
      <>
        <IconButton icon="edit" color="link" label={`Edit ${name}`} onPress={() => editEvent(event)} />
        <IconButton
          icon="close"
          color="muted"
          label={`Remove ${name}`}
          onPress={() => applyEdit(removeEvent, event.id)}
        />
      </>
    );
  }

  return (
    <ScrollBody>
      <Panel>
        {/* A game with live history takes its format from the session. */}
        {lockedPlayerIds.length === 0 && <FormatFields format={format} applyEdit={applyEdit} />}
        <Button variant="tinted" icon="add" label="Add event" onPress={addEvent} />
        <FieldMessage hint="Record goals, infractions and timeouts. Events never change the score or anyone’s stats." />
      </Panel>
      {values.events.length > 0 && (
        <GameEventList
          events={values.events}
          game={values}
          team={team}
          playersById={playersById}
          renderTrailing={renderButtons}
        />
      )}
      <FieldMessage hint={hints.events} />
    </ScrollBody>
  );
}

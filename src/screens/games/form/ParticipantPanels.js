import { Button, IconButton } from '../../../components/ui/Button';
import { Field } from '../../../components/ui/Field';
import { LinkRow } from '../../../components/ui/MenuRow';
import { Notice } from '../../../components/ui/Notice';
import { Panel } from '../../../components/ui/Panel';
import { SelectField } from '../../../components/ui/SelectField';
import { LOCKED_MESSAGE } from '../../../models/game';
import { selectPlayer, selectTeam } from '../../../models/gameForm/formValues';
import { formatJerseyAndName } from '../../../models/player';
import { formatCount, joinParts } from '../../../utils/text';
import { AddPlayerButtons } from './AddPlayerButtons';

/** A picker of records beside a button that creates one. With nothing to pick, only the button is shown. */
function RecordSelect({ label, options, createLabel, onCreate, error, disabled, ...selectProps }) {
  if (options.every((option) => option.value === null)) {
    return (
      <Field label={label} error={error}>
        <Button variant="tinted" icon="add" label={createLabel} onPress={onCreate} />
      </Field>
    );
  }
  const createButton = (
    <IconButton isOutlined icon="add" color="link" label={createLabel} disabled={disabled} onPress={onCreate} />
  );
  return (
    <SelectField
      label={label}
      options={options}
      error={error}
      disabled={disabled}
      action={createButton}
      {...selectProps}
    />
  );
}

/** A stored game may reference a deleted player or team, which `records` omit. */
const includeSelected = (records, selected) =>
  selected && !records.includes(selected) ? [selected, ...records] : records;

function TeamSelect({ form: { team, options, applyEdit }, onCreate }) {
  const teams = includeSelected(options.teams, team);
  return (
    <RecordSelect
      label="Team"
      options={[
        { value: null, label: 'No team' },
        ...teams.map(({ id, name, season }) => ({ value: id, label: joinParts(name, season) })),
      ]}
      value={team?.id ?? null}
      onChange={(teamId) => applyEdit(selectTeam, teamId, options.teams)}
      createLabel="New Team"
      onCreate={onCreate}
    />
  );
}

const toPlayerOption = (player) => ({ value: player.id, label: formatJerseyAndName(player) });

export function PlayerPanel({ form, rosterActions }) {
  const { options, playersById, submitError, applyEdit } = form;
  const [{ playerId }] = form.values.lines;
  const isLocked = form.lockedPlayerIds.includes(playerId);
  const players = includeSelected(options.players, playersById[playerId]);

  return (
    <Panel>
      <RecordSelect
        label="Player"
        options={[{ value: null, label: 'Choose a player' }, ...players.map(toPlayerOption)]}
        value={playerId}
        onChange={(id) => id && applyEdit(selectPlayer, playersById[id], options.teams)}
        error={playerId === null ? submitError?.message : undefined}
        disabled={isLocked}
        createLabel="New Player"
        onCreate={rosterActions.createPlayer}
      />
      {isLocked && <Notice tone="neutral" icon="lock" message={LOCKED_MESSAGE} />}
      <TeamSelect form={form} onCreate={rosterActions.createTeam} />
    </Panel>
  );
}

export function TeamPanel({ form, rosterActions, onShowPlayers }) {
  const playerCount = form.values.lines.filter((line) => line.playerId).length;
  return (
    <Panel>
      <TeamSelect form={form} onCreate={rosterActions.createTeam} />
      {playerCount > 0 ? (
        <LinkRow
          icon="team"
          label={formatCount(playerCount, 'player')}
          description="Lineup and stats"
          onPress={onShowPlayers}
        />
      ) : (
        <Field label="Players">
          <AddPlayerButtons rosterActions={rosterActions} />
        </Field>
      )}
    </Panel>
  );
}

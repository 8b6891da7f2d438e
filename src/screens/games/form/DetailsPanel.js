import { Button } from '../../../components/ui/Button';
import { Columns } from '../../../components/ui/Columns';
import { DateField } from '../../../components/ui/DateField';
import { Panel } from '../../../components/ui/Panel';
import { TextField } from '../../../components/ui/TextField';
import { getDefaultSeason } from '../../../models/game';

export function DetailsPanel({ form: { values, team, getFieldProps } }) {
  const venueProps = getFieldProps('venue');
  return (
    <Panel>
      <TextField label="Opponent" autoCapitalize="words" autoCorrect={false} {...getFieldProps('opponent')} />
      <Columns minWidth={140}>
        <DateField label="Date" {...getFieldProps('date')} />
        <TextField
          label="Season"
          autoCapitalize="words"
          placeholder={getDefaultSeason(team, values.date)}
          {...getFieldProps('season')}
        />
      </Columns>
      <TextField label="Venue" autoCapitalize="words" autoCorrect={false} {...venueProps} />
      {Boolean(team?.homeField) && values.venue === '' && (
        <Button
          variant="tinted"
          label={`Home game at ${team.homeField}`}
          onPress={() => venueProps.onChange(team.homeField)}
        />
      )}
    </Panel>
  );
}

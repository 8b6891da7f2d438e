import { useTeams } from '../../hooks/queries/useTeams';
import { joinParts } from '../../utils/text';
import { SelectField } from '../ui/SelectField';

/** Chooses a team's id, or null. Renders nothing while there are no teams. */
export function TeamSelectField(fieldProps) {
  const teams = useTeams().data ?? [];
  if (teams.length === 0) return null;
  const teamOptions = teams.map((team) => ({ value: team.id, label: joinParts(team.name, team.season) }));
  return <SelectField label="Team" options={[{ value: null, label: 'No team' }, ...teamOptions]} {...fieldProps} />;
}

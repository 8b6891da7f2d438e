import { formatJerseyAndName, formatPlayerLabel } from '../../models/player';
import { ALL_SEASONS_LABEL, ALL_TEAMS_LABEL } from '../../models/season/seasonLabels';
import { toOptions } from '../../utils/collections';
import { compareText } from '../../utils/text';
import { Columns } from '../ui/Columns';
import { FilterButton } from './FilterButton';

const createPlayerOption = (player) => ({
  value: player.id,
  label: formatJerseyAndName(player),
  shortLabel: formatPlayerLabel(player),
});

export function SeasonFilter({ seasons, value, onChange }) {
  const options = [
    { value: null, label: ALL_SEASONS_LABEL },
    ...seasons.map((season) => ({ value: season, label: season })),
  ];
  return <FilterButton label="Season" options={options} value={value} onChange={onChange} />;
}

/** `stats` and `choices` come from getStatsOverview. */
export function StatsFilters({ stats: { filter, teamsById }, choices, onChange }) {
  const teamOptions = toOptions(choices.teamLabels)
    .map((option) => ({ ...option, shortLabel: teamsById[option.value]?.shortName }))
    .sort((left, right) => compareText(left.label, right.label));
  return (
    <Columns minWidth={88}>
      <SeasonFilter
        seasons={choices.seasons}
        value={filter.season}
        onChange={(season) => onChange({ ...filter, season })}
      />
      <FilterButton
        label="Team"
        options={[{ value: null, label: ALL_TEAMS_LABEL }, ...teamOptions]}
        value={filter.teamId}
        onChange={(teamId) => onChange({ ...filter, teamId })}
      />
      <FilterButton
        label="Player"
        options={[{ value: null, label: 'All players' }, ...choices.players.map(createPlayerOption)]}
        value={filter.playerId}
        onChange={(playerId) => onChange({ ...filter, playerId })}
      />
    </Columns>
  );
}

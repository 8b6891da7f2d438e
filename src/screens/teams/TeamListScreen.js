import { SearchableListLayout } from '../../components/layout/SearchableListLayout';
import { TeamListCard } from '../../components/teams/TeamListCard';
import { TeamListHero } from '../../components/teams/TeamListHero';
import { useTeamsWithRosters } from '../../hooks/queries/useTeams';
import { getTeamSearchText } from '../../models/team';
import { TeamDetail } from './TeamDetailScreen';

const NO_TEAMS = { icon: 'team', title: 'No teams yet', message: 'Add your team, then paste its roster.' };
const SEARCH = {
  label: 'Search teams',
  placeholder: 'Name or season',
  getText: getTeamSearchText,
  emptyState: { icon: 'search', title: 'No teams match', message: 'Try a name or a season.' },
};
const DETAIL = {
  Component: TeamDetail,
  routeName: 'TeamDetail',
  paramName: 'teamId',
  placeholder: { icon: 'team', title: 'A team’s roster and games appear here' },
};

export function TeamListScreen({ navigation }) {
  const teamsQuery = useTeamsWithRosters();
  return (
    <SearchableListLayout
      title="Teams"
      onBack={navigation.goBack}
      query={teamsQuery}
      search={SEARCH}
      detail={DETAIL}
      emptyState={NO_TEAMS}
      renderHeader={(teams) => <TeamListHero teams={teams} />}
      renderCard={(team, cardProps) => <TeamListCard team={team} {...cardProps} />}
    />
  );
}

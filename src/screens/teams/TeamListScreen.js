import { useState } from 'react';
import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { RecordList } from '../../components/layout/RecordList';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { SplitLayout } from '../../components/layout/SplitLayout';
import { TeamListCard } from '../../components/teams/TeamListCard';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { HeroCard } from '../../components/ui/HeroCard';
import { SearchField } from '../../components/ui/SearchField';
import { useTeamsWithRosters } from '../../hooks/queries/useTeams';
import { useListSelection } from '../../hooks/useListSelection';
import { getTeamSearchText } from '../../models/team';
import { filterBySearch } from '../../utils/text';
import { TeamDetail } from './TeamDetailScreen';

const NO_TEAMS = { icon: 'team', title: 'No teams yet', message: 'Add your team, then paste its roster in one go.' };
const NO_MATCHES = { icon: 'search', title: 'No teams match', message: 'Try a name or a season.' };
const PLACEHOLDER = { icon: 'team', title: 'A team’s roster and games appear here' };

function TeamListHero({ teams, children }) {
  const figures = [
    { label: 'Teams', value: teams.length },
    { label: 'Seasons', value: new Set(teams.map((team) => team.season).filter(Boolean)).size },
    { label: 'Players', value: new Set(teams.flatMap((team) => team.roster.map((player) => player.id))).size },
  ];
  const heroProps = teams.length > 0 ? { title: 'Your teams', figures } : { title: 'Start with your team' };
  return (
    <HeroCard eyebrow="Rosters and seasons" {...heroProps}>
      {children}
    </HeroCard>
  );
}

export function TeamListScreen({ navigation }) {
  const teamsQuery = useTeamsWithRosters();
  const [searchText, setSearchText] = useState('');
  const matches = filterBySearch(teamsQuery.data ?? [], searchText, getTeamSearchText);
  const { selectedId, openItem } = useListSelection({ items: matches, routeName: 'TeamDetail', paramName: 'teamId' });

  const renderHeader = (teams) => (
    <>
      <TeamListHero teams={teams}>
        <Button label="New Team" icon="add" onPress={() => navigation.navigate('TeamForm', { opensDetail: true })} />
      </TeamListHero>
      {teams.length > 0 && (
        <SearchField label="Search teams" placeholder="Name or season" value={searchText} onChange={setSearchText} />
      )}
    </>
  );
  return (
    <SplitLayout detail={selectedId && <TeamDetail key={selectedId} teamId={selectedId} />} placeholder={PLACEHOLDER}>
      <ScreenFrame title="Teams" onBack={navigation.goBack}>
        <QueryBoundary query={teamsQuery}>
          {(teams) => (
            <RecordList
              items={matches}
              header={renderHeader(teams)}
              emptyState={<EmptyState {...(teams.length === 0 ? NO_TEAMS : NO_MATCHES)} />}
              renderItem={(team) => (
                <TeamListCard team={team} isSelected={team.id === selectedId} onPress={() => openItem(team.id)} />
              )}
            />
          )}
        </QueryBoundary>
      </ScreenFrame>
    </SplitLayout>
  );
}

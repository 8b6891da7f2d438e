import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ProfileTabs } from '../../components/profiles/ProfileTabs';
import { RosterButtons } from '../../components/teams/RosterButtons';
import { RosterRow } from '../../components/teams/RosterRow';
import { TeamActions } from '../../components/teams/TeamActions';
import { TeamHero } from '../../components/teams/TeamHero';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { useTeamProfile } from '../../hooks/queries/useTeams';

function TeamProfile({ team, roster, games }) {
  const tabs = [
    {
      label: 'Roster',
      content: !team.deleted && <RosterButtons team={team} />,
      items: roster,
      renderItem: (player) => <RosterRow team={team} player={player} />,
      emptyState: (
        <EmptyState
          icon="team"
          title="No players on this roster"
          message="Paste a list or pick a CSV file, or add players one by one."
        />
      ),
    },
  ];

  return (
    <ProfileTabs label="Team sections" tabs={tabs}>
      <TeamHero team={team} playerCount={roster.length} games={games} />
      {team.deleted && <Notice message="This team was deleted. Its games and awards keep its name." />}
    </ProfileTabs>
  );
}

/** The detail pane on a tablet, and the body of TeamDetailScreen on a phone. */
export function TeamDetail({ teamId, onBack }) {
  const profileQuery = useTeamProfile(teamId);
  const team = profileQuery.error ? null : profileQuery.data?.team;
  return (
    <ScreenFrame
      title="Team"
      onBack={onBack}
      actions={team && !team.deleted && <TeamActions team={team} onDeleted={onBack} />}
    >
      <QueryBoundary query={profileQuery} missingTitle="This team no longer exists">
        {(profile) => <TeamProfile {...profile} />}
      </QueryBoundary>
    </ScreenFrame>
  );
}

export function TeamDetailScreen({ navigation, route }) {
  return <TeamDetail teamId={route.params.teamId} onBack={navigation.goBack} />;
}

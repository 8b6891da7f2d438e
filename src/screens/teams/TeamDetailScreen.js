import { useNavigation } from '@react-navigation/native';
import { AwardsSection } from '../../components/awards/AwardsSection';
import { ContactsSection } from '../../components/contacts/ContactsSection';
import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ProfileGameCard } from '../../components/profiles/ProfileGameCard';
import { ProfileTabs } from '../../components/profiles/ProfileTabs';
import { RosterButtons } from '../../components/teams/RosterButtons';
import { RosterRow } from '../../components/teams/RosterRow';
import { TeamActions } from '../../components/teams/TeamActions';
import { TeamHero } from '../../components/teams/TeamHero';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { useTeamProfile } from '../../hooks/queries/useTeams';

function TeamProfile({ team, roster, games }) {
  const navigation = useNavigation();
  const openGameForm = () => navigation.navigate('GameForm', { mode: 'coach', teamId: team.id });
  const tabs = [
    !team.deleted && {
      label: 'Roster',
      content: <RosterButtons team={team} />,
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
    {
      label: 'Games',
      content: !team.deleted && <Button variant="tinted" icon="add" label="New Game" onPress={openGameForm} />,
      items: games,
      renderItem: (game) => <ProfileGameCard game={game} />,
      emptyState: <EmptyState icon="coach" title="No games yet" message="Add a game to start this team’s season." />,
    },
    !team.deleted && { label: 'Contacts', content: <ContactsSection ownerType="team" ownerId={team.id} /> },
    { label: 'Awards', content: <AwardsSection ownerType="team" ownerId={team.id} /> },
  ];

  return (
    <ProfileTabs label="Team sections" tabs={tabs}>
      <TeamHero team={team} playerCount={roster.length} />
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

import { useNavigation } from '@react-navigation/native';
import { AwardsSection } from '../awards/AwardsSection';
import { ContactsSection } from '../contacts/ContactsSection';
import { LinkRow } from '../ui/MenuRow';
import { Panel } from '../ui/Panel';
import { Typography } from '../ui/Typography';

export function PlayerOverview({ player, teams }) {
  const navigation = useNavigation();
  return (
    <>
      <ContactsSection ownerType="player" ownerId={player.id} />
      {player.notes !== '' && (
        <Panel title="Private notes">
          <Typography selectable>{player.notes}</Typography>
        </Panel>
      )}
      {teams.length > 0 && (
        <Panel title="Teams" isCompact>
          {teams.map((team) => (
            <LinkRow
              key={team.id}
              icon="team"
              label={team.name}
              description={team.season}
              onPress={() => navigation.navigate('TeamDetail', { teamId: team.id })}
            />
          ))}
        </Panel>
      )}
      <AwardsSection ownerType="player" ownerId={player.id} />
    </>
  );
}

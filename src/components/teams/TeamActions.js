import { useNavigation } from '@react-navigation/native';
import { useServiceContext } from '../../context/ServiceContext';
import { deleteTeam } from '../../services/teamService';
import { RecordActions } from '../layout/RecordActions';

const DELETE_MESSAGE =
  'Its logo, roster and contact links are removed. Its games and awards keep its name, and its players and contacts stay in your lists.';

/** The header buttons of a team's detail. */
export function TeamActions({ team, onDeleted }) {
  const navigation = useNavigation();
  const context = useServiceContext();
  const teamId = team.id;
  const newSeasonItem = {
    icon: 'newSeason',
    label: 'New Season',
    description: 'Copy this team with its returning players',
    onSelect: () => navigation.navigate('NewSeason', { teamId }),
  };
  return (
    <RecordActions
      noun="team"
      menu={{ title: 'Team options', items: [newSeasonItem] }}
      deletePrompt={{ title: `Delete ${team.name}?`, message: DELETE_MESSAGE }}
      deleteRecord={() => deleteTeam(context, teamId)}
      onEdit={() => navigation.navigate('TeamForm', { teamId })}
      onDeleted={onDeleted}
    />
  );
}

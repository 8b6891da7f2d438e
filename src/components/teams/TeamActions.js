import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../context/DialogContext';
import { useServiceContext } from '../../context/ServiceContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { deleteTeam } from '../../services/teamService';
import { IconButton } from '../ui/Button';

/** The header buttons of a team's detail. */
export function TeamActions({ team, onDeleted }) {
  const navigation = useNavigation();
  const context = useServiceContext();
  const { requestConfirmation, showMenu } = useDialogs();
  const teamId = team.id;

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${team.name}?`,
      message:
        'Its logo, roster and contact links are removed. Its games and awards keep its name, and its players and contacts stay in your lists.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteTeam(context, teamId);
    if (navigation.isFocused()) onDeleted?.();
  }

  const [openMenu] = useAsyncAction(() =>
    showMenu({
      title: team.name,
      items: [
        {
          icon: 'newSeason',
          label: 'New season',
          description: 'Copy this team with its returning players',
          onSelect: () => navigation.navigate('NewSeason', { teamId }),
        },
        { icon: 'delete', label: 'Delete team', isDestructive: true, onSelect: confirmDeletion },
      ],
    }),
  );

  return (
    <>
      <IconButton icon="edit" label="Edit" onPress={() => navigation.navigate('TeamForm', { teamId })} />
      <IconButton icon="menu" label="Team options" onPress={openMenu} />
    </>
  );
}

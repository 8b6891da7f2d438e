import { useNavigation } from '@react-navigation/native';
import { FormFooter } from '../../components/layout/FormFooter';
import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { RecordList } from '../../components/layout/RecordList';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { PlayerCheckboxRow } from '../../components/players/PlayerChecklistDialog';
import { TeamFields } from '../../components/teams/TeamFields';
import { Notice } from '../../components/ui/Notice';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useServiceContext } from '../../context/ServiceContext';
import { useTeamSnapshot } from '../../hooks/queries/useTeams';
import { useForm } from '../../hooks/useForm';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRecordId } from '../../hooks/useRecordId';
import { teamInputSchema } from '../../models/schemas/teamSchema';
import { getNextSeason } from '../../models/team';
import { copyTeam } from '../../services/teamService';
import { toggleItem } from '../../utils/collections';

function NewSeasonForm({ team, roster }) {
  const navigation = useNavigation();
  const context = useServiceContext();
  const id = useRecordId();
  const proposedFields = { season: getNextSeason(team.season), playerIds: roster.map((player) => player.id) };
  const form = useForm(teamInputSchema, { ...team, ...proposedFields });
  const [submitForm, isSaving] = useFormSubmit({
    form,
    saveChanges: () => copyTeam(context, team.id, { id, ...proposedFields, ...form.changes }),
    onSaved: () => navigation.replace('TeamDetail', { teamId: id }),
  });
  const { playerIds } = form.values;

  const header = (
    <>
      <Notice message="The new season starts with this team’s players and contacts. Games and awards stay where they are." />
      <TeamFields form={form} seasonHint={team.season && `Follows ${team.season}.`} />
      {roster.length > 0 && (
        <SectionHeading>{`Returning players: ${playerIds.length} of ${roster.length}`}</SectionHeading>
      )}
    </>
  );
  return (
    <>
      <RecordList
        items={roster}
        header={header}
        renderItem={(player) => (
          <PlayerCheckboxRow
            player={player}
            value={playerIds.includes(player.id)}
            onChange={() => form.setFields({ playerIds: toggleItem(playerIds, player.id) })}
          />
        )}
      />
      <FormFooter label="Start season" error={form.submitError} isBusy={isSaving} onPress={submitForm} />
    </>
  );
}

export function NewSeasonScreen({ navigation, route }) {
  const teamQuery = useTeamSnapshot(route.params.teamId);
  return (
    <ScreenFrame title="New Season" onBack={navigation.goBack}>
      <QueryBoundary query={teamQuery} missingTitle="This team no longer exists">
        {(snapshot) => <NewSeasonForm {...snapshot} />}
      </QueryBoundary>
    </ScreenFrame>
  );
}

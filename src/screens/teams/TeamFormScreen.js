import { useNavigation } from '@react-navigation/native';
import { FormFooter } from '../../components/layout/FormFooter';
import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TeamFields } from '../../components/teams/TeamFields';
import { useServiceContext } from '../../context/ServiceContext';
import { useTeamSnapshot } from '../../hooks/queries/useTeams';
import { useForm } from '../../hooks/useForm';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRecordId } from '../../hooks/useRecordId';
import { getYear, toLocalDate } from '../../models/localDate';
import { teamInputSchema } from '../../models/schemas/teamSchema';
import { TEAM_DEFAULTS } from '../../models/team';
import { saveTeam } from '../../services/teamService';

function TeamForm({ team, opensDetail }) {
  const navigation = useNavigation();
  const context = useServiceContext();
  const teamId = useRecordId(team?.id);
  const currentYear = getYear(toLocalDate(context.device.getTime()));
  const form = useForm(teamInputSchema, team ?? { ...TEAM_DEFAULTS, season: currentYear });

  function openNextScreen(_savedTeam, { opensImport = false } = {}) {
    if (opensImport) navigation.replace('RosterImport', { teamId, opensDetail });
    else if (opensDetail) navigation.replace('TeamDetail', { teamId });
    else navigation.goBack();
  }

  const [submitForm, isSaving] = useFormSubmit({
    form,
    saveChanges: () => saveTeam(context, { id: teamId, ...(team ? form.changes : form.values) }),
    onSaved: openNextScreen,
  });

  return (
    <>
      <ScrollBody>
        <TeamFields form={form} seasonHint={team ? 'Saved games keep their season.' : 'New games take this season.'} />
      </ScrollBody>
      <FormFooter
        secondaryButton={!team && { label: 'Save & add roster', onPress: () => submitForm({ opensImport: true }) }}
        error={form.submitError}
        isBusy={isSaving}
        onPress={submitForm}
      />
    </>
  );
}

/** With the route parameter `opensDetail`, saving opens the team instead of going back. */
export function TeamFormScreen({ navigation, route }) {
  const { teamId, opensDetail = false } = route.params ?? {};
  const teamQuery = useTeamSnapshot(teamId);
  return (
    <ScreenFrame title={teamId ? 'Edit Team' : 'New Team'} onBack={navigation.goBack}>
      <QueryBoundary query={teamQuery}>
        {(snapshot) => <TeamForm team={snapshot?.team} opensDetail={opensDetail} />}
      </QueryBoundary>
    </ScreenFrame>
  );
}

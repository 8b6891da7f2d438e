import { useState } from 'react';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { RosterReview } from '../../components/rosterImport/RosterReview';
import { RosterSource } from '../../components/rosterImport/RosterSource';
import { TeamSelectField } from '../../components/teams/TeamSelectField';
import { useDialogs } from '../../context/DialogContext';
import { useServiceContext } from '../../context/ServiceContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useFormValues } from '../../hooks/useFormValues';
import { importRoster } from '../../services/rosterImportService';

const DISCARD_BUTTONS = { confirmLabel: 'Discard', cancelLabel: 'Keep editing', isDestructive: true };
const DISCARD_TEXT_PROMPT = { title: 'Discard this list?', message: 'No players have been added.', ...DISCARD_BUTTONS };
const DISCARD_CORRECTIONS_PROMPT = { ...DISCARD_TEXT_PROMPT, title: 'Discard your corrections?' };

/** Without the route parameter `teamId` the user chooses a team. With `opensDetail`, saving opens that team. */
export function RosterImportScreen({ navigation, route }) {
  const { teamId: initialTeamId = null, opensDetail = false } = route.params ?? {};
  const context = useServiceContext();
  const { requestConfirmation } = useDialogs();
  const [teamId, setTeamId] = useState(initialTeamId);
  const [text, setText] = useState('');
  const { values: review, setValues: setReview, setIsFrozen } = useFormValues(null);

  /** Going back from the review returns to the pasted text instead of leaving the screen. */
  async function confirmExit() {
    if (!review) return requestConfirmation(DISCARD_TEXT_PROMPT);
    if (!review.isEdited || (await requestConfirmation(DISCARD_CORRECTIONS_PROMPT))) setReview(null);
    return false;
  }

  const [submitImport, isSaving] = useFormSubmit({
    form: { isDirty: text !== '' || review !== null, validateForm: () => review !== null, setIsFrozen },
    saveChanges: () => importRoster(context, { rows: review.rows, overwritesSaved: review.overwritesSaved, teamId }),
    onSaved: () => (opensDetail ? navigation.replace('TeamDetail', { teamId }) : navigation.goBack()),
    confirmExit,
  });

  return (
    <ScreenFrame title={review ? 'Review roster' : 'Import roster'} onBack={navigation.goBack}>
      {review ? (
        <RosterReview
          teamId={teamId}
          review={review}
          onChange={(changes) => setReview({ ...review, ...changes, isEdited: true })}
          isSaving={isSaving}
          onSubmit={submitImport}
        />
      ) : (
        <RosterSource text={text} onChangeText={setText} onParsed={setReview}>
          {!initialTeamId && <TeamSelectField value={teamId} onChange={setTeamId} />}
        </RosterSource>
      )}
    </ScreenFrame>
  );
}

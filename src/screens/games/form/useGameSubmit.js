import { useNavigation } from '@react-navigation/native';
import { useServiceContext } from '../../../context/ServiceContext';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useRecordId } from '../../../hooks/useRecordId';
import { replaceDraft, saveGame } from '../../../services/gameService';
import { useDraftAutosave } from './useDraftAutosave';

/** Returns `[submitForm, isSaving]`. `submitForm({ continuesToLive })` saves the game and leaves the form. */
export function useGameSubmit(form) {
  const navigation = useNavigation();
  const context = useServiceContext();
  const existingId = form.values.id;
  const id = useRecordId(existingId);
  const confirmDraftExit = useDraftAutosave(id, form);

  function leaveForm(_game, { continuesToLive }) {
    if (continuesToLive) navigation.replace('LiveSetup', { gameId: id });
    else if (existingId) navigation.goBack();
    else navigation.replace('GameDetail', { gameId: id });
  }

  return useFormSubmit({
    form,
    saveChanges: () =>
      form.isDraft
        ? replaceDraft(context, { ...form.values, id, status: 'saved' })
        : saveGame(context, { ...form.changes, id }),
    onSaved: leaveForm,
    confirmExit: form.isDraft ? confirmDraftExit : undefined,
  });
}

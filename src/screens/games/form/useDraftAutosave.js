import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { useDialogs } from '../../../context/DialogContext';
import { useServiceContext } from '../../../context/ServiceContext';
import { deleteGame, replaceDraft } from '../../../services/gameService';
import { getErrorMessage } from '../../../services/getErrorMessage';

const AUTOSAVE_DELAY_MS = 500;

/**
 * Saves an edited draft after each pause in typing and when the app leaves the foreground. Returns `confirmExit`,
 * which asks whether to keep the draft and resolves to true if the form may close.
 */
export function useDraftAutosave(id, { values, isDraft, isDirty }) {
  const context = useServiceContext();
  const { showAlert, showMenu } = useDialogs();
  const isStoppedRef = useRef(false);
  const saveDraft = () => replaceDraft(context, { ...values, id });

  const autosaveDraft = useEffectEvent(() => {
    if (isStoppedRef.current) return;
    saveDraft().catch((error) => {
      // The same error would otherwise interrupt every keystroke.
      isStoppedRef.current = true;
      showAlert({ title: 'This draft could not be saved', message: getErrorMessage(error) });
    });
  });

  useEffect(() => {
    if (!isDraft || !isDirty) return undefined;
    const timer = setTimeout(() => autosaveDraft(), AUTOSAVE_DELAY_MS);
    const subscription = AppState.addEventListener('change', () => autosaveDraft());
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [values, isDraft, isDirty]);

  async function keepDraft() {
    await saveDraft();
    return true;
  }

  async function discardDraft() {
    isStoppedRef.current = true;
    await deleteGame(context, id);
    return true;
  }

  return () =>
    showMenu({
      title: 'Keep this game as a draft?',
      message: 'A draft waits in your list, and counts nowhere until you save it.',
      items: [
        { icon: 'notes', label: 'Keep draft', onSelect: keepDraft },
        { icon: 'delete', label: 'Discard draft', isDestructive: true, onSelect: discardDraft },
      ],
    });
}

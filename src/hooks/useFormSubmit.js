import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from '../context/DialogContext';
import { useAsyncAction } from './useAsyncAction';

const DISCARD_PROMPT = {
  title: 'Discard your changes?',
  message: 'What you changed here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Returns `[submitForm, isSaving]` for a form screen. `submitForm(...args)` validates `form`, awaits `saveChanges()`
 * at most once, then calls `onSaved(result, ...args)`, which by default goes back. Leaving a dirty form awaits
 * `confirmExit()`, which by default asks before discarding.
 */
export function useFormSubmit({ form, saveChanges, onSaved, confirmExit }) {
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const isSubmittedRef = useRef(false);

  const [handleExit] = useAsyncAction(async (action) => {
    const mayExit =
      isSubmittedRef.current || (await (confirmExit ? confirmExit() : requestConfirmation(DISCARD_PROMPT)));
    if (mayExit) navigation.dispatch(action);
  });
  usePreventRemove(form.isDirty, ({ data }) => handleExit(data.action));

  return useAsyncAction(async (...args) => {
    if (isSubmittedRef.current || !form.validateForm()) return;
    // Set before the write completes: the store keeps a failed save for Retry, so leaving discards nothing.
    isSubmittedRef.current = true;
    const result = await saveChanges().catch((error) => {
      isSubmittedRef.current = false;
      throw error;
    });
    if (!navigation.isFocused()) return;
    if (onSaved) onSaved(result, ...args);
    else navigation.goBack();
  });
}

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

/** Resolves once the screen of `navigation` is focused, and never if it was removed. */
function waitForFocus(navigation) {
  if (navigation.isFocused()) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Returns `[submitForm, isSaving]` for a form screen. `submitForm(...args)` validates `form`, awaits `saveChanges()`
 * at most once, then calls `onSaved(result, ...args)`, which by default goes back. Leaving a dirty form awaits
 * `confirmExit()`, which by default asks before discarding. `form.setIsFrozen` comes from useFormValues.
 */
export function useFormSubmit({ form, saveChanges, onSaved, confirmExit }) {
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const isSubmittedRef = useRef(false);

  function setIsSubmitted(isSubmitted) {
    isSubmittedRef.current = isSubmitted;
    form.setIsFrozen?.(isSubmitted);
  }

  const [handleExit] = useAsyncAction(async (action) => {
    const mayExit =
      isSubmittedRef.current || (await (confirmExit ? confirmExit() : requestConfirmation(DISCARD_PROMPT)));
    if (mayExit) navigation.dispatch(action);
  });
  usePreventRemove(form.isDirty, ({ data }) => handleExit(data.action));

  return useAsyncAction(async (...args) => {
    if (isSubmittedRef.current || !form.validateForm()) return;
    // Set before the write completes: the store keeps a failed save for Retry, so leaving discards nothing.
    setIsSubmitted(true);
    const result = await saveChanges().catch((error) => {
      setIsSubmitted(false);
      throw error;
    });
    await waitForFocus(navigation);
    if (onSaved) onSaved(result, ...args);
    else navigation.goBack();
  });
}

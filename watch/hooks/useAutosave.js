import { useDialogs } from '../../src/context/DialogContext';
import { useServiceContext } from '../../src/context/ServiceContext';
import { getErrorMessage } from '../../src/services/getErrorMessage';

/** Returns `saveChanges(changes)`, which calls `saveRecord(context, { ...keys, ...changes })`. No call is ignored. */
export function useAutosave(saveRecord, keys) {
  const context = useServiceContext();
  const { showAlert } = useDialogs();
  return function saveChanges(changes) {
    saveRecord(context, { ...keys, ...changes }).catch((error) =>
      showAlert({ title: 'Not saved', message: getErrorMessage(error) }),
    );
  };
}

import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../context/DialogContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { IconButton } from '../ui/Button';

/** A detail header's Edit and Delete buttons. `deletePrompt` is the confirmation's `{ title, message }`. */
export function RecordActions({ noun, deletePrompt, deleteRecord, onEdit, onDeleted }) {
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const [confirmDelete] = useAsyncAction(async () => {
    if (!(await requestConfirmation({ ...deletePrompt, confirmLabel: 'Delete', isDestructive: true }))) return;
    await deleteRecord();
    if (navigation.isFocused()) onDeleted?.();
  });

  return (
    <>
      <IconButton icon="edit" label="Edit" onPress={onEdit} />
      <IconButton icon="delete" label={`Delete ${noun}`} onPress={confirmDelete} />
    </>
  );
}

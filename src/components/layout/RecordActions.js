import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../context/DialogContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { IconButton } from '../ui/Button';

/**
 * A detail header's Edit and Delete buttons. `deletePrompt` is the confirmation's `{ title, message }`. With a `menu`
 * of further actions (`{ title, items }`), Delete becomes its last item.
 */
export function RecordActions({ noun, menu, deletePrompt, deleteRecord, onEdit, onDeleted }) {
  const navigation = useNavigation();
  const { requestConfirmation, showMenu } = useDialogs();
  const [confirmDelete] = useAsyncAction(async () => {
    if (!(await requestConfirmation({ ...deletePrompt, confirmLabel: 'Delete', isDestructive: true }))) return;
    await deleteRecord();
    if (navigation.isFocused()) onDeleted?.();
  });

  const deleteLabel = `Delete ${noun}`;
  function openMenu() {
    const deleteItem = { icon: 'delete', label: deleteLabel, isDestructive: true, onSelect: confirmDelete };
    showMenu({ ...menu, items: [...menu.items, deleteItem] });
  }

  return (
    <>
      {' '}
      {onEdit && <IconButton icon="edit" label="Edit" onPress={onEdit} />}
      {menu ? (
        <IconButton icon="menu" label={menu.title} onPress={openMenu} />
      ) : (
        <IconButton icon="delete" label={deleteLabel} onPress={confirmDelete} />
      )}
    </>
  );
}

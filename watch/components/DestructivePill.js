import { useDialogs } from '../../src/context/DialogContext';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { Pill } from './Pill';

/** Asks first, with `message` naming the consequence, and then awaits `onConfirm()`. */
export function DestructivePill({ label, message, confirmLabel = label, onConfirm }) {
  const { requestConfirmation } = useDialogs();
  const [confirmAction] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({ title: `${label}?`, message, confirmLabel, isDestructive: true });
    if (isConfirmed) await onConfirm();
  });
  return <Pill label={label} icon="delete" variant="danger" onPress={confirmAction} />;
}

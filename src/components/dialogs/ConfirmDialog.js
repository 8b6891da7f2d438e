import { Button } from '../ui/Button';
import { DialogCard } from './DialogCard';

export function ConfirmDialog({ title, message, confirmLabel, cancelLabel, isDestructive = false, onClose }) {
  const confirmButton = (
    <Button variant={isDestructive ? 'destructive' : 'primary'} label={confirmLabel} onPress={() => onClose(true)} />
  );
  return (
    <DialogCard
      title={title}
      message={message}
      cancelLabel={cancelLabel}
      onCancel={onClose}
      confirmButton={confirmButton}
    />
  );
}

import { ScrollView, View } from 'react-native';
import { useDialogs } from '../../context/DialogContext';
import { useServiceContext } from '../../context/ServiceContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAnnouncement } from '../../hooks/useScreenReader';
import { getErrorMessage } from '../../services/getErrorMessage';
import { resetCollection, restorePreviousCopy } from '../../services/recoveryService';
import { COLLECTION_UNREADABLE } from '../../services/store/StorageError';
import { COLLECTION_LABELS } from '../../services/store/storageFormat';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

function CollectionRecoveryButtons({ collectionName, onRecovered }) {
  const context = useServiceContext();
  const { requestConfirmation } = useDialogs();
  const label = COLLECTION_LABELS[collectionName];

  const [restoreCopy, isRestoring] = useAsyncAction(async () => {
    await restorePreviousCopy(context, collectionName);
    onRecovered();
  });
  const [startFresh] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Start fresh with no ${label}?`,
      message: `Creasebook will no longer show any of your ${label}. The damaged file is kept on this device, and importing a backup brings its records back.`,
      confirmLabel: 'Start fresh',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await resetCollection(context, collectionName);
    onRecovered();
  });

  return (
    <>
      <Button variant="secondary" label="Restore previous copy" isBusy={isRestoring} onPress={restoreCopy} />
      <Button variant="secondary" label="Start fresh" onPress={startFresh} />
    </>
  );
}

/** Explains a failed load and offers the ways to recover. `title` replaces the default, and `children` are extra buttons. */
export function RecoveryMessage({ error, onRetry, title = 'This could not be loaded', children }) {
  useAnnouncement(title);
  const isUnreadable = error.code === COLLECTION_UNREADABLE;
  const advice = isUnreadable ? ' Restoring rebuilds them from the previous copy and every save since.' : '';
  return (
    <View role="alert">
      <EmptyState icon="warning" title={title} message={`${getErrorMessage(error)}${advice}`}>
        <Button label="Retry" icon="retry" onPress={onRetry} />
        {children}
        {isUnreadable && <CollectionRecoveryButtons collectionName={error.collectionName} onRecovered={onRetry} />}
      </EmptyState>
    </View>
  );
}

/** A RecoveryMessage that scrolls, for use in place of a screen's body. */
export function RecoveryPanel(props) {
  return (
    <ScrollView>
      <RecoveryMessage {...props} />
    </ScrollView>
  );
}

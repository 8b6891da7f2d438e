import { StyleSheet } from 'react-native';
import { useDialogs } from '../../context/DialogContext';
import { useServiceContext } from '../../context/ServiceContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreStatus } from '../../hooks/useStoreStatus';
import { SPACING } from '../../styles/tokens';
import { formatCount } from '../../utils/text';
import { Button, IconButton } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { Notice } from '../ui/Notice';

export const SAVE_ERROR_MESSAGE = 'Not saved yet. Storage may be full. Keep the app open and retry.';

function BlockedJournalNotice({ blockedEntryCount }) {
  const { store } = useServiceContext();
  const { requestConfirmation } = useDialogs();
  const saveCountText = formatCount(blockedEntryCount, 'recent save');

  const [reopenJournal] = useAsyncAction(() => store.reopenJournal());
  const [quarantineEntries] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Set aside ${saveCountText}?`,
      message:
        'Creasebook will continue from the last save it can read, so your latest changes may be missing. The files that are set aside stay on this device.',
      confirmLabel: 'Set aside',
      isDestructive: true,
    });
    if (isConfirmed) await store.quarantineBlockedEntries();
  });

  return (
    <Notice
      tone="danger"
      message={`${saveCountText} could not be read. New changes will wait until you decide.`}
      style={styles.notice}
    >
      <Columns>
        <Button variant="secondary" label="Retry" onPress={reopenJournal} />
        <Button variant="destructive" label="Set aside" onPress={quarantineEntries} />
      </Columns>
    </Notice>
  );
}

function FailedSaveNotice() {
  const { store } = useServiceContext();
  return (
    <Notice
      tone="danger"
      message={SAVE_ERROR_MESSAGE}
      action={<Button variant="destructive" label="Retry" onPress={() => store.retrySaves()} />}
      style={styles.notice}
    />
  );
}

function FailedFoldNotice() {
  const { store } = useServiceContext();
  return (
    <Notice
      tone="warning"
      isAnnounced
      message="Storage may be full. Your records are saved, but free some space before the next game."
      action={<IconButton icon="close" label="Dismiss" color="warning" onPress={() => store.clearFoldError()} />}
      style={styles.notice}
    />
  );
}

/** Shown above the focused screen while the store cannot write to the disk. */
export function StorageNotice({ hidesSaveError }) {
  const { saveError, foldError, blockedEntryCount } = useStoreStatus();
  if (blockedEntryCount > 0) return <BlockedJournalNotice blockedEntryCount={blockedEntryCount} />;
  if (saveError && !hidesSaveError) return <FailedSaveNotice />;
  return foldError ? <FailedFoldNotice /> : null;
}

const styles = StyleSheet.create({ notice: { marginHorizontal: SPACING.sm, marginTop: SPACING.xs } });

import { StyleSheet } from 'react-native';
import { useDialogs } from '../../context/DialogContext';
import { useServiceContext } from '../../context/ServiceContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreStatus } from '../../hooks/useStoreStatus';
import { SPACING } from '../../styles/tokens';
import { formatCount } from '../../utils/text';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { Notice } from '../ui/Notice';

function BlockedJournalNotice({ blockedEntryCount }) {
  const { store } = useServiceContext();
  const { requestConfirmation } = useDialogs();
  const saveCountText = formatCount(blockedEntryCount, 'recent save');

  const [reopenJournal] = useAsyncAction(() => store.reopenJournal());
  const [quarantineEntries] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Set aside ${saveCountText}?`,
      message:
        'Creasebook will carry on from the last save it can read. The files that are set aside stay on this device.',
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

/** Shown above the focused screen while saves cannot reach the disk. */
export function StorageNotice() {
  const { store } = useServiceContext();
  const { saveError, blockedEntryCount } = useStoreStatus();

  if (blockedEntryCount > 0) return <BlockedJournalNotice blockedEntryCount={blockedEntryCount} />;
  if (!saveError) return null;
  return (
    <Notice
      tone="danger"
      message="Not saved yet. Storage may be full. Keep the app open and retry."
      action={<Button variant="destructive" label="Retry" onPress={() => store.retrySaves()} />}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: SPACING.sm, marginTop: SPACING.xs } });

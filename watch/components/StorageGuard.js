import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServiceContext } from '../../src/context/ServiceContext';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { useStoreStatus } from '../../src/hooks/useStoreStatus';
import { formatCount } from '../../src/utils/text';
import { DestructivePill } from './DestructivePill';
import { FullScreenLayer } from './dialogComponents';
import { ErrorMessage } from './ListText';
import { Pill } from './Pill';
import { RoundList } from './RoundList';

function FailedSave() {
  const { store } = useServiceContext();
  return (
    <RoundList title="Not saved yet">
      <ErrorMessage>Storage may be full. Your last change is kept while the app stays open.</ErrorMessage>
      <Pill label="Retry" icon="retry" variant="primary" onPress={() => store.retrySaves()} />
    </RoundList>
  );
}

function BlockedJournal({ blockedEntryCount }) {
  const { store } = useServiceContext();
  const [reopenJournal] = useAsyncAction(() => store.reopenJournal());

  return (
    <RoundList title="Not loaded">
      <ErrorMessage>{`${formatCount(blockedEntryCount, 'recent save')} could not be read.`}</ErrorMessage>
      <Pill label="Retry" icon="retry" variant="primary" onPress={reopenJournal} />
      <DestructivePill
        label="Set aside"
        message="This watch continues from the last save it can read."
        onConfirm={() => store.quarantineBlockedEntries()}
      />
    </RoundList>
  );
}

/** Covers `children` while saves cannot reach the disk: further taps would be lost to the swipe that closes the app. */
export function StorageGuard({ children }) {
  const { device } = useServiceContext();
  const { saveError, blockedEntryCount } = useStoreStatus();
  const isBlocked = blockedEntryCount > 0 || saveError !== null;

  // Each failed retry sets a new saveError, so it vibrates too.
  useEffect(() => {
    if (saveError) device.haptics.playWarning();
  }, [device, saveError]);

  return (
    <>
      <View aria-hidden={isBlocked} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isBlocked && (
        <FullScreenLayer role="alertdialog" aria-modal aria-label="Storage problem">
          {blockedEntryCount > 0 ? <BlockedJournal blockedEntryCount={blockedEntryCount} /> : <FailedSave />}
        </FullScreenLayer>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });

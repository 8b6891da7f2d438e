import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useServiceContext } from '../../src/context/ServiceContext';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { getErrorMessage } from '../../src/services/getErrorMessage';
import { resetCollection, restorePreviousCopy } from '../../src/services/recoveryService';
import { COLLECTION_UNREADABLE } from '../../src/services/store/StorageError';
import { COLLECTION_LABELS } from '../../src/services/store/storageFormat';
import { WATCH_PALETTE } from '../styles/watchPalette';
import { DestructivePill } from './DestructivePill';
import { ErrorMessage, ListMessage } from './ListText';
import { Pill } from './Pill';
import { RoundList } from './RoundList';

function CollectionRecoveryPills({ collectionName, onRecovered }) {
  const context = useServiceContext();
  const [runRecovery] = useAsyncAction(async (recoverCollection) => {
    await recoverCollection(context, collectionName);
    onRecovered();
  });

  return (
    <>
      <Pill label="Restore previous copy" icon="history" onPress={() => runRecovery(restorePreviousCopy)} />
      <DestructivePill
        label="Start fresh"
        message={`This watch will no longer show any of its ${COLLECTION_LABELS[collectionName]}.`}
        onConfirm={() => runRecovery(resetCollection)}
      />
    </>
  );
}

/**
 * Renders `children(data)` once `query` has loaded. A failed query shows `failureMessage`, its cause, the ways to
 * recover and `extraActions`, and never its stale data. `missingMessage`, if given, is shown when the data is null.
 */
export function RoundQueryBoundary({ query, failureMessage, extraActions, missingMessage, children }) {
  const navigation = useNavigation();
  const onBack = navigation.canGoBack() ? navigation.goBack : undefined;
  const { data, error, isPending, refetch } = query;

  if (error) {
    return (
      <RoundList title="Not loaded" onBack={onBack}>
        <ErrorMessage>{failureMessage ?? getErrorMessage(error)}</ErrorMessage>
        <Pill label="Retry" icon="retry" variant="primary" onPress={refetch} />
        {extraActions}
        {failureMessage && <ListMessage>{getErrorMessage(error)}</ListMessage>}
        {error.code === COLLECTION_UNREADABLE && (
          <CollectionRecoveryPills collectionName={error.collectionName} onRecovered={refetch} />
        )}
      </RoundList>
    );
  }
  if (isPending) {
    return <ActivityIndicator aria-label="Loading" size="large" color={WATCH_PALETTE.link} style={styles.indicator} />;
  }
  if (data === null && missingMessage) {
    return (
      <RoundList title="Not found" onBack={onBack}>
        <ListMessage>{missingMessage}</ListMessage>
      </RoundList>
    );
  }
  return children(data);
}

const styles = StyleSheet.create({ indicator: { flex: 1 } });

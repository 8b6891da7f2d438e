import { View } from 'react-native';
import { ScreenFooter } from '../../components/layout/ScreenFrame';
import { Button } from '../../components/ui/Button';
import { Columns } from '../../components/ui/Columns';
import { Notice } from '../../components/ui/Notice';
import { useProOffer } from '../../hooks/pro/useProOffer';
import { useProRequest } from '../../hooks/pro/useProRequest';
import { PRO_STATUS } from '../../models/proStatus';

const defineFailure = (message) => ({ message, tone: 'warning', canRetry: true });

const NOTICES_BY_STATUS = {
  [PRO_STATUS.pending]: { message: 'Your purchase is pending. Pro unlocks as soon as it is approved.', tone: 'info' },
  [PRO_STATUS.cancelled]: { message: 'Canceled. You were not charged.', tone: 'neutral' },
  [PRO_STATUS.notOwned]: {
    message: 'No purchase found. Check that you are signed in to the store account that bought Pro.',
    tone: 'neutral',
  },
  [PRO_STATUS.refused]: defineFailure('The store refused the purchase. Check your payment settings.'),
  [PRO_STATUS.unverified]: defineFailure('The store could not confirm the purchase.'),
  [PRO_STATUS.unavailable]: defineFailure('The store is unavailable on this device.'),
  [PRO_STATUS.unreachable]: defineFailure('The store could not be reached. Check your connection.'),
  [PRO_STATUS.timedOut]: defineFailure('The store is taking too long to answer.'),
  [PRO_STATUS.unsaved]: defineFailure('You own Pro, but it could not be saved. Free up some storage.'),
};

function StatusNotice({ status, onRetry }) {
  const notice = NOTICES_BY_STATUS[status];
  if (!notice) return null;
  const retryButton = notice.canRetry && <Button variant="secondary" label="Retry" onPress={onRetry} />;
  return (
    <View role="status">
      <Notice tone={notice.tone} message={notice.message} isAnnounced action={retryButton} />
    </View>
  );
}

export function PurchaseFooter() {
  const offer = useProOffer();
  const [request, sendRequest] = useProRequest();
  const runningMethodName = request?.status === null ? request.methodName : null;

  function startRequest(methodName) {
    // The request's notice replaces the offer's, so a failed offer is retried with it.
    if (offer.price === null) offer.reloadOffer();
    sendRequest(methodName);
  }

  return (
    <ScreenFooter>
      {request && <StatusNotice status={request.status} onRetry={() => startRequest(request.methodName)} />}
      {!request && offer.status !== PRO_STATUS.notOwned && (
        <StatusNotice status={offer.status} onRetry={offer.reloadOffer} />
      )}
      <Columns>
        <Button
          variant="secondary"
          label="Restore"
          accessibleName="Restore purchase"
          isBusy={runningMethodName === 'restore'}
          disabled={runningMethodName !== null}
          onPress={() => startRequest('restore')}
        />
        <Button
          label={offer.price === null ? 'Buy Pro' : `Buy for ${offer.price}`}
          isBusy={offer.isLoading || runningMethodName === 'purchase'}
          disabled={offer.price === null || runningMethodName !== null}
          onPress={() => startRequest('purchase')}
        />
      </Columns>
    </ScreenFooter>
  );
}

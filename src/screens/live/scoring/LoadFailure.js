import { useNavigation } from '@react-navigation/native';
import { RecoveryPanel } from '../../../components/layout/RecoveryPanel';
import { Button } from '../../../components/ui/Button';
import { useDialogs } from '../../../context/DialogContext';
import { useServiceContext } from '../../../context/ServiceContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { LOAD_FAILURE_MESSAGE } from '../../../models/live/liveSession';
import { findSessionGameId, repairLiveCollections } from '../../../services/live/liveRecoveryService';

const RESET_PROMPT = {
  title: 'Start without the live history?',
  message:
    'The live history cannot be restored, so the timelines of all games will be set aside. Match stats are not affected.',
  confirmLabel: 'Set aside',
  isDestructive: true,
};

/** `gameId` is optional: it is looked up from the session when the route did not give it. */
export function LoadFailure({ error, sessionId, gameId, onRetry }) {
  const context = useServiceContext();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();

  const [startNewSession] = useAsyncAction(async () => {
    if (!(await repairLiveCollections(context, () => requestConfirmation(RESET_PROMPT)))) return;
    navigation.replace('LiveSetup', { gameId: gameId ?? (await findSessionGameId(context, sessionId)) });
  });

  return (
    <RecoveryPanel error={error} title={LOAD_FAILURE_MESSAGE} onRetry={onRetry}>
      <Button variant="secondary" label="Start a new session" onPress={startNewSession} />
    </RecoveryPanel>
  );
}

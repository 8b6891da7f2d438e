import { useNavigation, useRoute } from '@react-navigation/native';
import { useDialogs } from '../../../src/context/DialogContext';
import { useServiceContext } from '../../../src/context/ServiceContext';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { CorruptRecordError } from '../../../src/models/errors';
import { LOAD_FAILURE_MESSAGE } from '../../../src/models/live/liveSession';
import { repairLiveCollections } from '../../../src/services/live/liveRecoveryService';
import { Pill } from '../../components/Pill';
import { RoundQueryBoundary } from '../../components/RoundQueryBoundary';
import { useLiveGame } from '../../hooks/useScorebook';
import { resetStack } from '../../navigation/resetStack';
import { DiscardSessionPill } from './DiscardSessionPill';

const RESET_PROMPT = {
  title: 'Set aside?',
  message: 'No timeline can be restored. Match stats stay.',
  confirmLabel: 'Set aside',
  isDestructive: true,
};

function NewSessionPill({ gameId }) {
  const navigation = useNavigation();
  const context = useServiceContext();
  const { requestConfirmation } = useDialogs();
  const [openSetup] = useAsyncAction(async () => {
    const isWritable = await repairLiveCollections(context, () => requestConfirmation(RESET_PROMPT));
    if (isWritable) resetStack(navigation, 'LiveSetup', { gameId });
  });
  return <Pill label="Start a new session" icon="add" onPress={openSetup} />;
}

/** Renders `children(liveGame)` for the route's `sessionId`. Every live route also carries its `gameId`. */
export function LiveBoundary({ children }) {
  const { gameId, sessionId } = useRoute().params;
  const query = useLiveGame(sessionId);
  const extraActions = (
    <>
      <NewSessionPill gameId={gameId} />
      {query.error instanceof CorruptRecordError && <DiscardSessionPill gameId={gameId} sessionId={sessionId} />}
    </>
  );
  return (
    <RoundQueryBoundary query={query} failureMessage={LOAD_FAILURE_MESSAGE} extraActions={extraActions}>
      {children}
    </RoundQueryBoundary>
  );
}

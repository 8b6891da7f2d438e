import { useNavigation } from '@react-navigation/native';
import { useServiceContext } from '../../../src/context/ServiceContext';
import { discardSession } from '../../../src/services/live/liveSessionService';
import { DestructivePill } from '../../components/DestructivePill';
import { resetStack } from '../../navigation/resetStack';

export function DiscardSessionPill({ gameId, sessionId }) {
  const navigation = useNavigation();
  const context = useServiceContext();

  async function handleConfirm() {
    await discardSession(context, sessionId);
    resetStack(navigation, 'GameSummary', { gameId });
  }

  return (
    <DestructivePill
      label="Discard session"
      message="Its clock and timeline go. Saved stats stay."
      confirmLabel="Discard"
      onConfirm={handleConfirm}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useServiceContext } from '../../../src/context/ServiceContext';
import { discardSession } from '../../../src/services/live/liveSessionService';
import { DestructivePill } from '../../components/DestructivePill';
import { resetStack } from '../../navigation/resetStack';

export function DiscardSessionPill({ gameId, sessionId }) {
  const navigation = useNavigation();
  const context = useServiceContext();

  function handleConfirm() {
    // The live screens close first, or they would report the removed session as a load failure.
    resetStack(navigation, 'GameSummary', { gameId });
    return discardSession(context, sessionId);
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

import { useEffect } from 'react';
import { LoadingIndicator } from '../../components/layout/QueryBoundary';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { LiveStateContext, useLiveValue } from '../../context/LiveStateContext';
import { useLiveGameObserver } from '../../hooks/live/useLiveQueries';
import { useObservedValue } from '../../hooks/queries/useStoreQuery';
import { isApplied } from '../../models/live/liveSession';
import { LoadFailure } from './scoring/LoadFailure';
import { ScoringView } from './scoring/ScoringView';
import { SessionReview } from './scoring/SessionReview';

function LoadedSession({ sessionId, participants, onBack }) {
  const isReadOnly = useLiveValue(({ session }) => isApplied(session));
  if (!isReadOnly) return <ScoringView sessionId={sessionId} participants={participants} />;
  return (
    <ScreenFrame title="Live session" onBack={onBack}>
      <SessionReview participants={participants} />
    </ScreenFrame>
  );
}

export function LiveScoringScreen({ navigation, route }) {
  const { sessionId, gameId } = route.params;
  const observer = useLiveGameObserver(sessionId);
  const error = useObservedValue(observer, (result) => result.error);
  const participants = useObservedValue(observer, (result) => result.data?.participants);

  // A thumb that slides off a button must not swipe the screen away.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  if (error || !participants) {
    return (
      <ScreenFrame title="Live Scoring" onBack={navigation.goBack}>
        {error ? (
          <LoadFailure error={error} sessionId={sessionId} gameId={gameId} onRetry={() => observer.refetch()} />
        ) : (
          <LoadingIndicator />
        )}
      </ScreenFrame>
    );
  }
  return (
    <LiveStateContext value={observer}>
      <LoadedSession sessionId={sessionId} participants={participants} onBack={navigation.goBack} />
    </LiveStateContext>
  );
}

import { useEffect } from 'react';
import { LoadingIndicator } from '../../components/layout/QueryBoundary';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { useLiveParticipants, useLiveState } from '../../hooks/live/useLiveQueries';
import { isApplied } from '../../models/live/liveSession';
import { LoadFailure } from './scoring/LoadFailure';
import { ScoringView } from './scoring/ScoringView';
import { SessionReview } from './scoring/SessionReview';

export function LiveScoringScreen({ navigation, route }) {
  const { sessionId, gameId } = route.params;
  const stateQuery = useLiveState(sessionId);
  const participantsQuery = useLiveParticipants(sessionId);
  const error = stateQuery.error ?? participantsQuery.error;

  // A thumb that slides off a button must not swipe the screen away.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  function retryLoad() {
    stateQuery.refetch();
    participantsQuery.refetch();
  }

  if (error || stateQuery.isPending || participantsQuery.isPending) {
    return (
      <ScreenFrame title="Live Scoring" onBack={navigation.goBack}>
        {error ? (
          <LoadFailure error={error} sessionId={sessionId} gameId={gameId} onRetry={retryLoad} />
        ) : (
          <LoadingIndicator />
        )}
      </ScreenFrame>
    );
  }
  if (isApplied(stateQuery.data.session)) {
    return (
      <ScreenFrame title="Live session" onBack={navigation.goBack}>
        <SessionReview liveState={stateQuery.data} participants={participantsQuery.data} />
      </ScreenFrame>
    );
  }
  return <ScoringView liveState={stateQuery.data} participants={participantsQuery.data} />;
}

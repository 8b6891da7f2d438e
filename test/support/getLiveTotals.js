import { computeLiveCounters } from '../../src/models/live/liveTotals';
import { getLiveState } from '../../src/services/live/liveQueryService';

/** Resolves to the result of getLiveState, with the `countersByLine` that the pad's heading derives from it. */
export async function getLiveTotals(context, sessionId) {
  const liveState = await getLiveState(context, sessionId);
  return { ...liveState, countersByLine: computeLiveCounters(liveState.session, liveState.activeActions) };
}

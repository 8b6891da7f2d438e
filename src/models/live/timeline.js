import { LIVE_ACTIONS } from './liveActionTypes';
import { computeLiveScore, resolveGoalkeepers } from './liveTotals';

/** Lists `{ action }` newest first. A goal's row also has its `scoringSide` and the `score` after it. */
export function listTimelineRows({ session, activeActions }) {
  const goals = [];
  const rows = resolveGoalkeepers(session, activeActions).map((action) => {
    const { scoringSide } = LIVE_ACTIONS[action.action];
    if (!scoringSide) return { action };
    goals.push(action);
    return { action, scoringSide, score: computeLiveScore(session, goals) };
  });
  return rows.reverse();
}

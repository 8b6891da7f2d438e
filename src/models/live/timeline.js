import { joinParts } from '../../utils/text';
import { isLocatedShot } from '../shots/shots';
import { findShotZone } from '../shots/shotZones';
import { describeAction } from './actionText';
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

/** The result of describeAction, with a located shot's zone at the end of `detail`. */
export function describeTimelineAction(session, action, playersById) {
  const description = describeAction(action, playersById);
  if (!isLocatedShot(action)) return description;
  const zoneLabel = findShotZone(session.discipline, action.location).label.toLowerCase();
  return { ...description, detail: joinParts(description.detail, `from ${zoneLabel}`) };
}

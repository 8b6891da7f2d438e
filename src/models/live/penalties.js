import { getGameTimeSec } from '../gameFormat';
import { LIVE_ACTIONS } from './liveActionTypes';

export const PENALTY_LENGTHS_SEC = [30, 60, 120, 180];

export const CARD_LABELS = { green: 'Green card', yellow: 'Yellow card', red: 'Red card' };

/** Rule books differ, so the scorer can change these. */
export const DEFAULT_CARD_LENGTHS_SEC = { green: 60, yellow: 120, red: 240 };

export const isInfraction = (action) => LIVE_ACTIONS[action.action].eventType === 'infraction';

/** Lists `{ action, startSec, endSec }` in game time for each unreleased infraction. One player's run consecutively. */
export function schedulePenalties(format, activeActions) {
  const releases = activeActions.filter((action) => action.releasedActionId);
  const releasedIds = new Set(releases.map((release) => release.releasedActionId));
  const endSecByPlayer = new Map();
  return activeActions
    .filter((action) => action.durationSec > 0 && isInfraction(action) && !releasedIds.has(action.id))
    .map((action) => {
      const startSec = getGameTimeSec(format, action.period, action.clockSec);
      const endSec = Math.max(startSec, endSecByPlayer.get(action.playerId) ?? 0) + action.durationSec;
      if (action.playerId) endSecByPlayer.set(action.playerId, endSec);
      return { action, startSec, endSec };
    });
}

/** Lists `{ action, remainingSec }` for the penalties in `schedule` that have time left, soonest to expire first. */
export function listRunningPenalties(session, schedule, elapsedSec) {
  const gameTimeSec = getGameTimeSec(session, session.currentPeriod, elapsedSec);
  return schedule
    .map(({ action, startSec, endSec }) => ({ action, remainingSec: endSec - Math.max(startSec, gameTimeSec) }))
    .filter(({ remainingSec }) => remainingSec > 0)
    .sort((left, right) => left.remainingSec - right.remainingSec);
}

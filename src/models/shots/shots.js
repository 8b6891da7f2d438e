import { LIVE_ACTIONS } from '../live/liveActionTypes';
import { isApplied } from '../live/liveSession';
import { resolveGoalkeepers } from '../live/liveTotals';

export const isShot = (action) => Boolean(LIVE_ACTIONS[action.action].shot);

export const isLocatedShot = (action) => Boolean(action.location) && isShot(action);

/** The fields that an applied session caches, so that a screen can tell without loading its actions. */
export const deriveShotFields = (activeActions) =>
  activeActions.some(isLocatedShot) ? { hasShotLocations: true } : {};

export const hasShotChart = (session) => isApplied(session) && session.hasShotLocations === true;

/**
 * Lists `{ side, outcome, discipline, playerId, location }` in order of play. `playerId` is our shooter or, for their
 * shots, our goalkeeper. `location` may be null.
 */
export function listSessionShots(session, activeActions) {
  return resolveGoalkeepers(session, activeActions)
    .filter(isShot)
    .map(({ action, playerId, location = null }) => {
      const { side, outcome } = LIVE_ACTIONS[action].shot;
      return { side, outcome, discipline: session.discipline, playerId, location };
    });
}

/**
 * Returns `{ us, them }`, each `{ side, locatedShots, unlocatedCount }`. `totals` are the same games' summed stat
 * lines, which also count the shots that were entered in the game form.
 */
export function splitShotsBySide(shots, totals = { shots: 0, shotsFaced: 0 }) {
  function selectSide(side, totalCount) {
    const sideShots = shots.filter((shot) => shot.side === side);
    const locatedShots = sideShots.filter((shot) => shot.location);
    return { side, locatedShots, unlocatedCount: Math.max(totalCount, sideShots.length) - locatedShots.length };
  }
  return { us: selectSide('us', totals.shots), them: selectSide('them', totals.shotsFaced) };
}

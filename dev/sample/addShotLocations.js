import { LIVE_ACTIONS } from '../../src/models/live/liveActionTypes';
import { toStoredPoint } from '../../src/models/play/fieldTypes';
import { isShot } from '../../src/models/shots/shots';
import { getPointFromGoal, SHOT_AREAS } from '../../src/models/shots/shotZones';

const SKIP_PROBABILITY = 0.06;
const MAX_ANGLE_RAD = 1.5;
const FREE_POSITION = { radius: 9.6, hashAngleRad: 0.38 };

/** The minimum and maximum distance from the goal by outcome, in field units. */
const DISTANCE_RANGES = {
  boys: { goal: [3.6, 13.5], saved: [4.5, 15.5], missed: [5.5, 17.5] },
  girls: { goal: [3.2, 9.5], saved: [3.8, 12], missed: [4.5, 13] },
};

function generatePoint(random, discipline, action) {
  const { goalPoint } = SHOT_AREAS[discipline];
  if (action.freePosition) {
    const radius = FREE_POSITION.radius - 2 * random.getFraction();
    return getPointFromGoal(goalPoint, radius, random.getInteger(-2, 2) * FREE_POSITION.hashAngleRad);
  }
  const [minDistance, maxDistance] = DISTANCE_RANGES[discipline][LIVE_ACTIONS[action.action].shot.outcome];
  // The difference of two fractions favours the middle of the field.
  const angleRad = (random.getFraction() - random.getFraction()) * MAX_ANGLE_RAD;
  return getPointFromGoal(goalPoint, minDistance + (maxDistance - minDistance) * random.getFraction(), angleRad);
}

/** Gives a location to all but a few of the shots among `actions`. */
export function addShotLocations(random, discipline, actions) {
  return actions.map((action) => {
    if (!isShot(action) || random.getBoolean(SKIP_PROBABILITY)) return action;
    return {
      ...action,
      location: toStoredPoint(SHOT_AREAS[discipline].field, generatePoint(random, discipline, action)),
    };
  });
}

import { FIELD_TYPES, GOAL_LINE_DISTANCES, toFieldPoint, toStoredPoint } from '../play/fieldTypes';

// A location is a stored point on the board's half field. Zones are measured from the centre of the goal in field
// units. Angle 0 is straight out from the goal, and negative angles are on the left of a shooter who faces it.

const OUTER_RADIUS = 100;
const TOP_CENTER_ANGLE_RAD = 0.29;
const TOP_CORNER_ANGLE_RAD = 0.56;
const WING_ANGLE_RAD = 1.25;

/** On the women's field, `slotRadius` and `sideOffset` put the slot's boundary on the painted 8-meter arc. */
const ZONE_DIMENSIONS = {
  boys: { field: FIELD_TYPES.mensHalf, creaseRadius: 6, slotRadius: 12, sideOffset: 0, slotLabel: 'Slot' },
  girls: { field: FIELD_TYPES.womensHalf, creaseRadius: 5.5, slotRadius: 10.6, sideOffset: 2.6, slotLabel: '8-meter' },
};

/** Converts a distance and an angle from `goalPoint` to a point in field units. */
export const getPointFromGoal = ([goalX, goalY], radius, angleRad) => [
  goalX + radius * Math.sin(angleRad),
  goalY + radius * Math.cos(angleRad),
];

function mirrorZone(zone, key, label) {
  function getAngles(radius) {
    const [startAngle, endAngle] = zone.getAngles(radius);
    return [-endAngle, -startAngle];
  }
  return { ...zone, key, label, getAngles, centerAngle: -zone.centerAngle };
}

function defineZones({ creaseRadius, slotRadius, sideOffset, slotLabel }) {
  // The wings begin at lines that leave the goal line `sideOffset` from its centre, at 45°.
  const getSideAngle = (radius) => Math.PI / 4 + Math.asin((sideOffset * Math.SQRT1_2) / radius);
  const crease = {
    key: 'crease',
    label: 'Crease',
    radii: [0, creaseRadius],
    getAngles: () => [-Math.PI, Math.PI],
    centerRadius: creaseRadius * 0.72,
    centerAngle: 0,
  };
  const slot = {
    key: 'slot',
    label: slotLabel,
    radii: [creaseRadius, slotRadius],
    getAngles: (radius) => [-getSideAngle(radius), getSideAngle(radius)],
    centerRadius: (creaseRadius + slotRadius) / 2,
    centerAngle: 0,
  };
  const rightWing = {
    key: 'rightWing',
    label: 'Right wing',
    radii: [creaseRadius, OUTER_RADIUS],
    getAngles: (radius) => [getSideAngle(radius), Math.PI],
    centerRadius: slotRadius,
    centerAngle: WING_ANGLE_RAD,
  };
  const topCenter = {
    key: 'topCenter',
    label: 'Top center',
    radii: [slotRadius, OUTER_RADIUS],
    getAngles: () => [-TOP_CENTER_ANGLE_RAD, TOP_CENTER_ANGLE_RAD],
    centerRadius: slotRadius * 1.3,
    centerAngle: 0,
  };
  const topRight = {
    ...topCenter,
    key: 'topRight',
    label: 'Top right',
    getAngles: (radius) => [TOP_CENTER_ANGLE_RAD, getSideAngle(radius)],
    centerAngle: TOP_CORNER_ANGLE_RAD,
  };
  const leftWing = mirrorZone(rightWing, 'leftWing', 'Left wing');
  const topLeft = mirrorZone(topRight, 'topLeft', 'Top left');
  return [crease, slot, leftWing, rightWing, topLeft, topCenter, topRight];
}

function defineShotArea(discipline) {
  const { field, ...dimensions } = ZONE_DIMENSIONS[discipline];
  const goalPoint = [field.width / 2, GOAL_LINE_DISTANCES[discipline]];
  const zones = defineZones(dimensions).map(({ centerRadius, centerAngle, ...zone }) => ({
    ...zone,
    location: toStoredPoint(field, getPointFromGoal(goalPoint, centerRadius, centerAngle)),
  }));
  return { field, goalPoint, zones };
}

/**
 * `{ field, goalPoint, zones }` by discipline. A zone lies between its two `radii` and, at each radius, between the two
 * results of `getAngles(radius)`. Its `location` is stored for a shot that is located by zone.
 */
export const SHOT_AREAS = { boys: defineShotArea('boys'), girls: defineShotArea('girls') };

const isInRange = (value, range) => value >= range[0] && value <= range[1];

export function findShotZone(discipline, location) {
  const { field, goalPoint, zones } = SHOT_AREAS[discipline];
  const point = toFieldPoint(field, location);
  const deltaX = point[0] - goalPoint[0];
  const deltaY = point[1] - goalPoint[1];
  const radius = Math.hypot(deltaX, deltaY);
  const angleRad = Math.atan2(deltaX, deltaY);
  return zones.find((zone) => isInRange(radius, zone.radii) && isInRange(angleRad, zone.getAngles(radius)));
}

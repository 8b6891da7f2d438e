/**
 * `width` and `length` are in field units: yards on the men's field and metres on the women's. `markerRadius` is the
 * size at which a player is drawn, in the same units.
 */
export const FIELD_TYPES = {
  mensHalf: { label: 'Men’s half field', discipline: 'boys', isFull: false, width: 60, length: 55, markerRadius: 2.2 },
  mensFull: { label: 'Men’s full field', discipline: 'boys', isFull: true, width: 60, length: 110, markerRadius: 2.7 },
  womensHalf: {
    label: 'Women’s half field',
    discipline: 'girls',
    isFull: false,
    width: 60,
    length: 55,
    markerRadius: 1.9,
  },
  womensFull: {
    label: 'Women’s full field',
    discipline: 'girls',
    isFull: true,
    width: 60,
    length: 110,
    markerRadius: 2.6,
  },
};

export const roundCoordinate = (fraction) => Math.round(Math.min(1, Math.max(0, fraction)) * 10000) / 10000;

/** Converts a stored point, whose coordinates are fractions of the field's width and length, to field units. */
export const toFieldPoint = (field, [x, y]) => [x * field.width, y * field.length];

/** Converts a point in field units to a stored point, clamped to the field. */
export const toStoredPoint = (field, [x, y]) => [roundCoordinate(x / field.width), roundCoordinate(y / field.length)];

/** The distance from the end line to the goal line, in field units, by discipline. */
export const GOAL_LINE_DISTANCES = { boys: 15, girls: 9 };

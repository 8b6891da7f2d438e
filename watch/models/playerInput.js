import { POSITION_LABELS } from '../../src/models/player';
import { ROLE_LABELS } from '../../src/models/stats';

/** The roles that have their own live buttons. Each `value` is stored as the player's `position`. */
export const POSITION_OPTIONS = [
  { value: null, label: ROLE_LABELS.field },
  ...['goalkeeper', 'defense', 'faceoff'].map((value) => ({ value, label: POSITION_LABELS[value] })),
];

// An empty first digit and a zero differ, as the jerseys 2 and 02 do.
const DIGIT_CYCLES = [['', ...'1234567890'], [...'0123456789']];

export const splitJersey = (jerseyText) => [jerseyText.slice(0, -1), jerseyText.slice(-1)];

/** Moves the digit at `digitIndex` (0 or 1) by `step` (1 or -1), wrapping around. */
export function stepJerseyDigit(jerseyText, digitIndex, step) {
  const digits = splitJersey(jerseyText);
  const cycle = DIGIT_CYCLES[digitIndex];
  digits[digitIndex] = cycle.at((cycle.indexOf(digits[digitIndex]) + step) % cycle.length);
  return digits.join('');
}

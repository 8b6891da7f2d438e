import { ValidationError } from '../errors';

export const MAX_ROSTER_SIZE_BYTES = 1024 * 1024;
export const MAX_ROSTER_ROW_COUNT = 1000;

export function assertRosterSize(sizeBytes) {
  if (sizeBytes > MAX_ROSTER_SIZE_BYTES) {
    throw new ValidationError(
      'This roster is over 1 MB. Keep only the name, number and position columns, then try again.',
    );
  }
}

export function assertRosterRowCount(rowCount) {
  if (rowCount > MAX_ROSTER_ROW_COUNT) {
    throw new ValidationError('This roster has more than 1,000 rows. Import one team at a time.');
  }
}

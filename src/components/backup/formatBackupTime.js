import { format } from 'date-fns/format';

/** "Apr 10, 2027, 4:05 PM", in the device's time zone. */
export const formatBackupTime = (timestampMs) => format(timestampMs, 'MMM d, yyyy, h:mm a');

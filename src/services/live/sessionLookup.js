import { ValidationError } from '../../models/errors';
import { formatDuration, getPeriodLengthSec } from '../../models/gameFormat';
import { isApplied } from '../../models/live/liveSession';
import { countSchema, periodSchema } from '../../models/schemas/commonSchemas';
import { parseInput } from '../../models/validation';
import { requireRecord } from '../recordLookup';

export function requireWritableSession(liveSessions, sessionId) {
  const session = requireRecord(liveSessions, sessionId, 'live session');
  if (isApplied(session))
    throw new ValidationError('This session is already in the match stats and cannot be changed.');
  return session;
}

export function validateGameTime(session, period, clockSec) {
  const periodLengthSec = getPeriodLengthSec(session, parseInput(periodSchema, period));
  if (!countSchema.safeParse(clockSec).success || clockSec > periodLengthSec) {
    throw new ValidationError(`Enter a time from 0:00 to ${formatDuration(periodLengthSec)}.`);
  }
}

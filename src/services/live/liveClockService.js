import { getPeriodLengthSec, isOvertimePeriod } from '../../models/gameFormat';
import {
  getEndFields,
  getPauseFields,
  getSetTimeFields,
  getStartFields,
  getSyncFields,
  needsClockSync,
} from '../../models/live/gameClock';
import { gameFormatSchema } from '../../models/schemas/gameSchema';
import { parseInput } from '../../models/validation';
import { requireWritableSession, validateGameTime } from './sessionLookup';

function patchClock({ store, device }, sessionId, getFields) {
  const nowMs = device.getTime();
  return store.runTransaction(['liveSessions'], ({ liveSessions }) => {
    liveSessions.patchRecord(sessionId, getFields(requireWritableSession(liveSessions, sessionId), nowMs));
  });
}

export const startClock = (context, sessionId) => patchClock(context, sessionId, getStartFields);

export const pauseClock = (context, sessionId) => patchClock(context, sessionId, getPauseFields);

/** Stores the end of a period that has run out, or restarts the count after the device time was set back. */
export function syncClock({ store, device }, sessionId) {
  return store.runTransaction(['liveSessions'], ({ liveSessions }) => {
    const session = liveSessions.getById(sessionId);
    const nowMs = device.getTime();
    if (session && needsClockSync(session, nowMs)) liveSessions.patchRecord(sessionId, getSyncFields(session, nowMs));
  });
}

/** With `isSessionStart`, time in goal counts from this time, for a scorer who joins a game that is under way. */
export function setClock(context, sessionId, { period, elapsedSec, isSessionStart = false }) {
  return patchClock(context, sessionId, (session, nowMs) => {
    validateGameTime(session, period, elapsedSec);
    const fields = getSetTimeFields(session, nowMs, { period, elapsedSec });
    return isSessionStart ? { ...fields, startPeriod: period, startElapsedSec: elapsedSec } : fields;
  });
}

function buildOvertimeLengths(session, period, lengthMin) {
  const earlierCount = period - session.periods - 1;
  const earlierLengths = Array.from(
    { length: earlierCount },
    (_, index) => getPeriodLengthSec(session, session.periods + index + 1) / 60,
  );
  return parseInput(gameFormatSchema.shape.overtimeLengthsMin, [...earlierLengths, lengthMin]);
}

/** Moves to the start of the next period. `overtimeLengthMin` sets its length if it is overtime. */
export function advancePeriod(context, sessionId, { overtimeLengthMin } = {}) {
  return patchClock(context, sessionId, (session, nowMs) => {
    const period = session.currentPeriod + 1;
    const fields = getSetTimeFields(session, nowMs, { period, elapsedSec: 0 });
    if (overtimeLengthMin === undefined || !isOvertimePeriod(session, period)) return fields;
    return { ...fields, overtimeLengthsMin: buildOvertimeLengths(session, period, overtimeLengthMin) };
  });
}

/** `options` are those of getEndFields. */
export function endGame(context, sessionId, options = {}) {
  return patchClock(context, sessionId, (session, nowMs) => {
    validateGameTime(session, session.currentPeriod, options.elapsedSec ?? 0);
    return getEndFields(session, nowMs, options);
  });
}

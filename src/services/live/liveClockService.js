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
    liveSessions.patchRecord(
      sessionId,
      getFields(requireWritableSession(liveSessions, sessionId), nowMs, liveSessions),
    );
  });
}

/** Whether `session` joins a game that is under way, and has neither an action nor any time on its clock yet. */
const isJoiningGame = (liveSessions, session) =>
  session.startOur + session.startTheir > 0 &&
  session.cursor === 0 &&
  session.currentPeriod === session.startPeriod &&
  session.elapsedSec === session.startElapsedSec &&
  session.state !== 'running' &&
  liveSessions.listBy('gameId', session.gameId).length === 1;

/** A joining session starts at `time`, so that its goalkeeper gets no time from before the scorer arrived. */
function getMoveFields(liveSessions, session, { nowMs, ...time }) {
  const fields = getSetTimeFields(session, nowMs, time);
  if (!isJoiningGame(liveSessions, session)) return fields;
  return { ...fields, startPeriod: time.period, startElapsedSec: time.elapsedSec };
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

export function setClock(context, sessionId, { period, elapsedSec }) {
  return patchClock(context, sessionId, (session, nowMs, liveSessions) => {
    validateGameTime(session, period, elapsedSec);
    return getMoveFields(liveSessions, session, { nowMs, period, elapsedSec });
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
  return patchClock(context, sessionId, (session, nowMs, liveSessions) => {
    const period = session.currentPeriod + 1;
    const fields = getMoveFields(liveSessions, session, { nowMs, period, elapsedSec: 0 });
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

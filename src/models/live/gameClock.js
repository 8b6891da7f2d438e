import { getPeriodLengthSec, isOvertimePeriod } from '../gameFormat';

// The clock is accumulated time plus a start timestamp, so it stays correct while the app is not running.
// Each `get…Fields` function returns the session fields to patch.

const getPeriodLengthMs = (session, period) => getPeriodLengthSec(session, period) * 1000;

const getStoredElapsedMs = (session) => session.elapsedSec * 1000 + session.elapsedRemainderMs;

/** The time at which a running clock would have read zero, or null if it is stopped. Syncing does not change it. */
export const getClockOriginMs = (session) =>
  session.clockStartedAt === null ? null : session.clockStartedAt - getStoredElapsedMs(session);

function getElapsedMs(session, nowMs) {
  const runningMs = session.clockStartedAt === null ? 0 : Math.max(0, nowMs - session.clockStartedAt);
  return Math.min(getStoredElapsedMs(session) + runningMs, getPeriodLengthMs(session, session.currentPeriod));
}

export const getElapsedSec = (session, nowMs) => Math.floor(getElapsedMs(session, nowMs) / 1000);

export const isPeriodOver = (session, nowMs) =>
  getElapsedMs(session, nowMs) >= getPeriodLengthMs(session, session.currentPeriod);

/** Whether the stored clock is outdated: the period has run out, or the device time was set back. */
export const needsClockSync = (session, nowMs) =>
  session.state === 'running' && (isPeriodOver(session, nowMs) || nowMs < session.clockStartedAt);

function buildClockFields(
  session,
  nowMs,
  { state, period = session.currentPeriod, elapsedMs = getElapsedMs(session, nowMs) },
) {
  const stateAtPeriodEnd = period >= session.periods || state === 'ended' ? 'ended' : 'paused';
  const nextState = elapsedMs >= getPeriodLengthMs(session, period) ? stateAtPeriodEnd : state;
  return {
    state: nextState,
    currentPeriod: period,
    elapsedSec: Math.floor(elapsedMs / 1000),
    elapsedRemainderMs: elapsedMs % 1000,
    clockStartedAt: nextState === 'running' ? nowMs : null,
  };
}

/** Accumulates the time run so far, and stops the clock if the period is over. */
export const getSyncFields = (session, nowMs) => buildClockFields(session, nowMs, { state: session.state });

export const getStartFields = (session, nowMs) => buildClockFields(session, nowMs, { state: 'running' });

export function getPauseFields(session, nowMs) {
  return buildClockFields(session, nowMs, { state: session.state === 'running' ? 'paused' : session.state });
}

/** A running clock keeps running only when it is corrected within the same period. */
export function getSetTimeFields(session, nowMs, { period, elapsedSec }) {
  const keepsRunning = getSyncFields(session, nowMs).state === 'running' && period === session.currentPeriod;
  return buildClockFields(session, nowMs, {
    state: keepsRunning ? 'running' : 'paused',
    period,
    elapsedMs: elapsedSec * 1000,
  });
}

/**
 * Regulation counts in full unless `endedEarly`, and overtime stops at the current time. `elapsedSec` ends the game at
 * that time in the current period instead, such as the time of a deciding goal.
 */
export function getEndFields(session, nowMs, { endedEarly = false, elapsedSec }) {
  const state = 'ended';
  if (elapsedSec !== undefined) return buildClockFields(session, nowMs, { state, elapsedMs: elapsedSec * 1000 });
  if (endedEarly || isOvertimePeriod(session, session.currentPeriod))
    return buildClockFields(session, nowMs, { state });
  const period = session.periods;
  return buildClockFields(session, nowMs, { state, period, elapsedMs: getPeriodLengthMs(session, period) });
}

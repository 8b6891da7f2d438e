import { formatPeriod } from '../gameFormat';

export const STARTING_SCORE_RANGE = { min: 0, max: 99 };

export const LOAD_FAILURE_MESSAGE = 'Live session could not be loaded. Retry or start a new session.';

export const isApplied = (session) => session.state === 'applied';

/** The newest unapplied one of `sessions`, which are oldest first, or null. */
export const findOpenSession = (sessions) => sessions.findLast((session) => !isApplied(session)) ?? null;

export const hasStartingScore = (session) => session.startOur > 0 || session.startTheir > 0;

export const compareSessionsOldestFirst = (left, right) => left.createdAt - right.createdAt;

export function createLiveSession({ id, gameId, createdAt, setup, roles, startPeriod = 1, startElapsedSec = 0 }) {
  return {
    ...setup,
    id,
    gameId,
    createdAt,
    roles,
    startPeriod,
    startElapsedSec,
    state: 'setup',
    currentPeriod: startPeriod,
    elapsedSec: startElapsedSec,
    elapsedRemainderMs: 0,
    clockStartedAt: null,
    cursor: 0,
    // Cached from the actions, so that game lists can show a live score without loading them.
    ourScore: setup.startOur,
    theirScore: setup.startTheir,
  };
}

/** "Q3", or "Final" once the game has ended. */
export const formatSessionStage = (session) =>
  session.state === 'ended' ? 'Final' : formatPeriod(session, session.currentPeriod);

/** Whether the session has a starting score, but no action and no time on its clock yet. */
export const isJoiningGame = (session) =>
  hasStartingScore(session) &&
  session.cursor === 0 &&
  session.state !== 'running' &&
  session.currentPeriod === 1 &&
  session.elapsedSec === 0;

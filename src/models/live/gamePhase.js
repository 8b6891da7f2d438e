import { formatPeriod, getPeriodLengthSec, isOvertimePeriod } from '../gameFormat';
import { LIVE_ACTIONS } from './liveActionTypes';

/** The last goal of the current overtime period, if it left one side ahead. */
export function findDecidingGoal({ session, activeActions, score }) {
  if (!isOvertimePeriod(session, session.currentPeriod) || score.ourScore === score.theirScore) return null;
  return (
    activeActions.findLast(
      (action) => action.period === session.currentPeriod && LIVE_ACTIONS[action.action].scoringSide,
    ) ?? null
  );
}

/** Returns `{ step, message }` for what the scorer should do next, or null during play. */
export function getPrompt(liveState) {
  const { session, score } = liveState;
  const periodLabel = formatPeriod(session, session.currentPeriod);
  const isPeriodOver = session.elapsedSec >= getPeriodLengthSec(session, session.currentPeriod);

  if (session.state === 'ended') {
    const needsOvertime =
      isPeriodOver && session.currentPeriod >= session.periods && score.ourScore === score.theirScore;
    return needsOvertime
      ? { step: 'overtime', message: `Tied after ${periodLabel}` }
      : { step: 'apply', message: 'Game over' };
  }
  if (isPeriodOver) return { step: 'nextPeriod', message: `End of ${periodLabel}` };
  return findDecidingGoal(liveState) ? { step: 'endGame', message: 'Goal in overtime' } : null;
}

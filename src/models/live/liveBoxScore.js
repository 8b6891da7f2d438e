import { buildBoxScore, buildPeriodTable } from '../boxScore';
import { getOpponentLabel } from '../game';
import { tallyGoalsByPeriod } from '../gameEvent';
import { getTeamLabel } from '../team';
import { listLiveEvents, listLiveLines } from './liveRecords';
import { hasStartingScore } from './liveSession';

/** The session's own box score and score by period, as DataTable takes them. */
export function buildLiveBoxScore({ session, activeActions, score }, { game, team, playersById }) {
  const events = listLiveEvents(session, activeActions);
  const tally = tallyGoalsByPeriod(
    session,
    events.filter((event) => event.type === 'goal'),
    session.currentPeriod,
  );
  const tallyWithStart = {
    labels: ['Start', ...tally.labels],
    us: [session.startOur, ...tally.us],
    them: [session.startTheir, ...tally.them],
  };
  return {
    ...buildBoxScore({ lines: listLiveLines(session, activeActions), events, playersById }),
    periods: buildPeriodTable({
      tally: hasStartingScore(session) ? tallyWithStart : tally,
      score,
      teamLabel: getTeamLabel(team),
      opponentLabel: getOpponentLabel(game),
      totalLabel: 'Total',
    }),
  };
}

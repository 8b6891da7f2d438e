import { formatCount } from '../../utils/text';
import { formatScore, PLAYER_REQUIRED_MESSAGE } from '../game';
import { computeScoreByPeriod } from '../gameEvent';
import { statLineInputSchema } from '../schemas/statLineSchema';
import { sumCounters } from '../statLine';
import { getFieldErrors } from '../validation';

export const getLineErrors = (line) => getFieldErrors(statLineInputSchema, line);

/** Returns the first error that blocks a save as `{ message, line }`, or null. A missing player has no `line`. */
export function findBlockingError({ mode, lines }) {
  if (mode === 'individual' && lines[0].playerId === null) return { message: PLAYER_REQUIRED_MESSAGE, line: null };
  for (const line of lines) {
    const [message] = Object.values(getLineErrors(line));
    if (message) return { message, line };
  }
  return null;
}

/** Returns `{ [field]: message }` for form values that are suspect but do not block a save. */
export function getGameHints(values) {
  const { goals, goalsAllowed } = sumCounters(values.lines);
  const hints = {};
  if (goals > values.ourScore)
    hints.ourScore = `The stats have ${formatCount(goals, 'goal')}, but our score is ${values.ourScore}.`;
  if (goalsAllowed > values.theirScore) {
    hints.theirScore = `The stats have ${formatCount(goalsAllowed, 'goal')} allowed, but their score is ${values.theirScore}.`;
  }
  if (values.tiebreak && values.ourScore === values.theirScore) {
    hints.tiebreak = 'The scores are level. Add the deciding goal to the winner’s score.';
  }
  const goalEvents = values.events.filter((event) => event.type === 'goal');
  if (goalEvents.length > 0 && !computeScoreByPeriod(values, goalEvents)) {
    const ourScore = goalEvents.filter((event) => event.side === 'us').length;
    const eventScore = formatScore({ ourScore, theirScore: goalEvents.length - ourScore });
    hints.events = `These goals make ${eventScore} and the score is ${formatScore(values)}. The score by period appears once they match.`;
  }
  return hints;
}

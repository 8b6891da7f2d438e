import { joinParts, truncateText } from '../../utils/text';
import { formatDuration } from '../gameFormat';
import { formatJersey, formatPlayerLabel, getDistinctName } from '../player';
import { STATS_BY_KEY } from '../stats';
import { getActionSide, LIVE_ACTIONS } from './liveActionTypes';

/** Leaves room on the Undo button for the action, which follows the name. */
const MAX_BRIEF_NAME_LENGTH = 9;

const SUMMARY_STAT_KEYS = {
  field: ['goals', 'assists', 'shots', 'groundBalls'],
  goalkeeper: ['saves', 'goalsAllowed', 'groundBalls'],
  team: ['clears', 'clearsFailed', 'turnovers'],
};

function getActionLabel(action) {
  if (action.action === 'inGoal' && !action.playerId) return 'Empty net';
  const label = (action.action === 'card' && action.detail) || LIVE_ACTIONS[action.action].label;
  if (!action.side || action.playerId) return label;
  return `${action.side === 'us' ? 'Our' : 'Their'} ${label.toLowerCase()}`;
}

function isTeamLineAction(action) {
  const { counters, creditsGoalkeeper } = LIVE_ACTIONS[action.action];
  return !action.playerId && counters.length > 0 && !creditsGoalkeeper;
}

/** Returns `{ title, detail }` for a timeline, such as "Goal" and "#22 Grant · assist #3 Patel". */
export function describeAction(action, playersById) {
  const playerLabel = (action.playerId || isTeamLineAction(action)) && formatPlayerLabel(playersById[action.playerId]);
  const detail = joinParts(
    playerLabel && action.action === 'theirGoal' ? `${playerLabel} in goal` : playerLabel,
    action.assistPlayerId && `assist ${formatPlayerLabel(playersById[action.assistPlayerId])}`,
    action.freePosition && 'free position',
    action.durationSec && formatDuration(action.durationSec),
  );
  return { title: getActionLabel(action), detail };
}

const formatBriefName = (player, playersById) =>
  formatJersey(player) || truncateText(getDistinctName(player, Object.values(playersById)), MAX_BRIEF_NAME_LENGTH);

/** A few words for an Undo button, such as "#22 ground ball". */
export function describeActionBriefly(action, playersById) {
  const label = getActionLabel(action).toLowerCase();
  const player = getActionSide(action) === 'us' && playersById[action.playerId];
  if (player) return `${formatBriefName(player, playersById)} ${label}`;
  return isTeamLineAction(action) ? `team ${label}` : label;
}

/** "2 G · 1 A · 5 Sh · 3 GB". `role` is field, goalkeeper or team. */
export function summarizeCounters(role, counters = {}) {
  return joinParts(...SUMMARY_STAT_KEYS[role].map((key) => `${counters[key] ?? 0} ${STATS_BY_KEY[key].abbreviation}`));
}

import { formatScore, getGameFormat, getOpponentLabel } from '../../models/game';
import { computeRunningScores } from '../../models/gameEvent';
import { formatDuration, formatGameTime } from '../../models/gameFormat';
import { formatJerseyAndName } from '../../models/player';
import { getTeamLabel } from '../../models/team';
import { truncateText } from '../../utils/text';

const MAX_TEAM_LABEL_LENGTH = 22;

/** The title has the full names, so the label that repeats on every row is kept to one line. */
function formatSideLabel({ game, team }, side) {
  return truncateText(side === 'us' ? getTeamLabel(team) : getOpponentLabel(game), MAX_TEAM_LABEL_LENGTH);
}

/** `textsByHeading` maps each further column's heading to one text per event. An empty column is omitted. */
function buildEventTable(detail, events, textsByHeading) {
  if (events.length === 0) return null;
  const teamLabels = events.map((event) => formatSideLabel(detail, event.side));
  const columns = Object.entries({ Team: teamLabels, ...textsByHeading }).filter(([, texts]) => texts.some(Boolean));
  return {
    columns: columns.map(([heading]) => ({ abbreviation: heading, isText: true })),
    rows: events.map((event, index) => ({
      label: formatGameTime(getGameFormat(detail.game), event),
      cells: columns.map(([, texts]) => texts[index]),
    })),
  };
}

const formatEventPlayer = ({ playersById }, playerId) => (playerId ? formatJerseyAndName(playersById[playerId]) : '');

/** The running score is shown only when the goal events account for the game's score. */
export function buildScoringTable(detail) {
  const goals = detail.events.filter((event) => event.type === 'goal');
  return buildEventTable(detail, goals, {
    Score: [...computeRunningScores(detail.game, goals).values()].map(formatScore),
    Goal: goals.map((goal) => formatEventPlayer(detail, goal.playerId)),
    Assist: goals.map((goal) => formatEventPlayer(detail, goal.assistPlayerId)),
    Detail: goals.map((goal) => goal.detail),
  });
}

export function buildInfractionTable(detail) {
  const infractions = detail.events.filter((event) => event.type === 'infraction');
  return buildEventTable(detail, infractions, {
    Player: infractions.map((infraction) => formatEventPlayer(detail, infraction.playerId)),
    Length: infractions.map(({ durationSec }) => (durationSec ? formatDuration(durationSec) : '')),
    Detail: infractions.map((infraction) => infraction.detail),
  });
}

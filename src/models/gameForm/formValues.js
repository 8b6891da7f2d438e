import { GAME_DEFAULTS, getDefaultSeason, getGameFormat } from '../game';
import { compareByGameTime, convertEventTime } from '../gameEvent';
import { getDefaultRole } from '../player';
import { hasAnyCounter } from '../statLine';
import { ZERO_COUNTERS } from '../stats';

// The form's `values` are a game's fields plus its `lines` and `events`. Each edit below returns new values.

export const EMPTY_LINE_FIELDS = { ...ZERO_COUNTERS, didNotPlay: false, notes: '' };

export const createFormLine = ({ playerId, role = 'field' }) => ({ ...EMPTY_LINE_FIELDS, playerId, role });

export const hasLineEntries = (line) => hasAnyCounter(line) || line.notes !== '';

/** An individual game always has one line, whose `playerId` is null until a player is chosen. */
export function createFormValues({ game, lines = [], events = [] }) {
  const needsLine = game.mode === 'individual' && lines.length === 0;
  return {
    ...GAME_DEFAULTS,
    status: 'draft',
    ...game,
    lines: needsLine ? [createFormLine({ playerId: null })] : lines,
    events,
  };
}

/** A season that still equals the default for the `previous` values follows a corrected team or date. */
function deriveSeason(previous, updated, teams = []) {
  const getDefault = ({ teamId, date }) =>
    getDefaultSeason(
      teams.find((team) => team.id === teamId),
      date,
    );
  return previous.season === getDefault(previous) ? getDefault(updated) : updated.season;
}

export function setGameFields(values, fields) {
  const updated = { ...values, ...fields };
  const season = 'date' in fields && values.teamId === null ? deriveSeason(values, updated) : updated.season;
  return { ...updated, season, tiebreak: updated.overtime && updated.tiebreak };
}

export const setLineFields = (values, playerId, fields) => ({
  ...values,
  lines: values.lines.map((line) => (line.playerId === playerId ? { ...line, ...fields } : line)),
});

function addLines(values, lines) {
  const playerIds = new Set(values.lines.map((line) => line.playerId));
  return { ...values, lines: [...values.lines, ...lines.filter((line) => !playerIds.has(line.playerId))] };
}

export function addPlayers(values, players) {
  const lines = players.map((player) => createFormLine({ playerId: player.id, role: getDefaultRole(player) }));
  return addLines(values, lines);
}

export const addTeamLine = (values) => addLines(values, [createFormLine({ playerId: null })]);

function reassignEvents(events, previousPlayerId, playerId) {
  if (previousPlayerId === null) return events;
  const replaceId = (id) => (id === previousPlayerId ? playerId : id);
  return events.map((event) => ({
    ...event,
    playerId: replaceId(event.playerId),
    assistPlayerId: replaceId(event.assistPlayerId),
  }));
}

/** The player's events stay in the game, with no player. */
export const removeLine = (values, playerId) => ({
  ...values,
  lines: values.lines.filter((line) => line.playerId !== playerId),
  events: reassignEvents(values.events, playerId, null),
});

/**
 * Sets `teamId`. A coach game exchanges the previous team's unused lines for the new `roster` among `teams`. A saved
 * game keeps the lines it has, because an empty line there is a game played.
 */
export function selectTeam(values, teamId, teams) {
  const season = deriveSeason(values, { ...values, teamId }, teams);
  const hasSavedLineup = values.status === 'saved' && values.lines.some((line) => line.playerId);
  if (values.mode === 'individual' || hasSavedLineup) return { ...values, teamId, season };

  const findRoster = (id) => teams.find((team) => team.id === id)?.roster ?? [];
  const previousRosterIds = new Set(findRoster(values.teamId).map((player) => player.id));
  const eventPlayerIds = new Set(values.events.flatMap((event) => [event.playerId, event.assistPlayerId]));
  const lines = values.lines.filter(
    (line) => !previousRosterIds.has(line.playerId) || hasLineEntries(line) || eventPlayerIds.has(line.playerId),
  );
  return addPlayers({ ...values, teamId, season, lines }, findRoster(teamId));
}

function findDefaultTeamId(teams, playerId) {
  const playerTeams = teams.filter((team) => team.playerIds.includes(playerId));
  if (playerTeams.length === 1) return playerTeams[0].id;
  return teams.find((team) => team.recentPlayerIds.includes(playerId))?.id ?? null;
}

/**
 * Moves an individual game's line and events to `player`. Unless the user chose a team, a draft also takes the
 * player's only team among `teams`, or else the team of their last recent game.
 */
export function selectPlayer(values, player, teams) {
  const [line] = values.lines;
  const isTeamDerived = values.status === 'draft' && values.teamId === findDefaultTeamId(teams, line.playerId);
  return {
    ...values,
    teamId: isTeamDerived ? findDefaultTeamId(teams, player.id) : values.teamId,
    lines: [{ ...line, playerId: player.id, role: hasAnyCounter(line) ? line.role : getDefaultRole(player) }],
    events: reassignEvents(values.events, line.playerId, player.id),
  };
}

export const removeEvent = (values, eventId) => ({
  ...values,
  events: values.events.filter((event) => event.id !== eventId),
});

/** An edited event keeps its index among those at the same game time, as it does in the store. */
export function putEvent(values, event) {
  const isExisting = values.events.some(({ id }) => id === event.id);
  const events = isExisting
    ? values.events.map((other) => (other.id === event.id ? event : other))
    : [...values.events, event];
  return { ...values, events: events.sort(compareByGameTime) };
}

export function setFormatFields(values, fields) {
  const previousFormat = getGameFormat(values);
  const format = { ...previousFormat, ...fields };
  const events = values.events.map((event) => convertEventTime(event, previousFormat, format));
  return { ...values, format, events };
}

import { DEFAULT_FORMAT, pickFormat } from '../../models/gameFormat';
import { findRedoTarget, findUndoTarget, listActiveActions } from '../../models/live/actionHistory';
import { getSyncFields, needsClockSync } from '../../models/live/gameClock';
import { compareSessionsOldestFirst, isApplied } from '../../models/live/liveSession';
import { computeLiveScore, findCurrentGoalkeeperId } from '../../models/live/liveTotals';
import { schedulePenalties } from '../../models/live/penalties';
import { toLocalDate } from '../../models/localDate';
import { comparePlayersByJersey } from '../../models/player';
import { liveActionSchema } from '../../models/schemas/liveActionSchema';
import { liveSessionSchema } from '../../models/schemas/liveSessionSchema';
import { parseStoredRecord } from '../../models/validation';
import { listGames } from '../gameService';
import { requireRecord, resolvePlayers } from '../recordLookup';

// getLiveState runs after every tap, whose input is validated as it is saved. So a session is checked once per load.
const validatedIdsByCollection = new WeakMap();

function validateOnce(liveActions, session, actions) {
  if (!validatedIdsByCollection.has(liveActions)) validatedIdsByCollection.set(liveActions, new Set());
  const validatedIds = validatedIdsByCollection.get(liveActions);
  if (validatedIds.has(session.id)) return;
  parseStoredRecord(liveSessionSchema, session);
  for (const action of actions) parseStoredRecord(liveActionSchema, action);
  validatedIds.add(session.id);
}

/** Resolves to everything that changes with a tap: the session, its active actions and what the pad shows of them. */
export async function getLiveState({ store, device }, sessionId) {
  const { liveSessions, liveActions } = await store.readCollections(['liveSessions', 'liveActions']);
  const stored = requireRecord(liveSessions, sessionId, 'live session');
  const actions = liveActions.listBy('sessionId', sessionId);
  validateOnce(liveActions, stored, actions);
  // A save needs this index, and the first tap must not wait for it to be built.
  liveActions.getIdIndex();

  const nowMs = device.getTime();
  const session = needsClockSync(stored, nowMs) ? { ...stored, ...getSyncFields(stored, nowMs) } : stored;
  const activeActions = listActiveActions(actions);
  return {
    session,
    activeActions,
    score: computeLiveScore(session, activeActions),
    goalkeeperId: findCurrentGoalkeeperId(session, activeActions),
    penaltySchedule: schedulePenalties(session, activeActions),
    undoTarget: findUndoTarget(actions),
    redoTarget: findRedoTarget(actions),
  };
}

/** Resolves to `{ game, team, players, playersById }`, with the tracked players in jersey order. */
export async function getLiveParticipants({ store }, sessionId) {
  const { liveSessions, games, teams, players } = await store.readCollections([
    'liveSessions',
    'games',
    'teams',
    'players',
  ]);
  const session = requireRecord(liveSessions, sessionId, 'live session');
  const game = requireRecord(games, session.gameId, 'game');
  const playersById = resolvePlayers(players, session.trackedPlayerIds);
  return {
    game,
    team: teams.getById(game.teamId),
    players: Object.values(playersById).sort(comparePlayersByJersey),
    playersById,
  };
}

export async function getLiveGame(context, sessionId) {
  return {
    liveState: await getLiveState(context, sessionId),
    participants: await getLiveParticipants(context, sessionId),
  };
}

/** Lists the sessions of `gameId`, oldest first. */
export async function listGameSessions({ store }, gameId) {
  const { liveSessions } = await store.readCollections(['liveSessions']);
  return liveSessions.listBy('gameId', gameId).sort(compareSessionsOldestFirst);
}

/** Lists `{ session, game }` for each unapplied session, most recently used first. Loads no live actions. */
export async function listOpenSessions({ store }) {
  const { liveSessions, games } = await store.readCollections(['games', 'liveSessions']);
  return liveSessions
    .listAll()
    .filter((session) => !isApplied(session) && games.getById(session.gameId))
    .sort((left, right) => right.updatedAt - left.updatedAt)
    .map((session) => ({ session, game: games.getById(session.gameId) }));
}

/** Resolves to the open sessions of `mode`, and its other saved games: from today onwards, then the past ones. */
export async function listLiveChoices(context, mode) {
  const openSessions = (await listOpenSessions(context)).filter(({ game }) => game.mode === mode);
  const openGameIds = new Set(openSessions.map(({ game }) => game.id));
  const otherGames = (await listGames(context, mode)).filter(
    (game) => game.status === 'saved' && !openGameIds.has(game.id),
  );
  const today = toLocalDate(context.device.getTime());
  const upcomingGames = otherGames.filter((game) => game.date >= today).reverse();
  return { openSessions, otherGames: [...upcomingGames, ...otherGames.filter((game) => game.date < today)] };
}

function findLastTeamSession({ liveSessions, games }, teamId) {
  const teamSessions = liveSessions.listAll().filter((session) => games.getById(session.gameId)?.teamId === teamId);
  return teamSessions
    .sort(compareSessionsOldestFirst)
    .findLast((session) => liveSessionSchema.safeParse(session).success);
}

/** Resolves to `{ game, team, players, defaults, sessions }`. The defaults repeat the team's last choices. */
export async function getLiveSetup({ store }, gameId) {
  const collections = await store.readCollections(['games', 'teams', 'players', 'statLines', 'liveSessions']);
  const game = requireRecord(collections.games, gameId, 'game');
  const team = collections.teams.getById(game.teamId);
  const lines = collections.statLines.listBy('gameId', gameId).filter((line) => line.playerId);
  const playersById = resolvePlayers(
    collections.players,
    lines.map((line) => line.playerId),
  );
  const players = lines
    .map((line) => ({ ...playersById[line.playerId], role: line.role }))
    .sort(comparePlayersByJersey);

  const lastSession = findLastTeamSession(collections, game.teamId);
  const availableLines = lines.filter((line) => !line.didNotPlay && !playersById[line.playerId].deleted);
  const goalkeeperLine =
    availableLines.find((line) => line.playerId === lastSession?.startGoalkeeperId && line.role === 'goalkeeper') ??
    availableLines.find((line) => line.role === 'goalkeeper');
  const defaults = {
    ...pickFormat(game.format ?? lastSession ?? DEFAULT_FORMAT),
    discipline: team?.discipline ?? lastSession?.discipline ?? 'boys',
    startOur: 0,
    startTheir: 0,
    trackedPlayerIds: availableLines.map((line) => line.playerId),
    startGoalkeeperId: goalkeeperLine?.playerId ?? null,
    tracksShotLocations: lastSession?.tracksShotLocations ?? false,
  };
  return { game, team, players, defaults, sessions: await listGameSessions({ store }, gameId) };
}

import { compareGamesNewestFirst, listLockedPlayerIds } from '../../src/models/game';
import { findOpenSession } from '../../src/models/live/liveSession';
import { statLineInputSchema } from '../../src/models/schemas/statLineSchema';
import { getStatLineId, hasAnyCounter } from '../../src/models/statLine';
import { getGameDetail, saveGame } from '../../src/services/gameService';
import { listGameSessions, listOpenSessions } from '../../src/services/live/liveQueryService';
import { addTrackedPlayer, startSession } from '../../src/services/live/liveSessionService';
import { requireRecord, resolvePlayers } from '../../src/services/recordLookup';

/** Lists `{ id, game, session, player }` for every game: those in progress, then drafts, then saved games. */
export async function listGameEntries(context) {
  const { games, players } = await context.store.readCollections(['games', 'players']);
  const openSessions = await listOpenSessions(context);
  const liveGameIds = new Set(openSessions.map(({ game }) => game.id));
  const otherGames = games
    .listAll()
    .filter((game) => !liveGameIds.has(game.id))
    .sort(compareGamesNewestFirst);

  const createEntry = (game, session = null) => ({
    id: session?.id ?? game.id,
    game,
    session,
    player: game.mode === 'individual' ? Object.values(resolvePlayers(players, game.playerIds))[0] : null,
  });
  const listByStatus = (status) => otherGames.filter((game) => game.status === status).map((game) => createEntry(game));
  return [
    ...openSessions.map(({ game, session }) => createEntry(game, session)),
    ...listByStatus('draft'),
    ...listByStatus('saved'),
  ];
}

/** Resolves to the result of getGameDetail with `sessions`, `openSession` and `lockedPlayerIds`, or to null. */
export async function getGameWithSessions(context, gameId) {
  const detail = await getGameDetail(context, gameId);
  const sessions = await listGameSessions(context, gameId);
  const openSession = findOpenSession(sessions);
  return detail && { ...detail, sessions, openSession, lockedPlayerIds: listLockedPlayerIds(sessions) };
}

export function createDraft(context, { mode, playerIds }) {
  return saveGame(context, { mode, status: 'draft', lines: playerIds.map((playerId) => ({ playerId })) });
}

/** Saves one tap on a stat line. Only a draft may hold an invalid line, so an invalid result makes the game a draft. */
export async function saveLineChanges(context, { gameId, playerId, ...changes }) {
  const { statLines } = await context.store.readCollections(['statLines']);
  const storedLine = requireRecord(statLines, getStatLineId(gameId, playerId), 'player’s line');
  const isValid = statLineInputSchema.safeParse({ ...storedLine, ...changes }).success;
  return saveGame(context, { id: gameId, lines: [{ playerId, ...changes }], ...(isValid ? {} : { status: 'draft' }) });
}

/**
 * Makes `playerIds` the game's players. An individual game's counters move to its new player, and a session in
 * progress tracks the added ones.
 */
export async function setGamePlayers(context, { gameId, playerIds }) {
  const { game, lines, openSession } = await getGameWithSessions(context, gameId);
  const currentIds = lines.map((line) => line.playerId).filter(Boolean);
  const addedIds = playerIds.filter((playerId) => !currentIds.includes(playerId));
  const baseLine = game.mode === 'individual' ? lines.find(hasAnyCounter) : null;
  await saveGame(context, {
    id: gameId,
    lines: addedIds.map((playerId) => ({ ...baseLine, playerId })),
    removedPlayerIds: currentIds.filter((playerId) => !playerIds.includes(playerId)),
  });
  if (!openSession) return;
  for (const playerId of addedIds) await addTrackedPlayer(context, openSession.id, playerId);
}

/** Saves the game if it is a draft, then starts a session from `setup`. */
export async function startLiveGame(context, gameId, setup) {
  await saveGame(context, { id: gameId, status: 'saved' });
  return startSession(context, gameId, setup);
}

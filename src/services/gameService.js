import { ValidationError } from '../models/errors';
import {
  compareGamesNewestFirst,
  deriveGameFields,
  GAME_DEFAULTS,
  getDefaultSeason,
  listLockedPlayerIds,
} from '../models/game';
import { compareByGameTime, GAME_EVENT_DEFAULTS } from '../models/gameEvent';
import { toLocalDate } from '../models/localDate';
import { getDefaultRole } from '../models/player';
import { gameEventInputSchema, gameEventSchema } from '../models/schemas/gameEventSchema';
import { gameInputSchema, gameSchema } from '../models/schemas/gameSchema';
import { draftStatLineSchema, statLineInputSchema, statLineSchema } from '../models/schemas/statLineSchema';
import { createStatLine, getStatLineId } from '../models/statLine';
import { parseInput, parseStoredRecord } from '../models/validation';
import { isEmptyObject, pickChangedFields } from '../utils/collections';
import { requireRecord, resolvePlayers } from './recordLookup';

const LOCKED_MESSAGE = 'This game has live history, so its tracked players and their roles cannot be changed.';

/** Lists the games of `mode`, newest first, without loading stat lines. */
export async function listGames({ store }, mode) {
  const { games } = await store.readCollections(['games']);
  return games.listBy('mode', mode).sort(compareGamesNewestFirst);
}

/** Resolves to `{ game, team, lines, events, playersById }`, or to null. */
export async function getGameDetail({ store }, gameId) {
  const { games, teams, players, statLines, gameEvents } = await store.readCollections([
    'games',
    'teams',
    'players',
    'statLines',
    'gameEvents',
  ]);
  const game = parseStoredRecord(gameSchema, games.getById(gameId));
  if (!game) return null;
  const lines = statLines.listBy('gameId', gameId).map((line) => parseStoredRecord(statLineSchema, line));
  const events = gameEvents
    .listBy('gameId', gameId)
    .map((event) => parseStoredRecord(gameEventSchema, event))
    .sort(compareByGameTime);
  const playerIds = [...lines, ...events].flatMap((record) => [record.playerId, record.assistPlayerId]);
  return { game, team: teams.getById(game.teamId), lines, events, playersById: resolvePlayers(players, playerIds) };
}

/** Stages the line changes and returns all of the game's resulting lines. */
function stageLines({ statLines, players }, game, { lineChanges, removedPlayerIds, lockedPlayerIds }) {
  const linesByPlayer = new Map(statLines.listBy('gameId', game.id).map((line) => [line.playerId, line]));

  for (const playerId of removedPlayerIds) {
    if (lockedPlayerIds.includes(playerId)) throw new ValidationError(LOCKED_MESSAGE);
    if (linesByPlayer.delete(playerId)) statLines.removeRecord(getStatLineId(game.id, playerId));
  }
  for (const changes of lineChanges) {
    const { playerId } = changes;
    const stored = linesByPlayer.get(playerId);
    const base =
      stored ??
      createStatLine({
        gameId: game.id,
        playerId,
        role: playerId ? getDefaultRole(requireRecord(players, playerId, 'player')) : 'field',
      });
    const line = { ...base, ...parseInput(draftStatLineSchema, { ...base, ...changes }) };
    if (stored && line.role !== stored.role && lockedPlayerIds.includes(playerId))
      throw new ValidationError(LOCKED_MESSAGE);
    linesByPlayer.set(playerId, statLines.putRecord(line));
  }
  return [...linesByPlayer.values()];
}

function stageEvents({ gameEvents }, gameId, { eventChanges, removedEventIds }) {
  for (const eventId of removedEventIds) gameEvents.removeRecord(eventId);
  for (const { id, ...changes } of eventChanges) {
    const stored = gameEvents.getById(id) ?? GAME_EVENT_DEFAULTS;
    gameEvents.putRecord({ ...parseInput(gameEventInputSchema, { ...stored, ...changes }), id, gameId });
  }
}

function validateSavedLines(game, lines) {
  if (game.mode === 'individual' && (lines.length !== 1 || lines[0].playerId === null)) {
    throw new ValidationError('Choose a player.', { playerId: 'Choose a player.' });
  }
  for (const line of lines) parseInput(statLineInputSchema, line);
}

/**
 * Creates the game `id`, or merges the given changes into the stored records, in one save. Each of `lines` is a
 * `playerId` (null for the Team line) with its changed fields, and each of `events` is an `id` with its changed
 * fields. Anything that is not named stays as stored.
 */
export function saveGame({ store, device }, request) {
  const {
    id = device.createId(),
    lines = [],
    removedPlayerIds = [],
    events = [],
    removedEventIds = [],
    ...changes
  } = request;
  const collectionNames = ['games', 'teams', 'players', 'statLines', 'gameEvents', 'liveSessions'];

  return store.runTransaction(collectionNames, (transaction) => {
    const nowMs = device.getTime();
    const stored = transaction.games.getById(id) ?? {
      ...GAME_DEFAULTS,
      id,
      date: toLocalDate(nowMs),
      createdAt: nowMs,
    };
    const game = { ...stored, ...parseInput(gameInputSchema, { ...stored, ...changes }) };
    game.season ||= getDefaultSeason(transaction.teams.getById(game.teamId), game.date);

    const sessions = transaction.liveSessions.listBy('gameId', id);
    const lockedPlayerIds = listLockedPlayerIds(sessions);
    const resultingLines = stageLines(transaction, game, { lineChanges: lines, removedPlayerIds, lockedPlayerIds });
    if (game.status === 'saved') validateSavedLines(game, resultingLines);
    const eventChanges = events.map((event) => ({ ...event, id: event.id ?? device.createId() }));
    stageEvents(transaction, id, { eventChanges, removedEventIds });

    Object.assign(game, deriveGameFields(game, resultingLines, sessions));
    return isEmptyObject(pickChangedFields(stored, game)) ? stored : transaction.games.putRecord(game);
  });
}

/** Deletes the game with its lines, events and live history, and clears it from packets. */
export function deleteGame({ store }, gameId) {
  const collectionNames = ['games', 'statLines', 'gameEvents', 'liveSessions', 'liveActions', 'packets'];
  return store.runTransaction(
    collectionNames,
    ({ games, statLines, gameEvents, liveSessions, liveActions, packets }) => {
      for (const session of liveSessions.listBy('gameId', gameId)) liveActions.removeBy('sessionId', session.id);
      for (const collection of [statLines, gameEvents, liveSessions]) collection.removeBy('gameId', gameId);
      for (const packet of packets.listBy('gameId', gameId)) packets.putRecord({ ...packet, gameId: null });
      games.removeRecord(gameId);
    },
  );
}

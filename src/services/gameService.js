import { ValidationError } from '../models/errors';
import {
  compareGamesNewestFirst,
  deriveGameFields,
  GAME_DEFAULTS,
  getDefaultSeason,
  listLockedPlayerIds,
  LOCKED_MESSAGE,
  PLAYER_REQUIRED_MESSAGE,
} from '../models/game';
import { compareByGameTime, GAME_EVENT_DEFAULTS } from '../models/gameEvent';
import { findRemovedIds } from '../models/gameForm/formChanges';
import { toLocalDate } from '../models/localDate';
import { getDefaultRole } from '../models/player';
import { gameEventInputSchema, gameEventSchema } from '../models/schemas/gameEventSchema';
import { gameInputSchema, gameSchema } from '../models/schemas/gameSchema';
import { draftStatLineSchema, statLineInputSchema, statLineSchema } from '../models/schemas/statLineSchema';
import { createStatLine, getStatLineId } from '../models/statLine';
import { parseInput, parseStoredRecord } from '../models/validation';
import { isEmptyObject, pickChangedFields } from '../utils/collections';
import { requireRecord, resolvePlayers } from './recordLookup';

const SAVE_COLLECTIONS = ['games', 'teams', 'players', 'statLines', 'gameEvents', 'liveSessions'];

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

/** Stages `record` unless it equals `stored`, so that an unchanged record keeps its `updatedAt`. */
function putIfChanged(collection, stored, record) {
  return stored && isEmptyObject(pickChangedFields(stored, record)) ? stored : collection.putRecord(record);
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
    linesByPlayer.set(playerId, putIfChanged(statLines, stored, line));
  }
  return [...linesByPlayer.values()];
}

function stageEvents({ gameEvents }, gameId, { eventChanges, removedEventIds }) {
  for (const eventId of removedEventIds) gameEvents.removeRecord(eventId);
  for (const { id, ...changes } of eventChanges) {
    const stored = gameEvents.getById(id);
    const input = parseInput(gameEventInputSchema, { ...GAME_EVENT_DEFAULTS, ...stored, ...changes });
    putIfChanged(gameEvents, stored, { ...stored, ...input, id, gameId });
  }
}

function validateSavedLines(game, lines) {
  if (game.mode === 'individual' && (lines.length !== 1 || lines[0].playerId === null)) {
    throw new ValidationError(PLAYER_REQUIRED_MESSAGE, { playerId: PLAYER_REQUIRED_MESSAGE });
  }
  for (const line of lines) parseInput(statLineInputSchema, line);
}

function stageGame(transaction, device, request) {
  const {
    id = device.createId(),
    lines = [],
    removedPlayerIds = [],
    events = [],
    removedEventIds = [],
    ...changes
  } = request;
  const nowMs = device.getTime();
  const stored = transaction.games.getById(id);
  const base = stored ?? { ...GAME_DEFAULTS, id, date: toLocalDate(nowMs), createdAt: nowMs };
  const game = { ...base, ...parseInput(gameInputSchema, { ...base, ...changes }) };

  const sessions = transaction.liveSessions.listBy('gameId', id);
  const lockedPlayerIds = listLockedPlayerIds(sessions);
  const resultingLines = stageLines(transaction, game, { lineChanges: lines, removedPlayerIds, lockedPlayerIds });
  if (game.status === 'saved') {
    validateSavedLines(game, resultingLines);
    // A draft's season stays empty, because its team and date may still change.
    game.season ||= getDefaultSeason(transaction.teams.getById(game.teamId), game.date);
  }
  const eventChanges = events.map((event) => ({ ...event, id: event.id ?? device.createId() }));
  stageEvents(transaction, id, { eventChanges, removedEventIds });

  return putIfChanged(transaction.games, stored, { ...game, ...deriveGameFields(game, resultingLines, sessions) });
}

/**
 * Creates the game `id`, or merges the given changes into the stored records, in one save. Each of `lines` is a
 * `playerId` (null for the Team line) with its changed fields, and each of `events` is an `id` with its changed
 * fields. Anything that is not named, here or in `removedPlayerIds` and `removedEventIds`, stays as stored.
 */
export function saveGame({ store, device }, request) {
  return store.runTransaction(SAVE_COLLECTIONS, (transaction) => stageGame(transaction, device, request));
}

/**
 * Replaces the draft `id` with the complete form `values`; `status: 'saved'` turns it into a game. A game that is
 * already saved is returned unchanged, so that a late autosave cannot revert it to a draft.
 */
export function replaceDraft({ store, device }, { id, ...values }) {
  return store.runTransaction(SAVE_COLLECTIONS, (transaction) => {
    const stored = transaction.games.getById(id);
    if (stored?.status === 'saved') return stored;
    const storedRows = {
      lines: transaction.statLines.listBy('gameId', id),
      events: transaction.gameEvents.listBy('gameId', id),
    };
    return stageGame(transaction, device, { ...values, ...findRemovedIds(storedRows, values), id });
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

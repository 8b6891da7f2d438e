import { ValidationError } from '../../models/errors';
import { deriveGameFields, getGameFormat } from '../../models/game';
import { convertEventTime } from '../../models/gameEvent';
import { pickFormat } from '../../models/gameFormat';
import { listActiveActions } from '../../models/live/actionHistory';
import { getSyncFields } from '../../models/live/gameClock';
import { createLiveSession, isApplied } from '../../models/live/liveSession';
import { findCurrentGoalkeeperId } from '../../models/live/liveTotals';
import { getDefaultRole } from '../../models/player';
import { liveSetupSchema } from '../../models/schemas/liveSessionSchema';
import { createStatLine, getStatLineId } from '../../models/statLine';
import { parseInput } from '../../models/validation';
import { requireRecord } from '../recordLookup';
import { requireWritableSession } from './sessionLookup';

function assertNoOpenSession(liveSessions, gameId) {
  if (!liveSessions.listBy('gameId', gameId).every(isApplied)) {
    throw new ValidationError('This game already has a live session in progress. Resume or discard it first.');
  }
}

function getTrackedRoles(statLines, gameId, trackedPlayerIds) {
  const getRole = (playerId) => requireRecord(statLines, getStatLineId(gameId, playerId), 'player’s line').role;
  return Object.fromEntries(trackedPlayerIds.map((playerId) => [playerId, getRole(playerId)]));
}

/** Sessions of a game are ordered by `createdAt`, so it must rise even if the device time was set back. */
function getNextCreatedAt(liveSessions, gameId, nowMs) {
  const timestamps = liveSessions.listBy('gameId', gameId).map((session) => session.createdAt + 1);
  return Math.max(nowMs, ...timestamps.filter(Number.isInteger));
}

/** Keeps the time left of the game's events under its new `format`. */
function stageEventTimes(gameEvents, game, format) {
  for (const event of gameEvents.listBy('gameId', game.id)) {
    const converted = convertEventTime(event, getGameFormat(game), format);
    if (converted.clockSec !== event.clockSec) gameEvents.putRecord(converted);
  }
}

/** Starts a session for `gameId` and locks its tracked players. `values` holds the fields of liveSetupSchema. */
export function startSession({ store, device }, gameId, values) {
  // liveActions is listed so that no session is started while its taps could not be saved.
  return store.runTransaction(
    ['games', 'statLines', 'gameEvents', 'liveSessions', 'liveActions'],
    ({ games, statLines, gameEvents, liveSessions }) => {
      const game = requireRecord(games, gameId, 'game');
      if (game.status === 'draft') throw new ValidationError('Save this game before scoring it live.');
      const setup = parseInput(liveSetupSchema, values);
      if (setup.startGoalkeeperId && !setup.trackedPlayerIds.includes(setup.startGoalkeeperId)) {
        throw new ValidationError('The starting goalkeeper must be a tracked player.');
      }
      const roles = getTrackedRoles(statLines, gameId, setup.trackedPlayerIds);
      const createdAt = getNextCreatedAt(liveSessions, gameId, device.getTime());
      stageEventTimes(gameEvents, game, setup);
      games.putRecord({ ...game, format: pickFormat(setup), trackedLocked: true });
      return liveSessions.putRecord(createLiveSession({ id: device.createId(), gameId, createdAt, setup, roles }));
    },
  );
}

/** Starts a new session from the score, period, clock and goalkeeper of the applied session `sessionId`. */
export function continueSession({ store, device }, sessionId) {
  return store.runTransaction(['liveSessions', 'liveActions'], ({ liveSessions, liveActions }) => {
    const { hasShotLocations, ...previous } = requireRecord(liveSessions, sessionId, 'live session');
    assertNoOpenSession(liveSessions, previous.gameId);
    const startGoalkeeperId = findCurrentGoalkeeperId(
      previous,
      listActiveActions(liveActions.listBy('sessionId', sessionId)),
    );
    const session = createLiveSession({
      id: device.createId(),
      gameId: previous.gameId,
      createdAt: getNextCreatedAt(liveSessions, previous.gameId, device.getTime()),
      setup: { ...previous, startOur: previous.ourScore, startTheir: previous.theirScore, startGoalkeeperId },
      roles: previous.roles,
      startPeriod: previous.currentPeriod,
      startElapsedSec: previous.elapsedSec,
    });
    return liveSessions.putRecord({ ...session, ...getSyncFields(session, device.getTime()) });
  });
}

/** Turns the location step after each shot on or off. Locations that are already recorded stay. */
export function setShotTracking({ store }, sessionId, tracksShotLocations) {
  return store.runTransaction(['liveSessions'], ({ liveSessions }) => {
    requireWritableSession(liveSessions, sessionId);
    liveSessions.patchRecord(sessionId, { tracksShotLocations });
  });
}

/** Tracks a late arrival, and gives the player a line in the game if there is none. */
export function addTrackedPlayer({ store }, sessionId, playerId) {
  return store.runTransaction(
    ['games', 'players', 'statLines', 'liveSessions'],
    ({ games, players, statLines, liveSessions }) => {
      const session = requireWritableSession(liveSessions, sessionId);
      if (session.trackedPlayerIds.includes(playerId)) return;
      const game = requireRecord(games, session.gameId, 'game');
      if (game.mode === 'individual') throw new ValidationError('An individual game tracks one player.');

      let line = statLines.getById(getStatLineId(game.id, playerId));
      if (line?.didNotPlay) statLines.putRecord({ ...line, didNotPlay: false });
      if (!line) {
        const role = getDefaultRole(requireRecord(players, playerId, 'player'));
        line = statLines.putRecord(createStatLine({ gameId: game.id, playerId, role }));
        games.putRecord({
          ...game,
          ...deriveGameFields(game, [...statLines.listBy('gameId', game.id), line], [session]),
        });
      }
      liveSessions.putRecord({
        ...session,
        trackedPlayerIds: [...session.trackedPlayerIds, playerId],
        roles: { ...session.roles, [playerId]: line.role },
      });
    },
  );
}

/** Removes an unapplied session with its actions. Discarding a game's only session unlocks the game. */
export function discardSession({ store }, sessionId) {
  return store.runTransaction(['games', 'liveSessions', 'liveActions'], ({ games, liveSessions, liveActions }) => {
    const { gameId } = requireWritableSession(liveSessions, sessionId);
    liveActions.removeBy('sessionId', sessionId);
    liveSessions.removeRecord(sessionId);
    const game = games.getById(gameId);
    if (game && liveSessions.listBy('gameId', gameId).length === 1) games.putRecord({ ...game, trackedLocked: false });
  });
}

import { ValidationError } from '../../models/errors';
import { compareByGameTime } from '../../models/gameEvent';
import {
  computeSortKey,
  findRedoTarget,
  findUndoTarget,
  getNextSeq,
  isActive,
  listRedoableActions,
} from '../../models/live/actionHistory';
import { getElapsedSec, getSyncFields } from '../../models/live/gameClock';
import { LIVE_ACTIONS } from '../../models/live/liveActionTypes';
import { deriveScoreAndCursor } from '../../models/live/liveTotals';
import { liveActionInputSchema } from '../../models/schemas/liveActionSchema';
import { parseInput } from '../../models/validation';
import { requireWritableSession, validateGameTime } from './sessionLookup';

/**
 * Saves the actions that `listChangedActions({ game, session, actions, nowMs })` returns, together with the
 * session's clock, cursor and cached score. Resolves to the first changed action, or to null.
 */
function changeActions({ store, device }, sessionId, listChangedActions) {
  const nowMs = device.getTime();
  return store.runTransaction(['games', 'liveSessions', 'liveActions'], ({ games, liveSessions, liveActions }) => {
    const session = requireWritableSession(liveSessions, sessionId);
    const actions = liveActions.listBy('sessionId', sessionId);
    const changedActions = listChangedActions({ game: games.getById(session.gameId), session, actions, nowMs }).map(
      liveActions.putRecord,
    );
    if (changedActions.length === 0) return null;

    const changedIds = new Set(changedActions.map((action) => action.id));
    const activeActions = [...actions.filter((action) => !changedIds.has(action.id)), ...changedActions].filter(
      isActive,
    );
    liveSessions.patchRecord(sessionId, {
      ...getSyncFields(session, nowMs),
      ...deriveScoreAndCursor(session, activeActions),
    });
    return changedActions[0];
  });
}

function parseActionInput({ game, session }, values) {
  const input = parseInput(liveActionInputSchema, values);
  // Our side's goal is `goal` with a scorer and `ourGoal` without one.
  if (LIVE_ACTIONS[input.action].scoringSide === 'us') input.action = input.playerId ? 'goal' : 'ourGoal';
  const { counters, creditsGoalkeeper, scoringSide } = LIVE_ACTIONS[input.action];

  validateGameTime(session, input.period, input.clockSec);
  if ([input.playerId, input.assistPlayerId].some((id) => id && !session.trackedPlayerIds.includes(id))) {
    throw new ValidationError('That player is not tracked in this session.');
  }
  if (input.assistPlayerId && (scoringSide !== 'us' || input.assistPlayerId === input.playerId)) {
    throw new ValidationError('An assist goes to a teammate of the scorer.');
  }
  if (game?.mode === 'individual' && !input.playerId && counters.length > 0 && !creditsGoalkeeper) {
    throw new ValidationError('An individual game has no Team line.');
  }
  return input;
}

const dropRedoableActions = (actions) => listRedoableActions(actions).map((action) => ({ ...action, dropped: true }));

function requireActiveAction(actions, actionId) {
  const action = actions.find((candidate) => candidate.id === actionId && isActive(candidate));
  if (!action) throw new ValidationError('This event is no longer in the timeline.');
  return action;
}

/** Records one tap at the current game time. `values` holds `action` and any field of liveActionInputSchema. */
export function recordAction(context, sessionId, { id = context.device.createId(), ...values }) {
  return changeActions(context, sessionId, ({ game, session, actions, nowMs }) => {
    const defaults = { playerId: null, period: session.currentPeriod, clockSec: getElapsedSec(session, nowMs) };
    const input = parseActionInput({ game, session }, { ...defaults, ...values });
    return [{ ...input, id, sessionId, seq: getNextSeq(actions), undone: false }, ...dropRedoableActions(actions)];
  });
}

export function undoAction(context, sessionId) {
  return changeActions(context, sessionId, ({ actions }) => {
    const target = findUndoTarget(actions);
    return target ? [{ ...target, undone: true }] : [];
  });
}

export function redoAction(context, sessionId) {
  return changeActions(context, sessionId, ({ actions }) => {
    const target = findRedoTarget(actions);
    return target ? [{ ...target, undone: false }] : [];
  });
}

/** Deletes the action, and the early release that refers to it, if any. */
export function deleteAction(context, sessionId, actionId) {
  return changeActions(context, sessionId, ({ actions }) => {
    const releases = actions.filter((action) => action.releasedActionId === actionId && isActive(action));
    const deletedActions = [requireActiveAction(actions, actionId), ...releases].map((action) => ({
      ...action,
      deleted: true,
    }));
    return [...deletedActions, ...dropRedoableActions(actions)];
  });
}

/** Merges `changes` (player, assister, time and so on) into the action `id`. */
export function editAction(context, sessionId, { id, ...changes }) {
  return changeActions(context, sessionId, ({ game, session, actions }) => {
    const stored = requireActiveAction(actions, id);
    // Naming the assister as the scorer means that the two were entered the wrong way round.
    const isSwap = Boolean(changes.playerId) && changes.playerId === stored.assistPlayerId;
    const values = { ...stored, ...(isSwap && { assistPlayerId: stored.playerId }), ...changes };
    const edited = { ...stored, ...parseActionInput({ game, session }, values) };
    if (compareByGameTime(stored, edited) !== 0) edited.sortKey = computeSortKey(actions, edited);
    return [edited];
  });
}

import { ValidationError } from '../../models/errors';
import { deriveGameFields } from '../../models/game';
import { isOvertimePeriod, pickFormat } from '../../models/gameFormat';
import { listActiveActions } from '../../models/live/actionHistory';
import { buildApplyPlan } from '../../models/live/applyPlan';
import { getPauseFields } from '../../models/live/gameClock';
import { isApplied } from '../../models/live/liveSession';
import { deriveShotFields } from '../../models/shots/shots';
import { isEmptyObject, keyById, pickChangedFields } from '../../utils/collections';
import { requireRecord, resolvePlayers } from '../recordLookup';

const SOURCE_COLLECTIONS = ['games', 'statLines', 'gameEvents', 'liveSessions', 'liveActions'];

function readApplySource({ games, statLines, gameEvents, liveSessions, liveActions }, sessionId, nowMs) {
  const session = requireRecord(liveSessions, sessionId, 'live session');
  return {
    game: requireRecord(games, session.gameId, 'game'),
    session: isApplied(session) ? session : { ...session, ...getPauseFields(session, nowMs) },
    savedLines: statLines.listBy('gameId', session.gameId),
    savedEvents: gameEvents.listBy('gameId', session.gameId),
    activeActions: listActiveActions(liveActions.listBy('sessionId', sessionId)),
  };
}

/** Resolves to the `source` argument of buildApplyPlan with its `playersById`, for the preview. Writes nothing. */
export async function getApplySource({ store, device }, sessionId) {
  const previewedAtMs = device.getTime();
  const collections = await store.readCollections([...SOURCE_COLLECTIONS, 'players']);
  const source = readApplySource(collections, sessionId, previewedAtMs);
  const playerIds = [...source.session.trackedPlayerIds, ...source.savedLines.map((line) => line.playerId)];
  return { ...source, playersById: resolvePlayers(collections.players, playerIds), previewedAtMs };
}

/**
 * Adds the session's totals and events to its game in one save, or does nothing if it is already applied. A running
 * clock is stopped as of `previewedAtMs`, so that the saved time in goal equals the previewed one.
 */
export function applySession({ store, device }, sessionId, { previewedAtMs, ...choices } = {}) {
  return store.runTransaction(SOURCE_COLLECTIONS, (transaction) => {
    const source = readApplySource(transaction, sessionId, previewedAtMs ?? device.getTime());
    const { game, session, savedLines, activeActions } = source;
    if (isApplied(session)) return;

    const plan = buildApplyPlan(source, choices);
    const [firstError] = plan.lines.flatMap((line) => line.errors);
    if (firstError) throw new ValidationError(firstError);

    const linesById = keyById(savedLines);
    for (const { result } of [...plan.lines, ...plan.untrackedLines]) {
      const isUnchanged = isEmptyObject(pickChangedFields(linesById[result.id] ?? {}, result));
      if (!isUnchanged) linesById[result.id] = transaction.statLines.putRecord(result);
    }
    for (const event of plan.events) transaction.gameEvents.putRecord(event);

    const appliedGame = {
      ...game,
      ...(plan.replaceScore ? plan.liveScore : {}),
      format: pickFormat(session),
      overtime: game.overtime || isOvertimePeriod(session, session.currentPeriod),
    };
    transaction.games.putRecord({
      ...appliedGame,
      ...deriveGameFields(appliedGame, Object.values(linesById), [session]),
    });
    transaction.liveSessions.putRecord({
      ...session,
      ...plan.liveScore,
      ...deriveShotFields(activeActions),
      state: 'applied',
    });
  });
}

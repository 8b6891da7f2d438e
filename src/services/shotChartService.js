import { listActiveActions } from '../models/live/actionHistory';
import { compareSessionsOldestFirst, isApplied } from '../models/live/liveSession';
import { hasShotChart, listSessionShots, splitShotsBySide } from '../models/shots/shots';
import { sumCounters } from '../models/statLine';
import { groupBy } from '../utils/collections';
import { getStatsOverview } from './statsService';

const readSessionShots = (liveActions, session) =>
  listSessionShots(session, listActiveActions(liveActions.listBy('sessionId', session.id)));

const listSessions = (liveSessions, gameId) => liveSessions.listBy('gameId', gameId).sort(compareSessionsOldestFirst);

/** Resolves to the shots of the applied sessions of `gameId`, as splitShotsBySide returns them. */
export async function getGameShots({ store }, gameId) {
  const { liveSessions, liveActions, statLines } = await store.readCollections([
    'liveSessions',
    'liveActions',
    'statLines',
  ]);
  const shots = listSessions(liveSessions, gameId)
    .filter(isApplied)
    .flatMap((session) => readSessionShots(liveActions, session));
  return splitShotsBySide(shots, sumCounters(statLines.listBy('gameId', gameId)));
}

/** A goal into an empty net is on no line, not even the Team line, so it is not a shot faced. */
const isOnLine = (shot, playerIds) => playerIds.has(shot.playerId) && (shot.side === 'us' || shot.playerId !== null);

/** Lists the applied shots behind `lines`. Loads no live actions unless one of their games has a located shot. */
async function listLineShots({ store }, lines) {
  const { liveSessions } = await store.readCollections(['liveSessions']);
  const linesByGameId = groupBy(lines, (line) => line.gameId);
  const sessions = [...linesByGameId.keys()]
    .flatMap((gameId) => listSessions(liveSessions, gameId))
    .filter(hasShotChart);
  if (sessions.length === 0) return [];

  const { liveActions } = await store.readCollections(['liveActions']);
  return sessions.flatMap((session) => {
    const playerIds = new Set(linesByGameId.get(session.gameId).map((line) => line.playerId));
    return readSessionShots(liveActions, session).filter((shot) => isOnLine(shot, playerIds));
  });
}

/**
 * Resolves to the result of getStatsOverview plus `shotsBySide`. A shot counts if Stats counts its line, so a match
 * that is logged twice and counted once is also charted once.
 */
export async function getSeasonShots(context, requestedFilter) {
  const { stats, choices } = await getStatsOverview(context, requestedFilter);
  const lines = stats.entries.flatMap((entry) => entry.lines);
  return { stats, choices, shotsBySide: splitShotsBySide(await listLineShots(context, lines), stats.totals) };
}

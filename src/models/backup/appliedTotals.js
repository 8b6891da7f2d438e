import { formatScore } from '../game';
import { listActiveActions } from '../live/actionHistory';
import { listLiveLines } from '../live/liveRecords';
import { isApplied } from '../live/liveSession';
import { sumCounters } from '../statLine';
import { STAT_KEYS } from '../stats';
import { createLookup } from './recordMaps';

/** Reads the applied sessions of `dataset`, and the totals that they added to each stat line. */
function createAppliedReader(dataset) {
  const listSessions = createLookup(dataset.liveSessions, 'gameId');
  const listActions = createLookup(dataset.liveActions, 'sessionId');
  const listAppliedSessions = (gameId) => listSessions(gameId).filter(isApplied);
  const listAppliedLines = (gameId) =>
    listAppliedSessions(gameId).flatMap((session) =>
      listLiveLines(session, listActiveActions(listActions(session.id))),
    );
  return { dataset, listAppliedSessions, listAppliedLines };
}

const hasSameVersion = (recordsById, record) => recordsById.get(record.id)?.updatedAt === record.updatedAt;

function haveEqualTotals(lineId, leftLines, rightLines) {
  const [left, right] = [leftLines, rightLines].map((lines) => sumCounters(lines.filter((line) => line.id === lineId)));
  return STAT_KEYS.every((key) => left[key] === right[key]);
}

/** A merged line holds the applied totals if a side that has this version of it had applied the same totals. */
function lacksLineTotals(game, mergedReader, sideReaders) {
  const expectedLines = mergedReader.listAppliedLines(game.id);
  const sides = sideReaders.map((reader) => ({ ...reader, appliedLines: reader.listAppliedLines(game.id) }));
  return expectedLines.some(({ id }) => {
    const line = mergedReader.dataset.statLines.get(id);
    if (!line) return !haveEqualTotals(id, expectedLines, []);
    return !sides.some(
      ({ dataset, appliedLines }) =>
        hasSameVersion(dataset.statLines, line) && haveEqualTotals(id, expectedLines, appliedLines),
    );
  });
}

/** Apply may have set the score, which a newer edit of the game on the other side then overwrites. */
function lacksAppliedScore(game, mergedReader, sideReaders) {
  const appliedCount = mergedReader.listAppliedSessions(game.id).length;
  const hasEverySession = ({ dataset, listAppliedSessions }) =>
    hasSameVersion(dataset.games, game) && listAppliedSessions(game.id).length === appliedCount;
  const hasOtherScore = ({ dataset }) => formatScore(dataset.games.get(game.id)) !== formatScore(game);
  return !sideReaders.some(hasEverySession) && sideReaders.some(hasOtherScore);
}

/** The ids of the games whose sessions or actions are not the same on both sides. */
function findDivergedGameIds({ local, incoming, merged }) {
  const listDiverged = (name) =>
    [...merged[name].values()].filter(
      (record) => !hasSameVersion(local[name], record) || !hasSameVersion(incoming[name], record),
    );
  const sessionIds = new Set([
    ...listDiverged('liveSessions').map((session) => session.id),
    ...listDiverged('liveActions').map((action) => action.sessionId),
  ]);
  return new Set([...sessionIds].map((sessionId) => merged.liveSessions.get(sessionId)?.gameId));
}

/** Lists the games whose merged lines or score come from a side that had not applied the same live totals. */
export function listGamesLackingLiveTotals(datasets) {
  const { local, incoming, merged } = datasets;
  const sharedGames = [...merged.games.values()].filter(({ id }) => local.games.has(id) && incoming.games.has(id));
  if (sharedGames.length === 0) return [];
  const divergedGameIds = findDivergedGameIds(datasets);
  const divergedGames = sharedGames.filter((game) => divergedGameIds.has(game.id));
  if (divergedGames.length === 0) return [];

  const mergedReader = createAppliedReader(merged);
  const sideReaders = [local, incoming].map(createAppliedReader);
  return divergedGames.filter(
    (game) => lacksLineTotals(game, mergedReader, sideReaders) || lacksAppliedScore(game, mergedReader, sideReaders),
  );
}

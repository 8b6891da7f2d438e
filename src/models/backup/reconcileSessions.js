import { getNextSeq, isActive } from '../live/actionHistory';
import { deriveScoreAndCursor } from '../live/liveTotals';
import { deriveShotFields } from '../shots/shots';
import { getStatLineId } from '../statLine';
import { createLookup, updateFields } from './recordMaps';

/**
 * Two devices that scored one session have used the same `seq` values. Local actions keep theirs and added ones are
 * numbered after them; `sortKey` preserves each action's position in the order of play.
 */
function renumberActions({ local, merged }, actions) {
  function setSeq(action, seq) {
    if (seq !== action.seq) updateFields(merged.liveActions, action.id, { seq, sortKey: action.sortKey ?? action.seq });
  }

  const localActions = actions.map((action) => local.liveActions.get(action.id)).filter(Boolean);
  const addedActions = actions.filter((action) => !local.liveActions.has(action.id));
  for (const { id, seq } of localActions) setSeq(merged.liveActions.get(id), seq);

  const distinctSeqs = new Set([...localActions, ...addedActions].map((action) => action.seq));
  if (distinctSeqs.size === actions.length) return;
  const firstSeq = getNextSeq([...localActions, ...addedActions]);
  addedActions.sort((left, right) => left.seq - right.seq).forEach((action, index) => setSeq(action, firstSeq + index));
}

/** A late arrival may be tracked only in the version of the session that lost the merge. */
function listTrackedPlayerIds({ local, incoming }, session, actions) {
  const versions = [session, local.liveSessions.get(session.id), incoming.liveSessions.get(session.id)];
  const playerIds = new Set(versions.flatMap((version) => version?.trackedPlayerIds ?? []));
  playerIds.add(session.startGoalkeeperId);
  for (const action of actions) playerIds.add(action.playerId).add(action.assistPlayerId);
  return [...playerIds].filter(Boolean);
}

function deriveSessionFields(datasets, session, actions) {
  const trackedPlayerIds = listTrackedPlayerIds(datasets, session, actions);
  const roles = { ...session.roles };
  for (const playerId of trackedPlayerIds) {
    roles[playerId] ??= datasets.merged.statLines.get(getStatLineId(session.gameId, playerId))?.role ?? 'field';
  }
  const activeActions = actions.filter(isActive);
  return {
    ...deriveScoreAndCursor(session, activeActions),
    ...deriveShotFields(activeActions),
    trackedPlayerIds,
    roles,
  };
}

/** Makes each session that the backup touches agree with its merged actions. */
export function reconcileSessions(datasets) {
  const { incoming, merged } = datasets;
  const listActions = createLookup(merged.liveActions, 'sessionId');
  const isInBackup = ({ id }) =>
    incoming.liveSessions.has(id) || listActions(id).some((action) => incoming.liveActions.has(action.id));

  for (const session of [...merged.liveSessions.values()].filter(isInBackup)) {
    renumberActions(datasets, listActions(session.id));
    const actions = listActions(session.id).map((action) => merged.liveActions.get(action.id));
    updateFields(merged.liveSessions, session.id, deriveSessionFields(datasets, session, actions));
  }
}

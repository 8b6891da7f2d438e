import { compareByGameTime } from '../gameEvent';

// Actions are flagged, never removed: `undone` can be redone until it is also `dropped`; `deleted` is final.

export const isActive = (action) => !action.undone && !action.deleted;

const getSortKey = (action) => action.sortKey ?? action.seq;
const compareBySeq = (left, right) => left.seq - right.seq;

/** The actions that count, in order of play: entry order, except for those whose time was edited. */
export const listActiveActions = (actions) =>
  actions.filter(isActive).sort((left, right) => getSortKey(left) - getSortKey(right));

export const listRedoableActions = (actions) =>
  actions.filter((action) => action.undone && !action.dropped && !action.deleted).sort(compareBySeq);

function findHighestSeq(actions) {
  return actions.reduce((newest, action) => (newest && newest.seq > action.seq ? newest : action), null);
}

export const findUndoTarget = (actions) => findHighestSeq(actions.filter(isActive));

export const findRedoTarget = (actions) => listRedoableActions(actions)[0] ?? null;

export const getNextSeq = (actions) => (findHighestSeq(actions)?.seq ?? 0) + 1;

/** The sort key that puts `movedAction` after the last other action at or before its game time. */
export function computeSortKey(actions, movedAction) {
  const others = listActiveActions(actions).filter((action) => action.id !== movedAction.id);
  const previousIndex = others.findLastIndex((action) => compareByGameTime(action, movedAction) <= 0);
  const lowerBound = previousIndex === -1 ? 0 : getSortKey(others[previousIndex]);
  const nextAction = others[previousIndex + 1];
  return (lowerBound + (nextAction ? getSortKey(nextAction) : getNextSeq(actions))) / 2;
}

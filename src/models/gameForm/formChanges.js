import { isEmptyObject, pickChangedFields } from '../../utils/collections';
import { EMPTY_LINE_FIELDS } from './formValues';

function listMissingKeys(baselineRows, rows, keyField) {
  const keys = new Set(rows.map((row) => row[keyField]));
  return baselineRows.map((row) => row[keyField]).filter((key) => !keys.has(key));
}

/** Lists each changed row as its key and changed fields. A new row is compared with `defaults`. */
function listRowChanges(baselineRows, rows, keyField, defaults = {}) {
  const baselineByKey = new Map(baselineRows.map((row) => [row[keyField], row]));
  return rows.flatMap((row) => {
    const changes = pickChangedFields(baselineByKey.get(row[keyField]) ?? defaults, row);
    return isEmptyObject(changes) ? [] : [{ ...changes, [keyField]: row[keyField] }];
  });
}

export const findRemovedIds = (baseline, values) => ({
  removedPlayerIds: listMissingKeys(baseline.lines, values.lines, 'playerId'),
  removedEventIds: listMissingKeys(baseline.events, values.events, 'id'),
});

/** Builds the saveGame request that turns the form values `baseline` into `values`. It is empty if they are equal. */
export function buildGameChanges(baseline, values) {
  const { lines, events, ...gameFields } = values;
  const rowChanges = {
    lines: listRowChanges(baseline.lines, lines, 'playerId', EMPTY_LINE_FIELDS),
    events: listRowChanges(baseline.events, events, 'id'),
    ...findRemovedIds(baseline, values),
  };
  return {
    ...pickChangedFields(baseline, gameFields),
    ...Object.fromEntries(Object.entries(rowChanges).filter(([, changes]) => changes.length > 0)),
  };
}

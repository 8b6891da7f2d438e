export const keyById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

export function mapRecordsById(records) {
  const recordsById = new Map();
  for (const record of records) recordsById.set(record.id, record);
  return recordsById;
}

/** Returns a Map from `getKey(item)` to the items with that key. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns the fields of `current` whose JSON value differs from `baseline`. */
export function pickChangedFields(baseline, current) {
  const hasChanged = ([field, value]) =>
    value !== baseline[field] && JSON.stringify(value) !== JSON.stringify(baseline[field]);
  return Object.fromEntries(Object.entries(current).filter(hasChanged));
}

export const isEmptyObject = (object) => Object.keys(object).length === 0;

export const toggleItem = (items, item) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

/** Converts `{ [value]: label }` to the `{ value, label }` list that choice controls take. */
export const toOptions = (labelsByValue) => Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));

export function splitIntoChunks(items, chunkSize) {
  const chunkCount = Math.ceil(items.length / chunkSize);
  return Array.from({ length: chunkCount }, (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize));
}

/** The distinct truthy `values`, in order of first appearance. */
export const listDistinct = (values) => [...new Set(values)].filter(Boolean);

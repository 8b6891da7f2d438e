import fc from 'fast-check';

// JSON.stringify can produce neither of these, so a marker string is replaced in its output.
const RAW_JSON_BY_MARKER = {
  '@deep': `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
  '@proto': '"__proto__"',
};

const WRONG_VALUES = [
  null,
  true,
  -1,
  0,
  1.5,
  999,
  9e15,
  '',
  'text',
  '__proto__',
  'constructor',
  [],
  [null],
  {},
  '@deep',
];
const REFERENCE_VALUES = ['missing', 'patel', 'former', 'hawks', 'individual', 'draft', null];

/** Lists `{ parent, key, isReference }` for every value inside `parent`. */
function listLocations(parent, parentKey = '') {
  if (parent === null || typeof parent !== 'object') return [];
  return Object.entries(parent).flatMap(([key, value]) => [
    { parent, key, isReference: /^id$|Id$/.test(key) || parentKey.endsWith('Ids') },
    ...listLocations(value, key),
  ]);
}

const pickItem = (items, index) => items[index % items.length];

const MUTATION_FUNCTIONS = {
  dropField(locations, { locationIndex }) {
    const { parent, key } = pickItem(locations, locationIndex);
    delete parent[key];
  },
  dropElement(locations, { locationIndex }) {
    const elements = locations.filter((location) => Array.isArray(location.parent));
    const { parent, key } = pickItem(elements, locationIndex);
    parent.splice(Number(key), 1);
  },
  setWrongValue(locations, { locationIndex, valueIndex }) {
    const { parent, key } = pickItem(locations, locationIndex);
    parent[key] = structuredClone(pickItem(WRONG_VALUES, valueIndex));
  },
  breakReference(locations, { locationIndex, valueIndex }) {
    const references = locations.filter((location) => location.isReference);
    if (references.length === 0) return;
    const { parent, key } = pickItem(references, locationIndex);
    parent[key] = pickItem(REFERENCE_VALUES, valueIndex);
  },
  addProtoKey(locations, { locationIndex }) {
    pickItem(locations, locationIndex).parent['@proto'] = { isPolluted: true, deleted: true };
  },
  addDeepField(locations, { locationIndex }) {
    pickItem(locations, locationIndex).parent.extra = '@deep';
  },
};

export const mutationsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(MUTATION_FUNCTIONS)),
    locationIndex: fc.noBias(fc.nat()),
    valueIndex: fc.noBias(fc.nat()),
  }),
  { minLength: 1, maxLength: 3 },
);

/** Returns the backup `text` with `mutations`, a value of mutationsArbitrary, applied. */
export function mutateBackup(text, mutations) {
  const json = JSON.parse(text);
  for (const mutation of mutations) MUTATION_FUNCTIONS[mutation.name](listLocations(json), mutation);
  return JSON.stringify(json).replace(/"(@deep|@proto)"/g, (_, marker) => RAW_JSON_BY_MARKER[marker]);
}

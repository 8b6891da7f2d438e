const collectionsByQueryName = new Map();

export const createQueryKey = (name, params = null) => [name, params];

/** Returns a read-only service context that records which collections the query `name` reads. */
export function createTrackingContext({ store, device }, name) {
  if (!collectionsByQueryName.has(name)) collectionsByQueryName.set(name, new Set());

  function readCollections(collectionNames) {
    for (const collectionName of collectionNames) collectionsByQueryName.get(name).add(collectionName);
    return store.readCollections(collectionNames);
  }

  return { device, store: { readCollections } };
}

/** Invalidates every query that has read one of `collectionNames`. */
export function invalidateByCollections(client, collectionNames) {
  const isAffected = ({ queryKey: [name] }) =>
    collectionNames.some((collectionName) => collectionsByQueryName.get(name)?.has(collectionName));
  // Invalidation does not restart a query's first fetch, which may already have read the old records.
  client.cancelQueries({ predicate: (query) => query.state.status === 'pending' && isAffected(query) });
  return client.invalidateQueries({ predicate: isAffected });
}

import { ValidationError } from '../models/errors';
import { createUnknownPlayer } from '../models/player';
import { keyById } from '../utils/collections';

/** Returns the record with `id`, or throws a ValidationError that names it as `noun`. */
export function requireRecord(collection, id, noun) {
  const record = collection.getById(id);
  if (!record) throw new ValidationError(`This ${noun} no longer exists.`);
  return record;
}

/** Returns `{ [id]: player }` for the non-null `playerIds`, including deleted and missing players. */
export function resolvePlayers(players, playerIds) {
  return keyById(playerIds.filter(Boolean).map((id) => players.getById(id) ?? createUnknownPlayer(id)));
}

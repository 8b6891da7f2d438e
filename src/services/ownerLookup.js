import { ValidationError } from '../models/errors';
import { describeOwner } from '../models/owner';

/** The collections that the functions below read. Their `ownerRef` is any object with `ownerType` and `ownerId`. */
export const OWNER_COLLECTIONS = ['players', 'teams'];

/** Describes the owner, even one that is deleted or missing. */
export function resolveOwner({ players, teams }, ownerRef) {
  const collection = ownerRef.ownerType === 'team' ? teams : players;
  return describeOwner(ownerRef, collection.getById(ownerRef.ownerId));
}

export function assertOwnerExists(collections, ownerRef) {
  if (resolveOwner(collections, ownerRef).deleted) {
    throw new ValidationError(`This ${ownerRef.ownerType} no longer exists.`);
  }
}

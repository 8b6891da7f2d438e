import { AWARD_DEFAULTS, compareAwardsNewestFirst } from '../models/award';
import { toLocalDate } from '../models/localDate';
import { getOwnerKey } from '../models/owner';
import { awardInputSchema, awardSchema } from '../models/schemas/awardSchema';
import { parseInput, parseStoredRecord } from '../models/validation';
import { saveWithImages } from './imageService';
import { assertOwnerExists, OWNER_COLLECTIONS, resolveOwner } from './ownerLookup';
import { listPlayers } from './playerService';

const AWARD_COLLECTIONS = ['awards', ...OWNER_COLLECTIONS];

/** Lists every award, newest first, each with its `owner`. */
export async function listAwards({ store }) {
  const collections = await store.readCollections(AWARD_COLLECTIONS);
  return collections.awards
    .listAll()
    .sort(compareAwardsNewestFirst)
    .map((award) => ({ ...award, owner: resolveOwner(collections, award) }));
}

/** Resolves to `{ owner, awards }`, newest first. `ownerRef` is `{ ownerType, ownerId }`. */
export async function getOwnerAwards({ store }, ownerRef) {
  const collections = await store.readCollections(AWARD_COLLECTIONS);
  const awards = collections.awards
    .listBy('ownerId', ownerRef.ownerId)
    .filter((award) => award.ownerType === ownerRef.ownerType)
    .sort(compareAwardsNewestFirst);
  return { owner: resolveOwner(collections, ownerRef), awards };
}

/** Resolves to `{ award, owner }`, or to null. */
export async function getAwardDetail({ store }, awardId) {
  const collections = await store.readCollections(AWARD_COLLECTIONS);
  const award = parseStoredRecord(awardSchema, collections.awards.getById(awardId));
  return award && { award, owner: resolveOwner(collections, award) };
}

const createAwardDefaults = ({ device }) => ({ ...AWARD_DEFAULTS, date: toLocalDate(device.getTime()) });

/** Resolves to the stored award's detail, or to `{ award }` with a new one's values for `ownerRef` or the only player. */
export async function getAwardFormSource(context, { awardId, ownerRef }) {
  if (awardId) return getAwardDetail(context, awardId);
  const players = await listPlayers(context);
  const ownerId = players.length === 1 ? players[0].id : null;
  return { award: { ...createAwardDefaults(context), ownerId, ...ownerRef } };
}

/** Creates the award `id`, or merges `changes` into the stored one. An award can keep a deleted owner, not gain one. */
export function saveAward(context, { id = context.device.createId(), ...changes }) {
  return saveWithImages(context, { collectionName: 'awards', id, changes }, () =>
    context.store.runTransaction(AWARD_COLLECTIONS, (transaction) => {
      const stored = transaction.awards.getById(id) ?? createAwardDefaults(context);
      const input = parseInput(awardInputSchema, { ...stored, ...changes });
      if (getOwnerKey(input) !== getOwnerKey(stored)) assertOwnerExists(transaction, input);
      return transaction.awards.putRecord({ ...input, id });
    }),
  );
}

/** Deletes the award and its image files. */
export function deleteAward(context, awardId) {
  return saveWithImages(context, { collectionName: 'awards', id: awardId }, () =>
    context.store.runTransaction(['awards'], ({ awards }) => awards.removeRecord(awardId)),
  );
}

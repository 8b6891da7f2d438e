import { ValidationError } from '../models/errors';
import { COLLECTION_UNREADABLE } from './store/StorageError';

export async function restorePreviousCopy({ store }, collectionName) {
  try {
    await store.restorePreviousCopy(collectionName);
  } catch (error) {
    if (error.code !== COLLECTION_UNREADABLE) throw error;
    throw new ValidationError('The previous copy could not be read either.');
  }
}

export const resetCollection = ({ store }, collectionName) => store.resetCollection(collectionName);

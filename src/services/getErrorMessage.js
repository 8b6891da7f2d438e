import { CorruptRecordError, ValidationError } from '../models/errors';
import { COLLECTION_UNREADABLE, FORMAT_UNSUPPORTED } from './store/StorageError';
import { COLLECTION_LABELS } from './store/storageFormat';

/** Translates any error from a service into the text that the user sees. */
export function getErrorMessage(error) {
  if (error instanceof ValidationError) return error.message;
  if (error instanceof CorruptRecordError)
    return 'This record is damaged and cannot be opened. Your other records are not affected.';
  if (error?.code === COLLECTION_UNREADABLE)
    return `Your ${COLLECTION_LABELS[error.collectionName]} could not be read.`;
  if (error?.code === FORMAT_UNSUPPORTED)
    return 'These records were saved by a newer Creasebook. Update the app to open them.';
  return 'Something went wrong. Your saved records are not affected. Try again.';
}

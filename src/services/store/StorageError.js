export const COLLECTION_UNREADABLE = 'collection-unreadable';
export const FORMAT_UNSUPPORTED = 'format-unsupported';

export class StorageError extends Error {
  constructor(code, { path, collectionName, cause }) {
    super(`${code}: path=${path}`, { cause });
    this.name = 'StorageError';
    this.code = code;
    this.collectionName = collectionName;
  }
}

import { FORMAT_UNSUPPORTED, StorageError } from './StorageError';
import { FORMAT_VERSION } from './storageFormat';

/** Parses the collection file or journal entry at `path` and checks its format version. */
export async function readEnvelope(files, path) {
  const envelope = JSON.parse(await files.readText(path));
  const formatVersion = envelope?.formatVersion;
  if (Number.isInteger(formatVersion) && formatVersion > FORMAT_VERSION) {
    throw new StorageError(FORMAT_UNSUPPORTED, { path });
  }
  if (formatVersion !== FORMAT_VERSION) throw new TypeError(`Invalid formatVersion in path=${path}`);
  return envelope;
}

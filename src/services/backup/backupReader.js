import { MAX_BACKUP_SIZE_BYTES, MAX_BACKUP_SIZE_MB } from '../../models/backup/backupFormat';
import { createRecordParser } from '../../models/backup/createRecordParser';
import { ValidationError } from '../../models/errors';
import { backupEnvelopeSchema, backupHeaderSchema, backupVersionSchema } from '../../models/schemas/backupSchema';
import { consumeDocument } from '../consumeDocument';
import { COLLECTION_LABELS, COLLECTION_NAMES } from '../store/storageFormat';
import { countRecords, createProgressCounter, splitIntoBatches } from './batching';

const BYTE_ORDER_MARK = '\uFEFF';

const createDamageError = (reason) => new ValidationError(`This backup is damaged: ${reason}. Nothing was imported.`);

const getFieldPath = (zodError) => zodError.issues[0].path.join('.');

function readBackupText(document) {
  if (document.sizeBytes > MAX_BACKUP_SIZE_BYTES) {
    throw new ValidationError(`This file is over ${MAX_BACKUP_SIZE_MB} MB, the limit for a backup file.`);
  }
  return document.readText().catch(() => {
    throw new ValidationError('This file could not be read as text. Choose a backup that Creasebook made.');
  });
}

function parseJson(text) {
  try {
    return JSON.parse(text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text);
  } catch {
    throw new ValidationError(
      'This file is not a Creasebook backup, or it was cut short or changed by another app. Choose the original file.',
    );
  }
}

function parseEnvelope(json) {
  if (!backupHeaderSchema.safeParse(json).success) throw new ValidationError('This file is not a Creasebook backup.');
  if (!backupVersionSchema.safeParse(json).success) throw new ValidationError('This backup version is not supported.');
  const { data, error } = backupEnvelopeSchema.safeParse(json);
  if (error) throw createDamageError(`“${getFieldPath(error)}” is missing or not valid`);
  return data;
}

function createRecordError(collectionName, index, problem) {
  return createDamageError(`entry ${index + 1} of its ${COLLECTION_LABELS[collectionName]} ${problem}`);
}

function describeInvalidRecord(zodError) {
  const fieldPath = getFieldPath(zodError);
  return fieldPath ? `has no valid “${fieldPath}”` : 'is not valid';
}

async function parseCollections(collections, onProgress) {
  const parseRecord = createRecordParser(collections.games);
  const advanceProgress = createProgressCounter(countRecords(collections), onProgress);
  const recordsByCollection = {};

  for (const name of COLLECTION_NAMES) {
    const recordsById = new Map();
    for (const batch of splitIntoBatches(collections[name])) {
      for (const record of batch) {
        const { data, error } = parseRecord(name, record);
        if (error) throw createRecordError(name, recordsById.size, describeInvalidRecord(error));
        if (recordsById.has(data.id)) throw createRecordError(name, recordsById.size, 'repeats an earlier “id”');
        recordsById.set(data.id, data);
      }
      await advanceProgress(batch.length);
    }
    recordsByCollection[name] = [...recordsById.values()];
  }
  return recordsByCollection;
}

/**
 * Validates `document`, a result of `device.documents.pickDocument`: its size, then its version, then its shape.
 * Resolves to the parsed backup, or throws a ValidationError with the reason. The file's name and type are ignored.
 */
export async function readBackup(document, { onProgress } = {}) {
  const text = await consumeDocument(document, () => readBackupText(document));
  const envelope = parseEnvelope(parseJson(text));
  return { ...envelope, collections: await parseCollections(envelope.collections, onProgress) };
}

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  IMAGE_COLLECTION_NAMES,
  MAX_BACKUP_SIZE_BYTES,
} from '../../models/backup/backupFormat';
import { createRecordParser } from '../../models/backup/createRecordParser';
import { computeGameRevisions } from '../../models/backup/gameRevisions';
import { ValidationError } from '../../models/errors';
import { toLocalDate } from '../../models/localDate';
import { createFileName } from '../exportFiles';
import { getImagePath, listImageNames } from '../imageFiles';
import { COLLECTION_UNREADABLE } from '../store/StorageError';
import { COLLECTION_NAMES } from '../store/storageFormat';
import { BackupWriter, IMAGES_SECTION } from './BackupWriter';
import { countRecords, createProgressCounter, splitIntoBatches } from './batching';

const BACKUPS_DIRECTORY = 'backups';

/** For the progress bar: writing one image takes about as long as writing this many records. */
const PROGRESS_UNITS_PER_IMAGE = 300;

async function readSnapshot(store) {
  const collections = {};
  for (const name of COLLECTION_NAMES) {
    try {
      Object.assign(collections, await store.readCollections([name]));
    } catch (error) {
      if (error.code !== COLLECTION_UNREADABLE) throw error;
    }
  }
  // Listed with no await in between, so that a concurrent save is included whole or not at all.
  return {
    recordsByCollection: Object.fromEntries(COLLECTION_NAMES.map((name) => [name, collections[name]?.listAll() ?? []])),
    unreadableCollections: COLLECTION_NAMES.filter((name) => !collections[name]),
  };
}

async function deleteBackupFiles(cacheFiles) {
  for (const fileName of await cacheFiles.listFiles(BACKUPS_DIRECTORY)) {
    await cacheFiles.deleteFile(`${BACKUPS_DIRECTORY}/${fileName}`);
  }
}

function getBackupPath({ createdAt, unreadableCollections }, fileNumber) {
  const words = [
    'Creasebook backup',
    toLocalDate(createdAt),
    unreadableCollections.length > 0 && 'incomplete',
    fileNumber > 1 && `file ${fileNumber}`,
  ];
  return `${BACKUPS_DIRECTORY}/${createFileName(words.filter(Boolean).join(' '), 'json')}`;
}

const omitSourceDeviceId = ({ sourceDeviceId, ...contact }) => contact;

/** Resolves to the number of records that were left out because they do not match their schema. */
async function writeRecords(writer, { recordsByCollection, listValidRecords, advanceProgress }) {
  let damagedRecordCount = 0;
  for (const name of COLLECTION_NAMES) {
    for (const batch of splitIntoBatches(recordsByCollection[name])) {
      const records = listValidRecords(name, batch);
      damagedRecordCount += batch.length - records.length;
      await writer.appendItems(name, name === 'contacts' ? records.map(omitSourceDeviceId) : records);
      await advanceProgress(batch.length);
    }
  }
  return damagedRecordCount;
}

/** Resolves to the number of images that were left out because their file is missing, unreadable or empty. */
async function writeImages(writer, { files, imageNames, advanceProgress }) {
  let missingImageCount = 0;
  for (const name of imageNames) {
    const base64 = await files.readBase64(getImagePath(name)).catch(() => '');
    if (base64) await writer.appendItems(IMAGES_SECTION, [{ name, base64 }]);
    else missingImageCount += 1;
    await advanceProgress(PROGRESS_UNITS_PER_IMAGE);
  }
  return missingImageCount;
}

async function writeBackup(writer, { files, recordsByCollection, onProgress }) {
  const parseRecord = createRecordParser(recordsByCollection.games);
  const listValidRecords = (name, records) => records.map((record) => parseRecord(name, record).data).filter(Boolean);
  const imageOwners = IMAGE_COLLECTION_NAMES.flatMap((name) => listValidRecords(name, recordsByCollection[name]));
  const imageNames = new Set(imageOwners.flatMap(listImageNames));
  const unitCount = countRecords(recordsByCollection) + imageNames.size * PROGRESS_UNITS_PER_IMAGE;
  const advanceProgress = createProgressCounter(unitCount, onProgress);

  await writer.startFile();
  const damagedRecordCount = await writeRecords(writer, { recordsByCollection, listValidRecords, advanceProgress });
  const missingImageCount = await writeImages(writer, { files, imageNames, advanceProgress });
  return { paths: await writer.finishFiles(), damagedRecordCount, missingImageCount };
}

/**
 * Writes every record and image to one or more files in `device.cacheFiles`, in place of the previous backup. Resolves
 * to `{ paths, createdAt, gameRevisions, omissions }`; `omissions` counts what could not be read.
 */
export async function createBackup({ store, device }, { onProgress, maxFileSizeBytes = MAX_BACKUP_SIZE_BYTES } = {}) {
  const { recordsByCollection, unreadableCollections } = await readSnapshot(store);
  const { blockedEntryCount } = store.getStatus();
  const createdAt = device.getTime();
  const gameRevisions = computeGameRevisions(recordsByCollection);
  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, unreadableCollections };
  const getPath = (fileNumber) => getBackupPath(header, fileNumber);
  const writer = new BackupWriter(device.cacheFiles, { header, getPath, maxFileSizeBytes });

  await deleteBackupFiles(device.cacheFiles);
  try {
    const { paths, ...counts } = await writeBackup(writer, { files: device.files, recordsByCollection, onProgress });
    return { paths, createdAt, gameRevisions, omissions: { unreadableCollections, blockedEntryCount, ...counts } };
  } catch {
    await deleteBackupFiles(device.cacheFiles);
    throw new ValidationError('The backup could not be written. Free up some storage, then try again.');
  }
}

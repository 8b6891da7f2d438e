import { IMAGE_COLLECTION_NAMES } from '../../models/backup/backupFormat';
import { buildMergePlan, listMergedRecords } from '../../models/backup/mergePlan';
import { mapCollections } from '../../models/backup/recordMaps';
import { ValidationError } from '../../models/errors';
import { getImagePath, listImageNames } from '../imageFiles';
import { COLLECTION_NAMES } from '../store/storageFormat';
import { createProgressCounter } from './batching';

const getTemporaryName = (imageName) => `${imageName}.tmp`;

const mergesByBackup = new WeakMap();

const hasSameItems = (left, right) =>
  left.length === right.length && left.every((item, index) => item === right[index]);

/** The save reuses the preview's plan, unless a record has changed since. */
function planMerge(collections, backup) {
  const localRecords = mapCollections(collections, (collection) => collection.listAll());
  const previous = mergesByBackup.get(backup);
  if (previous && COLLECTION_NAMES.every((name) => hasSameItems(previous.localRecords[name], localRecords[name]))) {
    return previous.plan;
  }
  const plan = buildMergePlan(localRecords, backup.collections);
  mergesByBackup.set(backup, { localRecords, plan });
  return plan;
}

const collectImageNames = (listRecords) => new Set(IMAGE_COLLECTION_NAMES.flatMap(listRecords).flatMap(listImageNames));

async function findUsedImageNames(store) {
  const collections = await store.readCollections(IMAGE_COLLECTION_NAMES);
  return collectImageNames((name) => collections[name].listAll());
}

// An image never changes under its name, so a shorter file was truncated, for example by a power loss.
async function hasCompleteImage(files, { name, base64 }) {
  const storedBase64 = await files.readBase64(getImagePath(name)).catch(() => '');
  return storedBase64.length >= base64.length;
}

async function listImagesToAdd({ store, device }, backup) {
  const collections = await store.readCollections(IMAGE_COLLECTION_NAMES);
  const mergedNames = collectImageNames((name) =>
    listMergedRecords(name, collections[name].listAll(), backup.collections[name]),
  );
  // The records that name a further file's images are in the first file, which may be imported later.
  const isNeeded = (imageName) => backup.fileNumber > 1 || mergedNames.has(imageName);
  const imagesByName = new Map(backup.images.map((image) => [image.name, image]));
  const images = [];
  for (const image of imagesByName.values()) {
    if (isNeeded(image.name) && !(await hasCompleteImage(device.files, image))) images.push(image);
  }
  return images;
}

// Written under a temporary name first, so that a stop cannot leave a partial file that a record names.
async function writeImage(files, { name, base64 }) {
  const [temporaryPath, path] = [getTemporaryName(name), name].map(getImagePath);
  await files.writeBase64(temporaryPath, base64);
  if (await files.hasFile(path)) await files.deleteFile(path);
  await files.moveFile(temporaryPath, path);
}

// Failures are ignored: the file may be missing already, and a leftover file must not fail a completed import.
async function deleteUnusedImages({ store, device }, candidateNames) {
  const usedNames = await findUsedImageNames(store);
  const unusedNames = candidateNames.filter((name) => !usedNames.has(name));
  await Promise.allSettled(unusedNames.map((name) => device.files.deleteFile(getImagePath(name))));
}

async function writeImages(context, images, advanceProgress) {
  try {
    for (const image of images) {
      await writeImage(context.device.files, image);
      await advanceProgress(1);
    }
  } catch {
    const fileNames = images.flatMap(({ name }) => [name, getTemporaryName(name)]);
    await deleteUnusedImages(context, fileNames);
    throw new ValidationError(
      'The backup’s images could not be saved, so nothing was imported. Free up some storage, then try again.',
    );
  }
}

function summarizeImport({ counts, gamesToReview }, backup, addedImages) {
  const addedCount = addedImages.length;
  const images = { addedCount, updatedCount: 0, skippedCount: backup.images.length - addedCount };
  const allCounts = { ...counts, images };
  const sumCounts = (key) => Object.values(allCounts).reduce((sum, count) => sum + count[key], 0);
  const totals = {
    addedCount: sumCounts('addedCount'),
    updatedCount: sumCounts('updatedCount'),
    skippedCount: sumCounts('skippedCount'),
  };
  return { counts: allCounts, totals, gamesToReview };
}

/**
 * Resolves to what importing `backup` (a result of readBackup) would do: `counts` by collection name and for `images`,
 * their `totals`, and `gamesToReview`. Writes nothing.
 */
export async function previewImport(context, backup) {
  const plan = planMerge(await context.store.readCollections(COLLECTION_NAMES), backup);
  return summarizeImport(plan, backup, await listImagesToAdd(context, backup));
}

function saveMerge(store, backup) {
  return store.runTransaction(COLLECTION_NAMES, (transaction) => {
    const plan = planMerge(transaction, backup);
    for (const name of COLLECTION_NAMES) {
      for (const record of plan.changedRecords[name]) transaction[name].importRecord(record);
    }
    return plan;
  });
}

/** Writes the images of `backup`, then merges its records in one save. Resolves to a summary like previewImport's. */
export async function importBackup(context, backup, { onProgress } = {}) {
  const previousImageNames = await findUsedImageNames(context.store);
  const images = await listImagesToAdd(context, backup);
  const advanceProgress = createProgressCounter(images.length + 1, onProgress);

  await writeImages(context, images, advanceProgress);
  const plan = await saveMerge(context.store, backup);
  await deleteUnusedImages(context, [...previousImageNames]);
  await advanceProgress(1);
  return summarizeImport(plan, backup, images);
}

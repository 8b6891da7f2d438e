import { ValidationError } from '../models/errors';
import { imageNameSchema } from '../models/schemas/commonSchemas';
import { getImagePath, listImageNames } from './imageFiles';
import { createTaskQueue } from './store/createTaskQueue';

// Orders copies and discards, so that closing a form cannot discard an image that its save is still copying.
const enqueueImageTask = createTaskQueue();

const listValidImageNames = (record) =>
  listImageNames(record).filter((imageName) => imageNameSchema.safeParse(imageName).success);

async function writeImage(files, imageName, base64) {
  try {
    await files.writeBase64(getImagePath(imageName), base64);
  } catch {
    throw new ValidationError('The image could not be saved. Free up some storage, then try again.');
  }
}

// Failures are ignored: the file may be missing already, and a leftover file must not fail a completed save.
function deleteImages(files, imageNames) {
  return Promise.allSettled(imageNames.map((imageName) => files.deleteFile(getImagePath(imageName))));
}

async function copyPickedImages({ files, cacheFiles }, imageNames) {
  for (const imageName of imageNames) {
    const path = getImagePath(imageName);
    if (await files.hasFile(path)) continue;
    if (!(await cacheFiles.hasFile(path))) {
      throw new ValidationError('That image is no longer available. Choose it again.');
    }
    await writeImage(files, imageName, await cacheFiles.readBase64(path));
  }
}

/**
 * `source` is camera or library, and `format` is jpg or png. Resolves to `{ status }`: denied, cancelled, or picked
 * with `imageName`. The image stays in the cache until `saveWithImages` names it.
 */
export async function pickImage({ device }, { source, format }) {
  const { status, base64 } = await device.photos.pickImage({ source, format }).catch(() => {
    throw new ValidationError(
      source === 'camera'
        ? 'The camera could not take a photo. Try again, or choose one from your library.'
        : 'That image could not be opened. Choose another one.',
    );
  });
  if (status !== 'picked') return { status };
  const imageName = `${device.createId()}.${format}`;
  await writeImage(device.cacheFiles, imageName, base64);
  return { status, imageName };
}

/** Deletes the cached files of picked images. Their saved copies are not affected. */
export function discardPickedImages({ device }, imageNames) {
  return enqueueImageTask(() => deleteImages(device.cacheFiles, imageNames));
}

/**
 * Resolves to the result of `runSave()`, which saves or deletes the record `id` of `collectionName`. Before it, the
 * picked images named in `changes` are copied to app storage. After it, whether it succeeded or was refused, the
 * record's old and new images are deleted unless a record of the collection names them.
 */
export async function saveWithImages({ store, device }, { collectionName, id, changes = {} }, runSave) {
  const readCollection = async () => (await store.readCollections([collectionName]))[collectionName];
  const previousNames = listValidImageNames((await readCollection()).getById(id) ?? {});
  const addedNames = listValidImageNames(changes).filter((imageName) => !previousNames.includes(imageName));
  const affectedNames = [...previousNames, ...addedNames];
  if (affectedNames.length === 0) return runSave();

  try {
    await enqueueImageTask(() => copyPickedImages(device, addedNames));
    return await runSave();
  } finally {
    const usedNames = new Set((await readCollection()).listAll().flatMap(listImageNames));
    const unusedNames = affectedNames.filter((imageName) => !usedNames.has(imageName));
    await deleteImages(device.files, unusedNames);
  }
}

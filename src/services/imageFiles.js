export const IMAGES_DIRECTORY = 'images';

/**
 * Records store only an image's file name, because iOS moves the app's directory on update. A saved image has this
 * path in `device.files`, and one that is picked but not yet saved has it in `device.cacheFiles`.
 */
export const getImagePath = (imageName) => `${IMAGES_DIRECTORY}/${imageName}`;

/** Lists the image names in a player, a team or an award, or in the changed fields of one. */
export const listImageNames = (record) =>
  [record.photoUri, record.logoUri, ...(record.imageUris ?? [])].filter(Boolean);

/** Resolves to the display URI of a saved or picked image, or to null if the file is missing. */
export async function getImageUri({ device }, imageName) {
  const path = getImagePath(imageName);
  for (const files of [device.files, device.cacheFiles]) {
    if (await files.hasFile(path)) return files.getFileUri(path);
  }
  return null;
}

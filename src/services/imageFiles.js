export const IMAGES_DIRECTORY = 'images';

/** Records store only an image's file name, because iOS moves the app's directory on update. */
export const getImagePath = (imageName) => `${IMAGES_DIRECTORY}/${imageName}`;

/** Resolves to a URI for display, or to null if the file is missing. */
export async function getImageUri({ device: { files } }, imageName) {
  const path = getImagePath(imageName);
  return (await files.hasFile(path)) ? files.getFileUri(path) : null;
}

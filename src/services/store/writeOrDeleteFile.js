/** Writes `text` to `path`. On failure it deletes the partial file, which would occupy the last free space. */
export async function writeOrDeleteFile(files, path, text) {
  try {
    await files.writeText(path, text);
  } catch (error) {
    if (await files.hasFile(path)) await files.deleteFile(path);
    throw error;
  }
}

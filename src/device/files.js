import { Directory, File } from 'expo-file-system';

/** File access by paths relative to `rootDirectory`. `moveFile` throws if the target exists. */
export function createFiles(rootDirectory) {
  // A move changes the File's own uri, so instances are never reused.
  const openFile = (path) => new File(rootDirectory, path);

  function prepareTarget(path) {
    const file = openFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    hasFile: async (path) => openFile(path).exists,
    getFileUri: async (path) => openFile(path).uri,
    readText: async (path) => openFile(path).text(),
    readBase64: async (path) => openFile(path).base64(),
    writeText: async (path, text) => prepareTarget(path).write(text),
    appendText: async (path, text) => openFile(path).write(text, { append: true }),
    writeBase64: async (path, base64) => prepareTarget(path).write(base64, { encoding: 'base64' }),
    moveFile: async (sourcePath, targetPath) => openFile(sourcePath).moveSync(prepareTarget(targetPath)),
    deleteFile: async (path) => openFile(path).delete(),
    async listFiles(path) {
      const directory = new Directory(rootDirectory, path);
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map((file) => file.name);
    },
  };
}

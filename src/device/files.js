import { Directory, File, FileMode } from 'expo-file-system';

// On iOS, File.write with `append` raises an Objective-C exception on a full disk, whereas a handle throws an error.
function appendToFile(file, text) {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
}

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
    appendText: async (path, text) => appendToFile(openFile(path), text),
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

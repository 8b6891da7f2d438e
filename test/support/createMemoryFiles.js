/**
 * An in-memory src/device/files.js, as strict as expo-file-system. `contents` maps a path to a Buffer. Assign
 * `beforeMutation({ operation, path, bytes })` to observe writes, moves and deletes, or to throw before one happens.
 */
export function createMemoryFiles({ contents = new Map(), rootUri = 'file:///app' } = {}) {
  function requireFile(path) {
    if (!contents.has(path)) throw new Error(`File does not exist: path=${path}`);
    return contents.get(path);
  }

  function writeBytes(path, bytes) {
    files.beforeMutation?.({ operation: 'write', path, bytes });
    contents.set(path, bytes);
  }

  const files = {
    contents,
    beforeMutation: null,
    hasFile: async (path) => contents.has(path),
    getFileUri: async (path) => `${rootUri}/${path}`,
    readText: async (path) => requireFile(path).toString('utf8'),
    readBase64: async (path) => requireFile(path).toString('base64'),
    writeText: async (path, text) => writeBytes(path, Buffer.from(text)),
    appendText: async (path, text) => writeBytes(path, Buffer.concat([requireFile(path), Buffer.from(text)])),
    writeBase64: async (path, base64) => writeBytes(path, Buffer.from(base64, 'base64')),
    async moveFile(sourcePath, targetPath) {
      const bytes = requireFile(sourcePath);
      if (contents.has(targetPath)) throw new Error(`Target already exists: targetPath=${targetPath}`);
      files.beforeMutation?.({ operation: 'move', path: targetPath });
      contents.delete(sourcePath);
      contents.set(targetPath, bytes);
    },
    async deleteFile(path) {
      requireFile(path);
      files.beforeMutation?.({ operation: 'delete', path });
      contents.delete(path);
    },
    async listFiles(directory) {
      const paths = [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));
      return paths.map((path) => path.slice(directory.length + 1)).filter((name) => !name.includes('/'));
    },
  };
  return files;
}

/** Makes every write to `files` fail until the returned function is called. */
export function simulateFullDisk(files) {
  files.beforeMutation = ({ operation }) => {
    if (operation === 'write') throw new Error('ENOSPC: no space left on device');
  };
  return function restoreDisk() {
    files.beforeMutation = null;
  };
}

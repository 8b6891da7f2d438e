import { del, get, set } from 'idb-keyval';

const INLINE_PREFIX = 'text:';
const BLOB_PREFIX = 'blob:';
const MAX_INLINE_LENGTH = 2048;

function decodeBase64(base64) {
  const binaryText = atob(base64);
  return new Uint8Array(binaryText.length).map((_, index) => binaryText.charCodeAt(index));
}

export function encodeBlobAsBase64(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/**
 * A stand-in for src/device/files.js that survives a reload. Each file is a localStorage entry that holds either
 * short text or the key of a Blob in IndexedDB. Short writes and moves are therefore synchronous, as on a phone.
 */
export function createBrowserFiles(storageName) {
  const getKey = (path) => `creasebook/${storageName}/${path}`;
  const findEntry = (path) => localStorage.getItem(getKey(path));

  function requireEntry(path) {
    const entry = findEntry(path);
    if (entry === null) throw new Error(`File does not exist: path=${path}`);
    return entry;
  }

  async function readBlob(path) {
    const entry = requireEntry(path);
    return entry.startsWith(BLOB_PREFIX) ? get(entry) : new Blob([entry.slice(INLINE_PREFIX.length)]);
  }

  async function deleteBlob(entry) {
    if (entry?.startsWith(BLOB_PREFIX)) await del(entry);
  }

  async function replaceEntry(path, entry) {
    const previousEntry = findEntry(path);
    localStorage.setItem(getKey(path), entry);
    await deleteBlob(previousEntry);
  }

  async function writeBlob(path, parts) {
    const entry = BLOB_PREFIX + crypto.randomUUID();
    await set(entry, new Blob(parts));
    await replaceEntry(path, entry);
  }

  return {
    hasFile: async (path) => findEntry(path) !== null,
    getFileUri: async (path) => URL.createObjectURL(await readBlob(path)),
    async readText(path) {
      const entry = requireEntry(path);
      return entry.startsWith(INLINE_PREFIX) ? entry.slice(INLINE_PREFIX.length) : (await get(entry)).text();
    },
    readBase64: async (path) => encodeBlobAsBase64(await readBlob(path)),
    writeText: (path, text) =>
      text.length <= MAX_INLINE_LENGTH ? replaceEntry(path, INLINE_PREFIX + text) : writeBlob(path, [text]),
    appendText: async (path, text) => writeBlob(path, [await readBlob(path), text]),
    writeBase64: async (path, base64) => writeBlob(path, [decodeBase64(base64)]),
    async moveFile(sourcePath, targetPath) {
      if (findEntry(targetPath) !== null) throw new Error(`Target already exists: targetPath=${targetPath}`);
      localStorage.setItem(getKey(targetPath), requireEntry(sourcePath));
      localStorage.removeItem(getKey(sourcePath));
    },
    async deleteFile(path) {
      const entry = requireEntry(path);
      localStorage.removeItem(getKey(path));
      await deleteBlob(entry);
    },
    async listFiles(path) {
      const prefix = getKey(`${path}/`);
      const names = Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length));
      return names.filter((name) => !name.includes('/'));
    },
  };
}

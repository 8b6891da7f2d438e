import { randomUUID } from 'node:crypto';
import { createFixedProStore } from './createFixedProStore';
import { createMemoryFiles } from './createMemoryFiles';

export const TEST_START_TIME_MS = Date.UTC(2027, 3, 10, 12);

/** The device for service tests. Its time moves only through `advanceTime`; `sharing` records what was shared. */
export function createMemoryDevice({ startTimeMs = TEST_START_TIME_MS, ...overrides } = {}) {
  let nowMs = startTimeMs;
  const settings = new Map();
  const cacheFiles = createMemoryFiles({ rootUri: 'file:///cache' });
  const sharedFiles = [];
  const sharedTexts = [];

  return {
    getTime: () => nowMs,
    advanceTime(durationMs) {
      nowMs += durationMs;
    },
    createId: () => randomUUID(),
    files: createMemoryFiles(),
    cacheFiles,
    proStore: createFixedProStore(),
    settings: {
      getItem: async (key) => settings.get(key) ?? null,
      setItem: async (key, value) => settings.set(key, value),
    },
    screenReader: { announceMessage() {}, announceLiveRegion() {}, focusElement() {} },
    sharing: {
      sharedFiles,
      sharedTexts,
      shareFile: async ({ path, mimeType }) =>
        sharedFiles.push({ name: path.split('/').at(-1), mimeType, bytes: cacheFiles.contents.get(path) }),
      shareText: async (message) => sharedTexts.push(message),
    },
    ...overrides,
  };
}

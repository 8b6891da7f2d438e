import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// Android rejects both calls once the activity is destroyed, when there is no screen to keep awake.
export const wakeLock = {
  acquireLock: (tag) => activateKeepAwakeAsync(tag).catch(() => {}),
  releaseLock: (tag) => deactivateKeepAwake(tag).catch(() => {}),
};

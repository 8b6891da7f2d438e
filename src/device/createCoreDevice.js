import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { createFiles } from './files';
import { haptics } from './haptics';
import { screenReader } from './screenReader';
import { wakeLock } from './wakeLock';

/** The capabilities that the phone and the watch both have. */
export function createCoreDevice() {
  return {
    getTime: () => Date.now(),
    createId: randomUUID,
    files: createFiles(Paths.document),
    settings: AsyncStorage,
    haptics,
    screenReader,
    wakeLock,
  };
}

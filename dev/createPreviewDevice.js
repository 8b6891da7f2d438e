import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserAddressBook } from './standIns/browserAddressBook';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserDocuments } from './standIns/browserDocuments';
import { browserLinks } from './standIns/browserLinks';
import { browserPhotos } from './standIns/browserPhotos';
import { createBrowserFiles } from './standIns/createBrowserFiles';
import { createBrowserPrinter } from './standIns/createBrowserPrinter';
import { createBrowserSharing } from './standIns/createBrowserSharing';
import { createPretendProStore } from './standIns/createPretendProStore';

const ignoreCall = () => {};

/** The browser counterpart of createCoreDevice. Devices with different `storageName`s share no files. */
export function createPreviewCoreDevice(storageName) {
  return {
    getTime: () => Date.now(),
    createId: () => crypto.randomUUID(),
    files: createBrowserFiles(storageName),
    settings: AsyncStorage,
    haptics: { playImpact: ignoreCall, playWarning: ignoreCall },
    screenReader: {
      announceMessage: ignoreCall,
      announceLiveRegion: ignoreCall,
      focusElement: (element) => element.focus({ preventScroll: true }),
    },
    wakeLock: { acquireLock: ignoreCall, releaseLock: ignoreCall },
  };
}

/** The browser counterpart of createPhoneDevice. */
export function createPreviewDevice() {
  const cacheFiles = createBrowserFiles('cache');
  return {
    ...createPreviewCoreDevice('phone'),
    addressBook: browserAddressBook,
    cacheFiles,
    DatePicker: BrowserDatePicker,
    documents: browserDocuments,
    links: browserLinks,
    photos: browserPhotos,
    printer: createBrowserPrinter(cacheFiles),
    proStore: createPretendProStore(new URLSearchParams(window.location.search).get('store')),
    sharing: createBrowserSharing(cacheFiles),
    systemAppearance: {
      setColorScheme: (appearance) =>
        document.documentElement.style.setProperty('color-scheme', appearance === 'system' ? 'light dark' : appearance),
      setBackgroundColor: (color) => document.body.style.setProperty('background-color', color),
    },
  };
}

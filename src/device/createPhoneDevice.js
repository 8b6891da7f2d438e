import { Paths } from 'expo-file-system';
import { addressBook } from './addressBook';
import { createCoreDevice } from './createCoreDevice';
import { DatePicker } from './DatePicker';
import { documents } from './documents';
import { createFiles } from './files';
import { links } from './links';
import { photos } from './photos';
import { createPrinter } from './printer';
import { createProStore } from './proStore/createProStore';
import { createSharing } from './sharing';
import { systemAppearance } from './systemAppearance';

export function createPhoneDevice() {
  const cacheFiles = createFiles(Paths.cache);
  return {
    ...createCoreDevice(),
    addressBook,
    cacheFiles,
    DatePicker,
    documents,
    links,
    photos,
    printer: createPrinter(cacheFiles),
    proStore: createProStore(),
    sharing: createSharing(cacheFiles),
    systemAppearance,
  };
}

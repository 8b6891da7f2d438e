import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const documents = {
  /**
   * Resolves to `{ name, sizeBytes, readText, readBytes, deleteCopy }`, or to null if cancelled. Call `deleteCopy` when
   * done: the picker's copy in the cache can be large and hold contacts.
   */
  async pickDocument() {
    // Android's type filters hide many JSON and CSV files, so callers validate the content instead.
    const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return {
      name: assets[0].name,
      sizeBytes: file.size,
      readText: () => file.text(),
      readBytes: () => file.bytes(),
      deleteCopy: async () => file.delete(),
    };
  },
};

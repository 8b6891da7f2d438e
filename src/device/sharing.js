import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const UTI_BY_MIME_TYPE = {
  'application/pdf': 'com.adobe.pdf',
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
  'text/plain': 'public.plain-text',
};

/** `path` is relative to `cacheFiles`. Neither platform reports a cancelled file share. */
export function createSharing(cacheFiles) {
  return {
    shareFile: async ({ path, mimeType }) =>
      shareAsync(await cacheFiles.getFileUri(path), { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] }),
    shareText: (message) => Share.share({ message }),
  };
}

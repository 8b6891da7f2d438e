import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

const UTI_BY_MIME_TYPE = {
  'application/pdf': 'com.adobe.pdf',
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
  'text/plain': 'public.plain-text',
};

// On iOS, Share.share never settles if the user picks an app and then cancels in it.
const TEXT_SHARE_TIMEOUT_MS = 1000;

/**
 * `path` is relative to `cacheFiles`. Neither platform reports a cancelled file share. On an iPad both libraries
 * anchor the popover to the root view themselves.
 */
export function createSharing(cacheFiles) {
  let previousShare = Promise.resolve();

  async function openShareSheet({ path, mimeType }) {
    await shareAsync(await cacheFiles.getFileUri(path), { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] });
  }

  function enqueueShare(file) {
    const share = previousShare.then(() => openShareSheet(file));
    previousShare = share.catch(() => {});
    return share;
  }

  function shareText(message) {
    const timeout = new Promise((resolve) => setTimeout(resolve, TEXT_SHARE_TIMEOUT_MS));
    return Promise.race([Share.share({ message }), timeout]);
  }

  // Android rejects a share while another sheet is open, whereas iOS presents it on top.
  return { shareFile: Platform.OS === 'android' ? enqueueShare : openShareSheet, shareText };
}

import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { createSharing } from '../../src/device/sharing';
import { createMemoryFiles } from '../support/createMemoryFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF_FILE = { path: 'exports/report.pdf', mimeType: 'application/pdf' };
const CSV_FILE = { path: 'exports/lines.csv', mimeType: 'text/csv' };

function createPlatformSharing(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createSharing(createMemoryFiles({ rootUri: 'file:///cache' }));
}

beforeEach(() => {
  jest.useFakeTimers();
  shareAsync.mockReset();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('a file is shared by URI, with its MIME type and UTI', async () => {
    await createPlatformSharing(platform).shareFile(PDF_FILE);
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/report.pdf', {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  test('a failed share rejects without blocking the next one', async () => {
    const sharing = createPlatformSharing(platform);
    shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));
    await expect(sharing.shareFile(PDF_FILE)).rejects.toThrow('Failed to share the file');
    await sharing.shareFile(CSV_FILE);
    expect(shareAsync).toHaveBeenCalledTimes(2);
  });

  test('text is shared as a message', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    await createPlatformSharing(platform).shareText('Hawks 9, Lakeview 8');
    expect(Share.share).toHaveBeenCalledWith({ message: 'Hawks 9, Lakeview 8' });
  });

  test('a text share that cannot open rejects', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('Failed to open share dialog'));
    await expect(createPlatformSharing(platform).shareText('Hawks')).rejects.toThrow('Failed to open share dialog');
  });
});

test('on Android, a second file waits until the open sheet closes', async () => {
  const sharing = createPlatformSharing('android');
  let closeSheet;
  shareAsync.mockReturnValueOnce(new Promise((resolve) => (closeSheet = resolve)));
  sharing.shareFile(PDF_FILE);
  const secondShare = sharing.shareFile(CSV_FILE);
  await jest.runAllTimersAsync();
  expect(shareAsync).toHaveBeenCalledTimes(1);

  closeSheet();
  await secondShare;
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/exports/lines.csv', expect.anything());
});

test('on iOS, a text share resolves even if the sheet never reports back', async () => {
  jest.spyOn(Share, 'share').mockReturnValue(new Promise(() => {}));
  const share = createPlatformSharing('ios').shareText('Hawks');
  await jest.runAllTimersAsync();
  await expect(share).resolves.toBeUndefined();
});

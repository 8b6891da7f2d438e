import { Linking } from 'react-native';
import { links } from '../../src/device/links';

test('openUrl passes the URL to the system unchanged', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await links.openUrl('tel:+12025550143');
  expect(openUrl).toHaveBeenCalledWith('tel:+12025550143');
});

test('openUrl rejects when no app handles the URL', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('Unable to open URL'));
  await expect(links.openUrl('mailto:dana@example.com')).rejects.toThrow('Unable to open URL');
});

test('openSettings opens the app’s page in Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await links.openSettings();
  expect(openSettings).toHaveBeenCalledTimes(1);
});

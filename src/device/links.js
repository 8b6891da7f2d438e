import { Linking } from 'react-native';

export const links = {
  /** Rejects if no installed app handles `url`. */
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};

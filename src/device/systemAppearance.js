import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Makes native views (keyboard, pickers, the root view) follow the app's appearance. */
export const systemAppearance = {
  setColorScheme: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  setBackgroundColor: setBackgroundColorAsync,
};

import { impactAsync, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance } from 'react-native';
import { haptics } from '../../src/device/haptics';
import { systemAppearance } from '../../src/device/systemAppearance';
import { wakeLock } from '../../src/device/wakeLock';

jest.mock('expo-haptics');
jest.mock('expo-keep-awake');

test.each([
  ['playImpact', haptics.playImpact, impactAsync, 'medium'],
  ['playWarning', haptics.playWarning, notificationAsync, 'warning'],
  ['acquireLock', wakeLock.acquireLock, activateKeepAwakeAsync, 'tag'],
  ['releaseLock', wakeLock.releaseLock, deactivateKeepAwake, 'tag'],
])('%s calls the library and ignores a rejection', async (_name, callAdapter, libraryFunction, expectedArgument) => {
  libraryFunction.mockRejectedValue(new Error('unavailable'));
  await expect(callAdapter('tag')).resolves.toBeUndefined();
  expect(libraryFunction).toHaveBeenCalledWith(expectedArgument);
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('appearance %s sets the native color scheme to %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  systemAppearance.setColorScheme(appearance);
  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../context/ServiceContext';
import { toLocalDate } from '../models/localDate';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns today's YYYY-MM-DD. It is read again when the app returns to the foreground, perhaps days later. */
export function useCurrentDate() {
  const device = useDevice();
  return useSyncExternalStore(subscribeToAppState, () => toLocalDate(device.getTime()));
}

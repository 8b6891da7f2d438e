import { requireOptionalNativeModule } from 'expo';
import { AppState, Platform } from 'react-native';
import { PRO_STATUS } from '../../models/proStatus';
import { createAppStoreClient } from './createAppStoreClient';
import { createPlayStoreClient } from './createPlayStoreClient';

export const PRO_PRODUCT_ID = 'app.creasebook.pro';

const UNAVAILABLE_STORE = {
  getStatus: async () => PRO_STATUS.unavailable,
  purchase: async () => PRO_STATUS.unavailable,
  restore: async () => PRO_STATUS.unavailable,
  getPrice: async () => null,
  subscribeToChanges: () => () => {},
};

/**
 * Returns the ProStore. `getStatus`, `purchase` and `restore` resolve to a PRO_STATUS, and `getPrice` to the localized
 * price, or to null if Pro is not on sale. All four reject if the store cannot be reached.
 */
export function createProStore() {
  const bridge = requireOptionalNativeModule('ProStore');
  if (!bridge) return UNAVAILABLE_STORE;
  const createClient = Platform.OS === 'ios' ? createAppStoreClient : createPlayStoreClient;

  return {
    ...createClient(bridge, PRO_PRODUCT_ID),

    /** Calls `onChange` whenever the status may have changed. Returns the function that unsubscribes. */
    subscribeToChanges(onChange) {
      const subscriptions = [
        bridge.addListener('onPurchasesUpdated', () => onChange()),
        // A pending payment can complete while the app is suspended and receives no event.
        AppState.addEventListener('change', (appState) => {
          if (appState === 'active') onChange();
        }),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

import { requireOptionalNativeModule } from 'expo';
import { AppState, Platform } from 'react-native';
import { createProStore, PRO_PRODUCT_ID } from '../../src/device/proStore/createProStore';
import { mockStoreBridge } from '../support/mockStoreBridge';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

function createStore(platformName, bridge) {
  jest.replaceProperty(Platform, 'OS', platformName);
  requireOptionalNativeModule.mockReturnValue(bridge);
  return createProStore();
}

test.each(['getStatus', 'purchase', 'restore'])(
  'without the module, %s resolves to unavailable',
  async (methodName) => {
    expect(await createStore('ios', null)[methodName]()).toBe('unavailable');
  },
);

test('without the module, there is no price', async () => {
  expect(await createStore('android', null).getPrice()).toBeNull();
});

test('iOS uses the StoreKit methods', async () => {
  const bridge = mockStoreBridge({ getPrice: '$9.99' });
  await createStore('ios', bridge).getPrice();
  expect(bridge.getPrice).toHaveBeenCalledWith(PRO_PRODUCT_ID);
});

test('Android uses the Play Billing methods', async () => {
  const bridge = mockStoreBridge({ startConnection: 0, queryProduct: { responseCode: 0, price: '$9.99' } });
  await createStore('android', bridge).getPrice();
  expect(bridge.queryProduct).toHaveBeenCalledWith(PRO_PRODUCT_ID);
});

describe('subscribeToChanges', () => {
  function createSubscription() {
    const bridge = mockStoreBridge({});
    const onChange = jest.fn();
    const unsubscribe = createStore('ios', bridge).subscribeToChanges(onChange);
    const [, changeAppState] = AppState.addEventListener.mock.lastCall;
    return { bridge, onChange, unsubscribe, changeAppState };
  }

  test('reports a store event', () => {
    const { bridge, onChange } = createSubscription();
    bridge.emitUpdate({});
    expect(onChange).toHaveBeenCalledTimes(1);
  });

  test('reports a return to the foreground', () => {
    const { onChange, changeAppState } = createSubscription();
    changeAppState('background');
    changeAppState('active');
    expect(onChange).toHaveBeenCalledTimes(1);
  });

  test('returns a function that unsubscribes', () => {
    const { bridge, unsubscribe } = createSubscription();
    unsubscribe();
    expect(bridge.getListenerCount()).toBe(0);
  });
});

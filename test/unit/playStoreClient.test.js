import { createPlayStoreClient } from '../../src/device/proStore/createPlayStoreClient';
import { mockStoreBridge } from '../support/mockStoreBridge';

const OK = 0;
const USER_CANCELED = 1;
const BILLING_UNAVAILABLE = 3;
const ITEM_UNAVAILABLE = 4;
const ITEM_ALREADY_OWNED = 7;
const NETWORK_ERROR = 12;

const PAID_PURCHASE = { productIds: ['pro'], purchaseState: 1, purchaseToken: 'token', isAcknowledged: false };
const PENDING_PURCHASE = { ...PAID_PURCHASE, purchaseState: 2 };

/** `flowResponseCode` is the code of the event that ends a launched purchase flow. */
function createClient({ purchases = [], flowResponseCode = OK, ...resultsByMethod } = {}) {
  const bridge = mockStoreBridge({
    startConnection: OK,
    queryProduct: { responseCode: OK, price: '$9.99' },
    queryPurchases: { responseCode: OK, purchases },
    acknowledgePurchase: OK,
    ...resultsByMethod,
  });
  bridge.launchBillingFlow = jest.fn(async () => {
    setImmediate(() => bridge.emitUpdate({ responseCode: flowResponseCode }));
    return OK;
  });
  return { bridge, client: createPlayStoreClient(bridge, 'pro') };
}

test.each([
  ['no purchase', 'notOwned', []],
  ['a paid purchase', 'owned', [PAID_PURCHASE]],
  ['a pending purchase', 'pending', [PENDING_PURCHASE]],
  ['a purchase in an unspecified state', 'notOwned', [{ ...PAID_PURCHASE, purchaseState: 0 }]],
  ['another product', 'notOwned', [{ ...PAID_PURCHASE, productIds: ['other'] }]],
])('getStatus and restore with %s resolve to %s', async (_name, expectedStatus, purchases) => {
  const { client } = createClient({ purchases });
  expect([await client.getStatus(), await client.restore()]).toEqual([expectedStatus, expectedStatus]);
});

test('getStatus rejects when the query fails', async () => {
  const { client } = createClient({ queryPurchases: { responseCode: NETWORK_ERROR, purchases: [] } });
  await expect(client.getStatus()).rejects.toThrow('queryPurchases failed with responseCode=12');
});

test('getPrice resolves to the formatted price', async () => {
  expect(await createClient().client.getPrice()).toBe('$9.99');
});

describe('purchase', () => {
  test.each([
    [OK, 'owned', [PAID_PURCHASE]],
    [OK, 'pending', [PENDING_PURCHASE]],
    [OK, 'unverified', []],
    [ITEM_ALREADY_OWNED, 'owned', [PAID_PURCHASE]],
    [ITEM_ALREADY_OWNED, 'pending', [PENDING_PURCHASE]],
    [USER_CANCELED, 'cancelled', []],
    [BILLING_UNAVAILABLE, 'refused', []],
    [ITEM_UNAVAILABLE, 'unavailable', []],
  ])('with responseCode=%d resolves to %s', async (flowResponseCode, expectedStatus, purchases) => {
    expect(await createClient({ flowResponseCode, purchases }).client.purchase()).toBe(expectedStatus);
  });

  test('rejects on a network error', async () => {
    await expect(createClient({ flowResponseCode: NETWORK_ERROR }).client.purchase()).rejects.toThrow(
      'responseCode=12',
    );
  });

  test('waits for no event when the flow fails to launch', async () => {
    const { bridge, client } = createClient();
    bridge.launchBillingFlow.mockResolvedValue(BILLING_UNAVAILABLE);
    expect(await client.purchase()).toBe('refused');
  });

  test('launches no flow for a product that is not on sale', async () => {
    const { bridge, client } = createClient({ queryProduct: { responseCode: OK, price: null } });
    expect(await client.purchase()).toBe('unavailable');
    expect(bridge.launchBillingFlow).not.toHaveBeenCalled();
  });

  test('removes its listener', async () => {
    const { bridge, client } = createClient();
    await client.purchase();
    expect(bridge.getListenerCount()).toBe(0);
  });
});

describe('acknowledgement', () => {
  test('follows a purchase', async () => {
    const { bridge, client } = createClient({ purchases: [PAID_PURCHASE] });
    await client.purchase();
    expect(bridge.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  test.each([
    ['a pending', PENDING_PURCHASE],
    ['an acknowledged', { ...PAID_PURCHASE, isAcknowledged: true }],
  ])('is skipped for %s purchase', async (_name, purchase) => {
    const { bridge, client } = createClient({ purchases: [purchase] });
    await client.getStatus();
    expect(bridge.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('is retried by the next query after a failure', async () => {
    const { bridge, client } = createClient({ purchases: [PAID_PURCHASE] });
    bridge.acknowledgePurchase.mockRejectedValueOnce(new Error('Service disconnected'));
    expect(await client.purchase()).toBe('owned');
    await client.getStatus();
    expect(bridge.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });
});

describe('the connection', () => {
  test('is shared by concurrent requests', async () => {
    const { bridge, client } = createClient();
    await Promise.all([client.getStatus(), client.getPrice()]);
    expect(bridge.startConnection).toHaveBeenCalledTimes(1);
  });

  test('is attempted again after a failure', async () => {
    const { bridge, client } = createClient();
    bridge.startConnection.mockResolvedValueOnce(NETWORK_ERROR);
    await expect(client.getStatus()).rejects.toThrow('startConnection failed');
    expect(await client.getStatus()).toBe('notOwned');
  });

  test('reports a device without Play Billing as unavailable', async () => {
    const { client } = createClient({ startConnection: BILLING_UNAVAILABLE });
    expect([await client.getStatus(), await client.getPrice()]).toEqual(['unavailable', null]);
  });
});

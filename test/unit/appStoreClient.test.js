import { createAppStoreClient } from '../../src/device/proStore/createAppStoreClient';
import { mockStoreBridge } from '../support/mockStoreBridge';

const TRANSACTION = { id: '2000000000000000001', productId: 'pro', isVerified: true, isRevoked: false };
const UNVERIFIED_TRANSACTION = { ...TRANSACTION, isVerified: false };
const REVOKED_TRANSACTION = { ...TRANSACTION, isRevoked: true };

function createClient(resultsByMethod) {
  const bridge = mockStoreBridge({
    listEntitlements: [],
    finishTransaction: undefined,
    syncTransactions: 'success',
    ...resultsByMethod,
  });
  return { bridge, client: createAppStoreClient(bridge, 'pro') };
}

test.each([
  ['no entitlement', 'notOwned', []],
  ['a verified transaction', 'owned', [TRANSACTION]],
  ['an unverified transaction', 'unverified', [UNVERIFIED_TRANSACTION]],
  ['a revoked transaction', 'notOwned', [REVOKED_TRANSACTION]],
  ['a revoked and a valid transaction', 'owned', [REVOKED_TRANSACTION, TRANSACTION]],
  ['another product', 'notOwned', [{ ...TRANSACTION, productId: 'other' }]],
])('getStatus with %s resolves to %s', async (_name, expectedStatus, listEntitlements) => {
  expect(await createClient({ listEntitlements }).client.getStatus()).toBe(expectedStatus);
});

test.each([
  ['success', 'owned', TRANSACTION],
  ['success', 'unverified', UNVERIFIED_TRANSACTION],
  ['pending', 'pending', null],
  ['userCancelled', 'cancelled', null],
  ['productNotFound', 'unavailable', null],
  ['purchaseError', 'refused', null],
  ['unknown', 'refused', null],
])('purchase with result=%s resolves to %s', async (result, expectedStatus, transaction) => {
  expect(await createClient({ purchaseProduct: { result, transaction } }).client.purchase()).toBe(expectedStatus);
});

test('purchase finishes a verified transaction', async () => {
  const { bridge, client } = createClient({ purchaseProduct: { result: 'success', transaction: TRANSACTION } });
  await client.purchase();
  expect(bridge.finishTransaction).toHaveBeenCalledWith(TRANSACTION.id);
});

test('getStatus finishes a transaction that completed outside the app', async () => {
  const { bridge, client } = createClient({ listEntitlements: [TRANSACTION] });
  await client.getStatus();
  expect(bridge.finishTransaction).toHaveBeenCalledWith(TRANSACTION.id);
});

test('an unverified transaction stays unfinished', async () => {
  const { bridge, client } = createClient({ listEntitlements: [UNVERIFIED_TRANSACTION] });
  await client.getStatus();
  expect(bridge.finishTransaction).not.toHaveBeenCalled();
});

test('a failure to finish does not affect ownership', async () => {
  const { bridge, client } = createClient({ listEntitlements: [TRANSACTION] });
  bridge.finishTransaction.mockRejectedValue(new Error('systemError'));
  expect(await client.getStatus()).toBe('owned');
});

test('getStatus does not sync', async () => {
  const { bridge, client } = createClient();
  await client.getStatus();
  expect(bridge.syncTransactions).not.toHaveBeenCalled();
});

test('restore reads the entitlements after the sync', async () => {
  const { bridge, client } = createClient();
  bridge.syncTransactions.mockImplementation(async () => {
    bridge.listEntitlements.mockResolvedValue([TRANSACTION]);
    return 'success';
  });
  expect(await client.restore()).toBe('owned');
});

test('restore reports a cancelled sign-in', async () => {
  expect(await createClient({ syncTransactions: 'userCancelled' }).client.restore()).toBe('cancelled');
});

test.each([
  ['9,99 €', '9,99 €'],
  [undefined, null],
])('getPrice maps %s to %s', async (getPrice, expectedPrice) => {
  expect(await createClient({ getPrice }).client.getPrice()).toBe(expectedPrice);
});

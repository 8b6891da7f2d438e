import { getProOffer, OFFER_TIMEOUT_MS, requestProStatus } from '../../src/services/proService';
import { createFixedProStore, FIXED_PRICE } from '../support/createFixedProStore';
import { createTestContext } from '../support/testContext';

const createContext = (status, storeOverrides) =>
  createTestContext({ proStore: { ...createFixedProStore(status), ...storeOverrides } });

const rejectRequest = () => Promise.reject(new Error('The request failed'));

afterEach(() => jest.useRealTimers());

describe.each(['getStatus', 'purchase', 'restore'])('%s', (methodName) => {
  test('saves isPro when Pro is owned', async () => {
    const saveIsPro = jest.fn();
    await requestProStatus(createContext('owned'), methodName, saveIsPro);
    expect(saveIsPro.mock.calls).toEqual([[true]]);
  });

  test.each(['notOwned', 'pending', 'cancelled', 'refused', 'unverified', 'unavailable'])(
    'leaves isPro unchanged when the status is %s',
    async (status) => {
      const saveIsPro = jest.fn();
      expect(await requestProStatus(createContext(status), methodName, saveIsPro)).toBe(status);
      expect(saveIsPro).not.toHaveBeenCalled();
    },
  );

  test('reports a rejection as unreachable', async () => {
    const context = createContext('owned', { [methodName]: rejectRequest });
    expect(await requestProStatus(context, methodName, jest.fn())).toBe('unreachable');
  });
});

test('a failure to save isPro is not reported as success', async () => {
  expect(await requestProStatus(createContext('owned'), 'purchase', rejectRequest)).toBe('unsaved');
});

describe('the offer', () => {
  test('holds the price and the status', async () => {
    expect(await getProOffer(createContext('pending'), jest.fn())).toEqual({ price: FIXED_PRICE, status: 'pending' });
  });

  test.each([
    ['unavailable', async () => null],
    ['unreachable', rejectRequest],
  ])('has no price when the store is %s', async (status, getPrice) => {
    expect(await getProOffer(createContext('notOwned', { getPrice }), jest.fn())).toEqual({ price: null, status });
  });

  test('times out', async () => {
    jest.useFakeTimers();
    const offer = getProOffer(createContext('notOwned', { getPrice: () => new Promise(() => {}) }), jest.fn());
    jest.advanceTimersByTime(OFFER_TIMEOUT_MS);
    expect(await offer).toEqual({ price: null, status: 'timedOut' });
  });
});

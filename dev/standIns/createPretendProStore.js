import { PRO_STATUS } from '../../src/models/proStatus';

const resolveWith = (value) => async () => value;

const respondToAll = (respond) => ({ getStatus: respond, getPrice: respond, purchase: respond, restore: respond });

const ON_SALE = {
  getStatus: resolveWith(PRO_STATUS.notOwned),
  getPrice: resolveWith('$9.99'),
  purchase: resolveWith(PRO_STATUS.owned),
  restore: resolveWith(PRO_STATUS.notOwned),
};

const SCENARIOS = {
  onSale: ON_SALE,
  owned: { ...respondToAll(resolveWith(PRO_STATUS.owned)), getPrice: ON_SALE.getPrice },
  restorable: { ...ON_SALE, restore: resolveWith(PRO_STATUS.owned) },
  pending: { ...ON_SALE, purchase: resolveWith(PRO_STATUS.pending) },
  cancelled: { ...ON_SALE, purchase: resolveWith(PRO_STATUS.cancelled) },
  refused: { ...ON_SALE, purchase: resolveWith(PRO_STATUS.refused) },
  unverified: { ...ON_SALE, purchase: resolveWith(PRO_STATUS.unverified) },
  unavailable: { ...respondToAll(resolveWith(PRO_STATUS.unavailable)), getPrice: resolveWith(null) },
  unreachable: respondToAll(() => Promise.reject(new Error('The pretend store is unreachable'))),
};

/** A ProStore that charges nothing. A scenario is a key of SCENARIOS, or 'slow', which defers every response. */
export function createPretendProStore(initialScenarioName) {
  const listeners = new Set();
  const deferredCallbacks = [];
  let scenarioName = initialScenarioName ?? 'onSale';

  const createMethod = (methodName) => async () => {
    while (scenarioName === 'slow') await new Promise((resolve) => deferredCallbacks.push(resolve));
    return SCENARIOS[scenarioName][methodName]();
  };

  return {
    ...Object.fromEntries(Object.keys(ON_SALE).map((methodName) => [methodName, createMethod(methodName)])),

    subscribeToChanges(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },

    /** Deferred requests are answered from the new scenario, and subscribers are notified. */
    setScenario(nextScenarioName) {
      scenarioName = nextScenarioName;
      for (const callback of [...deferredCallbacks.splice(0), ...listeners]) callback();
    },
  };
}

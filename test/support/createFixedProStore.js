import { PRO_STATUS } from '../../src/models/proStatus';

export const FIXED_PRICE = '$9.99';

/** A ProStore whose every request resolves to `status`. */
export function createFixedProStore(status = PRO_STATUS.notOwned) {
  const getStatus = async () => status;
  return {
    getStatus,
    purchase: getStatus,
    restore: getStatus,
    getPrice: async () => FIXED_PRICE,
    subscribeToChanges: () => () => {},
  };
}

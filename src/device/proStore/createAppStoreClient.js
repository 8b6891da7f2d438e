import { PRO_STATUS } from '../../models/proStatus';

const STATUS_BY_PURCHASE_RESULT = {
  pending: PRO_STATUS.pending,
  userCancelled: PRO_STATUS.cancelled,
  productNotFound: PRO_STATUS.unavailable,
};

/** Interprets the StoreKit 2 `bridge` of modules/pro-store for the non-consumable `productId`. */
export function createAppStoreClient(bridge, productId) {
  function processTransaction({ id, isVerified, isRevoked }) {
    if (!isVerified) return PRO_STATUS.unverified;
    // Ownership does not depend on this call, and every later getStatus repeats it.
    bridge.finishTransaction(id).catch(() => {});
    return isRevoked ? PRO_STATUS.notOwned : PRO_STATUS.owned;
  }

  async function getStatus() {
    const transactions = (await bridge.listEntitlements()).filter((transaction) => transaction.productId === productId);
    // Family Sharing can add a second transaction for one product.
    const statuses = transactions.map(processTransaction);
    return statuses.includes(PRO_STATUS.owned) ? PRO_STATUS.owned : (statuses[0] ?? PRO_STATUS.notOwned);
  }

  return {
    getStatus,
    getPrice: async () => (await bridge.getPrice(productId)) ?? null,

    async purchase() {
      const { result, transaction } = await bridge.purchaseProduct(productId);
      if (result === 'success') return processTransaction(transaction);
      return STATUS_BY_PURCHASE_RESULT[result] ?? PRO_STATUS.refused;
    },

    // A sync asks for the account's password, so nothing but Restore may start one.
    async restore() {
      return (await bridge.syncTransactions()) === 'userCancelled' ? PRO_STATUS.cancelled : getStatus();
    },
  };
}

import { PRO_STATUS } from '../../models/proStatus';

// The values of BillingClient.BillingResponseCode and Purchase.PurchaseState.
const RESPONSE_CODE = { ok: 0, userCanceled: 1, billingUnavailable: 3, itemUnavailable: 4, itemAlreadyOwned: 7 };
const PURCHASE_STATE = { purchased: 1, pending: 2 };

const STATUS_BY_FLOW_RESPONSE_CODE = {
  [RESPONSE_CODE.userCanceled]: PRO_STATUS.cancelled,
  // During a purchase, this code also reports a declined payment.
  [RESPONSE_CODE.billingUnavailable]: PRO_STATUS.refused,
  [RESPONSE_CODE.itemUnavailable]: PRO_STATUS.unavailable,
};

function assertResponseOk(methodName, responseCode) {
  if (responseCode !== RESPONSE_CODE.ok) throw new Error(`${methodName} failed with responseCode=${responseCode}`);
}

/** Resolves to the response code that ends the purchase flow. */
async function runBillingFlow(bridge, productId) {
  let subscription;
  const nextUpdate = new Promise((resolve) => {
    subscription = bridge.addListener('onPurchasesUpdated', resolve);
  });
  try {
    const launchResponseCode = await bridge.launchBillingFlow(productId);
    return launchResponseCode === RESPONSE_CODE.ok ? (await nextUpdate).responseCode : launchResponseCode;
  } finally {
    subscription.remove();
  }
}

async function queryStatus(bridge, productId) {
  const { responseCode, purchases } = await bridge.queryPurchases();
  assertResponseOk('queryPurchases', responseCode);
  const findPurchase = (purchaseState) =>
    purchases.find((purchase) => purchase.productIds.includes(productId) && purchase.purchaseState === purchaseState);

  const paidPurchase = findPurchase(PURCHASE_STATE.purchased);
  if (!paidPurchase) return findPurchase(PURCHASE_STATE.pending) ? PRO_STATUS.pending : PRO_STATUS.notOwned;
  // Google refunds a purchase that is unacknowledged after three days. After a failure, the next query tries again.
  if (!paidPurchase.isAcknowledged) bridge.acknowledgePurchase(paidPurchase.purchaseToken).catch(() => {});
  return PRO_STATUS.owned;
}

/** Interprets the Play Billing `bridge` of modules/pro-store for the one-time product `productId`. */
export function createPlayStoreClient(bridge, productId) {
  let pendingConnection = null;

  /** Resolves to false on a device without Play Billing. */
  async function ensureConnection() {
    // The billing client refuses a second startConnection while one is in progress.
    pendingConnection ??= bridge.startConnection().finally(() => {
      pendingConnection = null;
    });
    const responseCode = await pendingConnection;
    if (responseCode === RESPONSE_CODE.billingUnavailable) return false;
    assertResponseOk('startConnection', responseCode);
    return true;
  }

  const getStatus = async () => ((await ensureConnection()) ? queryStatus(bridge, productId) : PRO_STATUS.unavailable);

  async function getPrice() {
    if (!(await ensureConnection())) return null;
    const { responseCode, price } = await bridge.queryProduct(productId);
    assertResponseOk('queryProduct', responseCode);
    return price ?? null;
  }

  async function purchase() {
    // getPrice also refreshes the product details that launchBillingFlow requires.
    if ((await getPrice()) === null) return PRO_STATUS.unavailable;
    const responseCode = await runBillingFlow(bridge, productId);
    if (responseCode in STATUS_BY_FLOW_RESPONSE_CODE) return STATUS_BY_FLOW_RESPONSE_CODE[responseCode];
    if (responseCode !== RESPONSE_CODE.itemAlreadyOwned) assertResponseOk('launchBillingFlow', responseCode);
    const status = await getStatus();
    return status === PRO_STATUS.notOwned ? PRO_STATUS.unverified : status;
  }

  return { getStatus, getPrice, purchase, restore: getStatus };
}

import { PRO_STATUS } from '../models/proStatus';

export const OFFER_TIMEOUT_MS = 15_000;

/** Longer than OFFER_TIMEOUT_MS, because it includes the time that the user spends in the store's own dialog. */
export const PURCHASE_TIMEOUT_MS = 45_000;

/**
 * Calls the ProStore method `methodName` and resolves to a PRO_STATUS. It never rejects. `saveIsPro(true)` is called
 * only if the store confirms ownership; nothing ever sets `isPro` back to false.
 */
export async function requestProStatus({ device }, methodName, saveIsPro) {
  const status = await device.proStore[methodName]().catch(() => PRO_STATUS.unreachable);
  if (status !== PRO_STATUS.owned) return status;
  try {
    await saveIsPro(true);
    return status;
  } catch {
    return PRO_STATUS.unsaved;
  }
}

async function requestOffer(context, saveIsPro) {
  const status = await requestProStatus(context, 'getStatus', saveIsPro);
  try {
    const price = await context.device.proStore.getPrice();
    return { price, status: price === null ? PRO_STATUS.unavailable : status };
  } catch {
    return { price: null, status: PRO_STATUS.unreachable };
  }
}

/** Resolves to `{ price, status }` within OFFER_TIMEOUT_MS. If `price` is null, `status` is the reason. */
export function getProOffer(context, saveIsPro) {
  let timeoutId;
  const timeout = new Promise((resolve) => {
    timeoutId = setTimeout(() => resolve({ price: null, status: PRO_STATUS.timedOut }), OFFER_TIMEOUT_MS);
  });
  return Promise.race([requestOffer(context, saveIsPro), timeout]).finally(() => clearTimeout(timeoutId));
}

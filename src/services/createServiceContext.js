import { Store } from './store/Store';

/** Builds the first argument of every service function. */
export function createServiceContext(device) {
  return { device, store: new Store(device) };
}

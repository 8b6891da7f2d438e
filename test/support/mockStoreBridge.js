import { EventEmitter } from 'node:events';

/** Mocks the native module of modules/pro-store. Each key of `resultsByMethod` is a method that resolves to its value. */
export function mockStoreBridge(resultsByMethod) {
  const emitter = new EventEmitter();
  const methods = Object.entries(resultsByMethod).map(([name, result]) => [name, jest.fn().mockResolvedValue(result)]);
  return {
    ...Object.fromEntries(methods),
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    emitUpdate: (event) => emitter.emit('onPurchasesUpdated', event),
    getListenerCount: () => emitter.listenerCount('onPurchasesUpdated'),
  };
}

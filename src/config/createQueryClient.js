import { notifyManager, QueryClient } from '@tanstack/react-query';

// The default scheduler is setTimeout(0), which would paint a live tap one frame late.
notifyManager.setScheduler(queueMicrotask);

/** Data is local: a query stays fresh until a save invalidates it, and never waits for a network. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: Infinity } },
  });
}

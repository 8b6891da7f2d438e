import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useScreenFocus } from '../../context/ScreenFocusContext';
import { useServiceContext } from '../../context/ServiceContext';
import { createQueryKey, createTrackingContext } from './queryDependencies';

/**
 * Runs `loadData(context, params)`, and again after any save to a collection that it read. A covered screen defers
 * its queries until it is focused, so that a live tap refreshes nothing else. `options` are passed to useQuery.
 */
export function useStoreQuery(name, loadData, params, options) {
  const context = useServiceContext();
  const { data, error, isPending, refetch } = useQuery({
    queryKey: createQueryKey(name, params),
    queryFn: () => loadData(createTrackingContext(context, name), params),
    subscribed: useScreenFocus(),
    ...options,
  });
  return { data, error, isPending, refetch };
}

/** Runs `loadData(context, params)` once per mount and never from cache. Forms take their initial values from it. */
export function useSnapshotQuery(name, loadData, params) {
  const context = useServiceContext();
  const instanceId = useId();
  const { data, error, isPending, refetch } = useQuery({
    queryKey: createQueryKey(`${name}:${instanceId}`, params),
    queryFn: () => loadData(context, params),
    gcTime: 0,
  });
  return { data, error, isPending, refetch };
}

import { QueryObserver, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useId, useMemo, useSyncExternalStore } from 'react';
import { useScreenFocus } from '../../context/ScreenFocusContext';
import { useServiceContext } from '../../context/ServiceContext';
import { createQueryKey, createTrackingContext } from './queryDependencies';

const createQueryOptions = (context, name, loadData, params) => ({
  queryKey: createQueryKey(name, params),
  queryFn: () => loadData(createTrackingContext(context, name), params),
});

/**
 * Runs `loadData(context, params)`, and again after any save to a collection that it read. A covered screen defers
 * its queries until it is focused, so that a live tap refreshes nothing else. `options` are passed to useQuery.
 */
export function useStoreQuery(name, loadData, params, options) {
  const context = useServiceContext();
  const { data, error, isPending, refetch } = useQuery({
    ...createQueryOptions(context, name, loadData, params),
    subscribed: useScreenFocus(),
    ...options,
  });
  return { data, error, isPending, refetch };
}

/** Like useStoreQuery, but returns an observer for useObservedValue, so that new data does not re-render the caller. */
export function useStoreObserver(name, loadData, params, options) {
  const context = useServiceContext();
  const client = useQueryClient();
  return useMemo(
    () =>
      new QueryObserver(client, {
        ...createQueryOptions(context, name, loadData, params),
        notifyOnChangeProps: ['data', 'error'],
        ...options,
      }),
    [client, context, name, loadData, params, options],
  );
}

/**
 * Returns `selectValue({ data, error })`, and re-renders only when that value changes. `selectValue` must return a
 * primitive or a part of its argument, never a new object. With `isDelayed` the render happens in a later task.
 */
export function useObservedValue(observer, selectValue, { isDelayed = false } = {}) {
  const isFocused = useScreenFocus();
  const subscribe = useCallback(
    (listener) => {
      if (!isFocused) return () => {};
      return observer.subscribe(isDelayed ? () => setTimeout(listener) : listener);
    },
    [observer, isFocused, isDelayed],
  );
  return useSyncExternalStore(subscribe, () => selectValue(observer.getCurrentResult()));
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

import { createContext, use } from 'react';
import { useObservedValue } from '../hooks/queries/useStoreQuery';

/** Holds the result of useLiveGameObserver, once it has loaded. The value is constant, so a tap re-renders no consumer. */
export const LiveStateContext = createContext(null);

/** Returns `selectValue(liveState)`, under the conditions of useObservedValue. */
export const useLiveValue = (selectValue) =>
  useObservedValue(use(LiveStateContext), ({ data }) => selectValue(data.liveState));

/** Re-renders on every tap. */
export const useLiveState = () => useLiveValue((liveState) => liveState);

/** Re-renders after every tap, in a later task, for totals whose computation must not delay the tap's own feedback. */
export const useDelayedLiveState = () =>
  useObservedValue(use(LiveStateContext), ({ data }) => data.liveState, { isDelayed: true });

/** Returns `getLiveState()`, for event handlers. */
export function useLiveStateGetter() {
  const observer = use(LiveStateContext);
  return () => observer.getCurrentResult().data.liveState;
}

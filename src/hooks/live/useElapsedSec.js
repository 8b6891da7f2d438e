import { useEffect, useState } from 'react';
import { useServiceContext } from '../../context/ServiceContext';
import { getClockOriginMs, getElapsedSec } from '../../models/live/gameClock';
import { syncClock } from '../../services/live/liveClockService';

/**
 * Returns the `nowMs` to pass to getElapsedSec. Re-renders on each second of a running clock, and stops the clock at
 * the end of the period. `originMs` is the result of getClockOriginMs.
 */
export function useClockTick(sessionId, originMs) {
  const context = useServiceContext();
  const [tick, setTick] = useState(() => ({ originMs, nowMs: context.device.getTime() }));

  useEffect(() => {
    if (originMs === null) return undefined;
    const delayMs = 1000 - (Math.max(0, context.device.getTime() - originMs) % 1000);
    const timer = setTimeout(() => {
      setTick({ originMs, nowMs: context.device.getTime() });
      syncClock(context, sessionId);
    }, delayMs);
    return () => clearTimeout(timer);
  }, [context, sessionId, originMs, tick]);

  // A tick from before the clock was last started or set is outdated. With 0, getElapsedSec returns the stored time.
  return tick.originMs === originMs ? tick.nowMs : 0;
}

/** The seconds gone in the current period of `session`, kept current. */
export const useElapsedSec = (session) => getElapsedSec(session, useClockTick(session.id, getClockOriginMs(session)));

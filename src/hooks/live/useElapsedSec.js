import { useEffect, useState } from 'react';
import { useServiceContext } from '../../context/ServiceContext';
import { getElapsedMs, getElapsedSec } from '../../models/live/gameClock';
import { syncClock } from '../../services/live/liveClockService';

/** The seconds gone in the current period. Re-renders on each second of a running clock, and stops it at the end. */
export function useElapsedSec(session) {
  const context = useServiceContext();
  const { clockStartedAt } = session;
  const [tick, setTick] = useState(() => ({ clockStartedAt, nowMs: context.device.getTime() }));

  useEffect(() => {
    if (clockStartedAt === null) return undefined;
    const delayMs = 1000 - (getElapsedMs(session, context.device.getTime()) % 1000);
    const timer = setTimeout(() => {
      setTick({ clockStartedAt, nowMs: context.device.getTime() });
      syncClock(context, session.id);
    }, delayMs);
    return () => clearTimeout(timer);
  }, [context, session, clockStartedAt, tick]);

  // A tick from before the clock was last stored is outdated; the stored time is then the current one.
  return getElapsedSec(session, tick.clockStartedAt === clockStartedAt ? tick.nowMs : clockStartedAt);
}

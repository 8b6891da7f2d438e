import { keepPreviousData } from '@tanstack/react-query';
import { getLeaders, getStats, getStatsOverview, listDuplicateGames } from '../../services/statsService';
import { useStoreQuery } from './useStoreQuery';

// A result can reference every stat line, so it is not deep-compared, and each filter's copy is not kept forever.
const OPTIONS = { structuralSharing: false, gcTime: 30 * 60 * 1000 };

// The previous result stays on screen while the next one loads, which keeps the scroll position.
const FILTERED_OPTIONS = { ...OPTIONS, placeholderData: keepPreviousData };

export const useStats = (filter) => useStoreQuery('stats', getStats, filter, OPTIONS);

export const useStatsOverview = (requestedFilter) =>
  useStoreQuery('statsOverview', getStatsOverview, requestedFilter, FILTERED_OPTIONS);

export const useLeaders = (filter, rankedField) =>
  useStoreQuery('leaders', getLeaders, { filter, rankedField }, FILTERED_OPTIONS);

export const useDuplicateGames = () => useStoreQuery('duplicateGames', listDuplicateGames);

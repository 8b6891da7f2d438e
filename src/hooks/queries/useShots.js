import { keepPreviousData } from '@tanstack/react-query';
import { getGameShots, getSeasonShots } from '../../services/shotChartService';
import { useStoreQuery } from './useStoreQuery';

// A result can hold tens of thousands of shots, so it is neither deep-compared nor cached once unused.
const SEASON_OPTIONS = { structuralSharing: false, gcTime: 0, placeholderData: keepPreviousData };

export const useGameShots = (gameId) => useStoreQuery('gameShots', getGameShots, gameId);

export const useSeasonShots = (filter) => useStoreQuery('seasonShots', getSeasonShots, filter, SEASON_OPTIONS);

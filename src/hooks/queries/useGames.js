import { getGameFormSource } from '../../services/gameFormService';
import { getGameList } from '../../services/gameListService';
import { getGameDetail } from '../../services/gameService';
import { useSnapshotQuery, useStoreQuery } from './useStoreQuery';

export const useGameList = (mode) => useStoreQuery('gameList', getGameList, mode);

export const useGameDetail = (gameId) => useStoreQuery('gameDetail', getGameDetail, gameId);

export const useGameFormSource = (params) => useSnapshotQuery('gameFormSource', getGameFormSource, params);

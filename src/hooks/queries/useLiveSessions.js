import { listGameSessions, listOpenSessions } from '../../services/live/liveQueryService';
import { useStoreQuery } from './useStoreQuery';

export const useOpenSessions = () => useStoreQuery('openSessions', listOpenSessions);

export const useGameSessions = (gameId) => useStoreQuery('gameSessions', listGameSessions, gameId);

import { useStoreQuery } from '../../src/hooks/queries/useStoreQuery';
import { getGameWithSessions, getLiveGame, listGameEntries } from '../services/scorebookService';

export const useGameEntries = () => useStoreQuery('gameEntries', listGameEntries);

export const useGameWithSessions = (gameId) => useStoreQuery('gameWithSessions', getGameWithSessions, gameId);

export const useLiveGame = (sessionId) => useStoreQuery('liveGame', getLiveGame, sessionId);

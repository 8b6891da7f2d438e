import { useStoreQuery } from '../../src/hooks/queries/useStoreQuery';
import { getLiveGame } from '../../src/services/live/liveQueryService';
import { getGameWithSessions, listGameEntries } from '../services/scorebookService';

export const useGameEntries = () => useStoreQuery('gameEntries', listGameEntries);

export const useGameWithSessions = (gameId) => useStoreQuery('gameWithSessions', getGameWithSessions, gameId);

const LIVE_GAME_OPTIONS = { select: ({ liveState, participants }) => ({ ...participants, ...liveState }) };

/** The data is the live state and the participants, merged. */
export const useLiveGame = (sessionId) => useStoreQuery('liveGame', getLiveGame, sessionId, LIVE_GAME_OPTIONS);

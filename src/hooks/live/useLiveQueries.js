import { replaceEqualDeep } from '@tanstack/react-query';
import { getApplySource } from '../../services/live/liveApplyService';
import { getLiveGame, getLiveSetup, listLiveChoices } from '../../services/live/liveQueryService';
import { useSnapshotQuery, useStoreObserver, useStoreQuery } from '../queries/useStoreQuery';

// `participants` must keep its identity across taps. `liveState` changes on each, so comparing it would be wasted.
const LIVE_GAME_OPTIONS = {
  structuralSharing: (previous, next) => ({
    liveState: next.liveState,
    participants: replaceEqualDeep(previous?.participants, next.participants),
  }),
};

export const useLiveGameObserver = (sessionId) =>
  useStoreObserver('liveGame', getLiveGame, sessionId, LIVE_GAME_OPTIONS);

export const useLiveChoices = (mode) => useStoreQuery('liveChoices', listLiveChoices, mode);

export const useLiveSetup = (gameId) => useSnapshotQuery('liveSetup', getLiveSetup, gameId);

export const useApplySource = (sessionId) => useSnapshotQuery('applySource', getApplySource, sessionId);

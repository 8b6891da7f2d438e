import { getApplySource } from '../../services/live/liveApplyService';
import { getLiveParticipants, getLiveSetup, getLiveState, listLiveChoices } from '../../services/live/liveQueryService';
import { useSnapshotQuery, useStoreQuery } from '../queries/useStoreQuery';

// Records are immutable and shared already, so a deep comparison would only add work to each tap.
const LIVE_STATE_OPTIONS = { structuralSharing: false };

export const useLiveState = (sessionId) => useStoreQuery('liveState', getLiveState, sessionId, LIVE_STATE_OPTIONS);

export const useLiveParticipants = (sessionId) => useStoreQuery('liveParticipants', getLiveParticipants, sessionId);

export const useLiveChoices = (mode) => useStoreQuery('liveChoices', listLiveChoices, mode);

export const useLiveSetup = (gameId) => useSnapshotQuery('liveSetup', getLiveSetup, gameId);

export const useApplySource = (sessionId) => useSnapshotQuery('applySource', getApplySource, sessionId);

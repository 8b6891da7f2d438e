import { getPlayer, getPlayerProfile, listPlayers } from '../../services/playerService';
import { useSnapshotQuery, useStoreQuery } from './useStoreQuery';

export const usePlayers = () => useStoreQuery('players', listPlayers);

export const usePlayer = (playerId) => useStoreQuery('player', getPlayer, playerId);

export const usePlayerSnapshot = (playerId) => useSnapshotQuery('player', getPlayer, playerId);

export const usePlayerProfile = (playerId) => useStoreQuery('playerProfile', getPlayerProfile, playerId);

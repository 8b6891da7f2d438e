import { getPacket, getPacketFormData, listPackets } from '../../services/packetService';
import { getPlay, listPlays } from '../../services/playService';
import { useSnapshotQuery, useStoreQuery } from './useStoreQuery';

export const usePlays = () => useStoreQuery('plays', listPlays);

export const usePlay = (playId) => useStoreQuery('play', getPlay, playId);

export const usePackets = () => useStoreQuery('packets', listPackets);

export const usePacket = (packetId) => useStoreQuery('packet', getPacket, packetId);

export const usePacketFormData = (packetId) => useSnapshotQuery('packetFormData', getPacketFormData, packetId);

import { getAwardDetail, getAwardFormSource, getOwnerAwards, listAwards } from '../../services/awardService';
import { useSnapshotQuery, useStoreQuery } from './useStoreQuery';

export const useAwards = () => useStoreQuery('awards', listAwards);

export const useOwnerAwards = (ownerRef) => useStoreQuery('ownerAwards', getOwnerAwards, ownerRef);

export const useAwardDetail = (awardId) => useStoreQuery('awardDetail', getAwardDetail, awardId);

export const useAwardFormSource = (request) => useSnapshotQuery('awardFormSource', getAwardFormSource, request);

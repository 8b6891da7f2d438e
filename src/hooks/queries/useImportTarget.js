import { getImportTarget } from '../../services/rosterImportService';
import { useSnapshotQuery } from './useStoreQuery';

// A snapshot, so that the review does not change to "Already here" while its own save closes the screen.
export const useImportTarget = (teamId) => useSnapshotQuery('importTarget', getImportTarget, teamId);

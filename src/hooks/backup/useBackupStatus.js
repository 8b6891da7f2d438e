import { getBackupStatus } from '../../services/backup/backupStatus';
import { useSetting } from '../queries/useSetting';
import { useStoreQuery } from '../queries/useStoreQuery';

export const useLastBackupTime = () => useSetting('lastBackupAt', null);

/** Returns the time of the last backup (null if there is none) and the query of getBackupStatus. */
export function useBackupStatus() {
  const { value: lastBackupAt, isPending } = useLastBackupTime();
  const statusQuery = useStoreQuery('backupStatus', getBackupStatus, lastBackupAt, { enabled: !isPending });
  return { lastBackupAt, statusQuery };
}

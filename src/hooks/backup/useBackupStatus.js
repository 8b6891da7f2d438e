import { countChangedGames } from '../../models/backup/gameRevisions';
import { getGameRevisions } from '../../services/backup/backupStatus';
import { useSetting } from '../queries/useSetting';
import { useStoreQuery } from '../queries/useStoreQuery';

/** The setting that holds `{ createdAt, gameRevisions }` of the last backup, or null. */
export const useLastBackup = () => useSetting('lastBackup', null);

/** Returns `{ lastBackup, revisionsQuery }` and, once both have loaded, `gameCount` and `changedGameCount`. */
export function useBackupStatus() {
  const { value: lastBackup, isPending } = useLastBackup();
  const revisionsQuery = useStoreQuery('gameRevisions', getGameRevisions);
  if (isPending || revisionsQuery.isPending || revisionsQuery.error) return { lastBackup, revisionsQuery };
  return {
    lastBackup,
    revisionsQuery,
    gameCount: Object.keys(revisionsQuery.data).length,
    changedGameCount: countChangedGames(revisionsQuery.data, lastBackup?.gameRevisions),
  };
}

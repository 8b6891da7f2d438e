import { useBackupStatus } from '../../hooks/backup/useBackupStatus';
import { RecoveryMessage } from '../layout/RecoveryPanel';
import { HeroCard } from '../ui/HeroCard';
import { Panel } from '../ui/Panel';
import { formatBackupTime } from './formatBackupTime';

const UNKNOWN_FIGURE = '—';

/** When the last backup was made, and how many games have changed since. */
export function BackupStatusCard() {
  const { lastBackup, revisionsQuery, gameCount, changedGameCount } = useBackupStatus();
  return (
    <>
      <HeroCard
        eyebrow="Last backup"
        title={lastBackup ? formatBackupTime(lastBackup.createdAt) : 'No backup yet'}
        figures={[
          { label: 'Games', value: gameCount ?? UNKNOWN_FIGURE },
          { label: lastBackup ? 'Changed since' : 'Not backed up', value: changedGameCount ?? UNKNOWN_FIGURE },
        ]}
      />
      {revisionsQuery.error && (
        <Panel isCompact>
          <RecoveryMessage error={revisionsQuery.error} onRetry={revisionsQuery.refetch} />
        </Panel>
      )}
    </>
  );
}

import { useBackupStatus } from '../../hooks/backup/useBackupStatus';
import { RecoveryMessage } from '../layout/RecoveryPanel';
import { HeroCard } from '../ui/HeroCard';
import { Panel } from '../ui/Panel';
import { formatBackupTime } from './formatBackupTime';

const UNKNOWN_FIGURE = '—';

/** When the last backup was made, and how many games have changed since. */
export function BackupStatusCard() {
  const { lastBackupAt, statusQuery } = useBackupStatus();
  const status = statusQuery.error ? undefined : statusQuery.data;
  const hasBackup = lastBackupAt !== null;
  return (
    <>
      <HeroCard
        eyebrow="Last backup"
        title={hasBackup ? formatBackupTime(lastBackupAt) : 'No backup yet'}
        figures={[
          { label: 'Games', value: status?.gameCount ?? UNKNOWN_FIGURE },
          { label: hasBackup ? 'Changed since' : 'Not backed up', value: status?.changedGameCount ?? UNKNOWN_FIGURE },
        ]}
      />
      {statusQuery.error && (
        <Panel isCompact>
          <RecoveryMessage error={statusQuery.error} onRetry={statusQuery.refetch} />
        </Panel>
      )}
    </>
  );
}

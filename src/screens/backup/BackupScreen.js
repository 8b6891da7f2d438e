import { useState } from 'react';
import { BackupStatusCard } from '../../components/backup/BackupStatusCard';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Panel } from '../../components/ui/Panel';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Typography } from '../../components/ui/Typography';
import { useDevice } from '../../context/ServiceContext';
import { useCreateBackup } from '../../hooks/backup/useCreateBackup';
import { useProgress } from '../../hooks/backup/useProgress';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { readBackup } from '../../services/backup/backupReader';
import { ImportReview } from './ImportReview';

function CreateBackupPanel({ onBackUp, progress, wasShared }) {
  return (
    <Panel title="Back up">
      <Typography color="muted">Puts every record and image in a file, to keep on a drive or a computer.</Typography>
      <Notice
        tone="neutral"
        icon="lock"
        message="It includes your contacts and private notes, so share it with care."
      />
      {progress === null ? (
        <Button label="Back up now" icon="backup" onPress={onBackUp} />
      ) : (
        <ProgressBar label="Writing the backup" fraction={progress} />
      )}
      {/* Neither platform reports a cancelled share, so the app cannot tell whether the file was saved. */}
      {wasShared && (
        <Notice tone="success" isAnnounced message="Backup made. If you did not save or send it, back up again." />
      )}
    </Panel>
  );
}

function ChooseBackupPanel({ onBackupRead }) {
  const { documents } = useDevice();
  const [progress, trackProgress] = useProgress();
  const [chooseBackup] = useAsyncAction(async () => {
    const document = await documents.pickDocument();
    if (document) onBackupRead(await trackProgress((onProgress) => readBackup(document, { onProgress })));
  });

  return (
    <Panel title="Import">
      <Typography color="muted">Merges a backup into your records, after a preview. Nothing is deleted.</Typography>
      {progress === null ? (
        <Button variant="tinted" label="Choose backup file" icon="import" onPress={chooseBackup} />
      ) : (
        <ProgressBar label="Checking the file" fraction={progress} />
      )}
    </Panel>
  );
}

export function BackupScreen({ navigation }) {
  const { shareBackup, progress, wasShared } = useCreateBackup();
  // State rather than a route parameter, because a parsed backup can take up a hundred megabytes.
  const [backup, setBackup] = useState(null);
  if (backup) return <ImportReview backup={backup} onClose={() => setBackup(null)} />;

  return (
    <ScreenFrame title="Backup & Import" onBack={navigation.goBack}>
      <ScrollBody>
        <BackupStatusCard />
        <CreateBackupPanel onBackUp={shareBackup} progress={progress} wasShared={wasShared} />
        <ChooseBackupPanel onBackupRead={setBackup} />
      </ScrollBody>
    </ScreenFrame>
  );
}

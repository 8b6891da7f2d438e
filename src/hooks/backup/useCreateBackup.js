import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useDialogs } from '../../context/DialogContext';
import { useServiceContext } from '../../context/ServiceContext';
import { createBackup } from '../../services/backup/backupService';
import { describeOmissions } from '../../services/backup/backupStatus';
import { shareExport } from '../../services/exportFiles';
import { useAsyncAction } from '../useAsyncAction';
import { useLastBackup } from './useBackupStatus';
import { useProgress } from './useProgress';

const IN_PROGRESS_ALERT = { title: 'Still writing the backup', message: 'Stay on this screen until it is done.' };

const buildIncompletePrompt = (omissionsText) => ({
  title: 'This backup is incomplete',
  message: `It lacks what could not be read: ${omissionsText}. Keep your earlier backups too.`,
  confirmLabel: 'Share anyway',
});

const buildFilePrompt = (fileNumber, fileCount) => ({
  title: `File ${fileNumber} of ${fileCount}`,
  message: `This backup is too large for one file. Keep all ${fileCount} together, and import each of them.`,
  confirmLabel: `Share file ${fileNumber}`,
});

/** Returns `{ shareBackup, progress, wasShared }`. `shareBackup()` writes a backup and shares each of its files. */
export function useCreateBackup() {
  const context = useServiceContext();
  const { requestConfirmation, showAlert } = useDialogs();
  const lastBackup = useLastBackup();
  const [progress, trackProgress] = useProgress();
  const [wasShared, setWasShared] = useState(false);
  // Leaving and returning would allow a second backup to write to the same file.
  usePreventRemove(progress !== null, () => showAlert(IN_PROGRESS_ALERT));

  const [shareBackup] = useAsyncAction(async () => {
    setWasShared(false);
    const backup = await trackProgress((onProgress) => createBackup(context, { onProgress }));
    const { paths, createdAt, gameRevisions, omissions } = backup;
    const omissionsText = describeOmissions(omissions);
    if (omissionsText && !(await requestConfirmation(buildIncompletePrompt(omissionsText)))) return;

    for (const [index, path] of paths.entries()) {
      if (paths.length > 1 && !(await requestConfirmation(buildFilePrompt(index + 1, paths.length)))) return;
      await shareExport(context, path);
    }
    setWasShared(true);
    // Records that may yet be recovered are not in this backup, so it does not count as the last one.
    const lacksRecoverableRecords = omissions.unreadableCollections.length > 0 || omissions.blockedEntryCount > 0;
    if (!lacksRecoverableRecords) await lastBackup.saveValue({ createdAt, gameRevisions });
  });

  return { shareBackup, progress, wasShared };
}

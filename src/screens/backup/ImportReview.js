import { useState } from 'react';
import { GamesToReviewPanel } from '../../components/backup/GamesToReviewPanel';
import { ImportCountsPanel, ImportTotalsCard } from '../../components/backup/ImportCounts';
import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { ScreenFooter, ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Button } from '../../components/ui/Button';
import { Columns } from '../../components/ui/Columns';
import { Notice } from '../../components/ui/Notice';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { useScreenFocus } from '../../context/ScreenFocusContext';
import { useServiceContext } from '../../context/ServiceContext';
import { useProgress } from '../../hooks/backup/useProgress';
import { useSnapshotQuery } from '../../hooks/queries/useStoreQuery';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useAnnouncement } from '../../hooks/useScreenReader';
import { describeOmissions } from '../../services/backup/backupStatus';
import { importBackup, previewImport } from '../../services/backup/importService';
import { formatCount } from '../../utils/text';

function BackupFileNotices({ backup }) {
  const { fileNumber, fileCount, unreadableCollections } = backup;
  const omissionsText = describeOmissions({ unreadableCollections });
  return (
    <>
      {fileCount > 1 && (
        <Notice message={`This is file ${fileNumber} of ${fileCount}. Import each of them, in any order.`} />
      )}
      {omissionsText !== '' && (
        <Notice
          tone="warning"
          message={`This backup lacks what could not be read when it was made: ${omissionsText}.`}
        />
      )}
    </>
  );
}

function ImportPreview({ backup, summary, onImported, onClose }) {
  const context = useServiceContext();
  const [progress, trackProgress] = useProgress();
  const [confirmImport] = useAsyncAction(async () => {
    onImported(await trackProgress((onProgress) => importBackup(context, backup, { onProgress })));
  });
  const hasChanges = summary.totals.addedCount + summary.totals.updatedCount > 0;
  const reviewCount = new Set(summary.gamesToReview.map(({ game }) => game.id)).size;

  return (
    <>
      <ScrollBody>
        <ImportTotalsCard title={hasChanges ? 'Ready to import' : 'Nothing new'} backup={backup} summary={summary} />
        <BackupFileNotices backup={backup} />
        {hasChanges && reviewCount > 0 && (
          <Notice
            tone="warning"
            message={`${formatCount(reviewCount, 'game')} changed both here and in the backup, and will need a check afterward.`}
          />
        )}
        <ImportCountsPanel summary={summary} />
      </ScrollBody>
      <ScreenFooter>
        {progress === null ? (
          <Columns>
            <Button variant="secondary" label={hasChanges ? 'Cancel' : 'Close'} onPress={onClose} />
            {hasChanges && <Button label="Import" icon="import" onPress={confirmImport} />}
          </Columns>
        ) : (
          <ProgressBar label="Importing" fraction={progress} />
        )}
      </ScreenFooter>
    </>
  );
}

function ImportResult({ backup, summary, onClose }) {
  const title = 'Import complete';
  useAnnouncement(title);
  return (
    <>
      <ScrollBody>
        <ImportTotalsCard title={title} backup={backup} summary={summary} isImported />
        <BackupFileNotices backup={backup} />
        {summary.gamesToReview.length > 0 && <GamesToReviewPanel gamesToReview={summary.gamesToReview} />}
        <ImportCountsPanel summary={summary} isImported />
      </ScrollBody>
      <ScreenFooter>
        <Button label="Done" onPress={onClose} />
      </ScreenFooter>
    </>
  );
}

/** The preview, progress and result of importing `backup`, a result of readBackup. */
export function ImportReview({ backup, onClose }) {
  const previewQuery = useSnapshotQuery('importPreview', (context) => previewImport(context, backup));
  const [result, setResult] = useState(null);
  useHardwareBack(useScreenFocus(), onClose);

  return (
    <ScreenFrame title="Import" onBack={onClose}>
      {result ? (
        <ImportResult backup={backup} summary={result} onClose={onClose} />
      ) : (
        <QueryBoundary query={previewQuery}>
          {(summary) => <ImportPreview backup={backup} summary={summary} onImported={setResult} onClose={onClose} />}
        </QueryBoundary>
      )}
    </ScreenFrame>
  );
}

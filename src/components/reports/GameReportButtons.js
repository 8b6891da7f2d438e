import { useDialogs } from '../../context/DialogContext';
import { useServiceContext } from '../../context/ServiceContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { findReportNotes, shareGameReport } from '../../services/reports/gameReport';
import { shareGameSummary } from '../../services/reports/gameSummary';
import { shareMaxPrepsFile } from '../../services/reports/maxPreps';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { ExportMenuButton } from './ExportMenuButton';
import { ReportNotesDialog } from './ReportNotesDialog';

export function GameReportButtons({ gameId }) {
  const context = useServiceContext();
  const { showDialog, requestConfirmation } = useDialogs();
  const [createReport, isCreatingReport] = useAsyncAction(async () => {
    const notes = await findReportNotes(context, gameId);
    const noteChoices = notes.hasGameNotes || notes.hasLineNotes ? await showDialog(ReportNotesDialog, notes) : {};
    if (noteChoices) await shareGameReport(context, gameId, noteChoices);
  });

  const confirmOmission = (names) =>
    requestConfirmation({
      title: 'Leave out deleted players?',
      message: `MaxPreps matches players by jersey number, and these have none of their own. Their stats will not be in the file.\n\n${names.join('\n')}`,
      confirmLabel: 'Leave out',
    });

  const shareItems = [
    {
      icon: 'message',
      label: 'Text summary',
      description: 'The score and key stats, for a team chat',
      onSelect: () => shareGameSummary(context, gameId),
    },
    {
      icon: 'table',
      label: 'MaxPreps file',
      description: 'Player stats by jersey number, as a .txt file',
      onSelect: () => shareMaxPrepsFile(context, gameId, confirmOmission),
    },
  ];
  return (
    <Columns>
      <Button icon="pdf" label="PDF report" isBusy={isCreatingReport} onPress={createReport} />
      <ExportMenuButton icon="share" label="Share" menuTitle="Share this game" items={shareItems} />
    </Columns>
  );
}

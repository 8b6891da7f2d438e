import { useServiceContext } from '../../context/ServiceContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { shareLinesCsv, shareTotalsCsv } from '../../services/reports/statsCsv';
import { shareStatSheet } from '../../services/reports/statSheet';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { ExportMenuButton } from './ExportMenuButton';

/** `filter` is `{ season, teamId, playerId }`, as getStats takes it. */
export function StatsExportButtons({ filter }) {
  const context = useServiceContext();
  const [createSheet, isCreatingSheet] = useAsyncAction(() => shareStatSheet(context, filter));

  const csvItems = [
    {
      icon: 'timeline',
      label: 'Game by game',
      description: 'One row for each player in each game',
      onSelect: () => shareLinesCsv(context, filter),
    },
    {
      icon: 'table',
      label: 'Totals',
      description: 'One row for each player',
      onSelect: () => shareTotalsCsv(context, filter),
    },
  ];
  return (
    <Columns>
      <Button variant="secondary" icon="pdf" label="Stat sheet PDF" isBusy={isCreatingSheet} onPress={createSheet} />
      <ExportMenuButton icon="table" label="Export CSV" menuTitle="Export CSV" items={csvItems} />
    </Columns>
  );
}

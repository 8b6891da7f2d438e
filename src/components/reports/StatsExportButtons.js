import { useServiceContext } from '../../context/ServiceContext';
import { useProExports } from '../../hooks/pro/useProExports';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { shareLinesCsv, shareTotalsCsv } from '../../services/reports/statsCsv';
import { shareStatSheet } from '../../services/reports/statSheet';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { ExportMenuButton } from './ExportMenuButton';

function ExportButton({ item: { icon, label, description, onSelect } }) {
  const [runExport, isExporting] = useAsyncAction(() => onSelect());
  return (
    <Button
      variant="secondary"
      icon={icon}
      label={label}
      accessibilityHint={description}
      isBusy={isExporting}
      onPress={runExport}
    />
  );
}

/** `filter` is `{ season, teamId, playerId }`, as getStats takes it. */
export function StatsExportButtons({ filter }) {
  const context = useServiceContext();
  const proItems = useProExports(filter);

  const sheetItem = { icon: 'pdf', label: 'Stat sheet PDF', onSelect: () => shareStatSheet(context, filter) };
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
      <ExportButton item={sheetItem} />
      <ExportMenuButton icon="table" label="Export CSV" menuTitle="Export CSV" items={csvItems} />
      {proItems.map((item) => (
        <ExportButton key={item.key} item={item} />
      ))}
    </Columns>
  );
}

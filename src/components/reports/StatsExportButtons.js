import { StyleSheet, View } from 'react-native';
import { useServiceContext } from '../../context/ServiceContext';
import { useProExports } from '../../hooks/pro/useProExports';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { shareLinesCsv, shareTotalsCsv } from '../../services/reports/statsCsv';
import { shareStatSheet } from '../../services/reports/statSheet';
import { SPACING } from '../../styles/tokens';
import { Button } from '../ui/Button';
import { ExportMenuButton } from './ExportMenuButton';

/** `filter` is `{ season, teamId, playerId }`, as getStats takes it. */
export function StatsExportButtons({ filter }) {
  const context = useServiceContext();
  const proItems = useProExports(filter);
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
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon="pdf"
        label="Stat sheet"
        accessibleName="Stat sheet PDF"
        isBusy={isCreatingSheet}
        onPress={createSheet}
        style={styles.button}
      />
      <ExportMenuButton
        icon="table"
        label="CSV"
        accessibleName="Export CSV"
        menuTitle="Export CSV"
        items={csvItems}
        style={styles.button}
      />
      <ExportMenuButton
        icon="share"
        label="More"
        accessibleName="More exports"
        menuTitle="More exports"
        items={proItems}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});

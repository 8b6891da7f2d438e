import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildChartTable, buildTrendCharts } from '../../models/season/trends';
import { SPACING } from '../../styles/tokens';
import { IconButton } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { ChartCanvas } from './ChartCanvas';
import { ChartReadout } from './ChartReadout';
import { PagedTable } from './PagedTable';
import { PanelGrid } from './StatsLayout';

function ChartPanel({ chart }) {
  const [isTableShown, setIsTableShown] = useState(false);
  const [selectedKey, setSelectedKey] = useState(null);
  const { title, summary, rows } = chart;
  const requestedIndex = rows.findIndex((row) => row.key === selectedKey);
  const selectedIndex = requestedIndex === -1 ? rows.length - 1 : requestedIndex;
  const selectRow = (index) => setSelectedKey(rows[index].key);

  const toggleButton = (
    <IconButton
      icon={isTableShown ? 'chart' : 'table'}
      label={`Show ${title} as a ${isTableShown ? 'chart' : 'table'}`}
      color="link"
      onPress={() => setIsTableShown(!isTableShown)}
    />
  );
  return (
    <Panel title={title} subtitle={summary} action={toggleButton} isCompact style={styles.panel}>
      {isTableShown ? (
        <PagedTable label={title} rowHeading="Game" labelWidth={136} table={buildChartTable(chart)} />
      ) : (
        <View style={styles.chart}>
          <ChartCanvas chart={chart} selectedIndex={selectedIndex} onSelect={selectRow} />
          <ChartReadout chart={chart} selectedIndex={selectedIndex} onSelect={selectRow} />
        </View>
      )}
    </Panel>
  );
}

/** The charts of `stats`, followed by a note for each chart that has no data. */
export function TrendCharts({ stats }) {
  const charts = buildTrendCharts(stats);
  const hasData = (chart) => chart.rows.length > 0;
  return (
    <PanelGrid minWidth={360}>
      {charts.filter(hasData).map((chart) => (
        <ChartPanel key={chart.key} chart={chart} />
      ))}
      {charts
        .filter((chart) => !hasData(chart))
        .map((chart) => (
          <Panel key={chart.key} title={chart.title} subtitle={chart.summary} />
        ))}
    </PanelGrid>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  chart: { gap: SPACING.xs, paddingTop: SPACING.sm },
});

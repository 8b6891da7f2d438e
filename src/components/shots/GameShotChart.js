import { useState } from 'react';
import { listShotCharts } from '../../models/shots/shotTotals';
import { toOptions } from '../../utils/collections';
import { EmptyState } from '../ui/EmptyState';
import { Panel } from '../ui/Panel';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { ShotMap, UnlocatedShotsNote } from './ShotMap';

const SIDE_OPTIONS = toOptions({ us: 'Our shots', them: 'Their shots' });

/** `shotsBySide` is the result of splitShotsBySide for one game. */
export function GameShotChart({ shotsBySide }) {
  const [requestedSide, setRequestedSide] = useState(null);
  const hasOnlyTheirs = shotsBySide.us.locatedShots.length === 0 && shotsBySide.them.locatedShots.length > 0;
  const side = requestedSide ?? (hasOnlyTheirs ? 'them' : 'us');
  const charts = listShotCharts(shotsBySide[side]);
  return (
    <Panel title="Shot chart">
      <SegmentedTabs label="Shots by" options={SIDE_OPTIONS} value={side} onChange={setRequestedSide} />
      {charts.map((chart) => (
        <ShotMap key={chart.discipline} chart={chart} />
      ))}
      {charts.length === 0 && <EmptyState icon="shotChart" title="No shots on the chart" />}
      <UnlocatedShotsNote shotCount={shotsBySide[side].unlocatedCount} />
    </Panel>
  );
}

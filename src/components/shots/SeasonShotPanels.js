import { drawZoneChart } from '../../drawing/shots/zoneChart';
import { buildZoneTable } from '../../models/shots/shotTotals';
import { joinParts } from '../../utils/text';
import { PanelGrid } from '../stats/StatsLayout';
import { DataTable } from '../ui/DataTable';
import { Panel } from '../ui/Panel';
import { FieldImage } from './FieldImage';
import { ShotMap } from './ShotMap';

const ZONE_TITLES = { us: 'Shooting by zone', them: 'Saves by zone' };
const ZONE_COLUMN_WIDTH_DP = 84;

/** The zones and the markers of a chart of listShotCharts. `fieldLabel` tells two fields' charts apart. */
export function SeasonShotPanels({ chart, fieldLabel }) {
  const zoneTitle = joinParts(ZONE_TITLES[chart.side], fieldLabel);
  return (
    <PanelGrid minWidth={340} maxColumnCount={2}>
      <Panel title={zoneTitle} subtitle="Lighter zones have more shots.">
        <FieldImage drawing={drawZoneChart(chart)} />
        <DataTable label={zoneTitle} rowHeading="Zone" labelWidth={ZONE_COLUMN_WIDTH_DP} {...buildZoneTable(chart)} />
      </Panel>
      <Panel title={joinParts('Shot by shot', fieldLabel)} subtitle="Left and right are the shooter’s.">
        <ShotMap chart={chart} />
      </Panel>
    </PanelGrid>
  );
}

import { useState } from 'react';
import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { LockedFeature } from '../../components/pro/LockedFeature';
import { FieldImage } from '../../components/shots/FieldImage';
import { SeasonShotPanels } from '../../components/shots/SeasonShotPanels';
import { StatsFilters } from '../../components/stats/StatsFilters';
import { StatsBody } from '../../components/stats/StatsLayout';
import { DuplicateGamesNotice, UnappliedSessionsNotice } from '../../components/stats/StatsNotices';
import { EmptyState } from '../../components/ui/EmptyState';
import { HeroCard } from '../../components/ui/HeroCard';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { drawZonePreview } from '../../drawing/shots/zoneChart';
import { useIsPro } from '../../hooks/pro/useIsPro';
import { useSeasonShots } from '../../hooks/queries/useShots';
import { describeStats } from '../../models/season/seasonLabels';
import { listShotCharts } from '../../models/shots/shotTotals';
import { DISCIPLINE_LABELS } from '../../models/team';
import { toOptions } from '../../utils/collections';

const SIDE_OPTIONS = toOptions({ us: 'Shots taken', them: 'Shots faced' });

/** A goalkeeper's chart opens on the shots faced. */
const getDefaultSide = ({ player, totals }) => (player && totals.shotsFaced > totals.shots ? 'them' : 'us');

function SideCharts({ sideShots }) {
  const charts = listShotCharts(sideShots);
  if (charts.length === 0) {
    return (
      <EmptyState
        icon="shotChart"
        title="No shot locations here yet"
        message="Turn on Track shot locations in live setup. The shots appear here once the game is applied."
      />
    );
  }
  return charts.map((chart) => (
    <SeasonShotPanels
      key={chart.discipline}
      chart={chart}
      fieldLabel={charts.length > 1 ? DISCIPLINE_LABELS[chart.discipline] : null}
    />
  ));
}

function SeasonShots({ stats, choices, shotsBySide, onChangeFilter }) {
  const [side, setSide] = useState(getDefaultSide(stats));
  const { title, subtitle } = describeStats(stats);
  const figures = [
    { label: 'Shots charted', value: shotsBySide[side].locatedShots.length },
    { label: 'No location', value: shotsBySide[side].unlocatedCount },
  ];
  return (
    <StatsBody>
      <HeroCard eyebrow={subtitle} title={title} figures={figures} />
      <StatsFilters stats={stats} choices={choices} onChange={onChangeFilter} />
      <DuplicateGamesNotice duplicates={stats.duplicates} />
      <SegmentedTabs label="Shots" options={SIDE_OPTIONS} value={side} onChange={setSide} />
      <SideCharts sideShots={shotsBySide[side]} />
      <UnappliedSessionsNotice playerId={stats.filter.playerId} />
    </StatsBody>
  );
}

function UnlockedShotChart({ initialFilter }) {
  const [filter, setFilter] = useState(initialFilter);
  return (
    <QueryBoundary query={useSeasonShots(filter)}>
      {(result) => <SeasonShots key={result.stats.filter.playerId} {...result} onChangeFilter={setFilter} />}
    </QueryBoundary>
  );
}

function LockedShotChart() {
  return (
    <ScrollBody>
      <LockedFeature
        featureKey="shotCharts"
        title="Every shot of the season"
        message="Shooting and save percentages by zone, for the team and for each player. One game’s chart is always free."
      >
        <FieldImage drawing={drawZonePreview('boys')} label="The field, divided into seven shooting zones" />
      </LockedFeature>
    </ScrollBody>
  );
}

export function ShotChartScreen({ navigation, route }) {
  const isPro = useIsPro();
  return (
    <ScreenFrame title="Season shot chart" onBack={navigation.goBack}>
      {isPro ? <UnlockedShotChart initialFilter={route.params.filter} /> : <LockedShotChart />}
    </ScreenFrame>
  );
}

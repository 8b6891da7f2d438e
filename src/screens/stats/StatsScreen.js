import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { StatsExportButtons } from '../../components/reports/StatsExportButtons';
import { ShotChartLink } from '../../components/shots/ShotChartLink';
import { Leaders } from '../../components/stats/Leaders';
import { StatsFilters } from '../../components/stats/StatsFilters';
import { StatsHeader } from '../../components/stats/StatsHeader';
import { StatsBody } from '../../components/stats/StatsLayout';
import { DuplicateGamesLink, UnappliedSessionsNotice } from '../../components/stats/StatsNotices';
import { GameLog, StatSheet } from '../../components/stats/StatsTables';
import { TrendCharts } from '../../components/stats/TrendCharts';
import { Button } from '../../components/ui/Button';
import { Columns } from '../../components/ui/Columns';
import { EmptyState } from '../../components/ui/EmptyState';
import { HeroCard } from '../../components/ui/HeroCard';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { useStatsOverview } from '../../hooks/queries/useStats';
import { toOptions } from '../../utils/collections';

const VIEW_OPTIONS = toOptions({ leaders: 'Leaders', sheet: 'Sheet', games: 'Games', charts: 'Charts' });

function NoStats() {
  const navigation = useNavigation();
  const openGameForm = (mode) => navigation.navigate('GameForm', { mode });
  return (
    <StatsBody>
      <HeroCard eyebrow="Leaders and trends" title="See your season">
        <Columns minWidth={180}>
          <Button label="Log a player’s game" icon="player" onPress={() => openGameForm('individual')} />
          <Button label="Log a team’s game" icon="coach" variant="hero" onPress={() => openGameForm('coach')} />
        </Columns>
      </HeroCard>
      <UnappliedSessionsNotice playerId={null} />
      <EmptyState
        icon="stats"
        title="No stats yet"
        message="Save a game with a score or stats, and its leaders, stat sheet and charts appear here."
      />
    </StatsBody>
  );
}

function StatsOverview({ stats, choices, onChangeFilter }) {
  const navigation = useNavigation();
  // One athlete has nobody to be ranked against.
  const [view, setView] = useState(choices.players.length > 1 ? 'leaders' : 'charts');
  const { filter, duplicates } = stats;
  const openPlayerStats = () =>
    navigation.navigate('PlayerStats', { playerId: filter.playerId, season: filter.season });
  const careerButton = stats.player && <Button variant="hero" label="Game log and career" onPress={openPlayerStats} />;

  return (
    <StatsBody>
      <StatsHeader stats={stats} heroAction={careerButton}>
        <StatsFilters stats={stats} choices={choices} onChange={onChangeFilter} />
        <StatsExportButtons filter={filter} />
      </StatsHeader>
      <SegmentedTabs label="Stats view" options={VIEW_OPTIONS} value={view} onChange={setView} />
      {view === 'leaders' && <Leaders filter={filter} onChangeFilter={onChangeFilter} />}
      {view === 'sheet' && <StatSheet stats={stats} />}
      {view === 'games' && <GameLog stats={stats} />}
      {view === 'charts' && <ShotChartLink filter={filter} />}
      {view === 'charts' && <TrendCharts stats={stats} />}
      <DuplicateGamesLink duplicates={duplicates} />
    </StatsBody>
  );
}

export function StatsScreen() {
  const [requestedFilter, setRequestedFilter] = useState(null);
  const overviewQuery = useStatsOverview(requestedFilter);
  return (
    <ScreenFrame title="Stats">
      <QueryBoundary query={overviewQuery}>
        {({ stats, choices }) =>
          stats.entries.length === 0 ? (
            <NoStats />
          ) : (
            <StatsOverview stats={stats} choices={choices} onChangeFilter={setRequestedFilter} />
          )
        }
      </QueryBoundary>
    </ScreenFrame>
  );
}

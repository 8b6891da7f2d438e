import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { PlayerShareButton } from '../../components/reports/PlayerShareButton';
import { ShotChartLink } from '../../components/shots/ShotChartLink';
import { SeasonFilter } from '../../components/stats/StatsFilters';
import { StatsHeader } from '../../components/stats/StatsHeader';
import { StatsBody } from '../../components/stats/StatsLayout';
import { DuplicateGamesLink, UnappliedSessionsNotice } from '../../components/stats/StatsNotices';
import { CareerTables, GameLog } from '../../components/stats/StatsTables';
import { TrendCharts } from '../../components/stats/TrendCharts';
import { Button } from '../../components/ui/Button';
import { Columns } from '../../components/ui/Columns';
import { EmptyState } from '../../components/ui/EmptyState';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { useStats } from '../../hooks/queries/useStats';
import { formatFullName } from '../../models/player';
import { listSeasons, selectSeason } from '../../models/season/statsFilter';
import { toOptions } from '../../utils/collections';

const VIEW_OPTIONS = toOptions({ games: 'Game log', charts: 'Charts', career: 'Career' });

function NoPlayerStats({ player }) {
  const navigation = useNavigation();
  const openGameForm = () => navigation.navigate('GameForm', { mode: 'individual', playerId: player.id });
  return (
    <StatsBody>
      <UnappliedSessionsNotice playerId={player.id} />
      <EmptyState
        icon="stats"
        title={`No stats for ${formatFullName(player)} yet`}
        message="The game log and career start with the first game that has a score or stats."
      >
        {!player.deleted && <Button label="New Game" icon="add" onPress={openGameForm} />}
      </EmptyState>
    </StatsBody>
  );
}

/** `initialSeason` is null for all seasons, or undefined for the latest. */
function PlayerStats({ careerStats, initialSeason }) {
  const seasons = listSeasons(careerStats.entries);
  const [requestedSeason, setRequestedSeason] = useState(initialSeason === undefined ? seasons[0] : initialSeason);
  const [view, setView] = useState('games');
  const season = seasons.includes(requestedSeason) ? requestedSeason : null;
  const seasonStats = selectSeason(careerStats, season);

  return (
    <StatsBody>
      <StatsHeader stats={seasonStats}>
        <Columns>
          <SeasonFilter seasons={seasons} value={season} onChange={setRequestedSeason} />
          <PlayerShareButton playerId={careerStats.player.id} season={season} />
        </Columns>
      </StatsHeader>
      <SegmentedTabs label="Player stats view" options={VIEW_OPTIONS} value={view} onChange={setView} />
      {view === 'games' && <GameLog stats={seasonStats} />}
      {view === 'charts' && <ShotChartLink filter={seasonStats.filter} />}
      {view === 'charts' && <TrendCharts stats={seasonStats} />}
      {view === 'career' && <CareerTables stats={careerStats} />}
      <DuplicateGamesLink duplicates={careerStats.duplicates} />
    </StatsBody>
  );
}

export function PlayerStatsScreen({ navigation, route }) {
  const statsQuery = useStats({ playerId: route.params.playerId });
  return (
    <ScreenFrame title="Player stats" onBack={navigation.goBack}>
      <QueryBoundary query={statsQuery}>
        {(stats) =>
          stats.entries.length === 0 ? (
            <NoPlayerStats player={stats.player} />
          ) : (
            <PlayerStats careerStats={stats} initialSeason={route.params.season} />
          )
        }
      </QueryBoundary>
    </ScreenFrame>
  );
}

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useStats } from '../../hooks/queries/useStats';
import { listHeadlineFigures } from '../../models/season/headlineFigures';
import { formatCount } from '../../utils/text';
import { QueryBoundary } from '../layout/QueryBoundary';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { Panel } from '../ui/Panel';
import { Typography } from '../ui/Typography';
import { DuplicateGamesNotice } from './StatsNotices';

function CareerSummary({ stats }) {
  const navigation = useNavigation();
  if (stats.entries.length === 0) return <Panel title="Career" subtitle="Stats appear here after the first game." />;
  return (
    <Panel title="Career" subtitle={formatCount(stats.totals.gamesPlayed, 'game')}>
      <Columns minWidth={80}>
        {listHeadlineFigures(stats).map(({ label, value }) => (
          <View key={label} accessible role="group" aria-label={`${label}: ${value}`}>
            <Typography variant="figure">{value}</Typography>
            <Typography variant="small" color="muted">
              {label}
            </Typography>
          </View>
        ))}
      </Columns>
      <DuplicateGamesNotice duplicates={stats.duplicates} />
      <Button
        variant="tinted"
        icon="stats"
        label="Game log and career"
        onPress={() => navigation.navigate('PlayerStats', { playerId: stats.player.id })}
      />
    </Panel>
  );
}

export function PlayerStatsPanel({ playerId }) {
  const statsQuery = useStats({ playerId });
  return <QueryBoundary query={statsQuery}>{(stats) => <CareerSummary stats={stats} />}</QueryBoundary>;
}

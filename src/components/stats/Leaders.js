import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLeaders } from '../../hooks/queries/useStats';
import { toOptions } from '../../utils/collections';
import { QueryBoundary } from '../layout/QueryBoundary';
import { ChoiceChips } from '../ui/ChoiceChips';
import { EmptyState } from '../ui/EmptyState';
import { LeaderboardPanel } from './LeaderboardPanel';
import { PanelGrid } from './StatsLayout';

const RANKED_FIELD_OPTIONS = toOptions({ playerId: 'Players', teamId: 'Teams', season: 'Seasons' });

const EMPTY_MESSAGES = {
  playerId: 'Add players’ stats to a game to see who leads.',
  teamId: 'Choose a team in each game to compare teams.',
  season: 'Add a score or stats to a game to compare seasons.',
};

function Leaderboards({ rankedField, leaderboards, filter, onChangeFilter }) {
  const navigation = useNavigation();

  function openRow(rowKey) {
    if (rankedField === 'playerId') navigation.navigate('PlayerStats', { playerId: rowKey, season: filter.season });
    else onChangeFilter({ ...filter, [rankedField]: rowKey });
  }

  if (leaderboards.length === 0)
    return <EmptyState icon="award" title="No leaders yet" message={EMPTY_MESSAGES[rankedField]} />;
  return (
    <PanelGrid minWidth={300}>
      {leaderboards.map((leaderboard) => (
        <LeaderboardPanel
          key={leaderboard.key}
          leaderboard={leaderboard}
          selectedKey={filter[rankedField]}
          onOpenRow={openRow}
        />
      ))}
    </PanelGrid>
  );
}

export function Leaders({ filter, onChangeFilter }) {
  const [rankedField, setRankedField] = useState('playerId');
  const leadersQuery = useLeaders(filter, rankedField);
  return (
    <>
      <ChoiceChips label="Rank" options={RANKED_FIELD_OPTIONS} value={rankedField} onChange={setRankedField} />
      <QueryBoundary query={leadersQuery}>
        {(leaders) => <Leaderboards {...leaders} filter={filter} onChangeFilter={onChangeFilter} />}
      </QueryBoundary>
    </>
  );
}

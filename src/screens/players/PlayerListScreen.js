import { useState } from 'react';
import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { RecordList } from '../../components/layout/RecordList';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { SplitLayout } from '../../components/layout/SplitLayout';
import { PlayerListCard } from '../../components/players/PlayerListCard';
import { PlayerListHero } from '../../components/players/PlayerListHero';
import { EmptyState } from '../../components/ui/EmptyState';
import { SearchField } from '../../components/ui/SearchField';
import { usePlayers } from '../../hooks/queries/usePlayers';
import { useListSelection } from '../../hooks/useListSelection';
import { getPlayerSearchText } from '../../models/player';
import { filterBySearch } from '../../utils/text';
import { PlayerDetail } from './PlayerDetailScreen';

const NO_PLAYERS = {
  icon: 'player',
  title: 'No players yet',
  message: 'Add the athlete you follow, or import your whole roster.',
};
const NO_MATCHES = { icon: 'search', title: 'No players match', message: 'Try a name, a number or a position.' };
const PLACEHOLDER = { icon: 'player', title: 'A player’s profile appears here' };

export function PlayerListScreen({ navigation }) {
  const playersQuery = usePlayers();
  const [searchText, setSearchText] = useState('');
  const matches = filterBySearch(playersQuery.data ?? [], searchText, getPlayerSearchText);
  const { selectedId, openItem } = useListSelection({
    items: matches,
    routeName: 'PlayerDetail',
    paramName: 'playerId',
  });

  const renderHeader = (players) => (
    <>
      <PlayerListHero players={players} />
      {players.length > 0 && (
        <SearchField
          label="Search players"
          placeholder="Name, number or position"
          value={searchText}
          onChange={setSearchText}
        />
      )}
    </>
  );
  return (
    <SplitLayout
      detail={selectedId && <PlayerDetail key={selectedId} playerId={selectedId} />}
      placeholder={PLACEHOLDER}
    >
      <ScreenFrame title="Players" onBack={navigation.goBack}>
        <QueryBoundary query={playersQuery}>
          {(players) => (
            <RecordList
              items={matches}
              header={renderHeader(players)}
              emptyState={<EmptyState {...(players.length === 0 ? NO_PLAYERS : NO_MATCHES)} />}
              renderItem={(player) => (
                <PlayerListCard
                  player={player}
                  isSelected={player.id === selectedId}
                  onPress={() => openItem(player.id)}
                />
              )}
            />
          )}
        </QueryBoundary>
      </ScreenFrame>
    </SplitLayout>
  );
}

import { SearchableListLayout } from '../../components/layout/SearchableListLayout';
import { PlayerListCard } from '../../components/players/PlayerListCard';
import { PlayerListHero } from '../../components/players/PlayerListHero';
import { usePlayers } from '../../hooks/queries/usePlayers';
import { getPlayerSearchText } from '../../models/player';
import { PlayerDetail } from './PlayerDetailScreen';

const NO_PLAYERS = {
  icon: 'player',
  title: 'No players yet',
  message: 'Add the athlete you follow, or import your whole roster.',
};
const SEARCH = {
  label: 'Search players',
  placeholder: 'Name, number or position',
  getText: getPlayerSearchText,
  emptyState: { icon: 'search', title: 'No players match', message: 'Try a name, a number or a position.' },
};
const DETAIL = {
  Component: PlayerDetail,
  routeName: 'PlayerDetail',
  paramName: 'playerId',
  placeholder: { icon: 'player', title: 'A player’s profile appears here' },
};

export function PlayerListScreen({ navigation }) {
  const playersQuery = usePlayers();
  return (
    <SearchableListLayout
      title="Players"
      onBack={navigation.goBack}
      query={playersQuery}
      search={SEARCH}
      detail={DETAIL}
      emptyState={NO_PLAYERS}
      renderHeader={(players) => <PlayerListHero players={players} />}
      renderCard={(player, cardProps) => <PlayerListCard player={player} {...cardProps} />}
    />
  );
}

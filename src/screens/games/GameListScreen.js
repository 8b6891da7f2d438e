import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { GameListCard } from '../../components/games/GameListCard';
import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { RecordList } from '../../components/layout/RecordList';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { SplitLayout } from '../../components/layout/SplitLayout';
import { ResumeLiveNotice } from '../../components/live/ResumeLiveNotice';
import { EmptyState } from '../../components/ui/EmptyState';
import { SearchField } from '../../components/ui/SearchField';
import { useGameList } from '../../hooks/queries/useGames';
import { useOpenSessions } from '../../hooks/queries/useLiveSessions';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useListSelection } from '../../hooks/useListSelection';
import { searchGames } from '../../models/gameList';
import { formatFullName } from '../../models/player';
import { GameDetail } from './GameDetailScreen';
import { GameListHero } from './GameListHero';

const MODE_CONTENT = {
  individual: { title: 'Game', icon: 'player', advice: 'Log one player’s stats after the game, or score it live.' },
  coach: { title: 'Coach', icon: 'coach', advice: 'You can add your team and paste its roster as you go.' },
};
const NO_GAMES_TITLE = 'No games yet – add your first game.';
const NO_MATCHES = { icon: 'search', title: 'No games match', message: 'Try an opponent, a player or a venue.' };
const PLACEHOLDER = { icon: 'table', title: 'A game’s box score appears here' };

function getPlayerName(game, playersById) {
  const player = game.mode === 'individual' && playersById[game.playerIds[0]];
  return player ? formatFullName(player) : undefined;
}

function GameList({ mode }) {
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const today = useCurrentDate();
  const listQuery = useGameList(mode);
  // Outside the QueryBoundary: unreadable sessions must not block the list.
  const openSessions = useOpenSessions().data ?? [];
  const [searchText, setSearchText] = useState('');

  const matches = listQuery.data && searchGames(listQuery.data.games, listQuery.data.playersById, searchText);
  const { selectedId, openItem } = useListSelection({ items: matches, routeName: 'GameDetail', paramName: 'gameId' });
  const { title, icon, advice } = MODE_CONTENT[mode];

  function openGame(game) {
    if (game.status === 'draft' && !isWideLayout) navigation.navigate('GameForm', { gameId: game.id });
    else openItem(game.id);
  }

  return (
    <SplitLayout detail={selectedId && <GameDetail key={selectedId} gameId={selectedId} />} placeholder={PLACEHOLDER}>
      <ScreenFrame title={title}>
        <QueryBoundary query={listQuery}>
          {(gameList) => (
            <RecordList
              items={matches}
              header={
                <>
                  <GameListHero mode={mode} gameList={gameList} today={today} />
                  <ResumeLiveNotice />
                  {gameList.games.length > 0 && (
                    <SearchField
                      label="Search games"
                      placeholder="Opponent, player or venue"
                      value={searchText}
                      onChange={setSearchText}
                    />
                  )}
                </>
              }
              emptyState={
                <EmptyState
                  {...(gameList.games.length > 0 ? NO_MATCHES : { icon, title: NO_GAMES_TITLE, message: advice })}
                />
              }
              renderItem={(game) => (
                <GameListCard
                  game={game}
                  description={getPlayerName(game, gameList.playersById)}
                  session={openSessions.find((entry) => entry.game.id === game.id)?.session}
                  today={today}
                  isSelected={game.id === selectedId}
                  onPress={() => openGame(game)}
                />
              )}
            />
          )}
        </QueryBoundary>
      </ScreenFrame>
    </SplitLayout>
  );
}

export const IndividualGameListScreen = () => <GameList mode="individual" />;

export const CoachGameListScreen = () => <GameList mode="coach" />;

import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { useGameFormSource } from '../../hooks/queries/useGames';
import { GameForm } from './form/GameForm';

function getTitle({ gameId, isLiveGame }, source) {
  if (gameId) return source?.values.status === 'draft' ? 'Draft Game' : 'Edit Game';
  return isLiveGame ? 'New Live Game' : 'New Game';
}

/** Takes the params of getGameFormSource, plus `isLiveGame` and the `section` to open first. */
export function GameFormScreen({ navigation, route }) {
  const { isLiveGame = false, section, ...sourceParams } = route.params;
  // Live setup sends a saved game here only to choose its players.
  const initialSection = section ?? (isLiveGame && sourceParams.gameId ? 'players' : 'details');
  const sourceQuery = useGameFormSource(sourceParams);
  return (
    <ScreenFrame title={getTitle(route.params, sourceQuery.data)} onBack={navigation.goBack}>
      <QueryBoundary query={sourceQuery} missingTitle="This game no longer exists">
        {(source) => <GameForm source={source} isLiveGame={isLiveGame} initialSection={initialSection} />}
      </QueryBoundary>
    </ScreenFrame>
  );
}

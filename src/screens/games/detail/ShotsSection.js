import { QueryBoundary } from '../../../components/layout/QueryBoundary';
import { GameShotChart } from '../../../components/shots/GameShotChart';
import { ShotChartLink } from '../../../components/shots/ShotChartLink';
import { useGameShots } from '../../../hooks/queries/useShots';

export function ShotsSection({ game }) {
  const playerId = game.mode === 'individual' ? game.playerIds[0] : null;
  return (
    <>
      <QueryBoundary query={useGameShots(game.id)}>
        {(shotsBySide) => <GameShotChart shotsBySide={shotsBySide} />}
      </QueryBoundary>
      <ShotChartLink filter={{ season: game.season, teamId: game.teamId, playerId }} />
    </>
  );
}

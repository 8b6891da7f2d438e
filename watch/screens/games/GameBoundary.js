import { RoundQueryBoundary } from '../../components/RoundQueryBoundary';
import { useGameWithSessions } from '../../hooks/useScorebook';

/** Renders `children(detail)` with the result of getGameWithSessions. */
export function GameBoundary({ gameId, children }) {
  return (
    <RoundQueryBoundary query={useGameWithSessions(gameId)} missingMessage="This game no longer exists.">
      {children}
    </RoundQueryBoundary>
  );
}

import { useLayoutEffect, useState } from 'react';
import { useGameList } from '../../hooks/queries/useGames';
import { useOpenSessions } from '../../hooks/queries/useLiveSessions';
import { useAppearance } from '../../hooks/queries/useSetting';
import { useAppFonts } from '../../hooks/useAppFonts';

function StartupQueries({ onSettled }) {
  const queries = [useAppearance(), useGameList('individual'), useOpenSessions()];
  const isSettled = useAppFonts() && !queries.some((query) => query.isPending);
  useLayoutEffect(() => {
    if (isSettled) onSettled();
  }, [isSettled, onSettled]);
  return null;
}

/**
 * Loads everything that the first screen shows, in parallel, so that it renders once and nothing on it shifts. Put no
 * native view above it: the first one hides the splash screen.
 */
export function StartupLoader({ children }) {
  const [isReady, setIsReady] = useState(false);
  return isReady ? children : <StartupQueries onSettled={() => setIsReady(true)} />;
}

import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { useServiceContext } from '../../context/ServiceContext';
import { useApplySource } from '../../hooks/live/useLiveQueries';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { LIVE_ROUTES } from '../../navigation/routes/liveRoutes';
import { applySession } from '../../services/live/liveApplyService';
import { endGame } from '../../services/live/liveClockService';
import { ApplyPreview } from './apply/ApplyPreview';

/** Removes the live screens from the stack, and leaves the game's detail on top. */
function showGameDetail(navigation, gameId) {
  const state = navigation.getState();
  const routes = state.routes.filter((route) => !(route.name in LIVE_ROUTES));
  const topRoute = routes.at(-1);
  if (topRoute.name !== 'GameDetail' || topRoute.params.gameId !== gameId)
    routes.push({ name: 'GameDetail', params: { gameId } });
  navigation.reset({ ...state, routes, index: routes.length - 1 });
}

export function LiveApplyScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const context = useServiceContext();
  const sourceQuery = useApplySource(sessionId);

  const [confirmApply, isApplying] = useAsyncAction(async (source, choices) => {
    await applySession(context, sessionId, { ...choices, previewedAtMs: source.previewedAtMs });
    if (navigation.isFocused()) showGameDetail(navigation, source.game.id);
  });
  const [finishGame] = useAsyncAction(async () => {
    await endGame(context, sessionId);
    await sourceQuery.refetch();
  });

  return (
    <ScreenFrame title="Apply to match stats" onBack={navigation.goBack}>
      <QueryBoundary query={sourceQuery}>
        {(source) => (
          <ApplyPreview
            key={source.session.state}
            source={source}
            isApplying={isApplying}
            onApply={(choices) => confirmApply(source, choices)}
            onEndGame={finishGame}
          />
        )}
      </QueryBoundary>
    </ScreenFrame>
  );
}

import { useEffect } from 'react';
import { useDialogs } from '../../../src/context/DialogContext';
import { useServiceContext } from '../../../src/context/ServiceContext';
import { useStoreQuery } from '../../../src/hooks/queries/useStoreQuery';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { formatScore } from '../../../src/models/game';
import { buildApplyPlan } from '../../../src/models/live/applyPlan';
import { isApplied } from '../../../src/models/live/liveSession';
import { formatPlayerLabel } from '../../../src/models/player';
import { applySession, getApplySource } from '../../../src/services/live/liveApplyService';
import { ListMessage } from '../../components/ListText';
import { Pill, TogglePill } from '../../components/Pill';
import { RoundList } from '../../components/RoundList';
import { RoundQueryBoundary } from '../../components/RoundQueryBoundary';
import { resetStack } from '../../navigation/resetStack';
import { ApplyLinePreview } from './ApplyLinePreview';
import { LiveBoundary } from './LiveBoundary';

function ApplyPreview({ source, playersById, choices, navigation }) {
  const { game, session } = source;
  const context = useServiceContext();
  const { requestConfirmation } = useDialogs();
  const plan = buildApplyPlan(source, choices);
  const changeChoices = (changes) => navigation.setParams({ choices: { ...choices, ...changes } });
  const scoreOutcome = plan.replaceScore ? `becomes ${formatScore(plan.liveScore)}` : `stays ${formatScore(game)}`;

  const [confirmApply] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Apply stats?',
      message: `The score ${scoreOutcome}, and the timeline is locked.`,
      confirmLabel: 'Apply',
    });
    if (isConfirmed) await applySession(context, session.id, choices);
  });

  const renderLine = (line) => (
    <ApplyLinePreview
      key={line.result.id}
      line={line}
      label={formatPlayerLabel(playersById[line.playerId])}
      choices={choices}
      onChange={changeChoices}
    />
  );

  return (
    <RoundList title="Review" onBack={navigation.goBack}>
      <TogglePill
        label={`Set score ${formatScore(plan.liveScore)}`}
        detail={`Saved as ${formatScore(game)}`}
        isChecked={plan.replaceScore}
        onChange={(replaceScore) => changeChoices({ replaceScore })}
      />
      <ListMessage>Saved + live = result</ListMessage>
      {plan.lines.map(renderLine)}
      <Pill label="Apply" icon="apply" variant="primary" onPress={confirmApply} />
    </RoundList>
  );
}

// Navigating from the session's state also covers an app that closed between the save and the navigation.
function SummaryRedirect({ gameId, navigation }) {
  useEffect(() => {
    resetStack(navigation, 'GameSummary', { gameId });
  }, [navigation, gameId]);
  return null;
}

export function LiveApplyScreen({ navigation, route }) {
  const { gameId, sessionId, choices = {} } = route.params;
  const sourceQuery = useStoreQuery('applySource', getApplySource, sessionId);
  return (
    <LiveBoundary>
      {({ playersById }) => (
        <RoundQueryBoundary query={sourceQuery}>
          {(source) =>
            isApplied(source.session) ? (
              <SummaryRedirect gameId={gameId} navigation={navigation} />
            ) : (
              <ApplyPreview source={source} playersById={playersById} choices={choices} navigation={navigation} />
            )
          }
        </RoundQueryBoundary>
      )}
    </LiveBoundary>
  );
}

import { useState } from 'react';
import { View } from 'react-native';
import { ScreenFooter } from '../../../components/layout/ScreenFrame';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Button } from '../../../components/ui/Button';
import { FieldMessage } from '../../../components/ui/Field';
import { HeroCard } from '../../../components/ui/HeroCard';
import { Notice } from '../../../components/ui/Notice';
import { Panel } from '../../../components/ui/Panel';
import { CheckboxRow, SwitchRow } from '../../../components/ui/ToggleRows';
import { Typography } from '../../../components/ui/Typography';
import { formatScore, getOpponentLabel, sortLinesByJersey } from '../../../models/game';
import { formatGameTime, isOvertimePeriod } from '../../../models/gameFormat';
import { buildApplyPlan, listChangedFigures } from '../../../models/live/applyPlan';
import { formatPlayerLabel } from '../../../models/player';
import { hasAnyCounter } from '../../../models/statLine';
import { toggleItem } from '../../../utils/collections';
import { LineDiff } from './LineDiff';

function AbsencePanel({ lines, playersById, onToggle }) {
  if (lines.length === 0) return null;
  return (
    <Panel
      title="Did not play"
      subtitle="These players have no stats. Check those who did not play, so that it is not counted as a game for them."
    >
      <View>
        {lines.map(({ playerId, result }) => (
          <CheckboxRow
            key={playerId}
            label={formatPlayerLabel(playersById[playerId])}
            value={result.didNotPlay}
            onChange={() => onToggle(playerId)}
          />
        ))}
      </View>
    </Panel>
  );
}

function UnfinishedGameNotice({ session, hasGoalkeeper, onEndGame }) {
  if (session.state === 'ended') return null;
  const gameTime = formatGameTime(session, { period: session.currentPeriod, clockSec: session.elapsedSec });
  const consequence = hasGoalkeeper ? `, so time in goal counts only up to ${gameTime}` : '';
  return (
    <Notice message={`The game has not ended${consequence}. You can continue scoring after applying.`}>
      <Button variant="secondary" icon="endGame" label="It was played to the end" onPress={onEndGame} />
    </Notice>
  );
}

export function ApplyPreview({ source, isApplying, onApply, onEndGame }) {
  const { game, session, playersById } = source;
  const [choices, setChoices] = useState({ secondsInGoal: {}, didNotPlayIds: [] });
  const updateChoices = (fields) => setChoices({ ...choices, ...fields });

  const plan = buildApplyPlan(source, choices);
  const lines = sortLinesByJersey(plan.lines, playersById);
  const emptyLines = [...sortLinesByJersey(plan.untrackedLines, playersById), ...lines.filter((line) => line.isEmpty)];
  const invalidLine = lines.find((line) => line.errors.length > 0);
  const hasSavedValues = lines.flatMap(listChangedFigures).some((figure) => figure.hasSavedValue);
  const badges = [isOvertimePeriod(session, session.currentPeriod) && { label: 'Overtime', tone: 'warning' }];

  return (
    <>
      <ScrollBody>
        <HeroCard
          eyebrow={`Live score vs ${getOpponentLabel(game)}`}
          title={formatScore(plan.liveScore)}
          titleVariant="score"
          badges={badges}
        />
        <UnfinishedGameNotice
          session={session}
          hasGoalkeeper={lines.some((line) => line.isGoalkeeper)}
          onEndGame={onEndGame}
        />
        {hasSavedValues && (
          <Notice
            tone="warning"
            message="Some of these stats already have a saved figure. Live totals are added to them, so check that nothing counts twice."
          />
        )}
        <Panel isCompact>
          <SwitchRow
            label={`Set the game’s score to ${formatScore(plan.liveScore)}`}
            description={`Replaces the saved score of ${formatScore(game)}.`}
            value={plan.replaceScore}
            onChange={(replaceScore) => updateChoices({ replaceScore })}
          />
        </Panel>
        <Typography variant="eyebrow" color="muted">
          Saved + live = result
        </Typography>
        {lines
          .filter((line) => line.isGoalkeeper || hasAnyCounter(line.live))
          .map((line) => (
            <LineDiff
              key={line.result.id}
              line={line}
              playerLabel={formatPlayerLabel(playersById[line.playerId])}
              onChangeSecondsInGoal={(seconds) =>
                updateChoices({ secondsInGoal: { ...choices.secondsInGoal, [line.playerId]: seconds } })
              }
            />
          ))}
        <AbsencePanel
          lines={emptyLines.filter((line) => !line.saved.didNotPlay)}
          playersById={playersById}
          onToggle={(playerId) => updateChoices({ didNotPlayIds: toggleItem(choices.didNotPlayIds, playerId) })}
        />
      </ScrollBody>
      <ScreenFooter>
        {invalidLine && (
          <FieldMessage error={`${formatPlayerLabel(playersById[invalidLine.playerId])}: ${invalidLine.errors[0]}`} />
        )}
        <Button
          label="Confirm and apply"
          icon="apply"
          disabled={Boolean(invalidLine)}
          isBusy={isApplying}
          onPress={() => onApply(choices)}
        />
      </ScreenFooter>
    </>
  );
}

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEventEditor } from '../../../hooks/live/useEventEditor';
import { useLiveLocks } from '../../../hooks/live/useLiveLocks';
import { useScoringPad } from '../../../hooks/live/useScoringPad';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { getOpponentLabel } from '../../../models/game';
import { describeActionBriefly } from '../../../models/live/actionText';
import { getPrompt } from '../../../models/live/gamePhase';
import { TEAM_LINE_KEY } from '../../../models/statLine';
import { getTeamLabel } from '../../../models/team';
import { SPACING } from '../../../styles/tokens';
import { GoalRow } from './GoalRow';
import { HistoryBar } from './HistoryBar';
import { LocationPrompt } from './LocationPrompt';
import { PenaltyTimers } from './PenaltyTimers';
import { MAX_PLAYER_PAD_COUNT, PlayerPadsLayout } from './PlayerPadsLayout';
import { RosterLayout } from './RosterLayout';
import { Scoreboard } from './Scoreboard';
import { SidePane } from './SidePane';
import { StatusStrip } from './StatusStrip';
import { TimelineDrawer } from './TimelineDrawer';
import { useGameControls } from './useGameControls';

export function ScoringView({ liveState, participants }) {
  const { session, score, goalkeeperId, penaltySchedule, undoTarget, redoTarget } = liveState;
  const { game, team, players, playersById } = participants;
  const isWideLayout = useIsWideLayout();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const { padState, padHandlers } = useScoringPad(liveState, participants);
  const { onStep, ...scoreboardHandlers } = useGameControls(liveState, participants, padHandlers);
  const editEvent = useEventEditor(session, participants);
  useLiveLocks();

  const hasDock = players.length > MAX_PLAYER_PAD_COUNT;
  const PadLayout = hasDock ? RosterLayout : PlayerPadsLayout;
  const prompt = getPrompt(liveState);
  const isGameOver = session.state === 'ended';
  const shotToLocate = padState.followUp?.type === 'location' ? padState.followUp.action : null;

  async function handlePressAction(action) {
    padHandlers.onCancelFollowUp();
    // During play, a correction returns straight to the pad.
    if ((await editEvent(action)) && !isGameOver) setIsDrawerOpen(false);
  }

  const sessionViewProps = { liveState, participants, onPressAction: handlePressAction };
  return (
    <View style={styles.screen}>
      <View aria-hidden={isDrawerOpen} collapsable={false} style={styles.controls}>
        <Scoreboard
          session={session}
          score={score}
          teamLabel={getTeamLabel(team)}
          opponentLabel={getOpponentLabel(game)}
          {...scoreboardHandlers}
        />
        <StatusStrip step={prompt?.step} message={prompt?.message} onStep={onStep}>
          <PenaltyTimers session={session} penaltySchedule={penaltySchedule} playersById={playersById} />
        </StatusStrip>
        <GoalRow
          goalkeeper={playersById[goalkeeperId]}
          hasDock={hasDock}
          isTeamSelected={padState.selectedKey === TEAM_LINE_KEY}
          padHandlers={padHandlers}
        />
        <View style={styles.padArea}>
          <View aria-hidden={shotToLocate !== null} collapsable={false} style={styles.padArea}>
            <PadLayout
              liveState={liveState}
              participants={participants}
              padState={padState}
              padHandlers={padHandlers}
            />
          </View>
          {shotToLocate && (
            <LocationPrompt
              key={shotToLocate.id}
              discipline={session.discipline}
              action={shotToLocate}
              playersById={playersById}
              onPick={padHandlers.onPickLocation}
              onSkip={padHandlers.onSkipFollowUp}
            />
          )}
        </View>
        <HistoryBar
          undoText={undoTarget && describeActionBriefly(undoTarget, playersById)}
          redoText={redoTarget && describeActionBriefly(redoTarget, playersById)}
          onUndo={padHandlers.onUndo}
          onRedo={padHandlers.onRedo}
          onOpenTimeline={isWideLayout ? null : () => setIsDrawerOpen(true)}
        />
      </View>
      {isWideLayout && <SidePane {...sessionViewProps} />}
      {isDrawerOpen && <TimelineDrawer {...sessionViewProps} onClose={() => setIsDrawerOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  controls: { flex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  padArea: { flex: 1, gap: SPACING.xs },
});

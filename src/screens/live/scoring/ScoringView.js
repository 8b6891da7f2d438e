import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEventEditor } from '../../../hooks/live/useEventEditor';
import { useLiveLocks } from '../../../hooks/live/useLiveLocks';
import { useScoringPad } from '../../../hooks/live/useScoringPad';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { getOpponentLabel } from '../../../models/game';
import { getPrompt } from '../../../models/live/gamePhase';
import { TEAM_LINE_KEY } from '../../../models/statLine';
import { getTeamLabel } from '../../../models/team';
import { SPACING } from '../../../styles/tokens';
import { GoalRow } from './GoalRow';
import { HistoryBar } from './HistoryBar';
import { LiveStateContext } from './LiveStateContext';
import { LocationPrompt } from './LocationPrompt';
import { PenaltyTimers } from './PenaltyTimers';
import { MAX_PLAYER_PAD_COUNT, PlayerPadsLayout } from './PlayerPadsLayout';
import { RosterLayout } from './RosterLayout';
import { Scoreboard } from './Scoreboard';
import { SidePane } from './SidePane';
import { StatusStrip } from './StatusStrip';
import { TimelineDrawer } from './TimelineDrawer';
import { useGameControls } from './useGameControls';

const needsDock = (players) => players.length > MAX_PLAYER_PAD_COUNT;

function PadArea(layoutProps) {
  const { discipline, participants, padState, padHandlers } = layoutProps;
  const PadLayout = needsDock(participants.players) ? RosterLayout : PlayerPadsLayout;
  const shotToLocate = padState.followUp?.type === 'location' ? padState.followUp.action : null;
  return (
    <View style={styles.padArea}>
      <View aria-hidden={shotToLocate !== null} collapsable={false} style={styles.padArea}>
        <PadLayout {...layoutProps} />
      </View>
      {shotToLocate && (
        <LocationPrompt
          key={shotToLocate.id}
          discipline={discipline}
          action={shotToLocate}
          playersById={participants.playersById}
          onPick={padHandlers.onPickLocation}
          onSkip={padHandlers.onSkipFollowUp}
        />
      )}
    </View>
  );
}

export function ScoringView({ liveState, participants }) {
  const { session, score, goalkeeperId, redoTarget } = liveState;
  const { roles, discipline } = session;
  const { game, team, players, playersById } = participants;
  const isWideLayout = useIsWideLayout();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const { padState, padHandlers } = useScoringPad(liveState, participants);
  const { onBack, onToggleClock, onSetClock, onOpenMenu, onStep } = useGameControls(
    liveState,
    participants,
    padHandlers,
  );
  const editEvent = useEventEditor(session, participants);
  useLiveLocks();

  const prompt = getPrompt(liveState);
  const isGameOver = session.state === 'ended';

  async function handlePressAction(action) {
    padHandlers.onCancelFollowUp();
    // During play, a correction returns straight to the pad.
    if ((await editEvent(action)) && !isGameOver) setIsDrawerOpen(false);
  }

  const sessionViewProps = { liveState, participants, onPressAction: handlePressAction };
  return (
    <LiveStateContext value={liveState}>
      <View style={styles.screen}>
        <View aria-hidden={isDrawerOpen} collapsable={false} style={styles.controls}>
          <Scoreboard
            ourScore={score.ourScore}
            theirScore={score.theirScore}
            teamLabel={getTeamLabel(team)}
            opponentLabel={getOpponentLabel(game)}
            onBack={onBack}
            onToggleClock={onToggleClock}
            onSetClock={onSetClock}
            onOpenMenu={onOpenMenu}
          />
          <StatusStrip step={prompt?.step} message={prompt?.message} onStep={onStep}>
            <PenaltyTimers playersById={playersById} />
          </StatusStrip>
          <GoalRow
            goalkeeper={playersById[goalkeeperId]}
            hasDock={needsDock(players)}
            isTeamSelected={padState.selectedKey === TEAM_LINE_KEY}
            padHandlers={padHandlers}
          />
          <PadArea
            roles={roles}
            discipline={discipline}
            goalkeeperId={goalkeeperId}
            participants={participants}
            padState={padState}
            padHandlers={padHandlers}
          />
          <HistoryBar
            playersById={playersById}
            redoTarget={redoTarget}
            onUndo={padHandlers.onUndo}
            onRedo={padHandlers.onRedo}
            onOpenTimeline={isWideLayout ? null : () => setIsDrawerOpen(true)}
          />
        </View>
        {isWideLayout && <SidePane {...sessionViewProps} />}
        {isDrawerOpen && <TimelineDrawer {...sessionViewProps} onClose={() => setIsDrawerOpen(false)} />}
      </View>
    </LiveStateContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  controls: { flex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  padArea: { flex: 1, gap: SPACING.xs },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MultiTouchArea } from '../../../components/live/MultiTouchArea';
import { useLiveValue } from '../../../context/LiveStateContext';
import { useEventEditor } from '../../../hooks/live/useEventEditor';
import { useLiveLocks } from '../../../hooks/live/useLiveLocks';
import { useScoringPad } from '../../../hooks/live/useScoringPad';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { getOpponentLabel } from '../../../models/game';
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

export function ScoringView({ sessionId, participants }) {
  const { game, team, players, playersById } = participants;
  const roles = useLiveValue(({ session }) => session.roles);
  const discipline = useLiveValue(({ session }) => session.discipline);
  const isGameOver = useLiveValue(({ session }) => session.state === 'ended');
  const goalkeeperId = useLiveValue((liveState) => liveState.goalkeeperId);
  const isWideLayout = useIsWideLayout();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const { padState, padHandlers } = useScoringPad(sessionId, participants);
  const { onBack, onToggleClock, onSetClock, onOpenMenu, onStep } = useGameControls(
    sessionId,
    participants,
    padHandlers,
  );
  const editEvent = useEventEditor(sessionId, participants);
  useLiveLocks();

  async function handlePressAction(action) {
    padHandlers.onCancelFollowUp();
    // During play, a correction returns straight to the pad.
    if ((await editEvent(action)) && !isGameOver) setIsDrawerOpen(false);
  }

  const sessionViewProps = { participants, onPressAction: handlePressAction };
  return (
    <View style={styles.screen}>
      <View aria-hidden={isDrawerOpen} collapsable={false} style={styles.fill}>
        <MultiTouchArea style={styles.controls}>
          <Scoreboard
            teamLabel={getTeamLabel(team)}
            opponentLabel={getOpponentLabel(game)}
            onBack={onBack}
            onToggleClock={onToggleClock}
            onSetClock={onSetClock}
            onOpenMenu={onOpenMenu}
          />
          <StatusStrip onStep={onStep}>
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
            onUndo={padHandlers.onUndo}
            onRedo={padHandlers.onRedo}
            onOpenTimeline={isWideLayout ? null : () => setIsDrawerOpen(true)}
          />
        </MultiTouchArea>
      </View>
      {isWideLayout && <SidePane {...sessionViewProps} />}
      {isDrawerOpen && <TimelineDrawer {...sessionViewProps} onClose={() => setIsDrawerOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  controls: { flex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  padArea: { flex: 1, gap: SPACING.xs },
});

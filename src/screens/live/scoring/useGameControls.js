import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../../context/DialogContext';
import { useLiveStateGetter } from '../../../context/LiveStateContext';
import { useClockControls } from '../../../hooks/live/useClockControls';
import { useLateArrival } from '../../../hooks/live/useLateArrival';
import { useSessionCommand } from '../../../hooks/live/useSessionCommand';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { setShotTracking } from '../../../services/live/liveSessionService';
import { STEP_LABELS } from './StatusStrip';

/** Stable handlers for the scoreboard, its menu and the status strip. */
export function useGameControls(sessionId, { game, team }, { onPressButton, onCancelFollowUp }) {
  const getLiveState = useLiveStateGetter();
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const clock = useClockControls(sessionId);
  const addLateArrival = useLateArrival(sessionId, team);
  const runCommand = useSessionCommand(sessionId);
  const openApply = () => navigation.navigate('LiveApply', { sessionId });

  function toggleShotTracking() {
    onCancelFollowUp();
    runCommand(setShotTracking, !getLiveState().session.tracksShotLocations);
  }

  function openMenu() {
    const { session } = getLiveState();
    const trackingLabel = session.tracksShotLocations ? 'Stop tracking shot locations' : 'Track shot locations';
    const nextPeriodLabel = session.currentPeriod < session.periods ? STEP_LABELS.nextPeriod : STEP_LABELS.overtime;
    showMenu({
      title: 'Game menu',
      items: [
        { icon: 'clock', label: 'Set clock', onSelect: clock.openSetClock },
        { icon: 'next', label: nextPeriodLabel, onSelect: clock.startNextPeriod },
        { icon: 'pause', label: 'Our timeout', onSelect: () => onPressButton('timeout') },
        { icon: 'pause', label: 'Their timeout', onSelect: () => onPressButton('theirTimeout') },
        game.mode === 'coach' && { icon: 'addPlayer', label: 'Add a late arrival', onSelect: addLateArrival },
        { icon: 'shotChart', label: trackingLabel, onSelect: toggleShotTracking },
        session.state !== 'ended' && { icon: 'endGame', label: STEP_LABELS.endGame, onSelect: clock.finishGame },
        { icon: 'apply', label: STEP_LABELS.apply, onSelect: openApply },
      ],
    });
  }

  function runStep(step) {
    if (step === 'apply') openApply();
    else if (step === 'endGame') clock.finishAtDecidingGoal();
    else clock.startNextPeriod();
  }

  return {
    onBack: navigation.goBack,
    onToggleClock: useStableCallback(clock.toggleClock),
    onSetClock: useStableCallback(clock.openSetClock),
    onOpenMenu: useStableCallback(openMenu),
    onStep: useStableCallback(runStep),
  };
}

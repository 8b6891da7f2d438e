import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../src/context/DialogContext';
import { useSessionCommand } from '../../src/hooks/live/useSessionCommand';
import { formatPeriod, isOvertimePeriod } from '../../src/models/gameFormat';
import { findDecidingGoal } from '../../src/models/live/gamePhase';
import { advancePeriod, endGame, pauseClock, startClock } from '../../src/services/live/liveClockService';
import { useDialCommand } from './useDialCommand';

/** Returns the steps that move `liveGame` on, each as a menu item, `{ label, icon, onSelect }`. */
export function useGameFlow(liveGame) {
  const { session } = liveGame;
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const runCommand = useSessionCommand(session.id);
  const runAndShowDial = useDialCommand();

  function chooseEnding() {
    if (isOvertimePeriod(session, session.currentPeriod)) {
      runAndShowDial(endGame, { elapsedSec: findDecidingGoal(liveGame)?.clockSec });
      return;
    }
    const endEarly = () => runAndShowDial(endGame, { endedEarly: true });
    showMenu({
      title: 'End game',
      items: [
        { label: 'Full time', description: 'Every period counts', onSelect: () => runAndShowDial(endGame) },
        { label: 'Ended early', description: 'Stop at this time', onSelect: endEarly },
      ],
    });
  }

  function openApply() {
    // The preview's time in goal must not move on before the user confirms it.
    if (session.state === 'running') runCommand(pauseClock);
    navigation.navigate('LiveApply', { gameId: session.gameId, sessionId: session.id });
  }

  return {
    toggleClock:
      session.state === 'running'
        ? { label: 'Pause clock', icon: 'pause', onSelect: () => runCommand(pauseClock) }
        : { label: 'Start clock', icon: 'play', onSelect: () => runCommand(startClock) },
    nextPeriod: {
      label: `Go to ${formatPeriod(session, session.currentPeriod + 1)}`,
      icon: 'next',
      onSelect: () => runAndShowDial(advancePeriod),
    },
    endGame: { label: 'End game', icon: 'endGame', onSelect: chooseEnding },
    apply: { label: 'Apply to match stats', icon: 'apply', onSelect: openApply },
  };
}

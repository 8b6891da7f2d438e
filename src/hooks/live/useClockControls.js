import { GameTimeDialog } from '../../components/live/GameTimeDialog';
import { OvertimeDialog } from '../../components/live/OvertimeDialog';
import { useDialogs } from '../../context/DialogContext';
import { useLiveStateGetter } from '../../context/LiveStateContext';
import { useDevice } from '../../context/ServiceContext';
import {
  formatGameTime,
  formatPeriod,
  formatTimeLeft,
  getPeriodLengthSec,
  isOvertimePeriod,
} from '../../models/gameFormat';
import { getElapsedSec, isPeriodOver } from '../../models/live/gameClock';
import { findDecidingGoal } from '../../models/live/gamePhase';
import { isJoiningGame } from '../../models/live/liveSession';
import { advancePeriod, endGame, pauseClock, setClock, startClock } from '../../services/live/liveClockService';
import { useSessionCommand } from './useSessionCommand';

/** The question to ask before leaving a period part-way, since Undo does not restore the clock. Otherwise null. */
function getSkipPrompt(session, nowMs) {
  const elapsedSec = getElapsedSec(session, nowMs);
  if (elapsedSec === 0 || isPeriodOver(session, nowMs)) return null;
  const periodLabel = formatPeriod(session, session.currentPeriod);
  return {
    title: `End ${periodLabel} with ${formatTimeLeft(session, session.currentPeriod, elapsedSec)} left?`,
    message: 'The period counts in full, for time in goal and for penalties.',
    confirmLabel: `End ${periodLabel}`,
  };
}

export function useClockControls(sessionId) {
  const getLiveState = useLiveStateGetter();
  const device = useDevice();
  const runCommand = useSessionCommand(sessionId);
  const { showDialog, showMenu, requestConfirmation } = useDialogs();
  const getGameTime = (session) => ({
    period: session.currentPeriod,
    clockSec: getElapsedSec(session, device.getTime()),
  });

  async function openSetClock() {
    const { session } = getLiveState();
    const lastPeriod = Math.max(session.periods, session.currentPeriod) + 1;
    const time = await showDialog(GameTimeDialog, {
      title: 'Set clock',
      format: session,
      lastPeriod,
      initialTime: getGameTime(session),
      offersSessionStart: isJoiningGame(session),
    });
    if (time)
      runCommand(setClock, { period: time.period, elapsedSec: time.clockSec, isSessionStart: time.isSessionStart });
  }

  function toggleClock() {
    const { session } = getLiveState();
    if (isPeriodOver(session, device.getTime())) openSetClock();
    else runCommand(session.state === 'running' ? pauseClock : startClock);
  }

  async function startNextPeriod() {
    const { session } = getLiveState();
    const prompt = getSkipPrompt(session, device.getTime());
    if (prompt && !(await requestConfirmation(prompt))) return;
    const period = session.currentPeriod + 1;
    if (!isOvertimePeriod(session, period)) {
      runCommand(setClock, { period, elapsedSec: 0 });
      return;
    }
    const overtimeLengthMin = await showDialog(OvertimeDialog, {
      initialLengthMin: getPeriodLengthSec(session, period) / 60,
    });
    if (overtimeLengthMin) runCommand(advancePeriod, { overtimeLengthMin });
  }

  function finishGame() {
    const { session } = getLiveState();
    if (isOvertimePeriod(session, session.currentPeriod)) {
      runCommand(endGame);
      return;
    }
    showMenu({
      title: 'End game',
      message: 'This decides the goalkeepers’ time. You can still add and correct stats afterward.',
      items: [
        {
          icon: 'endGame',
          label: 'Played to the end',
          description: 'Every period counts in full',
          onSelect: () => runCommand(endGame),
        },
        {
          icon: 'clock',
          label: 'Ended early',
          description: `Time stops at ${formatGameTime(session, getGameTime(session))}`,
          onSelect: () => runCommand(endGame, { endedEarly: true }),
        },
      ],
    });
  }

  const finishAtDecidingGoal = () => runCommand(endGame, { elapsedSec: findDecidingGoal(getLiveState())?.clockSec });

  return { toggleClock, openSetClock, startNextPeriod, finishGame, finishAtDecidingGoal };
}

import { DurationDialog } from '../../components/live/DurationDialog';
import { EventDialog } from '../../components/live/EventDialog';
import { GameTimeDialog } from '../../components/live/GameTimeDialog';
import { PlayerChoiceDialog } from '../../components/live/PlayerChoiceDialog';
import { ShotLocationDialog } from '../../components/shots/ShotLocationDialog';
import { useDialogs } from '../../context/DialogContext';
import { useLiveStateGetter } from '../../context/LiveStateContext';
import { formatGameTime } from '../../models/gameFormat';
import { describeAction } from '../../models/live/actionText';
import { deleteAction, editAction } from '../../services/live/liveActionService';
import { joinParts } from '../../utils/text';
import { useStableCallback } from '../useStableCallback';
import { useSessionCommand } from './useSessionCommand';

/** Returns `editEvent(action)`, which runs the dialogs for a timeline row and resolves to whether anything changed. */
export function useEventEditor(sessionId, participants) {
  const { players, playersById } = participants;
  const { showDialog, requestConfirmation } = useDialogs();
  const getLiveState = useLiveStateGetter();
  const runCommand = useSessionCommand(sessionId);

  async function askAssister(action) {
    const teammates = players.filter((player) => player.id !== action.playerId);
    const choice = await showDialog(PlayerChoiceDialog, {
      title: 'Who assisted?',
      players: teammates,
      selectedId: action.assistPlayerId,
      noPlayerLabel: 'No assist',
    });
    return choice && { assistPlayerId: choice.playerId };
  }

  function askTime(action, session) {
    const lastPeriod = Math.max(session.periods, session.currentPeriod, action.period);
    return showDialog(GameTimeDialog, { title: 'Change time', format: session, lastPeriod, initialTime: action });
  }

  const askLength = (action) => showDialog(DurationDialog, { initialDurationSec: action.durationSec ?? 0 });

  const askLocation = (action, session) => showDialog(ShotLocationDialog, { discipline: session.discipline, action });

  async function confirmDeletion(action, session) {
    const { title, detail } = describeAction(action, playersById);
    const isConfirmed = await requestConfirmation({
      title: 'Delete this event?',
      message: `${joinParts(formatGameTime(session, action), title, detail)}. It leaves the totals, and Undo does not bring it back.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) runCommand(deleteAction, action.id);
    return isConfirmed;
  }

  return useStableCallback(async (action) => {
    const { session } = getLiveState();
    const choice = await showDialog(EventDialog, { action, format: session, participants });
    if (!choice) return false;
    if (choice.step === 'delete') return confirmDeletion(action, session);

    const questionsByStep = { assister: askAssister, time: askTime, length: askLength, location: askLocation };
    const changes = choice.step ? await questionsByStep[choice.step](action, session) : { playerId: choice.playerId };
    if (changes) runCommand(editAction, { id: action.id, ...changes });
    return Boolean(changes);
  });
}

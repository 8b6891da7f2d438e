import { DurationDialog } from '../../components/live/DurationDialog';
import { EventDialog } from '../../components/live/EventDialog';
import { GameTimeDialog } from '../../components/live/GameTimeDialog';
import { PlayerChoiceDialog } from '../../components/live/PlayerChoiceDialog';
import { ShotLocationDialog } from '../../components/shots/ShotLocationDialog';
import { useDialogs } from '../../context/DialogContext';
import { formatGameTime } from '../../models/gameFormat';
import { describeAction } from '../../models/live/actionText';
import { deleteAction, editAction } from '../../services/live/liveActionService';
import { joinParts } from '../../utils/text';
import { useStableCallback } from '../useStableCallback';
import { useSessionCommand } from './useSessionCommand';

/** Returns `editEvent(action)`, which runs the dialogs for a timeline row and resolves to whether anything changed. */
export function useEventEditor(session, participants) {
  const { players, playersById } = participants;
  const { showDialog, requestConfirmation } = useDialogs();
  const runCommand = useSessionCommand(session.id);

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

  function askTime(action) {
    const lastPeriod = Math.max(session.periods, session.currentPeriod, action.period);
    return showDialog(GameTimeDialog, { title: 'Change time', format: session, lastPeriod, initialTime: action });
  }

  const askLength = (action) => showDialog(DurationDialog, { initialDurationSec: action.durationSec ?? 0 });

  const askLocation = (action) => showDialog(ShotLocationDialog, { discipline: session.discipline, action });

  async function confirmDeletion(action) {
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
    const choice = await showDialog(EventDialog, { action, format: session, participants });
    if (!choice) return false;
    if (choice.step === 'delete') return confirmDeletion(action);

    const questionsByStep = { assister: askAssister, time: askTime, length: askLength, location: askLocation };
    const changes = choice.step ? await questionsByStep[choice.step](action) : { playerId: choice.playerId };
    if (changes) runCommand(editAction, { id: action.id, ...changes });
    return Boolean(changes);
  });
}

import { useDevice } from '../../context/ServiceContext';
import { PAD_BUTTONS } from '../../models/live/actionPads';
import { LIVE_ACTIONS } from '../../models/live/liveActionTypes';
import { isInfraction } from '../../models/live/penalties';
import { TEAM_LINE_KEY } from '../../models/statLine';
import { editAction, recordAction, redoAction, undoAction } from '../../services/live/liveActionService';
import { useStableCallback } from '../useStableCallback';
import { usePadDialogs } from './usePadDialogs';
import { usePadState } from './usePadState';
import { useSessionCommand } from './useSessionCommand';

/** Turns taps on cards and buttons into live actions. The handlers are stable, so a tap re-renders no button. */
export function useScoringPad(liveState, participants) {
  const device = useDevice();
  const runCommand = useSessionCommand(liveState.session.id);
  const { padState, getPadState, updatePadState } = usePadState();
  const { askGoalkeeper, askInfraction, askButtonKey } = usePadDialogs(liveState, participants);

  function recordButton(buttonKey, playerId, fields) {
    const { action, side } = PAD_BUTTONS[buttonKey];
    const values = { id: device.createId(), action, playerId, side, ...fields };
    if (getPadState().isFreePosition && LIVE_ACTIONS[action].freePositionCounters) {
      values.freePosition = true;
      updatePadState({ isFreePosition: false });
    }
    runCommand(recordAction, values);
    updatePadState({
      followUp: buttonKey === 'assistedGoal' ? { type: 'assist', actionId: values.id, playerId } : null,
    });
  }

  async function changeGoalkeeper({ allowsEmptyNet }) {
    const choice = await askGoalkeeper({ allowsEmptyNet });
    if (choice && choice.playerId !== liveState.goalkeeperId) recordButton('inGoal', choice.playerId);
    return choice;
  }

  async function pressButton(buttonKey, playerId = null, visibleKeys = []) {
    if (buttonKey === 'freePosition') {
      device.haptics.playImpact();
      updatePadState({ isFreePosition: !getPadState().isFreePosition });
    } else if (buttonKey === 'more') {
      const chosenKey = await askButtonKey(playerId, visibleKeys);
      if (chosenKey) await pressButton(chosenKey, playerId);
    } else if (isInfraction(PAD_BUTTONS[buttonKey])) {
      const fields = await askInfraction(buttonKey, playerId);
      if (fields) recordButton(buttonKey, playerId, fields);
    } else if (buttonKey === 'save' && !liveState.goalkeeperId) {
      if (await changeGoalkeeper({ allowsEmptyNet: false })) recordButton('save', null);
    } else {
      recordButton(buttonKey, playerId);
    }
  }

  function pressSelected(buttonKey, visibleKeys) {
    const { selectedKey } = getPadState();
    return pressButton(buttonKey, selectedKey === TEAM_LINE_KEY ? null : selectedKey, visibleKeys);
  }

  function pressCard(lineKey) {
    const { followUp } = getPadState();
    if (followUp?.type === 'assist' && lineKey !== followUp.playerId && lineKey !== TEAM_LINE_KEY) {
      runCommand(editAction, { id: followUp.actionId, assistPlayerId: lineKey });
      updatePadState({ followUp: null });
    } else {
      updatePadState({ selectedKey: lineKey, followUp: null });
    }
  }

  const cancelFollowUp = () => updatePadState({ followUp: null });

  function stepHistory(liveService) {
    cancelFollowUp();
    runCommand(liveService);
  }

  const padHandlers = {
    onPressButton: useStableCallback(pressButton),
    onPressSelected: useStableCallback(pressSelected),
    onPressCard: useStableCallback(pressCard),
    onChangeGoalkeeper: useStableCallback(() => changeGoalkeeper({ allowsEmptyNet: true })),
    onCancelFollowUp: useStableCallback(cancelFollowUp),
    onUndo: useStableCallback(() => stepHistory(undoAction)),
    onRedo: useStableCallback(() => stepHistory(redoAction)),
  };
  return { padState, padHandlers };
}

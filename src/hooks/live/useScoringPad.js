import { useLiveStateGetter } from '../../context/LiveStateContext';
import { useDevice } from '../../context/ServiceContext';
import { PAD_BUTTONS } from '../../models/live/actionPads';
import { LIVE_ACTIONS } from '../../models/live/liveActionTypes';
import { isInfraction } from '../../models/live/penalties';
import { isShot } from '../../models/shots/shots';
import { TEAM_LINE_KEY } from '../../models/statLine';
import { editAction, recordAction, redoAction, undoAction } from '../../services/live/liveActionService';
import { useStableCallback } from '../useStableCallback';
import { usePadDialogs } from './usePadDialogs';
import { usePadState } from './usePadState';
import { useSessionCommand } from './useSessionCommand';

const getLocationFollowUp = ({ session }, action) =>
  session.tracksShotLocations && isShot(action) ? { type: 'location', action } : null;

/** Turns taps on cards and buttons into live actions. The handlers are stable, so a tap re-renders no button. */
export function useScoringPad(sessionId, participants) {
  const getLiveState = useLiveStateGetter();
  const device = useDevice();
  const runCommand = useSessionCommand(sessionId);
  const { padState, getPadState, updatePadState } = usePadState();
  const { askGoalkeeper, askInfraction, askButtonKey } = usePadDialogs(participants);

  function recordButton(buttonKey, playerId, fields) {
    const { action, side } = PAD_BUTTONS[buttonKey];
    const values = { id: device.createId(), action, playerId, side, ...fields };
    if (getPadState().isFreePosition && LIVE_ACTIONS[action].freePositionCounters) {
      values.freePosition = true;
      updatePadState({ isFreePosition: false });
    }
    runCommand(recordAction, values);
    updatePadState({
      followUp:
        buttonKey === 'assistedGoal' ? { type: 'assist', action: values } : getLocationFollowUp(getLiveState(), values),
    });
  }

  async function changeGoalkeeper({ allowsEmptyNet }) {
    const choice = await askGoalkeeper({ allowsEmptyNet });
    if (choice && choice.playerId !== getLiveState().goalkeeperId) recordButton('inGoal', choice.playerId);
    return choice;
  }

  async function runButton(buttonKey, playerId) {
    if (buttonKey === 'freePosition') {
      device.haptics.playImpact();
      updatePadState({ isFreePosition: !getPadState().isFreePosition });
    } else if (isInfraction(PAD_BUTTONS[buttonKey])) {
      const fields = await askInfraction(buttonKey, playerId);
      if (fields) recordButton(buttonKey, playerId, fields);
    } else if (buttonKey === 'save' && !getLiveState().goalkeeperId) {
      if (await changeGoalkeeper({ allowsEmptyNet: false })) recordButton('save', null);
    } else {
      recordButton(buttonKey, playerId);
    }
  }

  async function pressButton(buttonKey, playerId = null, visibleKeys = []) {
    const chosenKey = buttonKey === 'more' ? await askButtonKey(playerId, visibleKeys) : buttonKey;
    if (chosenKey) await runButton(chosenKey, playerId);
  }

  function pressSelected(buttonKey, visibleKeys) {
    const { selectedKey } = getPadState();
    return pressButton(buttonKey, selectedKey === TEAM_LINE_KEY ? null : selectedKey, visibleKeys);
  }

  /** Saves `changes` to the follow-up's action, or skips the step if there are none. */
  function completeFollowUp(changes) {
    const { followUp } = getPadState();
    if (!followUp) return;
    if (changes) runCommand(editAction, { id: followUp.action.id, ...changes });
    updatePadState({
      followUp: followUp.type === 'assist' ? getLocationFollowUp(getLiveState(), followUp.action) : null,
    });
  }

  function pressCard(lineKey) {
    const { followUp } = getPadState();
    if (followUp?.type === 'assist' && lineKey !== followUp.action.playerId && lineKey !== TEAM_LINE_KEY) {
      completeFollowUp({ assistPlayerId: lineKey });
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
    onPickLocation: useStableCallback((location) => completeFollowUp({ location })),
    onSkipFollowUp: useStableCallback(() => completeFollowUp(null)),
    onCancelFollowUp: useStableCallback(cancelFollowUp),
    onUndo: useStableCallback(() => stepHistory(undoAction)),
    onRedo: useStableCallback(() => stepHistory(redoAction)),
  };
  return { padState, padHandlers };
}

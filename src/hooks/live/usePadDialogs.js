import { ButtonGridDialog } from '../../components/live/ButtonGridDialog';
import { CardDialog } from '../../components/live/CardDialog';
import { PlayerChoiceDialog } from '../../components/live/PlayerChoiceDialog';
import { useDialogs } from '../../context/DialogContext';
import { useLiveStateGetter } from '../../context/LiveStateContext';
import { listApplicableKeys, PAD_BUTTONS } from '../../models/live/actionPads';
import { PENALTY_LENGTHS_SEC } from '../../models/live/penalties';
import { formatPlayerLabel } from '../../models/player';
import { formatCount, joinParts } from '../../utils/text';

const PENALTY_OPTIONS = PENALTY_LENGTHS_SEC.map((durationSec) => ({
  value: { durationSec },
  label: durationSec < 60 ? formatCount(durationSec, 'second') : formatCount(durationSec / 60, 'minute'),
}));

/** The questions that some scoring buttons ask. Each resolves to the answer, or to undefined if cancelled. */
export function usePadDialogs({ game, players, playersById }) {
  const getLiveState = useLiveStateGetter();
  const { showDialog } = useDialogs();

  /** Resolves to `{ playerId }`, where null is an empty net. */
  function askGoalkeeper({ allowsEmptyNet }) {
    const { session, goalkeeperId } = getLiveState();
    const isGoalkeeper = (player) => session.roles[player.id] === 'goalkeeper';
    return showDialog(PlayerChoiceDialog, {
      title: 'Who is in goal?',
      players: [...players.filter(isGoalkeeper), ...players.filter((player) => !isGoalkeeper(player))],
      selectedId: goalkeeperId,
      noPlayerLabel: allowsEmptyNet ? 'Empty net, or not tracked' : null,
    });
  }

  /** Resolves to the action's `durationSec` and, for a card, its `detail`. */
  function askInfraction(buttonKey, playerId) {
    const { action, label } = PAD_BUTTONS[buttonKey];
    const title = joinParts(label, playerId && formatPlayerLabel(playersById[playerId]));
    if (action === 'card') return showDialog(CardDialog, { title });
    return showDialog(ButtonGridDialog, { title, options: PENALTY_OPTIONS });
  }

  /** Resolves to the key of an applicable button that is not among `visibleKeys`. */
  function askButtonKey(playerId, visibleKeys) {
    const options = listApplicableKeys({ playerId, mode: game.mode, playerCount: players.length })
      .filter((key) => !visibleKeys.includes(key))
      .map((key) => ({ value: key, label: PAD_BUTTONS[key].label }));
    return showDialog(ButtonGridDialog, { title: formatPlayerLabel(playersById[playerId]), options });
  }

  return { askGoalkeeper, askInfraction, askButtonKey };
}

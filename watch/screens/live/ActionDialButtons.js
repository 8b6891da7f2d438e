import { PAD_BUTTONS } from '../../../src/models/live/actionPads';
import { resolveGoalkeepers } from '../../../src/models/live/liveTotals';
import { DialButton } from '../../components/Dial';
import { ACTION_SLOTS, listDialActions, SHORT_ACTION_LABELS } from '../../models/dialActions';

const ACTION_VARIANTS = { goal: 'primary', save: 'success', theirGoal: 'danger', inGoal: 'neutral' };

/** The first `slotCount` actions of `player`, each with the number of times that it was recorded. */
export function ActionDialButtons({ liveGame: { session, activeActions, goalkeeperId }, player, slotCount, onRecord }) {
  const { roles, discipline } = session;
  const actionKeys = listDialActions({ role: roles[player.id], position: player.position, discipline });
  const playerActions = resolveGoalkeepers(session, activeActions).filter(({ playerId }) => playerId === player.id);
  const countActions = (key) => playerActions.filter(({ action }) => action === key).length;

  return actionKeys
    .slice(0, slotCount)
    .map((key, index) => (
      <DialButton
        key={key}
        slot={ACTION_SLOTS[index]}
        label={PAD_BUTTONS[key].label}
        text={SHORT_ACTION_LABELS[key]}
        caption={key === 'inGoal' ? '' : String(countActions(key))}
        variant={ACTION_VARIANTS[key] ?? 'tinted'}
        disabled={key === 'inGoal' && player.id === goalkeeperId}
        onPress={() => onRecord({ action: key, playerId: player.id })}
      />
    ));
}

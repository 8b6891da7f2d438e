import { formatGameTime } from '../../models/gameFormat';
import { describeAction } from '../../models/live/actionText';
import { LIVE_ACTIONS } from '../../models/live/liveActionTypes';
import { isInfraction } from '../../models/live/penalties';
import { isShot } from '../../models/shots/shots';
import { joinParts } from '../../utils/text';
import { DialogCard } from '../dialogs/DialogCard';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { Typography } from '../ui/Typography';
import { PlayerChoices } from './PlayerChoiceDialog';

/** The label for crediting the action to no player, or null where that is not possible. */
function getNoPlayerLabel(action, mode) {
  const { counters, creditsGoalkeeper, scoringSide } = LIVE_ACTIONS[action.action];
  if (creditsGoalkeeper) return null;
  if (scoringSide) return 'Own goal, or not tracked';
  if (action.action === 'inGoal') return 'Empty net, or not tracked';
  return mode === 'coach' || counters.length === 0 ? 'Team' : null;
}

/** Closes with `{ playerId }` for a new player, or with the `{ step }` to ask next. */
export function EventDialog({ action, format, participants: { game, players, playersById }, onClose }) {
  const { creditsGoalkeeper, scoringSide } = LIVE_ACTIONS[action.action];
  const title = joinParts(describeAction(action, playersById).title, formatGameTime(format, action));
  const hasPlayerChoice = action.side !== 'them' && action.action !== 'release';
  const renderStepButton = (step, label) => (
    <Button variant="secondary" label={label} onPress={() => onClose({ step })} />
  );

  return (
    <DialogCard
      title={title}
      onCancel={onClose}
      confirmButton={<Button variant="destructive" label="Delete" onPress={() => onClose({ step: 'delete' })} />}
    >
      {hasPlayerChoice && (
        <>
          <Typography variant="smallBold" color="muted">
            {creditsGoalkeeper ? 'Tap to change the goalkeeper' : 'Tap to change the player'}
          </Typography>
          <PlayerChoices
            players={players}
            selectedId={action.playerId}
            noPlayerLabel={getNoPlayerLabel(action, game.mode)}
            onChoose={onClose}
          />
        </>
      )}
      <Columns>
        {scoringSide === 'us' && renderStepButton('assister', 'Change assist')}
        {isInfraction(action) && renderStepButton('length', 'Change length')}
        {renderStepButton('time', 'Change time')}
        {isShot(action) && renderStepButton('location', action.location ? 'Change location' : 'Add location')}
      </Columns>
    </DialogCard>
  );
}

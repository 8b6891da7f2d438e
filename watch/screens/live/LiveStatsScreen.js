import { formatDuration } from '../../../src/models/gameFormat';
import { getPadRows, listApplicableKeys, PAD_BUTTONS } from '../../../src/models/live/actionPads';
import { LIVE_ACTIONS } from '../../../src/models/live/liveActionTypes';
import { CARD_LABELS, DEFAULT_CARD_LENGTHS_SEC, PENALTY_LENGTHS_SEC } from '../../../src/models/live/penalties';
import { formatPlayerLabel } from '../../../src/models/player';
import { recordAction } from '../../../src/services/live/liveActionService';
import { Pill } from '../../components/Pill';
import { RoundList } from '../../components/RoundList';
import { useChoiceMenu } from '../../hooks/useChoiceMenu';
import { useDialCommand } from '../../hooks/useDialCommand';
import { listDialActions, SCOREBOARD_SLOT_COUNT } from '../../models/dialActions';
import { LiveBoundary } from './LiveBoundary';

const toDurationOptions = (lengthsSec) => lengthsSec.map((value) => ({ value, label: formatDuration(value) }));

const CARD_OPTIONS = Object.values(CARD_LABELS).map((label) => ({ value: label, label }));
const CARD_LENGTH_OPTIONS = toDurationOptions(Object.values(DEFAULT_CARD_LENGTHS_SEC));
const PENALTY_LENGTH_OPTIONS = toDurationOptions(PENALTY_LENGTHS_SEC);
const FREE_POSITION_OPTIONS = Object.entries(LIVE_ACTIONS)
  .filter(([, { freePositionCounters }]) => freePositionCounters)
  .map(([value, { label }]) => ({ value, label }));

/** Every button that applies and is not among the four commonest, with those of the role and discipline first. */
function listButtonKeys({ game, session, players, playersById }, playerId) {
  const { discipline } = session;
  const role = playerId ? session.roles[playerId] : 'team';
  const dialKeys = playerId ? listDialActions({ role, position: playersById[playerId].position, discipline }) : [];
  const excludedKeys = ['assistedGoal', ...dialKeys.slice(0, SCOREBOARD_SLOT_COUNT)];
  const applicableKeys = listApplicableKeys({ playerId, mode: game.mode, playerCount: players.length });
  const padKeys = getPadRows({ role, discipline }).flat();
  return [...new Set([...padKeys, ...applicableKeys])].filter(
    (key) => applicableKeys.includes(key) && !excludedKeys.includes(key),
  );
}

/** The less common actions of `playerId`, or those of the team when it is null. */
export function LiveStatsScreen({ navigation, route }) {
  const { playerId } = route.params;
  const showChoices = useChoiceMenu();
  const runAndShowDial = useDialCommand();

  function chooseButton(key) {
    const { label, action, side } = PAD_BUTTONS[key];
    const recordValues = (values) => runAndShowDial(recordAction, { action, side, playerId, ...values });
    const chooseCardLength = (detail) =>
      showChoices(detail, CARD_LENGTH_OPTIONS, (durationSec) => recordValues({ detail, durationSec }));

    if (key === 'freePosition') {
      showChoices(label, FREE_POSITION_OPTIONS, (shot) => recordValues({ action: shot, freePosition: true }));
    } else if (action === 'penalty') {
      showChoices(label, PENALTY_LENGTH_OPTIONS, (durationSec) => recordValues({ durationSec }));
    } else if (action === 'card') {
      showChoices(label, CARD_OPTIONS, chooseCardLength);
    } else {
      recordValues();
    }
  }

  return (
    <LiveBoundary>
      {(liveGame) => (
        <RoundList title={formatPlayerLabel(liveGame.playersById[playerId])} onBack={navigation.goBack}>
          {listButtonKeys(liveGame, playerId).map((key) => (
            <Pill key={key} label={PAD_BUTTONS[key].label} variant="tinted" onPress={() => chooseButton(key)} />
          ))}
        </RoundList>
      )}
    </LiveBoundary>
  );
}

import { addDays } from 'date-fns/addDays';
import { useServiceContext } from '../../../src/context/ServiceContext';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { useCurrentDate } from '../../../src/hooks/useCurrentDate';
import { formatScore, hasScore } from '../../../src/models/game';
import { getGameHints } from '../../../src/models/gameForm/formChecks';
import { formatShortDate, parseLocalDate, toLocalDate } from '../../../src/models/localDate';
import { saveGame } from '../../../src/services/gameService';
import { LargeStepper } from '../../components/LargeStepper';
import { ListMessage } from '../../components/ListText';
import { Pill, TextPill, TogglePill } from '../../components/Pill';
import { RoundList } from '../../components/RoundList';
import { useAutosave } from '../../hooks/useAutosave';
import { MODE_LABELS } from '../../models/gameText';
import { resetStack } from '../../navigation/resetStack';
import { DeleteGamePill } from './DeleteGamePill';
import { GameBoundary } from './GameBoundary';
import { LinePills } from './LinePills';

/** The stepper's value is an offset in days from `date`. */
function DateStepper({ date, onChange }) {
  const today = useCurrentDate();
  return (
    <LargeStepper
      label="Date"
      value={0}
      valueText={formatShortDate(date, today)}
      min={-1}
      onChange={(dayOffset) => onChange(toLocalDate(addDays(parseLocalDate(date), dayOffset)))}
    />
  );
}

function GameEditor({ detail: { game, lines, events, playersById, openSession }, navigation }) {
  const context = useServiceContext();
  const gameId = game.id;
  const isIndividual = game.mode === 'individual';
  const hints = getGameHints({ ...game, lines, events });
  const scoreHint = hints.ourScore ?? hints.theirScore;
  const saveChanges = useAutosave(saveGame, { id: gameId });
  const [submitGame] = useAsyncAction(async () => {
    await saveGame(context, { id: gameId, status: 'saved' });
    if (openSession) resetStack(navigation, 'LiveDial', { gameId, sessionId: openSession.id });
    else resetStack(navigation, 'GameSummary', { gameId });
  });

  return (
    <RoundList title={MODE_LABELS[game.mode]} onBack={navigation.goBack}>
      <Pill label="Score" value={formatScore(game)} onPress={() => navigation.navigate('ScoreEdit', { gameId })} />
      {hasScore(game) && scoreHint && <ListMessage>{scoreHint}</ListMessage>}
      <LinePills
        lines={lines}
        playersById={playersById}
        onOpenLine={(playerId) => navigation.navigate('LineEdit', { gameId, playerId })}
      />
      <Pill label="Save" icon="check" variant="primary" onPress={submitGame} />
      <TextPill label="Opponent" initialText={game.opponent} onChange={(opponent) => saveChanges({ opponent })} />
      <DateStepper date={game.date} onChange={(date) => saveChanges({ date })} />
      <TogglePill
        label="Overtime"
        isChecked={game.overtime}
        onChange={(overtime) => saveChanges({ overtime, tiebreak: false })}
      />
      {game.overtime && (
        <TogglePill label="Tiebreak" isChecked={game.tiebreak} onChange={(tiebreak) => saveChanges({ tiebreak })} />
      )}
      {hints.tiebreak && <ListMessage>{hints.tiebreak}</ListMessage>}
      <Pill
        label={isIndividual ? 'Change player' : 'Change players'}
        icon="addPlayer"
        disabled={isIndividual && game.trackedLocked && lines.length > 0}
        onPress={() => navigation.navigate('PlayerPicker', { gameId })}
      />
      {game.status === 'draft' && <Pill label="Keep as draft" icon="notes" onPress={navigation.popToTop} />}
      <DeleteGamePill game={game} />
    </RoundList>
  );
}

export function GameEditScreen({ navigation, route }) {
  return (
    <GameBoundary gameId={route.params.gameId}>
      {(detail) => <GameEditor detail={detail} navigation={navigation} />}
    </GameBoundary>
  );
}

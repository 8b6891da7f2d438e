import { useDialogs } from '../../../src/context/DialogContext';
import { useServiceContext } from '../../../src/context/ServiceContext';
import { usePlayers } from '../../../src/hooks/queries/usePlayers';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { comparePlayersByJersey, formatPlayerLabel } from '../../../src/models/player';
import { hasAnyCounter } from '../../../src/models/statLine';
import { keyById, toggleItem } from '../../../src/utils/collections';
import { formatCount } from '../../../src/utils/text';
import { JerseyButton } from '../../components/JerseyButton';
import { ListMessage } from '../../components/ListText';
import { Pill } from '../../components/Pill';
import { ButtonGrid, RoundButton } from '../../components/RoundButton';
import { RoundList } from '../../components/RoundList';
import { RoundQueryBoundary } from '../../components/RoundQueryBoundary';
import { createDraft, setGamePlayers } from '../../services/scorebookService';
import { GameBoundary } from './GameBoundary';

/** `detail` is the game being changed, if any. With `isSingleChoice`, a tap on a player submits. */
function PlayerPicker({ navigation, route, players, detail, isSingleChoice, onSubmit }) {
  const { device } = useServiceContext();
  // A deleted player who has a line in the game stays selectable.
  const playersById = { ...detail?.playersById, ...keyById(players) };
  const candidates = Object.values(playersById).sort(comparePlayersByJersey);
  const selectedIds = (route.params.selectedIds ?? detail?.game.playerIds ?? []).filter((id) => id in playersById);

  function addPlayer() {
    const playerId = device.createId();
    navigation.setParams({ selectedIds: [...selectedIds, playerId] });
    navigation.navigate('Jersey', { playerId, isNew: true });
  }

  function choosePlayer(playerId) {
    if (isSingleChoice) onSubmit([playerId]);
    else navigation.setParams({ selectedIds: toggleItem(selectedIds, playerId) });
  }

  return (
    <RoundList title={isSingleChoice ? 'Pick a player' : 'Pick players'} onBack={navigation.goBack}>
      <ButtonGrid>
        {candidates.map((player) => (
          <JerseyButton
            key={player.id}
            player={player}
            isChecked={isSingleChoice ? undefined : selectedIds.includes(player.id)}
            disabled={!isSingleChoice && detail?.lockedPlayerIds.includes(player.id)}
            onPress={() => choosePlayer(player.id)}
          />
        ))}
        <RoundButton label="New player" icon="add" caption="New" onPress={addPlayer} />
      </ButtonGrid>
      {candidates.length === 0 && <ListMessage>No players yet. A jersey number is all you need.</ListMessage>}
      {!isSingleChoice && candidates.length > 0 && (
        <Pill
          label="Continue"
          detail={formatCount(selectedIds.length, 'player')}
          icon="check"
          variant="primary"
          disabled={selectedIds.length === 0}
          onPress={() => onSubmit(selectedIds)}
        />
      )}
      {!isSingleChoice && candidates.length > 1 && (
        <Pill
          label="Select all"
          icon="apply"
          onPress={() => navigation.setParams({ selectedIds: candidates.map((player) => player.id) })}
        />
      )}
    </RoundList>
  );
}

function NewGamePicker(pickerProps) {
  const { navigation, route } = pickerProps;
  const { purpose } = route.params;
  const context = useServiceContext();
  const [createGame] = useAsyncAction(async (playerIds) => {
    const mode = purpose === 'coach' || playerIds.length > 1 ? 'coach' : 'individual';
    const game = await createDraft(context, { mode, playerIds });
    navigation.replace(purpose === 'live' ? 'LiveSetup' : 'GameEdit', { gameId: game.id });
  });
  return <PlayerPicker {...pickerProps} isSingleChoice={purpose === 'individual'} onSubmit={createGame} />;
}

function ExistingGamePicker(pickerProps) {
  const { navigation, detail } = pickerProps;
  const context = useServiceContext();
  const { requestConfirmation } = useDialogs();
  const isIndividual = detail.game.mode === 'individual';

  function confirmRemoval(playerIds) {
    const labels = detail.lines
      .filter((line) => line.playerId && !playerIds.includes(line.playerId) && hasAnyCounter(line))
      .map((line) => formatPlayerLabel(detail.playersById[line.playerId]));
    if (isIndividual || labels.length === 0) return true;
    return requestConfirmation({
      title: 'Remove stats?',
      message: `This game loses the stats of ${labels.join(', ')}.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
  }

  const [changePlayers] = useAsyncAction(async (playerIds) => {
    if (!(await confirmRemoval(playerIds))) return;
    await setGamePlayers(context, { gameId: detail.game.id, playerIds });
    navigation.goBack();
  });
  return <PlayerPicker {...pickerProps} isSingleChoice={isIndividual} onSubmit={changePlayers} />;
}

/** Chooses the players of the game `gameId`, or of a new game whose `purpose` is individual, coach or live. */
export function PlayerPickerScreen({ navigation, route }) {
  const { gameId } = route.params;

  function renderPicker(players) {
    const pickerProps = { navigation, route, players };
    if (!gameId) return <NewGamePicker {...pickerProps} />;
    return (
      <GameBoundary gameId={gameId}>{(detail) => <ExistingGamePicker {...pickerProps} detail={detail} />}</GameBoundary>
    );
  }

  return <RoundQueryBoundary query={usePlayers()}>{renderPicker}</RoundQueryBoundary>;
}

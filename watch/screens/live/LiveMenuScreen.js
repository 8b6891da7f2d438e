import { describeActionBriefly } from '../../../src/models/live/actionText';
import { recordAction, redoAction } from '../../../src/services/live/liveActionService';
import { ListMessage } from '../../components/ListText';
import { Pill } from '../../components/Pill';
import { ButtonGrid, RoundButton } from '../../components/RoundButton';
import { RoundList } from '../../components/RoundList';
import { useDialCommand } from '../../hooks/useDialCommand';
import { useGameFlow } from '../../hooks/useGameFlow';
import { DiscardSessionPill } from './DiscardSessionPill';
import { GoalkeeperPill } from './GoalkeeperPill';
import { LiveBoundary } from './LiveBoundary';

const StepPill = ({ step: { label, icon, onSelect }, variant }) => (
  <Pill label={label} icon={icon} variant={variant} onPress={onSelect} />
);

function LiveMenu({ liveGame, navigation }) {
  const { game, session, players, playersById, goalkeeperId, redoTarget } = liveGame;
  const steps = useGameFlow(liveGame);
  const runAndShowDial = useDialCommand();
  const openRoute = (name, params) => navigation.navigate(name, { gameId: game.id, sessionId: session.id, ...params });

  return (
    <RoundList title="Live" onBack={navigation.goBack}>
      <ButtonGrid>
        <RoundButton
          label={redoTarget ? `Redo ${describeActionBriefly(redoTarget, playersById)}` : 'Redo'}
          icon="redo"
          caption="Redo"
          disabled={!redoTarget}
          onPress={() => runAndShowDial(redoAction)}
        />
        <RoundButton label="Set clock" icon="clock" caption="Clock" onPress={() => openRoute('LiveClock')} />
        {players.length === 1 && (
          <RoundButton
            label="More stats"
            icon="add"
            caption="Stats"
            variant="tinted"
            onPress={() => openRoute('LiveStats', { playerId: players[0].id })}
          />
        )}
      </ButtonGrid>
      <Pill label="Timeline" icon="timeline" onPress={() => openRoute('LiveTimeline')} />
      <Pill label="Team" icon="team" onPress={() => openRoute('LiveStats', { playerId: null })} />
      <GoalkeeperPill
        goalkeepers={players.filter(({ id }) => session.roles[id] === 'goalkeeper' || id === goalkeeperId)}
        value={goalkeeperId}
        onChange={(playerId) => runAndShowDial(recordAction, { action: 'inGoal', playerId })}
      />
      <StepPill step={steps.nextPeriod} />
      {session.state !== 'ended' && <StepPill step={steps.endGame} />}
      <ListMessage color="warning">Provisional – not yet in match stats</ListMessage>
      <StepPill step={steps.apply} variant="primary" />
      <Pill label="Edit game" icon="edit" onPress={() => openRoute('GameEdit')} />
      <Pill label="Home" icon="back" onPress={navigation.popToTop} />
      <DiscardSessionPill gameId={game.id} sessionId={session.id} />
    </RoundList>
  );
}

export function LiveMenuScreen({ navigation }) {
  return <LiveBoundary>{(liveGame) => <LiveMenu liveGame={liveGame} navigation={navigation} />}</LiveBoundary>;
}

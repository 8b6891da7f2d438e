import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useLiveLocks } from '../../../src/hooks/live/useLiveLocks';
import { useSessionCommand } from '../../../src/hooks/live/useSessionCommand';
import { describeActionBriefly } from '../../../src/models/live/actionText';
import { recordAction, undoAction } from '../../../src/services/live/liveActionService';
import { SPACING } from '../../../src/styles/tokens';
import { Dial, DialButton } from '../../components/Dial';
import { getJerseyButtonProps, JerseyButton } from '../../components/JerseyButton';
import { ButtonGrid } from '../../components/RoundButton';
import { assignPlayerSlots, SCOREBOARD_SLOT_COUNT } from '../../models/dialActions';
import { createRoundStyles, useDiameter } from '../../styles/createRoundStyles';
import { ActionDialButtons } from './ActionDialButtons';
import { LiveBoundary } from './LiveBoundary';
import { ScoreboardHub } from './ScoreboardHub';

// Scrolling by this fraction of the diameter centres the first three rows of the other players.
const OVERFLOW_SCROLL_RATIO = 0.915;

function ScoreboardButtons({ liveGame: { session, undoTarget, playersById }, onOpenMenu }) {
  const runCommand = useSessionCommand(session.id);
  return (
    <>
      <DialButton
        slot="left"
        label="Our goal"
        text="Us"
        caption="+1"
        onPress={() => runCommand(recordAction, { action: 'ourGoal' })}
      />
      <DialButton
        slot="right"
        label="Their goal"
        text="Them"
        caption="+1"
        variant="danger"
        onPress={() => runCommand(recordAction, { action: 'theirGoal' })}
      />
      <DialButton
        slot="bottomLeft"
        label={undoTarget ? `Undo ${describeActionBriefly(undoTarget, playersById)}` : 'Undo'}
        icon="undo"
        disabled={!undoTarget}
        onPress={() => runCommand(undoAction)}
      />
      <DialButton slot="bottomRight" label="Menu" icon="more" onPress={onOpenMenu} />
    </>
  );
}

function SinglePlayerDial({ liveGame, children }) {
  const runCommand = useSessionCommand(liveGame.session.id);
  return (
    <Dial title="Live Scoring">
      {children}
      <ActionDialButtons
        liveGame={liveGame}
        player={liveGame.players[0]}
        slotCount={SCOREBOARD_SLOT_COUNT}
        onRecord={(values) => runCommand(recordAction, values)}
      />
    </Dial>
  );
}

function MultiPlayerDial({ liveGame: { session, players, goalkeeperId }, onOpenPlayer, children }) {
  const styles = useStyles();
  const diameter = useDiameter();
  const scrollViewRef = useRef(null);
  const runCommand = useSessionCommand(session.id);
  const { saveSlot, playerSlots, overflowSlot, overflowPlayers } = assignPlayerSlots(
    players,
    session.roles,
    goalkeeperId,
  );

  function openPlayer(player) {
    onOpenPlayer(player.id);
    // The scoreboard is then in view again when the stat has been recorded.
    scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }

  return (
    <ScrollView ref={scrollViewRef} persistentScrollbar>
      <Dial title="Live Scoring">
        {children}
        {saveSlot && (
          <DialButton
            slot={saveSlot}
            label="Save"
            text="Save"
            variant="success"
            disabled={!goalkeeperId}
            onPress={() => runCommand(recordAction, { action: 'save' })}
          />
        )}
        {playerSlots.map(({ slot, player }) => (
          <DialButton key={slot} slot={slot} {...getJerseyButtonProps(player)} onPress={() => openPlayer(player)} />
        ))}
        {overflowSlot && (
          <DialButton
            slot={overflowSlot}
            label="Scroll to other players"
            icon="expand"
            caption={`${overflowPlayers.length} more`}
            variant="tinted"
            onPress={() => scrollViewRef.current.scrollTo({ y: diameter * OVERFLOW_SCROLL_RATIO })}
          />
        )}
      </Dial>
      {overflowSlot && (
        <View style={styles.overflow}>
          <ButtonGrid>
            {overflowPlayers.map((player) => (
              <JerseyButton key={player.id} player={player} onPress={() => openPlayer(player)} />
            ))}
          </ButtonGrid>
        </View>
      )}
    </ScrollView>
  );
}

// Unmounted when the game ends, so that a forgotten scoreboard does not drain the battery.
function LiveLocks() {
  useLiveLocks();
  return null;
}

export function LiveDialScreen({ navigation, route }) {
  const openMenu = () => navigation.navigate('LiveMenu', route.params);
  const openPlayer = (playerId) => navigation.navigate('PlayerDial', { ...route.params, playerId });

  function renderDial(liveGame) {
    const PlayersDial = liveGame.players.length === 1 ? SinglePlayerDial : MultiPlayerDial;
    return (
      <PlayersDial liveGame={liveGame} onOpenPlayer={openPlayer}>
        {liveGame.session.state !== 'ended' && <LiveLocks />}
        <ScoreboardHub liveGame={liveGame} />
        <ScoreboardButtons liveGame={liveGame} onOpenMenu={openMenu} />
      </PlayersDial>
    );
  }

  return <LiveBoundary>{renderDial}</LiveBoundary>;
}

const useStyles = createRoundStyles(({ scale }) => ({
  overflow: { paddingTop: SPACING.xs, paddingBottom: 32 * scale },
}));

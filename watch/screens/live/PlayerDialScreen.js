import { Glyph } from '../../../src/components/ui/Glyph';
import { formatJersey, formatPlayerLabel, getShortName } from '../../../src/models/player';
import { recordAction } from '../../../src/services/live/liveActionService';
import { Dial, DialButton, DialHub } from '../../components/Dial';
import { FittedText } from '../../components/RoundButton';
import { useDialCommand } from '../../hooks/useDialCommand';
import { ACTION_SLOTS } from '../../models/dialActions';
import { createRoundStyles } from '../../styles/createRoundStyles';
import { ActionDialButtons } from './ActionDialButtons';
import { LiveBoundary } from './LiveBoundary';

/** The second tap when several players are tracked: the actions of `playerId`. */
export function PlayerDialScreen({ navigation, route }) {
  const styles = useStyles();
  const runAndShowDial = useDialCommand();
  const openMoreStats = () => navigation.navigate('LiveStats', route.params);

  function renderDial(liveGame) {
    const player = liveGame.playersById[route.params.playerId];
    return (
      <Dial title={formatPlayerLabel(player)}>
        <DialHub label={`Cancel ${formatPlayerLabel(player)}`} ringColor="edge" onPress={navigation.goBack}>
          <FittedText variant="score" style={styles.jersey}>
            {formatJersey(player)}
          </FittedText>
          {Boolean(getShortName(player)) && (
            <FittedText variant="caption" color="muted" style={styles.name}>
              {getShortName(player)}
            </FittedText>
          )}
          <Glyph name="close" size={18} color="muted" />
        </DialHub>
        <ActionDialButtons
          liveGame={liveGame}
          player={player}
          slotCount={ACTION_SLOTS.length}
          onRecord={(values) => runAndShowDial(recordAction, values)}
        />
        <DialButton slot="bottomRight" label="More stats" icon="more" onPress={openMoreStats} />
      </Dial>
    );
  }

  return <LiveBoundary>{renderDial}</LiveBoundary>;
}

const useStyles = createRoundStyles(({ scale }) => ({
  jersey: { fontSize: 30 * scale, lineHeight: 32 * scale },
  name: { maxWidth: 70 * scale },
}));

import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { Glyph } from '../../../src/components/ui/Glyph';
import { useDialogs } from '../../../src/context/DialogContext';
import { useDevice } from '../../../src/context/ServiceContext';
import { useElapsedSec } from '../../../src/hooks/live/useElapsedSec';
import { useAnnouncement } from '../../../src/hooks/useScreenReader';
import { formatScore } from '../../../src/models/game';
import { formatGameTime } from '../../../src/models/gameFormat';
import { getPrompt } from '../../../src/models/live/gamePhase';
import { DialHub } from '../../components/Dial';
import { FittedText } from '../../components/RoundButton';
import { useGameFlow } from '../../hooks/useGameFlow';
import { abbreviateAction } from '../../models/dialActions';
import { createRoundStyles } from '../../styles/createRoundStyles';

/** Vibrates when a prompt appears, because the scorer is watching the field. */
function usePromptHaptics(promptStep) {
  const { haptics } = useDevice();
  const previousStepRef = useRef(promptStep);
  useEffect(() => {
    if (promptStep && promptStep !== previousStepRef.current) haptics.playWarning();
    previousStepRef.current = promptStep;
  }, [haptics, promptStep]);
}

/** Returns `{ label, icon, caption, onSelect }` for a tap on the hub: the prompted step, or else start or pause. */
function useHubAction(liveGame, prompt) {
  const { session, undoTarget, playersById } = liveGame;
  const { showMenu } = useDialogs();
  const { toggleClock, nextPeriod, endGame, apply } = useGameFlow(liveGame);
  const createMenuAction = (label, items) => ({
    label,
    caption: label,
    onSelect: () => showMenu({ title: prompt.message, items }),
  });
  const clockCaption = session.state === 'running' ? 'Pause' : 'Start';

  switch (prompt?.step) {
    case 'nextPeriod':
      return { ...nextPeriod, caption: nextPeriod.label };
    case 'overtime':
      return createMenuAction('Overtime?', [nextPeriod, apply]);
    case 'endGame':
      return createMenuAction('End game?', [endGame, toggleClock]);
    case 'apply':
      return { ...apply, caption: 'Apply' };
    default:
      return { ...toggleClock, caption: undoTarget ? abbreviateAction(undoTarget, playersById) : clockCaption };
  }
}

/** The centre of the live dial: the clock, the score, and the last action or the next step. */
export function ScoreboardHub({ liveGame }) {
  const { session, score } = liveGame;
  const styles = useStyles();
  const elapsedSec = useElapsedSec(session);
  const prompt = getPrompt(liveGame);
  const action = useHubAction(liveGame, prompt);
  usePromptHaptics(prompt?.step);
  useAnnouncement(`Score ${formatScore(score)}`);
  useAnnouncement(prompt?.message);

  const isRunning = session.state === 'running';
  const clockText = formatGameTime(session, { period: session.currentPeriod, clockSec: elapsedSec });
  const clockColor = isRunning ? 'text' : 'warning';
  return (
    <DialHub
      label={`${action.label}, ${prompt?.message ?? clockText}, ${formatScore(score)}`}
      ringColor={isRunning ? 'primary' : 'warning'}
      onPress={action.onSelect}
    >
      <View style={styles.clockRow}>
        {!prompt && !isRunning && <Glyph name="play" size={12} color={clockColor} />}
        <FittedText variant="number" color={clockColor} style={styles.clock}>
          {prompt?.step === 'apply' ? 'Final' : clockText}
        </FittedText>
      </View>
      <FittedText variant="score" style={styles.score}>
        {formatScore(score)}
      </FittedText>
      <FittedText variant="number" color={prompt ? 'warning' : 'muted'} style={styles.caption}>
        {action.caption}
      </FittedText>
    </DialHub>
  );
}

const useStyles = createRoundStyles(({ scale }) => ({
  clockRow: { flexDirection: 'row', alignItems: 'center' },
  clock: { fontSize: 15 * scale, lineHeight: 16 * scale },
  score: { fontSize: 30 * scale, lineHeight: 30 * scale },
  caption: { fontSize: 12 * scale, lineHeight: 15 * scale, maxWidth: 54 * scale },
}));

import { StyleSheet } from 'react-native';
import { Glyph } from '../../../components/ui/Glyph';
import { Touchable } from '../../../components/ui/Touchable';
import { Typography } from '../../../components/ui/Typography';
import { useDialogs } from '../../../context/DialogContext';
import { useLiveState, useLiveValue } from '../../../context/LiveStateContext';
import { useElapsedSec } from '../../../hooks/live/useElapsedSec';
import { useSessionCommand } from '../../../hooks/live/useSessionCommand';
import { formatDuration } from '../../../models/gameFormat';
import { listRunningPenalties } from '../../../models/live/penalties';
import { formatFullName, formatJersey } from '../../../models/player';
import { recordAction } from '../../../services/live/liveActionService';
import { SPACING } from '../../../styles/tokens';
import { getInitials } from '../../../utils/text';

const MAX_LINE_COUNT = 3;

const formatInitials = (player) => getInitials(formatFullName(player));

function getOffenderLabel({ playerId, side }, playersById, formatName) {
  const player = playersById[playerId];
  if (player) return formatJersey(player) || formatName(player);
  return side === 'them' ? 'Them' : 'Us';
}

function RunningPenalties({ playersById }) {
  const { session, penaltySchedule } = useLiveState();
  const { showMenu } = useDialogs();
  const runCommand = useSessionCommand(session.id);
  const penalties = listRunningPenalties(session, penaltySchedule, useElapsedSec(session));
  if (penalties.length === 0) return null;

  const lines = penalties.map(
    ({ action, remainingSec }) =>
      `${getOffenderLabel(action, playersById, formatInitials)} ${formatDuration(remainingSec)}`,
  );
  const visibleLines =
    lines.length > MAX_LINE_COUNT
      ? [...lines.slice(0, MAX_LINE_COUNT - 1), `+${lines.length - MAX_LINE_COUNT + 1} more`]
      : lines;

  function openReleaseMenu() {
    const items = penalties.map(({ action, remainingSec }) => ({
      icon: 'penalty',
      label: `Release ${getOffenderLabel(action, playersById, formatFullName)}`,
      description: `${formatDuration(remainingSec)} left`,
      onSelect: () =>
        runCommand(recordAction, {
          action: 'release',
          releasedActionId: action.id,
          playerId: action.playerId,
          side: action.side,
        }),
    }));
    showMenu({ title: 'Penalties', items });
  }

  return (
    <Touchable label={`Penalties: ${lines.join(', ')}`} style={styles.timers} onPress={openReleaseMenu}>
      <Glyph name="penalty" size={16} color="warning" />
      <Typography variant="captionBold" color="warning" allowFontScaling={false} style={styles.text}>
        {visibleLines.join('\n')}
      </Typography>
    </Touchable>
  );
}

/** Counts down the running penalties. Pressing it offers an early release. */
export function PenaltyTimers({ playersById }) {
  const hasPenalties = useLiveValue(
    ({ session, penaltySchedule }) => listRunningPenalties(session, penaltySchedule, session.elapsedSec).length > 0,
  );
  return hasPenalties ? <RunningPenalties playersById={playersById} /> : null;
}

const styles = StyleSheet.create({
  timers: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: SPACING.xs },
  text: { lineHeight: 14, fontVariant: ['tabular-nums'] },
});

import { View } from 'react-native';
import { getGameFormat, getOpponentLabel } from '../../models/game';
import { EVENT_TYPE_LABELS } from '../../models/gameEvent';
import { formatDuration, formatPeriod, formatTimeLeft } from '../../models/gameFormat';
import { formatPlayerLabel } from '../../models/player';
import { getTeamLabel } from '../../models/team';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { SPACING } from '../../styles/tokens';
import { joinParts } from '../../utils/text';
import { Panel } from '../ui/Panel';
import { Typography } from '../ui/Typography';

function GameEventRow({ event, game, team, playersById, hasDivider, children }) {
  const styles = useStyles();
  const format = getGameFormat(game);
  const sideLabel = event.side === 'us' ? getTeamLabel(team) : getOpponentLabel(game);
  const subject = event.playerId ? formatPlayerLabel(playersById[event.playerId]) : sideLabel;
  const description = joinParts(
    event.assistPlayerId && `Assist ${formatPlayerLabel(playersById[event.assistPlayerId])}`,
    event.durationSec && formatDuration(event.durationSec),
    event.detail,
  );

  return (
    <View style={[styles.row, hasDivider && styles.divider]}>
      <View accessible style={styles.time}>
        <Typography variant="captionBold" color="muted">
          {formatPeriod(format, event.period)}
        </Typography>
        <Typography variant="smallBold">{formatTimeLeft(format, event.period, event.clockSec)}</Typography>
      </View>
      <View accessible style={styles.texts}>
        <Typography variant={event.side === 'us' ? 'bodyBold' : 'body'}>
          {joinParts(EVENT_TYPE_LABELS[event.type], subject)}
        </Typography>
        {description !== '' && (
          <Typography variant="small" color="muted">
            {description}
          </Typography>
        )}
      </View>
      {children}
    </View>
  );
}

/** Takes the events' `game`, `team` and `playersById`. `renderTrailing(event)` fills the end of each row. */
export function GameEventList({ events, renderTrailing, ...rowProps }) {
  return (
    <Panel isCompact>
      {events.map((event, index) => (
        <GameEventRow key={event.id} event={event} hasDivider={index > 0} {...rowProps}>
          {renderTrailing(event)}
        </GameEventRow>
      ))}
    </Panel>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  divider: { borderTopWidth: 1, borderTopColor: palette.edge },
  time: { minWidth: 40 },
  texts: { flex: 1, paddingHorizontal: SPACING.sm },
}));

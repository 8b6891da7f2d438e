import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/ServiceContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatScore, getOpponentLabel, hasScore } from '../../models/game';
import { formatSessionStage } from '../../models/live/liveSession';
import { formatShortDate, toLocalDate } from '../../models/localDate';
import { SPACING } from '../../styles/tokens';
import { getInitials, joinParts } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/ListCard';
import { Typography } from '../ui/Typography';
import { getStatusBadge } from './gameBadges';

function getScoreAndBadge(game, session) {
  if (session) {
    return {
      score: formatScore(session),
      badge: { label: joinParts('Resume', formatSessionStage(session)), tone: 'warning' },
    };
  }
  const badge = getStatusBadge(game);
  if (!hasScore(game)) return { score: null, badge };
  const isOvertimeResult = game.status === 'saved' && game.overtime;
  return { score: formatScore(game), badge: { ...badge, label: joinParts(badge.label, isOvertimeResult && 'OT') } };
}

/**
 * `description` follows the date, such as the player's name. `session` is the game's open live session, whose score
 * replaces the saved one. `today` defaults to the device's date.
 */
export function GameListCard({ game, description, session, today, ...cardProps }) {
  const device = useDevice();
  const isLargeText = useIsLargeText();
  const opponent = getOpponentLabel(game);
  const date = formatShortDate(game.date, today ?? toLocalDate(device.getTime()));
  // The venue comes last, so that it is what a long subtitle truncates.
  const subtitleLines = description ? [joinParts(date, description), game.venue] : [joinParts(date, game.venue)];
  const { score, badge } = getScoreAndBadge(game, session);

  return (
    <ListCard
      title={opponent}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      accessibleName={[opponent, ...subtitleLines, score, badge.label].filter(Boolean).join(', ')}
      accentColor={badge.tone === 'neutral' ? 'inputEdge' : badge.tone}
      leading={<Avatar text={getInitials(opponent)} />}
      trailing={
        <View style={isLargeText ? styles.outcomeRow : styles.outcomeColumn}>
          {score !== null && <Typography variant="number">{score}</Typography>}
          <Badge {...badge} />
        </View>
      }
      {...cardProps}
    />
  );
}

const styles = StyleSheet.create({
  outcomeColumn: { alignItems: 'flex-end', gap: 2 },
  outcomeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
  },
});

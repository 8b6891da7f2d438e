import { formatScore, getOpponentLabel } from '../../models/game';
import { formatSessionStage } from '../../models/live/liveSession';
import { Glyph } from '../ui/Glyph';
import { ListCard } from '../ui/ListCard';
import { Typography } from '../ui/Typography';

export function OpenSessionCard({ session, game, onPress }) {
  const title = `Resume vs ${getOpponentLabel(game)}`;
  const subtitle =
    session.state === 'ended' ? 'Final · not yet in match stats' : `In progress · ${formatSessionStage(session)}`;
  return (
    <ListCard
      title={title}
      subtitle={subtitle}
      accessibleName={[title, subtitle, formatScore(session)].join(', ')}
      accentColor="warning"
      leading={<Glyph name="live" size={28} color="warning" />}
      trailing={<Typography variant="number">{formatScore(session)}</Typography>}
      onPress={onPress}
    />
  );
}

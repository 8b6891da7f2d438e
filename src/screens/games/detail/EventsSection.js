import { GameEventList } from '../../../components/games/GameEventList';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Typography } from '../../../components/ui/Typography';
import { formatScore } from '../../../models/game';
import { computeRunningScores } from '../../../models/gameEvent';

export function EventsSection({ detail: { game, team, events, playersById }, onEdit }) {
  if (events.length === 0) {
    return (
      <EmptyState icon="timeline" title="No events recorded" message="Goals, infractions and timeouts appear here.">
        <Button variant="tinted" label="Add events" icon="add" onPress={onEdit} />
      </EmptyState>
    );
  }
  const scoresByEventId = computeRunningScores(game, events);
  const renderScore = (event) =>
    scoresByEventId.has(event.id) && (
      <Typography variant="number" color={event.side === 'us' ? 'text' : 'muted'}>
        {formatScore(scoresByEventId.get(event.id))}
      </Typography>
    );
  return (
    <GameEventList events={events} game={game} team={team} playersById={playersById} renderTrailing={renderScore} />
  );
}

import { GameEventRow } from '../../../components/games/GameEventRow';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Panel } from '../../../components/ui/Panel';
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
  return (
    <Panel isCompact>
      {events.map((event, index) => (
        <GameEventRow
          key={event.id}
          event={event}
          game={game}
          team={team}
          playersById={playersById}
          hasDivider={index > 0}
        >
          {scoresByEventId.has(event.id) && (
            <Typography variant="number" color={event.side === 'us' ? 'text' : 'muted'}>
              {formatScore(scoresByEventId.get(event.id))}
            </Typography>
          )}
        </GameEventRow>
      ))}
    </Panel>
  );
}

import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { RecordList } from '../../components/layout/RecordList';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { GameListCard } from '../../components/games/GameListCard';
import { OpenSessionCard } from '../../components/live/OpenSessionCard';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { HeroCard } from '../../components/ui/HeroCard';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useLiveChoices } from '../../hooks/live/useLiveQueries';

const MODE_LABELS = { individual: 'One player', coach: 'Whole team' };

export function LiveStartScreen({ navigation, route }) {
  const { mode } = route.params;
  const choicesQuery = useLiveChoices(mode);

  const renderHeader = ({ openSessions, otherGames }) => (
    <>
      <HeroCard eyebrow={MODE_LABELS[mode]} title="Score a game as it happens">
        <Button
          icon="add"
          label="New Live Game"
          onPress={() => navigation.replace('GameForm', { mode, isLiveGame: true })}
        />
      </HeroCard>
      {openSessions.length > 0 && <SectionHeading>In progress</SectionHeading>}
      {openSessions.map(({ session, game }) => (
        <OpenSessionCard
          key={session.id}
          session={session}
          game={game}
          onPress={() => navigation.replace('LiveScoring', { sessionId: session.id, gameId: game.id })}
        />
      ))}
      {otherGames.length > 0 && <SectionHeading>Or pick a saved game</SectionHeading>}
    </>
  );

  return (
    <ScreenFrame title="Live Scoring" onBack={navigation.goBack}>
      <QueryBoundary query={choicesQuery}>
        {(choices) => (
          <RecordList
            items={choices.otherGames}
            header={renderHeader(choices)}
            emptyState={
              <EmptyState
                icon="calendar"
                title="No saved game to pick"
                message="Games that you add ahead of time appear here."
              />
            }
            renderItem={(game) => (
              <GameListCard game={game} onPress={() => navigation.replace('LiveSetup', { gameId: game.id })} />
            )}
          />
        )}
      </QueryBoundary>
    </ScreenFrame>
  );
}

import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { RecordList } from '../../components/layout/RecordList';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { DuplicateGameCard } from '../../components/stats/DuplicateGameCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { Typography } from '../../components/ui/Typography';
import { useDuplicateGames } from '../../hooks/queries/useStats';

export function DuplicateGamesScreen({ navigation }) {
  const duplicatesQuery = useDuplicateGames();
  return (
    <ScreenFrame title="Matches logged twice" onBack={navigation.goBack}>
      <QueryBoundary query={duplicatesQuery}>
        {(duplicates) => (
          <RecordList
            items={duplicates}
            header={
              <Typography color="muted">
                Each pair has the same date and opponent. As one match, the first game counts, and the second only fills
                in a missing score or a player with no stats in the first. Nothing is deleted.
              </Typography>
            }
            emptyState={<EmptyState icon="check" title="No match is logged twice" />}
            renderItem={(duplicate) => <DuplicateGameCard duplicate={duplicate} />}
          />
        )}
      </QueryBoundary>
    </ScreenFrame>
  );
}

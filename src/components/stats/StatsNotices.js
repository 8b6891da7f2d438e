import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../context/DialogContext';
import { useOpenSessions } from '../../hooks/queries/useLiveSessions';
import { useDuplicateChoice } from '../../hooks/useDuplicateChoice';
import { formatScore, getOpponentLabel } from '../../models/game';
import { formatLongDate } from '../../models/localDate';
import { formatCount, joinParts } from '../../utils/text';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { LinkRow } from '../ui/MenuRow';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';

const countMatches = (duplicates) => new Set(duplicates.map((duplicate) => duplicate.primaryGame.id)).size;

/** Warns of the `duplicates` about which the user has not decided yet. */
export function DuplicateGamesNotice({ duplicates }) {
  const navigation = useNavigation();
  const [saveChoice, isSaving] = useDuplicateChoice();
  const pendingDuplicates = duplicates.filter((duplicate) => duplicate.needsReview);
  if (pendingDuplicates.length === 0) return null;

  const gameIds = pendingDuplicates.map(({ game }) => game.id);
  const subject = formatCount(countMatches(pendingDuplicates), 'match is', 'matches are');
  return (
    <Notice tone="warning" message={`${subject} logged twice, and both copies count.`}>
      <Columns>
        <Button label="Count once" isBusy={isSaving} onPress={() => saveChoice(gameIds, true)} />
        <Button label="Review" variant="secondary" onPress={() => navigation.navigate('DuplicateGames')} />
      </Columns>
    </Notice>
  );
}

/** The way back to decisions about `duplicates`, after their notice has gone. */
export function DuplicateGamesLink({ duplicates }) {
  const navigation = useNavigation();
  if (duplicates.length === 0) return null;
  const mergedCount = duplicates.filter((duplicate) => duplicate.isCountedOnce).length;
  return (
    <Panel isCompact>
      <LinkRow
        icon="duplicate"
        label="Matches logged twice"
        description={`${mergedCount} of ${duplicates.length} counted once`}
        onPress={() => navigation.navigate('DuplicateGames')}
      />
    </Panel>
  );
}

/** Points out live history that was never applied, in the games of `playerId` or, if that is null, in all games. */
export function UnappliedSessionsNotice({ playerId }) {
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const openSessions = (useOpenSessions().data ?? []).filter(
    ({ session, game }) => session.cursor > 0 && (!playerId || game.playerIds.includes(playerId)),
  );
  if (openSessions.length === 0) return null;

  const showSessions = () =>
    showMenu({
      title: 'Live history not applied',
      message: 'Open a game and choose Apply to match stats to count it.',
      items: openSessions.map(({ session, game }) => ({
        icon: 'live',
        label: joinParts(getOpponentLabel(game), formatLongDate(game.date)),
        description: `Live score ${formatScore(session)}`,
        onSelect: () => navigation.navigate('LiveScoring', { sessionId: session.id, gameId: game.id }),
      })),
    });

  const gameCount = new Set(openSessions.map(({ game }) => game.id)).size;
  return (
    <Notice
      icon="live"
      message={`${formatCount(gameCount, 'game has', 'games have')} live history that is not in the stats yet.`}
      action={
        <Button label="Show" accessibleName="Show unapplied live history" variant="secondary" onPress={showSessions} />
      }
    />
  );
}

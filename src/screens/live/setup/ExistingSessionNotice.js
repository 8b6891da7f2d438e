import { useNavigation } from '@react-navigation/native';
import { ContinueButton } from '../../../components/live/ContinueButton';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { findOpenSession } from '../../../models/live/liveSession';

/** Offers to carry on with the game's `sessions`, since a second one from the start would count time in goal twice. */
export function ExistingSessionNotice({ gameId, sessions }) {
  const navigation = useNavigation();
  if (sessions.length === 0) return null;
  const openSession = findOpenSession(sessions);
  return (
    <Notice message="This game already has live history. A new session starts from the first period, and its totals are added to the rest.">
      {openSession ? (
        <Button
          icon="live"
          label="Resume Live Scoring"
          onPress={() => navigation.replace('LiveScoring', { sessionId: openSession.id, gameId })}
        />
      ) : (
        <ContinueButton gameId={gameId} />
      )}
    </Notice>
  );
}

import { QueryBoundary } from '../../components/layout/QueryBoundary';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ContinueButton } from '../../components/live/ContinueButton';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Columns } from '../../components/ui/Columns';
import { EmptyState } from '../../components/ui/EmptyState';
import { Panel } from '../../components/ui/Panel';
import { Typography } from '../../components/ui/Typography';
import { useDialogs } from '../../context/DialogContext';
import { useServiceContext } from '../../context/ServiceContext';
import { useGameSessions } from '../../hooks/queries/useLiveSessions';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatScore } from '../../models/game';
import { formatSessionStage, isApplied } from '../../models/live/liveSession';
import { formatLongDate, toLocalDate } from '../../models/localDate';
import { liveSessionSchema } from '../../models/schemas/liveSessionSchema';
import { discardSession } from '../../services/live/liveSessionService';
import { formatCount, joinParts } from '../../utils/text';

const DISCARD_PROMPT = {
  title: 'Discard this session?',
  message: 'Its timeline and provisional totals are deleted for good. The game and its saved stats stay.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

function describeSession(session) {
  // A damaged session must still be listed, so that it can be discarded.
  if (!liveSessionSchema.safeParse(session).success) return 'This session is damaged.';
  return joinParts(
    formatLongDate(toLocalDate(session.createdAt)),
    formatCount(session.trackedPlayerIds.length, 'player'),
    formatSessionStage(session),
  );
}

function SessionPanel({ session, title, onOpen, onDiscard }) {
  const badge = isApplied(session) ? (
    <Badge tone="success" label="In match stats" />
  ) : (
    <Badge tone="warning" label="Provisional" />
  );
  return (
    <Panel title={title} subtitle={describeSession(session)} action={badge}>
      <Typography variant="score">{formatScore(session)}</Typography>
      {isApplied(session) ? (
        <Button variant="secondary" icon="timeline" label="Review" onPress={onOpen} />
      ) : (
        <Columns>
          <Button variant="secondary" icon="delete" label="Discard" onPress={onDiscard} />
          <Button icon="live" label="Resume" onPress={onOpen} />
        </Columns>
      )}
    </Panel>
  );
}

export function LiveHistoryScreen({ navigation, route }) {
  const { gameId } = route.params;
  const context = useServiceContext();
  const { requestConfirmation } = useDialogs();
  const sessionsQuery = useGameSessions(gameId);
  const [confirmDiscard] = useAsyncAction(async (sessionId) => {
    if (await requestConfirmation(DISCARD_PROMPT)) await discardSession(context, sessionId);
  });

  return (
    <ScreenFrame title="Live history" onBack={navigation.goBack}>
      <QueryBoundary query={sessionsQuery}>
        {(sessions) => (
          <ScrollBody>
            {sessions.map((session, index) => (
              <SessionPanel
                key={session.id}
                session={session}
                title={`Session ${index + 1}`}
                onOpen={() => navigation.navigate('LiveScoring', { sessionId: session.id, gameId })}
                onDiscard={() => confirmDiscard(session.id)}
              />
            ))}
            <ContinueButton gameId={gameId} />
            {sessions.length === 0 && (
              <EmptyState icon="history" title="No live history" message="This game has not been scored live.">
                <Button
                  icon="live"
                  label="Start Live Scoring"
                  onPress={() => navigation.replace('LiveSetup', { gameId })}
                />
              </EmptyState>
            )}
          </ScrollBody>
        )}
      </QueryBoundary>
    </ScreenFrame>
  );
}

import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../src/components/ui/Typography';
import { useServiceContext } from '../../../src/context/ServiceContext';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { useCurrentDate } from '../../../src/hooks/useCurrentDate';
import { formatScore, hasScore } from '../../../src/models/game';
import { isApplied } from '../../../src/models/live/liveSession';
import { formatShortDate } from '../../../src/models/localDate';
import { continueSession } from '../../../src/services/live/liveSessionService';
import { SPACING } from '../../../src/styles/tokens';
import { joinParts } from '../../../src/utils/text';
import { FigureGrid } from '../../components/FigureGrid';
import { Pill } from '../../components/Pill';
import { FittedText } from '../../components/RoundButton';
import { RoundList } from '../../components/RoundList';
import { getGameStatusLabel, getGameTitle } from '../../models/gameText';
import { listSummaryFigures } from '../../models/summaryFigures';
import { resetStack } from '../../navigation/resetStack';
import { DeleteGamePill } from './DeleteGamePill';
import { GameBoundary } from './GameBoundary';
import { LinePills } from './LinePills';

function ResultHeader({ game }) {
  const today = useCurrentDate();
  const finishLabel = game.tiebreak ? 'Tiebreak' : game.overtime && 'Overtime';
  return (
    <View style={styles.header}>
      {hasScore(game) && (
        <FittedText variant="score" style={styles.score}>
          {formatScore(game)}
        </FittedText>
      )}
      <View style={styles.result}>
        <Typography variant="captionBold">{joinParts(getGameStatusLabel(game), finishLabel)}</Typography>
        <Typography variant="caption" color="muted">
          {formatShortDate(game.date, today)}
        </Typography>
      </View>
    </View>
  );
}

function LivePills({ detail: { game, sessions, openSession }, navigation }) {
  const context = useServiceContext();
  const gameId = game.id;
  const [resumeScoring] = useAsyncAction(async () => {
    const session = openSession ?? (await continueSession(context, sessions.at(-1).id));
    resetStack(navigation, 'LiveDial', { gameId, sessionId: session.id });
  });

  if (sessions.length === 0) {
    return <Pill label="Live Scoring" icon="live" onPress={() => navigation.navigate('LiveSetup', { gameId })} />;
  }
  return (
    <>
      {sessions.filter(isApplied).map((session) => (
        <Pill
          key={session.id}
          label="Timeline"
          detail={`Up to ${formatScore(session)}`}
          icon="timeline"
          onPress={() => navigation.navigate('LiveTimeline', { gameId, sessionId: session.id })}
        />
      ))}
      <Pill label="Continue live" icon="live" onPress={resumeScoring} />
    </>
  );
}

function GameSummary({ detail, navigation }) {
  const { game, lines, playersById } = detail;
  const gameId = game.id;
  const player = game.mode === 'individual' ? playersById[game.playerIds[0]] : null;
  return (
    <RoundList title={getGameTitle(game, player)} onBack={navigation.goBack}>
      <ResultHeader game={game} />
      <FigureGrid figures={listSummaryFigures(detail)} />
      <LinePills
        lines={lines}
        playersById={playersById}
        onOpenLine={(playerId) => navigation.navigate('LineSummary', { gameId, playerId })}
      />
      <Pill label="Edit" icon="edit" variant="primary" onPress={() => navigation.navigate('GameEdit', { gameId })} />
      <LivePills detail={detail} navigation={navigation} />
      <DeleteGamePill game={game} />
    </RoundList>
  );
}

export function GameSummaryScreen({ navigation, route }) {
  return (
    <GameBoundary gameId={route.params.gameId}>
      {(detail) => <GameSummary detail={detail} navigation={navigation} />}
    </GameBoundary>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  score: { fontSize: 34, lineHeight: 34 },
  result: { flexShrink: 1 },
});

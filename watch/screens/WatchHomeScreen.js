import { StyleSheet, View } from 'react-native';
import { useCurrentDate } from '../../src/hooks/useCurrentDate';
import { formatScore, hasScore } from '../../src/models/game';
import { formatSessionStage } from '../../src/models/live/liveSession';
import { formatShortDate } from '../../src/models/localDate';
import { joinParts } from '../../src/utils/text';
import { ListMessage } from '../components/ListText';
import { Pill } from '../components/Pill';
import { ButtonGrid, FittedText, RoundButton } from '../components/RoundButton';
import { RoundList } from '../components/RoundList';
import { RoundQueryBoundary } from '../components/RoundQueryBoundary';
import { useGameEntries } from '../hooks/useScorebook';
import { getGameStatusLabel, getGameTitle } from '../models/gameText';

const START_BUTTONS = [
  { purpose: 'individual', label: 'Individual', icon: 'player', variant: 'tinted' },
  { purpose: 'coach', label: 'Coach', icon: 'coach', variant: 'tinted' },
  { purpose: 'live', label: 'Live', icon: 'live', variant: 'primary' },
];

function ResumePill({ entry: { game, session, player }, navigation }) {
  return (
    <Pill
      label="Resume"
      detail={joinParts(formatSessionStage(session), getGameTitle(game, player))}
      value={formatScore(session)}
      variant="warning"
      onPress={() => navigation.navigate('LiveDial', { gameId: game.id, sessionId: session.id })}
    />
  );
}

function GamePill({ entry: { game, player }, navigation }) {
  const today = useCurrentDate();
  return (
    <Pill
      label={getGameTitle(game, player)}
      detail={joinParts(getGameStatusLabel(game), formatShortDate(game.date, today))}
      value={hasScore(game) && formatScore(game)}
      onPress={() => navigation.navigate(game.status === 'draft' ? 'GameEdit' : 'GameSummary', { gameId: game.id })}
    />
  );
}

function HomeList({ entries, navigation }) {
  const liveEntries = entries.filter((entry) => entry.session);
  const otherEntries = entries.filter((entry) => !entry.session);
  return (
    <RoundList
      title="Creasebook"
      items={otherEntries}
      footer={
        <ButtonGrid>
          <RoundButton label="Players" icon="team" caption="Players" onPress={() => navigation.navigate('Players')} />
        </ButtonGrid>
      }
      renderItem={(entry) => <GamePill entry={entry} navigation={navigation} />}
    >
      {liveEntries.map((entry) => (
        <ResumePill key={entry.id} entry={entry} navigation={navigation} />
      ))}
      <View style={styles.startRow}>
        {START_BUTTONS.map(({ purpose, ...button }) => (
          <View key={purpose} style={styles.startItem}>
            <RoundButton {...button} onPress={() => navigation.navigate('PlayerPicker', { purpose })} />
            <FittedText aria-hidden variant="number" style={styles.startLabel}>
              {button.label}
            </FittedText>
          </View>
        ))}
      </View>
      {entries.length === 0 && <ListMessage>No games yet – add your first game.</ListMessage>}
    </RoundList>
  );
}

export function WatchHomeScreen({ navigation }) {
  return (
    <RoundQueryBoundary query={useGameEntries()}>
      {(entries) => <HomeList entries={entries} navigation={navigation} />}
    </RoundQueryBoundary>
  );
}

const styles = StyleSheet.create({
  startRow: { flexDirection: 'row' },
  startItem: { flex: 1, alignItems: 'center' },
  startLabel: { fontSize: 13 },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { ContinueButton } from '../../../components/live/ContinueButton';
import { LiveBoxScore } from '../../../components/live/LiveBoxScore';
import { TimelineList } from '../../../components/live/TimelineList';
import { HeroCard } from '../../../components/ui/HeroCard';
import { useLiveState } from '../../../context/LiveStateContext';
import { formatScore, getOpponentLabel } from '../../../models/game';
import { CONTENT_MAX_WIDTH_DP, SPACING } from '../../../styles/tokens';
import { SessionTabs } from './SessionTabs';

const APPLIED_BADGES = [{ label: 'In match stats', tone: 'success' }];

/** The read-only view of an applied session. */
export function SessionReview({ participants }) {
  const liveState = useLiveState();
  const { game, playersById } = participants;
  const [tab, setTab] = useState('timeline');
  return (
    <View style={styles.page}>
      <View style={styles.header}>
        <HeroCard
          eyebrow={`vs ${getOpponentLabel(game)}`}
          title={formatScore(liveState.score)}
          titleVariant="score"
          badges={APPLIED_BADGES}
        >
          <ContinueButton gameId={game.id} />
        </HeroCard>
        <SessionTabs value={tab} onChange={setTab} />
      </View>
      {tab === 'timeline' ? (
        <TimelineList liveState={liveState} playersById={playersById} />
      ) : (
        <ScrollBody>
          <LiveBoxScore liveState={liveState} participants={participants} />
        </ScrollBody>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: CONTENT_MAX_WIDTH_DP },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});

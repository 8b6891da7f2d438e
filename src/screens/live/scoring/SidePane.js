import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { LiveBoxScore } from '../../../components/live/LiveBoxScore';
import { TimelineList } from '../../../components/live/TimelineList';
import { Typography } from '../../../components/ui/Typography';
import { useDelayedLiveState } from '../../../context/LiveStateContext';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { SPACING } from '../../../styles/tokens';

/** The timeline and the running box score, beside the cards on a tablet. */
export function SidePane({ participants, onPressAction }) {
  const styles = useStyles();
  const liveState = useDelayedLiveState();
  // The next tap may interrupt the large box score. The timeline must not be deferred: FlashList mutates its layout
  // during render, so an interrupted render gives it undefined items.
  const deferredState = useDeferredValue(liveState);
  return (
    <View style={styles.pane}>
      <Typography role="heading" aria-level={2} variant="heading" style={styles.title}>
        Timeline
      </Typography>
      <View style={styles.timeline}>
        <TimelineList liveState={liveState} playersById={participants.playersById} onPressAction={onPressAction} />
      </View>
      <View style={styles.boxScore}>
        <ScrollBody>
          <LiveBoxScore liveState={deferredState} participants={participants} />
        </ScrollBody>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  pane: { flex: 1, borderLeftWidth: 1, borderLeftColor: palette.edge },
  title: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
  timeline: { flex: 2 },
  boxScore: { flex: 3, paddingTop: SPACING.sm, borderTopWidth: 1, borderTopColor: palette.edge },
}));

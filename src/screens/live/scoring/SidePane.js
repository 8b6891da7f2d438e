import { useDeferredValue, useEffect, useState } from 'react';
import { View } from 'react-native';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { LiveBoxScore } from '../../../components/live/LiveBoxScore';
import { TimelineList } from '../../../components/live/TimelineList';
import { Typography } from '../../../components/ui/Typography';
import { useLiveState } from '../../../context/LiveStateContext';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { SPACING } from '../../../styles/tokens';

/**
 * Follows `value` one task later. Unlike useDeferredValue, the render cannot be interrupted: FlashList mutates its
 * layout during render, so an interrupted render gives it undefined items.
 */
function useDelayedValue(value) {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDelayedValue(value));
    return () => clearTimeout(timer);
  }, [value]);
  return delayedValue;
}

/** The timeline and the running box score, beside the cards on a tablet. */
export function SidePane({ participants, onPressAction }) {
  const styles = useStyles();
  // The pad shows a tap first, then the timeline, then the large box score.
  const liveState = useDelayedValue(useLiveState());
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

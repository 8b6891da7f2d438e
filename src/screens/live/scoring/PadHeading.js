import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/ui/Typography';
import { useDelayedLiveState } from '../../../context/LiveStateContext';
import { summarizeCounters } from '../../../models/live/actionText';
import { computeLiveCounters } from '../../../models/live/liveTotals';
import { SPACING } from '../../../styles/tokens';

export const PAD_HEADING_HEIGHT_DP = 24;

function LineSummary({ lineKey, role }) {
  const { session, activeActions } = useDelayedLiveState();
  const countersByLine = useMemo(() => computeLiveCounters(session, activeActions), [session, activeActions]);
  return (
    <Typography variant="small" color="muted" maxFontSizeMultiplier={1.15}>
      {summarizeCounters(role, countersByLine[lineKey])}
    </Typography>
  );
}

/** The line above a pad: whose it is, and their running totals or the pending free position. */
export function PadHeading({ title, lineKey, role, isFreePosition }) {
  return (
    <View style={styles.heading}>
      <Typography variant="bodyBold" numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.title}>
        {title}
      </Typography>
      {isFreePosition ? (
        <Typography variant="smallBold" color="warning" maxFontSizeMultiplier={1.15}>
          Next shot: free position
        </Typography>
      ) : (
        lineKey && <LineSummary lineKey={lineKey} role={role} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    height: PAD_HEADING_HEIGHT_DP,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
});

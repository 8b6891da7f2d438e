import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/ui/Typography';
import { useLiveValue } from '../../../context/LiveStateContext';
import { summarizeCounters } from '../../../models/live/actionText';
import { SPACING } from '../../../styles/tokens';

export const PAD_HEADING_HEIGHT_DP = 24;

function LineSummary({ lineKey, role }) {
  const summary = useLiveValue(({ countersByLine }) => summarizeCounters(role, countersByLine[lineKey]));
  return (
    <Typography variant="small" color="muted" maxFontSizeMultiplier={1.15}>
      {summary}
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

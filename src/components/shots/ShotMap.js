import { StyleSheet, View } from 'react-native';
import { drawLegendIcon, drawShotChart, MAX_MARKER_COUNT } from '../../drawing/shots/shotChart';
import { countOutcome, describeShotChart, OUTCOME_LABELS, SHOT_SIDES } from '../../models/shots/shotTotals';
import { SPACING } from '../../styles/tokens';
import { formatCount } from '../../utils/text';
import { Drawing } from '../ui/Drawing';
import { Typography } from '../ui/Typography';
import { FieldImage } from './FieldImage';

function LegendItem({ outcome, shotCount }) {
  return (
    <View accessible role="group" aria-label={`${OUTCOME_LABELS[outcome]}: ${shotCount}`} style={styles.legendItem}>
      <Drawing drawing={drawLegendIcon(outcome)} style={styles.legendIcon} />
      <Typography variant="small">{OUTCOME_LABELS[outcome]}</Typography>
      <Typography variant="smallBold">{shotCount}</Typography>
    </View>
  );
}

/** The markers of a chart of listShotCharts, with their legend. */
export function ShotMap({ chart }) {
  const { side, discipline, shots } = chart;
  return (
    <>
      <FieldImage drawing={drawShotChart(discipline, shots)} label={`Shot chart. ${describeShotChart(chart)}`} />
      <View style={styles.legend}>
        {SHOT_SIDES[side].outcomes.map((outcome) => (
          <LegendItem key={outcome} outcome={outcome} shotCount={countOutcome(shots, outcome)} />
        ))}
      </View>
      {shots.length > MAX_MARKER_COUNT && (
        <Typography variant="small" color="muted" isCentered>
          The field shows the latest {MAX_MARKER_COUNT} shots. The figures count all {shots.length}.
        </Typography>
      )}
    </>
  );
}

export function UnlocatedShotsNote({ shotCount }) {
  if (shotCount === 0) return null;
  return (
    <Typography variant="small" color="muted" isCentered>
      {formatCount(shotCount, 'shot has', 'shots have')} no location.
    </Typography>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  legendIcon: { width: 22 },
});

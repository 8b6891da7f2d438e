import { View } from 'react-native';
import { Typography } from '../../../src/components/ui/Typography';
import { FIGURES } from '../../../src/models/figures';
import { STAT_KEYS } from '../../../src/models/stats';
import { RADIUS, SPACING } from '../../../src/styles/tokens';
import { toggleItem } from '../../../src/utils/collections';
import { LargeStepper } from '../../components/LargeStepper';
import { ErrorMessage, ListMessage, SectionLabel } from '../../components/ListText';
import { TogglePill } from '../../components/Pill';
import { createRoundStyles } from '../../styles/createRoundStyles';

const COUNTER_KEYS = STAT_KEYS.filter((key) => key !== 'minutes' && key !== 'seconds');
const PREVIEW_FIGURES = [...COUNTER_KEYS, 'timeInGoal'].map((key) => FIGURES[key]);

/** One `line` of buildApplyPlan. `onChange` receives the changed fields of `choices`. */
export function ApplyLinePreview({ line, label, choices: { secondsInGoal, didNotPlayIds = [] }, onChange }) {
  const { playerId, saved, live, result } = line;
  const styles = useStyles();
  const figures = PREVIEW_FIGURES.filter((figure) => figure.getValue(live) > 0);

  return (
    <View role="group" aria-label={label} style={styles.line}>
      <SectionLabel>{label}</SectionLabel>
      {line.errors.map((error) => (
        <ErrorMessage key={error}>{error}</ErrorMessage>
      ))}
      {figures.some((figure) => figure.getValue(saved) > 0) && (
        <ListMessage color="warning">Adds to stats that are already saved.</ListMessage>
      )}
      {figures.map(({ key, label: figureLabel, formatValue }) => (
        <View key={key} accessible style={styles.figure}>
          <Typography variant="caption" color="muted">
            {figureLabel}
          </Typography>
          <Typography variant="captionBold">
            {formatValue(saved)} + {formatValue(live)} = {formatValue(result)}
          </Typography>
        </View>
      ))}
      {figures.length === 0 && !line.isEmpty && <ListMessage>No change</ListMessage>}
      {line.isGoalkeeper && (
        <LargeStepper
          label="Time in goal"
          accessibleName={`Time in goal of ${label}`}
          value={live.minutes}
          valueText={FIGURES.timeInGoal.formatValue(live)}
          onChange={(minutes) => onChange({ secondsInGoal: { ...secondsInGoal, [playerId]: minutes * 60 } })}
        />
      )}
      {line.isEmpty && (
        <TogglePill
          label="Did not play"
          isChecked={result.didNotPlay}
          disabled={saved.didNotPlay}
          onChange={() => onChange({ didNotPlayIds: toggleItem(didNotPlayIds, playerId) })}
        />
      )}
    </View>
  );
}

const useStyles = createRoundStyles(({ palette }) => ({
  line: { gap: SPACING.xs },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: palette.card,
  },
}));

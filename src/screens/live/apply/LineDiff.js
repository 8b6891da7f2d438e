import { useState } from 'react';
import { View } from 'react-native';
import { DurationSteppers, toTotalSeconds } from '../../../components/live/DurationSteppers';
import { Badge } from '../../../components/ui/Badge';
import { FieldMessage } from '../../../components/ui/Field';
import { Panel } from '../../../components/ui/Panel';
import { Typography } from '../../../components/ui/Typography';
import { listChangedFigures } from '../../../models/live/applyPlan';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { SPACING } from '../../../styles/tokens';

function FigureSum({ label, saved, live, result, hasSavedValue }) {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`${label}: ${saved} + ${live} = ${result}`} style={styles.row}>
      <Typography variant="small" style={styles.label}>
        {label}
      </Typography>
      {hasSavedValue && <Badge tone="warning" label="Already has a figure" />}
      <Typography variant="small" color="muted">
        {saved} + {live} =
      </Typography>
      <Typography variant="bodyBold" style={styles.result}>
        {result}
      </Typography>
    </View>
  );
}

function TimeInGoalEditor({ playerLabel, initialTime, onChange }) {
  const [time, setTime] = useState({ minutes: initialTime.minutes, seconds: initialTime.seconds });

  function handleChange(nextTime) {
    setTime(nextTime);
    onChange(toTotalSeconds(nextTime));
  }

  return (
    <DurationSteppers labelSuffix=" in goal" nameSuffix={`, ${playerLabel}`} value={time} onChange={handleChange} />
  );
}

/** One line of the Apply plan as saved + live = result. */
export function LineDiff({ line, playerLabel, onChangeSecondsInGoal }) {
  const figures = listChangedFigures(line);
  return (
    <Panel title={playerLabel}>
      {figures.length > 0 && (
        <View role="group" aria-label={playerLabel}>
          {figures.map((figure) => (
            <FigureSum key={figure.label} {...figure} />
          ))}
        </View>
      )}
      {line.isGoalkeeper && (
        <TimeInGoalEditor playerLabel={playerLabel} initialTime={line.live} onChange={onChangeSecondsInGoal} />
      )}
      {line.errors.map((error) => (
        <FieldMessage key={error} error={error} />
      ))}
    </Panel>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: 32,
    columnGap: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: palette.edge,
  },
  label: { flexGrow: 1 },
  result: { minWidth: 18, paddingVertical: 6, textAlign: 'right' },
}));

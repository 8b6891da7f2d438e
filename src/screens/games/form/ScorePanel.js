import { View } from 'react-native';
import { getStatusBadge } from '../../../components/games/gameBadges';
import { Badge } from '../../../components/ui/Badge';
import { Panel } from '../../../components/ui/Panel';
import { Stepper } from '../../../components/ui/Stepper';
import { SwitchRow } from '../../../components/ui/ToggleRows';

export function ScorePanel({ form: { values, hints, getFieldProps } }) {
  return (
    <Panel title="Score" action={<Badge {...getStatusBadge({ ...values, status: 'saved' })} />}>
      <Stepper label="Our score" {...getFieldProps('ourScore')} />
      <Stepper label="Their score" {...getFieldProps('theirScore')} />
      <View>
        <SwitchRow label="Overtime" {...getFieldProps('overtime')} />
        <SwitchRow
          label="Tiebreak"
          description={values.overtime ? hints.tiebreak : 'Only after overtime'}
          disabled={!values.overtime}
          {...getFieldProps('tiebreak')}
        />
      </View>
    </Panel>
  );
}

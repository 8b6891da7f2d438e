import { useNavigation } from '@react-navigation/native';
import { useIsPro } from '../../hooks/pro/useIsPro';
import { Badge } from '../ui/Badge';
import { LinkRow } from '../ui/MenuRow';
import { Panel } from '../ui/Panel';

/** Opens the shot chart for `filter`, a Stats filter. It loads no data itself. */
export function ShotChartLink({ filter }) {
  const navigation = useNavigation();
  const isPro = useIsPro();
  return (
    <Panel isCompact>
      <LinkRow
        icon="shotChart"
        label="Season shot chart"
        description="Percentages by zone and by player"
        {...(!isPro && { trailing: <Badge label="Pro" tone="info" /> })}
        onPress={() => navigation.navigate('ShotChart', { filter })}
      />
    </Panel>
  );
}

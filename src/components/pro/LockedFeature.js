import { useNavigation } from '@react-navigation/native';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';

/**
 * Replaces a feature while Pro is not owned. `children` are an optional preview of it, and the Pro screen lists the
 * feature with `featureKey` first.
 */
export function LockedFeature({ title, message, featureKey, children }) {
  const navigation = useNavigation();
  return (
    <Panel title={title} subtitle={message} action={<Badge label="Pro" tone="info" />}>
      {children}
      <Button
        variant="tinted"
        icon="pro"
        label="See what Pro adds"
        onPress={() => navigation.navigate('Pro', { featureKey })}
      />
    </Panel>
  );
}

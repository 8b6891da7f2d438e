import { View } from 'react-native';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Panel } from '../../components/ui/Panel';
import { RadioRow } from '../../components/ui/ToggleRows';
import { useAppearance } from '../../hooks/queries/useSetting';
import { useAsyncAction } from '../../hooks/useAsyncAction';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System', description: 'Follows your device’s setting' },
  { value: 'light', label: 'Light', description: 'Easiest to read in sunshine' },
  { value: 'dark', label: 'Dark', description: 'For night games and the bus home' },
];

export function AppearanceScreen({ navigation }) {
  const appearance = useAppearance();
  const [saveAppearance] = useAsyncAction(appearance.saveValue);
  return (
    <ScreenFrame title="Appearance" onBack={navigation.goBack}>
      <ScrollBody>
        <Panel isCompact>
          <View role="radiogroup" aria-label="Appearance">
            {APPEARANCE_OPTIONS.map(({ value, ...rowProps }) => (
              <RadioRow
                key={value}
                {...rowProps}
                isSelected={value === appearance.value}
                onPress={() => saveAppearance(value)}
              />
            ))}
          </View>
        </Panel>
      </ScrollBody>
    </ScreenFrame>
  );
}

import { View } from 'react-native';
import { useLiveRegion } from '../../hooks/useScreenReader';

/** Makes screen readers speak its content when that changes. `text` is the content as a string. */
export function LiveRegion({ text, children }) {
  useLiveRegion(text);
  return (
    <View aria-live="polite" collapsable={false}>
      {children}
    </View>
  );
}

import { Platform, Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET_DP } from '../../styles/tokens';

// iOS has no trait for a tab, so VoiceOver would read it as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The base of every control: minimum size, pressed feedback and a role. `onPress` gets no event argument. */
export function Touchable({ role = 'button', label, disabled = false, onPress, style, ...pressableProps }) {
  return (
    <Pressable
      role={role === 'tab' ? TAB_ROLE : role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_DP, minWidth: TOUCH_TARGET_DP },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

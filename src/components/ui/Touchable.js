import { createContext, use } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { OPACITY, TOUCH_TARGET_DP } from '../../styles/tokens';

// iOS has no trait for a tab, so VoiceOver would read it as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const renderStandardPressable = ({ disabled, style, onPress, ...pressableProps }) => (
  <Pressable
    disabled={disabled}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    onPress={() => onPress()}
    {...pressableProps}
  />
);

/** The function that renders each Touchable in a subtree. MultiTouchArea provides another. */
export const PressableRendererContext = createContext(renderStandardPressable);

/** The base of every control: minimum size, pressed feedback and a role. `onPress` gets no event argument. */
export function Touchable({ role = 'button', label, disabled = false, style, ...pressableProps }) {
  const renderPressable = use(PressableRendererContext);
  return renderPressable({
    role: role === 'tab' ? TAB_ROLE : role,
    'aria-label': label,
    disabled,
    style: [styles.target, style],
    ...pressableProps,
  });
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_DP, minWidth: TOUCH_TARGET_DP },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});

import { createContext, use, useRef } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { LastPressedContext } from '../../context/LastPressedContext';
import { DISABLED_OPACITY, TOUCH_TARGET_DP } from '../../styles/tokens';

// iOS has no trait for a tab, so VoiceOver would read it as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

function StandardPressable({ disabled, style, ...pressableProps }) {
  return (
    <Pressable
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

/** `Component` implements each Touchable in a subtree. MultiTouchArea provides another. */
export const PressableContext = createContext({ Component: StandardPressable });

/** The base of every control: minimum size, pressed feedback and a role. `onPress` gets no event argument. */
export function Touchable({ role = 'button', label, disabled = false, onPress, style, ...pressableProps }) {
  const { Component } = use(PressableContext);
  const onPressElement = use(LastPressedContext);
  const elementRef = useRef(null);

  function handlePress() {
    onPressElement(elementRef.current);
    onPress();
  }

  return (
    <Component
      ref={elementRef}
      role={role === 'tab' ? TAB_ROLE : role}
      aria-label={label}
      disabled={disabled}
      style={[styles.target, style]}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_DP, minWidth: TOUCH_TARGET_DP },
  pressed: { opacity: 0.6 },
  disabled: { opacity: DISABLED_OPACITY },
});

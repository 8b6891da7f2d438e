import { createContext, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '../../hooks/useStableCallback';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { DISABLED_OPACITY, RADIUS, TOUCH_TARGET_DP } from '../../styles/tokens';
import { PressableContext } from '../ui/Touchable';
import { createPressQueue } from './createPressQueue';

/** A scorer may hold a button until the play ends, so the library's limit of 500 ms would drop taps. */
const MAX_PRESS_DURATION_MS = 10 * 60 * 1000;
/** The highlight outlasts the touch, so that it can be seen once the thumb has lifted. */
const HIGHLIGHT_DELAY_MS = 100;
const HIGHLIGHT_OPACITY = 0.4;

const PressQueueContext = createContext(null);

function createPressGesture({ highlight, onBegin, onRelease, onFinalize, onLongPress }) {
  const tap = Gesture.Tap()
    .maxDuration(MAX_PRESS_DURATION_MS)
    .maxDelay(0)
    .maxDistance(TOUCH_TARGET_DP)
    .shouldCancelWhenOutside(false)
    .onBegin(() => {
      highlight.set(HIGHLIGHT_OPACITY);
      scheduleOnRN(onBegin);
    })
    .onStart(() => scheduleOnRN(onRelease))
    .onFinalize(() => {
      highlight.set(withDelay(HIGHLIGHT_DELAY_MS, withTiming(0, { duration: 0 })));
      scheduleOnRN(onFinalize);
    });
  if (!onLongPress) return tap;
  const longPress = Gesture.LongPress().onStart(() => scheduleOnRN(onLongPress));
  return Gesture.Race(longPress, tap);
}

function GesturePressable({ role, disabled, style, onPress, onLongPress, children, ...viewProps }) {
  const styles = useStyles();
  const { beginPress, releasePress, removePress } = use(PressQueueContext);
  const highlight = useSharedValue(0);
  const highlightStyle = useAnimatedStyle(() => ({ opacity: highlight.get() }));

  const runPress = useStableCallback(() => {
    if (!disabled) onPress();
    return !disabled;
  });
  useEffect(() => () => removePress(runPress), [removePress, runPress]);

  // TalkBack, Switch Access and keyboards send a click without a pointer.
  function handleClick({ nativeEvent }) {
    if (!nativeEvent.pointerType) runPress();
  }

  const gesture = createPressGesture({
    highlight,
    onBegin: () => beginPress(runPress),
    onRelease: () => releasePress(runPress),
    onFinalize: () => removePress(runPress),
    onLongPress,
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role={role}
        aria-disabled={disabled}
        tabIndex={disabled ? -1 : 0}
        style={[style, disabled && styles.disabled]}
        onAccessibilityTap={runPress}
        onClick={handleClick}
        {...viewProps}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.highlight, highlightStyle]} />
        {children}
      </View>
    </GestureDetector>
  );
}

const GESTURE_PRESSABLE = { Component: GesturePressable };

/**
 * A view in which each Touchable recognizes its own touches, on the UI thread. Pressable shares one responder across
 * the app, so it drops a tap that starts before the previous finger has lifted.
 */
export function MultiTouchArea({ style, children }) {
  const [pressQueue] = useState(createPressQueue);
  return (
    <GestureHandlerRootView style={style}>
      <PressQueueContext value={pressQueue}>
        <PressableContext value={GESTURE_PRESSABLE}>{children}</PressableContext>
      </PressQueueContext>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  disabled: { opacity: DISABLED_OPACITY },
  highlight: { borderRadius: RADIUS.control, backgroundColor: palette.inputEdge, pointerEvents: 'none' },
}));

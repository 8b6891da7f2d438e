import { Gesture, GestureDetector, GestureHandlerRootView, PointerType } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '../../hooks/useStableCallback';
import { OPACITY, TOUCH_TARGET_DP } from '../../styles/tokens';
import { PressableRendererContext } from '../ui/Touchable';

/** A scorer may hold a button until the play ends, so the library's limit of 500 ms would drop taps. */
const MAX_PRESS_DURATION_MS = 10 * 60 * 1000;
/** The pressed look outlasts the touch, so that it can be seen once the thumb has lifted. */
const RELEASE_DELAY_MS = 100;

function createPressGesture({ opacity, onTap, onLongPress }) {
  const tap = Gesture.Tap()
    .maxDuration(MAX_PRESS_DURATION_MS)
    .maxDistance(TOUCH_TARGET_DP)
    .shouldCancelWhenOutside(false)
    .onBegin(() => opacity.set(OPACITY.pressed))
    .onStart(({ pointerType }) => scheduleOnRN(onTap, pointerType))
    .onFinalize(() => opacity.set(withDelay(RELEASE_DELAY_MS, withTiming(1, { duration: 0 }))));
  if (!onLongPress) return tap;
  const longPress = Gesture.LongPress().onStart(() => scheduleOnRN(onLongPress));
  return Gesture.Race(longPress, tap);
}

function GesturePressable({ role, disabled, style, onPress, onLongPress, ...viewProps }) {
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: disabled ? OPACITY.disabled : opacity.get() }));

  // `disabled` is read on release, because another finger's tap may enable the control during the press.
  const handlePress = useStableCallback(() => {
    if (!disabled) onPress();
  });

  function handleTap(pointerType) {
    // A key press on a button also arrives as a click.
    if (pointerType !== PointerType.KEY || role !== 'button') handlePress();
  }

  // TalkBack, Switch Access and keyboards send a click without a pointer.
  function handleClick({ nativeEvent }) {
    if (!nativeEvent.pointerType) handlePress();
  }

  return (
    <GestureDetector gesture={createPressGesture({ opacity, onTap: handleTap, onLongPress })} touchAction="pan-y">
      <Animated.View
        accessible
        role={role}
        aria-disabled={disabled}
        tabIndex={disabled ? -1 : 0}
        style={[style, opacityStyle]}
        onAccessibilityTap={handlePress}
        onClick={handleClick}
        {...viewProps}
      />
    </GestureDetector>
  );
}

const renderGesturePressable = (props) => <GesturePressable {...props} />;

/**
 * A view in which each Touchable recognizes its own touches, on the UI thread. Pressable shares one responder across
 * the app, so it drops a tap that starts before the previous finger has lifted.
 */
export function MultiTouchArea({ children, ...viewProps }) {
  return (
    <GestureHandlerRootView {...viewProps}>
      <PressableRendererContext value={renderGesturePressable}>{children}</PressableRendererContext>
    </GestureHandlerRootView>
  );
}

import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_THRESHOLD_DP = 60;
const IDENTITY_TRANSFORM = { scale: 1, x: 0, y: 0 };

/** Limits the translation so that the scaled content still covers a viewport of `size`. */
function clampTransform({ scale, x, y }, size) {
  'worklet';
  const maxX = (size.width * (scale - 1)) / 2;
  const maxY = (size.height * (scale - 1)) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Multiplies the scale by `factor`, keeping the content under the viewport's `point` fixed. */
function zoomAtPoint(transform, factor, point, size) {
  'worklet';
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  const x = transform.x * ratio + (point.x - size.width / 2) * (1 - ratio);
  const y = transform.y * ratio + (point.y - size.height / 2) * (1 - ratio);
  return clampTransform({ scale, x, y }, size);
}

function createGesture({ transform, size, onSwipe }) {
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(zoomAtPoint(transform.get(), scaleChange, { x: focalX, y: focalY }, size.get()));
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_THRESHOLD_DP)
    .onStart((point) => {
      const isZoomed = transform.get().scale > 1;
      transform.set(
        withTiming(
          isZoomed ? IDENTITY_TRANSFORM : zoomAtPoint(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, point, size.get()),
        ),
      );
    });

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      const moved = { scale, x: x + changeX, y: y + changeY };
      transform.set(scale > 1 ? clampTransform(moved, size.get()) : { ...moved, y: 0 });
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (transform.get().scale > 1) return;
      if (isCompleted && Math.abs(translationX) > SWIPE_THRESHOLD_DP) scheduleOnRN(onSwipe, -Math.sign(translationX));
      transform.set(withTiming(IDENTITY_TRANSFORM));
    });

  return Gesture.Simultaneous(pinch, pan, doubleTap);
}

/** Zooms `children` by pinch or double tap. While not zoomed, a swipe calls `onSwipe(1)` (left) or `onSwipe(-1)`. */
export function ZoomableView({ onSwipe, children }) {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const size = useSharedValue({ width: 0, height: 0 });
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={createGesture({ transform, size, onSwipe })}>
        <View
          collapsable={false}
          style={styles.viewport}
          onLayout={({ nativeEvent: { layout } }) => size.set({ width: layout.width, height: layout.height })}
        >
          <Animated.View style={[styles.fill, styles.content, animatedStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  content: { pointerEvents: 'none' },
});

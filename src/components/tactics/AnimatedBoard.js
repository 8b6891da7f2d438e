import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { sortItemsForDrawing } from '../../drawing/stepDrawing';
import { buildStepAnimation } from '../../models/play/stepAnimation';
import { BoardSurface, getDpPerUnit, getMarkerStyle, Marker } from './BoardSurface';

function AnimatedMarker({ field, item, dpPerUnit, keyframes, sharedTimeMs }) {
  const timesMs = keyframes.map((keyframe) => keyframe.timeMs);
  const xValues = keyframes.map((keyframe) => keyframe.point[0]);
  const yValues = keyframes.map((keyframe) => keyframe.point[1]);
  const animatedStyle = useAnimatedStyle(() => {
    const x = interpolate(sharedTimeMs.get(), timesMs, xValues, 'clamp');
    const y = interpolate(sharedTimeMs.get(), timesMs, yValues, 'clamp');
    return getMarkerStyle([x, y], dpPerUnit);
  });
  return <Marker field={field} item={item} dpPerUnit={dpPerUnit} animatedStyle={animatedStyle} />;
}

/**
 * Animates `step` once from its start and calls `onEnd`; remount it to start again. With `isMotionReduced` the step
 * lasts as long, but its items stay still.
 */
export function AnimatedBoard({ field, step, nextStep, width, isPlaying, speed, isMotionReduced, onEnd }) {
  const { durationMs, keyframesById } = buildStepAnimation(field, step, nextStep);
  const sharedTimeMs = useSharedValue(0);
  const sharedStartTimeMs = useSharedValue(0);

  useEffect(() => {
    if (!isPlaying) return undefined;
    // The timing is the playback clock, so it must not be skipped when motion is reduced.
    const config = {
      duration: (durationMs - sharedTimeMs.get()) / speed,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    sharedTimeMs.set(
      withTiming(durationMs, config, (isFinished) => {
        'worklet';
        if (isFinished) scheduleOnRN(onEnd);
      }),
    );
    return () => cancelAnimation(sharedTimeMs);
  }, [isPlaying, speed, durationMs, sharedTimeMs, onEnd]);

  return (
    <BoardSurface field={field} step={step} width={width}>
      {sortItemsForDrawing(step.items).map((item) => (
        <AnimatedMarker
          key={item.id}
          field={field}
          item={item}
          dpPerUnit={getDpPerUnit(field, width)}
          keyframes={keyframesById[item.id]}
          sharedTimeMs={isMotionReduced ? sharedStartTimeMs : sharedTimeMs}
        />
      ))}
    </BoardSurface>
  );
}

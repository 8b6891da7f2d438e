import { Gesture, State } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { FIELD_MARGIN } from '../../drawing/fieldDrawing';
import { findCarrier, getItemPoint, isBall, isThrowKind } from '../../models/play/boardElements';
import { findNearest, getDistance, translatePoint } from '../../models/play/geometry';
import { PLAY_LIMITS, STROKE_KIND_LABELS } from '../../models/play/play';
import { TOUCH_TARGET_DP } from '../../styles/tokens';

// Worklets are not hoisted, so each is defined before its callers.

const DRAG_THRESHOLD_DP = 4;
const DRAW_THRESHOLD_DP = 10;
const SAMPLE_SPACING_DP = 3;

/** What the board shows during a gesture: dragged items' points by id, and the stroke being drawn. */
export const EMPTY_FEEDBACK = { pointsById: {}, path: [] };

function listDragTargets(field, items) {
  const balls = items
    .filter(isBall)
    .map((ball) => ({ id: ball.id, point: getItemPoint(field, ball), carrierId: findCarrier(field, items, ball)?.id }));
  return items.map((item) => ({
    id: item.id,
    point: getItemPoint(field, item),
    carriedBalls: balls.filter((ball) => ball.carrierId === item.id),
  }));
}

function clampToField(field, point) {
  'worklet';
  return [Math.min(field.width, Math.max(0, point[0])), Math.min(field.length, Math.max(0, point[1]))];
}

function getEventPoint(config, event) {
  'worklet';
  return [event.x / config.dpPerUnit - FIELD_MARGIN, event.y / config.dpPerUnit - FIELD_MARGIN];
}

function startSession(config, point) {
  'worklet';
  const target = findNearest(config.dragTargets, config.touchRadius, (candidate) =>
    getDistance(candidate.point, point),
  );
  return { stepOrder: config.stepOrder, target, origin: point, current: point, samples: [point], hasMoved: false };
}

function advanceSession(config, session, point) {
  'worklet';
  const { origin, samples, target } = session;
  const thresholdDp = target && !config.isDrawing ? DRAG_THRESHOLD_DP : DRAW_THRESHOLD_DP;
  const isSampleDue =
    config.isCurved &&
    samples.length < PLAY_LIMITS.pointsPerStroke - 1 &&
    getDistance(samples[samples.length - 1], point) * config.dpPerUnit >= SAMPLE_SPACING_DP;
  return {
    ...session,
    current: point,
    samples: isSampleDue ? samples.concat([point]) : samples,
    hasMoved: session.hasMoved || getDistance(origin, point) * config.dpPerUnit >= thresholdDp,
  };
}

function computeFeedback(config, session) {
  'worklet';
  const { origin, current, samples, target } = session;
  if (!session.hasMoved) return EMPTY_FEEDBACK;
  if (config.isDrawing)
    return { pointsById: {}, path: samples.concat([current]).map((point) => clampToField(config.field, point)) };
  if (!target) return EMPTY_FEEDBACK;

  const targetPoint = clampToField(config.field, translatePoint(target.point, origin, current));
  const pointsById = { [target.id]: targetPoint };
  for (const ball of target.carriedBalls)
    pointsById[ball.id] = clampToField(config.field, translatePoint(ball.point, target.point, targetPoint));
  return { pointsById, path: [] };
}

/**
 * Builds the board's only gesture. It runs on the UI thread and writes to the shared values `sharedSession` and
 * `sharedFeedback`; React is called once, on release, through `onTap(point, touchRadius)`, `onDrop(itemId, point)` or
 * `onDraw(kind, path)`. Points are in field units.
 */
export function createBoardGesture({
  field,
  step,
  tool,
  dpPerUnit,
  sharedSession,
  sharedFeedback,
  onTap,
  onDrop,
  onDraw,
}) {
  const isDrawing = tool in STROKE_KIND_LABELS;
  const config = {
    field,
    dpPerUnit,
    isDrawing,
    isCurved: isDrawing && !isThrowKind(tool),
    dragTargets: listDragTargets(field, step.items),
    touchRadius: Math.max(field.markerRadius, TOUCH_TARGET_DP / 2 / dpPerUnit),
    // Another finger can change the step during a gesture, which cancels the gesture.
    stepOrder: step.order,
  };

  const cancelSession = () => {
    'worklet';
    sharedSession.set(null);
    sharedFeedback.set(EMPTY_FEEDBACK);
  };

  const trackPointer = (event) => {
    'worklet';
    if (!sharedSession.get()) return;
    sharedSession.set(advanceSession(config, sharedSession.get(), getEventPoint(config, event)));
    sharedFeedback.set(computeFeedback(config, sharedSession.get()));
  };

  return Gesture.Pan()
    .minDistance(0)
    .onBegin((event) => {
      'worklet';
      sharedSession.set(event.numberOfPointers > 1 ? null : startSession(config, getEventPoint(config, event)));
    })
    .onTouchesDown((event) => {
      'worklet';
      if (event.numberOfTouches > 1) cancelSession();
    })
    .onStart(trackPointer)
    .onUpdate(trackPointer)
    .onFinalize((event) => {
      'worklet';
      const session = sharedSession.get();
      if (session?.stepOrder !== config.stepOrder || event.state === State.CANCELLED) {
        cancelSession();
        return;
      }
      sharedSession.set(null);
      const { pointsById, path } = computeFeedback(config, session);
      if (!session.hasMoved) scheduleOnRN(onTap, session.origin, config.touchRadius);
      else if (config.isDrawing) scheduleOnRN(onDraw, tool, path);
      else if (session.target) scheduleOnRN(onDrop, session.target.id, pointsById[session.target.id]);
    });
}

import { keyById } from '../../utils/collections';
import { getItemPoint } from './boardElements';
import { listCumulativeLengths } from './geometry';
import { traceStepMotion } from './stepMotion';

const HOLD_DURATION_MS = 700;
const THROW_DURATION_MS = 600;
const RUN_DURATION_MS = 1800;
const READING_MS_PER_CHARACTER = 35;

/** Spreads the points of `path` over `durationMs` at constant speed. */
function buildKeyframes(path, startMs, durationMs) {
  const lengths = listCumulativeLengths(path);
  const totalLength = lengths.at(-1) || 1;
  return path.map((point, index) => ({ timeMs: startMs + durationMs * (lengths[index] / totalLength), point }));
}

const buildThrowKeyframes = (paths, startMs) =>
  paths.flatMap((path, index) => buildKeyframes(path, startMs + index * THROW_DURATION_MS, THROW_DURATION_MS));

/** Extends the last path of `motion` in a straight line to `point`. */
function extendMotion({ before, during, after }, point) {
  if (after.length === 0) return { before, during: [...during, point], after };
  return { before, during, after: [...after.slice(0, -1), [...after.at(-1), point]] };
}

/**
 * Returns `{ durationMs, keyframesById }` for `step`, where a keyframe is `{ timeMs, point }` in field units. Each
 * item follows its strokes, then goes straight to its position in `nextStep`, which is undefined after the last step.
 */
export function buildStepAnimation(field, step, nextStep) {
  const motions = [...traceStepMotion(field, step)];
  const nextItemsById = keyById(nextStep?.items ?? []);
  const getPhaseDurationMs = (phase) =>
    Math.max(0, ...motions.map(([, motion]) => motion[phase].length)) * THROW_DURATION_MS;
  const runStartMs = HOLD_DURATION_MS + getPhaseDurationMs('before');
  const runEndMs = runStartMs + RUN_DURATION_MS;

  const entries = motions.map(([id, motion]) => {
    const { before, during, after } = nextItemsById[id]
      ? extendMotion(motion, getItemPoint(field, nextItemsById[id]))
      : motion;
    const keyframes = [
      ...buildThrowKeyframes(before, HOLD_DURATION_MS),
      ...buildKeyframes(during, runStartMs, RUN_DURATION_MS),
      ...buildThrowKeyframes(after, runEndMs),
    ];
    return [id, [{ timeMs: 0, point: keyframes[0].point }, ...keyframes]];
  });
  return {
    durationMs: Math.max(
      runEndMs + getPhaseDurationMs('after') + HOLD_DURATION_MS,
      step.note.length * READING_MS_PER_CHARACTER,
    ),
    keyframesById: Object.fromEntries(entries),
  };
}

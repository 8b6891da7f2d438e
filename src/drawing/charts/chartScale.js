const MAX_TICK_INTERVALS = 5;
const PERCENT_STEPS = [10, 20, 25];

export const toValue = ([numerator, denominator]) => (denominator === 0 ? null : numerator / denominator);

/** For each index, the ratio of the sums of the last `windowSize` fractions; null until the window is full. */
export function computeRollingValues(fractions, windowSize) {
  const sums = [0, 0];
  return fractions.map((fraction, index) => {
    const expiredFraction = fractions[index - windowSize] ?? [0, 0];
    sums[0] += fraction[0] - expiredFraction[0];
    sums[1] += fraction[1] - expiredFraction[1];
    return index + 1 < windowSize ? null : toValue(sums);
  });
}

/** Lists `{ value, label }` at round, whole steps, lowest first. The ticks span zero and all of `values`. */
export function listTicks(values, isPercent = false) {
  const unitCount = isPercent ? 100 : 1;
  const min = Math.min(0, ...values) * unitCount;
  const max = Math.max(min < 0 ? 0 : 1, Math.max(0, ...values) * unitCount);
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10((max - min) / MAX_TICK_INTERVALS)));
  const steps = isPercent ? PERCENT_STEPS : [1, 2, 5, 10, 20].map((factor) => factor * magnitude);
  const countIntervals = (candidate) => Math.ceil(max / candidate) - Math.floor(min / candidate);
  const step = steps.find((candidate) => countIntervals(candidate) <= MAX_TICK_INTERVALS) ?? steps.at(-1);

  return Array.from({ length: countIntervals(step) + 1 }, (_, index) => {
    const units = (Math.floor(min / step) + index) * step;
    return { value: units / unitCount, label: isPercent ? `${units}%` : String(units).replace('-', '−') };
  });
}

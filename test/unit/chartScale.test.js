import fc from 'fast-check';
import { computeRollingValues, listTicks } from '../../src/drawing/charts/chartScale';

const listLabels = (ticks) => ticks.map((tick) => tick.label);

test('two to six ticks span zero and every value', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.integer({ min: -20, max: 20 }), fc.integer())), (values) => {
      const ticks = listTicks(values);
      expect(ticks.length).toBeGreaterThanOrEqual(2);
      expect(ticks.length).toBeLessThanOrEqual(6);
      expect(ticks[0].value).toBeLessThanOrEqual(Math.min(0, ...values));
      expect(ticks.at(-1).value).toBeGreaterThanOrEqual(Math.max(0, ...values));
    }),
  );
});

test('a count axis has only whole ticks', () => {
  expect(listLabels(listTicks([-1, 2]))).toEqual(['−1', '0', '1', '2']);
});

test('a percentage axis ends at 100%', () => {
  expect(listLabels(listTicks([1], true)).at(-1)).toBe('100%');
});

test('a rolling value is the ratio of the sums in its window', () => {
  expect(
    computeRollingValues(
      [
        [1, 1],
        [1, 9],
        [4, 11],
      ],
      2,
    ),
  ).toEqual([null, 0.2, 0.25]);
});

import fc from 'fast-check';
import { PRINT_BOARD_COLORS, SCREEN_BOARD_COLORS } from '../../src/drawing/boardColors';
import { buildLegendEntries } from '../../src/drawing/boardLegend';
import { buildFieldDrawing, formatPathData } from '../../src/drawing/fieldDrawing';
import { buildStepDrawing } from '../../src/drawing/stepDrawing';
import { FIELD_TYPES } from '../../src/models/play/fieldTypes';
import { renderDrawing } from '../../src/services/reports/drawingMarkup';
import { boardArbitrary } from '../support/boardFactories';

const renderField = (fieldType) => String(renderDrawing(buildFieldDrawing(FIELD_TYPES[fieldType])));

const renderWithoutColors = (drawing) => String(renderDrawing(drawing)).replace(/"#[0-9a-f]{6}"/g, '');

test.each([
  ['mensFull', 'sideline', [60, 0], [60, 110]],
  ['mensFull', 'centre line', [0, 55], [60, 55]],
  ['mensHalf', 'restraining line', [0, 35], [60, 35]],
  ['mensHalf', 'box line', [10, 0], [10, 35]],
  ['mensHalf', 'wing line', [50, 45], [50, 55]],
  ['womensHalf', 'restraining line', [0, 36], [60, 36]],
  ['womensHalf', '45° side of the arc', [32.6, 9], [38.68, 15.08]],
])('%s has its %s from %j to %j', (fieldType, _name, from, to) => {
  expect(renderField(fieldType)).toContain(formatPathData([from, to]).slice(1));
});

test.each([
  ['mensHalf', 'crease', 'cx="325" cy="175" r="30"'],
  ['womensHalf', 'crease', 'cx="325" cy="115" r="26"'],
  ['womensHalf', '8 m arc', 'A106 106'],
  ['womensHalf', '12 m fan', 'A146 146'],
  ['womensFull', 'centre circle', 'A90 90'],
])('%s has its %s at the official radius', (fieldType, _name, expectedMarkup) => {
  expect(renderField(fieldType)).toContain(expectedMarkup);
});

test('every kind of item and stroke differs without colour', () => {
  const samples = buildLegendEntries(SCREEN_BOARD_COLORS).map(({ drawing }) => renderWithoutColors(drawing));
  expect(new Set(samples).size).toBe(9);
});

test('any valid step is drawn with finite coordinates', () => {
  fc.assert(
    fc.property(boardArbitrary, ({ field, steps }) => {
      expect(String(renderDrawing(buildStepDrawing(field, steps[0])))).not.toMatch(/="[^"]*(NaN|Infinity|undefined)/);
    }),
  );
});

test('screen and print drawings differ only in colour', () => {
  fc.assert(
    fc.property(boardArbitrary, ({ field, steps: [step] }) => {
      expect(renderWithoutColors(buildStepDrawing(field, step, PRINT_BOARD_COLORS))).toBe(
        renderWithoutColors(buildStepDrawing(field, step)),
      );
    }),
  );
});

import fc from 'fast-check';
import { renderTable } from '../../src/services/reports/pdfTable';

function createTable({ rowCount = 1, columnCount = 1, labelPrefix = 'Row' }) {
  const columns = Array.from({ length: columnCount }, () => ({ label: 'Goals', abbreviation: 'G' }));
  const cells = columns.map(() => '100%');
  return {
    columns,
    rows: Array.from({ length: rowCount }, (_, index) => ({ label: `${labelPrefix} ${index}`, cells })),
  };
}

const renderBlocks = (tableOptions, options) => renderTable(createTable(tableOptions), options).map(String);

const getFontSize = (tableOptions) => Number(renderBlocks(tableOptions)[0].match(/font-size: ([\d.]+)pt/)[1]);

test('the blocks hold every row once, in order', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 200 }), (rowCount) => {
      const expectedLabels = createTable({ rowCount }).rows.map((row) => row.label);
      expect(
        renderBlocks({ rowCount })
          .join('')
          .match(/Row \d+/g),
      ).toEqual(expectedLabels);
    }),
  );
});

test('a long table is split evenly, so that no row is left alone', () => {
  expect(renderBlocks({ rowCount: 61 }).map((block) => block.match(/Row \d+/g).length)).toEqual([21, 20, 20]);
});

test('each block repeats the header', () => {
  expect(renderBlocks({ rowCount: 61 }).map((block) => block.includes('<thead>'))).toEqual([true, true, true]);
});

test('rows whose text wraps make shorter blocks', () => {
  expect(renderBlocks({ rowCount: 30, columnCount: 20, labelPrefix: 'Maximiliana Featherstonehaugh' })).toHaveLength(2);
});

test('long labels that fit their column do not split a table', () => {
  expect(renderBlocks({ rowCount: 30, labelPrefix: 'Maximiliana Featherstonehaugh' })).toHaveLength(1);
});

test('the legend follows the last block only', () => {
  const blocks = renderBlocks({ rowCount: 61 }, { hasLegend: true });
  expect(blocks.map((block) => block.includes('Goals'))).toEqual([false, false, true]);
});

test('a wide table gets a smaller font', () => {
  expect(getFontSize({ columnCount: 25 })).toBeLessThan(getFontSize({ columnCount: 10 }));
});

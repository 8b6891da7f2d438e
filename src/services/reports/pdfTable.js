import { markup } from './markup';

// WebKit, which prints on iOS, neither repeats a table's header nor keeps its rows whole. A long table is therefore
// rendered as several blocks, each with its own header and short enough to stay on one page.
const MAX_BLOCK_ROW_COUNT = 28;
const MIN_LABEL_LENGTH = 14;
const MAX_TEXT_LENGTH = 26;
const CELL_PADDING_LENGTH = 2;

/** Splits `rows` into the fewest blocks of near-equal size. */
function splitRows(rows, maxRowCount) {
  const blockCount = Math.ceil(rows.length / maxRowCount);
  const getStartIndex = (blockIndex) => Math.ceil((blockIndex * rows.length) / blockCount);
  return Array.from({ length: blockCount }, (_, index) => rows.slice(getStartIndex(index), getStartIndex(index + 1)));
}

/** Widths are proportional to each column's longest text, so that any table fits the page and its blocks align. */
function renderColumnWidths({ columns, rows }) {
  const getLongestLength = (getText, minLength) =>
    rows.reduce((longest, row) => Math.max(longest, String(getText(row)).length), minLength);
  const lengths = [
    getLongestLength((row) => row.label, MIN_LABEL_LENGTH),
    ...columns.map((column, index) => getLongestLength((row) => row.cells[index], column.abbreviation.length)),
  ].map((length) => Math.min(length, MAX_TEXT_LENGTH) + CELL_PADDING_LENGTH);
  const totalLength = lengths.reduce((sum, length) => sum + length, 0);
  return lengths.map((length) => markup`<col style="width: ${((length * 100) / totalLength).toFixed(2)}%">`);
}

function getColumnClass(column) {
  if (column.isText) return 'text';
  return column.isTotal ? 'total' : '';
}

function renderRow(columns, row) {
  const cells = columns.map((column, index) => markup`<td class="${getColumnClass(column)}">${row.cells[index]}</td>`);
  return markup`<tr class="${row.isTotal && 'total'}"><th scope="row" class="text">${row.label}</th>${cells}</tr>`;
}

function renderLegend(columns) {
  const entries = columns.map(
    ({ abbreviation, label }, index) =>
      markup`${index > 0 && ' · '}<span><strong>${abbreviation}</strong> ${label}</span>`,
  );
  return markup`<p class="legend">${entries}</p>`;
}

/**
 * Renders `table`, which is `{ columns, rows }` as DataTable takes it, or null for no output. A column with `isText`
 * is left-aligned. `hasLegend` spells out the abbreviations below the last row.
 */
export function renderTable(table, { title, rowHeading, hasLegend, maxBlockRowCount = MAX_BLOCK_ROW_COUNT } = {}) {
  if (!table) return null;
  const { columns, rows } = table;
  const columnWidths = renderColumnWidths(table);
  const headings = columns.map(
    (column) => markup`<th scope="col" class="${getColumnClass(column)}">${column.abbreviation}</th>`,
  );
  return splitRows(rows, maxBlockRowCount).map(
    (blockRows, index, blocks) => markup`<div class="unsplit">
      ${index === 0 && title && markup`<h2>${title}</h2>`}
      <table>
        <colgroup>${columnWidths}</colgroup>
        <thead><tr><th scope="col" class="text">${rowHeading}</th>${headings}</tr></thead>
        <tbody>${blockRows.map((row) => renderRow(columns, row))}</tbody>
      </table>
      ${index === blocks.length - 1 && hasLegend && renderLegend(columns)}
    </div>`,
  );
}

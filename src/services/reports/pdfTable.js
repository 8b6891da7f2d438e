import { NO_VALUE } from '../../models/figures';
import { markup } from './markup';

/** The width between the margins of a portrait page. */
const DEFAULT_WIDTH_PT = 540;
const DEFAULT_MAX_FONT_SIZE_PT = 8.5;
/** Barlow's mean character width, with an allowance for iOS, which lays text out about 7% larger. */
const CHARACTER_WIDTH_EM = 0.52;
const MAX_TEXT_LENGTH = 28;
const MIN_TEXT_LENGTH = 2;
const TEXT_PADDING_LENGTH = 3;
const NUMBER_PADDING_LENGTH = 1.5;
const WIDE_CHARACTER = /[%MW]/;
const ZERO_TEXTS = ['0', '0:00', NO_VALUE];
const DEFAULT_BLOCK_LINE_COUNT = 30;

const measureText = (text) => String(text).length + (WIDE_CHARACTER.test(text) ? 0.5 : 0);

/** Returns the width, in mean characters, of a column that holds `texts`. Longer text wraps. */
function measureColumn(texts, { isText }) {
  const longestLength = Math.max(MIN_TEXT_LENGTH, ...texts.map(measureText));
  return Math.min(longestLength, MAX_TEXT_LENGTH) + (isText ? TEXT_PADDING_LENGTH : NUMBER_PADDING_LENGTH);
}

/**
 * Sizes each column in proportion to its longest text, and reduces the font until they all fit `widthPt`. The first
 * of `fractions` and of `lineLengths` belongs to the label column.
 */
function fitColumns({ columns, rows }, { rowHeading, widthPt, maxFontSizePt }) {
  const lengths = [
    measureColumn([rowHeading, ...rows.map((row) => row.label)], { isText: true }),
    ...columns.map((column, index) =>
      measureColumn([column.abbreviation, ...rows.map((row) => row.cells[index])], column),
    ),
  ];
  const totalLength = lengths.reduce((sum, length) => sum + length, 0);
  const fractions = lengths.map((length) => length / totalLength);
  const fontSizePt = Math.min(maxFontSizePt, widthPt / (totalLength * CHARACTER_WIDTH_EM));
  const rowLength = widthPt / (fontSizePt * CHARACTER_WIDTH_EM);
  const lineLengths = fractions.map((fraction) =>
    Math.max(MAX_TEXT_LENGTH, fraction * rowLength - TEXT_PADDING_LENGTH),
  );
  return { fractions, lineLengths, fontSizePt };
}

/** `lineLengths` holds the number of characters that fit on one line of each column. */
function estimateLineCount(row, lineLengths) {
  const lineCounts = [row.label, ...row.cells].map((text, index) =>
    Math.ceil(String(text).length / lineLengths[index]),
  );
  return Math.max(1, ...lineCounts);
}

/**
 * WebKit, which prints on iOS, neither repeats a table's header nor keeps its rows whole. A long table is therefore
 * split into blocks of near-equal height, each with its own header and short enough to stay on one page.
 */
function splitRows(rows, lineLengths, blockLineCount) {
  const lineCounts = rows.map((row) => estimateLineCount(row, lineLengths));
  const totalLineCount = lineCounts.reduce((sum, lineCount) => sum + lineCount, 0);
  const blocks = Array.from({ length: Math.ceil(totalLineCount / blockLineCount) }, () => []);
  let lineIndex = 0;
  rows.forEach((row, rowIndex) => {
    blocks[Math.floor((lineIndex * blocks.length) / totalLineCount)].push(row);
    lineIndex += lineCounts[rowIndex];
  });
  return blocks.filter((blockRows) => blockRows.length > 0);
}

function getColumnClass(column) {
  if (column.isText) return 'text';
  return column.isTotal ? 'total' : '';
}

// Zeros are muted so that what a player did stands out.
const renderCell = (column, text) =>
  markup`<td class="${getColumnClass(column)} ${ZERO_TEXTS.includes(text) && 'zero'}">${text}</td>`;

function renderRow(columns, row) {
  const cells = columns.map((column, index) => renderCell(column, row.cells[index]));
  return markup`<tr class="${row.isTotal && 'total'}"><th scope="row" class="text">${row.label}</th>${cells}</tr>`;
}

function renderLegend(columns) {
  const entries = columns.map(
    ({ abbreviation, label }, index) =>
      markup`${index > 0 && ' · '}<span><strong>${abbreviation}</strong> ${label}</span>`,
  );
  return markup`<p class="legend">${entries}</p>`;
}

/** Replaces the label of each row of `table` (which may be null) whose key is in the Map `labelsByKey`. */
export function relabelRows(table, labelsByKey) {
  return (
    table && { ...table, rows: table.rows.map((row) => ({ ...row, label: labelsByKey.get(row.key) ?? row.label })) }
  );
}

/**
 * Renders `table`, which is `{ columns, rows }` as DataTable takes it, or null for no output. A column with `isText`
 * is left-aligned. `hasLegend` spells out the abbreviations below the last row.
 */
export function renderTable(table, options = {}) {
  if (!table) return null;
  const {
    title,
    rowHeading = '',
    hasLegend,
    widthPt = DEFAULT_WIDTH_PT,
    maxFontSizePt = DEFAULT_MAX_FONT_SIZE_PT,
    blockLineCount = DEFAULT_BLOCK_LINE_COUNT,
  } = options;
  const { columns, rows } = table;
  const { fractions, lineLengths, fontSizePt } = fitColumns(table, { rowHeading, widthPt, maxFontSizePt });
  const columnWidths = fractions.map((fraction) => markup`<col style="width: ${(fraction * 100).toFixed(2)}%">`);
  const headings = columns.map(
    (column) => markup`<th scope="col" class="${getColumnClass(column)}">${column.abbreviation}</th>`,
  );
  return splitRows(rows, lineLengths, blockLineCount).map(
    (blockRows, index, blocks) => markup`<div class="unsplit">
      ${index === 0 && title && markup`<h2>${title}</h2>`}
      <table style="font-size: ${fontSizePt.toFixed(1)}pt">
        <colgroup>${columnWidths}</colgroup>
        <thead><tr><th scope="col" class="text">${rowHeading}</th>${headings}</tr></thead>
        <tbody>${blockRows.map((row) => renderRow(columns, row))}</tbody>
      </table>
      ${index === blocks.length - 1 && hasLegend && renderLegend(columns)}
    </div>`,
  );
}

import Papa from 'papaparse';
import { ValidationError } from '../errors';
import { inferColumns } from './inferColumns';
import { parsePlayerLine } from './parsePlayerLine';
import { hasNameColumn, isColumnLabel, mapHeaderColumns } from './rosterHeaders';
import { assertRosterRowCount, MAX_ROSTER_ROW_COUNT } from './rosterLimits';
import { isPlausibleName, splitFullName } from './rosterNames';
import { isEmptyValue, mentionsStaff, parseHand, parseJersey, parsePosition, parsePositionCell } from './rosterValues';

// The comma is last because it also occurs inside "Last, First".
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_RECORD_COUNT = 20;
const SAMPLE_CELL_COUNT = 8;
const MAX_COLUMN_COUNT = 500;
const MAX_CELL_LENGTH = 200;
const NO_NAME_COLUMN_MESSAGE =
  'This table has no column of player names. Head one column “Name”, or two columns “First name” and “Last name”.';
const NAME_ORDER_NOTICE = 'No header says which column holds the first names. Check their order.';
const NAME_COLUMN_NOTICE = 'No header says which column holds the players. The first column of names was read.';

const listFilledCells = (cells) => cells.filter((cell) => cell !== '');

const hasSeveralCells = (cells) => listFilledCells(cells).length > 1;

function parseRecords(text, delimiter, maxRecordCount) {
  // A quote opens a field only if no space precedes it.
  const unpaddedText = text.replaceAll(`${delimiter} "`, `${delimiter}"`);
  const { data, errors } = Papa.parse(unpaddedText, { delimiter, newline: '\n', preview: maxRecordCount });
  const records = data.map((cells) =>
    cells.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim().slice(0, MAX_CELL_LENGTH)),
  );
  const quoteError = errors.find((error) => error.type === 'Quotes');
  return {
    records,
    malformedText:
      quoteError &&
      unpaddedText
        .slice(quoteError.index - 1)
        .split('\n', 1)[0]
        .slice(0, 40),
  };
}

// Data can resemble a header in one cell, such as the role "Player", but not in half of them.
function isHeaderRecord(cells) {
  const filledCells = listFilledCells(cells).slice(0, SAMPLE_CELL_COUNT);
  if (filledCells.some(parseJersey)) return false;
  return filledCells.filter(isColumnLabel).length >= Math.max(2, filledCells.length / 2);
}

function findHeaderIndex(records) {
  const columnCounts = records.map((cells, index) => {
    const columns = mapHeaderColumns(cells);
    const isRepeatedValue = 'fullName' in columns && cells[columns.fullName] === records[index + 1]?.[columns.fullName];
    const isHeader = hasNameColumn(columns) && hasSeveralCells(cells) && !cells.some(parseJersey) && !isRepeatedValue;
    return isHeader ? Object.keys(columns).length : 0;
  });
  // A preamble such as "Name, Riverside Hawks" also names one column.
  const headerIndex = columnCounts.findIndex((count) => count > 1);
  return headerIndex === -1 ? columnCounts.indexOf(1) : headerIndex;
}

/** Returns `{ delimiter, headerIndex }`, where `headerIndex` is -1 without a header. Undefined if `text` is no table. */
function detectLayout(text) {
  const layouts = DELIMITERS.filter((delimiter) => text.includes(delimiter)).map((delimiter) => {
    const { records } = parseRecords(text, delimiter, SAMPLE_RECORD_COUNT);
    const isTabular = records.filter(hasSeveralCells).length > records.length / 2;
    return { delimiter, isTabular, headerIndex: findHeaderIndex(records) };
  });
  return layouts.find((layout) => layout.headerIndex >= 0) ?? layouts.find((layout) => layout.isTabular);
}

function readName({ firstName, lastName, fullName }) {
  if (fullName === '' || (firstName && lastName)) return { firstName, lastName };
  // Beside a "Surname" column, "Name" holds the first name.
  if (!fullName.includes(firstName + lastName))
    return { firstName: firstName || fullName, lastName: lastName || fullName };
  return /\d/.test(fullName) ? parsePlayerLine(fullName) : splitFullName(fullName);
}

/** Rejoins a "Last, First" that was written without quotes, and so made the record longer than its header. */
function joinSplitName(cells, { columns, header }) {
  const index = columns.fullName;
  const isTooLong = header && cells.length === header.length + 1 && cells.at(-1) !== '';
  if (!isTooLong || index === undefined || !isPlausibleName(cells[index + 1]) || parsePosition(cells[index + 1]))
    return cells;
  return [...cells.slice(0, index), `${cells[index]}, ${cells[index + 1]}`, ...cells.slice(index + 2)];
}

function readRecord(sourceCells, section) {
  const cells = joinSplitName(sourceCells, section);
  const getCell = (field) => cells[section.columns[field]]?.replace(/\s+/g, ' ') ?? '';
  const getValue = (field) => (isEmptyValue(getCell(field)) ? '' : getCell(field));

  const name = readName({
    firstName: getCell('firstName'),
    lastName: getCell('lastName'),
    fullName: getValue('fullName'),
  });
  const jerseyText = parseJersey(getValue('jersey')) ?? name.jerseyText ?? '';
  const position = parsePositionCell(getValue('position')) ?? parsePosition(getValue('role')) ?? name.position ?? null;
  const warnings = [
    getValue('jersey') !== '' && jerseyText === '' && `“${getValue('jersey')}” is not a jersey number.`,
    getValue('position') !== '' && position === null && `“${getValue('position')}” is not a known position.`,
  ];
  return {
    sourceText: listFilledCells(cells).join(', '),
    fields: { ...name, jerseyText, position, hand: parseHand(getValue('hand')) },
    warnings: warnings.filter(Boolean),
    hasHeader: Boolean(section.header),
    isStaff:
      mentionsStaff(`${getValue('role')} ${getValue('position')} ${getValue('jersey')}`) ||
      /^(y|yes|true|1|x)$/i.test(getValue('nonPlayerFlag')),
  };
}

/** Reads `records` by the header at `headerIndex`. A later header starts a new table, as for staff or a second page. */
function readHeadedRecords(records, headerIndex) {
  let section = { columns: {} };
  return records.flatMap((cells, index) => {
    const isLaterHeader = index > headerIndex && (isHeaderRecord(cells) || cells.join() === section.header.join());
    if (index !== headerIndex && !isLaterHeader) return [readRecord(cells, section)];
    section = { header: cells, columns: mapHeaderColumns(cells) };
    return [];
  });
}

/** Whether the delimiter is only punctuation, as in "Grant, Miles", "22 Grant, Miles" or one line of several names. */
function isTypedList(records, { text, delimiter }) {
  const hasJerseyInName = records.some((cells) => /^#?\d{1,3} \p{L}/u.test(cells[0]));
  return records.length === 1 || hasJerseyInName || (delimiter === ',' && !/,\S/.test(text));
}

function getGuessNotice(columns) {
  if ('firstName' in columns) return NAME_ORDER_NOTICE;
  return columns.jersey === undefined && columns.position === undefined ? NAME_COLUMN_NOTICE : null;
}

function readHeaderlessRecords(records, { text, delimiter }) {
  const dataRecords = records.filter(hasSeveralCells).slice(0, SAMPLE_RECORD_COUNT);
  const startsWithLabel = isColumnLabel(dataRecords[0][0]) && !dataRecords[0].some(parseJersey);
  if (startsWithLabel || dataRecords.some(isHeaderRecord)) throw new ValidationError(NO_NAME_COLUMN_MESSAGE);

  const columns = inferColumns(dataRecords);
  if (!columns || (columns.jersey === undefined && isTypedList(dataRecords, { text, delimiter }))) return null;
  const titleCount = records.indexOf(dataRecords[0]);
  return {
    candidates: records.map((cells, index) => ({ ...readRecord(cells, { columns }), isTitle: index < titleCount })),
    notice: getGuessNotice(columns),
  };
}

/** Reads delimited `text`, with or without a header. Returns `{ candidates, notice }`, or null if it is no table. */
export function readRosterTable(text) {
  const layout = detectLayout(text);
  if (!layout) return null;
  const { delimiter, headerIndex } = layout;
  const { records, malformedText } = parseRecords(text, delimiter, SAMPLE_RECORD_COUNT + MAX_ROSTER_ROW_COUNT + 1);
  assertRosterRowCount(records.length - (headerIndex + 1));
  const table =
    headerIndex === -1
      ? readHeaderlessRecords(records, { text, delimiter })
      : { candidates: readHeadedRecords(records, headerIndex), notice: null };
  if (table && malformedText) {
    throw new ValidationError(
      `A quotation mark is not closed properly at: ${malformedText}. Remove it, then try again.`,
    );
  }
  return table;
}

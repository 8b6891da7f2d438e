import { hasSurnamePrefix, isPlausibleName, splitWords } from './rosterNames';
import { isEmptyValue, parseJersey, parsePosition } from './rosterValues';

const MIN_MATCHING_SHARE = 0.6;
const MAX_USUAL_JERSEY = 99;

const hasMajorityMatch = (values, isMatch) => values.filter(isMatch).length > values.length * MIN_MATCHING_SHARE;

const countDistinct = (values) => new Set(values).size;

function listColumns(records) {
  const columnCount = Math.max(...records.map((cells) => cells.length));
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    values: records.map((cells) => cells[index] ?? '').filter((value) => !isEmptyValue(value)),
  })).filter(({ values }) => values.length > 0);
}

// Grades repeat, weights pass 99, and row numbers count up from 1.
function findJerseyColumn(columns) {
  const isUsualJersey = (value) => parseJersey(value) !== null && Number(parseJersey(value)) <= MAX_USUAL_JERSEY;
  const candidates = columns.filter(
    ({ values }) => hasMajorityMatch(values, isUsualJersey) && countDistinct(values) >= values.length / 2,
  );
  return candidates.find(({ values }) => values.some((value, index) => Number(value) !== index + 1)) ?? candidates[0];
}

// A column in which only "M" reads as a position holds genders or sizes.
const isPositionColumn = ({ values }) =>
  hasMajorityMatch(values, parsePosition) &&
  values.some((value) => parsePosition(value) && value.toUpperCase() !== 'M');

// A column with one repeated value holds the team or the role.
const isNameColumn = ({ values }) =>
  hasMajorityMatch(
    values,
    (value) => value.length > 1 && isPlausibleName(value) && !parsePosition(splitWords(value).at(-1)),
  ) &&
  (values.length < 3 || countDistinct(values) > 1);

const countSurnames = ({ values }) => values.filter(hasSurnamePrefix).length;

/**
 * Infers `{ [field]: columnIndex }` from the values of a table with no header. Returns null unless the names fill one
 * column, or two adjacent ones.
 */
export function inferColumns(records) {
  const columns = listColumns(records);
  const positionColumn = columns.find(isPositionColumn);
  const [nameColumn, nextNameColumn] = columns.filter((column) => column !== positionColumn && isNameColumn(column));
  if (!nameColumn) return null;

  const otherColumns = { jersey: findJerseyColumn(columns)?.index, position: positionColumn?.index };
  if (
    hasMajorityMatch(nameColumn.values, (value) => /[ ,]/.test(value)) ||
    nextNameColumn?.index !== nameColumn.index + 1
  ) {
    return { ...otherColumns, fullName: nameColumn.index };
  }
  return countSurnames(nameColumn) > countSurnames(nextNameColumn)
    ? { ...otherColumns, lastName: nameColumn.index, firstName: nextNameColumn.index }
    : { ...otherColumns, firstName: nameColumn.index, lastName: nextNameColumn.index };
}

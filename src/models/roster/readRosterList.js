import { ValidationError } from '../errors';
import { mentionsSchoolClass, parsePlayerLine } from './parsePlayerLine';
import { isColumnLabel } from './rosterHeaders';
import { assertRosterRowCount } from './rosterLimits';
import { hasSurnamePrefix } from './rosterNames';
import { mentionsStaff, parsePosition } from './rosterValues';

const LIST_NUMBER = /^(\d{1,4})[.)]\s*/;
const JERSEY_LINE = /^#?\d{1,2}$/;
const MAX_CELL_LINE_COUNT = 10;
const MAX_LINE_LENGTH = 5000;
// The last alternative separates two columns of a printed programme.
const PLAYER_SEPARATOR = /[,;]| and | & |(?:\t| {2})(?=#?\d{1,3} \p{L})/u;
const TWO_NAMES_WARNING = 'Only the first of two names on this line was read.';
const LONG_LINE_MESSAGE = 'A line is too long to hold player names. Put one player on each line.';
const LIST_NUMBER_NOTICE = 'The lines are numbered 1, 2, 3…, so those were not taken as jerseys. Write a jersey as #1.';

const hasJerseyField = ({ fields }) => fields.jerseyText !== '';

/** A table copied from a web page can arrive with one cell per line. Rejoins each player's cells. */
function joinCellLines(lines) {
  const jerseyIndexes = lines.flatMap((line, index) => (JERSEY_LINE.test(line) ? [index] : []));
  if (jerseyIndexes.length < 2) return lines;
  const parsedLines = lines.map((line) => parsePlayerLine(line));
  const gaps = jerseyIndexes.slice(1).map((lineIndex, index) => lineIndex - jerseyIndexes[index]);
  // The median, so that a player with no jersey stays a separate line instead of joining the one above.
  const cellCount = gaps.sort((left, right) => left - right)[Math.floor((gaps.length - 1) / 2)];
  if (cellCount > MAX_CELL_LINE_COUNT || parsedLines.some((fields) => fields.firstName && fields.jerseyText))
    return lines;

  const isJerseyFirst = parsedLines.slice(jerseyIndexes.at(-1)).some((fields) => fields.firstName);
  const startIndexes = new Set(jerseyIndexes.map((index) => (isJerseyFirst ? index : index - 1)));
  const groups = [];
  let groupEndIndex = 0;
  for (const [index, line] of lines.entries()) {
    if (startIndexes.has(index) || index >= groupEndIndex) groups.push([]);
    if (startIndexes.has(index)) groupEndIndex = index + cellCount;
    groups.at(-1).push(line);
  }
  return groups.map((cells) => cells.join(' | '));
}

/** Splits "Attack: 22 Miles Grant, 0 Sam O'Neil" into one line per player. */
function splitInlineList(line) {
  const [prefix] = line.split(':');
  const heading = line.includes(':') && (parsePosition(prefix) || mentionsStaff(prefix)) ? `${prefix}:` : '';
  const items = line
    .slice(heading.length)
    .split(PLAYER_SEPARATOR)
    .filter((item) => item.trim() !== '');
  const isPlayerEntry = ({ firstName, lastName, jerseyText }) =>
    lastName !== '' && (firstName !== '' || jerseyText !== '');
  const hasJersey = (item) => parsePlayerLine(item).jerseyText !== '';
  // Two bare names could be one "Garcia Lopez, Ana Maria".
  const isList = items.length > 2 || (items.length === 2 && (heading !== '' || items.every(hasJersey)));
  if (!isList) return [line];
  const isUniform = items.every(
    (item) => isPlayerEntry(parsePlayerLine(item)) && hasJersey(item) === hasJersey(items[0]),
  );
  return isUniform ? items.map((item) => `${heading} ${item.trim()}`.trim()) : [line];
}

function holdsTwoNames(line) {
  const items = line.split(PLAYER_SEPARATOR).map((item) => item.trim());
  const isFullName = (item) => !hasSurnamePrefix(item) && !/\d/.test(item) && parsePlayerLine(item).firstName !== '';
  return items.length === 2 && items.every(isFullName);
}

/** Counts the lines above the first jersey, such as the team's name, if most of the list has jerseys. */
function countTitleLines(candidates) {
  const firstJerseyIndex = candidates.findIndex(hasJerseyField);
  const jerseyCount = candidates.filter(hasJerseyField).length;
  if (jerseyCount > 0 && jerseyCount > firstJerseyIndex) return firstJerseyIndex;
  // "U14 Hawks" or "Hawks 2031" is a title, unless the players' lines hold such numbers too.
  const hasOtherNumber = (candidate) => /\d/.test(candidate.sourceText) && !hasJerseyField(candidate);
  return candidates.length > 1 && candidates.findLastIndex(hasOtherNumber) === 0 ? 1 : 0;
}

function hasListNumbers(lines) {
  const numbers = lines.map((line) => LIST_NUMBER.exec(line)?.[1]).filter(Boolean);
  const continuesList = (number, index) => number === '1' || Number(number) === Number(numbers[index - 1]) + 1;
  return numbers.length > 1 && numbers.every(continuesList);
}

/** Reads typed or pasted lines. Returns `{ candidates, notice }`, as readRosterTable does. */
export function readRosterList(text) {
  const sourceLines = text.split('\n').map((line) => line.trim());
  assertRosterRowCount(sourceLines.length);
  if (sourceLines.some((line) => line.length > MAX_LINE_LENGTH)) throw new ValidationError(LONG_LINE_MESSAGE);
  const lines = joinCellLines(sourceLines.filter((line) => !isColumnLabel(line))).flatMap(splitInlineList);
  assertRosterRowCount(lines.length);

  const headerText = sourceLines.filter(isColumnLabel).join(' ');
  const options = {
    hasSchoolClasses: /\b(class|cl|yr|year|grade|gr)\b/i.test(headerText) || lines.some(mentionsSchoolClass),
    isLastNameFirst: /last.*first/i.test(headerText),
  };
  const isNumbered = hasListNumbers(lines);
  const candidates = lines.map((line) => ({
    sourceText: line,
    fields: { ...parsePlayerLine(isNumbered ? line.replace(LIST_NUMBER, '') : line, options), hand: null },
    warnings: holdsTwoNames(line) ? [TWO_NAMES_WARNING] : [],
    isStaff: mentionsStaff(line) && !/^#?\d/.test(line),
  }));

  const titleCount = countTitleLines(candidates);
  return {
    candidates: candidates.map((candidate, index) => ({
      ...candidate,
      isTitle: index < titleCount && candidate.fields.position === null,
    })),
    notice: isNumbered && !candidates.some(hasJerseyField) ? LIST_NUMBER_NOTICE : null,
  };
}

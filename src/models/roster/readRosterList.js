import { mentionsSchoolClass, parsePlayerLine } from './parsePlayerLine';
import { isColumnLabel } from './rosterHeaders';
import { assertRosterRowCount } from './rosterLimits';
import { mentionsStaff, parseJersey, parsePosition } from './rosterValues';

const LIST_NUMBER = /^(\d{1,4})[.)]\s*/;
const MAX_PLAYER_LINE_LENGTH = 300;
const LIST_NUMBER_NOTICE = 'The lines are numbered 1, 2, 3…, so those were not taken as jerseys. Write a jersey as #1.';

const parseLine = (line, options) => parsePlayerLine(line.slice(0, MAX_PLAYER_LINE_LENGTH), options);

/** A table copied from a web page can arrive with one cell per line. Rejoins each player's cells. */
function joinCellLines(lines) {
  const jerseyIndexes = lines.flatMap((line, index) => (parseJersey(line) === null ? [] : [index]));
  if (jerseyIndexes.length < 2) return lines;
  const isJerseyFirst = lines.slice(jerseyIndexes.at(-1) + 1).some((line) => parseLine(line).firstName !== '');
  const startIndexes = jerseyIndexes.map((index) => (isJerseyFirst ? index : Math.max(0, index - 1)));
  const playerLines = startIndexes.map((startIndex, index) =>
    lines.slice(startIndex, startIndexes[index + 1]).join(' | '),
  );
  return [...lines.slice(0, startIndexes[0]), ...playerLines];
}

/** Splits "Attack: 22 Miles Grant, 0 Sam O'Neil" into one line per player. */
function splitInlineList(line) {
  const [prefix] = line.split(':');
  const heading = line.includes(':') && (parsePosition(prefix) || mentionsStaff(prefix)) ? `${prefix}:` : '';
  const items = line
    .slice(heading.length)
    .split(/[,;]| and | & /)
    .filter((item) => item.trim() !== '');
  const namesPlayer = ({ firstName, lastName, jerseyText }) =>
    lastName !== '' && (firstName !== '' || jerseyText !== '');
  const hasJersey = (item) => parseLine(item).jerseyText !== '';
  // Two bare names could be one "Garcia Lopez, Ana Maria".
  const isList = items.length > 2 || (items.length === 2 && (heading !== '' || items.every(hasJersey)));
  if (!isList) return [line];
  assertRosterRowCount(items.length);
  const isUniform = items.every((item) => namesPlayer(parseLine(item)) && hasJersey(item) === hasJersey(items[0]));
  return isUniform ? items.map((item) => `${heading} ${item.trim()}`.trim()) : [line];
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
    fields: { ...parseLine(isNumbered ? line.replace(LIST_NUMBER, '') : line, options), hand: null },
    isStaff: mentionsStaff(line) && !/^#?\d/.test(line),
  }));

  // Lines without a jersey above a list that otherwise has them are titles, such as the team's name.
  const hasJersey = ({ fields }) => fields.jerseyText !== '';
  const firstJerseyIndex = candidates.findIndex(hasJersey);
  const titleCount = candidates.filter(hasJersey).length > firstJerseyIndex ? firstJerseyIndex : 0;
  return {
    candidates: candidates.map((candidate, index) => ({
      ...candidate,
      isTitle: index < titleCount && candidate.fields.position === null,
    })),
    notice: isNumbered && firstJerseyIndex === -1 ? LIST_NUMBER_NOTICE : null,
  };
}

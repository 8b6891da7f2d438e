import { hasSurnamePrefix, isNameSuffix, splitFullName, splitWords } from './rosterNames';
import { isEmptyValue, parsePosition } from './rosterValues';

const FIELD_BREAK = ' | ';
const BULLET = /^[^\p{L}\p{N}#"“(]+/u;
const PHONE_NUMBER = /\(?\b\d{3}\)?[ .-]?\d{3}[ .-]\d{4}\b/g;
const LABELLED_NUMBER = /\b(grade|gr|age|class of)[.:]? ?\d+|\b\d+ ?(lbs?|kg|cm)\b\.?/gi;
const MARKED_JERSEY = /(?:#|\b(?:no|number|jersey)\b[.:]?) ?#?(\d{1,3})(?!\d)/i;
const LEADING_JERSEY = /^(\d{1,3})(?:[.):–—-]+(?!\d)|(?=\p{Lu}\p{Ll}))/u;
const BARE_JERSEY = /(?:^|[\s,;|:([]|(?<=\p{L}{2})[–—-])(\d{1,3})(?:\.0?)?(?=$|[\s,;|)\]])/u;
const QUOTED_LINE = /^"([^"]*)"$/;
const FIRST_NAME_WITH_NICKNAME = /^([\s|]*\p{L}+) \(\p{L}+\)(?= \p{L})/u;
const FIELD_SEPARATOR = /[|;:()[\]•·–—]|\s[-/]+\s|\s-|-\s| and | & /;
const NAME_PART_SEPARATOR = /[,\t]| {2,}/;
const DOTTED_INITIAL = /^(.\.)+$/;
const SCHOOL_CLASS = /^(fr|so|jr|sr|gr|fy|soph|freshman|sophomore|junior|senior)\.?$/i;
const REMARK = /^(c|capt\.?|captain|co-captain|lefty|righty)$/i;
const MAX_PARSED_LENGTH = 200;
const MAX_POSITION_WORD_COUNT = 4;

/** Whether `line` gives a school class that cannot be a name suffix, which shows that "Jr." and "Sr." are classes too. */
export const mentionsSchoolClass = (line) => /\b(fr|so\.|soph|freshman|sophomore)(\W|$)/i.test(line);

function extractJersey(line) {
  for (const pattern of [MARKED_JERSEY, LEADING_JERSEY, BARE_JERSEY]) {
    const match = pattern.exec(line);
    if (match) return { jerseyText: match[1], remainder: line.replace(pattern, FIELD_BREAK) };
  }
  return { jerseyText: '', remainder: line };
}

/** Returns `{ position, wordCount }` for the longest position phrase that starts at `words[index]`, or null. */
function matchPosition(words, index) {
  for (let wordCount = Math.min(MAX_POSITION_WORD_COUNT, words.length - index); wordCount > 0; wordCount -= 1) {
    const position = parsePosition(words.slice(index, index + wordCount).join(' '));
    if (position) return { position, wordCount };
  }
  return null;
}

function findPosition(text) {
  const words = text.split(/[\s,]+/).filter(Boolean);
  return words.map((_, index) => matchPosition(words, index)).find(Boolean)?.position ?? null;
}

/** Cuts `field` around the name in it. Returns `{ nameText, otherText }`. */
function isolateName(field, { hasJersey, hasSchoolClasses }) {
  const matches = [...field.matchAll(/[^\s,]+/g)];
  const words = matches.map(([word]) => word);
  const isDetail = (word) =>
    REMARK.test(word) || (SCHOOL_CLASS.test(word) && (hasSchoolClasses || !isNameSuffix(word)));

  // "G José Reyes" starts with a position, and "A J Smith" with initials.
  const leadingCount = matchPosition(words, 0)?.wordCount ?? 0;
  const isNameNext =
    words.length - leadingCount >= 2 && words[leadingCount].length > 2 && !DOTTED_INITIAL.test(words[0]);
  const startIndex = isNameNext ? leadingCount : 0;

  // "22 Grant A" ends with a position, but "Jack M." and "Mary A Smith" hold an initial.
  function isNameEnd(word, index) {
    if (index > startIndex + 1) return isDetail(word) || matchPosition(words, index) !== null;
    const isInitial = DOTTED_INITIAL.test(word) || (word.length === 1 && !hasJersey);
    return index > startIndex && !isInitial && matchPosition(words, index)?.wordCount === words.length - index;
  }
  const startOffset = matches[startIndex].index;
  const endOffset = matches[words.findIndex(isNameEnd)]?.index ?? field.length;
  return {
    nameText: field.slice(startOffset, endOffset),
    otherText: `${field.slice(0, startOffset)} ${field.slice(endOffset)}`,
  };
}

function splitNameText(nameText, isLastNameFirst) {
  const [firstPart, ...otherParts] = nameText
    .split(NAME_PART_SEPARATOR)
    .map((part) => part.trim())
    .filter(Boolean);
  const hasSeveralWords = (part) => splitWords(part).length > 1 && !hasSurnamePrefix(part);
  // In "Miles Grant, Bel Air" the second part is a town or a parent.
  if (otherParts.length > 0 && [firstPart, otherParts[0]].every(hasSeveralWords)) return splitFullName(firstPart);
  if (!isLastNameFirst) return splitFullName(nameText.replace(/\s+/g, ' '));
  return splitFullName(otherParts.length > 0 ? `${firstPart}, ${otherParts[0]}` : firstPart.replace(/ (\S+)$/, ', $1'));
}

/**
 * Reads `{ firstName, lastName, jerseyText, position }` from one typed line, in any order: "22 Miles Grant A" or
 * "Grant, Miles (#22) - attack". Phone numbers, addresses, heights and school classes are dropped.
 */
export function parsePlayerLine(line, { hasSchoolClasses = false, isLastNameFirst = false } = {}) {
  const cleanedLine = line
    .slice(0, MAX_PARSED_LENGTH)
    .replace(BULLET, '')
    .replace(QUOTED_LINE, '$1')
    .replace(PHONE_NUMBER, FIELD_BREAK)
    .replace(LABELLED_NUMBER, FIELD_BREAK);
  const { jerseyText, remainder } = extractJersey(cleanedLine);
  const fields = remainder
    .replace(/[^\s,;|]+/g, (word) => (/[\d@]/.test(word) ? FIELD_BREAK : word))
    .replace(FIRST_NAME_WITH_NICKNAME, '$1')
    .split(FIELD_SEPARATOR)
    .map((field) => field.replace(/^[\s,.]+/, '').trim())
    .filter((field) => !isEmptyValue(field));

  const nameField = fields.find((field) => !parsePosition(field) && !SCHOOL_CLASS.test(field) && !REMARK.test(field));
  const separatePosition =
    fields
      .filter((field) => field !== nameField)
      .map(findPosition)
      .find(Boolean) ?? null;
  if (!nameField) return { firstName: '', lastName: '', jerseyText, position: separatePosition };

  const { nameText, otherText } = isolateName(nameField, { hasJersey: jerseyText !== '', hasSchoolClasses });
  return {
    ...splitNameText(nameText, isLastNameFirst),
    jerseyText,
    position: findPosition(otherText) ?? separatePosition,
  };
}

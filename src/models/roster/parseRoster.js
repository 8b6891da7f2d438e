import { ValidationError } from '../errors';
import { readRosterList } from './readRosterList';
import { readRosterTable } from './readRosterTable';
import { assertRosterSize } from './rosterLimits';
import { isPlausibleName, joinFullName } from './rosterNames';
import { mentionsStaff, parsePosition } from './rosterValues';

export const NOT_UTF8_MESSAGE =
  'This is not UTF-8 text, so its names would be garbled. In your spreadsheet, save it as “CSV UTF-8”, or copy the rows and paste them here.';
const NO_NAMES_MESSAGE =
  'No player names were found. Put one player on each line, such as “22 Maya Grant A”, or use a table with a name column.';

const MAX_SOURCE_TEXT_LENGTH = 120;
const UNDECODED_CHARACTER = /[\0\ufffd]/;
const INVISIBLE_CHARACTER = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const EMOJI = /[\u2600-\u27bf\u2b50\u{1f000}-\u{1faff}]|\ufe0f|\u200d/gu;
const CAPTAIN_MARK = /\((c|capt\.?|captain)\)|\*/gi;
const STAFF_HEADING = /^(coaches|(coaching |team |support )?staff|coaches (and|&) staff|managers|parents)$/i;
const PLAYERS_HEADING = /\b(players|athletes|roster|varsity|jv)\b/i;
const SUMMARY_START = /^((grand |sub)?totals?\b|count\b|average\b|page \d|\d+ (players|athletes|rows|records)\b)/i;
const DATE_START =
  /^((mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+)?(\d{1,4}[/.-]\d{1,2}[/.-]\d|\d\d?\/\d\d?\s|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|march|april|june)\.? \d\d?\b.*[a-z]{3})/i;
const JSON_OR_HTML = /[{}]|":|<\/?[a-z]+[ >]/;
const HEADING_TEXT = /\b(lacrosse|lax)\b|:$|^\S+ \d{4}$/i;
const TITLE_WORD =
  /\b(rosters?|varsity|jv|team|season|school|boys|girls|players|athletes|exported|generated|printed|updated|report|notes?|thanks|sent from)\b/i;

/** Removes what no reader needs: invisible characters, decorations, blank rows, ruled lines and Excel's "sep=" line. */
function cleanText(text) {
  return text
    .replaceAll('´', '’')
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(EMOJI, '')
    .replace(CAPTAIN_MARK, '')
    .split(/[\r\n\u2028\u2029]+/)
    .filter((line) => /[\p{L}\p{N}"]/u.test(line) && !/^(sep=.|(""\W?)+)$/i.test(line))
    .join('\n');
}

function isPlayerEntry({ sourceText, fields, hasHeader, isTitle }) {
  const name = joinFullName(fields);
  if (name === '' || isTitle || SUMMARY_START.test(sourceText)) return false;
  if (hasHeader && (fields.jerseyText !== '' || fields.position !== null)) return true;
  if (!isPlausibleName(name) || TITLE_WORD.test(name)) return false;
  if (hasHeader) return !HEADING_TEXT.test(name);
  const isBareName = fields.jerseyText === '' && fields.position === null;
  const isHeading = TITLE_WORD.test(sourceText) || HEADING_TEXT.test(sourceText);
  const isScheduleLine = fields.position === null && DATE_START.test(sourceText);
  return !isScheduleLine && !JSON_OR_HTML.test(sourceText) && !(isBareName && isHeading);
}

function getSkipReason(candidate, isInStaffSection) {
  const { fields, isStaff } = candidate;
  const isListedAsStaff = fields.jerseyText === '' && (isInStaffSection || mentionsStaff(joinFullName(fields)));
  if (isStaff || isListedAsStaff) return 'staff or family';
  return isPlayerEntry(candidate) ? null : 'not read as a player';
}

/** Converts candidates to rows. A heading such as "Attack" or "Coaches" applies to the rows below it. */
function buildRows(candidates) {
  let section = { position: null, isStaff: false };
  return candidates.flatMap((candidate, index) => {
    const { sourceText, fields, warnings = [] } = candidate;
    const heading = sourceText.replace(/\(\d+\)|[:=#]/g, '').trim();
    if (parsePosition(heading) || STAFF_HEADING.test(heading)) {
      section = { position: parsePosition(heading), isStaff: STAFF_HEADING.test(heading) };
      return [];
    }
    if (PLAYERS_HEADING.test(heading) && !isPlayerEntry(candidate)) section = { position: null, isStaff: false };

    const nameWarnings = isPlausibleName(joinFullName(fields)) ? [] : ['Check this name.'];
    return {
      id: String(index),
      sourceText: sourceText.slice(0, MAX_SOURCE_TEXT_LENGTH),
      fields: { ...fields, position: fields.position ?? section.position },
      warning: [...nameWarnings, ...warnings].join(' '),
      skipReason: getSkipReason(candidate, section.isStaff),
    };
  });
}

/**
 * Reads a roster from a delimited table or from typed lines, or throws a ValidationError. Returns
 * `{ rows, notice }`. Each row is `{ id, sourceText, fields, warning, skipReason }`, where `skipReason` is
 * null for a player. `notice` names a guess that applies to the whole text.
 */
export function parseRoster(text) {
  assertRosterSize(text.length);
  if (UNDECODED_CHARACTER.test(text)) throw new ValidationError(NOT_UTF8_MESSAGE);
  const cleanedText = cleanText(text);
  const { candidates, notice } = readRosterTable(cleanedText) ?? readRosterList(cleanedText);
  const rows = buildRows(candidates);
  if (rows.every((row) => row.skipReason !== null)) throw new ValidationError(NO_NAMES_MESSAGE);
  return { rows, notice };
}

import { normalizeText } from '../../utils/text';

/** Converts `{ [value]: 'alias alias…' }` to a Map from each alias to its value. */
const indexAliases = (aliasesByValue) =>
  new Map(
    Object.entries(aliasesByValue).flatMap(([value, aliases]) => aliases.split(' ').map((alias) => [alias, value])),
  );

const POSITIONS = indexAliases({
  attack: 'a att atk attk attack attacker attackman attackmen lowattack attackwing offense offence',
  midfield:
    'm mf center centre mid middie middy midi midfield midfielder dm ssdm ssm dmid dmiddie omid defmid defensivemid ' +
    'defensivemiddie defensivemidfield defensivemidfielder offensivemidfield offensivemidfielder ' +
    'shortstickmidfield shortstickdefensivemidfield shortstickdefensivemidfielder',
  defense:
    'd df def defense defence defender defenseman defensemen defenceman defencemen closedefense closedefence ' +
    'closed lowdefense defensewing longpole dpole coverpoint thirdman',
  faceoff: 'fo fos fogo faceoff faceoffspecialist faceoffmidfield draw drawspecialist',
  goalkeeper: 'g gk goal goalie goalkeeper goaltender keeper',
  lsm: 'lsm lsdm lpm longstick longstickmid longstickmiddie longstickmidfield longstickmidfielder longpolemidfield',
});

// Elsewhere these could be a surname, an initial or a captain's mark.
const COLUMN_ONLY_POSITIONS = indexAliases({
  attack: 'at f o aw forward home firsthome secondhome thirdhome',
  midfield: 'c t wing transition',
  defense: 'dw point pole close',
  faceoff: 'dc ds',
});

const HANDS = indexAliases({
  left: 'l lh left lefty lefthand lefthanded',
  right: 'r rh right righty righthand righthanded',
  both: 'b both either ambi ambidextrous lr rl leftright rightleft',
});

const POSITION_SEPARATOR = /[/\\,;&+|()-]| (?:or|and) /i;
const EMPTY_VALUE = /^(|[-–—?.#]+|#?n\/?a|tb[ad]|none|null|nan|unknown|unassigned|undecided)$/i;
// Spreadsheets write 18 as 18.0, and keep the zeros of 00 as '00 or ="00".
const JERSEY = /^(?:="|')?(?:#|no\.?)? ?(\d{1,3})(?:[.,]0*)?"?$/i;
// After another word, "Parent" is a surname.
const STAFF_WORD =
  /\b(coach(es|ing)?|staff|managers?|mgr|trainers?|(?<![a-z] )parents?|guardians?|volunteers?|admin(istrator)?s?|directors?|assistants?|asst|statisticians?|scorekeepers?|coordinators?|team (mom|dad|parent)|non.?players?)\b/i;

/** Reduces `text` to lower-case letters and digits without accents, for look-ups and matching. */
export const toLookupKey = (text) => normalizeText(text).replace(/[^\p{L}\p{N}]/gu, '');

function findAlias(aliases, text) {
  const key = toLookupKey(text);
  return aliases.get(key) ?? (key.length > 3 ? aliases.get(key.replace(/s$/, '')) : undefined);
}

/** Returns the first position in `text` if it holds nothing but positions, as in "LSM/D". Otherwise returns null. */
export function parsePosition(text) {
  const positions = text
    .split(POSITION_SEPARATOR)
    .filter((part) => part.trim() !== '')
    .map((part, index) => findAlias(POSITIONS, part) ?? (index > 0 && findAlias(COLUMN_ONLY_POSITIONS, part)));
  return findAlias(POSITIONS, text) ?? (positions.every(Boolean) ? positions[0] : null) ?? null;
}

/** Returns the first known position in a cell of a position column, or null. */
export function parsePositionCell(text) {
  for (const part of [text, ...text.split(POSITION_SEPARATOR), ...text.split(' ')]) {
    const position = findAlias(POSITIONS, part) ?? findAlias(COLUMN_ONLY_POSITIONS, part);
    if (position) return position;
  }
  return null;
}

export const parseHand = (text) => HANDS.get(toLookupKey(text)) ?? null;

/** Returns the digits of a jersey as written, so that 0, 00 and 02 differ, or null. */
export const parseJersey = (text) => JERSEY.exec(text)?.[1] ?? null;

/** Whether `text` is blank or a placeholder such as "TBD". */
export const isEmptyValue = (text) => EMPTY_VALUE.test(text);

export const mentionsStaff = (text) => STAFF_WORD.test(text);

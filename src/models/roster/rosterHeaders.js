import { normalizeText } from '../../utils/text';
import { splitWords } from './rosterNames';

/** The column labels of each field, without spaces or punctuation. An earlier label beats a later one. */
const LABELS_BY_FIELD = {
  firstName: ['firstname', 'first', 'fname', 'namefirst', 'givenname', 'forename', 'prenom', 'preferredfirstname'],
  lastName: ['lastname', 'last', 'lname', 'namelast', 'surname', 'familyname', 'nomdefamille'],
  fullName: [
    ...['fullname', 'name', 'names', 'displayname', 'nom', 'player', 'players', 'athlete', 'participant', 'student'],
    ...['lastfirst', 'firstlast', 'lastnamefirstname', 'firstnamelastname', 'firstandlastname', 'firstlastname'],
  ],
  jersey: [
    ...['jerseynumber', 'jerseyno', 'jerseynum', 'uniformnumber', 'uniformno', 'shirtnumber', 'shirtno'],
    ...['homejerseynumber', 'homejersey', 'homenumber', 'pinnienumber', 'pinnynumber', 'sweaternumber', 'rosternumber'],
    ...['jersey', 'number', 'no', 'num', 'nr', 'nbr', 'numero', 'uniform', 'uni', 'pinnie'],
  ],
  position: [
    'position',
    'positions',
    'pos',
    'posn',
    'primaryposition',
    'position1',
    'pos1',
    'preferredposition',
    'lacrosseposition',
  ],
  hand: ['hand', 'handed', 'handedness', 'dominanthand', 'stronghand', 'stickhand', 'shoots', 'lr'],
  role: ['teamrole', 'role', 'roles', 'rostertype', 'usertype', 'type', 'title'],
  opponent: ['opponent', 'opponentname'],
  nonPlayerFlag: ['nonplayer', 'isnonplayer', 'isstaff', 'iscoach'],
};

const PLAYER_PREFIX = /^(student athlete|player|athlete|participant|student|member|child|registrant)( ?s)? /;
const LABEL_WORDS = new Set(
  splitWords(
    'name names first last full player athlete participant student jersey uniform number num position positions pos ' +
      'hand role title team grade gr class cl year yr grad age height ht weight wt hometown high school size gender ' +
      'parent guardian contact email phone cell address city state birth dob id date day start end time game event ' +
      'week when where versus vs opponent venue location field home away result score notes status item amount wins losses',
  ),
);

const listLabelWords = (text) =>
  normalizeText(text.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/\(.*\)/, '')
    .replace(/#/g, ' number ')
    .split(/[^a-z0-9]+/)
    .filter(Boolean);

/** Returns `{ [field]: columnIndex }` for the fields that the header `cells` name. */
export function mapHeaderColumns(cells) {
  const headers = cells.map((cell, index) => {
    const text = listLabelWords(cell).join(' ');
    return {
      index,
      isPrefixed: PLAYER_PREFIX.test(text),
      label: text.replace(PLAYER_PREFIX, '').replace(/^legal | /g, ''),
    };
  });
  // Beside "Player First Name", a plain "First Name" is the account holder's.
  const headerGroups = [headers.filter((header) => header.isPrefixed), headers];

  const columns = {};
  for (const [field, labels] of Object.entries(LABELS_BY_FIELD)) {
    const [match] = headerGroups.flatMap((group) =>
      labels.flatMap((label) => group.filter((header) => header.label === label)),
    );
    if (match) columns[field] = match.index;
  }
  return columns;
}

export function hasNameColumn(columns) {
  // In a schedule, "Name" is the event's.
  const isSchedule = 'opponent' in columns && !('jersey' in columns);
  return !isSchedule && ['firstName', 'lastName', 'fullName'].some((field) => field in columns);
}

/** Whether `text` consists of words that label columns, in a roster or in another table that coaches keep. */
export function isColumnLabel(text) {
  const words = listLabelWords(text).filter((word) => word !== 'no');
  return words.length > 0 && words.every((word) => LABEL_WORDS.has(word));
}

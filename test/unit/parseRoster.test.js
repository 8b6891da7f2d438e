import fc from 'fast-check';
import { ValidationError } from '../../src/models/errors';
import { PLAYER_DEFAULTS } from '../../src/models/player';
import { parseRoster } from '../../src/models/roster/parseRoster';
import { playerInputSchema } from '../../src/models/schemas/playerSchema';
import { listPlayerFields } from '../support/rosterFiles';

const REYES = '00|José|Reyes|goalkeeper';
const ONEIL = "0|Sam|O'Neil|attack";
const BERG = '7|Eli|van der Berg|lsm';

const parseLines = (lines) => parseRoster(lines.join('\n'));

const summarizePlayers = (roster) =>
  listPlayerFields(roster).map((fields) =>
    [fields.jerseyText, fields.firstName, fields.lastName, fields.position].join('|'),
  );

const readPlayers = (...lines) => summarizePlayers(parseLines(lines));

const TABLES = {
  'a title, blank rows and semicolons': [
    '\ufeffHawks, spring 2027;;;\r',
    ';;;\r',
    'JERSEY #;LAST;FIRST;POS\r',
    '00;Reyes;José;gk\r',
    ';;;\r',
    "0;O'Neil; Sam ;A/M\r",
    '7.0;van der Berg;Eli;Long Stick Midfield\r',
  ],
  'quoted "Last, First" names': [
    'No.,Player,Pos.',
    '00,"Reyes, José",G',
    `0, "O'Neil, Sam", A`,
    '7,"van der Berg, Eli","LSM, D"',
  ],
  'unquoted "Last, First" names': ['#,Name,Pos', '00,Reyes, José,G', "0,O'Neil, Sam,A", '7,van der Berg, Eli,LSM'],
  'run-together headers': [
    'jersey|firstname|lastname|position1|classyear',
    '00|José|Reyes|G|Sr',
    "0|Sam|O'Neil|A|Jr",
    '7|Eli|van der Berg|LSM|Fr',
  ],
  'a Markdown table': [
    '| # | Name | Position |',
    '|---|---|---|',
    '| 00 | José Reyes | Goalie |',
    "| 0 | Sam O'Neil | Attack |",
    '| 7 | Eli van der Berg | LSM |',
  ],
  'spreadsheet text markers': [
    'sep=;',
    'Name;Number;Position',
    'José Reyes;="00";G',
    "Sam O'Neil;'0;A",
    'Eli van der Berg;7,0;LSM',
  ],
  'account holder columns': [
    'First Name,Last Name,Player First Name,Player Last Name,Phone Number,Uniform Number,Position',
    'Ana,Ruiz,José,Reyes,202-555-0143,00,G',
    "Jo,Lund,Sam,O'Neil,,0,A",
    'Li,Wu,Eli,van der Berg,,7,LSM',
  ],
  'a non-player flag': [
    'First,Last,Jersey Number,Position,Non-Player',
    'Pat,Hale,,,Y',
    'José,Reyes,00,G,N',
    "Sam,O'Neil,0,A,N",
    'Eli,van der Berg,7,LSM,',
  ],
  'a role column': [
    'Name,Role,Paid,Jersey,Pos',
    'Pat Hale,Head Coach,No,,',
    'José Reyes,Player,No,00,G',
    "Sam O'Neil,Player,Yes,0,A",
    'Eli van der Berg,Player,No,7,LSM',
  ],
  'row numbers beside jerseys': [
    '#,Name,Surname,Jersey,Pos',
    '1,José,Reyes,00,G',
    "2,Sam,O'Neil,0,A",
    '3,Eli,van der Berg,7,LSM',
  ],
  'a repeated header and a footer': [
    'Name,No,Pos',
    'José Reyes,00,G',
    'Name,No,Pos',
    "Sam O'Neil (C),0,A",
    'Eli van der Berg,7,LSM',
    'Total,3,',
    'Exported 4/10/2027',
  ],
  'a staff table below': [
    '#\tName\tPos',
    '00\tJosé Reyes\tG',
    "0\tSam O'Neil\tA",
    '7\tEli van der Berg\tLSM',
    'Coaching Staff',
    'Name\tTitle',
    'Pat Hale\tOffense',
  ],
  'a note over several lines': [
    'Name,Notes,#,Pos',
    'José Reyes,"Inhaler,',
    '',
    'in bag',
    '",00,G',
    "Sam O'Neil,,0,A",
    'Eli van der Berg,,7,LSM',
  ],
  'position headings': ['#,Name', 'Goalies,', '00,José Reyes', 'Attack,', "0,Sam O'Neil", ',LSM', '7,Eli van der Berg'],
  'no header': ['00,José,Reyes,G', "0,Sam,O'Neil,A", '7,Eli,van der Berg,LSM'],
  'no header and last names first': ['Riverside Hawks', 'Reyes;José;G;00', "O'Neil;Sam;A;0", 'van der Berg;Eli;LSM;7'],
  'no header and other columns': [
    '1\tHawks\tJosé Reyes\tM\t11\t00\tG\tAna Reyes',
    "2\tHawks\tSam O'Neil\tM\t11\t0\tA\tJo Lund",
    '3\tHawks\tEli van der Berg\tM\t11\t7\tLSM\tLi Wu',
  ],
};

const LISTS = {
  'numbers first': ['00 José Reyes G', "#0 Sam O'Neil attack", '', '7. Eli van der Berg Long Stick Middie'],
  'numbers after the name': ['José Reyes 00 G', "Sam O'Neil #0 A", 'Eli van der Berg (7) LSM'],
  'positions first': ['G José Reyes 00', "Attack - Sam O'Neil - 0", 'LSM #7 Eli van der Berg'],
  '"Last, First"': ['00 Reyes, José G', "0 O'Neil, Sam A", '7 van der Berg, Eli LSM'],
  '"Last, First" before the number': ['Reyes, José 00 G', "O'Neil, Sam #0 A", 'van der Berg, Eli - 7 - LSM/D'],
  'bullets and emoji': ['• #00 José Reyes – Goalie 🥍', "- 0 - Sam O'Neil (A)", '* 7-Eli van der Berg, LSM'],
  'list numbers beside jerseys': ['1. José Reyes #00 G', "2. Sam O'Neil 0 A", '3) Eli van der Berg No. 7 LSM'],
  'titles, staff and a total': [
    'Riverside Hawks',
    'Spring 2027',
    'Head Coach: Pat Hale',
    '00 José Reyes G',
    "0 Sam O'Neil A",
    '7 Eli van der Berg LSM',
    '3 players',
    'Coaches',
    'Lee Chen',
  ],
  'position headings': ['Goalies:', '00 José Reyes', 'ATTACK (1)', "0 Sam O'Neil", 'LSM', '7 Eli van der Berg'],
  'a programme’s columns': [
    'No. Name Pos. Yr. Ht. Wt. Hometown',
    '00 José Reyes G Sr. 6-1 180 Bel Air, Md.',
    `0 Sam O'Neil Jr. A 5'9" 160 Towson`,
    '7 Eli van der Berg LSM Fr. 6-3 190 Rye, N.Y.',
  ],
  'aligned columns': [
    '#   Last          First  Pos',
    '00  Reyes         José   G',
    "0   O'Neil        Sam    A",
    '7   van der Berg  Eli    LSM',
  ],
  'contact details': [
    'José Reyes (202) 555-0143 00 G',
    "Sam O'Neil grade 9, sam@example.com, 0 A",
    '7 Eli van der Berg LSM 2029',
  ],
  'one cell per line': [
    '#',
    'Name',
    '00',
    'José Reyes',
    'G',
    'Sr.',
    '0',
    "Sam O'Neil",
    'A',
    'So.',
    '7',
    'Eli van der Berg',
    'LSM',
    'Fr.',
  ],
  'one cell per line, names first': [
    'José Reyes',
    '#00',
    'G',
    "Sam O'Neil",
    '#0',
    'A',
    'Eli van der Berg',
    '#7',
    'LSM',
  ],
  'two players side by side': ["00 José Reyes G    0 Sam O'Neil A", '7 Eli van der Berg LSM'],
  'a greeting and a signature': [
    'Here is the list for Saturday:',
    '００ José Reyes G',
    "0Sam O'Neil* A",
    '7 Eli van der Berg LSM',
    'Sent from my phone',
  ],
  'everyone on one line': ["00 José Reyes G, 0 Sam O'Neil A and 7 Eli van der Berg LSM"],
};

test.each(Object.entries(TABLES))('reads a table with %s', (_title, lines) => {
  expect(readPlayers(...lines)).toEqual([REYES, ONEIL, BERG]);
});

test.each(Object.entries(LISTS))('reads a list with %s', (_title, lines) => {
  expect(readPlayers(...lines)).toEqual([REYES, ONEIL, BERG]);
});

test.each([
  ['Mary Kate Lund', '|Mary Kate|Lund|'],
  ['Mary A. Lund', '|Mary A.|Lund|'],
  ['4 A J Boyd', '4|A J|Boyd|'],
  ['4 D.J. Boyd D', '4|D.J.|Boyd|defense'],
  ['Jack M.', '|Jack|M.|'],
  ['22 Grant A', '22||Grant|attack'],
  ['22 Miles Grant Jr. M', '22|Miles|Grant Jr.|midfield'],
  ['22 Miles Grant, III', '22|Miles|Grant III|'],
  ['4 Ava Lund M/C', '4|Ava|Lund|midfield'],
  ['9 JR Boyd', '9|JR|Boyd|'],
  ['9 Kevin So', '9|Kevin|So|'],
  ['9 Van Boyd', '9|Van|Boyd|'],
  ['9 Will Long M', '9|Will|Long|midfield'],
  ['9 Ava Parent', '9|Ava|Parent|'],
  ['Ava Parent', '|Ava|Parent|'],
  ['Ava Parent #9', '9|Ava|Parent|'],
  ['9 Remy LaCrosse', '9|Remy|LaCrosse|'],
  ['9 William (Billy) Boyd', '9|William|Boyd|'],
  ['5 Ana-Sofía De La Cruz', '5|Ana-Sofía|De La Cruz|'],
  ['Garcia Lopez, Ana', '|Ana|Garcia Lopez|'],
  ['8 李 明', '8|李|明|'],
])('reads the line %s', (line, expected) => {
  expect(readPlayers(line)).toEqual([expected]);
});

test('reads bare "Last, First" lines', () => {
  expect(readPlayers('Grant, Miles', 'Ito, Kai')).toEqual(['|Miles|Grant|', '|Kai|Ito|']);
});

test('reads one line of names without spaces after the commas', () => {
  expect(readPlayers('Miles Grant,Kai Ito,Sam Lund')).toEqual(['|Miles|Grant|', '|Kai|Ito|', '|Sam|Lund|']);
});

test('skips an age group’s title above bare names', () => {
  expect(readPlayers('U14 Hawks', 'Miles Grant', 'Kai Ito')).toEqual(['|Miles|Grant|', '|Kai|Ito|']);
});

test('numbers without names do not absorb the players below them', () => {
  expect(readPlayers('14', '22 Miles Grant', '18 Kai Ito', '15')).toEqual(['22|Miles|Grant|', '18|Kai|Ito|']);
});

test('keeps a player without a jersey in a table pasted one cell per line', () => {
  const players = readPlayers('22', 'Miles Grant', '9', 'Sam Lund', 'Kai Ito', '4', 'Mia Marsh');
  expect(players).toEqual(['22|Miles|Grant|', '9|Sam|Lund|', '|Kai|Ito|', '4|Mia|Marsh|']);
});

test('warns when a line holds a second name', () => {
  expect(parseRoster('Miles Grant, Dana Lund').rows[0].warning).toContain('two names');
});

test('gives each player after an inline heading its position', () => {
  expect(readPlayers('Attack: Miles Grant, Kai Ito')).toEqual(['|Miles|Grant|attack', '|Kai|Ito|attack']);
});

test('keeps jerseys 0, 00, 02 and none distinct', () => {
  const roster = parseLines(['Name,Jersey', 'Ann Lund,0', 'Bo Lund,00', 'Cy Lund,02', 'Di Lund,', 'Ed Lund,TBD']);
  expect(listPlayerFields(roster).map((fields) => fields.jerseyText)).toEqual(['0', '00', '02', '', '']);
});

test('reads the hand column', () => {
  const roster = parseLines(['Name,Shoots', 'Ann Lund,L', 'Bo Lund,Right', 'Cy Lund,L/R', 'Di Lund,']);
  expect(listPlayerFields(roster).map((fields) => fields.hand)).toEqual(['left', 'right', 'both', null]);
});

test('does not read N/A as the attack position', () => {
  expect(readPlayers('Name,Pos', 'Kai Ito,N/A')).toEqual(['|Kai|Ito|']);
});

test('warns about values that it cannot read', () => {
  const { rows } = parseLines(['Name,Jersey,Position', 'Kai Ito,7/21,Sweeper']);
  expect(rows[0].warning).toBe('“7/21” is not a jersey number. “Sweeper” is not a known position.');
});

test('returns each skipped line with its reason', () => {
  const { rows } = parseLines(['Riverside Hawks', '22 Miles Grant', '18 Kai Ito', 'Coach Pat Hale']);
  expect(rows.filter((row) => row.skipReason).map((row) => [row.sourceText, row.skipReason])).toEqual([
    ['Riverside Hawks', 'not read as a player'],
    ['Coach Pat Hale', 'staff or family'],
  ]);
});

test('says when the order of two name columns is a guess', () => {
  expect(parseLines(['22,Miles,Grant', '18,Kai,Ito']).notice).toContain('first names');
});

test('does not take list numbers as jerseys, and says so', () => {
  const roster = parseLines(['1. Miles Grant', '2. Kai Ito']);
  expect(summarizePlayers(roster)).toEqual(['|Miles|Grant|', '|Kai|Ito|']);
  expect(roster.notice).toContain('not taken as jerseys');
});

test.each([
  ['empty text', ' \n '],
  ['a header alone', 'First Name,Last Name,Jersey'],
  ['a schedule', 'Date,Opponent,Venue\n2027-04-10,East Pines,Pines Park'],
  ['a schedule with a title', 'Spring games\nGAME #;OPPONENT NAME;LOCATION\n1;East Pines;Pines Park\n2;Lakeview;Home'],
  ['a schedule with no header', '2027-04-10,East Pines,Pines Park\n2027-04-17,Lake View,Hawk Field'],
  ['a typed schedule', 'Sat 4/10 East Pines\nApr 17 at Lakeview'],
  ['a schedule with event names', 'Name,Date,Opponent\nGame 1,4/10,East Pines'],
  ['standings', 'Team,W,L\nEast Pines,4,1\nLake View,3,2'],
  ['a list of parents', 'Parent Name,Phone\nDana Lund,202-555-0143'],
  ['jerseys without names', 'Jersey,Position\n22,A\n1,G'],
  ['JSON', '{"version":1,"players":[{"id":"a","firstName":"Kai"}]}'],
])('refuses %s and asks for names', (_title, text) => {
  expect(() => parseRoster(text)).toThrow(/player names/);
});

test('refuses an unclosed quote and shows where it is', () => {
  expect(() => parseLines(['#,Name', '22,"Miles Grant', '18,Kai Ito'])).toThrow('at: "Miles Grant');
});

describe.each([
  ['table', ['Name,Jersey'], 'Kai Ito,18'],
  ['list', [], '18 Kai Ito'],
])('the row limit of a %s', (_title, header, line) => {
  test('admits 1,000 rows', () => {
    expect(parseLines([...header, ...Array(1000).fill(line)]).rows).toHaveLength(1000);
  });

  test('refuses 1,001 rows', () => {
    expect(() => parseLines([...header, ...Array(1001).fill(line)])).toThrow('more than 1,000 rows');
  });
});

test('a table reads the same in any column order, delimiter, header case, quoting and line ending', () => {
  const table = [
    ['First Name', 'Last Name', 'Jersey Number', 'Position', 'Guardian Last Name'],
    ['José', 'Reyes', '00', 'G', 'Ruiz'],
    ['', '', '', '', ''],
    ['Sam', "O'Neil", '0', 'Attack', ''],
    ['Eli', 'van der Berg', '7', 'lsm', 'Wu'],
  ];
  const formatArbitrary = fc.record({
    columnOrder: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
    delimiter: fc.constantFrom(',', ';', '\t', '|', ', '),
    quote: fc.constantFrom('', '"'),
    lineEnding: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
    caseMethod: fc.constantFrom('toString', 'toUpperCase', 'toLowerCase'),
    titles: fc.subarray(['Riverside Hawks', 'Players', 'Spring 2027, varsity']),
  });
  fc.assert(
    fc.property(formatArbitrary, ({ columnOrder, delimiter, quote, lineEnding, caseMethod, titles }) => {
      const [header, ...lines] = table.map((cells) =>
        columnOrder.map((index) => quote + cells[index] + quote).join(delimiter),
      );
      const text = [...titles, header[caseMethod](), ...lines].join(lineEnding);
      expect(summarizePlayers(parseRoster(text))).toEqual([REYES, ONEIL, BERG]);
    }),
  );
});

test('any text gives valid players or a ValidationError', () => {
  const tokenArbitrary = fc.constantFrom(
    ...',;|\t\n\n  "#()-.:*/',
    'Name',
    'Pos',
    'Kai',
    'van',
    'Jr.',
    'A',
    '7',
    '00',
    '2027',
  );
  function isHandled(text) {
    try {
      return listPlayerFields(parseRoster(text)).every(
        (fields) => playerInputSchema.safeParse({ ...PLAYER_DEFAULTS, ...fields }).success,
      );
    } catch (error) {
      return error instanceof ValidationError;
    }
  }
  fc.assert(fc.property(fc.string({ unit: tokenArbitrary, maxLength: 30, size: 'max' }), isHandled), { numRuns: 1000 });
});

import { formatGameTime } from '../../src/models/gameFormat';
import { buildGameChanges } from '../../src/models/gameForm/formChanges';
import { findBlockingError, getGameHints } from '../../src/models/gameForm/formChecks';
import { partitionStats } from '../../src/models/gameForm/formStats';
import {
  addPlayers,
  createFormValues,
  putEvent,
  removeLine,
  selectPlayer,
  selectTeam,
  setFormatFields,
  setGameFields,
  setLineFields,
} from '../../src/models/gameForm/formValues';
import { STAT_KEYS } from '../../src/models/stats';

const GRANT = { id: 'grant', position: 'attack' };
const REYES = { id: 'reyes', position: 'goalkeeper' };
const BROOKS = { id: 'brooks', position: 'midfield' };
const TEAMS = [
  { id: 'hawks', playerIds: ['grant', 'reyes'], roster: [GRANT, REYES], recentPlayerIds: [], season: 'Spring 2027' },
  { id: 'storm', playerIds: ['brooks'], roster: [BROOKS], recentPlayerIds: [], season: 'Fall 2027' },
];
const GOAL = {
  id: 'goal1',
  type: 'goal',
  side: 'us',
  period: 1,
  clockSec: 258,
  playerId: 'grant',
  assistPlayerId: null,
};

const COACH_VALUES = selectTeam(createFormValues({ game: { mode: 'coach', date: '2027-04-10' } }), 'hawks', TEAMS);
const INDIVIDUAL_VALUES = createFormValues({ game: { mode: 'individual', date: '2027-04-10' } });

const listPlayerIds = (values) => values.lines.map((line) => line.playerId);

describe('selectTeam', () => {
  test('adds the roster with roles by position', () => {
    expect(COACH_VALUES.lines).toMatchObject([
      { playerId: 'grant', role: 'field' },
      { playerId: 'reyes', role: 'goalkeeper' },
    ]);
  });

  test.each([
    ['replaces the previous roster', COACH_VALUES, ['brooks']],
    ['keeps a line with stats', setLineFields(COACH_VALUES, 'grant', { assists: 1 }), ['grant', 'brooks']],
    ['keeps a player with an event', putEvent(COACH_VALUES, GOAL), ['grant', 'brooks']],
    ['keeps a guest player', addPlayers(COACH_VALUES, [{ id: 'guest' }]), ['guest', 'brooks']],
    ['leaves a saved game’s lines unchanged', { ...COACH_VALUES, status: 'saved' }, ['grant', 'reyes']],
  ])('%s', (_description, values, expected) => {
    expect(listPlayerIds(selectTeam(values, 'storm', TEAMS))).toEqual(expected);
  });
});

describe('selectPlayer', () => {
  test('takes the role and the only team of the player', () => {
    expect(selectPlayer(INDIVIDUAL_VALUES, REYES, TEAMS)).toMatchObject({
      teamId: 'hawks',
      lines: [{ role: 'goalkeeper' }],
    });
  });

  test('keeps a team that the user chose', () => {
    expect(selectPlayer(selectTeam(INDIVIDUAL_VALUES, 'storm', TEAMS), REYES, TEAMS).teamId).toBe('storm');
  });

  test('moves the stats and events to the new player', () => {
    const values = putEvent(setLineFields(selectPlayer(INDIVIDUAL_VALUES, GRANT, TEAMS), 'grant', { shots: 2 }), GOAL);
    expect(selectPlayer(values, BROOKS, TEAMS)).toMatchObject({
      lines: [{ playerId: 'brooks', shots: 2 }],
      events: [{ playerId: 'brooks' }],
    });
  });
});

describe('a saved game’s season', () => {
  const savedValues = { ...INDIVIDUAL_VALUES, status: 'saved' };

  test.each([
    ['follows a corrected team', { teamId: 'hawks', season: 'Spring 2027' }, 'Fall 2027'],
    ['follows an added team', { teamId: null, season: '2027' }, 'Fall 2027'],
    ['stays with another team if it was typed', { teamId: 'hawks', season: 'Playoffs' }, 'Playoffs'],
  ])('%s', (_description, fields, expected) => {
    expect(selectTeam({ ...savedValues, ...fields }, 'storm', TEAMS).season).toBe(expected);
  });

  test.each([
    ['follows a corrected year without a team', { teamId: null, season: '2027' }, '2026'],
    ['stays in another year if it is the team’s', { teamId: 'hawks', season: '2027' }, '2027'],
  ])('%s', (_description, fields, expected) => {
    expect(setGameFields({ ...savedValues, ...fields }, { date: '2026-11-10' }).season).toBe(expected);
  });
});

test('an edited event keeps its index among events at the same time', () => {
  const values = { ...COACH_VALUES, events: [GOAL, { ...GOAL, id: 'goal2' }] };
  expect(putEvent(values, { ...GOAL, playerId: 'reyes' }).events.map(({ id }) => id)).toEqual(['goal1', 'goal2']);
});

test('removing a line keeps its events without the player', () => {
  expect(removeLine(putEvent(COACH_VALUES, GOAL), 'grant').events).toEqual([{ ...GOAL, playerId: null }]);
});

test('turning overtime off clears the tiebreak', () => {
  const values = setGameFields(COACH_VALUES, { overtime: true, tiebreak: true });
  expect([values.tiebreak, setGameFields(values, { overtime: false }).tiebreak]).toEqual([true, false]);
});

test('a new period length keeps the time left of each event', () => {
  const { format, events } = setFormatFields(putEvent(COACH_VALUES, GOAL), { periodLengthMin: 15 });
  expect(formatGameTime(format, events[0])).toBe('Q1 7:42');
});

test.each([
  ['tiebreak', { ...COACH_VALUES, ourScore: 8, theirScore: 8, overtime: true, tiebreak: true }],
  ['ourScore', setLineFields(COACH_VALUES, 'grant', { goals: 3, shots: 3 })],
  ['theirScore', setLineFields(COACH_VALUES, 'reyes', { goalsAllowed: 1, shotsFaced: 1 })],
  ['events', putEvent(COACH_VALUES, GOAL)],
])('a suspect %s gives a hint and does not block the save', (field, values) => {
  expect(Object.keys(getGameHints(values))).toEqual([field]);
  expect(findBlockingError(values)).toBeNull();
});

test('an individual game without a player blocks the save', () => {
  expect(findBlockingError(INDIVIDUAL_VALUES).message).toBe('Choose a player.');
});

test('the changes name only the edited fields', () => {
  const values = setLineFields(setGameFields(COACH_VALUES, { venue: 'Hawk Field' }), 'grant', { assists: 1 });
  expect(buildGameChanges(COACH_VALUES, values)).toEqual({
    venue: 'Hawk Field',
    lines: [{ playerId: 'grant', assists: 1 }],
  });
});

test.each([
  ['field', 'boys'],
  ['field', 'girls'],
  ['goalkeeper', undefined],
])('every counter is reachable once for role=%s, discipline=%s', (role, discipline) => {
  const { primaryStats, secondaryStats } = partitionStats(role, discipline);
  expect([...primaryStats, ...secondaryStats].map((stat) => stat.key).sort()).toEqual([...STAT_KEYS].sort());
});

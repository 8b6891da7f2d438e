import { buildBoxScore } from '../../src/models/boxScore';
import { createPlayer, mergePlayerInput } from '../../src/models/player';
import { keyById } from '../../src/utils/collections';
import { buildStatLine } from '../support/statLineFactory';

const JERSEYS_BY_NAME = {
  Grant: '22',
  Reyes: '1',
  Shaw: '30',
  Okafor: '00',
  Lund: '0',
  Boyd: '02',
  Chen: '',
  Hale: '22',
};

const PLAYERS_BY_ID = keyById(
  Object.entries(JERSEYS_BY_NAME).map(([lastName, jerseyText]) =>
    mergePlayerInput(createPlayer(lastName, 0), { lastName, jerseyText }),
  ),
);

const buildTables = (lines, events) =>
  buildBoxScore({ lines: lines.map(buildStatLine), events, playersById: PLAYERS_BY_ID });

const listLabels = (table) => table.rows.map((row) => row.label);

const listColumnKeys = (table) => table.columns.map((column) => column.key);

const listCells = (table, key) => table.rows.map((row) => row.cells[listColumnKeys(table).indexOf(key)]);

test('rows keep the jerseys 00, 0, 02, a shared number and none distinct, in order', () => {
  const { field } = buildTables(Object.keys(JERSEYS_BY_NAME).map((playerId) => ({ playerId })));
  expect(listLabels(field).join(', ')).toBe(
    '#00 Okafor, #0 Lund, #1 Reyes, #02 Boyd, #22 Grant, #22 Hale, #30 Shaw, Chen, Total',
  );
});

test('the Team line follows the players and counts in the total', () => {
  const { field } = buildTables([
    { playerId: null, turnovers: 2 },
    { playerId: 'Grant', turnovers: 1 },
  ]);
  expect(listLabels(field)).toEqual(['#22 Grant', 'Team', 'Total']);
  expect(listCells(field, 'turnovers')).toEqual(['1', '2', '3']);
});

test('a goalkeeper who scores is in both tables', () => {
  const { field, goalkeepers } = buildTables([{ playerId: 'Reyes', role: 'goalkeeper', goals: 1, shots: 1 }]);
  expect([listLabels(field), listLabels(goalkeepers)]).toEqual([['#1 Reyes'], ['#1 Reyes']]);
});

test('a field player with time in goal is in the goalkeeper table', () => {
  expect(listLabels(buildTables([{ playerId: 'Grant', minutes: 5 }]).goalkeepers)).toEqual(['#22 Grant']);
});

test('a player who did not play is listed instead of having a row', () => {
  expect(buildTables([{ playerId: 'Shaw', didNotPlay: true }])).toEqual({
    field: null,
    goalkeepers: null,
    absentPlayers: [PLAYERS_BY_ID.Shaw],
  });
});

test.each([
  ['shotsOnGoal', 'shotsSaved'],
  ['clearPct', 'clearsFailed'],
  ['drawPct', 'drawsLost'],
])('the %s column appears only when %s was kept', (columnKey, counterKey) => {
  const line = { playerId: 'Grant', goals: 1, shots: 3, clears: 1, drawControls: 1 };
  expect(listColumnKeys(buildTables([line]).field)).not.toContain(columnKey);
  expect(listColumnKeys(buildTables([{ ...line, [counterKey]: 1 }]).field)).toContain(columnKey);
});

test.each([
  [0, ['1', '1', '1']],
  [2, ['0', '1', '0']],
])('with %i allowed before a clean relief spell, the shutout cells are %j', (goalsAllowed, expected) => {
  const { goalkeepers } = buildTables([
    { playerId: 'Reyes', minutes: 36, goalsAllowed },
    { playerId: 'Shaw', minutes: 12 },
  ]);
  expect(listCells(goalkeepers, 'shutouts')).toEqual(expected);
});

test('penalty time sums only our infractions', () => {
  const events = [
    { type: 'infraction', side: 'us', playerId: 'Grant', durationSec: 30 },
    { type: 'infraction', side: 'us', playerId: 'Grant', durationSec: 60 },
    { type: 'infraction', side: 'them', playerId: null, durationSec: 180 },
  ];
  const { field } = buildTables([{ playerId: 'Grant' }, { playerId: null }], events);
  expect(listCells(field, 'penaltyTime')).toEqual(['1:30', '0:00', '1:30']);
});

test('a bench penalty has a Team row although the game has no Team line', () => {
  const events = [{ type: 'infraction', side: 'us', playerId: null, durationSec: 30 }];
  const { field } = buildTables([{ playerId: 'Grant' }], events);
  expect(listLabels(field)).toEqual(['#22 Grant', 'Team', 'Total']);
  expect(listCells(field, 'penalties')).toEqual(['0', '1', '1']);
});

test('an empty-net goal denies the team its shutout', () => {
  const { goalkeepers } = buildBoxScore({
    game: { ourScore: 5, theirScore: 1 },
    lines: ['Reyes', 'Shaw'].map((playerId) => buildStatLine({ playerId, minutes: 23 })),
    playersById: PLAYERS_BY_ID,
  });
  expect(listCells(goalkeepers, 'shutouts')).toEqual(['1', '1', '0']);
});

test('goal events do not feed the totals', () => {
  const { field } = buildTables([{ playerId: 'Grant' }], [{ type: 'goal', side: 'us', playerId: 'Grant' }]);
  expect(listCells(field, 'goals')).toEqual(['0']);
});

import fc from 'fast-check';
import { GAME_EVENT_DEFAULTS } from '../../src/models/gameEvent';
import { buildGameChanges } from '../../src/models/gameForm/formChanges';
import {
  addPlayers,
  addTeamLine,
  createFormLine,
  putEvent,
  removeEvent,
  removeLine,
  setGameFields,
  setLineFields,
} from '../../src/models/gameForm/formValues';
import { getGameFormSource } from '../../src/services/gameFormService';
import { getGameDetail, saveGame } from '../../src/services/gameService';
import { deletePlayer, savePlayer } from '../../src/services/playerService';
import { deleteTeam, saveTeam } from '../../src/services/teamService';
import { seedGame, seedTeam } from '../support/factories';
import { createLiveDriver } from '../support/liveDriver';
import { createTestContext } from '../support/testContext';

const DAY_MS = 24 * 60 * 60 * 1000;

let context;
let team;

beforeEach(async () => {
  context = createTestContext();
  team = await seedTeam(context);
});

const loadValues = async (params) => (await getGameFormSource(context, params)).values;

const saveEdits = (baseline, values) => saveGame(context, { ...buildGameChanges(baseline, values), id: baseline.id });

describe('a new game', () => {
  test('starts with the only team and its roster', async () => {
    const { teamId, lines } = await loadValues({ mode: 'coach' });
    expect([teamId, lines.map((line) => line.playerId)]).toEqual([team.id, team.playerIds]);
  });

  test.each([
    [7, 'hawks'],
    [200, null],
  ])('with several teams, %i days after the last game, has teamId=%s', async (dayCount, expected) => {
    await saveTeam(context, { name: 'Storm' });
    await seedGame(context, team);
    context.device.advanceTime(dayCount * DAY_MS);
    expect((await loadValues({ mode: 'coach' })).teamId).toBe(expected);
  });

  test.each([
    ['no roster', []],
    ['two rosters', ['brooks']],
  ])('of a player on %s has the team of that player’s last game', async (_description, playerIds) => {
    await savePlayer(context, { id: 'brooks', lastName: 'Brooks' });
    for (const id of ['club', 'school']) await saveTeam(context, { id, name: id, playerIds });
    await saveGame(context, { teamId: 'school', lines: [{ playerId: 'brooks' }] });
    context.device.advanceTime(DAY_MS);
    await saveGame(context, { teamId: 'hawks', lines: [{ playerId: 'grant' }] });
    expect((await loadValues({ mode: 'individual', playerId: 'brooks' })).teamId).toBe('school');
  });

  test('prefers the requested player to the last one used', async () => {
    await saveGame(context, { lines: [{ playerId: 'grant' }] });
    expect((await loadValues({ mode: 'individual', playerId: 'reyes' })).lines).toMatchObject([{ playerId: 'reyes' }]);
  });
});

describe('a game made from a template', () => {
  const format = { periods: 2, periodLengthMin: 25, overtimeLengthsMin: [3] };
  const lines = [
    { playerId: 'grant', role: 'goalkeeper', assists: 2, notes: 'Strong' },
    { playerId: 'patel', didNotPlay: true },
  ];

  beforeEach(() => seedGame(context, team, { id: 'template', format, ourScore: 9, lines, events: [{}] }));

  test('copies only the team, players, roles and format', async () => {
    expect(await loadValues({ templateGameId: 'template' })).toEqual({
      ...(await loadValues({ mode: 'coach' })),
      format,
      lines: [createFormLine({ playerId: 'grant', role: 'goalkeeper' }), createFormLine({ playerId: 'patel' })],
    });
  });

  test('omits a deleted team and deleted players', async () => {
    await deletePlayer(context, 'grant');
    await deleteTeam(context, team.id);
    expect(await loadValues({ templateGameId: 'template' })).toMatchObject({
      teamId: null,
      lines: [{ playerId: 'patel' }],
    });
  });
});

describe('an editor opened before Apply', () => {
  let driver;
  let baseline;

  beforeEach(async () => {
    driver = await createLiveDriver({}, context);
    baseline = await loadValues({ gameId: driver.gameId });
    await driver.recordAction('goal', 'grant');
    await driver.recordAction('turnover');
    await driver.applySession();
  });

  test('saves a venue and keeps the applied goal', async () => {
    await saveEdits(baseline, setGameFields(baseline, { venue: 'Hawk Field' }));
    expect(await driver.getGameDetail()).toMatchObject({
      game: { venue: 'Hawk Field', ourScore: 1 },
      events: [{ type: 'goal' }],
    });
    expect(await driver.getSavedLine('grant')).toMatchObject({ goals: 1, shots: 1 });
  });

  test('adds to the Team line that Apply created', async () => {
    await saveEdits(baseline, setLineFields(addTeamLine(baseline), null, { clears: 2 }));
    expect(await driver.getSavedLine(null)).toMatchObject({ turnovers: 1, clears: 2 });
  });
});

test('after any sequence of edits, the saved game equals the form', async () => {
  const playerId = fc.constantFrom('grant', 'reyes', 'patel');
  const eventId = fc.constantFrom('event1', 'event2');
  const defineEdit = (editValues, ...args) => fc.tuple(fc.constant(editValues), ...args);
  const editArbitrary = fc.oneof(
    defineEdit(setGameFields, fc.record({ ourScore: fc.nat(3) })),
    defineEdit(
      setLineFields,
      playerId,
      fc.record({ assists: fc.nat(2), role: fc.constantFrom('field', 'goalkeeper') }),
    ),
    defineEdit(removeLine, playerId),
    defineEdit(
      addPlayers,
      playerId.map((id) => [{ id }]),
    ),
    defineEdit(addTeamLine),
    defineEdit(
      putEvent,
      fc.record({ id: eventId, playerId }).map((event) => ({ ...GAME_EVENT_DEFAULTS, ...event })),
    ),
    defineEdit(removeEvent, eventId),
  );
  const describeGame = ({ ourScore, lines, events }) => ({
    ourScore,
    lines: lines.map((line) => `${line.playerId} ${line.role} ${line.assists}`).sort(),
    events: events.map((event) => `${event.id} ${event.playerId}`).sort(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(editArbitrary), async (edits) => {
      context = createTestContext();
      const rows = { lines: [{ playerId: 'grant', assists: 1 }], events: [{ id: 'event1', playerId: 'grant' }] };
      const { id } = await seedGame(context, await seedTeam(context), rows);
      const baseline = await loadValues({ gameId: id });
      const values = edits.reduce((current, [editValues, ...args]) => editValues(current, ...args), baseline);
      await saveEdits(baseline, values);
      const detail = await getGameDetail(context, id);
      expect(describeGame({ ...detail, ...detail.game })).toEqual(describeGame(values));
    }),
  );
});

import { LOCKED_MESSAGE } from '../../src/models/game';
import { getGameList } from '../../src/services/gameListService';
import { deleteGame, getGameDetail, replaceDraft, saveGame } from '../../src/services/gameService';
import { deletePlayer } from '../../src/services/playerService';
import { deleteTeam, saveTeam } from '../../src/services/teamService';
import { getSavedLine, seedGame, seedTeam } from '../support/factories';
import { createLiveDriver } from '../support/liveDriver';
import { createTestContext, dumpRecords, foldCompletely, listRecords, restartContext } from '../support/testContext';

let context;
let team;

beforeEach(async () => {
  context = createTestContext();
  team = await seedTeam(context);
});

async function applyLiveGoal() {
  const driver = await createLiveDriver({}, context);
  await driver.recordAction('goal', 'grant');
  await driver.applySession();
  return driver;
}

describe('saveGame', () => {
  test('saves three goals in a 0–0 game with no opponent', async () => {
    const game = await saveGame(context, { lines: [{ playerId: 'grant', goals: 3, shots: 3 }] });
    expect(game).toMatchObject({ status: 'saved', opponent: '', result: 'tie', playerIds: ['grant'] });
  });

  test.each([
    ['Choose a player.', {}],
    ['Goals cannot exceed shots.', { lines: [{ playerId: 'grant', goals: 4, shots: 3 }] }],
    ['A tiebreak needs overtime.', { mode: 'coach', tiebreak: true }],
  ])('refuses with "%s" and writes nothing', async (message, request) => {
    const expected = await dumpRecords(context);
    await expect(saveGame(context, request)).rejects.toThrow(message);
    expect(await dumpRecords(context)).toEqual(expected);
  });

  test('raises updatedAt by 1 ms when the device time was set back', async () => {
    const { id, updatedAt } = await seedGame(context, team);
    context.device.advanceTime(-60_000);
    expect((await saveGame(context, { id, venue: 'Hawk Field' })).updatedAt).toBe(updatedAt + 1);
  });

  test('leaves every record unchanged when the same request is repeated', async () => {
    const fields = { id: 'game1', events: [{ id: 'event1', playerId: 'grant' }] };
    await seedGame(context, team, fields);
    const expected = await dumpRecords(context);
    await seedGame(context, team, fields);
    expect(await dumpRecords(context)).toEqual(expected);
  });

  test('keeps excludedFromStats through a later edit', async () => {
    const { id } = await seedGame(context, team, { excludedFromStats: true });
    await saveGame(context, { id, venue: 'Hawk Field' });
    expect((await getGameDetail(context, id)).game.excludedFromStats).toBe(true);
  });

  test.each([
    ['removing a tracked player', { removedPlayerIds: ['grant'] }],
    ['changing a tracked role', { lines: [{ playerId: 'grant', role: 'goalkeeper' }] }],
  ])('refuses %s', async (_description, changes) => {
    const { gameId } = await applyLiveGoal();
    await expect(saveGame(context, { id: gameId, ...changes })).rejects.toThrow(LOCKED_MESSAGE);
  });
});

describe('a game’s season', () => {
  test('is its year when it has no team', async () => {
    expect((await saveGame(context, { mode: 'coach', date: '2025-12-31' })).season).toBe('2025');
  });

  test('is copied from its team, and stays when the team’s season changes', async () => {
    const { id } = await seedGame(context, team);
    await saveTeam(context, { id: team.id, season: 'Fall 2027' });
    expect((await saveGame(context, { id, venue: 'Hawk Field' })).season).toBe('Spring 2027');
  });

  test('comes from a team that was chosen after the first autosave', async () => {
    const draft = await replaceDraft(context, { id: 'game1', mode: 'coach', status: 'draft', lines: [], events: [] });
    const game = await replaceDraft(context, { ...draft, teamId: team.id, status: 'saved', lines: [], events: [] });
    expect(game.season).toBe('Spring 2027');
  });
});

describe('replaceDraft', () => {
  const draft = {
    id: 'game1',
    mode: 'coach',
    status: 'draft',
    lines: [{ playerId: 'grant', goals: 4 }],
    events: [{ id: 'event1' }],
  };

  test('keeps an invalid line across a restart', async () => {
    await replaceDraft(context, draft);
    expect(await getSavedLine(restartContext(context), draft.id, 'grant')).toMatchObject({ goals: 4, shots: 0 });
  });

  test('removes the lines and events that the values no longer hold', async () => {
    await replaceDraft(context, draft);
    await replaceDraft(context, { ...draft, lines: [{ playerId: 'patel' }], events: [] });
    expect(await getGameDetail(context, draft.id)).toMatchObject({ lines: [{ playerId: 'patel' }], events: [] });
  });

  test('does not revert a saved game to a draft', async () => {
    const game = await replaceDraft(context, { ...draft, status: 'saved', lines: [] });
    await replaceDraft(context, draft);
    expect(await listRecords(context, 'games')).toEqual([game]);
  });
});

describe('deleteGame', () => {
  test('removes the game’s lines, events and live history, and nothing else', async () => {
    await seedGame(context, team, { events: [{ playerId: 'patel' }] });
    const { players, teams, ...expected } = await dumpRecords(context);
    await deleteGame(context, (await applyLiveGoal()).gameId);
    expect(await dumpRecords(context)).toMatchObject(expected);
  });

  test('clears the game from its packets', async () => {
    const { id } = await seedGame(context, team);
    await context.store.runTransaction(['packets'], ({ packets }) => packets.putRecord({ id: 'packet1', gameId: id }));
    await deleteGame(context, id);
    expect(await listRecords(context, 'packets')).toMatchObject([{ id: 'packet1', gameId: null }]);
  });
});

test('a game still names its deleted scorer and team', async () => {
  const driver = await applyLiveGoal();
  await deletePlayer(context, 'grant');
  await deleteTeam(context, team.id);
  expect(await driver.getGameDetail()).toMatchObject({
    team: { name: 'Riverside Hawks' },
    events: [{ type: 'goal', playerId: 'grant' }],
    playersById: { grant: { lastName: 'Grant' } },
  });
});

test('a game list reads only the games, players and teams files', async () => {
  await applyLiveGoal();
  await foldCompletely(context);
  const readText = jest.spyOn(context.device.files, 'readText');
  await getGameList(restartContext(context), 'coach');
  const paths = readText.mock.calls.map(([path]) => path).filter((path) => path.startsWith('collections/'));
  expect(paths).toEqual(['collections/games.json', 'collections/players.json', 'collections/teams.json']);
});

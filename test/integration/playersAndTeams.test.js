import { formatPlayerLabel } from '../../src/models/player';
import { saveContact } from '../../src/services/contactService';
import { getGameDetail } from '../../src/services/gameService';
import { getLiveParticipants } from '../../src/services/live/liveQueryService';
import { deletePlayer, getPlayer, getPlayerProfile, listPlayers, savePlayer } from '../../src/services/playerService';
import { getStats } from '../../src/services/statsService';
import {
  addPlayersToTeam,
  copyTeam,
  deleteTeam,
  getTeamProfile,
  listTeams,
  removePlayerFromTeam,
  saveTeam,
} from '../../src/services/teamService';
import { seedGame, seedTeam } from '../support/factories';
import { createLiveDriver } from '../support/liveDriver';
import { createTestContext, listRecords, restartContext } from '../support/testContext';

let context;
let team;

beforeEach(async () => {
  context = createTestContext();
  team = await seedTeam(context, { playerCount: 2 });
});

const listIds = (records) => records.map((record) => record.id);

const listRosterIds = async (teamId = team.id) => (await getTeamProfile(context, teamId)).team.playerIds;

const addContact = (ownerType, ownerId) =>
  saveContact(context, { id: 'dana', name: 'Dana Lund', ownerRef: { ownerType, ownerId } });

describe('rosters', () => {
  test('jerseys 0, 00, 02, 2 and none stay distinct after a restart', async () => {
    await saveTeam(context, { id: 'owls', name: 'Owls' });
    for (const jerseyText of ['', '2', '0', '02', '00'])
      await savePlayer(context, { lastName: 'Lund', jerseyText, teamId: 'owls' });
    const { roster } = await getTeamProfile(restartContext(context), 'owls');
    expect(roster.map((player) => [formatPlayerLabel(player), player.jersey])).toEqual([
      ['#00 Lund', 0],
      ['#0 Lund', 0],
      ['#02 Lund', 2],
      ['#2 Lund', 2],
      ['Lund', null],
    ]);
  });

  test('two players may share a number', async () => {
    await savePlayer(context, { id: 'lund', lastName: 'Lund', jerseyText: '22', teamId: team.id });
    expect(await listRosterIds()).toEqual(['grant', 'reyes', 'lund']);
  });

  test('a refused player does not join the roster', async () => {
    await expect(savePlayer(context, { teamId: team.id })).rejects.toThrow('Enter a name or a jersey number.');
    expect(await listRosterIds()).toEqual(['grant', 'reyes']);
  });

  test('a player added twice is listed once', async () => {
    await addPlayersToTeam(context, team.id, ['grant']);
    expect(await listRosterIds()).toEqual(['grant', 'reyes']);
  });

  test('a player removed from the roster keeps their games', async () => {
    const game = await seedGame(context, team);
    await removePlayerFromTeam(context, team.id, 'grant');
    expect(await getPlayerProfile(context, 'grant')).toMatchObject({ teams: [], games: [game] });
  });
});

describe('seasons', () => {
  test('changing a team’s season moves no game', async () => {
    const game = await seedGame(context, team);
    await saveTeam(context, { id: team.id, season: 'Spring 2028' });
    expect((await getGameDetail(context, game.id)).game.season).toBe('Spring 2027');
  });

  test('a new season has the returning players and no games', async () => {
    await seedGame(context, team);
    await copyTeam(context, team.id, { id: 'next', season: 'Spring 2028', playerIds: ['reyes'] });
    expect(await getTeamProfile(context, 'next')).toMatchObject({
      team: { name: 'Riverside Hawks', season: 'Spring 2028' },
      roster: [{ id: 'reyes' }],
      games: [],
    });
  });

  test('a new season leaves the old one as it was', async () => {
    await seedGame(context, team);
    const expected = await getTeamProfile(context, team.id);
    await copyTeam(context, team.id, { season: 'Spring 2028', playerIds: [] });
    expect(await getTeamProfile(context, team.id)).toEqual(expected);
  });

  test('a new season keeps the team’s contacts', async () => {
    await addContact('team', team.id);
    await copyTeam(context, team.id, { id: 'next' });
    expect(await listRecords(context, 'contactLinks')).toMatchObject([
      { ownerId: team.id, contactId: 'dana', priority: 0 },
      { ownerId: 'next', contactId: 'dana', priority: 0 },
    ]);
  });

  test('a team’s latest season is listed first', async () => {
    for (const season of ['Winter 2026', 'Fall 2028']) await copyTeam(context, team.id, { season });
    expect((await listTeams(context)).map(({ season }) => season)).toEqual(['Fall 2028', 'Spring 2027', 'Winter 2026']);
  });
});

describe('deletion', () => {
  test('a deleted player leaves the list and every roster', async () => {
    await copyTeam(context, team.id, { id: 'next' });
    await deletePlayer(context, 'grant');
    expect(listIds(await listPlayers(context))).toEqual(['reyes']);
    expect([await listRosterIds(), await listRosterIds('next')]).toEqual([['reyes'], ['reyes']]);
  });

  test('a deleted player keeps the name and loses the notes', async () => {
    await savePlayer(context, { id: 'grant', notes: 'Carries an inhaler' });
    await deletePlayer(context, 'grant');
    expect(await getPlayer(context, 'grant')).toMatchObject({ lastName: 'Grant', notes: '', deleted: true });
  });

  test('after a scorer is deleted, the game, its timeline and its totals still open', async () => {
    const driver = await createLiveDriver();
    await driver.recordAction('goal', 'grant');
    await driver.applySession({});
    await deletePlayer(driver.context, 'grant');
    driver.restartApp();

    expect(formatPlayerLabel((await driver.getGameDetail()).playersById.grant)).toBe('#22 Grant');
    expect(formatPlayerLabel((await getLiveParticipants(driver.context, driver.sessionId)).playersById.grant)).toBe(
      '#22 Grant',
    );
    expect((await getStats(driver.context, { teamId: 'hawks' })).totals.goals).toBe(1);
  });

  test.each([
    ['player', 'grant', deletePlayer],
    ['team', 'hawks', deleteTeam],
  ])('deleting a %s removes its contact links and keeps the contacts', async (ownerType, ownerId, deleteOwner) => {
    await addContact(ownerType, ownerId);
    await deleteOwner(context, ownerId);
    expect(await listRecords(context, 'contactLinks')).toEqual([]);
    expect(listIds(await listRecords(context, 'contacts'))).toEqual(['dana']);
  });

  test('a deleted team leaves the list, and its players stay', async () => {
    await deleteTeam(context, team.id);
    expect(await listTeams(context)).toEqual([]);
    expect(listIds(await listPlayers(context))).toEqual(['grant', 'reyes']);
  });

  test('a deleted team’s games still show its name', async () => {
    const game = await seedGame(context, team);
    await deleteTeam(context, team.id);
    expect((await getGameDetail(context, game.id)).team.name).toBe('Riverside Hawks');
  });

  test('a deleted team takes no players', async () => {
    await deleteTeam(context, team.id);
    await expect(addPlayersToTeam(context, team.id, ['grant'])).rejects.toThrow('This team was deleted');
  });
});

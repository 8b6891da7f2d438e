import { formatGameTime } from '../../src/models/gameFormat';
import { toLocalDate } from '../../src/models/localDate';
import { getLiveSetup, listLiveChoices } from '../../src/services/live/liveQueryService';
import { addTrackedPlayer } from '../../src/services/live/liveSessionService';
import { deletePlayer } from '../../src/services/playerService';
import { getStats } from '../../src/services/statsService';
import { seedGame, seedTeam } from '../support/factories';
import { createLiveDriver } from '../support/liveDriver';
import { createTestContext } from '../support/testContext';

test('the saved games on offer start with today’s and the next ones', async () => {
  const context = createTestContext();
  const team = await seedTeam(context);
  const expected = [toLocalDate(context.device.getTime()), '2027-04-20', '2027-05-01', '2027-04-01', '2027-03-01'];
  for (const date of [...expected].sort()) await seedGame(context, team, { date });
  expect((await listLiveChoices(context, 'coach')).otherGames.map((game) => game.date)).toEqual(expected);
});

test('setup neither tracks nor starts a player who was deleted after the game was scheduled', async () => {
  const context = createTestContext();
  const game = await seedGame(context, await seedTeam(context));
  await deletePlayer(context, 'reyes');
  expect((await getLiveSetup(context, game.id)).defaults).toMatchObject({
    trackedPlayerIds: ['grant', 'patel', 'silva', 'shaw'],
    startGoalkeeperId: 'shaw',
  });
});

test('a new period length in setup keeps the time left of a typed event', async () => {
  const live = await createLiveDriver({ game: { events: [{ clockSec: 258 }] }, setup: { periodLengthMin: 15 } });
  const { game, events } = await live.getGameDetail();
  expect(formatGameTime(game.format, events[0])).toBe('Q1 7:42');
});

test('a late arrival is no longer marked as did not play', async () => {
  const lines = [{ playerId: 'grant' }, { playerId: 'patel', didNotPlay: true }];
  const live = await createLiveDriver({ game: { lines } });
  await addTrackedPlayer(live.context, live.sessionId, 'patel');
  expect((await live.getSavedLine('patel')).didNotPlay).toBe(false);
});

test.each([
  [['patel'], 0],
  [[], 1],
])('after Apply with didNotPlayIds=%j, an untracked player has %i games', async (didNotPlayIds, expected) => {
  const live = await createLiveDriver({ setup: { trackedPlayerIds: ['grant', 'reyes'] } });
  await live.recordAction('goal', 'grant');
  await live.applySession({ didNotPlayIds });
  expect((await getStats(live.context, { playerId: 'patel' })).totals.gamesPlayed).toBe(expected);
});

import { seedSampleSeason } from '../../dev/sample/seedSampleSeason';
import { hasScore } from '../../src/models/game';
import { computeScoreByPeriod } from '../../src/models/gameEvent';
import { toLocalDate } from '../../src/models/localDate';
import { sumCounters } from '../../src/models/statLine';
import { getGameDetail, listGames } from '../../src/services/gameService';
import { listOpenSessions } from '../../src/services/live/liveQueryService';
import { createTestContext, dumpRecords } from '../support/testContext';

let context;
let scoredGames;

beforeAll(async () => {
  context = createTestContext();
  await seedSampleSeason(context);
  const games = (await listGames(context, 'coach')).filter(hasScore);
  scoredGames = await Promise.all(games.map((game) => getGameDetail(context, game.id)));
});

test('the lines of each team game add up to its score', () => {
  expect(scoredGames).toHaveLength(26);
  for (const { game, lines } of scoredGames) {
    expect(sumCounters(lines)).toMatchObject({ goals: game.ourScore, goalsAllowed: game.theirScore });
  }
});

test('the goal events of each team game account for its score', () => {
  expect(scoredGames.map(({ game, events }) => computeScoreByPeriod(game, events))).not.toContain(null);
});

test('each overtime game is decided by one overtime goal', () => {
  const overtimeGoalCounts = scoredGames
    .filter(({ game }) => game.overtime)
    .map(({ events }) => events.filter((event) => event.type === 'goal' && event.period === 5).length);
  expect(overtimeGoalCounts).toEqual([1, 1, 1]);
});

test('one game is in progress on the device’s date', async () => {
  expect(await listOpenSessions(context)).toMatchObject([
    {
      game: { opponent: 'Northgate', date: toLocalDate(context.device.getTime()) },
      session: { state: 'paused', currentPeriod: 3, ourScore: 6, theirScore: 4 },
    },
  ]);
});

test('another device gets identical records', async () => {
  const otherContext = createTestContext();
  await seedSampleSeason(otherContext);
  expect(await dumpRecords(otherContext)).toEqual(await dumpRecords(context));
});

test('seeding again writes nothing', async () => {
  context.device.files.beforeMutation = jest.fn();
  await seedSampleSeason(context);
  expect(context.device.files.beforeMutation).not.toHaveBeenCalled();
});

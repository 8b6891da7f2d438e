import { computeScoreByPeriod, sumInfractions } from '../../src/models/gameEvent';
import { getPeriodLengthSec } from '../../src/models/gameFormat';
import { getSecondsInGoal } from '../../src/models/statLine';
import { getGameDetail } from '../../src/services/gameService';
import { recordAction } from '../../src/services/live/liveActionService';
import { applySession } from '../../src/services/live/liveApplyService';
import { endGame, setClock } from '../../src/services/live/liveClockService';
import { getLiveSetup } from '../../src/services/live/liveQueryService';
import { startSession } from '../../src/services/live/liveSessionService';
import { createTestContext, restartContext } from '../support/testContext';
import { defineRealTests, readRealJsonFiles } from './support/realData';
import {
  convertPlayToAction,
  getRealFormat,
  listGoalkeeperKeys,
  pickExpectedStats,
  seedRealGame,
} from './support/realGame';

async function scoreRealGame(realGame) {
  const context = createTestContext();
  const game = await seedRealGame(context, realGame);
  const format = getRealFormat(realGame);
  const { defaults } = await getLiveSetup(context, game.id);
  const startGoalkeeperId = listGoalkeeperKeys(realGame)[0] ?? null;
  const session = await startSession(context, game.id, { ...defaults, ...format, startGoalkeeperId });

  let period = 1;
  for (const play of realGame.plays) {
    if (play.period !== period) await setClock(context, session.id, { period: play.period, elapsedSec: 0 });
    period = play.period;
    if (play.clockSec !== null) {
      await setClock(context, session.id, { period, elapsedSec: getPeriodLengthSec(format, period) - play.clockSec });
    }
    const action = convertPlayToAction(play);
    if (action) await recordAction(context, session.id, action);
  }
  await endGame(context, session.id);
  await applySession(context, session.id);
  return getGameDetail(restartContext(context), game.id);
}

function readSavedStats({ lines, events }, playerId) {
  const line = lines.find((candidate) => candidate.playerId === playerId);
  return {
    ...line,
    ...sumInfractions(events.filter((event) => event.playerId === playerId)),
    shotsOnGoal: line.goals + line.shotsSaved,
    seconds: getSecondsInGoal(line),
  };
}

defineRealTests(readRealJsonFiles('games'), 'matches its official box score', async (realGame) => {
  const detail = await scoreRealGame(realGame);

  const { finalScore, overtime, scoreByPeriod, official } = realGame;
  expect(detail.game).toMatchObject({ ourScore: finalScore.us, theirScore: finalScore.them, overtime });
  expect(computeScoreByPeriod(detail.game, detail.events)).toMatchObject(scoreByPeriod);
  for (const [playerId, officialLine] of Object.entries(official)) {
    expect(readSavedStats(detail, playerId)).toMatchObject({ playerId, ...pickExpectedStats(realGame, officialLine) });
  }
});

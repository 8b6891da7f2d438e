import { getGameDetail } from '../../src/services/gameService';
import {
  deleteAction,
  editAction,
  recordAction,
  redoAction,
  undoAction,
} from '../../src/services/live/liveActionService';
import { applySession } from '../../src/services/live/liveApplyService';
import { advancePeriod, endGame, pauseClock, setClock, startClock } from '../../src/services/live/liveClockService';
import { getLiveState } from '../../src/services/live/liveQueryService';
import { getSavedLine, seedLiveSession } from './factories';
import { createTestContext, restartContext } from './testContext';

/** Seeds a live session and returns the live services bound to it. `options` are passed to seedLiveSession. */
export async function createLiveDriver(options, context = createTestContext()) {
  const driver = { context, ...(await seedLiveSession(context, options)) };
  const services = {
    advancePeriod,
    applySession,
    deleteAction,
    editAction,
    endGame,
    getLiveState,
    pauseClock,
    redoAction,
    setClock,
    startClock,
    undoAction,
  };
  for (const [name, callService] of Object.entries(services)) {
    driver[name] = (...args) => callService(driver.context, driver.sessionId, ...args);
  }
  return Object.assign(driver, {
    recordAction: (action, playerId = null, fields = {}) =>
      recordAction(driver.context, driver.sessionId, { action, playerId, ...fields }),
    getOurScore: async () => (await driver.getLiveState()).score.ourScore,
    getGameDetail: () => getGameDetail(driver.context, driver.gameId),
    getSavedLine: (playerId) => getSavedLine(driver.context, driver.gameId, playerId),
    advanceSeconds: (seconds) => driver.context.device.advanceTime(seconds * 1000),
    restartApp() {
      driver.context = restartContext(driver.context);
    },
  });
}

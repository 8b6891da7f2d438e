import { getElapsedSec } from '../../src/models/live/gameClock';
import { syncClock } from '../../src/services/live/liveClockService';
import { createLiveDriver } from '../support/liveDriver';

async function readClock(live) {
  const { session } = await live.getLiveState();
  return {
    period: session.currentPeriod,
    elapsedSec: getElapsedSec(session, live.context.device.getTime()),
    state: session.state,
  };
}

async function createRunningSession(elapsedSec, period = 1) {
  const live = await createLiveDriver();
  await live.setClock({ period, elapsedSec });
  await live.startClock();
  return live;
}

describe('the clock', () => {
  test('keeps running while the app is killed', async () => {
    const live = await createRunningSession(200);
    live.advanceSeconds(90);
    live.restartApp();
    expect(await readClock(live)).toEqual({ period: 1, elapsedSec: 290, state: 'running' });
  });

  test('stops at the end of the same period after an hour', async () => {
    const live = await createRunningSession(200);
    live.advanceSeconds(3600);
    expect(await readClock(live)).toEqual({ period: 1, elapsedSec: 720, state: 'paused' });
  });

  test('never shows less than the last recorded time when the device time is set back', async () => {
    const live = await createRunningSession(200);
    live.advanceSeconds(50);
    await live.recordAction('groundBall', 'grant');
    live.advanceSeconds(-3600);
    expect((await readClock(live)).elapsedSec).toBe(250);
  });

  test('runs on after a sync when the device time was set back', async () => {
    const live = await createRunningSession(200);
    live.advanceSeconds(-3600);
    await syncClock(live.context, live.sessionId);
    live.advanceSeconds(10);
    expect((await readClock(live)).elapsedSec).toBe(210);
  });

  test('keeps fractions of a second across pauses', async () => {
    const live = await createLiveDriver();
    for (let count = 0; count < 10; count += 1) {
      await live.startClock();
      live.advanceSeconds(1.5);
      await live.pauseClock();
    }
    expect((await readClock(live)).elapsedSec).toBe(15);
  });

  test('ends the session when the last period runs out', async () => {
    const live = await createRunningSession(700, 4);
    live.advanceSeconds(60);
    expect(await readClock(live)).toEqual({ period: 4, elapsedSec: 720, state: 'ended' });
  });

  test('refuses a time beyond the period', async () => {
    const live = await createLiveDriver();
    await expect(live.setClock({ period: 1, elapsedSec: 721 })).rejects.toThrow('0:00 to 12:00');
  });
});

describe('time in goal', () => {
  test('a change 6:00 into the third gives 30:00 and 18:00', async () => {
    const live = await createLiveDriver();
    await live.setClock({ period: 3, elapsedSec: 360 });
    await live.recordAction('inGoal', 'shaw');
    await live.advancePeriod();
    await live.endGame();
    await live.applySession();
    expect(await live.getSavedLine('reyes')).toMatchObject({ minutes: 30, seconds: 0 });
    expect(await live.getSavedLine('shaw')).toMatchObject({ minutes: 18, seconds: 0 });
  });

  test('a goal after 1:40 of overtime gives 9–8 in overtime and 49:40', async () => {
    const live = await createLiveDriver({ setup: { startOur: 8, startTheir: 8 } });
    await live.endGame();
    await live.advancePeriod();
    await live.startClock();
    live.advanceSeconds(100);
    await live.recordAction('goal', 'grant');
    await live.endGame();
    await live.applySession();
    expect((await live.getGameDetail()).game).toMatchObject({
      ourScore: 9,
      theirScore: 8,
      overtime: true,
      result: 'win',
    });
    expect(await live.getSavedLine('reyes')).toMatchObject({ minutes: 49, seconds: 40 });
  });

  test('time that runs on after a deciding overtime goal is not counted', async () => {
    const live = await createRunningSession(100, 5);
    await live.recordAction('goal', 'grant');
    live.advanceSeconds(45);
    await live.endGame({ elapsedSec: 100 });
    await live.applySession();
    expect(await live.getSavedLine('reyes')).toMatchObject({ minutes: 49, seconds: 40 });
  });

  test('each overtime period has its own length', async () => {
    const live = await createLiveDriver();
    await live.endGame();
    await live.advancePeriod({ overtimeLengthMin: 6 });
    await live.advancePeriod({ overtimeLengthMin: 3 });
    await live.advancePeriod();
    await live.applySession();
    expect((await live.getSavedLine('reyes')).minutes).toBe(57);
  });

  test('a game that ended early counts only the time played', async () => {
    const live = await createRunningSession(120, 4);
    await live.endGame({ endedEarly: true });
    await live.applySession();
    expect((await live.getSavedLine('reyes')).minutes).toBe(38);
  });
});

describe('with a starting score, time in goal', () => {
  const setup = { startOur: 5, startTheir: 4 };

  async function getFinalMinutes(live) {
    await live.endGame();
    await live.applySession();
    return (await live.getSavedLine('reyes')).minutes;
  }

  test('counts from the time at which the scorer joined', async () => {
    const live = await createLiveDriver({ setup });
    await live.setClock({ period: 3, elapsedSec: 360, isSessionStart: true });
    expect(await getFinalMinutes(live)).toBe(18);
  });

  test('counts a period that was advanced past in full', async () => {
    const live = await createLiveDriver({ setup });
    await live.advancePeriod();
    expect(await getFinalMinutes(live)).toBe(48);
  });
});

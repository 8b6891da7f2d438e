import { ValidationError } from '../../src/models/errors';
import { EMPTY_FILTER } from '../../src/models/season/statsFilter';
import { hasShotChart } from '../../src/models/shots/shots';
import { getLiveSetup, listGameSessions } from '../../src/services/live/liveQueryService';
import { continueSession, setShotTracking } from '../../src/services/live/liveSessionService';
import { getGameShots, getSeasonShots } from '../../src/services/shotChartService';
import { saveDuplicateChoice } from '../../src/services/statsService';
import { cloneContext, transferBackup } from '../support/backupTransfer';
import { seedGame, seedTeam } from '../support/factories';
import { createLiveDriver } from '../support/liveDriver';
import { createTestContext } from '../support/testContext';

const location = [0.5, 0.42];

const listLocations = async (driver) => (await driver.getLiveState()).activeActions.map((action) => action.location);

const getSeasonSides = async (context, filter) =>
  (await getSeasonShots(context, { ...EMPTY_FILTER, ...filter })).shotsBySide;

/** Applies a game of located shots. Each of `shots` is `[action, playerId]`. */
async function applyShots(shots, { game, context } = {}) {
  const driver = await createLiveDriver({ game }, context);
  for (const [action, playerId] of shots) await driver.recordAction(action, playerId, { location });
  await driver.applySession();
  return driver;
}

async function getNextGameDefaults(context) {
  const { id } = await seedGame(context, await seedTeam(context));
  return (await getLiveSetup(context, id)).defaults;
}

describe('the switch', () => {
  test('is off by default', async () => {
    expect(await getNextGameDefaults(createTestContext())).toMatchObject({ tracksShotLocations: false });
  });

  test('is remembered for the team', async () => {
    const { context, sessionId } = await createLiveDriver();
    await setShotTracking(context, sessionId, true);
    expect(await getNextGameDefaults(context)).toMatchObject({ tracksShotLocations: true });
  });

  test('carries over to a continued session', async () => {
    const driver = await createLiveDriver({ setup: { tracksShotLocations: true } });
    await driver.applySession();
    expect(await continueSession(driver.context, driver.sessionId)).toMatchObject({ tracksShotLocations: true });
  });
});

describe('a location', () => {
  test('survives undo, a restart and redo', async () => {
    const driver = await createLiveDriver();
    const { id } = await driver.recordAction('goal', 'grant');
    await driver.editAction({ id, location });
    await driver.undoAction();
    driver.restartApp();
    await driver.redoAction();
    expect(await listLocations(driver)).toEqual([location]);
  });

  test('survives a change of player', async () => {
    const driver = await createLiveDriver();
    const { id } = await driver.recordAction('goal', 'grant', { location });
    await driver.editAction({ id, playerId: 'patel' });
    expect(await listLocations(driver)).toEqual([location]);
  });

  test.each([[[1.2, 0.5]], [[0.5]], [[NaN, 0.5]], ['slot']])('of %j is refused', async (invalidLocation) => {
    const driver = await createLiveDriver();
    await expect(driver.recordAction('goal', 'grant', { location: invalidLocation })).rejects.toThrow(ValidationError);
  });

  test('that another device added is charted after a merge', async () => {
    const driver = await createLiveDriver();
    const { id } = await driver.recordAction('goal', 'grant');
    const appliedContext = driver.context;
    const otherContext = cloneContext(appliedContext);
    await driver.applySession();
    driver.context = otherContext;
    await driver.editAction({ id, location });
    await transferBackup(otherContext, appliedContext);
    expect((await getSeasonSides(appliedContext)).us.locatedShots).toHaveLength(1);
  });
});

describe('a game’s chart', () => {
  test('does not exist without a located shot', async () => {
    const driver = await createLiveDriver({ setup: { tracksShotLocations: true } });
    await driver.recordAction('goal', 'grant');
    await driver.recordAction('goal', 'grant', { location });
    await driver.undoAction();
    await driver.applySession();
    expect((await listGameSessions(driver.context, driver.gameId)).map(hasShotChart)).toEqual([false]);
  });

  test('has each shot’s side and outcome', async () => {
    const { context, gameId } = await applyShots([
      ['goal', 'grant'],
      ['shotSaved', 'grant'],
      ['shotMissed'],
      ['save'],
      ['theirGoal'],
    ]);
    expect(await getGameShots(context, gameId)).toMatchObject({
      us: { locatedShots: [{ outcome: 'goal' }, { outcome: 'saved' }, { outcome: 'missed' }] },
      them: { locatedShots: [{ outcome: 'saved' }, { outcome: 'goal' }] },
    });
  });

  test('counts shots from the form as having no location', async () => {
    const game = { lines: [{ playerId: 'grant', goals: 1, shots: 2 }] };
    const { context, gameId } = await applyShots([['goal', 'grant']], { game });
    expect((await getGameShots(context, gameId)).us.unlocatedCount).toBe(2);
  });

  test('omits a goal that was changed to an own goal', async () => {
    const driver = await createLiveDriver();
    const { id } = await driver.recordAction('goal', 'grant', { location });
    await driver.editAction({ id, playerId: null });
    await driver.applySession();
    expect((await getGameShots(driver.context, driver.gameId)).us).toMatchObject({
      locatedShots: [],
      unlocatedCount: 0,
    });
  });
});

describe('the season chart', () => {
  test('omits an unapplied session', async () => {
    const driver = await createLiveDriver({ game: { ourScore: 3 } });
    await driver.recordAction('goal', 'grant', { location });
    expect((await getSeasonSides(driver.context)).us.locatedShots).toEqual([]);
  });

  test('filters by season', async () => {
    const { context } = await applyShots([['goal', 'grant']], { game: { season: '2026' } });
    await applyShots([['shotMissed', 'grant']], { game: { season: '2027' }, context });
    expect((await getSeasonSides(context, { season: '2026' })).us.locatedShots).toMatchObject([{ outcome: 'goal' }]);
  });

  test('filters by player', async () => {
    const { context } = await applyShots([['goal', 'grant'], ['goal', 'patel'], ['shotMissed']]);
    expect((await getSeasonSides(context, { playerId: 'patel' })).us.locatedShots).toMatchObject([
      { playerId: 'patel' },
    ]);
  });

  test('gives a shot faced to the goalkeeper then in goal', async () => {
    const { context } = await applyShots([['save'], ['inGoal', 'shaw'], ['theirGoal']]);
    expect((await getSeasonSides(context, { playerId: 'shaw' })).them.locatedShots).toMatchObject([
      { outcome: 'goal' },
    ]);
  });

  test('does not count a goal into an empty net as a shot faced', async () => {
    const { context } = await applyShots([['shotMissed'], ['inGoal'], ['theirGoal']]);
    expect((await getSeasonSides(context)).them).toMatchObject({ locatedShots: [], unlocatedCount: 0 });
  });

  test.each([
    [true, 1],
    [false, 2],
  ])('with a duplicate game counted once: %s, has %i shots', async (isCountedOnce, expectedCount) => {
    const { context } = await applyShots([['goal', 'grant']]);
    const game = { mode: 'individual', lines: [{ playerId: 'grant' }] };
    const { gameId } = await applyShots([['goal', 'grant']], { game, context });
    await saveDuplicateChoice(context, [gameId], isCountedOnce);
    expect((await getSeasonSides(context)).us.locatedShots).toHaveLength(expectedCount);
  });

  test('loads no live actions when no game has a location', async () => {
    const driver = await createLiveDriver();
    await driver.recordAction('goal', 'grant');
    await driver.applySession();
    const readCollections = jest.spyOn(driver.context.store, 'readCollections');
    await getSeasonSides(driver.context);
    expect(readCollections.mock.calls.flat(2)).not.toContain('liveActions');
  });
});

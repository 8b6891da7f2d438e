import { ValidationError } from '../../src/models/errors';
import { deleteGame, saveGame } from '../../src/services/gameService';
import { getImagePath, listImageNames } from '../../src/services/imageFiles';
import { recordAction } from '../../src/services/live/liveActionService';
import { applySession } from '../../src/services/live/liveApplyService';
import { deletePlayer, savePlayer } from '../../src/services/playerService';
import { cloneContext, createContextFromFiles, exportBackupText, importBackupText } from '../support/backupTransfer';
import { IMAGES_BY_NAME, seedEveryCollection } from '../support/seedEveryCollection';
import { countWrites, fillDiskAfter, recordStopPoints } from '../support/stopPoints';
import { createTestContext, dumpRecords, flushPromises, foldCompletely, restartContext } from '../support/testContext';

let baseContext;
let sessionId;
let backupText;
let stopPointCount = 0;

const GAME_EDIT = {
  id: 'individual',
  venue: 'Away',
  lines: [{ playerId: 'grant', goals: 5 }],
  events: [{ id: 'goal' }],
};

const OPERATIONS = Object.entries({
  'a game’s save': (context) => saveGame(context, GAME_EDIT),
  'a live tap': (context) => recordAction(context, sessionId, { id: 'tap', action: 'goal', playerId: 'patel' }),
  Apply: (context) => applySession(context, sessionId),
  'a game’s delete': (context) => deleteGame(context, 'applied'),
  'a player’s delete': (context) => deletePlayer(context, 'grant'),
  'an import': (context) => importBackupText(context, backupText),
  'a fold': foldCompletely,
});

/** Serialises every record, and the bytes of every image that a record names. */
async function readState(context) {
  const records = await dumpRecords(context);
  const imageNames = Object.values(records).flat().flatMap(listImageNames);
  const images = await Promise.all(imageNames.map((name) => context.device.files.readBase64(getImagePath(name))));
  return JSON.stringify({ records, images });
}

const readStoredState = (contents) => readState(createContextFromFiles(contents));

async function readStatesAround(performOperation) {
  const context = cloneContext(baseContext);
  const before = await readState(context);
  await performOperation(context);
  return { before, after: await readState(context) };
}

const listStopPoints = (context, performOperation) =>
  recordStopPoints(context.device.files, () => performOperation(context));

// The base has collection files, .bak files, and journal entries that neither covers yet.
beforeAll(async () => {
  baseContext = createTestContext();
  sessionId = await seedEveryCollection(baseContext);
  await foldCompletely(baseContext);
  await recordAction(baseContext, sessionId, { action: 'groundBall', playerId: 'patel' });
  await savePlayer(baseContext, { id: 'patel', hand: 'left' });

  const otherContext = cloneContext(baseContext);
  await otherContext.device.files.writeBase64(getImagePath('new.png'), IMAGES_BY_NAME['logo.png']);
  await savePlayer(otherContext, { id: 'grant', photoUri: 'new.png' });
  await saveGame(otherContext, { ...GAME_EDIT, id: 'imported', lines: [{ playerId: 'patel' }] });
  await applySession(otherContext, sessionId);
  backupText = await exportBackupText(otherContext);
});

afterAll(() => {
  process.stdout.write(`Durability: tried ${stopPointCount} stop points\n`);
});

describe.each(OPERATIONS)('Durability: %s', (_, performOperation) => {
  test('is wholly before or wholly after at every stop point', async () => {
    const { before, after } = await readStatesAround(performOperation);
    for (const contents of await listStopPoints(cloneContext(baseContext), performOperation)) {
      expect([before, after]).toContain(await readStoredState(contents));
      stopPointCount += 1;
    }
  });

  test('is on disk once it is acknowledged', async () => {
    const context = cloneContext(baseContext);
    await performOperation(context);
    expect(await readStoredState(context.device.files.contents)).toBe(await readState(context));
  });

  test('survives a second stop during the fold that follows the restart', async () => {
    for (const contents of await listStopPoints(cloneContext(baseContext), performOperation)) {
      const expectedState = await readStoredState(contents);
      for (const laterContents of await listStopPoints(createContextFromFiles(contents), foldCompletely)) {
        expect(await readStoredState(laterContents)).toBe(expectedState);
        stopPointCount += 1;
      }
    }
  });

  test('can be repeated after a stop that left it undone', async () => {
    const { before, after } = await readStatesAround(performOperation);
    for (const contents of await listStopPoints(cloneContext(baseContext), performOperation)) {
      const context = createContextFromFiles(contents);
      if ((await readState(context)) === before) await performOperation(context);
      expect(await readState(restartContext(context))).toBe(after);
    }
  });
});

describe.each(OPERATIONS)('Durability: %s on a disk that fills at each write in turn', (_, performOperation) => {
  async function listFailedRuns() {
    const countingContext = cloneContext(baseContext);
    const writeCount = await countWrites(countingContext.device.files, () => performOperation(countingContext));
    const runs = Array.from({ length: writeCount }, (__, allowedWriteCount) => {
      const context = cloneContext(baseContext);
      const run = { context, restoreDisk: fillDiskAfter(context.device.files, allowedWriteCount) };
      run.completion = performOperation(context).catch((error) => Object.assign(run, { error }));
      return run;
    });
    // A failed save stays pending, and only changes the status.
    const waitForStatusChange = ({ store }) => new Promise((resolve) => store.subscribeToStatus(resolve));
    await Promise.all(runs.map(({ context, completion }) => Promise.race([completion, waitForStatusChange(context)])));
    await flushPromises();
    expect(runs).not.toHaveLength(0);
    return runs;
  }

  test('leaves the stored data as it was', async () => {
    const { before } = await readStatesAround(performOperation);
    for (const { context } of await listFailedRuns()) {
      expect(await readStoredState(context.device.files.contents)).toBe(before);
      stopPointCount += 1;
    }
  });

  test('tells the user', async () => {
    for (const { context, error } of await listFailedRuns()) {
      const { saveError, foldError } = context.store.getStatus();
      const shownError = error instanceof ValidationError ? error : (saveError ?? foldError);
      expect(shownError.message).toMatch(/ENOSPC|Free up some storage/);
    }
  });

  test('leaves no partial file', async () => {
    for (const { context } of await listFailedRuns()) {
      expect([...context.device.files.contents.keys()].filter((path) => path.endsWith('.tmp'))).toEqual([]);
    }
  });

  test('completes on retry', async () => {
    const { after } = await readStatesAround(performOperation);
    for (const { context, error, restoreDisk, completion } of await listFailedRuns()) {
      restoreDisk();
      await (error ? performOperation(context) : context.store.retrySaves());
      await completion;
      expect(await readState(restartContext(context))).toBe(after);
      expect(context.store.getStatus()).toMatchObject({ saveError: null, foldError: null });
    }
  });
});

describe('Durability: a save that arrives during each file operation of a fold in turn', () => {
  /** Resolves to the stop points of a fold whose file operation number `operationNumber` starts the save, or to null. */
  async function recordFoldWithSave(operationNumber) {
    const context = cloneContext(baseContext);
    const { files } = context.device;
    // Loaded collections let the save change memory at once, while the fold is still writing.
    await dumpRecords(context);
    let operationCount = 0;
    let save;
    const stopPoints = await recordStopPoints(files, async () => {
      const recordStopPoint = files.beforeMutation;
      files.beforeMutation = (mutation) => {
        recordStopPoint(mutation);
        operationCount += 1;
        if (operationCount === operationNumber) save = applySession(context, sessionId);
      };
      await foldCompletely(context);
      await save;
    });
    return save ? stopPoints : null;
  }

  let runs;
  let states;

  beforeAll(async () => {
    states = await readStatesAround((context) => applySession(context, sessionId));
    runs = [];
    for (let run = await recordFoldWithSave(1); run; run = await recordFoldWithSave(runs.length + 1)) runs.push(run);
  });

  test('is wholly before or wholly after at every stop point', async () => {
    for (const contents of runs.flat()) {
      expect([states.before, states.after]).toContain(await readStoredState(contents));
      stopPointCount += 1;
    }
  });

  test('is on disk once it is acknowledged', async () => {
    expect(runs.length).toBeGreaterThan(20);
    for (const stopPoints of runs) expect(await readStoredState(stopPoints.at(-1))).toBe(states.after);
  });
});

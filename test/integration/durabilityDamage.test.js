import { deleteGame, saveGame } from '../../src/services/gameService';
import { recordAction } from '../../src/services/live/liveActionService';
import { savePlayer } from '../../src/services/playerService';
import { resetCollection, restorePreviousCopy } from '../../src/services/recoveryService';
import { COLLECTION_NAMES } from '../../src/services/store/storageFormat';
import { cloneContext, createContextFromFiles, readDirectory, transferBackup } from '../support/backupTransfer';
import { loadEveryScreen, SCREEN_LOADERS } from '../support/screenLoaders';
import { seedEveryCollection } from '../support/seedEveryCollection';
import { recordStopPoints } from '../support/stopPoints';
import { createTestContext, dumpRecords, foldCompletely, listRecords, restartContext } from '../support/testContext';

const DAMAGE_FUNCTIONS = {
  truncated: (text) => text.slice(0, text.length / 2),
  emptied: () => '',
  'holding a bare array': () => '[]',
  'holding records of the wrong shape': (text) => JSON.stringify({ ...JSON.parse(text), records: [{ id: 'a' }] }),
};

let baseContext;
let expectedRecords;

/** Saves every record again, so that the next copy of each collection differs from the last. */
function touchEveryRecord({ store }) {
  return store.runTransaction(COLLECTION_NAMES, (transaction) => {
    for (const collection of Object.values(transaction)) collection.listAll().forEach(collection.putRecord);
  });
}

// Each collection's .bak file, .json file and journal hold three different states.
beforeAll(async () => {
  baseContext = createTestContext();
  const sessionId = await seedEveryCollection(baseContext);
  await foldCompletely(baseContext);
  await touchEveryRecord(baseContext);
  await deleteGame(baseContext, 'draft');
  await baseContext.store.foldJournal();
  await touchEveryRecord(baseContext);
  await recordAction(baseContext, sessionId, { action: 'groundBall', playerId: 'patel' });
  expectedRecords = await dumpRecords(baseContext);
});

async function createDamagedContext(collectionName, damageText = DAMAGE_FUNCTIONS.truncated) {
  const context = cloneContext(baseContext);
  const path = `collections/${collectionName}.json`;
  const damagedText = damageText(await context.device.files.readText(path));
  await context.device.files.writeText(path, damagedText);
  return { context, path, damagedText };
}

const listQuarantinedTexts = (context) => Object.values(readDirectory(context, 'quarantine')).map(String);

async function listCollectionsReadBy(loadScreen) {
  const context = cloneContext(baseContext);
  const readCollections = jest.spyOn(context.store, 'readCollections');
  await loadScreen(context);
  return readCollections.mock.calls.flatMap(([names]) => names);
}

describe.each(COLLECTION_NAMES)('Durability: the %s file', (collectionName) => {
  const unreadableError = { code: 'collection-unreadable', collectionName };

  test.each(Object.entries(DAMAGE_FUNCTIONS))('%s is reported as unreadable', async (_, damageText) => {
    const { context } = await createDamagedContext(collectionName, damageText);
    await expect(listRecords(context, collectionName)).rejects.toMatchObject(unreadableError);
  });

  test.each(Object.entries(DAMAGE_FUNCTIONS))('%s is restored with nothing lost', async (_, damageText) => {
    const { context, damagedText } = await createDamagedContext(collectionName, damageText);
    await restorePreviousCopy(context, collectionName);
    expect(await dumpRecords(restartContext(context))).toEqual(expectedRecords);
    expect(listQuarantinedTexts(context)).toEqual([damagedText]);
  });

  test('when damaged, fails exactly the screens that read it', async () => {
    const { context } = await createDamagedContext(collectionName);
    const failedScreenNames = [];
    const expectedScreenNames = [];
    for (const [screenName, loadScreen] of Object.entries(SCREEN_LOADERS)) {
      if ((await listCollectionsReadBy(loadScreen)).includes(collectionName)) expectedScreenNames.push(screenName);
      await loadScreen(context).catch((error) => {
        expect(error).toMatchObject(unreadableError);
        failedScreenNames.push(screenName);
      });
    }
    expect(failedScreenNames).toEqual(expectedScreenNames);
  });

  test('when damaged, is not overwritten by a fold', async () => {
    const { context, path, damagedText } = await createDamagedContext(collectionName);
    await foldCompletely(context);
    expect(await context.device.files.readText(path)).toBe(damagedText);
  });

  test('when damaged, is still restored in full after a fold', async () => {
    const { context } = await createDamagedContext(collectionName);
    await foldCompletely(context);
    await restorePreviousCopy(context, collectionName);
    expect(await dumpRecords(context)).toEqual(expectedRecords);
  });

  test('after a reset, leaves data that every screen opens', async () => {
    const { context } = await createDamagedContext(collectionName);
    await resetCollection(context, collectionName);
    await expect(loadEveryScreen(context)).resolves.toBeUndefined();
  });

  test('after a reset, is filled again by a backup', async () => {
    const { context } = await createDamagedContext(collectionName);
    await resetCollection(context, collectionName);
    const { gamesToReview } = await transferBackup(baseContext, context);
    expect(await dumpRecords(restartContext(context))).toEqual(expectedRecords);
    expect(gamesToReview).toEqual([]);
  });
});

describe('Durability: a stop during recovery', () => {
  test('never loses the damaged bytes of a reset', async () => {
    const { context, damagedText } = await createDamagedContext('games');
    for (const contents of await recordStopPoints(context.device.files, () => resetCollection(context, 'games'))) {
      expect([...contents.values()].map(String)).toContain(damagedText);
    }
  });

  test('leaves a reset either complete or fully restorable', async () => {
    const { context } = await createDamagedContext('games');
    for (const contents of await recordStopPoints(context.device.files, () => resetCollection(context, 'games'))) {
      const restarted = createContextFromFiles(contents);
      const isUnreadable = (await listRecords(restarted, 'games').catch(() => null)) === null;
      if (isUnreadable) await restorePreviousCopy(restarted, 'games');
      expect((await dumpRecords(restarted)).games).toEqual(isUnreadable ? expectedRecords.games : []);
    }
  });

  test('loses nothing of a restore and the fold after it', async () => {
    const { context } = await createDamagedContext('games');
    const stopPoints = await recordStopPoints(context.device.files, async () => {
      await restorePreviousCopy(context, 'games');
      await context.store.foldJournal();
    });
    for (const contents of stopPoints) {
      const restarted = createContextFromFiles(contents);
      await restorePreviousCopy(restarted, 'games');
      expect((await dumpRecords(restarted)).games).toEqual(expectedRecords.games);
    }
  });
});

describe('Durability: the previous copy', () => {
  test('is complete at every stop point of a fold', async () => {
    const context = cloneContext(baseContext);
    for (const contents of await recordStopPoints(context.device.files, () => foldCompletely(context))) {
      if (contents.has('collections/games.json')) contents.set('collections/games.json', Buffer.alloc(0));
      const restarted = createContextFromFiles(contents);
      await restorePreviousCopy(restarted, 'games');
      expect((await dumpRecords(restarted)).games).toEqual(expectedRecords.games);
    }
  });

  test('is the .tmp file if a fold stopped after deleting .bak', async () => {
    const context = createTestContext();
    await savePlayer(context, { id: 'pruned', lastName: 'Pruned' });
    await foldCompletely(context);
    await savePlayer(context, { id: 'recent', lastName: 'Recent' });
    const stopPoints = await recordStopPoints(context.device.files, () => context.store.foldJournal());
    const contents = stopPoints.find((stopPoint) => !stopPoint.has('collections/players.bak'));
    const restarted = createContextFromFiles(contents.set('collections/players.json', Buffer.alloc(0)));
    await restorePreviousCopy(restarted, 'players');
    expect(await listRecords(restarted, 'players')).toMatchObject([{ id: 'pruned' }, { id: 'recent' }]);
  });

  test('when damaged too, is refused with both files left in place', async () => {
    const { context } = await createDamagedContext('games');
    await context.device.files.writeText('collections/games.bak', '{');
    await expect(restorePreviousCopy(context, 'games')).rejects.toThrow('The previous copy could not be read either.');
    expect(listQuarantinedTexts(context)).toEqual([]);
  });
});

describe.each([0, 1, 2])('Durability: an unreadable journal entry after %i readable saves', (readableSaveCount) => {
  async function createBlockedContext() {
    const context = cloneContext(baseContext);
    await foldCompletely(context);
    const states = [];
    for (const goals of [4, 5, 6]) {
      states.push(await dumpRecords(context));
      await saveGame(context, { id: 'individual', ourScore: goals, lines: [{ playerId: 'grant', goals }] });
    }
    const path = Object.keys(readDirectory(context, 'journal')).sort().slice(-3)[readableSaveCount];
    const intactText = await context.device.files.readText(path);
    await context.device.files.writeText(path, DAMAGE_FUNCTIONS.truncated(intactText));
    const intactRecords = await dumpRecords(context);
    return {
      context: restartContext(context),
      path,
      intactText,
      intactRecords,
      readableRecords: states[readableSaveCount],
    };
  }

  test('shows the state before it', async () => {
    const { context, readableRecords } = await createBlockedContext();
    expect(await dumpRecords(context)).toEqual(readableRecords);
    expect(context.store.getStatus().blockedEntryCount).toBe(3 - readableSaveCount);
  });

  test('prevents folding', async () => {
    const { context } = await createBlockedContext();
    expect(await recordStopPoints(context.device.files, () => context.store.foldJournal())).toHaveLength(1);
  });

  test('loses nothing if a retry can read it', async () => {
    const { context, path, intactText, intactRecords } = await createBlockedContext();
    await dumpRecords(context);
    await context.device.files.writeText(path, intactText);
    await context.store.reopenJournal();
    expect(await dumpRecords(context)).toEqual(intactRecords);
  });

  test('is quarantined with the same result after a stop at any point', async () => {
    const { context, intactText, readableRecords } = await createBlockedContext();
    await dumpRecords(context);
    const stopPoints = await recordStopPoints(context.device.files, () => context.store.quarantineBlockedEntries());
    for (const contents of stopPoints) {
      const restarted = createContextFromFiles(contents);
      expect(await dumpRecords(restarted)).toEqual(readableRecords);
      await restarted.store.quarantineBlockedEntries();
      await foldCompletely(restarted);
      expect(await dumpRecords(restartContext(restarted))).toEqual(readableRecords);
      expect(listQuarantinedTexts(restarted)).toContain(DAMAGE_FUNCTIONS.truncated(intactText));
    }
  });
});

import fc from 'fast-check';
import { PRUNE_BATCH_SIZE } from '../../src/services/store/Journal';
import { FOLD_IDLE_DELAY_MS, scheduleIdleFolds } from '../../src/services/store/scheduleIdleFolds';
import { simulateFullDisk } from '../support/createMemoryFiles';
import { createTestContext, flushPromises, foldCompletely, listRecords, restartContext } from '../support/testContext';

const putRecord = ({ store }, name, record) =>
  store.runTransaction([name], (transaction) => transaction[name].putRecord(record));
const listIds = async (context, name) => (await listRecords(context, name)).map((record) => record.id);
const listJournal = (context) => context.device.files.listFiles('journal');

async function createContextWithGames(ids) {
  const context = createTestContext();
  for (const id of ids) await putRecord(context, 'games', { id });
  return context;
}

async function createContextWithDamagedFile(path, text) {
  const context = await createContextWithGames(['a', 'b']);
  await foldCompletely(context);
  await putRecord(context, 'games', { id: 'c' });
  await context.device.files.writeText(path, text);
  return restartContext(context);
}

function listQuarantinedTexts({ device }) {
  return [...device.files.contents]
    .filter(([path]) => path.startsWith('quarantine/'))
    .map(([, bytes]) => String(bytes));
}

describe('saving', () => {
  test('a record is read back after a restart', async () => {
    const context = await createContextWithGames(['a']);
    expect(await listIds(restartContext(context), 'games')).toEqual(['a']);
  });

  test('updatedAt rises by 1 ms when the device time has not advanced', async () => {
    const context = createTestContext();
    const first = await putRecord(context, 'games', { id: 'a' });
    context.device.advanceTime(-5000);
    expect((await putRecord(context, 'games', { id: 'a' })).updatedAt).toBe(first.updatedAt + 1);
  });

  test('a transaction that throws changes nothing', async () => {
    const context = createTestContext();
    const save = context.store.runTransaction(['games'], ({ games }) => {
      games.putRecord({ id: 'a' });
      throw new Error('refused');
    });
    await expect(save).rejects.toThrow('refused');
    expect(await listIds(context, 'games')).toEqual([]);
  });

  test('a failed save holds back later saves until it is retried', async () => {
    const context = createTestContext();
    const restoreDisk = simulateFullDisk(context.device.files);
    const saves = ['a', 'b'].map((id) => putRecord(context, 'games', { id }));
    await flushPromises();
    expect(context.store.getStatus().saveError.message).toMatch('ENOSPC');
    expect(await listIds(restartContext(context), 'games')).toEqual([]);

    restoreDisk();
    await Promise.all([context.store.retrySaves(), ...saves]);
    expect(context.store.getStatus().saveError).toBeNull();
    expect(await listIds(restartContext(context), 'games')).toEqual(['a', 'b']);
  });

  test('a save that changes nothing waits for the pending save before it', async () => {
    const context = createTestContext();
    simulateFullDisk(context.device.files);
    putRecord(context, 'games', { id: 'a' });
    const onAcknowledged = jest.fn();
    context.store.runTransaction(['games'], () => {}).then(onAcknowledged);
    await flushPromises();
    expect(onAcknowledged).not.toHaveBeenCalled();
  });

  test('a removal overrides an earlier put in the same transaction', async () => {
    const context = createTestContext();
    await context.store.runTransaction(['games'], ({ games }) => {
      games.putRecord({ id: 'a' });
      games.removeRecord('a');
    });
    expect(await listIds(restartContext(context), 'games')).toEqual([]);
  });

  test('a put overrides an earlier patch in the same transaction', async () => {
    const context = await createContextWithGames(['a']);
    await context.store.runTransaction(['games'], ({ games }) => {
      games.patchRecord('a', { venue: 'patched' });
      games.putRecord({ id: 'a', venue: 'replaced' });
    });
    expect(await listRecords(restartContext(context), 'games')).toMatchObject([{ venue: 'replaced' }]);
  });

  test('an index follows a record whose key changes', async () => {
    const context = createTestContext();
    await putRecord(context, 'games', { id: 'a', mode: 'coach' });
    const { games } = await context.store.readCollections(['games']);
    expect(games.listBy('mode', 'coach')).toHaveLength(1);
    await putRecord(context, 'games', { id: 'a', mode: 'individual' });
    expect([games.listBy('mode', 'coach').length, games.listBy('mode', 'individual').length]).toEqual([0, 1]);
  });

  test('a save after the journal directory was lost is still replayed', async () => {
    const context = await createContextWithGames(['a', 'b']);
    await foldCompletely(context);
    for (const name of await listJournal(context)) await context.device.files.deleteFile(`journal/${name}`);
    await putRecord(restartContext(context), 'games', { id: 'c' });
    expect(await listIds(restartContext(context), 'games')).toEqual(['a', 'b', 'c']);
  });
});

describe('folding', () => {
  test('entries stay until the .bak file also covers them', async () => {
    const context = await createContextWithGames(['a', 'b', 'c']);
    await context.store.foldJournal();
    expect(await listJournal(context)).toHaveLength(3);
  });

  test('a second fold leaves one empty entry with the highest number', async () => {
    const context = await createContextWithGames(['a', 'b', 'c']);
    await foldCompletely(context);
    expect(await listJournal(context)).toEqual(['0000000004.json']);
    expect(JSON.parse(await context.device.files.readText('journal/0000000004.json')).changes).toEqual({});
  });

  test('a single entry is folded', async () => {
    const context = await createContextWithGames(['a']);
    await foldCompletely(context);
    expect((await context.device.files.listFiles('collections')).sort()).toEqual(['games.bak', 'games.json']);
  });

  test('a folded store writes nothing after a restart', async () => {
    const context = await createContextWithGames(['a', 'b']);
    await foldCompletely(context);
    context.device.files.beforeMutation = jest.fn();
    await foldCompletely(restartContext(context));
    expect(context.device.files.beforeMutation).not.toHaveBeenCalled();
  });

  test('releasing a fold lock twice does not release another lock', async () => {
    const context = await createContextWithGames(['a', 'b']);
    const releaseLock = context.store.acquireFoldLock();
    context.store.acquireFoldLock();
    releaseLock();
    releaseLock();
    await context.store.foldJournal();
    expect(await context.device.files.listFiles('collections')).toEqual([]);
  });

  test('a fold lock prevents any write', async () => {
    const context = await createContextWithGames(['a', 'b']);
    context.store.acquireFoldLock();
    await context.store.foldJournal();
    expect(await context.device.files.listFiles('collections')).toEqual([]);
  });

  test('a pending save never reaches a collection file', async () => {
    const context = await createContextWithGames(['a', 'b']);
    const restoreDisk = simulateFullDisk(context.device.files);
    putRecord(context, 'games', { id: 'pending' });
    await flushPromises();
    restoreDisk();
    await context.store.foldJournal();
    expect(await listIds(restartContext(context), 'games')).toEqual(['a', 'b']);
  });

  test('an idle store folds by itself', async () => {
    const context = await createContextWithGames(['a', 'b']);
    jest.useFakeTimers();
    const cancelIdleFolds = scheduleIdleFolds(context.store);
    await jest.advanceTimersByTimeAsync(FOLD_IDLE_DELAY_MS * 3);
    cancelIdleFolds();
    jest.useRealTimers();
    expect(await listJournal(context)).toHaveLength(1);
  });

  test('any sequence of saves, removals, folds and restarts matches a Set', async () => {
    const operations = fc.array(
      fc.tuple(fc.constantFrom('put', 'remove', 'fold', 'restart'), fc.constantFrom('a', 'b', 'c')),
      { maxLength: 40, size: 'max' },
    );
    await fc.assert(
      fc.asyncProperty(operations, async (sequence) => {
        let context = createTestContext();
        const expectedIds = new Set();
        for (const [operation, id] of sequence) {
          if (operation === 'put') expectedIds.add((await putRecord(context, 'games', { id })).id);
          if (operation === 'remove')
            expectedIds.delete(await context.store.runTransaction(['games'], ({ games }) => games.removeRecord(id)));
          if (operation === 'fold') await context.store.foldJournal();
          if (operation === 'restart') context = restartContext(context);
        }
        expect(new Set(await listIds(restartContext(context), 'games'))).toEqual(expectedIds);
      }),
    );
  });
});

describe('an unreadable collection', () => {
  test('refuses writes', async () => {
    const context = await createContextWithDamagedFile('collections/games.json', '{"trunc');
    await expect(putRecord(context, 'games', { id: 'd' })).rejects.toMatchObject({ code: 'collection-unreadable' });
  });

  test('is restored in full from the previous copy, with its bytes quarantined', async () => {
    const context = await createContextWithDamagedFile('collections/games.json', '{"trunc');
    await context.store.restorePreviousCopy('games');
    expect(await listIds(context, 'games')).toEqual(['a', 'b', 'c']);
    expect(listQuarantinedTexts(context)).toEqual(['{"trunc']);
  });

  test('has two copies again after a restore and a fold', async () => {
    const context = await createContextWithGames(['a']);
    await foldCompletely(context);
    await context.device.files.writeText('collections/games.json', '');
    const restarted = restartContext(context);
    await restarted.store.restorePreviousCopy('games');
    await listIds(restarted, 'games');
    await foldCompletely(restarted);
    expect((await context.device.files.listFiles('collections')).sort()).toEqual(['games.bak', 'games.json']);
  });

  test('stays empty after a reset and a restart', async () => {
    const context = await createContextWithDamagedFile('collections/games.json', '');
    await context.store.resetCollection('games');
    expect(await listIds(restartContext(context), 'games')).toEqual([]);
  });

  test('cannot be reset when it has a newer format version', async () => {
    const context = await createContextWithDamagedFile('collections/games.json', '{"formatVersion":2}');
    await expect(context.store.resetCollection('games')).rejects.toMatchObject({ code: 'format-unsupported' });
  });
});

describe('an unreadable journal entry', () => {
  async function createBlockedContext() {
    const context = await createContextWithGames(['a', 'b', 'c']);
    await context.device.files.writeText('journal/0000000002.json', '{');
    return restartContext(context);
  }

  test('stops the replay', async () => {
    const context = await createBlockedContext();
    expect(await listIds(context, 'games')).toEqual(['a']);
    expect(context.store.getStatus().blockedEntryCount).toBe(2);
  });

  test('holds writes until the blocked entries are quarantined', async () => {
    const context = await createBlockedContext();
    const save = putRecord(context, 'games', { id: 'd' });
    await flushPromises();
    expect(await listJournal(context)).toHaveLength(3);

    await context.store.quarantineBlockedEntries();
    await save;
    expect(await listIds(restartContext(context), 'games')).toEqual(['a', 'd']);
  });
});

test('a timer’s save is written between two batches of a long prune', async () => {
  const context = await createContextWithGames(Array.from({ length: PRUNE_BATCH_SIZE * 2 }, () => 'a'));
  await context.store.foldJournal();
  const operations = [];
  context.device.files.beforeMutation = ({ operation, path }) => {
    if (!path.startsWith('journal/')) return;
    if (operation === 'delete' && !operations.includes('delete'))
      setTimeout(putRecord, 0, context, 'games', { id: 'b' });
    operations.push(operation);
  };
  await context.store.foldJournal();
  expect(operations.join(' ')).toContain('delete write move delete');
});

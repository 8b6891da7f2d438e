import { QueryObserver } from '@tanstack/react-query';
import { createQueryClient } from '../../src/config/createQueryClient';
import {
  createQueryKey,
  createTrackingContext,
  invalidateByCollections,
} from '../../src/hooks/queries/queryDependencies';
import { listPlayers, savePlayer } from '../../src/services/playerService';
import { saveTeam } from '../../src/services/teamService';
import { createTestContext, flushPromises } from '../support/testContext';

/** Observes `loadData` as useStoreQuery does. */
function observeQuery(context, loadData) {
  const client = createQueryClient();
  context.store.subscribeToChanges((names) => invalidateByCollections(client, names));
  const observer = new QueryObserver(client, {
    queryKey: createQueryKey('players'),
    queryFn: () => loadData(createTrackingContext(context, 'players')),
  });
  observer.subscribe(() => {});
  return observer;
}

test('a save to a collection that a query did not read does not run it again', async () => {
  const context = createTestContext();
  const loadData = jest.fn(listPlayers);
  observeQuery(context, loadData);
  await flushPromises();
  await saveTeam(context, { name: 'Hawks' });
  await flushPromises();
  expect(loadData).toHaveBeenCalledTimes(1);
});

test('a save during a query’s first load is in its result', async () => {
  const context = createTestContext();
  let finishLoad;
  const loadFinished = new Promise((resolve) => (finishLoad = resolve));
  const observer = observeQuery(context, async (queryContext) => {
    const players = await listPlayers(queryContext);
    await loadFinished;
    return players;
  });
  await flushPromises();

  await savePlayer(context, { lastName: 'Grant' });
  finishLoad();
  await flushPromises();
  expect(observer.getCurrentResult().data).toMatchObject([{ lastName: 'Grant' }]);
});

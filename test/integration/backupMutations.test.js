import fc from 'fast-check';
import { ValidationError } from '../../src/models/errors';
import { createBackup } from '../../src/services/backup/backupService';
import { mutateBackup, mutationsArbitrary } from '../support/backupMutations';
import { cloneContext, exportBackupText, importBackupText } from '../support/backupTransfer';
import { loadEveryScreen } from '../support/screenLoaders';
import { seedEveryCollection } from '../support/seedEveryCollection';
import { createTestContext, foldCompletely, restartContext } from '../support/testContext';

const RUN_COUNT = 150;

let backupText;
let olderContext;

beforeAll(async () => {
  const sourceContext = createTestContext();
  await seedEveryCollection(sourceContext);
  backupText = await exportBackupText(sourceContext);
  olderContext = createTestContext({ startTimeMs: sourceContext.device.getTime() - 60_000 });
  await seedEveryCollection(olderContext);
  await foldCompletely(olderContext);
});

test.each([
  ['an empty device', () => createTestContext()],
  ['a device with older records', () => cloneContext(olderContext)],
])('Durability: on %s a mutated backup is refused with no change, or every screen opens', async (_, createContext) => {
  let refusedCount = 0;
  await fc.assert(
    fc.asyncProperty(mutationsArbitrary, async (mutations) => {
      const context = createContext();
      context.device.files.beforeMutation = jest.fn();
      const text = mutateBackup(backupText, mutations);
      const [{ reason: error }] = await Promise.allSettled([importBackupText(context, text)]);

      if (error) {
        refusedCount += 1;
        expect(error).toBeInstanceOf(ValidationError);
        expect(context.device.files.beforeMutation).not.toHaveBeenCalled();
      } else {
        await loadEveryScreen(restartContext(context));
        expect((await createBackup(context)).omissions.damagedRecordCount).toBe(0);
      }
      expect({}.isPolluted).toBeUndefined();
    }),
    { numRuns: RUN_COUNT },
  );
  // Both outcomes must be common, or the property would prove little.
  expect(Math.min(refusedCount, RUN_COUNT - refusedCount)).toBeGreaterThan(RUN_COUNT / 5);
});

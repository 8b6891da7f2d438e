import { saveGame } from '../../src/services/gameService';
import { applySession } from '../../src/services/live/liveApplyService';
import { cloneContext, exportBackupText, importBackupText, readDirectory } from '../support/backupTransfer';
import { seedTeam } from '../support/factories';
import { seedEveryCollection } from '../support/seedEveryCollection';
import { createTestContext, dumpRecords } from '../support/testContext';
import {
  getButton,
  getTableCell,
  getVisibleText,
  openApp,
  openMoreItem,
  openTab,
  overwriteFile,
  pressButton,
  pressDialogButton,
} from './support/app';
import { chooseBackupFile } from './support/backup';
import { captureDownload } from './support/downloads';
import { expect, test } from './support/fixtures';
import { getFigure } from './support/games';

async function seedGames(context, gameNumbers) {
  await seedTeam(context, { playerCount: 1 });
  for (const number of gameNumbers) {
    await saveGame(context, { id: `game${number}`, opponent: `Rival ${number}`, lines: [{ playerId: 'grant' }] });
  }
  return context;
}

const seedFiveGames = (context) => seedGames(context, [1, 2, 3, 4, 5]);

async function openBackupScreen(page, seedRecords) {
  const result = await openApp(page, seedRecords);
  await openMoreItem(page, 'Backup & Import');
  return result;
}

const downloadBackup = (page) => captureDownload(page, () => pressButton(page, 'Back up now'));

test('Acceptance 10: importing a backup with 3 new games into 5 games leaves 8', async ({ page }) => {
  const backupText = await exportBackupText(await seedGames(createTestContext(), [6, 7, 8]));
  await openBackupScreen(page, seedFiveGames);
  await chooseBackupFile(page, backupText);
  await expect(getTableCell(page, 'Games', 'Add')).toHaveText('3');
  await pressButton(page, 'Import');
  await expect(getTableCell(page, 'Games', 'Added')).toHaveText('3');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await openTab(page, 'Game');
  await expect(getButton(page, /^Rival \d, /)).toHaveCount(8);

  await page.reload();
  await expect(getButton(page, /^Rival \d, /)).toHaveCount(8);
});

test('Backup: the shared file restores every record and image', async ({ page }) => {
  const source = await openBackupScreen(page, (context) => seedEveryCollection(context).then(() => context));
  const { name, text } = await downloadBackup(page);
  const target = createTestContext();
  await importBackupText(target, text);
  expect(name).toMatch(/^Creasebook-backup-\d{4}-\d\d-\d\d\.json$/);
  expect(await dumpRecords(target)).toEqual(await dumpRecords(source));
  expect(readDirectory(target, 'images')).toEqual(readDirectory(source, 'images'));
});

test('Backup: More reminds after five games, until a backup is made', async ({ page }) => {
  await openApp(page, seedFiveGames);
  await openMoreItem(page, 'Back up');
  await expect(getFigure(page, 'Not backed up: 5')).toBeVisible();
  await downloadBackup(page);
  await expect(getFigure(page, 'Changed since: 0')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Backup & Import')).toBeVisible();
  await expect(getButton(page, 'Back up')).toBeHidden();
});

test('Backup: importing this device’s own backup offers no change', async ({ page }) => {
  await openBackupScreen(page, seedEveryCollection);
  await chooseBackupFile(page, (await downloadBackup(page)).text);
  await expect(getVisibleText(page, 'Nothing new')).toBeVisible();
  await expect(getButton(page, 'Import')).toBeHidden();
});

test('Backup: a newer version is refused', async ({ page }) => {
  await openBackupScreen(page);
  await chooseBackupFile(page, '{"format":"creasebook-backup","version":2}');
  await expect(getVisibleText(page.getByRole('dialog'), 'This backup version is not supported.')).toBeVisible();
});

test('Backup: the result opens a game whose lines lack applied totals', async ({ page }) => {
  const backupText = await openBackupScreen(page, async (context) => {
    const sessionId = await seedEveryCollection(context);
    const remote = cloneContext(context);
    await applySession(remote, sessionId);
    context.device.advanceTime(1000);
    await saveGame(context, { id: 'open', lines: [{ playerId: 'grant', groundBalls: 2 }] });
    return exportBackupText(remote);
  });
  await chooseBackupFile(page, backupText);
  await pressButton(page, 'Import');
  await pressButton(page, 'vs Lakeview · Apr 10, 2027');
  await expect(getButton(page, 'Live history')).toBeVisible();
});

test('Backup: one made while a collection is unreadable says what it lacks', async ({ page }) => {
  await openBackupScreen(page, seedEveryCollection);
  await overwriteFile(page, 'collections/plays.json', '');
  await pressButton(page, 'Back up now');
  await expect(page.getByRole('dialog')).toContainText('It lacks what could not be read: plays.');
  const { name } = await captureDownload(page, () => pressDialogButton(page, 'Share anyway'));
  expect(name).toMatch(/-incomplete\.json$/);
  await expect(getVisibleText(page, 'No backup yet')).toBeVisible();
});

test.describe('in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('Backup: a game saved at 23:30 on April 10 in Los Angeles is imported as April 10', async ({ page }) => {
    const source = await seedGames(createTestContext({ startTimeMs: Date.parse('2026-04-10T23:30-07:00') }), [1]);
    await saveGame(source, { id: 'game1', date: '2026-04-10' });
    await openBackupScreen(page);
    await chooseBackupFile(page, await exportBackupText(source));
    for (const buttonName of ['Import', 'Done', 'Back']) await pressButton(page, buttonName);
    await openTab(page, 'Game');
    await expect(getButton(page, /^Rival 1, /)).toContainText('Apr 10');
  });
});

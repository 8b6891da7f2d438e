import { COLLECTION_LABELS, COLLECTION_NAMES } from '../../src/services/store/storageFormat';
import { exportBackupText } from '../support/backupTransfer';
import { seedEveryCollection } from '../support/seedEveryCollection';
import { foldCompletely } from '../support/testContext';
import {
  getButton,
  getVisibleText,
  openApp,
  openMoreItem,
  openTab,
  overwriteFile,
  pressButton,
  pressDialogButton,
} from './support/app';
import { chooseBackupFile } from './support/backup';
import { expect, test } from './support/fixtures';

const GAME_CARD_NAME = /^Millbrook, /;

async function openPackets(page) {
  await openTab(page, 'Tactics');
  await openTab(page, 'Packets');
}

const GAME_DETAIL = { openScreen: (page) => pressButton(page, GAME_CARD_NAME), controlName: 'PDF report' };
const LIVE_SCREEN = { openScreen: (page) => pressButton(page, /^Resume vs /), controlName: 'Game menu' };
const CONTACT_LIST = { openScreen: (page) => openMoreItem(page, 'Contacts'), controlName: /^Dana Grant/ };

/** For each collection, a screen that reads it and a control that the screen shows only with its data. */
const SCREENS_BY_COLLECTION = {
  players: { openScreen: (page) => openMoreItem(page, 'Players'), controlName: /^Miles Grant/ },
  teams: { openScreen: (page) => openMoreItem(page, 'Teams'), controlName: /^Riverside Hawks/ },
  games: { openScreen: (page) => openTab(page, 'Game'), controlName: GAME_CARD_NAME },
  statLines: GAME_DETAIL,
  gameEvents: GAME_DETAIL,
  liveSessions: { openScreen: (page) => pressButton(page, 'Live Scoring'), controlName: 'New Live Game' },
  liveActions: LIVE_SCREEN,
  plays: { openScreen: (page) => openTab(page, 'Tactics'), controlName: /^Alley dodge/ },
  packets: { openScreen: openPackets, controlName: /^Home opener/ },
  contacts: CONTACT_LIST,
  contactLinks: CONTACT_LIST,
  awards: { openScreen: (page) => openMoreItem(page, 'Awards'), controlName: /^Most valuable player/ },
};

/** Opens the app with `text` in the file at `path`. Resolves to the intact files and a backup of them. */
function openDamagedApp(page, path, text) {
  return openApp(page, async (context) => {
    await seedEveryCollection(context);
    await foldCompletely(context);
    const intact = { contents: new Map(context.device.files.contents), backupText: await exportBackupText(context) };
    await context.device.files.writeText(path, text);
    return intact;
  });
}

for (const name of COLLECTION_NAMES) {
  test(`Recovery: unreadable ${COLLECTION_LABELS[name]} are restored from the previous copy`, async ({ page }) => {
    const { openScreen, controlName } = SCREENS_BY_COLLECTION[name];
    await openDamagedApp(page, `collections/${name}.json`, '{"formatVersion":1,"colle');
    await openScreen(page);
    await expect(page.getByRole('alert')).toContainText(`Your ${COLLECTION_LABELS[name]} could not be read.`);
    await expect(getButton(page, controlName)).toBeHidden();
    await pressButton(page, 'Restore previous copy');
    await expect(getButton(page, controlName)).toBeVisible();
  });
}

test('Recovery: Retry loads a file that has become readable', async ({ page }) => {
  const path = 'collections/games.json';
  const { contents } = await openDamagedApp(page, path, '');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await overwriteFile(page, path, String(contents.get(path)));
  await pressButton(page, 'Retry');
  await expect(getButton(page, GAME_CARD_NAME)).toBeVisible();
});

test('Recovery: Start fresh empties the collection for good', async ({ page }) => {
  await openDamagedApp(page, 'collections/games.json', '[]');
  await pressButton(page, 'Start fresh');
  await pressDialogButton(page, 'Start fresh');
  await expect(getVisibleText(page, 'No games yet – add your first game.')).toBeVisible();
  await page.reload();
  await expect(getVisibleText(page, 'No games yet – add your first game.')).toBeVisible();
});

test('Recovery: an import continues after Start fresh and refills the collection', async ({ page }) => {
  const { backupText } = await openDamagedApp(page, 'collections/awards.json', '');
  await openMoreItem(page, 'Backup & Import');
  await chooseBackupFile(page, backupText);
  await pressButton(page, 'Start fresh');
  await pressDialogButton(page, 'Start fresh');
  for (const buttonName of ['Import', 'Done', 'Back', 'Awards']) await pressButton(page, buttonName);
  await expect(getButton(page, /^Most valuable player/)).toBeVisible();
});

test('Recovery: Set aside clears an unreadable save and keeps the rest', async ({ page }) => {
  await openDamagedApp(page, 'journal/0000009999.json', '{"formatVer');
  await expect(page.getByRole('alert')).toContainText('1 recent save could not be read.');
  await pressButton(page, 'Set aside');
  await pressDialogButton(page, 'Set aside');
  await expect(page.getByText('1 recent save could not be read.')).toBeHidden();
  await page.reload();
  await expect(getButton(page, GAME_CARD_NAME)).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('Recovery: a newer format is refused with no offer to start fresh', async ({ page }) => {
  await openDamagedApp(page, 'collections/games.json', '{"formatVersion":2}');
  await expect(page.getByRole('alert')).toContainText('These records were saved by a newer Creasebook.');
  await expect(page.getByRole('alert').getByRole('button')).toHaveAccessibleName('Retry');
});

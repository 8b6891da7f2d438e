import { OFFER_TIMEOUT_MS, PURCHASE_TIMEOUT_MS } from '../../src/services/proService';
import { exportBackupText } from '../support/backupTransfer';
import { seedTeam } from '../support/factories';
import { createTestContext } from '../support/testContext';
import { getButton, getVisibleText, openMoreItem, openTab, pressButton } from './support/app';
import { chooseBackupFile } from './support/backup';
import { expect, test } from './support/fixtures';
import { setStoreScenario } from './support/pro';

const BUY_LABEL = 'Buy for $9.99';

async function openProScreen(page, scenarioName) {
  await page.goto(`/?store=${scenarioName}`);
  await openMoreItem(page, 'Pro');
}

const readStoredIsPro = (page) => page.evaluate(() => window.previewDevice.settings.getItem('isPro'));

const expectUnlocked = (page) => expect(getVisibleText(page, 'Pro is unlocked')).toBeVisible();

async function expectLocked(page, message) {
  await expect(page.getByRole('status')).toContainText(message);
  expect(await readStoredIsPro(page)).toBeNull();
}

test('Pro: More lists it between Backup & Import and Help', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'More');
  await expect(getButton(page, /^(Backup & Import|Pro|Help)$/)).toContainText(['Backup & Import', 'Pro', 'Help']);
});

test('Pro: a purchase unlocks, and lasts through a restart with the store unreachable', async ({ page }) => {
  await openProScreen(page, 'onSale');
  await pressButton(page, BUY_LABEL);
  await expectUnlocked(page);
  await openProScreen(page, 'unreachable');
  await expectUnlocked(page);
});

for (const [scenarioName, message] of Object.entries({
  refused: 'The store refused the purchase.',
  cancelled: 'Canceled. You were not charged.',
  pending: 'Your purchase is pending.',
  unverified: 'The store could not confirm the purchase.',
})) {
  test(`Pro: a purchase that is ${scenarioName} unlocks nothing and says so`, async ({ page }) => {
    await openProScreen(page, scenarioName);
    await pressButton(page, BUY_LABEL);
    await expectLocked(page, message);
  });
}

test('Pro: Retry repeats a refused purchase', async ({ page }) => {
  await openProScreen(page, 'refused');
  await pressButton(page, BUY_LABEL);
  await setStoreScenario(page, 'onSale');
  await pressButton(page, 'Retry');
  await expectUnlocked(page);
});

test('Pro: a pending purchase unlocks when it completes, on any screen', async ({ page }) => {
  await openProScreen(page, 'pending');
  await pressButton(page, BUY_LABEL);
  await pressButton(page, 'Back');
  await setStoreScenario(page, 'owned');
  await expect.poll(() => readStoredIsPro(page)).toBe('true');
});

test('Pro: an unreachable store says so, and Retry loads the price', async ({ page }) => {
  await openProScreen(page, 'unreachable');
  await expectLocked(page, 'The store could not be reached.');
  await setStoreScenario(page, 'onSale');
  await pressButton(page, 'Retry');
  await expect(getButton(page, BUY_LABEL)).toBeEnabled();
});

test('Pro: a build without the store starts, and says that the store is unavailable', async ({ page }) => {
  await openProScreen(page, 'unavailable');
  await expectLocked(page, 'The store is unavailable');
  await expect(getButton(page, 'Buy Pro')).toBeDisabled();
});

test('Pro: the app starts while the store does not answer, and the price times out', async ({ page }) => {
  await page.clock.install();
  await openProScreen(page, 'slow');
  await expect(getButton(page, 'Buy Pro')).toBeDisabled();
  await page.clock.fastForward(OFFER_TIMEOUT_MS);
  await expectLocked(page, 'The store is taking too long to answer.');
});

test('Pro: a slow purchase says so, and still unlocks when the store answers', async ({ page }) => {
  await page.clock.install();
  await openProScreen(page, 'onSale');
  await expect(getButton(page, BUY_LABEL)).toBeEnabled();
  await setStoreScenario(page, 'slow');
  await pressButton(page, BUY_LABEL);
  await page.clock.fastForward(PURCHASE_TIMEOUT_MS);
  await expectLocked(page, 'The store is taking too long to answer.');
  await setStoreScenario(page, 'onSale');
  await expectUnlocked(page);
});

test('Pro: Restore unlocks a new install', async ({ page }) => {
  await openProScreen(page, 'restorable');
  await pressButton(page, 'Restore purchase');
  await expectUnlocked(page);
});

test('Pro: Restore without a purchase unlocks nothing and says so', async ({ page }) => {
  await openProScreen(page, 'onSale');
  await pressButton(page, 'Restore purchase');
  await expectLocked(page, 'No purchase found.');
});

test('Pro: a backup that claims it unlocks nothing', async ({ page }) => {
  const context = createTestContext();
  await seedTeam(context);
  const backup = JSON.parse(await exportBackupText(context));
  await page.goto('/');
  await openMoreItem(page, 'Backup & Import');
  await chooseBackupFile(page, JSON.stringify({ ...backup, isPro: true, settings: { isPro: true } }));
  await pressButton(page, 'Import');
  await pressButton(page, 'Done');
  expect(await readStoredIsPro(page)).toBeNull();
});

test('Pro: once unlocked, it links to the season shot chart', async ({ page }) => {
  await openProScreen(page, 'owned');
  await pressButton(page, 'Open the chart');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Season shot chart');
});

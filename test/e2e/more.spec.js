import appConfig from '../../app.json';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/styles/palettes';
import { chooseRadio, getButton, getVisibleText, openApp, openMoreItem, openTab, pressButton } from './support/app';
import { expect, test } from './support/fixtures';

const toRgb = (hexColor) =>
  `rgb(${hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16))
    .join(', ')})`;

const expectPalette = (page, palette) =>
  expect(page.getByRole('heading', { level: 1 })).toHaveCSS('color', toRgb(palette.text));

test('Navigation: there are five tabs, in order', async ({ page }) => {
  await openApp(page);
  await expect(page.getByRole('tab')).toContainText(['Game', 'Coach', 'Tactics', 'Stats', 'More']);
});

test('Appearance: System follows the device', async ({ page }) => {
  await openApp(page);
  await expectPalette(page, LIGHT_PALETTE);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectPalette(page, DARK_PALETTE);
});

test('Appearance: Dark overrides the device, and lasts through a reload', async ({ page }) => {
  await openApp(page);
  await openMoreItem(page, 'Appearance');
  await chooseRadio(page, 'Dark');
  await page.reload();
  await openTab(page, 'More');
  await expectPalette(page, DARK_PALETTE);
});

test('Help: a topic opens to its explanations', async ({ page }) => {
  await openApp(page);
  await openMoreItem(page, 'Help');
  await pressButton(page, 'What each stat means');
  await expect(getVisibleText(page, 'Saves divided by shots faced.')).toBeVisible();
});

test('About: shows the app’s version', async ({ page }) => {
  await openApp(page);
  await openMoreItem(page, 'About');
  await expect(getVisibleText(page, `Version ${appConfig.expo.version}`)).toBeVisible();
});

test('About: a package opens to its license text', async ({ page }) => {
  await openApp(page);
  await openMoreItem(page, 'About');
  await pressButton(page, 'Open-source licenses');
  await getButton(page, '@expo-google-fonts/barlow').click();
  await expect(page.getByRole('dialog')).toContainText('SIL Open Font License');
});

import { STACK_ROUTES, TAB_ROUTES } from '../../src/navigation/routeRegistry';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/styles/palettes';
import { WATCH_ROUTES } from '../../watch/navigation/watchRoutes';
import { seedLiveSession } from '../support/factories';
import { listAxeViolations, listControlViolations } from './support/accessibility';
import { getButton, openApp, pressDialogButton } from './support/app';
import { expect, test } from './support/fixtures';
import { chooseMenuItem, openLiveSession, recordStats } from './support/live';
import { SCREEN_AREAS } from './support/screenStates';
import { listTextLayoutViolations } from './support/textLayout';
import { walkScreens } from './support/walkScreens';
import { openWatch, tapButtons } from './support/watch';

const LARGE_FONT_SCALE = 1.5;

function listMissingRoutes(routes, areas) {
  const visitedNames = areas.flatMap(({ states }) => states.map(([routeName]) => routeName));
  return Object.keys(routes).filter((routeName) => !visitedNames.includes(routeName));
}

async function switchPalette(page, palette) {
  const channels = palette.page.match(/\w\w/g).map((hex) => parseInt(hex, 16));
  await page.emulateMedia({ colorScheme: palette.scheme });
  await page.waitForFunction((color) => document.body.style.backgroundColor === color, `rgb(${channels.join(', ')})`);
}

test('Accessible: the screen table visits every phone route', () => {
  const phoneAreas = Object.values(SCREEN_AREAS).filter((area) => !area.isWatch);
  expect(listMissingRoutes({ ...TAB_ROUTES, ...STACK_ROUTES }, phoneAreas)).toEqual([]);
});

test('Accessible: the screen table visits every watch route', () => {
  const watchAreas = Object.values(SCREEN_AREAS).filter((area) => area.isWatch);
  expect(listMissingRoutes(WATCH_ROUTES, watchAreas)).toEqual([]);
});

for (const [areaName, area] of Object.entries(SCREEN_AREAS)) {
  test(`Accessible: no axe violation and no unnamed or small control in ${areaName}`, async ({ page }) => {
    test.slow();
    const palettes = [LIGHT_PALETTE, DARK_PALETTE];
    async function listViolations() {
      const violations = [...(await page.evaluate(listControlViolations)), ...(await listAxeViolations(page))];
      // The watch has one palette.
      if (area.isWatch) return violations;
      // The next state starts in this palette, which saves switching back.
      await switchPalette(page, palettes.reverse()[0]);
      return [...violations, ...(await listAxeViolations(page))];
    }
    expect(await walkScreens(page, area, { listViolations })).toEqual([]);
  });

  test(`Accessible: text at 150% is not cut off in ${areaName}`, async ({ page }) => {
    const listViolations = () => listTextLayoutViolations(page);
    expect(await walkScreens(page, area, { fontScale: LARGE_FONT_SCALE, listViolations })).toEqual([]);
  });
}

/** Resolves to a function that resolves to the texts that the app has since sent to the screen reader. */
async function recordAnnouncements(page) {
  const textsHandle = await page.evaluateHandle(() => {
    const texts = [];
    const recordText = (text) => texts.push(text);
    Object.assign(window.previewDevice.screenReader, { announceMessage: recordText, announceLiveRegion: recordText });
    return texts;
  });
  return () => textsHandle.jsonValue();
}

test('Accessible: each score change is announced, and no other stat', async ({ page }) => {
  await openLiveSession(page);
  const listAnnouncements = await recordAnnouncements(page);
  await recordStats(page, '#22 Grant', 'Goal', 'Ground ball', 'Their goal', /^Undo their goal/i);
  await expect.poll(listAnnouncements).toEqual(['Hawks score: 1', 'Northgate score: 1', 'Northgate score: 0']);
});

test('Accessible: a score change is announced on the watch', async ({ page }) => {
  await openWatch(page, { seedRecords: seedLiveSession });
  const listAnnouncements = await recordAnnouncements(page);
  await tapButtons(page, /^Resume/, 'Our goal');
  await expect.poll(listAnnouncements).toEqual(['Score 0–0', 'Score 1–0']);
});

test('Accessible: the simulated text size scales text up to its cap', async ({ page }) => {
  await openApp(page, null, { url: '/?fontScale=2' });
  await expect(page.getByRole('heading', { name: 'Game' })).toHaveCSS('font-size', '44px');
  await expect(page.getByRole('tab').getByText('Coach')).toHaveCSS('font-size', '18px');
});

test('Accessible: the text check reports broken and clipped words', async ({ page }) => {
  await openApp(page, null, { url: '/?fontScale=8' });
  await expect
    .poll(() => listTextLayoutViolations(page))
    .toEqual(expect.arrayContaining(['Broken word: Game', 'Clipped: Live Scoring']));
});

test('Accessible: the focus returns to the control that opened a chain of dialogs', async ({ page }) => {
  await openLiveSession(page);
  await chooseMenuItem(page, 'Set clock');
  await pressDialogButton(page, 'Cancel');
  await expect(getButton(page, 'Game menu')).toBeFocused();
});

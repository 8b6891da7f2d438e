import { importBackupText } from '../support/backupTransfer';
import {
  chooseRadio,
  getButton,
  openMoreItem,
  openTab,
  pressButton,
  pressDialogButton,
  SMALL_PHONE_VIEWPORT,
  TABLET_VIEWPORT,
} from './support/app';
import { captureDownload } from './support/downloads';
import { expect, test } from './support/fixtures';
import { createGameSeeder, openCoachGame } from './support/games';
import {
  applyLiveSession,
  chooseMenuItem,
  expectScore,
  getTimelineRows,
  openLiveSession,
  recordStats,
} from './support/live';
import { getField, getShotChart, tapField } from './support/shots';
import { getCenter } from './support/touch';

test.use({ viewport: SMALL_PHONE_VIEWPORT });

const openTrackingSession = (page, team) => openLiveSession(page, { team, setup: { tracksShotLocations: true } });

/** `expectedTexts` are newest first. */
async function expectTimeline(page, expectedTexts) {
  await pressButton(page, 'Timeline');
  await expect(getTimelineRows(page)).toHaveCount(expectedTexts.length);
  for (const [index, text] of expectedTexts.entries()) {
    await expect(getTimelineRows(page).nth(index)).toHaveAccessibleName(`Q1 12:00, ${text}`);
  }
}

test('Pro: shot locations survive undo, redo, Apply and a backup', async ({ page, browser }) => {
  const expectedName = 'Shot chart. Crease: 1 goal on 1 shot. Top left: 0 goals on 1 shot.';
  await openCoachGame(page, createGameSeeder());
  await pressButton(page, 'Start Live Scoring');
  await page.getByRole('switch', { name: 'Track shot locations', checked: false }).click();
  await pressButton(page, 'Save setup');
  await recordStats(page, '#22 Grant', 'Shot missed');
  await tapField(page, 'Top left');
  await pressButton(page, 'Goal');
  await tapField(page, 'Crease');
  await pressButton(page, 'Undo #22 goal');
  await pressButton(page, 'Redo #22 goal');
  await applyLiveSession(page);
  await openTab(page, 'Shots');
  await expect(getShotChart(page)).toHaveAccessibleName(expectedName);

  await page.reload();
  await openMoreItem(page, 'Backup & Import');
  const backup = await captureDownload(page, () => pressButton(page, 'Back up now'));
  const newInstallPage = await browser.newPage();
  await openCoachGame(newInstallPage, (context) => importBackupText(context, backup.text));
  await openTab(newInstallPage, 'Shots');
  await expect(getShotChart(newInstallPage)).toHaveAccessibleName(expectedName);
  await newInstallPage.close();
});

test('Pro: an assisted goal takes the assister and then the location', async ({ page }) => {
  await openTrackingSession(page, { discipline: 'girls' });
  await recordStats(page, '#22 Grant', 'Assisted goal');
  await chooseRadio(page, '#3 Patel');
  await tapField(page, '8-meter', 'girls');
  await pressButton(page, 'Assisted goal');
  await pressButton(page, 'Cancel');
  await tapField(page, 'Left wing', 'girls');
  await expectTimeline(page, ['Goal, #22 Grant · from left wing', 'Goal, #22 Grant · assist #3 Patel · from 8-meter']);
});

test('Pro: a shot is located by zone without a tap on the field', async ({ page }) => {
  await openTrackingSession(page);
  await pressButton(page, 'Save');
  await pressButton(page, 'Choose a zone');
  await chooseRadio(page, 'Right wing');
  await expectTimeline(page, ['Save, #1 Reyes · from right wing']);
});

test('Pro: Skip, or another action, keeps the shot without a location', async ({ page }) => {
  await openTrackingSession(page);
  await recordStats(page, '#22 Grant', 'Goal', 'Skip', 'Shot saved', 'Their goal');
  await tapField(page, 'Slot');
  await expectTimeline(page, ['Their goal, #1 Reyes in goal · from slot', 'Shot saved, #22 Grant', 'Goal, #22 Grant']);
});

test('Pro: Undo takes back the shot and closes the field', async ({ page }) => {
  await openTrackingSession(page);
  await recordStats(page, '#22 Grant', 'Goal', 'Undo #22 goal');
  await expectScore(page, 0, 0);
  await expect(getField(page)).toBeHidden();
});

test('Pro: the second tap of a double tap does not locate the shot', async ({ page }) => {
  await page.clock.install({ time: Date.UTC(2027, 3, 10, 12) });
  await openTrackingSession(page, { playerCount: 1 });
  const { x, y } = await getCenter(getButton(page, 'Shot saved'));
  const tapButtonPosition = () => page.mouse.click(x, y);
  await page.clock.pauseAt(Date.UTC(2027, 3, 10, 13));
  await tapButtonPosition();
  await expect(async () => {
    await page.clock.runFor(5);
    await expect(getField(page)).toBeVisible({ timeout: 500 });
  }).toPass();
  await tapButtonPosition();
  await page.clock.resume();
  await pressButton(page, 'Skip');
  await expectTimeline(page, ['Shot saved, #22 Grant']);
});

for (const playerCount of [3, 22]) {
  test(`Pro: with ${playerCount} players the field is large and moves no control`, async ({ page }) => {
    await openTrackingSession(page, { playerCount });
    const measureControls = () =>
      Promise.all([/^Start clock/, 'Save', 'Their goal', /^Undo/].map((name) => getButton(page, name).boundingBox()));
    const expectedBoxes = await measureControls();
    await pressButton(page, 'Save');
    const { width, height } = await getField(page).boundingBox();
    expect(Math.min(width, height)).toBeGreaterThan(280);
    expect(await measureControls()).toEqual(expectedBoxes);
  });
}

test('Pro: the timeline adds, changes and removes a location', async ({ page }) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await openLiveSession(page);
  await recordStats(page, '#22 Grant', 'Goal');
  await pressButton(page, 'Q1 12:00, Goal, #22 Grant');
  await pressDialogButton(page, 'Add location');
  await tapField(page, 'Slot');
  await pressButton(page, /from slot$/);
  await pressDialogButton(page, 'Change location');
  await tapField(page, 'Top right');
  await pressButton(page, /from top right$/);
  await pressDialogButton(page, 'Change location');
  await pressDialogButton(page, 'Remove location');
  await expect(getTimelineRows(page)).toHaveAccessibleName('Q1 12:00, Goal, #22 Grant');
});

test('Pro: the game menu starts tracking, and the running box score has the chart', async ({ page }) => {
  await openLiveSession(page);
  await chooseMenuItem(page, 'Track shot locations');
  await pressButton(page, 'Save');
  await tapField(page, 'Top center');
  await pressButton(page, 'Timeline');
  await openTab(page, 'Box score');
  await expect(getShotChart(page)).toHaveAccessibleName('Shot chart. Top center: 0 goals on 1 shot.');
});

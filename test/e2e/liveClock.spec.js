import { setClock } from '../../src/services/live/liveClockService';
import { fillFields, getButton, pressButton, pressDialogButton } from './support/app';
import { expect, test } from './support/fixtures';
import {
  chooseMenuItem,
  endRegulation,
  getTimelineRows,
  openLiveSession,
  recordStats,
  reloadAndResume,
  setGameClock,
} from './support/live';

const START_TIME_MS = Date.UTC(2027, 3, 10, 12);

/** Opens a session at `clock` with the device time frozen at START_TIME_MS. */
async function openSessionAt(page, clock, options) {
  await page.clock.setFixedTime(START_TIME_MS);
  await openLiveSession(page, options, (context, { sessionId }) => setClock(context, sessionId, clock));
}

const setSecondsSinceStart = (page, seconds) => page.clock.setFixedTime(START_TIME_MS + seconds * 1000);

test('Sideline: the clock keeps its time while the app is closed', async ({ page }) => {
  await openSessionAt(page, { period: 1, elapsedSec: 200 });
  await pressButton(page, 'Start clock, Q1 8:40');
  await setSecondsSinceStart(page, 90);
  await reloadAndResume(page);
  await expect(getButton(page, 'Pause clock, Q1 7:10')).toBeVisible();
});

test('Sideline: a paused clock stands still', async ({ page }) => {
  await openSessionAt(page, { period: 1, elapsedSec: 0 });
  await pressButton(page, /^Start clock/);
  await setSecondsSinceStart(page, 10);
  await pressButton(page, /^Pause clock/);
  await setSecondsSinceStart(page, 60);
  await reloadAndResume(page);
  await expect(getButton(page, 'Start clock, Q1 11:50')).toBeVisible();
});

test('Sideline: the end of a period prompts for the next', async ({ page }) => {
  await openSessionAt(page, { period: 1, elapsedSec: 200 });
  await pressButton(page, /^Start clock/);
  await setSecondsSinceStart(page, 3600);
  await expect(page.getByRole('alert')).toHaveText('End of Q1');
  await pressButton(page, 'Next period');
  await expect(getButton(page, 'Start clock, Q2 12:00')).toBeVisible();
});

test('Sideline: a period advanced by mistake can be taken back', async ({ page }) => {
  await openSessionAt(page, { period: 1, elapsedSec: 200 });
  await chooseMenuItem(page, 'Next period');
  await pressDialogButton(page, 'End Q1');
  await setGameClock(page, 'Q1', '8:40');
  await expect(getButton(page, 'Start clock, Q1 8:40')).toBeVisible();
});

test('Sideline: an overtime goal offers End game, which stops time at the goal', async ({ page }) => {
  await openSessionAt(page, { period: 4, elapsedSec: 720 }, { setup: { startOur: 8, startTheir: 8 } });
  await pressButton(page, 'Overtime');
  await fillFields(page, { 'Length in minutes': 5 });
  await pressDialogButton(page, 'Go to overtime');
  await pressButton(page, 'Start clock, OT 5:00');
  await setSecondsSinceStart(page, 100);
  await recordStats(page, '#22 Grant', 'Goal');
  await setSecondsSinceStart(page, 130);
  await pressButton(page, 'End game');
  await pressButton(page, 'Apply to match stats');
  await expect(page.getByRole('group', { name: 'Time in goal: 0:00 + 49:40 = 49:40' })).toBeVisible();
});

test('Sideline: joining with a starting score counts time in goal from the time set', async ({ page }) => {
  await openLiveSession(page, { setup: { startOur: 5, startTheir: 4 } });
  await setGameClock(page, 'Q3', '6:00');
  await endRegulation(page);
  await pressButton(page, 'Apply to match stats');
  await expect(page.getByRole('group', { name: 'Time in goal: 0:00 + 18:00 = 18:00' })).toBeVisible();
});

test('Sideline: a penalty counts down on the game clock, across periods', async ({ page }) => {
  await openSessionAt(page, { period: 1, elapsedSec: 700 });
  await recordStats(page, '#22 Grant', 'Penalty', '1 minute');
  await chooseMenuItem(page, 'Next period');
  await pressDialogButton(page, 'End Q1');
  await expect(getButton(page, 'Penalties: #22 0:40')).toBeVisible();
  await pressButton(page, /^Start clock/);
  await setSecondsSinceStart(page, 15);
  await expect(getButton(page, 'Penalties: #22 0:25')).toBeVisible();
});

test('Sideline: their penalty can be released early', async ({ page }) => {
  await openLiveSession(page);
  await recordStats(page, 'Team', 'Their penalty', '2 minutes', 'Penalties: Them 2:00', 'Release Them');
  await expect(getButton(page, 'Undo their early release')).toBeVisible();
  await expect(getButton(page, /^Penalties: /)).toHaveCount(0);
});

test('Sideline: a card’s length can be changed, and is remembered', async ({ page }) => {
  await openLiveSession(page, { team: { discipline: 'girls' } });
  await recordStats(page, '#22 Grant', 'Card', 'Lengthen green card', 'Green card 1:30');
  await reloadAndResume(page);
  await recordStats(page, '#3 Patel', 'Card', 'Green card 1:30');
  await expect(getButton(page, 'Penalties: #22 1:30, #3 1:30')).toBeVisible();
});

test('Sideline: a timeout is listed in the timeline', async ({ page }) => {
  await openLiveSession(page);
  await chooseMenuItem(page, 'Their timeout');
  await pressButton(page, 'Timeline');
  await expect(getTimelineRows(page)).toHaveAccessibleName('Q1 12:00, Their timeout');
});

test('Sideline: stepping the seconds below zero borrows a minute', async ({ page }) => {
  await openLiveSession(page);
  await chooseMenuItem(page, 'Set clock');
  await pressDialogButton(page, 'Decrease Seconds left');
  await pressDialogButton(page, 'Set');
  await expect(getButton(page, 'Start clock, Q1 11:59')).toBeVisible();
});

test('Sideline: Next period asks first while time remains', async ({ page }) => {
  await openSessionAt(page, { period: 1, elapsedSec: 2 });
  await chooseMenuItem(page, 'Next period');
  await expect(page.getByRole('dialog', { name: 'End Q1 with 11:58 left?' })).toBeVisible();
  await pressDialogButton(page, 'End Q1');
  await expect(getButton(page, 'Start clock, Q2 12:00')).toBeVisible();
});

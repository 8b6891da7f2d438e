import { recordAction } from '../../src/services/live/liveActionService';
import {
  fillFields,
  getButton,
  getTableCell,
  getVisibleText,
  openTab,
  pressButton,
  pressDialogButton,
} from './support/app';
import { expect, test } from './support/fixtures';
import {
  applyLiveSession,
  endRegulation,
  expectScore,
  getTimelineRows,
  openLiveSession,
  recordStats,
  setGameClock,
} from './support/live';

const SAVED_LINES = [
  { playerId: 'grant', goals: 1, shots: 2 },
  ...['reyes', 'patel', 'silva'].map((playerId) => ({ playerId })),
];

function openSessionWithTwoGoals(page, game) {
  return openLiveSession(page, { game: { lines: SAVED_LINES, ...game } }, async (context, { sessionId }) => {
    await recordAction(context, sessionId, { action: 'goal', playerId: 'grant' });
    await recordAction(context, sessionId, { action: 'goal', playerId: 'grant' });
  });
}

async function leaveToGameDetail(page) {
  await pressButton(page, 'Back');
  await openTab(page, 'Coach');
  await pressButton(page, /^Northgate/);
}

test('Acceptance 6: leaving a live session without applying leaves the saved lines unchanged', async ({ page }) => {
  await openLiveSession(page, { game: { lines: SAVED_LINES } });
  await recordStats(page, '#22 Grant', 'Goal', 'Goal');
  await expect(getVisibleText(page, 'Provisional – not yet in match stats')).toBeVisible();
  await leaveToGameDetail(page);
  await expect(getTableCell(page, '#22 Grant', 'Goals')).toHaveText('1');
  await expect(getTableCell(page, '#22 Grant', 'Shots')).toHaveText('2');
});

test('Sideline: the preview shows saved + live = result, and warns of a saved figure', async ({ page }) => {
  await openSessionWithTwoGoals(page);
  await pressButton(page, 'Apply to match stats');
  await expect(page.getByRole('group', { name: 'Goals: 1 + 2 = 3' })).toContainText('Already has a figure');
  await expect(page.getByRole('group', { name: 'Shots: 2 + 2 = 4' })).toBeVisible();
});

test('Sideline: a double tap on Apply adds once', async ({ page }) => {
  await openSessionWithTwoGoals(page);
  await pressButton(page, 'Apply to match stats');
  await getButton(page, 'Confirm and apply').evaluate((button) => {
    button.click();
    button.click();
  });
  await expect(getTableCell(page, '#22 Grant', 'Goals')).toHaveText('3');
  await expect(getTableCell(page, '#22 Grant', 'Shots')).toHaveText('4');
});

test('Sideline: the score switch starts off for a game with a saved score', async ({ page }) => {
  await openSessionWithTwoGoals(page, { ourScore: 10, theirScore: 5 });
  await pressButton(page, 'Apply to match stats');
  await expect(page.getByRole('switch', { name: 'Set the game’s score to 2–0' })).not.toBeChecked();
});

test('Sideline: time in goal can be edited before applying', async ({ page }) => {
  await openSessionWithTwoGoals(page);
  await endRegulation(page);
  await pressButton(page, 'Apply to match stats');
  await fillFields(page, { 'Minutes in goal, #1 Reyes': 40, 'Seconds in goal, #1 Reyes': 30 });
  await pressButton(page, 'Confirm and apply');
  await expect(getTableCell(page, '#1 Reyes', 'Time in goal')).toHaveText('40:30');
});

test('Sideline: the preview of an unfinished game can count it in full', async ({ page }) => {
  await openSessionWithTwoGoals(page);
  await pressButton(page, 'Apply to match stats');
  await pressButton(page, 'It was played to the end');
  await expect(page.getByRole('group', { name: 'Time in goal: 0:00 + 48:00 = 48:00' })).toBeVisible();
});

test('Sideline: an invalid result blocks Apply', async ({ page }) => {
  await openSessionWithTwoGoals(page);
  await pressButton(page, 'Apply to match stats');
  await fillFields(page, { 'Minutes in goal, #1 Reyes': 121 });
  await expect(getButton(page, 'Confirm and apply')).toBeDisabled();
});

test('Sideline: a player ticked as Did not play has no row in the box score', async ({ page }) => {
  await openSessionWithTwoGoals(page);
  await pressButton(page, 'Apply to match stats');
  await page.getByRole('checkbox', { name: '#18 Silva' }).check();
  await pressButton(page, 'Confirm and apply');
  await expect(getTableCell(page, '#3 Patel', 'Goals')).toHaveText('0');
  await expect(getTableCell(page, '#18 Silva', 'Goals')).toHaveCount(0);
});

test('Sideline: a player left out of setup can be ticked as Did not play', async ({ page }) => {
  await openLiveSession(page, { setup: { trackedPlayerIds: ['grant', 'reyes'] } });
  await pressButton(page, 'Apply to match stats');
  await page.getByRole('checkbox', { name: '#18 Silva' }).check();
  await pressButton(page, 'Confirm and apply');
  await expect(getTableCell(page, '#3 Patel', 'Goals')).toHaveText('0');
  await expect(getTableCell(page, '#18 Silva', 'Goals')).toHaveCount(0);
});

test('Sideline: an applied session can be reviewed but not edited', async ({ page }) => {
  await openSessionWithTwoGoals(page);
  await applyLiveSession(page);
  await pressButton(page, 'Live history');
  await pressButton(page, 'Review');
  await expect(page.getByRole('group', { name: 'Goal, #22 Grant' })).toHaveCount(2);
  await expect(getTimelineRows(page)).toHaveCount(0);
});

test('Sideline: Continue picks up the score and the clock after Apply', async ({ page }) => {
  await openSessionWithTwoGoals(page);
  await setGameClock(page, 'Q3', '7:42');
  await applyLiveSession(page);
  await pressButton(page, 'Live history');
  await pressButton(page, 'Continue from 2–0');
  await expectScore(page, 2, 0);
  await expect(getButton(page, 'Start clock, Q3 7:42')).toBeVisible();
});

test('Sideline: an unapplied session can be discarded', async ({ page }) => {
  await openSessionWithTwoGoals(page);
  await leaveToGameDetail(page);
  await pressButton(page, 'Live history');
  await pressButton(page, 'Discard');
  await pressDialogButton(page, 'Discard');
  await expect(getVisibleText(page, 'No live history')).toBeVisible();
});

import { recordAction } from '../../src/services/live/liveActionService';
import {
  chooseRadio,
  getButton,
  getTableCell,
  getVisibleText,
  openTab,
  overwriteFile,
  pressButton,
  pressDialogButton,
  simulateFullDisk,
} from './support/app';
import { expect, test } from './support/fixtures';
import {
  expectScore,
  getTimelineRows,
  openLiveSession,
  recordStats,
  reloadAndResume,
  submitGameTime,
} from './support/live';

const LOAD_FAILURE_MESSAGE = 'Live session could not be loaded. Retry or start a new session.';

const seedGoal = (context, { sessionId }) => recordAction(context, sessionId, { action: 'goal', playerId: 'grant' });

async function openEvent(page, name) {
  await pressButton(page, 'Timeline');
  await pressButton(page, name);
}

/** Reads the actions from the journal files, in `seq` order. */
function readJournalledActions(page) {
  return page.evaluate(async () => {
    const { files } = window.previewDevice;
    const texts = await Promise.all(
      (await files.listFiles('journal')).map((name) => files.readText(`journal/${name}`)),
    );
    return texts
      .flatMap((text) => JSON.parse(text).changes.liveActions?.put ?? [])
      .sort((left, right) => left.seq - right.seq);
  });
}

/** Damages the live actions file and opens the live screen. Resolves to the file's previous text. */
async function openUnreadableSession(page) {
  await openLiveSession(page, {}, seedGoal);
  const text = await page.evaluate(() => window.previewDevice.files.readText('collections/liveActions.json'));
  await overwriteFile(page, 'collections/liveActions.json', '{"trunc');
  await page.reload();
  await pressButton(page, /^Resume vs /);
  await expect(getVisibleText(page, LOAD_FAILURE_MESSAGE)).toBeVisible();
  return text;
}

test('Acceptance 5: goal, undo and redo leave a score of 1 and one goal in the timeline', async ({ page }) => {
  await openLiveSession(page, { setup: { trackedPlayerIds: ['grant', 'reyes'] } });
  await pressButton(page, 'Goal');
  await pressButton(page, 'Undo #22 goal');
  await expectScore(page, 0, 0);
  await pressButton(page, 'Redo #22 goal');
  await expectScore(page, 1, 0);
  await pressButton(page, 'Timeline');
  await expect(getTimelineRows(page)).toHaveAccessibleName('Q1 12:00, Goal, #22 Grant');
});

test('Sideline: opening a long timeline mounts only the rows near the top', async ({ page }) => {
  await openLiveSession(page, {}, async (context, ids) => {
    for (let index = 0; index < 150; index += 1) await seedGoal(context, ids);
  });
  const peak = await page.evaluateHandle(() => {
    const result = { rowCount: 0 };
    const countRows = () => document.querySelectorAll('[aria-label$="Goal, #22 Grant"]').length;
    const observer = new MutationObserver(() => (result.rowCount = Math.max(result.rowCount, countRows())));
    observer.observe(document.body, { subtree: true, childList: true });
    return result;
  });
  await pressButton(page, 'Timeline');
  await expect(getTimelineRows(page).first()).toBeInViewport();
  expect((await peak.jsonValue()).rowCount).toBeLessThan(50);
});

test('Sideline: 50 taps in one burst are all there, in order, after a reload', async ({ page }) => {
  await openLiveSession(page);
  await chooseRadio(page, '#22 Grant');
  const actionsByLabel = {
    Goal: 'goal',
    'Ground ball': 'groundBall',
    Save: 'save',
    'Their goal': 'theirGoal',
    Turnover: 'turnover',
  };
  const buttons = await Promise.all(Object.keys(actionsByLabel).map((label) => getButton(page, label).elementHandle()));
  await page.evaluate((elements) => {
    for (let index = 0; index < 50; index += 1) elements[index % elements.length].click();
  }, buttons);

  await reloadAndResume(page);
  await expectScore(page, 10, 10);
  const expectedActions = Array(10).fill(Object.values(actionsByLabel)).flat();
  expect((await readJournalledActions(page)).map(({ action }) => action)).toEqual(expectedActions);
});

test('Sideline: a failed write is shown, and Retry saves the taps', async ({ page }) => {
  await openLiveSession(page);
  const restoreDisk = await simulateFullDisk(page);
  await recordStats(page, '#22 Grant', 'Goal', 'Goal', 'Their goal');
  await expect(page.getByRole('alert')).toContainText('Not saved yet');
  await restoreDisk();
  await pressButton(page, 'Retry');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await reloadAndResume(page);
  await expectScore(page, 2, 1);
});

test('Sideline: undo takes back the first action', async ({ page }) => {
  await openLiveSession(page);
  await pressButton(page, 'Their goal');
  await pressButton(page, 'Undo their goal');
  await expectScore(page, 0, 0);
});

test('Sideline: undo works as the first tap after a restart', async ({ page }) => {
  await openLiveSession(page);
  await recordStats(page, '#22 Grant', 'Goal', 'Goal');
  await reloadAndResume(page);
  await pressButton(page, 'Undo #22 goal');
  await expectScore(page, 1, 0);
});

test('Sideline: from 3–2, deleting the middle of three goals gives 5–2 and takes its assist', async ({ page }) => {
  await openLiveSession(page, { setup: { startOur: 3, startTheir: 2 } });
  await recordStats(page, '#22 Grant', 'Goal', 'Assisted goal');
  await recordStats(page, '#3 Patel', 'Goal');
  await openEvent(page, /assist #3 Patel$/);
  await pressDialogButton(page, 'Delete');
  await pressButton(page.getByRole('dialog', { name: 'Delete this event?' }), 'Delete');
  await expectScore(page, 5, 2);
  await pressButton(page, 'Timeline');
  await openTab(page, 'Box score');
  await expect(getTableCell(page, 'Total', 'Assists')).toHaveText('0');
});

test('Sideline: a goal’s assister can be changed', async ({ page }) => {
  await openLiveSession(page, {}, seedGoal);
  await openEvent(page, /Goal, #22 Grant$/);
  await pressDialogButton(page, 'Change assist');
  await chooseRadio(page, '#18 Silva');
  await pressButton(page, 'Timeline');
  await expect(getTimelineRows(page)).toHaveAccessibleName('Q1 12:00, Goal, #22 Grant · assist #18 Silva');
});

test('Sideline: an event’s time can be changed', async ({ page }) => {
  await openLiveSession(page, {}, seedGoal);
  await openEvent(page, /Goal, #22 Grant$/);
  await pressDialogButton(page, 'Change time');
  await submitGameTime(page, 'Q2', '7:42');
  await pressButton(page, 'Timeline');
  await expect(getTimelineRows(page)).toHaveAccessibleName('Q2 7:42, Goal, #22 Grant');
});

test('Sideline: a failed load shows no scoring control', async ({ page }) => {
  await openUnreadableSession(page);
  await expect(getButton(page, 'Their goal')).toHaveCount(0);
});

test('Sideline: Retry opens a session once it can be read', async ({ page }) => {
  const originalText = await openUnreadableSession(page);
  await overwriteFile(page, 'collections/liveActions.json', originalText);
  await pressButton(page, 'Retry');
  await expectScore(page, 1, 0);
});

test('Sideline: a new session can be started after a failed load', async ({ page }) => {
  await openUnreadableSession(page);
  await pressButton(page, 'Start a new session');
  await pressButton(page, 'Save setup');
  await pressButton(page, 'Their goal');
  await reloadAndResume(page);
  await expectScore(page, 0, 1);
});

test('Sideline: a game’s detail offers recovery when its live sessions are unreadable', async ({ page }) => {
  await openLiveSession(page);
  await overwriteFile(page, 'collections/liveSessions.json', '{"trunc');
  await page.reload();
  await openTab(page, 'Coach');
  await pressButton(page, /^Northgate, /);
  await expect(getVisibleText(page, 'Live history could not be loaded')).toBeVisible();
  await pressButton(page, 'Restore previous copy');
  await expect(getButton(page, 'Resume Live Scoring')).toBeVisible();
});

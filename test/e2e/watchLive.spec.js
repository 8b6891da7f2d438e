import { recordAction } from '../../src/services/live/liveActionService';
import { endGame } from '../../src/services/live/liveClockService';
import { TEST_START_TIME_MS } from '../support/createMemoryDevice';
import { seedLiveSession, seedTeam } from '../support/factories';
import { getButton, getVisibleText, overwriteFile } from './support/app';
import { expect, test } from './support/fixtures';
import { expectFigures, openWatch, tapButtons, WATCH_DIAMETERS_DP } from './support/watch';

const LOAD_FAILURE_MESSAGE = 'Live session could not be loaded. Retry or start a new session.';

const setElapsedSeconds = (page, seconds) => page.clock.setFixedTime(TEST_START_TIME_MS + seconds * 1000);

/** Seeds a session of five players, runs `prepareSession(context, sessionId)`, and resumes it from Home. */
async function resumeSession(page, { diameter, prepareSession } = {}) {
  async function seedRecords(context) {
    const { sessionId } = await seedLiveSession(context);
    await prepareSession?.(context, sessionId);
  }
  await openWatch(page, { diameter, seedRecords });
  await tapButtons(page, /^Resume/);
}

const recordGoal = (context, sessionId) => recordAction(context, sessionId, { action: 'goal', playerId: 'grant' });

test.beforeEach(({ page }) => setElapsedSeconds(page, 0));

for (const diameter of WATCH_DIAMETERS_DP) {
  test(`Watch: a live game survives a reload and is applied at ${diameter} dp`, async ({ page }) => {
    await openWatch(page, { diameter, seedRecords: seedTeam });
    await tapButtons(page, 'Live', '#22 Grant', 'Continue, 1 player', /^Format/, /^Youth/, 'Start scoring, 4 × 10 min');
    await tapButtons(page, 'Start clock, Q1 10:00, 0–0', 'Goal', 'Shot missed', 'Their goal');

    await setElapsedSeconds(page, 90);
    await page.reload();
    await expect(getButton(page, 'Pause clock, Q1 8:30, 1–1')).toBeVisible();

    await tapButtons(page, 'Our goal', 'Assist', 'Menu', 'End game', /^Full time/, /^Apply to match stats, Game over/);
    await expect(getVisibleText(page, '0 + 2 = 2')).toBeVisible();
    await tapButtons(page, 'Apply', 'Apply');
    await expectFigures(page, { Points: 2, 'Shooting %': '50%' });
    await expect(getVisibleText(page, '2–1')).toBeVisible();
  });

  test(`Watch: with several players a stat takes two taps and a save one at ${diameter} dp`, async ({ page }) => {
    await resumeSession(page, { diameter });
    await tapButtons(page, '#22 Grant', 'Goal', '#18 Silva', 'Faceoff won', 'Save', 'Menu', 'Timeline');
    await expect(getButton(page, /Q1 12:00/)).toHaveText([
      /Save.*#1 Reyes/,
      /Faceoff won.*#18 Silva/,
      /Goal.*#22 Grant/,
    ]);
  });
}

test('Watch: Redo restores an undone goal', async ({ page }) => {
  await resumeSession(page, { prepareSession: recordGoal });
  await tapButtons(page, 'Undo #22 goal');
  await expect(getButton(page, /^Start clock.*0–0$/)).toBeVisible();
  await tapButtons(page, 'Menu', 'Redo #22 goal');
  await expect(getButton(page, /^Start clock.*1–0$/)).toBeVisible();
});

test('Watch: a timeline event is deleted after a confirmation', async ({ page }) => {
  await resumeSession(page, { prepareSession: recordGoal });
  await tapButtons(page, 'Menu', 'Timeline', /^Goal, Q1/, 'Delete');
  await expect(page.getByText('No events yet')).toBeVisible();
});

test('Watch: a cancelled Apply leaves the saved stats unchanged', async ({ page }) => {
  await resumeSession(page, { prepareSession: recordGoal });
  await tapButtons(page, 'Menu', 'Apply to match stats', 'Apply', 'Cancel', 'Back', 'Edit game');
  await expect(getButton(page, /^#22 Grant, 0 G/)).toBeVisible();
});

test('Watch: a discarded session leaves its game ready for a new one', async ({ page }) => {
  await resumeSession(page, { prepareSession: recordGoal });
  await tapButtons(page, 'Menu', 'Discard session', 'Discard');
  await expect(getButton(page, 'Live Scoring')).toBeVisible();
});

test('Watch: a penalty is recorded with its length', async ({ page }) => {
  await resumeSession(page);
  await tapButtons(page, '#3 Patel', 'More stats', 'Penalty', '0:30', 'Menu', 'Timeline');
  await expect(getButton(page, 'Penalty, Q1 12:00 · #3 Patel · 0:30')).toBeVisible();
});

test('Watch: the end of a period vibrates and prompts for the next', async ({ page }) => {
  await resumeSession(page);
  const hapticCalls = await page.evaluateHandle(() => {
    const calls = [];
    for (const name of ['playImpact', 'playWarning']) window.previewDevice.haptics[name] = () => calls.push(name);
    return calls;
  });
  await tapButtons(page, /^Start clock/);
  await setElapsedSeconds(page, 3600);
  await expect.poll(() => hapticCalls.jsonValue()).toEqual(['playImpact', 'playWarning']);
  await tapButtons(page, 'Go to Q2, End of Q1, 0–0');
  await expect(getButton(page, 'Start clock, Q2 12:00, 0–0')).toBeVisible();
});

test('Watch: the scorer sets the period and the time', async ({ page }) => {
  await resumeSession(page);
  await tapButtons(
    page,
    'Menu',
    'Set clock',
    'Increase Period',
    'Decrease Time left by 1:00',
    'Decrease Time left',
    'Done',
  );
  await expect(getButton(page, 'Start clock, Q2 10:59, 0–0')).toBeVisible();
});

test('Watch: a tie offers overtime, and a goal there offers End game', async ({ page }) => {
  await resumeSession(page, { prepareSession: endGame });
  await tapButtons(page, /^Overtime\?, Tied after Q4/, 'Go to OT', 'Our goal', /^End game\?/, 'End game');
  await expect(getButton(page, 'Apply to match stats, Game over, 1–0')).toBeVisible();
});

test('Watch: unreadable live actions clear the controls until they are restored', async ({ page }) => {
  await resumeSession(page, { prepareSession: recordGoal });
  await overwriteFile(page, 'collections/liveActions.json', 'damaged');
  await page.reload();
  await expect(page.getByRole('alert')).toHaveText(LOAD_FAILURE_MESSAGE);
  await expect(getButton(page, 'Their goal')).toHaveCount(0);
  await tapButtons(page, 'Restore previous copy');
  await expect(getButton(page, /^Start clock.*1–0$/)).toBeVisible();
});

test('Watch: a damaged session is replaced by a new one', async ({ page }) => {
  const damageSession = ({ store }, sessionId) =>
    store.runTransaction(['liveSessions'], ({ liveSessions }) => liveSessions.patchRecord(sessionId, { roles: null }));
  await resumeSession(page, { prepareSession: damageSession });
  await expect(page.getByRole('alert')).toHaveText(LOAD_FAILURE_MESSAGE);
  await tapButtons(page, 'Start a new session', /^Start scoring/);
  await expect(getButton(page, 'Start clock, Q1 12:00, 0–0')).toBeVisible();
});

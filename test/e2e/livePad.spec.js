import {
  chooseRadio,
  getButton,
  getTableCell,
  getVisibleText,
  openTab,
  pressButton,
  pressDialogButton,
  simulateFullDisk,
  SMALL_PHONE_VIEWPORT,
  TABLET_VIEWPORT,
} from './support/app';
import { expect, test } from './support/fixtures';
import { expectScore, getTimelineRows, openLiveSession, recordStats, resumeLiveGame } from './support/live';

const PHONE_VIEWPORT = { width: 390, height: 844 };
// What remains of 390×844 between an iPhone's status bar and home indicator.
const PHONE_SAFE_AREA_VIEWPORT = { width: 390, height: 763 };
const THREE_PLAYERS = { setup: { trackedPlayerIds: ['grant', 'patel', 'reyes'] } };

const getTimelineLabels = (page) => getTimelineRows(page).evaluateAll((rows) => rows.map((row) => row.ariaLabel));

function measureControls(page) {
  const controls = page.getByRole('button').or(page.getByRole('radio')).or(page.getByRole('switch'));
  return controls.evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().toJSON()));
}

/** Resolves to a handle on the list of method names called on `device[capability]` from now on. */
function recordDeviceCalls(page, capability) {
  return page.evaluateHandle((name) => {
    const calls = [];
    const adapter = window.previewDevice[name];
    for (const method of Object.keys(adapter)) adapter[method] = () => calls.push(method);
    return calls;
  }, capability);
}

test('Sideline: the nine common tasks take 19 taps and no scroll', async ({ page }) => {
  await openLiveSession(page, { team: { playerCount: 22 } });
  const gestureCounts = await page.evaluateHandle(() => {
    const counts = { click: 0, scroll: 0 };
    for (const type of Object.keys(counts)) document.addEventListener(type, () => (counts[type] += 1), true);
    return counts;
  });

  await recordStats(page, '#51 Lund', 'Ground ball');
  await recordStats(page, '#3 Patel', 'Shot missed');
  await recordStats(page, '#22 Grant', 'Assisted goal');
  await chooseRadio(page, '#3 Patel');
  await recordStats(page, '#18 Silva', 'Faceoff won', 'Ground ball');
  await pressButton(page, 'Save');
  await pressButton(page, 'Their goal');
  await recordStats(page, '#35 Diaz', 'Penalty', '1 minute');
  await pressButton(page, 'Undo #35 penalty');
  await pressButton(page, 'Timeline');
  // Playwright would scroll to a row of a drawer that is still opening.
  await expect(getButton(page, 'Back to scoring')).toBeInViewport({ ratio: 1 });
  await pressButton(page, /Shot missed, #3 Patel$/);
  await chooseRadio(page, '#50 Okafor');

  await expect(getButton(page, 'Their goal')).toBeVisible();
  expect(await gestureCounts.jsonValue()).toEqual({ click: 19, scroll: 0 });
  await pressButton(page, 'Timeline');
  await expect
    .poll(() => getTimelineLabels(page))
    .toEqual([
      'Q1 12:00, Their goal, #1 Reyes in goal',
      'Q1 12:00, Save, #1 Reyes',
      'Q1 12:00, Ground ball, #18 Silva',
      'Q1 12:00, Faceoff won, #18 Silva',
      'Q1 12:00, Goal, #22 Grant · assist #3 Patel',
      'Q1 12:00, Shot missed, #50 Okafor',
      'Q1 12:00, Ground ball, #51 Lund',
    ]);
});

for (const [name, viewport, options, expectedControlCount] of [
  ['36 cards', PHONE_VIEWPORT, { team: { playerCount: 36 } }, 59],
  ['36 girls’ cards', PHONE_SAFE_AREA_VIEWPORT, { team: { playerCount: 36, discipline: 'girls' } }, 59],
  ['24 cards', SMALL_PHONE_VIEWPORT, { team: { playerCount: 24 } }, 47],
  ['three pads', SMALL_PHONE_VIEWPORT, THREE_PLAYERS, 45],
]) {
  test(`Sideline: ${name} and every control fit ${viewport.width}×${viewport.height} at 48 dp or more`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openLiveSession(page, options);
    const boxes = await measureControls(page);
    const overlapsAnother = (box) =>
      boxes.some(
        (other) =>
          other !== box &&
          other.left < box.right &&
          box.left < other.right &&
          other.top < box.bottom &&
          box.top < other.bottom,
      );

    expect(boxes).toHaveLength(expectedControlCount);
    expect(boxes.filter((box) => box.width < 48 || box.height < 48)).toEqual([]);
    expect(boxes.filter((box) => box.right > viewport.width || box.bottom > viewport.height)).toEqual([]);
    expect(boxes.filter(overlapsAnother)).toEqual([]);
  });
}

test('Sideline: no control moves when a save fails', async ({ page }) => {
  await openLiveSession(page, { team: { playerCount: 36 } });
  const boxesBefore = await measureControls(page);
  await simulateFullDisk(page);
  await pressButton(page, 'Their goal');
  await expect(page.getByRole('alert')).toContainText('Not saved yet');
  expect(await measureControls(page)).toEqual(boxesBefore);
});

test('Sideline: no control moves after a tap', async ({ page }) => {
  await openLiveSession(page, { team: { playerCount: 36 } });
  const boxesBefore = await measureControls(page);
  await recordStats(
    page,
    '#22 Grant',
    'Goal',
    'Caused turnover',
    'Save',
    'Their goal',
    'Penalty',
    '30 seconds',
    'Assisted goal',
  );
  expect(await measureControls(page)).toEqual(expect.arrayContaining(boxesBefore));
});

test('Sideline: with three players a stat is one tap', async ({ page }) => {
  await openLiveSession(page, THREE_PLAYERS);
  await pressButton(page.getByRole('group', { name: '#22 Grant' }), 'Goal');
  await pressButton(page, 'Our goal');
  await expectScore(page, 2, 0);
  await expect(getVisibleText(page, '1 G · 0 A · 1 Sh · 0 GB')).toBeVisible();
});

test('Sideline: a cancelled assist keeps its goal', async ({ page }) => {
  await openLiveSession(page);
  await recordStats(page, '#22 Grant', 'Assisted goal', 'Cancel');
  await chooseRadio(page, '#3 Patel');
  await expectScore(page, 1, 0);
  await expect(getVisibleText(page, '0 G · 0 A · 0 Sh · 0 GB')).toBeVisible();
});

test('Sideline: Free position marks only the next shot', async ({ page }) => {
  await openLiveSession(page, { team: { discipline: 'girls' } });
  await chooseRadio(page, '#22 Grant');
  await page.getByRole('switch', { name: 'Free position' }).click();
  await recordStats(page, '#22 Grant', 'Draw control', 'Shot saved', 'Goal', 'Timeline');
  await expect
    .poll(() => getTimelineLabels(page))
    .toEqual([
      'Q1 12:00, Goal, #22 Grant',
      'Q1 12:00, Shot saved, #22 Grant · free position',
      'Q1 12:00, Draw control, #22 Grant',
    ]);
});

test('Sideline: the goalkeeper’s and the Team card’s stats reach the running box score', async ({ page }) => {
  await openLiveSession(page);
  await recordStats(page, '#1 Reyes', 'Ground ball', 'Turnover', 'Caused turnover');
  await recordStats(page, 'Team', 'Turnover', 'Timeline');
  await openTab(page, 'Box score');
  for (const column of ['Ground balls', 'Turnovers', 'Caused turnovers'])
    await expect(getTableCell(page, '#1 Reyes', column)).toHaveText('1');
  await expect(getTableCell(page, 'Total', 'Turnovers')).toHaveText('2');
});

test('Sideline: a save with nobody in goal asks who made it', async ({ page }) => {
  await openLiveSession(page, { setup: { startGoalkeeperId: null } });
  await pressButton(page, 'Save');
  await chooseRadio(page.getByRole('dialog'), '#30 Shaw');
  await chooseRadio(page, '#30 Shaw');
  await expect(getVisibleText(page, '1 Sv · 0 GA · 0 GB')).toBeVisible();
});

test('Sideline: More holds the stats that are not on the pad', async ({ page }) => {
  await openLiveSession(page);
  await recordStats(page, '#1 Reyes', 'More');
  await pressDialogButton(page, 'Goal');
  await expectScore(page, 1, 0);
});

test('Sideline: a tablet shows the timeline and the box score beside the cards', async ({ page }) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await openLiveSession(page);
  await recordStats(page, '#22 Grant', 'Goal');
  await expect(getTimelineRows(page)).toHaveCount(1);
  await expect(getTableCell(page, 'Hawks', 'Q1')).toHaveText('1');
  await expect(getTableCell(page, '#22 Grant', 'Goals')).toHaveText('1');
});

test('Sideline: each action gives haptic feedback', async ({ page }) => {
  await openLiveSession(page);
  const calls = await recordDeviceCalls(page, 'haptics');
  await recordStats(page, '#22 Grant', 'Goal', 'Save', /^Undo/);
  expect(await calls.jsonValue()).toEqual(['playImpact', 'playImpact', 'playImpact']);
});

test('Sideline: the screen stays awake only while scoring', async ({ page }) => {
  await openLiveSession(page);
  const calls = await recordDeviceCalls(page, 'wakeLock');
  await pressButton(page, 'Back');
  await resumeLiveGame(page);
  await expect.poll(() => calls.jsonValue()).toEqual(['releaseLock', 'acquireLock']);
});

test('Sideline: an arrow points to the cards that do not fit', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await openLiveSession(page, { team: { playerCount: 25 } });
  await expect(page.getByRole('img', { name: 'More players below' })).toBeVisible();
  await page.getByRole('radio').last().click();
  await expect(page.getByRole('img', { name: 'More players above' })).toBeVisible();
});

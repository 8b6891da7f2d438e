import { createPlayFromTemplate } from '../../src/services/playService';
import {
  chooseRadio,
  getButton,
  getTextbox,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  simulateFullDisk,
  TABLET_VIEWPORT,
} from './support/app';
import {
  choosePlayOption,
  clickPoint,
  dragPointer,
  expectMarkerAt,
  getBoardPoint,
  getField,
  getMarker,
  getMarkerCenter,
  installCommitCounter,
  openPlay,
  startMouseDrag,
  startTouchDrag,
} from './support/board';
import { expect, test } from './support/fixtures';

test.use({ hasTouch: true });

async function openFastBreak(page) {
  await openApp(page, (context) => createPlayFromTemplate(context, { templateId: 'mens-fast-break' }));
  await openPlay(page, 'Fast break');
}

async function startBlankPlay(page) {
  await openApp(page);
  await openTab(page, 'Tactics');
  await pressButton(page, 'New Play');
  await pressButton(page, 'Half field');
  await chooseRadio(page, 'Player');
}

async function typeNote(page, note) {
  await pressButton(page, /^Edit note/);
  await getTextbox(page, 'Coaching note').pressSequentially(note);
  await pressButton(page, 'Done');
}

test('Acceptance 11: a duplicated play has its three steps and notes, and Undo reverts the last move', async ({
  page,
}) => {
  const notes = ['Set', 'Cut', 'Shoot'];
  await startBlankPlay(page);
  const [origin, target] = [await getBoardPoint(page, 0.3, 0.6), await getBoardPoint(page, 0.7, 0.4)];
  await clickPoint(page, origin);
  for (const [index, note] of notes.entries()) {
    if (index > 0) await pressButton(page, 'Add step');
    await typeNote(page, note);
  }

  await choosePlayOption(page, 'Duplicate play');
  await expect(page.getByRole('heading', { name: 'Untitled play copy' })).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Step/ })).toHaveCount(3);
  for (const [index, note] of notes.entries()) {
    await chooseRadio(page, `Step ${index + 1}`);
    await expect(getVisibleText(page, note)).toBeVisible();
  }

  await dragPointer(page, origin, target);
  await expectMarkerAt(page, 'Player 1', target);
  await pressButton(page, 'Undo');
  await expectMarkerAt(page, 'Player 1', origin);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

for (const [inputName, startDrag] of Object.entries({ mouse: startMouseDrag, touch: startTouchDrag })) {
  test(`Tactics: an item dropped by ${inputName} keeps its position after a reload and on a tablet`, async ({
    page,
  }) => {
    await openFastBreak(page);
    const target = await getBoardPoint(page, 0.85, 0.15);
    await dragPointer(page, await getMarkerCenter(page, 'Player A1'), target, startDrag);
    await expect(getButton(page, 'Undo')).toBeEnabled();
    await expectMarkerAt(page, 'Player A1', target);

    await pressButton(page, 'Back');
    await page.reload();
    await openPlay(page, 'Fast break');
    await expectMarkerAt(page, 'Player A1', target);

    await pressButton(page, 'Back');
    await page.setViewportSize(TABLET_VIEWPORT);
    await expectMarkerAt(page, 'Player A1', await getBoardPoint(page, 0.85, 0.15));
  });
}

test('Tactics: a drag causes no React render until it is released', async ({ page }) => {
  const getCommitCount = await installCommitCounter(page);
  await openFastBreak(page);
  const [waypoint, target] = [await getBoardPoint(page, 0.7, 0.7), await getBoardPoint(page, 0.85, 0.15)];
  const { releasePointer } = await startMouseDrag(page, await getMarkerCenter(page, 'Player A1'), waypoint);
  const initialCount = await getCommitCount();

  await page.mouse.move(target.x, target.y, { steps: 20 });
  await expectMarkerAt(page, 'Player A1', target);
  expect(await getCommitCount()).toBe(initialCount);

  await releasePointer();
  await expect.poll(getCommitCount).toBeGreaterThan(initialCount);
});

test('Tactics: a second finger cancels the stroke in progress', async ({ page }) => {
  await startBlankPlay(page);
  await chooseRadio(page, 'Freehand');
  const [from, to] = [await getBoardPoint(page, 0.2, 0.2), await getBoardPoint(page, 0.5, 0.5)];
  const { addFinger, releasePointer } = await startTouchDrag(page, from, to);
  const secondTouch = await addFinger(await getBoardPoint(page, 0.9, 0.9));
  await releasePointer();
  await secondTouch.endTouch();

  await chooseRadio(page, 'Run');
  await dragPointer(page, from, to, startTouchDrag);
  await expect(getField(page)).toHaveAccessibleName('Men’s half field with 1 run');
});

test('Tactics: a new step starts where the drawn run and pass end', async ({ page }) => {
  await startBlankPlay(page);
  const start = await getBoardPoint(page, 0.2, 0.7);
  const runEnd = await getBoardPoint(page, 0.2, 0.3);
  const receiver = await getBoardPoint(page, 0.8, 0.4);
  await clickPoint(page, start);
  await clickPoint(page, receiver);
  await chooseRadio(page, 'Ball');
  await clickPoint(page, start);
  await chooseRadio(page, 'Run');
  await dragPointer(page, start, runEnd);
  await chooseRadio(page, 'Pass');
  await dragPointer(page, runEnd, receiver);
  await pressButton(page, 'Add step');

  await expectMarkerAt(page, 'Player 1', runEnd);
  await expectMarkerAt(page, 'Ball', { x: receiver.x + 11, y: receiver.y + 11 });
});

test('Tactics: a run and a pass can be drawn with taps alone', async ({ page }) => {
  await startBlankPlay(page);
  const passer = await getBoardPoint(page, 0.2, 0.7);
  const receiver = await getBoardPoint(page, 0.8, 0.7);
  const runEnd = await getBoardPoint(page, 0.8, 0.4);
  const pointsByTool = { Ball: [passer], Run: [receiver, runEnd], Pass: [passer, receiver] };
  await clickPoint(page, passer);
  await clickPoint(page, receiver);
  for (const [tool, points] of Object.entries(pointsByTool)) {
    await chooseRadio(page, tool);
    for (const point of points) await clickPoint(page, point);
  }
  await expect(getField(page)).toHaveAccessibleName('Men’s half field with 1 run, 1 pass');
  await pressButton(page, 'Add step');

  await expectMarkerAt(page, 'Player 2', runEnd);
  await expectMarkerAt(page, 'Ball', { x: runEnd.x + 11, y: runEnd.y + 11 });
});

test('Tactics: taps in rapid succession each add a player', async ({ page }) => {
  await startBlankPlay(page);
  const points = await Promise.all([0.1, 0.3, 0.5, 0.7, 0.9].map((xFraction) => getBoardPoint(page, xFraction, 0.6)));
  for (const point of points) await clickPoint(page, point);
  await expect(getMarker(page, /^Player \d$/)).toHaveCount(points.length);
});

test('Tactics: a tapped line can be erased', async ({ page }) => {
  await startBlankPlay(page);
  await chooseRadio(page, 'Shot');
  await dragPointer(page, await getBoardPoint(page, 0.5, 0.8), await getBoardPoint(page, 0.5, 0.3));
  await expect(getField(page)).toHaveAccessibleName(/1 shot$/);
  const { x, y } = await getBoardPoint(page, 0.52, 0.5);
  await page.touchscreen.tap(x, y);
  await pressButton(page, 'Erase line');
  await expect(getField(page)).toHaveAccessibleName(/no lines$/);
});

test('Tactics: an item can be added, selected and moved without dragging', async ({ page }) => {
  await startBlankPlay(page);
  await chooseRadio(page, 'Player');
  await choosePlayOption(page, 'Select from a list');
  await pressButton(page, 'Player 1');
  const origin = await getMarkerCenter(page, 'Player 1');
  await pressButton(page, 'Move right');
  await expectMarkerAt(page, 'Player 1', { x: origin.x + 6, y: origin.y });

  const target = await getBoardPoint(page, 0.1, 0.1);
  await clickPoint(page, target);
  await expectMarkerAt(page, 'Player 1', target);
});

test('Tactics: a typed note is one step of Undo and Redo', async ({ page }) => {
  await startBlankPlay(page);
  await typeNote(page, 'Slide early');
  await pressButton(page, 'Undo');
  await expect(getVisibleText(page, 'Add a coaching note')).toBeVisible();
  await pressButton(page, 'Redo');
  await expect(getVisibleText(page, 'Slide early')).toBeVisible();
});

test('Tactics: editing a copy leaves the original unchanged', async ({ page }) => {
  await openFastBreak(page);
  const origin = await getMarkerCenter(page, 'Player A1');
  await choosePlayOption(page, 'Duplicate play');
  await expect(page.getByRole('heading', { name: 'Fast break copy' })).toBeVisible();
  await choosePlayOption(page, 'Flip left to right');
  await expectMarkerAt(page, 'Player A1', { x: page.viewportSize().width - origin.x, y: origin.y });
  await pressButton(page, 'Reorder step');
  await pressButton(page, 'Move later');
  await expect(page.getByRole('radio', { name: 'Step 2' })).toBeChecked();
  await pressButton(page, 'Delete step');
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Fast break copy, Men’s half field · 3 steps')).toBeVisible();
  await pressButton(page, 'Fast break, Men’s half field · 4 steps');
  await expectMarkerAt(page, 'Player A1', origin);
});

test('Tactics: edits made while the disk is full are saved by Retry', async ({ page }) => {
  await openFastBreak(page);
  const restoreDisk = await simulateFullDisk(page);
  await pressButton(page, 'Add step');
  await pressButton(page, 'Duplicate step');
  await restoreDisk();
  await pressButton(page, 'Retry');
  await expect(getButton(page, 'Retry')).toBeHidden();

  await page.reload();
  await openTab(page, 'Tactics');
  await expect(getButton(page, 'Fast break, Men’s half field · 6 steps')).toBeVisible();
});

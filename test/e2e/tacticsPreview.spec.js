import { addStep, setStepNote } from '../../src/models/play/stepEdits';
import { createBlankPlay, updatePlaySteps } from '../../src/services/playService';
import { createBoard } from '../support/boardFactories';
import { chooseRadio, getButton, getVisibleText, openApp, pressButton } from './support/app';
import { clickPoint, getMarker, getMarkerCenter, openPlay } from './support/board';
import { expect, test } from './support/fixtures';

/** Three players, of whom the third runs to the left and back again on the way upfield. */
async function seedTwoStepPlay(context) {
  const players = [10, 30, 50].map((x) => ['player', [x, 45]]);
  const firstBoard = setStepNote(createBoard(players, [['run', [50, 45], [35, 30], [50, 15]]]), 'Cut');
  const { id } = await createBlankPlay(context, { fieldType: 'mensHalf' });
  await updatePlaySteps(context, id, () => setStepNote(addStep(firstBoard), 'Finish').steps);
}

async function openSeededPlay(page) {
  await openApp(page, seedTwoStepPlay);
  await openPlay(page, 'Untitled play');
}

async function openPreviewAtDoubleSpeed(page) {
  await pressButton(page, 'Preview');
  await pressButton(page, 'Speed 1×');
}

/** Waits until autoplay reaches the second step, then returns to the first, paused. */
const rewindPreview = (page) => pressButton(page, 'Previous step');

/** Plays the paused first step, and resolves to the `{ width, height }` that each named marker covers. */
async function measureFirstStepTravel(page, names) {
  const markers = await Promise.all(names.map((name) => getMarker(page, name).elementHandle()));
  const measurements = markers.map((marker) =>
    marker.evaluate(async (element) => {
      const boxes = [];
      while (element.isConnected) {
        boxes.push(element.getBoundingClientRect());
        await new Promise(requestAnimationFrame);
      }
      const getRange = (values) => Math.round(Math.max(...values) - Math.min(...values));
      return { width: getRange(boxes.map(({ x }) => x)), height: getRange(boxes.map(({ y }) => y)) };
    }),
  );
  await pressButton(page, 'Play');
  return Promise.all(measurements);
}

test('Tactics: Preview takes a runner along the drawn curve, then shows the next note', async ({ page }) => {
  await openSeededPlay(page);
  await openPreviewAtDoubleSpeed(page);
  await rewindPreview(page);
  const [travel] = await measureFirstStepTravel(page, ['Player 3']);
  expect(travel.width).toBeGreaterThan(10);
  await expect(getVisibleText(page, 'Finish')).toBeVisible();
  await expect(getButton(page, 'Replay')).toBeVisible();
});

test('Tactics: removing an item in step 2 does not swap the others in Preview', async ({ page }) => {
  await openSeededPlay(page);
  await chooseRadio(page, 'Step 2');
  await clickPoint(page, await getMarkerCenter(page, 'Player 1'));
  await pressButton(page, 'Remove');
  await openPreviewAtDoubleSpeed(page);
  await rewindPreview(page);

  const noTravel = { width: 0, height: 0 };
  expect(await measureFirstStepTravel(page, ['Player 1', 'Player 2'])).toEqual([noTravel, noTravel]);
  await expect(getMarker(page, 'Player 1')).toBeHidden();
});

test('Tactics: with reduced motion, Preview changes steps without moving items', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openSeededPlay(page);
  await openPreviewAtDoubleSpeed(page);
  expect(await measureFirstStepTravel(page, ['Player 3'])).toEqual([{ width: 0, height: 0 }]);
  await expect(getVisibleText(page, 'Finish')).toBeVisible();
});

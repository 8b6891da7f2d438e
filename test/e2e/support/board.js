import { openTab, pressButton } from './app';
import { expect } from './fixtures';
import { connectTouchscreen, getCenter } from './touch';

const MOVE_COUNT = 8;
const TOLERANCE_PX = 2;

export const getField = (page) => page.getByRole('img', { name: / field with / });

export const getMarker = (page, name) => page.getByRole('img', { name, exact: true });

export async function openPlay(page, name) {
  await openTab(page, 'Tactics');
  await pressButton(page, new RegExp(`^${name},`));
  await expect(getField(page)).toBeVisible();
}

export async function choosePlayOption(page, name) {
  await pressButton(page, 'Play options');
  await pressButton(page, name);
}

export const getMarkerCenter = (page, name) => getCenter(getMarker(page, name));

/** Converts fractions of the board's width and height to page coordinates. */
export async function getBoardPoint(page, xFraction, yFraction) {
  const { x, y, width, height } = await getField(page).boundingBox();
  return { x: x + width * xFraction, y: y + height * yFraction };
}

export async function expectMarkerAt(page, name, point) {
  async function measureDistance() {
    const center = await getMarkerCenter(page, name);
    return Math.hypot(center.x - point.x, center.y - point.y);
  }
  await expect.poll(measureDistance).toBeLessThan(TOLERANCE_PX);
}

/** In a browser, gesture-handler applies a new configuration on the next frame. */
const waitForNextFrame = (page) => page.evaluate(() => new Promise(requestAnimationFrame));

export const clickPoint = (page, { x, y }) => page.mouse.click(x, y);

/** Presses at `from` and moves to `to`. Resolves to `{ releasePointer }`. */
export async function startMouseDrag(page, from, to) {
  await waitForNextFrame(page);
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: MOVE_COUNT });
  return { releasePointer: () => page.mouse.up() };
}

/** Touches at `from` and moves to `to`. Resolves to `{ releasePointer, addFinger }`. */
export async function startTouchDrag(page, from, to) {
  const startTouch = await connectTouchscreen(page);
  await waitForNextFrame(page);
  const { moveTouch, endTouch } = await startTouch(from);
  await moveTouch(to);
  return { releasePointer: endTouch, addFinger: startTouch };
}

export async function dragPointer(page, from, to, startDrag = startMouseDrag) {
  const { releasePointer } = await startDrag(page, from, to);
  await releasePointer();
}

/** Counts React commits through the DevTools hook. Call it before the app loads; it resolves to the count's getter. */
export async function installCommitCounter(page) {
  await page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => {
        window.commitCount += 1;
      },
    };
  });
  return () => page.evaluate(() => window.commitCount);
}

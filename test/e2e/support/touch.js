const MOVE_COUNT = 8;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Resolves to `startTouch(point)`, which puts one more finger down and resolves to its `{ moveTouch, endTouch }`. */
export async function connectTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const activeTouches = new Set();
  let nextId = 0;

  return async function startTouch(from) {
    const touch = { ...from, id: nextId };
    nextId += 1;
    activeTouches.add(touch);
    await dispatchTouch('touchStart', [...activeTouches]);

    return {
      async moveTouch(to) {
        for (let index = 1; index <= MOVE_COUNT; index += 1) {
          touch.x = from.x + ((to.x - from.x) * index) / MOVE_COUNT;
          touch.y = from.y + ((to.y - from.y) * index) / MOVE_COUNT;
          await dispatchTouch('touchMove', [...activeTouches]);
        }
      },
      endTouch() {
        activeTouches.delete(touch);
        return dispatchTouch('touchEnd', [touch]);
      },
    };
  };
}

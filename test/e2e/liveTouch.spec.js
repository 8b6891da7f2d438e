import { chooseRadio, getButton, SMALL_PHONE_VIEWPORT } from './support/app';
import { expect, test } from './support/fixtures';
import { expectScore, getTimelineRows, openLiveSession } from './support/live';
import { connectTouchscreen, getCenter } from './support/touch';

const LONG_PRESS_MS = 800;

const getCard = (page, name) => page.getByRole('radio', { name, exact: true });

/** Opens a live session. Resolves to `touchControl(locator)`, which resolves to the touch and its `center`. */
async function openWithTouchscreen(page, options) {
  await openLiveSession(page, options);
  const startTouch = await connectTouchscreen(page);
  return async function touchControl(locator) {
    const center = await getCenter(locator);
    return { center, ...(await startTouch(center)) };
  };
}

test('Sideline: a stat counts when it is pressed before the card is released', async ({ page }) => {
  const touchControl = await openWithTouchscreen(page);
  const cardTouch = await touchControl(getCard(page, '#22 Grant'));
  const statTouch = await touchControl(getButton(page, 'Ground ball'));
  await cardTouch.endTouch();
  await statTouch.endTouch();
  await expect(getButton(page, 'Undo #22 ground ball')).toBeVisible();
});

test('Sideline: a stat goes to the card that is held, not to the one selected before', async ({ page }) => {
  const touchControl = await openWithTouchscreen(page);
  await chooseRadio(page, '#18 Silva');
  await touchControl(getCard(page, '#22 Grant'));
  const statTouch = await touchControl(getButton(page, 'Ground ball'));
  await statTouch.endTouch();
  await expect(getButton(page, 'Undo #22 ground ball')).toBeVisible();
});

test('Sideline: an assisted goal that is held while its assister is tapped counts once', async ({ page }) => {
  const touchControl = await openWithTouchscreen(page);
  await chooseRadio(page, '#18 Silva');
  const goalTouch = await touchControl(getButton(page, 'Assisted goal'));
  const cardTouch = await touchControl(getCard(page, '#22 Grant'));
  await cardTouch.endTouch();
  await goalTouch.endTouch();
  await getButton(page, 'Timeline').click();
  await expect(getTimelineRows(page)).toHaveAccessibleName('Q1 12:00, Goal, #18 Silva · assist #22 Grant');
});

test('Sideline: a finger that rests on one control does not block another', async ({ page }) => {
  const touchControl = await openWithTouchscreen(page);
  await touchControl(getCard(page, '#22 Grant'));
  const goalTouch = await touchControl(getButton(page, 'Their goal'));
  await goalTouch.endTouch();
  await expectScore(page, 0, 1);
});

test('Sideline: a slow press counts on release', async ({ page }) => {
  const touchControl = await openWithTouchscreen(page);
  const touch = await touchControl(getButton(page, 'Their goal'));
  await page.waitForTimeout(LONG_PRESS_MS);
  await touch.endTouch();
  await expectScore(page, 0, 1);
});

for (const [outcome, distancePx, expectedGoals] of [
  ['counts', 30, 1],
  ['is cancelled', 120, 0],
]) {
  test(`Sideline: a press that slides ${distancePx} px ${outcome}`, async ({ page }) => {
    const touchControl = await openWithTouchscreen(page);
    const touch = await touchControl(getButton(page, 'Their goal'));
    await touch.moveTouch({ x: touch.center.x - distancePx, y: touch.center.y });
    await touch.endTouch();
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'Undo save')).toBeVisible();
    await expectScore(page, 0, expectedGoals);
  });
}

test('Sideline: scrolling the cards selects none', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  const touchControl = await openWithTouchscreen(page, { team: { playerCount: 40 } });
  const card = page.getByRole('radio').nth(15);
  const touch = await touchControl(card);
  await touch.moveTouch({ x: touch.center.x, y: touch.center.y - 40 });
  await touch.endTouch();
  await expect.poll(async () => (await getCenter(card)).y).toBeLessThan(touch.center.y);
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
});

test('Sideline: a dialog that a touch opens takes the next touch', async ({ page }) => {
  const touchControl = await openWithTouchscreen(page);
  await chooseRadio(page, '#22 Grant');
  for (const name of ['Penalty', '1 minute']) {
    const touch = await touchControl(getButton(page, name));
    await touch.endTouch();
  }
  await expect(getButton(page, 'Penalties: #22 1:00')).toBeVisible();
});

test('Sideline: a long press on the clock opens Set clock and does not start it', async ({ page }) => {
  const touchControl = await openWithTouchscreen(page);
  const touch = await touchControl(getButton(page, /^Start clock/));
  await expect(page.getByRole('dialog', { name: 'Set clock' })).toBeVisible();
  await touch.endTouch();
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, /^Start clock/)).toBeVisible();
});

for (const key of ['Enter', 'Space']) {
  test(`Accessible: ${key} activates a card and a button once each`, async ({ page }) => {
    await openLiveSession(page);
    await getCard(page, '#22 Grant').press(key);
    await getButton(page, 'Goal').press(key);
    await getButton(page, 'Their goal').press(key);
    await expectScore(page, 1, 1);
  });
}

import { getButton, TABLET_VIEWPORT } from './support/app';
import { test } from './support/fixtures';
import { expectScore, openLiveSession } from './support/live';

/** Runs in the page: five goals, five undos and so on. The varied intervals make some taps interrupt a render. */
async function tapGoalsAndUndos({ goalButton, undoButton, tapCount }) {
  for (let index = 0; index < tapCount; index += 1) {
    const button = index % 10 < 5 ? goalButton : undoButton;
    button.click();
    await new Promise((resolve) => setTimeout(resolve, (index * 7) % 50));
  }
}

test('Sideline: a tablet’s timeline survives taps that interrupt its rendering', async ({ page }) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await openLiveSession(page, { team: { playerCount: 36 } });
  const goalButton = await getButton(page, 'Their goal').elementHandle();
  const undoButton = await getButton(page, 'Undo').elementHandle();
  await page.evaluate(tapGoalsAndUndos, { goalButton, undoButton, tapCount: 43 });
  await expectScore(page, 0, 3);
});

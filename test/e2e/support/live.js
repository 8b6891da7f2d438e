import { seedLiveSession } from '../../support/factories';
import { chooseRadio, fillFields, getButton, openApp, pressButton, pressDialogButton } from './app';
import { expect } from './fixtures';

/** Opens the live screen from the first screen's card for the game in progress. */
export async function resumeLiveGame(page) {
  await pressButton(page, /^Resume vs /);
  await expect(getButton(page, 'Game menu')).toBeVisible();
}

/** Seeds a live session (see seedLiveSession), runs `seedMore(context, ids)` if given, and opens its live screen. */
export async function openLiveSession(page, options, seedMore) {
  const ids = await openApp(page, async (context) => {
    const seededIds = await seedLiveSession(context, options);
    await seedMore?.(context, seededIds);
    return seededIds;
  });
  await resumeLiveGame(page);
  return ids;
}

export async function reloadAndResume(page) {
  await page.reload();
  await resumeLiveGame(page);
}

/** Taps the card `playerLabel`, then each of `buttonNames`. */
export async function recordStats(page, playerLabel, ...buttonNames) {
  await chooseRadio(page, playerLabel);
  for (const name of buttonNames) await pressButton(page, name);
}

export async function chooseMenuItem(page, name) {
  await pressButton(page, 'Game menu');
  await pressDialogButton(page, name);
}

/** Completes the dialog that sets the clock or an event's time. `timeLeft` is such as "7:42". */
export async function submitGameTime(page, periodLabel, timeLeft) {
  const [minutes, seconds] = timeLeft.split(':').map(Number);
  await chooseRadio(page, periodLabel);
  await fillFields(page, { 'Minutes left': minutes, 'Seconds left': seconds });
  await pressDialogButton(page, 'Set');
}

export async function setGameClock(page, periodLabel, timeLeft) {
  await chooseMenuItem(page, 'Set clock');
  await submitGameTime(page, periodLabel, timeLeft);
}

export async function endRegulation(page) {
  await chooseMenuItem(page, 'End game');
  await pressDialogButton(page, 'Played to the end');
}

/** Applies the session with the preview's defaults, which opens the game's detail. */
export async function applyLiveSession(page) {
  await pressButton(page, 'Apply to match stats');
  await pressButton(page, 'Confirm and apply');
  await expect(getButton(page, 'Live history')).toBeVisible();
}

export const getTimelineRows = (page) => page.getByRole('button', { name: /^\w+ \d+:\d\d, / });

export async function expectScore(page, ourScore, theirScore) {
  const scores = page.getByRole('status', { name: / score: / });
  await expect(scores.first()).toHaveAccessibleName(new RegExp(`: ${ourScore}$`));
  await expect(scores.last()).toHaveAccessibleName(new RegExp(`: ${theirScore}$`));
}

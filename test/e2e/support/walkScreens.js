import { openApp, SMALL_PHONE_VIEWPORT } from './app';
import { expect } from './fixtures';
import { grantPro } from './pro';
import { WATCH_DIAMETERS_DP } from './watch';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'];
const EXPOSED_SELECTOR = ':not([aria-hidden="true"], [aria-hidden="true"] *)';

const PRESSABLE_SELECTOR = `:is(${CONTROL_ROLES.map((role) => `[role="${role}"]`)})${EXPOSED_SELECTOR}`;

/** Runs in the browser. Resolves once nothing is loading and the DOM has not changed for three frames. */
async function waitForStableDom() {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (stableFrameCount < 3) {
    await new Promise(requestAnimationFrame);
    const isLoading = document.querySelector('[aria-label="Loading"]:not([aria-hidden="true"] *)');
    stableFrameCount = isLoading ? 0 : stableFrameCount + 1;
  }
  observer.disconnect();
}

export const getControl = (page, name) =>
  page.getByLabel(name, { exact: true }).and(page.locator(PRESSABLE_SELECTOR)).first();

const runStep = (page, step) => (typeof step === 'function' ? step(page) : getControl(page, step).click());

/** Visits each state of `area` (see SCREEN_AREAS), and collects the messages that `listViolations()` resolves to. */
export async function walkScreens(page, area, { fontScale, listViolations }) {
  const { states, seedRecords, viewport = SMALL_PHONE_VIEWPORT, isWatch, isPro } = area;
  const parameters = [isWatch && `watch&size=${WATCH_DIAMETERS_DP[0]}`, fontScale && `fontScale=${fontScale}`];
  await page.setViewportSize(viewport);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  if (isPro) await grantPro(page);
  await openApp(page, seedRecords, { url: `/?${parameters.filter(Boolean).join('&')}` });

  const violations = [];
  for (const [routeName, description, ...steps] of states) {
    for (const step of steps) await runStep(page, step);
    // React Navigation titles the page after the focused route.
    await expect(page).toHaveTitle(routeName);
    await page.evaluate(waitForStableDom);
    const stateName = `${routeName}, ${description}`;
    const messages = new Set(await listViolations(stateName));
    violations.push(...[...messages].map((message) => `${stateName}: ${message}`));
  }
  return violations;
}

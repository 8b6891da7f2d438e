import { getButton, openApp } from './app';
import { expect } from './fixtures';

export const WATCH_DIAMETERS_DP = [192, 227];

export const openWatch = (page, { diameter = WATCH_DIAMETERS_DP[0], seedRecords } = {}) =>
  openApp(page, seedRecords, { url: `/?watch&size=${diameter}` });

/**
 * Runs in the browser. Lists each visible control under 48 dp, and each control or line of text that crosses the
 * edge of the round `display` even when it is scrolled as near to the centre as its list allows.
 */
function listLayoutViolations(display) {
  const displayRect = display.getBoundingClientRect();
  const radius = displayRect.width / 2;
  const [centerX, centerY] = [displayRect.left + radius, displayRect.top + radius];

  function getBestScrollOffset(element, rect) {
    let list = element;
    while (list !== display && getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    const maxOffset = list.scrollHeight - list.clientHeight - list.scrollTop;
    return Math.min(maxOffset, Math.max(-list.scrollTop, (rect.top + rect.bottom) / 2 - centerY));
  }

  function isCutOff(element, rect, cornerRadius) {
    const offset = getBestScrollOffset(element, rect);
    const distanceX = Math.max(centerX - rect.left, rect.right - centerX);
    const distanceY = Math.max(centerY - rect.top + offset, rect.bottom - offset - centerY);
    return Math.hypot(distanceX - cornerRadius, distanceY - cornerRadius) + cornerRadius > radius;
  }

  function checkControl(control) {
    const rect = control.getBoundingClientRect();
    const shortSide = Math.min(rect.width, rect.height);
    const cornerRadius = Math.min(parseFloat(getComputedStyle(control).borderRadius), shortSide / 2);
    if (shortSide < 48) return [`Under 48 dp: ${control.ariaLabel}`];
    return isCutOff(control, rect, cornerRadius) ? [`Control cut off: ${control.ariaLabel}`] : [];
  }

  function checkText(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    const isTruncated = element.scrollWidth > element.clientWidth || element.scrollHeight > 1.4 * element.clientHeight;
    const lineRects = isTruncated ? [element.getBoundingClientRect()] : [...range.getClientRects()];
    return lineRects.some((rect) => isCutOff(element, rect, 0)) ? [`Text cut off: ${element.textContent}`] : [];
  }

  const listVisible = (selector) =>
    [...display.querySelectorAll(selector)].filter((element) => !element.closest('[aria-hidden="true"]'));
  return [
    ...listVisible('button, input, [role="checkbox"]').flatMap(checkControl),
    ...listVisible('[dir="auto"]:not(input)').flatMap(checkText),
  ];
}

async function expectFitsDisplay(page) {
  expect(await page.getByRole('region', { name: 'Watch display' }).evaluate(listLayoutViolations)).toEqual([]);
}

/** Taps each named button in turn, and first checks the layout of the screen that shows it. */
export async function tapButtons(page, ...names) {
  for (const name of names) {
    const button = getButton(page, name).or(page.getByRole('checkbox', { name, exact: true }));
    await button.waitFor();
    await expectFitsDisplay(page);
    await button.click();
  }
}

/** Raises each stepper named by a key of `countsByLabel`. */
export async function raiseSteppers(page, countsByLabel) {
  for (const [label, clickCount] of Object.entries(countsByLabel)) {
    await getButton(page, `Increase ${label}`).click({ clickCount });
  }
}

/** Expects a summary tile for each `{ [label]: text }`. */
export async function expectFigures(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await expect(page.getByRole('listitem', { name: `${label}: ${text}`, exact: true })).toBeVisible();
  }
  await expectFitsDisplay(page);
}

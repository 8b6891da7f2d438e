import AxeBuilder from '@axe-core/playwright';

/** Runs all of axe's default rules, and the WCAG 2.2 target size rule. */
export async function listAxeViolations(page) {
  // Injecting axe takes longer than running it, so a page that has it gets an empty source.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  // Legacy mode runs in the page itself instead of opening a second one, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], rules: { 'target-size': { enabled: true } } })
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/** Runs in the browser. Lists the controls that lack a role, a name or a 48 dp target. */
export function listControlViolations() {
  const MIN_TARGET_DP = 48;
  const isInput = (element) => element.matches('input, textarea, select');
  const hasPointer = (element) => getComputedStyle(element).cursor === 'pointer';
  const isPressable = (element) =>
    hasPointer(element) && (element.role === 'button' || !hasPointer(element.parentElement));

  function checkControl(control) {
    const { width, height } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    return [
      !isInput(control) && !control.role && `No role: ${name}`,
      !control.ariaLabel && `No name: ${control.outerHTML}`,
      Math.round(Math.min(width, height)) < MIN_TARGET_DP && `Under ${MIN_TARGET_DP} dp: ${name}`,
    ].filter(Boolean);
  }

  const root = document.querySelector('.watch-display') ?? document.querySelector('main');
  return [...root.querySelectorAll(':not([aria-hidden="true"], [aria-hidden="true"] *)')]
    .filter((element) => isInput(element) || isPressable(element))
    .flatMap(checkControl);
}

/**
 * Runs in the browser, so it must not reference its module. Lists the text of the topmost layer that is truncated,
 * broken within a word, outside its container or drawn over other text.
 */
function listCutOffTexts() {
  const TOLERANCE_PX = 1.5;
  // A line box is taller than its glyphs by about this fraction, above and below.
  const LEADING_RATIO = 0.2;
  const root = [...document.querySelectorAll('main, [role="region"], [role="dialog"]')].at(-1);
  const getStyle = (element) => getComputedStyle(element);
  const isScrollable = (element) => /auto|scroll/.test(getStyle(element).overflow);
  const hasBackground = (element) => getStyle(element).backgroundColor !== 'rgba(0, 0, 0, 0)';
  const listAncestors = ({ parentElement }) =>
    root.contains(parentElement) ? [parentElement, ...listAncestors(parentElement)] : [];

  function listWordRects(node, { index, 0: word }) {
    const range = document.createRange();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    return [...range.getClientRects()].map(({ left, right, top, bottom, height }) => ({
      left,
      right,
      top: top + height * LEADING_RATIO,
      bottom: bottom - height * LEADING_RATIO,
    }));
  }

  function measureText(element) {
    const words = [...element.childNodes]
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .flatMap((node) => [...node.data.matchAll(/[\p{L}\p{N}%]+/gu)].map((match) => listWordRects(node, match)));
    const ancestors = listAncestors(element);
    const isLayer = (ancestor) =>
      isScrollable(ancestor) || (getStyle(ancestor).position === 'absolute' && hasBackground(ancestor));
    return { element, ancestors, words, rects: words.flat(), layer: ancestors.find(isLayer) ?? root };
  }

  function isTruncated({ element }) {
    const { textOverflow, webkitLineClamp, fontSize } = getStyle(element);
    if (webkitLineClamp !== 'none') return element.scrollHeight - element.clientHeight > parseFloat(fontSize) / 2;
    const range = document.createRange();
    range.selectNodeContents(element);
    return (
      textOverflow === 'ellipsis' && range.getBoundingClientRect().width - element.getBoundingClientRect().width > 0.1
    );
  }

  function isOutside(rect, container) {
    const { left, right, top, bottom } = container.getBoundingClientRect();
    const { overflowX, overflowY } = getStyle(container);
    const excessX = overflowX === 'auto' ? 0 : Math.max(left - rect.left, rect.right - right);
    const excessY = overflowY === 'auto' ? 0 : Math.max(top - rect.top, rect.bottom - bottom);
    return Math.max(excessX, excessY) > TOLERANCE_PX;
  }

  const isClipped = ({ ancestors, rects, layer }) =>
    ancestors
      .slice(0, ancestors.indexOf(layer) + 1)
      .filter((ancestor) => hasBackground(ancestor) || getStyle(ancestor).overflow !== 'visible')
      .some((container) => rects.some((rect) => isOutside(rect, container)));

  const intersectsRect = (first, second) =>
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE_PX &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE_PX;

  const coveredScreens = [...root.querySelectorAll('[aria-hidden="true"]:has(button, h1)')];
  const texts = [...root.querySelectorAll('[dir="auto"]:not(input, textarea)')]
    .filter((element) => !coveredScreens.some((screen) => screen.contains(element)))
    .map(measureText);
  const truncatedTexts = new Set(texts.filter(isTruncated));
  const isOverlapping = (text) =>
    texts
      .filter((other) => other !== text && other.layer === text.layer && !truncatedTexts.has(other))
      .some((other) => other.rects.some((otherRect) => text.rects.some((rect) => intersectsRect(rect, otherRect))));
  const listViolations = (label, predicate) =>
    texts.filter(predicate).map(({ element }) => `${label}: ${element.textContent}`);

  return [
    ...listViolations('Truncated', isTruncated),
    ...listViolations('Broken word', ({ words }) => words.some((rects) => rects[0]?.top !== rects.at(-1)?.top)),
    ...listViolations('Clipped', (text) => !isTruncated(text) && isClipped(text)),
    ...listViolations('Overlapping', (text) => !isTruncated(text) && isOverlapping(text)),
  ];
}

/** Runs in the browser. Lists the inputs that are too narrow for their placeholder or number. */
function listClippedInputs() {
  function isInputClipped(input) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    const canvasContext = Object.assign(document.createElement('canvas').getContext('2d'), { font });
    const { width } = canvasContext.measureText(input.inputMode === 'numeric' ? input.value : input.placeholder);
    return width > input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
  }

  return [...document.querySelectorAll('input:not([aria-hidden="true"] *)')]
    .filter(isInputClipped)
    .map((input) => `Clipped input: ${input.ariaLabel}`);
}

export async function listTextLayoutViolations(page) {
  return [...(await page.evaluate(listCutOffTexts)), ...(await page.evaluate(listClippedInputs))];
}

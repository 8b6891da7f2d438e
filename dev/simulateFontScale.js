import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

const TEXT_SELECTOR = '[dir], span, input, textarea, select';

// Text width is not exactly proportional to the font size.
const FIT_MARGIN_RATIO = 0.95;

const SCALED_TEXT_CSS = `
  [data-font-multiplier] { font-size: var(--font-size) !important; line-height: var(--line-height) !important; }`;

/** react-native-web drops the scaling props from the DOM, so they are read from the element's React fiber. */
function getTextProps(element) {
  const hostFiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))];
  for (let fiber = hostFiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    if (fiber.type === Text || fiber.type === TextInput) return fiber.memoizedProps;
  }
  return element.matches('input, select') ? {} : null;
}

/** Returns the element's unscaled metrics and its multiplier, or null if it sets no font size of its own. */
function measureText(element, fontScale) {
  const props = getTextProps(element);
  if (!props || (element.matches('span') && !StyleSheet.flatten(props.style).fontSize)) return null;
  const { allowFontScaling = true, maxFontSizeMultiplier, adjustsFontSizeToFit } = props;
  const { fontSize, lineHeight } = getComputedStyle(element);
  return {
    element,
    adjustsFontSizeToFit,
    fontSize: parseFloat(fontSize),
    lineHeight: parseFloat(lineHeight),
    multiplier: allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1,
  };
}

function applyMultiplier({ element, fontSize, lineHeight }, multiplier) {
  element.style.setProperty('--font-size', `${fontSize * multiplier}px`);
  element.style.setProperty('--line-height', lineHeight ? `${lineHeight * multiplier}px` : 'normal');
  element.dataset.fontMultiplier = multiplier;
}

function shrinkToFit(text) {
  const range = document.createRange();
  range.selectNodeContents(text.element);
  const fitRatio = text.element.getBoundingClientRect().width / range.getBoundingClientRect().width;
  if (fitRatio < 1) applyMultiplier(text, text.multiplier * fitRatio * FIT_MARGIN_RATIO);
}

function listTextElements(mutation) {
  const roots = mutation.type === 'childList' ? [...mutation.addedNodes] : [mutation.target];
  return roots
    .filter((node) => node instanceof HTMLElement && node.isConnected)
    .flatMap((root) => [root, ...(mutation.type === 'childList' ? root.querySelectorAll(TEXT_SELECTOR) : [])])
    .filter((element) => element.matches(TEXT_SELECTOR));
}

/** Stands in for the phone's text size setting: scales all text by `fontScale`, and reports it through Dimensions. */
export function simulateFontScale(fontScale) {
  // Each resize creates a new dimensions object. This listener is registered before those of the components.
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  document.head.append(Object.assign(document.createElement('style'), { textContent: SCALED_TEXT_CSS }));

  function scaleText(mutations) {
    const elements = [...new Set(mutations.flatMap(listTextElements))];
    for (const element of elements) delete element.dataset.fontMultiplier;
    const texts = elements.map((element) => measureText(element, fontScale)).filter(Boolean);
    for (const text of texts) applyMultiplier(text, text.multiplier);
    texts.filter((text) => text.adjustsFontSizeToFit).forEach(shrinkToFit);
  }
  new MutationObserver(scaleText).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class'],
  });
}

import { DARK_PALETTE } from '../../src/styles/palettes';

/** The phone's dark palette on pure black, which merges with the bezel and draws no power on an OLED display. */
export const WATCH_PALETTE = Object.freeze({ ...DARK_PALETTE, page: '#000000' });

const VARIANT_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary', detail: 'onPrimary' },
  neutral: { fill: 'hero', content: 'text', detail: 'muted' },
  tinted: { fill: 'infoSurface', content: 'text', detail: 'info' },
  success: { fill: 'successSurface', content: 'success', detail: 'success' },
  warning: { fill: 'warningSurface', content: 'warning', detail: 'warning' },
  danger: { fill: 'dangerSurface', content: 'danger', detail: 'danger' },
};

/** Returns a control's `backgroundColor`, and the palette keys of its `content` and `detail` text. */
export function getVariantColors(variant) {
  const { fill, content, detail } = VARIANT_COLORS[variant];
  return { backgroundColor: WATCH_PALETTE[fill], content, detail };
}

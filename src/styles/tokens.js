import { FONT_FAMILY } from '../config/fontFamilies';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const DISABLED_OPACITY = 0.4;

export const RADIUS = { control: 12, card: 16, dialog: 20, pill: 999 };
export const TOUCH_TARGET_DP = 48;
export const SPLIT_LAYOUT_MIN_WIDTH_DP = 768;
export const CONTENT_MAX_WIDTH_DP = 760;

// Android's default font padding would make each line about 10% taller than on iOS.
const createTextStyle = (fontFamily, fontSize) => ({ fontFamily, fontSize, includeFontPadding: false });

export const TEXT_VARIANTS = {
  caption: createTextStyle(FONT_FAMILY.regular, 12),
  captionBold: createTextStyle(FONT_FAMILY.bold, 12),
  eyebrow: { ...createTextStyle(FONT_FAMILY.bold, 12), letterSpacing: 1, textTransform: 'uppercase' },
  small: createTextStyle(FONT_FAMILY.regular, 14),
  smallBold: createTextStyle(FONT_FAMILY.bold, 14),
  body: createTextStyle(FONT_FAMILY.regular, 16),
  bodyBold: createTextStyle(FONT_FAMILY.bold, 16),
  heading: createTextStyle(FONT_FAMILY.bold, 18),
  title: createTextStyle(FONT_FAMILY.bold, 22),
  number: createTextStyle(FONT_FAMILY.numeric, 22),
  figure: createTextStyle(FONT_FAMILY.numeric, 26),
  score: createTextStyle(FONT_FAMILY.numeric, 44),
};

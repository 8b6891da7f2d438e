import { FONT_FAMILY } from '../config/fontFamilies';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { control: 12, card: 16, dialog: 20, pill: 999 };
export const TOUCH_TARGET_DP = 48;
export const SPLIT_LAYOUT_MIN_WIDTH_DP = 768;
export const CONTENT_MAX_WIDTH_DP = 760;

export const TEXT_VARIANTS = {
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 12 },
  captionBold: { fontFamily: FONT_FAMILY.bold, fontSize: 12 },
  eyebrow: { fontFamily: FONT_FAMILY.bold, fontSize: 12, letterSpacing: 1, textTransform: 'uppercase' },
  small: { fontFamily: FONT_FAMILY.regular, fontSize: 14 },
  smallBold: { fontFamily: FONT_FAMILY.bold, fontSize: 14 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16 },
  bodyBold: { fontFamily: FONT_FAMILY.bold, fontSize: 16 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 18 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 22 },
  number: { fontFamily: FONT_FAMILY.numeric, fontSize: 22 },
  figure: { fontFamily: FONT_FAMILY.numeric, fontSize: 26 },
  score: { fontFamily: FONT_FAMILY.numeric, fontSize: 44 },
};

import createIconSet from '@expo/vector-icons/createIconSet';
import CODE_POINTS from '../../assets/glyphs/codePoints.json';
import FONT_ASSET from '../../assets/glyphs/glyphs.ttf';

/** The icons of assets/glyphs/iconNames.json. scripts/buildGlyphFont.js writes the font and its code points. */
export const GlyphSet = createIconSet(CODE_POINTS, 'glyphs', FONT_ASSET);

import { useFonts } from 'expo-font';
import { FONT_ASSETS } from '../config/fontAssets';
import { GlyphSet } from '../config/GlyphSet';

/** Loads the bundled fonts. Returns true once they have loaded, or have failed and left the system's fonts in use. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts({ ...FONT_ASSETS, ...GlyphSet.font });
  return isLoaded || error !== null;
}

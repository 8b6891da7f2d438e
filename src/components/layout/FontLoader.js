import { useFonts } from 'expo-font';
import { FONT_ASSETS } from '../../config/fontAssets';

/** Renders `children` once the bundled fonts have loaded, or with system fonts if loading fails. */
export function FontLoader({ children }) {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  return isLoaded || error ? children : null;
}

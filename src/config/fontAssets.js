import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';

/** The bundled fonts by family name. */
export const FONT_ASSETS = { Barlow_500Medium, Barlow_700Bold, BarlowCondensed_700Bold };

import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.25;

/** True when the system text size is so large that a row's parts should stack. */
export const useIsLargeText = () => useWindowDimensions().fontScale > LARGE_FONT_SCALE;

import { useWindowDimensions } from 'react-native';
import { SPLIT_LAYOUT_MIN_WIDTH_DP } from '../styles/tokens';

export const useIsWideLayout = () => useWindowDimensions().width >= SPLIT_LAYOUT_MIN_WIDTH_DP;

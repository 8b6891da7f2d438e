import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_DP } from '../../src/styles/tokens';
import { WATCH_PALETTE } from './watchPalette';

/** The smallest Wear OS display. Every layout is specified at this diameter and scaled up. */
const BASE_DIAMETER_DP = 192;

export const DiameterContext = createContext(BASE_DIAMETER_DP);

export const useDiameter = () => use(DiameterContext);

/** Returns a hook that gives the style sheet `buildStyles({ palette, diameter, scale, targetSize })`. */
export function createRoundStyles(buildStyles) {
  const sheetsByDiameter = new Map();

  function getStyleSheet(diameter) {
    if (!sheetsByDiameter.has(diameter)) {
      const scale = diameter / BASE_DIAMETER_DP;
      const metrics = { palette: WATCH_PALETTE, diameter, scale, targetSize: TOUCH_TARGET_DP * scale };
      sheetsByDiameter.set(diameter, StyleSheet.create(buildStyles(metrics)));
    }
    return sheetsByDiameter.get(diameter);
  }

  return function useStyles() {
    return getStyleSheet(useDiameter());
  };
}

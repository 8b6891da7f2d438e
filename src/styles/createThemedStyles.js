import { StyleSheet } from 'react-native';
import { usePalette } from '../context/PaletteContext';

/** Returns a hook that gives the style sheet `buildStyles(palette)`, built once per palette. */
export function createThemedStyles(buildStyles) {
  const sheetsByPalette = new Map();

  function getStyleSheet(palette) {
    if (!sheetsByPalette.has(palette)) sheetsByPalette.set(palette, StyleSheet.create(buildStyles(palette)));
    return sheetsByPalette.get(palette);
  }

  return function useStyles() {
    return getStyleSheet(usePalette());
  };
}

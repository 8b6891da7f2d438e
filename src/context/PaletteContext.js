import { StatusBar } from 'expo-status-bar';
import { createContext, use, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useAppearance } from '../hooks/queries/useSetting';
import { DARK_PALETTE, LIGHT_PALETTE } from '../styles/palettes';
import { useDevice } from './ServiceContext';

export const PaletteContext = createContext(LIGHT_PALETTE);

export function PaletteProvider({ children }) {
  const { systemAppearance } = useDevice();
  const { value: appearance } = useAppearance();
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const palette = scheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;

  useEffect(() => {
    systemAppearance.setColorScheme(appearance);
    systemAppearance.setBackgroundColor(palette.page);
  }, [systemAppearance, appearance, palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}

export const usePalette = () => use(PaletteContext);

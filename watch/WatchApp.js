import { DialogProvider } from '../src/context/DialogContext';
import { PaletteContext } from '../src/context/PaletteContext';
import { ServiceProvider } from '../src/context/ServiceContext';
import { useAppFonts } from '../src/hooks/useAppFonts';
import { ROUND_DIALOG_COMPONENTS } from './components/dialogComponents';
import { RoundDisplay } from './components/RoundDisplay';
import { StorageGuard } from './components/StorageGuard';
import { WatchNavigator } from './navigation/WatchNavigator';
import { WATCH_PALETTE } from './styles/watchPalette';

export function WatchApp({ device }) {
  const areFontsSettled = useAppFonts();
  return (
    <ServiceProvider device={device}>
      <PaletteContext value={WATCH_PALETTE}>
        <RoundDisplay>
          {areFontsSettled && (
            <DialogProvider components={ROUND_DIALOG_COMPONENTS}>
              <StorageGuard>
                <WatchNavigator />
              </StorageGuard>
            </DialogProvider>
          )}
        </RoundDisplay>
      </PaletteContext>
    </ServiceProvider>
  );
}

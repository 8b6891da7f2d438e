import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DIALOG_COMPONENTS } from './src/components/dialogs/dialogComponents';
import { FontLoader } from './src/components/layout/FontLoader';
import { ProStatusSync } from './src/components/pro/ProStatusSync';
import { DialogProvider } from './src/context/DialogContext';
import { PaletteProvider } from './src/context/PaletteContext';
import { ServiceProvider } from './src/context/ServiceContext';
import { RootNavigator } from './src/navigation/RootNavigator';

export function App({ device }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServiceProvider device={device}>
        <PaletteProvider>
          <FontLoader>
            <DialogProvider components={DIALOG_COMPONENTS}>
              <RootNavigator />
            </DialogProvider>
            <ProStatusSync />
          </FontLoader>
        </PaletteProvider>
      </ServiceProvider>
    </SafeAreaProvider>
  );
}

import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DIALOG_COMPONENTS } from './src/components/dialogs/dialogComponents';
import { StartupLoader } from './src/components/layout/StartupLoader';
import { ProStatusSync } from './src/components/pro/ProStatusSync';
import { DialogProvider } from './src/context/DialogContext';
import { PaletteProvider } from './src/context/PaletteContext';
import { ServiceProvider } from './src/context/ServiceContext';
import { RootNavigator } from './src/navigation/RootNavigator';

export function App({ device }) {
  return (
    <ServiceProvider device={device}>
      <StartupLoader>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PaletteProvider>
            <DialogProvider components={DIALOG_COMPONENTS}>
              <RootNavigator />
            </DialogProvider>
            <ProStatusSync />
          </PaletteProvider>
        </SafeAreaProvider>
      </StartupLoader>
    </ServiceProvider>
  );
}

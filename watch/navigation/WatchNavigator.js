import { DarkTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CrashBoundary } from '../../src/components/layout/CrashBoundary';
import { ScreenFocusContext } from '../../src/context/ScreenFocusContext';
import { useSetting } from '../../src/hooks/queries/useSetting';
import { ErrorMessage } from '../components/ListText';
import { Pill } from '../components/Pill';
import { RoundList } from '../components/RoundList';
import { WATCH_PALETTE } from '../styles/watchPalette';
import { WATCH_ROUTES } from './watchRoutes';

const Stack = createNativeStackNavigator();
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: WATCH_PALETTE.page } };
// Without a transition, the second tap of a stat can follow the first at once.
const SCREEN_OPTIONS = { headerShown: false, animation: 'none' };
const INITIAL_ROUTES = [{ name: 'Home' }];

function CrashFallback({ onRetry, onBack }) {
  return (
    <RoundList title="Problem" onBack={onBack}>
      <ErrorMessage>This screen ran into a problem. Your saved records are not affected.</ErrorMessage>
      <Pill label="Try again" icon="retry" variant="primary" onPress={onRetry} />
    </RoundList>
  );
}

function ScreenLayout({ navigation, route, children }) {
  return (
    <ScreenFocusContext value={useIsFocused()}>
      <CrashBoundary Fallback={CrashFallback} onBack={route.name === 'Home' ? undefined : navigation.goBack}>
        {children}
      </CrashBoundary>
    </ScreenFocusContext>
  );
}

/** The stack is saved with its params on every change, so screens keep their unsaved input in params. */
export function WatchNavigator() {
  const { value: savedRoutes, isPending, saveValue } = useSetting('navigationRoutes', INITIAL_ROUTES);

  function saveRoutes({ routes }) {
    // A failed write loses no record: the app then reopens on an earlier screen.
    saveValue(routes.map(({ name, params }) => ({ name, params }))).catch(() => {});
  }

  if (isPending) return null;
  return (
    <NavigationContainer theme={THEME} initialState={{ routes: savedRoutes }} onStateChange={saveRoutes}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={(props) => <ScreenLayout {...props} />}>
        {Object.entries(WATCH_ROUTES).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

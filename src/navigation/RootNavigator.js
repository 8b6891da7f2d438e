import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { usePalette } from '../context/PaletteContext';
import { ScreenContainer } from './ScreenContainer';
import { STACK_ROUTES } from './routeRegistry';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// From iOS 26 a rightward drag anywhere goes back by default, which would take drags from tables and the board.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function buildNavigationTheme({ scheme, link, page, card, text, edge, danger }) {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary: link, background: page, card, text, border: edge, notification: danger },
  };
}

const renderScreenLayout = ({ navigation, options, children }) => (
  <ScreenContainer hidesSaveError={options.showsOwnSaveError} onBack={navigation.goBack}>
    {children}
  </ScreenContainer>
);

export function RootNavigator() {
  const palette = usePalette();
  return (
    <NavigationContainer theme={buildNavigationTheme(palette)}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group screenLayout={renderScreenLayout}>
          {Object.entries(STACK_ROUTES).map(([name, getComponent]) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

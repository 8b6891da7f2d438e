import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ScreenContainer } from './ScreenContainer';
import { TabBar } from './TabBar';
import { TAB_ROUTES } from './routeRegistry';

const Tab = createBottomTabNavigator();

const renderScreenLayout = ({ children }) => <ScreenContainer hasTabBar>{children}</ScreenContainer>;
const renderTabBar = (props) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout} tabBar={renderTabBar}>
      {Object.entries(TAB_ROUTES).map(([name, { getComponent }]) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}

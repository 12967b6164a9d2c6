import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { type Tab, TabBar } from '@/components/shell/TabBar';
import { TabScene } from '@/components/shell/TabScene';
import { TABS } from '../_routes';

const Tabs = createBottomTabNavigator();

const BUTTONS: Tab[] = [
  { name: '/', label: 'Home', icon: 'home-outline' },
  { name: '/activity', label: 'Activity', icon: 'receipt-outline' },
  { name: '/goals', label: 'Goals', icon: 'flag-outline' },
  { name: '/tabs', label: 'Tabs', icon: 'people-outline' },
  { name: '/more', label: 'More', icon: 'ellipsis-horizontal-outline' },
];

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  return (
    <TabBar
      tabs={BUTTONS}
      active={state.routes[state.index]?.name}
      onSelect={(name) => navigation.navigate(name)}
    />
  );
}

export default function TabLayout(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={({ route, navigation, children }) => (
        <TabScene routeKey={route.key} navigation={navigation}>
          {children}
        </TabScene>
      )}
      screenOptions={{ headerShown: false }}
    >
      {Object.entries(TABS).map(([path, screen]) => (
        <Tabs.Screen key={path} name={path} component={screen} />
      ))}
    </Tabs.Navigator>
  );
}

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { type Tab, TabBar } from '@/components/shell/TabBar';
import { TabScene } from '@/components/shell/TabScene';
import { WithHistory } from '@/components/shell/WithHistory';

const TABS: Tab[] = [
  { name: 'index', label: 'Home', icon: 'home-outline' },
  { name: 'activity', label: 'Activity', icon: 'receipt-outline' },
  { name: 'goals', label: 'Goals', icon: 'flag-outline' },
  { name: 'tabs', label: 'Tabs', icon: 'people-outline' },
  { name: 'more', label: 'More', icon: 'ellipsis-horizontal-outline' },
];

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  return (
    <TabBar
      tabs={TABS}
      active={state.routes[state.index]?.name}
      onSelect={(name) => navigation.navigate(name)}
    />
  );
}

export default function TabLayout(): ReactElement {
  return (
    <Tabs
      tabBar={renderTabBar}
      screenLayout={({ route, navigation, children }) => (
        <TabScene routeKey={route.key} navigation={navigation}>
          <WithHistory tab routeName={route.name}>
            {children}
          </WithHistory>
        </TabScene>
      )}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}

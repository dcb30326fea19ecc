import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { type ReactNode, useEffect } from 'react';
import { useAppStore } from '../hooks/useAppStore';
import { ArchiveScreen } from '../screens/Archive/ArchiveScreen';
import { InsightScreen } from '../screens/Insight/InsightScreen';
import { PulseScreen } from '../screens/Pulse/PulseScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactNode {
  const { records } = useAppStore();

  // As an effect, this starts after Pulse has rendered.
  useEffect(() => {
    records.loadHistory();
  }, [records]);

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Pulse" component={PulseScreen} />
      <Tab.Screen name="Archive" component={ArchiveScreen} />
      <Tab.Screen name="Insight" component={InsightScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

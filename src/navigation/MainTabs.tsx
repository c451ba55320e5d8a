import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useSessionOverview } from '@/hooks/useSessionOverview';
import { DeviceScreen } from '@/screens/Device/DeviceScreen';
import { GarageScreen } from '@/screens/Garage/GarageScreen';
import { LiveScreen } from '@/screens/Live/LiveScreen';
import { SessionsScreen } from '@/screens/Sessions/SessionsScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import type { TabParamList } from '@/types/navigation';

import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

/** Draws nothing. Keeps the session list in the query cache, so that its tab opens with it. */
function SessionListPreloader(): null {
  useSessionOverview();
  return null;
}

export function MainTabs(): ReactElement {
  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Garage" component={GarageScreen} />
        <Tabs.Screen name="Sessions" component={SessionsScreen} />
        <Tabs.Screen name="Live" component={LiveScreen} />
        <Tabs.Screen name="Device" component={DeviceScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
      <SessionListPreloader />
    </>
  );
}

import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';
import { AccountScreen } from '@/screens/Account/AccountScreen';
import { BrandingScreen } from '@/screens/Branding/BrandingScreen';
import { CompareScreen } from '@/screens/Compare/CompareScreen';
import { FirmwareUpdateScreen } from '@/screens/FirmwareUpdate/FirmwareUpdateScreen';
import { ImportScreen } from '@/screens/Import/ImportScreen';
import { InboxScreen } from '@/screens/Inbox/InboxScreen';
import { ReplayScreen } from '@/screens/Replay/ReplayScreen';
import { SendScreen } from '@/screens/Send/SendScreen';
import { SessionDetailScreen } from '@/screens/SessionDetail/SessionDetailScreen';
import { ShareCardScreen } from '@/screens/ShareCard/ShareCardScreen';
import { SignInScreen } from '@/screens/SignIn/SignInScreen';
import { TrackDetailScreen } from '@/screens/TrackDetail/TrackDetailScreen';
import { TrackSetupScreen } from '@/screens/TrackSetup/TrackSetupScreen';
import { TracksScreen } from '@/screens/Tracks/TracksScreen';
import { VehicleDetailScreen } from '@/screens/VehicleDetail/VehicleDetailScreen';
import { VehicleFormScreen } from '@/screens/VehicleForm/VehicleFormScreen';
import { WelcomeScreen } from '@/screens/Welcome/WelcomeScreen';
import { useSettingsStore } from '@/stores/settingsStore';
import type { RootStackParamList } from '@/types/navigation';

import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactElement {
  const { colors } = useTheme();
  const hasSeenWelcome = useSettingsStore((settings) => settings.hasSeenWelcome);
  return (
    <Stack.Navigator
      screenOptions={{
        // A screen sets its title once it has its data; the default is the route's name.
        title: '',
        orientation: 'portrait_up',
        // iOS 26 goes back on a swipe anywhere by default, which competes with charts and maps.
        fullScreenGestureEnabled: false,
        headerTitleAlign: 'center',
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
        headerTintColor: colors.accent,
      }}
    >
      {hasSeenWelcome ? (
        <Stack.Screen
          name="Tabs"
          component={MainTabs}
          options={({ route }) => ({
            headerShown: false,
            orientation: getFocusedRouteNameFromRoute(route) === 'Live' ? 'default' : 'portrait_up',
          })}
        />
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ headerShown: false }} />
      )}
      {/* The key closes a sign-in begun on Welcome when that screen leaves the stack. */}
      <Stack.Screen name="SignIn" component={SignInScreen} navigationKey={String(hasSeenWelcome)} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
      <Stack.Screen name="VehicleDetail" component={VehicleDetailScreen} />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen name="Compare" component={CompareScreen} options={{ orientation: 'default' }} />
      <Stack.Screen name="Replay" component={ReplayScreen} />
      <Stack.Screen name="TrackSetup" component={TrackSetupScreen} />
      <Stack.Screen name="Tracks" component={TracksScreen} />
      <Stack.Screen name="TrackDetail" component={TrackDetailScreen} />
      <Stack.Screen name="ShareCard" component={ShareCardScreen} />
      <Stack.Screen name="Branding" component={BrandingScreen} />
      <Stack.Screen name="Send" component={SendScreen} />
      <Stack.Screen name="Inbox" component={InboxScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="FirmwareUpdate" component={FirmwareUpdateScreen} />
    </Stack.Navigator>
  );
}

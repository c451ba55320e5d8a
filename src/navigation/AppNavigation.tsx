import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useMemo } from 'react';

import { SharingToasts } from '@/components/sharing/SharingToasts';
import { useTheme } from '@/hooks/useTheme';

import { RootStack } from './RootStack';

export function AppNavigation(): ReactElement {
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      ...(isDark ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.dangerFill,
      },
    }),
    [isDark, colors],
  );
  return (
    <NavigationContainer theme={navigationTheme}>
      <StatusBar style="auto" />
      <RootStack />
      <SharingToasts />
    </NavigationContainer>
  );
}

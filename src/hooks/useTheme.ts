import { createContext, useContext, useSyncExternalStore } from 'react';
import { Appearance, StyleSheet } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

/** True inside `DarkTheme`. */
export const ForcedDarkContext = createContext(false);

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

export function useTheme(): Theme {
  const isForcedDark = useContext(ForcedDarkContext);
  const systemScheme = useSyncExternalStore(subscribeToAppearance, Appearance.getColorScheme);
  return isForcedDark || systemScheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Returns a hook that gives the style sheet of `createStyles` for the current theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

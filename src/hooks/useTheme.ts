import { createContext, useContext } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

/** True inside `DarkTheme`. */
export const ForcedDarkContext = createContext(false);

/** One value for the app: a render that read `Appearance` itself could precede its change event. */
const useIsSystemDark = create<boolean>((setIsDark) => {
  Appearance.addChangeListener(({ colorScheme }) => setIsDark(colorScheme === 'dark'));
  return Appearance.getColorScheme() === 'dark';
});

export function useTheme(): Theme {
  const isForcedDark = useContext(ForcedDarkContext);
  const isSystemDark = useIsSystemDark();
  return isForcedDark || isSystemDark ? DARK_THEME : LIGHT_THEME;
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

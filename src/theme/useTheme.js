import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { DARK_COLORS, LIGHT_COLORS } from "./colors";

export const LIGHT_THEME = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME = { isDark: true, colors: DARK_COLORS };
export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet createStyles(colors) for the current theme. */
export function createStyleHook(createStyles) {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

import { useContext, useEffect } from "react";
import { useColorScheme } from "react-native";
import { useSelector } from "react-redux";
import { selectPreferences } from "@/store/selectors/sessionSelectors";
import { DARK_THEME, LIGHT_THEME, ThemeContext } from "@/theme/useTheme";
import { ServicesContext } from "./contexts";

export function ThemeProvider({ children }) {
  const { setNativeAppearance } = useContext(ServicesContext);
  const { appearance } = useSelector(selectPreferences);
  const systemScheme = useColorScheme();
  const scheme = appearance === "system" ? systemScheme : appearance;

  // The keyboard and the system's pickers follow the native setting.
  useEffect(() => {
    setNativeAppearance(appearance);
  }, [appearance, setNativeAppearance]);

  return <ThemeContext value={scheme === "dark" ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>;
}

import { useWindowDimensions } from "react-native";
import { LARGE_FONT_SCALE, MAX_FONT_SCALE, SHORT_SCREEN_HEIGHT } from "@/theme/metrics";

/** The phone's text scale, limited to maxScale as AppText limits it. */
export function useFontScale(maxScale = MAX_FONT_SCALE) {
  return Math.min(useWindowDimensions().fontScale, maxScale);
}

export function useIsLargeText() {
  return useFontScale() >= LARGE_FONT_SCALE;
}

export function useIsShortScreen() {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}

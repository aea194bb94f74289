import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { createStyleHook, useTheme } from "@/theme/useTheme";
import { useAnimatedProgress } from "./useAnimatedProgress";

/** A horizontal bar filled to `progress` (0 to 1). */
export function ProgressBar({ progress, label, color = "primary" }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const shownProgress = useAnimatedProgress(progress);
  const widthStyle = useAnimatedStyle(() => ({ width: `${shownProgress.get() * 100}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { height: 8, borderRadius: 4, overflow: "hidden", backgroundColor: colors.surfaceMuted },
  fill: { height: 8, borderRadius: 4 },
}));

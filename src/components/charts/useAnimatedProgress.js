import { useEffect } from "react";
import { useSharedValue, withTiming } from "react-native-reanimated";

/** A shared value that eases from 0 to `progress`, limited to 0 to 1. With reduced motion it jumps there. */
export function useAnimatedProgress(progress) {
  const shownProgress = useSharedValue(0);
  useEffect(() => {
    shownProgress.set(withTiming(Math.min(1, Math.max(0, progress)), { duration: 500 }));
  }, [progress, shownProgress]);
  return shownProgress;
}

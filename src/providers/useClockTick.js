import { useContext, useEffect, useState } from "react";
import { AppState } from "react-native";
import { ServicesContext } from "./contexts";

/**
 * Returns the current time, updated at each multiple of intervalMs after originAt. It pauses while the
 * app is in the background or isEnabled is false, and updates as soon as it resumes.
 */
export function useClockTick({ intervalMs, originAt = 0, isEnabled = true }) {
  const { getNow } = useContext(ServicesContext);
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let timeout = null;

    function updateNow() {
      const currentTime = getNow();
      setNow(currentTime);
      timeout = setTimeout(updateNow, intervalMs - ((currentTime - originAt) % intervalMs));
    }

    const subscription = AppState.addEventListener("change", (appState) => {
      clearTimeout(timeout);
      if (appState !== "background") updateNow();
    });
    updateNow();
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [getNow, intervalMs, isEnabled, originAt]);

  return now;
}

// Each function returns a function that unsubscribes.
import NetInfo from "@react-native-community/netinfo";
import { AccessibilityInfo, AppState, Linking } from "react-native";

// By default NetInfo polls a Google address. Sync finds out for itself whether the server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function subscribeToNetwork(onChange) {
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}

export function subscribeToForeground(onForeground) {
  const subscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") onForeground();
  });
  return () => subscription.remove();
}

export function subscribeToScreenReader(onChange) {
  AccessibilityInfo.isScreenReaderEnabled().then(onChange);
  const subscription = AccessibilityInfo.addEventListener("screenReaderChanged", onChange);
  return () => subscription.remove();
}

let isLaunchLinkHandled = false;

/** Reports the link that launched the app once, and then each link opened while it runs. */
export function subscribeToLinks(onLink) {
  if (!isLaunchLinkHandled) Linking.getInitialURL().then((url) => url && onLink(url));
  isLaunchLinkHandled = true;
  const subscription = Linking.addEventListener("url", ({ url }) => onLink(url));
  return () => subscription.remove();
}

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

// Android can start a new activity, with another launch link, while this module stays loaded.
const reportedUrls = new Set();

/** Reports the link that launched the app once, and then each link opened while it runs. */
export function subscribeToLinks(onLink) {
  function reportLink(url) {
    reportedUrls.add(url);
    onLink(url);
  }

  Linking.getInitialURL().then((url) => {
    if (url && !reportedUrls.has(url)) reportLink(url);
  });
  const subscription = Linking.addEventListener("url", ({ url }) => reportLink(url));
  return () => subscription.remove();
}

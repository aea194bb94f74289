import AsyncStorage from "@react-native-async-storage/async-storage";
import DateTimePicker from "@react-native-community/datetimepicker";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { Appearance, Linking } from "react-native";
import { subscribeToForeground, subscribeToNetwork, subscribeToScreenReader } from "./deviceEvents";
import { getLocaleSettings } from "./getLocaleSettings";
import { haptics } from "./haptics";
import { keepScreenAwake } from "./keepScreenAwake";
import { pickPhoto } from "./pickPhoto";

/** Everything the app needs from the phone. */
export function createDeviceServices() {
  return {
    appVersion: Constants.expoConfig?.version,
    storage: AsyncStorage,
    createId: randomUUID,
    getNow: () => Date.now(),
    getLocaleSettings,
    subscribeToNetwork,
    subscribeToForeground,
    subscribeToScreenReader,
    hideSplashScreen,
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === "system" ? "auto" : appearance),
    openAppSettings: () => Linking.openSettings(),
    haptics,
    keepScreenAwake,
    pickPhoto,
    DateTimePicker,
  };
}

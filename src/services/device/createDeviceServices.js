import AsyncStorage from "@react-native-async-storage/async-storage";
import DateTimePicker from "@react-native-community/datetimepicker";
import { getStringAsync, setStringAsync } from "expo-clipboard";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { Appearance, Linking, Share } from "react-native";
import { createNotifier } from "./createNotifier";
import {
  subscribeToForeground,
  subscribeToLinks,
  subscribeToNetwork,
  subscribeToScreenReader,
} from "./deviceEvents";
import { getLocaleSettings } from "./getLocaleSettings";
import { haptics } from "./haptics";
import { keepScreenAwake } from "./keepScreenAwake";
import { pickPhoto } from "./pickPhoto";
import { QrScanner, requestCameraPermission } from "./QrScanner";
import { deleteSharedFiles, sharePdf, shareTextFile } from "./shareFiles";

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
    subscribeToLinks,
    hideSplashScreen,
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === "system" ? "auto" : appearance),
    openAppSettings: () => Linking.openSettings(),
    haptics,
    notifier: createNotifier(),
    keepScreenAwake,
    pickPhoto,
    copyText: setStringAsync,
    readClipboardText: getStringAsync,
    shareText: (message) => Share.share({ message }),
    shareTextFile,
    sharePdf,
    deleteSharedFiles,
    requestCameraPermission,
    QrScanner,
    DateTimePicker,
  };
}

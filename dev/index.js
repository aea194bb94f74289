// The development entry: the production app, connected to the local emulators.
import Constants from "expo-constants";
import { browserLocalPersistence } from "firebase/auth";
import { Platform } from "react-native";
import { registerApp } from "@/registerApp";
import { createDeviceServices } from "@/services/device/createDeviceServices";
import { createAuthPersistence } from "@/services/firebase/initializeFirebase";
import { createBrowserServices } from "./browser/createBrowserServices";
import { createEmulatorServices } from "./createEmulatorServices";

const deviceServices = createDeviceServices();

if (Platform.OS === "web") {
  const emulatorServices = createEmulatorServices({
    host: window.location.hostname,
    persistence: browserLocalPersistence,
  });
  registerApp({ ...deviceServices, ...createBrowserServices(), ...emulatorServices });
} else {
  // A phone reaches the emulators on the computer that serves its bundle.
  const [host] = Constants.expoConfig.hostUri.split(":");
  registerApp({
    ...deviceServices,
    ...createEmulatorServices({ host, persistence: createAuthPersistence(deviceServices.storage) }),
  });
}

import { registerApp } from "@/registerApp";
import { createDeviceServices } from "@/services/device/createDeviceServices";
import { createFirebaseServices } from "@/services/firebase/createFirebaseServices";
import { createAuthPersistence, initializeFirebase } from "@/services/firebase/initializeFirebase";
import { readFirebaseConfig } from "@/services/firebase/readFirebaseConfig";

const deviceServices = createDeviceServices();
const firebase = initializeFirebase({
  config: readFirebaseConfig(),
  persistence: createAuthPersistence(deviceServices.storage),
});

registerApp({ ...deviceServices, ...createFirebaseServices(firebase) });

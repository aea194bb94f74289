import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createAppStore } from "@/store/createAppStore";
import { App } from "./App";

/** Starts the app with the given services. The splash screen stays up until local data is loaded. */
export function registerApp(services) {
  preventAutoHideAsync();
  const store = createAppStore(services);
  registerRootComponent(function Root() {
    return <App services={services} store={store} />;
  });
}

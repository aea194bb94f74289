import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createAppStore } from "@/store/createAppStore";
import { logUncaughtError } from "@/store/thunks/errorLogThunks";
import { App } from "./App";

/** Starts the app with the given services. The splash screen stays up until local data is loaded. */
export function registerApp(services) {
  preventAutoHideAsync();
  const store = createAppStore(services);
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    store.dispatch(logUncaughtError(error)).finally(() => handleError(error, isFatal));
  });
  registerRootComponent(function Root() {
    return <App services={services} store={store} />;
  });
}

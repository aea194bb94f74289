import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import { ErrorBoundary } from "@/components/ErrorBoundary";
import { RootNavigator } from "@/navigation/RootNavigator";
import { ClockProvider } from "@/providers/ClockProvider";
import { ServicesContext } from "@/providers/contexts";
import { ThemeProvider } from "@/providers/ThemeProvider";
import { ToastProvider } from "@/providers/ToastProvider";
import { logError } from "@/store/thunks/errorLogThunks";

/** An entry point creates the services, and the store from them with createAppStore. */
export function App({ services, store }) {
  function handleRenderError(error) {
    services.hideSplashScreen();
    store.dispatch(logError(error));
  }

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary onError={handleRenderError}>
                  <ClockProvider>
                    <ToastProvider>
                      <RootNavigator />
                    </ToastProvider>
                  </ClockProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}

import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, useState } from "react";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { ErrorScreen } from "@/components/ErrorScreen";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { selectSessionStage } from "@/store/selectors/selectSessionStage";
import { selectSelectedDogId } from "@/store/selectors/sessionSelectors";
import { retrySync } from "@/store/thunks/syncThunks";
import { useTheme } from "@/theme/useTheme";
import { SCREENS_BY_STAGE } from "./stackScreens";
import { useExternalRoutes } from "./useExternalRoutes";

const Stack = createNativeStackNavigator();

function createNavigationTheme({ isDark, colors }) {
  const { primary, background, surface, text, border, danger } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background, card: surface, text, border, notification: danger },
  };
}

function StageNavigator({ stage, navigationKey }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useExternalRoutes(navigationRef, isReady && (stage === "dogSelected" || stage === "noDogSelected"));

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={() => setIsReady(true)}>
      <StatusBar style={theme.isDark ? "light" : "dark"} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {SCREENS_BY_STAGE[stage].map((screen) => (
          <Stack.Screen key={screen.name} navigationKey={navigationKey} {...screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function RootNavigator() {
  const dispatch = useDispatch();
  const theme = useTheme();
  const { hideSplashScreen } = useServices();
  const { hideToast } = useToast();
  const stage = useSelector(selectSessionStage);
  // A new key removes every open screen, so none outlives its dog or its user.
  const navigationKey = `${stage}/${useSelector(selectSelectedDogId)}`;

  useEffect(() => {
    if (stage !== "loading") hideSplashScreen();
  }, [hideSplashScreen, stage]);

  // A toast's Undo and refinements belong to the dog that was open.
  useEffect(() => hideToast, [hideToast, navigationKey]);

  if (stage === "loading") return <View style={{ flex: 1, backgroundColor: theme.colors.background }} />;
  if (stage === "loadFailed") {
    return (
      <ErrorScreen
        message="Wagday couldn’t read this phone’s storage. Free up some space and try again."
        onRetry={() => dispatch(retrySync())}
      />
    );
  }
  return <StageNavigator stage={stage} navigationKey={navigationKey} />;
}

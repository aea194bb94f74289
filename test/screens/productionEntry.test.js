import { render, screen } from "@testing-library/react-native";
import { AppRegistry } from "react-native";

jest.mock("expo-notifications", () => require("../fakes/expoNotificationsMock"));
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
// Jest resolves Firebase's Node build. Metro resolves this one, which has getReactNativePersistence.
jest.mock("firebase/auth", () => {
  const manifestPath = require.resolve("@firebase/auth/package.json");
  return require(require("node:path").join(manifestPath, "..", require(manifestPath)["react-native"]));
});

test("the production entry reaches Sign in without a network request", async () => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = "demo-key";
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = "demo-project";
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = "demo-app";
  const openConnection = jest.fn();
  Object.assign(globalThis, {
    fetch: openConnection,
    XMLHttpRequest: openConnection,
    WebSocket: openConnection,
  });
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");

  require("../../index");
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();
  await render(<Root />);

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  expect(openConnection).not.toHaveBeenCalled();
});

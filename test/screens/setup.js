require("react-native-gesture-handler/jestSetup");
require("@shopify/flash-list/jestSetup");

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// The error boundary would otherwise hide a render error from a test that asserts only on the store.
const consoleError = jest.spyOn(console, "error");
afterEach(() => {
  const caughtErrors = consoleError.mock.calls.filter(([message]) =>
    String(message).startsWith("Caught error"),
  );
  consoleError.mockClear();
  expect(caughtErrors.map(([, error]) => error)).toEqual([]);
});

// The preset's font scale is 2, which would render only the large-text layouts.
const { Dimensions } = require("react-native");
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

import { screen } from "@testing-library/react-native";
import { LastStrip } from "@/screens/today/LastStrip";
import { pressButton, renderApp } from "./support";

jest.mock("@/screens/today/LastStrip");

beforeEach(() => {
  LastStrip.mockImplementation(() => {
    throw new Error("Render failed");
  });
});

/** Keeps the expected error out of the output and out of the check in setup.js. */
async function renderFailingApp() {
  console.error.mockImplementation(() => {});
  const app = await renderApp();
  console.error.mockClear();
  return app;
}

test("a render error shows the error screen", async () => {
  await renderFailingApp();
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
});

test("a render error at launch hides the splash screen", async () => {
  const { services } = await renderFailingApp();
  expect(services.hideSplashScreen).toHaveBeenCalled();
});

test("Try again renders the app", async () => {
  await renderFailingApp();
  LastStrip.mockImplementation(() => null);
  await pressButton("Try again");
  expect(screen.getByTestId("quick-log")).toBeOnTheScreen();
});

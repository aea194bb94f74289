import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";
import { App } from "@/App";
import { dogSelected } from "@/store/slices/sessionSlice";
import { createFakeDeviceServices } from "../fakes/createFakeDeviceServices";
import { createHouseholdServer } from "../fakes/createFakeServer";
import { createTestClient, NOW } from "../fakes/createTestClient";
import { DOG_ID, OWNER, parseUtc } from "../fakes/recordBuilders";

let client = null;

afterEach(async () => {
  await client?.stop();
  jest.useRealTimers();
});

/** Renders the whole app on a fake server, on Biscuit's Today. A null user starts signed out. */
export async function renderApp({
  user = OWNER,
  now = NOW,
  dogFields,
  records,
  services,
  server = createHouseholdServer({ dogFields, records }),
} = {}) {
  jest.useFakeTimers({ now });
  client = createTestClient({ user, remoteServices: server.connectUser(user ?? OWNER) });
  Object.assign(client.services, createFakeDeviceServices(), { getNow: () => Date.now() }, services);
  await client.launch();
  if (user) {
    await client.waitUntilSynced();
    client.dispatch(dogSelected(DOG_ID));
  }
  await render(<App services={client.services} store={client.store} />);
  return { client, server, services: client.services };
}

export const queryButton = (name) => screen.queryAllByRole("button", { name }).at(-1) ?? null;
export const pressButton = (name) => fireEvent.press(screen.getAllByRole("button", { name }).at(-1));
export const selectOption = (name) => fireEvent.press(screen.getAllByRole("radio", { name }).at(-1));
export const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
export const openTab = (name) => fireEvent.press(screen.getAllByText(name).at(-1));
export const advanceClock = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function activateQuickLog(name, actionName) {
  const button = within(screen.getByTestId("quick-log")).getByRole("button", { name });
  return fireEvent(button, "accessibilityAction", { nativeEvent: { actionName } });
}

export const pressQuickLog = (name) => activateQuickLog(name, "activate");
export const longPressQuickLog = (name) => activateQuickLog(name, "longpress");

/** Opens the picker of the field `label` and confirms a UTC date and time through each of the platform's steps. */
export async function pickValue(label, dateTime) {
  await pressButton(new RegExp(`^${label}(:|$)`));
  const confirmStep = () =>
    fireEvent(screen.getByTestId("picker"), "valueChange", {}, new Date(parseUtc(dateTime)));
  await confirmStep();
  if (Platform.OS === "ios") await pressButton("Done");
  else if (screen.queryByTestId("picker")) await confirmStep();
}

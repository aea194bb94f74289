import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/features/time/timeUnits";
import { NOW } from "../fakes/createTestClient";
import { buildEntry, CAREGIVER, parseUtc } from "../fakes/recordBuilders";
import { advanceClock, pressButton, pressQuickLog, queryButton, renderApp } from "./support";

test("a quick log plays the light impact", async () => {
  const { services } = await renderApp();
  await pressQuickLog("Pee");
  expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
});

test.each([
  [599, 1],
  [600, 2],
])("two taps %i ms apart save %i", async (delayMs, expectedCount) => {
  const { client } = await renderApp();
  await pressQuickLog("Pee");
  await advanceClock(delayMs);
  await pressQuickLog("Pee");
  expect(client.getEntries()).toHaveLength(expectedCount);
});

test("Undo goes away after 5 seconds", async () => {
  await renderApp();
  await pressQuickLog("Pee");
  await advanceClock(5 * SECOND_MS);
  expect(queryButton("Undo")).toBeNull();
});

test("a refinement restarts the 5 seconds", async () => {
  await renderApp();
  await pressQuickLog("Pee");
  await advanceClock(4 * SECOND_MS);
  await pressButton("Inside");
  await advanceClock(4 * SECOND_MS);
  expect(queryButton("Undo")).toBeOnTheScreen();
});

test("Undo stays longer under a screen reader", async () => {
  await renderApp({ services: { subscribeToScreenReader: (onChange) => onChange(true) } });
  await pressQuickLog("Pee");
  await advanceClock(15 * SECOND_MS);
  expect(queryButton("Undo")).toBeOnTheScreen();
});

test.each([
  ["Pee", "−15 min", { startAt: NOW - 15 * MINUTE_MS }],
  ["Poop", "Inside", { location: "inside" }],
  ["Accident", "Both", { accidentKind: "both" }],
  ["Training", "Place", { command: "Place" }],
  ["Area", "Kitchen", { areaName: "Kitchen" }],
])("the toast refines %s with %s", async (buttonName, refinement, expectedFields) => {
  const { client } = await renderApp();
  await pressQuickLog(buttonName);
  await pressButton(refinement);
  expect(client.getEntries()).toMatchObject([expectedFields]);
});

test("the toast names a member who logged the same thing moments ago", async () => {
  await renderApp({
    records: { entries: [buildEntry("meal", NOW - 2 * MINUTE_MS, { authorId: CAREGIVER.id })] },
  });
  await pressQuickLog("Meal");
  expect(screen.getByText("Sam also logged this at 11:04")).toBeOnTheScreen();
});

test("an entry from a clock that is 40 seconds fast shows as 0 min", async () => {
  await renderApp({ records: { entries: [buildEntry("pee", NOW + 40 * SECOND_MS)] } });
  expect(screen.getByLabelText("Last potty: 0 min")).toBeOnTheScreen();
});

test("a suggested time that has passed says by how much", async () => {
  await renderApp({ records: { entries: [buildEntry("pee", NOW - 145 * MINUTE_MS)] } });
  expect(screen.getByText("25 min past the suggested time")).toBeOnTheScreen();
});

test("a suggested time from an earlier day names that day", async () => {
  await renderApp({ records: { entries: [buildEntry("pee", NOW - 24 * HOUR_MS)] } });
  expect(screen.getByText("Due Yesterday")).toBeOnTheScreen();
});

test("Last meal opens the meals in Log", async () => {
  await renderApp();
  await pressButton(/^Last meal/);
  expect(screen.getByRole("radio", { name: "Meal" })).toBeChecked();
});

test("the day's totals restart when Today stays open past midnight", async () => {
  const now = parseUtc("2027-01-08T23:59");
  await renderApp({ now, records: { entries: [buildEntry("pee", now)] } });
  await advanceClock(2 * MINUTE_MS);
  expect(screen.getByLabelText("Outside: 0")).toBeOnTheScreen();
});

test("elapsed times are current on return from the background", async () => {
  AppState.addEventListener.mockClear();
  await renderApp({ records: { entries: [buildEntry("pee", NOW)] } });
  jest.setSystemTime(NOW + 30 * HOUR_MS);
  await act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")));
  expect(screen.getByLabelText("Last potty: 1d 6h")).toBeOnTheScreen();
});

test("a failed storage write is shown", async () => {
  const { client } = await renderApp();
  client.storage.remainingWriteCount = 0;
  await pressQuickLog("Pee");
  expect(await screen.findByText(/aren’t saved on this phone/)).toBeOnTheScreen();
});

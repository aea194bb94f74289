import { fireEvent, screen } from "@testing-library/react-native";
import { range } from "d3-array";
import { DAY_MS, MINUTE_MS } from "@/features/time/timeUnits";
import { getPottyTrends } from "@/features/trends/getPottyTrends";
import { selectSelectedDog } from "@/store/selectors/dogSelectors";
import { NOW } from "../fakes/createTestClient";
import { buildEntry, CAREGIVER } from "../fakes/recordBuilders";
import { openTab, pressButton, pressQuickLog, queryButton, renderApp, selectOption } from "./support";

jest.mock("@/features/trends/getPottyTrends", () => ({
  getPottyTrends: jest.fn(jest.requireActual("@/features/trends/getPottyTrends").getPottyTrends),
}));

/** On each day, an accident follows a pee by 90 minutes. */
async function openTrends(dayCount, options) {
  const entries = range(dayCount).flatMap((index) => [
    buildEntry("pee", NOW - index * DAY_MS - 90 * MINUTE_MS),
    buildEntry("accident", NOW - index * DAY_MS),
  ]);
  const { client } = await renderApp({ records: { entries }, ...options });
  await openTab("Trends");
  return client;
}

test("two logged days say that one more is needed", async () => {
  await openTrends(2);
  expect(screen.getByText(/^Log 1 more day and/)).toBeOnTheScreen();
});

test("a chart has a text summary", async () => {
  await openTrends(3);
  expect(
    screen.getByLabelText(
      "Accidents per day. Wed 6 Jan: 1 accident. Yesterday: 1 accident. Today: 1 accident",
    ),
  ).toBeOnTheScreen();
});

test("a tap on a bar links to that day in Log", async () => {
  await openTrends(3);
  const chart = screen.getByLabelText(/^Accidents per day\./);
  await fireEvent(chart, "layout", { nativeEvent: { layout: { width: 280 } } });
  await fireEvent(chart, "responderRelease", { nativeEvent: { locationX: 180, locationY: 50 } });
  await pressButton("Open in Log");
  expect(screen.getByRole("radio", { name: "Wednesday 6 January" })).toBeChecked();
});

test("a quick log does not recompute Trends while it is out of view", async () => {
  await openTrends(3);
  await openTab("Today");
  getPottyTrends.mockClear();
  await pressQuickLog("Pee");
  expect(getPottyTrends).not.toHaveBeenCalled();
});

test("Trends is current when it comes back into view", async () => {
  await openTrends(3);
  await openTab("Today");
  await pressQuickLog("Pee");
  await openTab("Trends");
  expect(screen.getByText("4 outside, 3 accidents")).toBeOnTheScreen();
});

test("a statement opens the entries behind it", async () => {
  await openTrends(5);
  await selectOption("Habits");
  await pressButton(/Accidents come about 1h 30m/);
  expect(screen.getAllByTestId("timeline-entry")[0]).toHaveTextContent(/11:06.*Accident/);
});

test("the owner applies the suggested interval in one tap", async () => {
  const client = await openTrends(5);
  await selectOption("Habits");
  await pressButton("Use 75 min");
  expect(client.select(selectSelectedDog).pottyIntervalMin).toBe(75);
});

test("a caregiver reads the suggestion without its buttons", async () => {
  await openTrends(5, { user: CAREGIVER });
  await selectOption("Habits");
  expect(screen.getByText("Try a break every 75 minutes")).toBeOnTheScreen();
  expect(queryButton("Use 75 min")).toBeNull();
});

import { act, screen } from "@testing-library/react-native";
import { DAY_MS } from "@/features/time/timeUnits";
import { NOW } from "../fakes/createTestClient";
import { buildEntry, CAREGIVER } from "../fakes/recordBuilders";
import {
  fillField,
  openTab,
  pickValue,
  pressButton,
  pressQuickLog,
  renderApp,
  selectOption,
} from "./support";

const ENTRIES = [
  buildEntry("note", NOW - 400 * DAY_MS, { note: "First day home" }),
  buildEntry("meal", NOW - DAY_MS),
  buildEntry("pee", NOW, { authorId: CAREGIVER.id }),
];

const countRows = () => screen.queryAllByTestId("timeline-entry").length;

async function openLog() {
  await renderApp({ records: { entries: ENTRIES } });
  await openTab("Log");
}

test("a row names its author", async () => {
  await openLog();
  expect(screen.getByText("Outside · Sam")).toBeOnTheScreen();
});

test("the week strip starts the list at the chosen day", async () => {
  await openLog();
  await selectOption("Thursday 7 January");
  expect(countRows()).toBe(2);
});

test("the date picker jumps to an old day", async () => {
  await openLog();
  await pickValue("Go to a date", "2025-12-04T12:00");
  expect(screen.getByTestId("timeline-entry")).toHaveTextContent(/First day home/);
});

test("a search finds an old note", async () => {
  await openLog();
  await pressButton("Search");
  await fillField("Search notes", "HOME");
  expect(screen.getByTestId("timeline-entry")).toHaveTextContent(/First day home/);
});

test("Clear filters brings every entry back after no results", async () => {
  await openLog();
  await selectOption("Accident");
  await pressButton("Clear filters");
  expect(countRows()).toBe(3);
});

test("an unsynced entry has the pending dot", async () => {
  const { client } = await renderApp();
  await act(() => client.setOnline(false));
  await pressQuickLog("Pee");
  await openTab("Log");
  expect(screen.getByLabelText("Not synced yet")).toBeOnTheScreen();
});

test("Add entry starts from the day and type that Log shows", async () => {
  const { client } = await renderApp();
  await openTab("Log");
  for (const option of ["Thursday 7 January", "Meal"]) await selectOption(option);
  for (const name of ["Add entry", "Save"]) await pressButton(name);
  expect(client.getEntries()).toMatchObject([{ type: "meal", startAt: NOW - DAY_MS }]);
});

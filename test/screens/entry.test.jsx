import { screen } from "@testing-library/react-native";
import { MINUTE_MS } from "@/features/time/timeUnits";
import { NOW } from "../fakes/createTestClient";
import { buildEntry, CAREGIVER, parseUtc } from "../fakes/recordBuilders";
import { fillField, longPressQuickLog, pickValue, pressButton, renderApp, selectOption } from "./support";

const MEAL_RECORDS = { entries: [buildEntry("meal", NOW, { note: "Half a scoop" })] };

test("a training entry saves its length, new command and score", async () => {
  const { client } = await renderApp();
  await longPressQuickLog("Training");
  for (const option of ["5 min", "+ New", "4 of 5, Good"]) await selectOption(option);
  await fillField("New command", "  roll   over ");
  await pressButton("Save");
  expect(client.getEntries()).toMatchObject([
    { startAt: NOW - 5 * MINUTE_MS, endAt: NOW, command: "Roll over", score: 4 },
  ]);
});

test("choosing a length for a past walk makes it end now", async () => {
  const { client } = await renderApp();
  await longPressQuickLog("Walk");
  await selectOption("20 min");
  await pressButton("Save");
  expect(client.getEntries()).toMatchObject([{ startAt: NOW - 20 * MINUTE_MS, endAt: NOW }]);
});

test("23:50 picked at 00:10 shows as yesterday before saving", async () => {
  await renderApp({ now: parseUtc("2027-01-08T00:10") });
  await longPressQuickLog("Pee");
  await pickValue("When", "2027-01-08T23:50");
  expect(screen.getByText("Yesterday, 23:50")).toBeOnTheScreen();
});

test("a future time shows an error at the field", async () => {
  await renderApp();
  await longPressQuickLog("Pee");
  await pickValue("When", "2027-01-08T11:11");
  expect(screen.getByText("That time hasn’t happened yet.")).toBeOnTheScreen();
});

test("an oversized note is kept in the form and not saved", async () => {
  const { client } = await renderApp();
  await longPressQuickLog("Note");
  await fillField("Note", "x".repeat(501));
  await pressButton("Save");
  expect([screen.getByLabelText("Note").props.value.length, client.getEntries()]).toEqual([501, []]);
});

test("closing a changed form asks first", async () => {
  await renderApp();
  await longPressQuickLog("Note");
  await fillField("Note", "Unsaved");
  await pressButton("Close");
  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

test("Discard closes a changed form", async () => {
  await renderApp();
  await longPressQuickLog("Note");
  await fillField("Note", "Unsaved");
  await pressButton("Close");
  await pressButton("Discard");
  expect(screen.queryByText("New entry")).toBeNull();
});

test("Delete removes the entry", async () => {
  const { client } = await renderApp({ records: MEAL_RECORDS });
  await pressButton(/Half a scoop/);
  await pressButton("Delete entry");
  expect(client.getEntries()).toEqual([]);
});

test("Undo restores a deleted entry", async () => {
  const { client } = await renderApp({ records: MEAL_RECORDS });
  await pressButton(/Half a scoop/);
  await pressButton("Delete entry");
  await pressButton("Undo");
  expect(client.getEntries()).toHaveLength(1);
});

test("a caregiver opens another member's entry read-only", async () => {
  await renderApp({ user: CAREGIVER, records: MEAL_RECORDS });
  await pressButton(/Half a scoop/);
  expect(screen.getAllByRole("button").map((button) => button.props.accessibilityLabel)).toEqual(["Close"]);
});

test("a long press on Note puts the cursor in the note", async () => {
  await renderApp();
  await longPressQuickLog("Note");
  expect(screen.getByPlaceholderText("Anything worth remembering")).toHaveProp("autoFocus", true);
});

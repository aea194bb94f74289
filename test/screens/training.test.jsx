import { screen } from "@testing-library/react-native";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@/features/time/timeUnits";
import { NOW } from "../fakes/createTestClient";
import { buildEntry, CAREGIVER } from "../fakes/recordBuilders";
import {
  advanceClock,
  fillField,
  openTab,
  pressButton,
  queryButton,
  renderApp,
  selectOption,
} from "./support";

async function openTraining(options) {
  const app = await renderApp(options);
  await openTab("Training");
  return app;
}

async function practiseSit(durationMs) {
  const app = await openTraining();
  await pressButton("Practise");
  await selectOption("Sit");
  await pressButton("Start");
  jest.setSystemTime(NOW + durationMs);
  await pressButton("Finish");
  await advanceClock(SECOND_MS);
  await selectOption("4 of 5, Good");
  return app;
}

test("three spellings of a command share one card with this week's minutes", async () => {
  const entries = [
    ["Sit", 8],
    ["sit", 2],
    [" sit ", 1],
  ].map(([command, dayCount]) => {
    const startAt = NOW - dayCount * DAY_MS;
    return buildEntry("training", startAt, { command, endAt: startAt + 5 * MINUTE_MS });
  });
  await openTraining({ records: { entries } });
  expect(screen.getByRole("button", { name: /Sit/ })).toHaveTextContent(
    /Practised yesterday.*10 min this week/,
  );
});

test("a practice saves an ordinary training entry", async () => {
  const { client } = await practiseSit(3 * MINUTE_MS);
  await pressButton("Save");
  expect(client.getEntries()).toMatchObject([
    { type: "training", command: "Sit", score: 4, startAt: NOW, endAt: NOW + 3 * MINUTE_MS },
  ]);
});

test("a double tap on Start does not finish the practice", async () => {
  await openTraining();
  await pressButton("Practise");
  await selectOption("Sit");
  for (const name of ["Start", "Finish"]) await pressButton(name);
  expect(queryButton("Finish")).toBeOnTheScreen();
});

test("the screen may sleep again once the stopwatch stops", async () => {
  const { services } = await practiseSit(MINUTE_MS);
  expect(services.keepScreenAwake.mock.results[0].value).toHaveBeenCalledTimes(1);
});

test("a stopwatch that was left running asks for the real length", async () => {
  const { client } = await practiseSit(5 * HOUR_MS);
  await fillField("How long was it really?", "6");
  await pressButton("Save");
  expect(client.getEntries()).toMatchObject([{ endAt: NOW + 6 * MINUTE_MS }]);
});

test("a practice's note outlasts closing its screen", async () => {
  await practiseSit(MINUTE_MS);
  await fillField("Note", "Quick today");
  await pressButton("Close");
  await pressButton(/Practising Sit/);
  expect(screen.getByDisplayValue("Quick today")).toBeOnTheScreen();
});

test("Today leads back to an unsaved practice", async () => {
  await practiseSit(MINUTE_MS);
  await pressButton("Close");
  await openTab("Today");
  expect(queryButton(/Practising Sit/)).toBeOnTheScreen();
});

test("Practised today dates an item and starts it", async () => {
  await openTraining();
  for (const name of [/Good citizen/, /Coming when called/, "Practised today", "Save"])
    await pressButton(name);
  expect(screen.getByText("Practising · practised today")).toBeOnTheScreen();
});

test("a caregiver opens a good citizen item read-only", async () => {
  await openTraining({ user: CAREGIVER });
  for (const name of [/Good citizen/, /Coming when called/]) await pressButton(name);
  expect(screen.getByText("Only the owner can change this.")).toBeOnTheScreen();
});

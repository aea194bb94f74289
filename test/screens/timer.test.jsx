import { screen } from "@testing-library/react-native";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@/features/time/timeUnits";
import { NOW } from "../fakes/createTestClient";
import { buildEntry, CAREGIVER, parseUtc } from "../fakes/recordBuilders";
import { advanceClock, pickValue, pressButton, pressQuickLog, queryButton, renderApp } from "./support";

function renderWithTimer(type, { ageMs = MINUTE_MS, ...options } = {}) {
  return renderApp({ records: { entries: [buildEntry(type, NOW - ageMs)] }, ...options });
}

test("the banner counts each second from the stored start", async () => {
  await renderWithTimer("crate", { ageMs: 42 * MINUTE_MS });
  await advanceClock(18 * SECOND_MS);
  expect(screen.getByText("42:18")).toBeOnTheScreen();
});

test("Stop is disabled after a stop", async () => {
  await renderWithTimer("crate");
  await pressButton("Stop Crate timer");
  expect(queryButton("Stop Crate timer")).toBeDisabled();
});

test("the banner goes away 5 seconds after a stop", async () => {
  await renderWithTimer("crate");
  await pressButton("Stop Crate timer");
  await advanceClock(5 * SECOND_MS);
  expect(screen.queryByTestId("timer-banner")).toBeNull();
});

test("Crate exit reads In crate while the timer runs", async () => {
  await renderWithTimer("crate");
  expect(screen.getByLabelText("Crate exit: In crate")).toBeOnTheScreen();
});

test("three running timers collapse into chips", async () => {
  await renderApp({ records: { entries: ["crate", "sleep", "area"].map((type) => buildEntry(type, NOW)) } });
  expect(screen.getAllByRole("button", { name: /^\w+ timer$/ })).toHaveLength(3);
});

test("starting a walk offers to stop the crate", async () => {
  const { client } = await renderWithTimer("crate");
  await pressQuickLog("Walk");
  await pressButton("Stop crate");
  expect(client.getEntries()).toMatchObject([
    { type: "crate", endAt: NOW },
    { type: "walk", endAt: null },
  ]);
});

test.each([
  ["sleep", "Sleep, running", "pee"],
  ["foodWait", "Food wait, running", "meal"],
])("stopping %s offers its follow-up entry", async (type, buttonName, expectedType) => {
  const { client } = await renderWithTimer(type);
  await pressQuickLog(buttonName);
  await pressButton(`Log ${expectedType}`);
  expect(client.getEntries().at(-1).type).toBe(expectedType);
});

test("a pee while the dog is marked asleep offers to stop the sleep", async () => {
  const { client } = await renderWithTimer("sleep");
  await pressQuickLog("Pee");
  await pressButton("Stop sleep");
  expect(client.getEntries()[0]).toMatchObject({ type: "sleep", endAt: NOW });
});

test("a stop does not offer the pee that was just logged", async () => {
  await renderWithTimer("sleep");
  await pressQuickLog("Pee");
  await pressButton("Stop sleep");
  expect(queryButton("Log pee")).toBeNull();
});

test("stopping the crate offers to stop the sleep too", async () => {
  await renderWithTimer("sleep");
  await pressQuickLog("Crate");
  await pressButton("Stop Crate timer");
  expect(queryButton("Stop sleep")).toBeOnTheScreen();
});

test("Today opens the Timer screen of a type that is not running", async () => {
  await renderApp();
  await pressButton(/Play.*None today/);
  expect(queryButton("Add a past one")).toBeOnTheScreen();
});

test("a pee on a walk is outside even for a dog that uses a pad", async () => {
  const { client } = await renderWithTimer("walk", { dogFields: { defaultPottyLocation: "inside" } });
  await pressButton(/On a walk/);
  await pressButton("Pee");
  expect(client.getEntries().at(-1)).toMatchObject({ type: "pee", location: "outside" });
});

test("a running food wait keeps Today awake", async () => {
  const { services } = await renderWithTimer("foodWait");
  expect(services.keepScreenAwake).toHaveBeenCalledTimes(1);
});

test("a running food wait keeps its screen awake", async () => {
  const { services } = await renderWithTimer("foodWait");
  services.keepScreenAwake.mockClear();
  await pressButton(/Waiting for food/);
  expect(services.keepScreenAwake).toHaveBeenCalledTimes(1);
});

test("the idle Timer screen starts the timer", async () => {
  const { client } = await renderApp();
  await pressButton(/^Last walk/);
  await pressButton("Start");
  expect(client.getEntries()).toMatchObject([{ type: "walk", endAt: null }]);
});

test("a caregiver gets no Edit on another member's timer", async () => {
  await renderWithTimer("crate", { user: CAREGIVER });
  await pressButton(/In the crate/);
  expect([screen.queryByText("By Alex") !== null, queryButton("Edit")]).toEqual([true, null]);
});

test("a caregiver ends another member's forgotten timer at an earlier time", async () => {
  const { client } = await renderWithTimer("walk", { ageMs: 3 * HOUR_MS, user: CAREGIVER });
  await pressButton(/On a walk/);
  await pickValue("It ended earlier", "2027-01-08T08:30");
  expect(client.getEntries()).toMatchObject([{ endAt: parseUtc("2027-01-08T08:30") }]);
});

describe("the correction prompt", () => {
  test("accepts an end for a timer left running for 9 days", async () => {
    const { client } = await renderWithTimer("crate", { ageMs: 9 * DAY_MS });
    await pickValue("Set the end time", "2026-12-30T12:00");
    expect(client.getEntries()).toMatchObject([{ endAt: parseUtc("2026-12-30T12:00") }]);
  });

  test("rejects an end before the start", async () => {
    await renderWithTimer("crate", { ageMs: 13 * HOUR_MS });
    await pickValue("Set the end time", "2027-01-07T20:00");
    expect(screen.getByText("The end must be after the start.")).toBeOnTheScreen();
  });

  test("lets the author discard the timer", async () => {
    const { client } = await renderWithTimer("crate", { ageMs: 13 * HOUR_MS });
    await pressButton("Discard it");
    expect(client.getEntries()).toEqual([]);
  });

  test("offers a caregiver no Discard for another member's timer", async () => {
    await renderWithTimer("crate", { ageMs: 13 * HOUR_MS, user: CAREGIVER });
    expect([queryButton("Keep it running") !== null, queryButton("Discard it")]).toEqual([true, null]);
  });
});

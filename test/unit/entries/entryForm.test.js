import { entryFormSchema } from "@/features/entries/entryFormSchema";
import { createEntryFormValues, getEntryFields } from "@/features/entries/entryFormValues";
import { resolvePickedTime } from "@/features/entries/entryTimeRules";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/features/time/timeUnits";
import { getInvalidFields } from "../../fakes/getInvalidFields";
import { buildEntry, parseUtc } from "../../fakes/recordBuilders";

const NOW = parseUtc("2027-01-08T10:00");
const IDLE_STATUS = { isRunning: false, previousEndAt: 0 };

function fillForm({ entry = null, type, timerStatus = IDLE_STATUS, ...changes }) {
  const values = {
    ...createEntryFormValues({ entry, type, defaultPottyLocation: "outside", now: NOW }),
    ...changes,
    ...(type && { type }),
  };
  const context = { entry, getNow: () => NOW, getTimerStatus: () => timerStatus };
  return {
    invalidFields: getInvalidFields(entryFormSchema, values, context),
    getFields: () => getEntryFields(entryFormSchema.validateSync(values, { context }), entry),
  };
}

test("23:50 picked at 00:10 with the date untouched is yesterday", () => {
  const now = parseUtc("2027-01-08T00:10");
  const pickedAt = parseUtc("2027-01-08T23:50");
  expect(resolvePickedTime({ pickedAt, previousAt: now, now, timeZone: "UTC" })).toBe(pickedAt - DAY_MS);
});

test("10:05 picked at 10:00 does not roll back a day", () => {
  const pickedAt = NOW + 5 * MINUTE_MS;
  expect(resolvePickedTime({ pickedAt, previousAt: NOW, now: NOW, timeZone: "UTC" })).toBe(pickedAt);
});

test.each([
  ["a start in the future", { type: "pee", startAt: NOW + 5 * MINUTE_MS }, "startAt"],
  ["a start over 7 days ago", { type: "pee", startAt: NOW - 7 * DAY_MS - 1 }, "startAt"],
  ["an end before the start", { type: "walk", startAt: NOW - HOUR_MS, endAt: NOW - 2 * HOUR_MS }, "endAt"],
  ["an end in the future", { type: "walk", endAt: NOW + MINUTE_MS }, "endAt"],
  ["a second running timer", { type: "walk", timerStatus: { ...IDLE_STATUS, isRunning: true } }, "endAt"],
  [
    "a running timer from before the previous end",
    { type: "walk", startAt: NOW - 2, timerStatus: { ...IDLE_STATUS, previousEndAt: NOW - 1 } },
    "endAt",
  ],
  ["a change to a timer type without an end", { entry: buildEntry("pee", NOW), type: "walk" }, "endAt"],
  ["a length that is not a number", { type: "training", durationText: "five" }, "durationText"],
  ["a length of zero", { type: "training", durationText: "0" }, "durationText"],
  ["a command of 41 characters", { type: "training", command: "x".repeat(41) }, "command"],
  ["a note that passes the limit inside an emoji", { type: "note", note: `${"x".repeat(499)}🐶` }, "note"],
])("%s is an error at its field", (description, values, expectedField) => {
  expect(fillForm(values).invalidFields).toEqual([expectedField]);
});

test("the note of a 30-day-old entry can be edited", () => {
  expect(fillForm({ entry: buildEntry("pee", NOW - 30 * DAY_MS), note: " Edited " }).getFields().note).toBe(
    "Edited",
  );
});

test("the end of a timer left running for 9 days is accepted", () => {
  const entry = buildEntry("crate", NOW - 9 * DAY_MS);
  const endAt = entry.startAt + HOUR_MS;
  expect(fillForm({ entry, endAt }).getFields()).toMatchObject({ endAt, isEndAtManual: true });
});

test("editing only a timer's note saves no times", () => {
  expect(
    fillForm({ entry: buildEntry("crate", NOW - HOUR_MS), note: "Quiet" }).getFields(),
  ).not.toHaveProperty("endAt");
});

test("a length typed with a decimal comma is accepted", () => {
  expect(
    fillForm({ type: "training", startAt: NOW - HOUR_MS, durationText: " 2,5 " }).getFields().endAt,
  ).toBe(NOW - 57.5 * MINUTE_MS);
});

test("changing the type clears the fields of the old type", () => {
  const entry = buildEntry("training", NOW - HOUR_MS, { endAt: NOW, command: "Sit", score: 4 });
  expect(fillForm({ entry, type: "meal" }).getFields()).toMatchObject({
    endAt: null,
    command: null,
    score: null,
    location: null,
  });
});

import fc from "fast-check";
import { getDay, getInstant, getLocalDate, getLocalTime } from "@/features/time/calendar";
import { HOUR_MS } from "@/features/time/timeUnits";
import { instantArbitrary, PROPERTY_OPTIONS, timeZoneArbitrary } from "../../fakes/arbitraries";
import { parseUtc } from "../../fakes/recordBuilders";

test("a date picked at 00:15 in UTC+1 is that local date", () => {
  expect(getLocalDate(parseUtc("2026-08-26T23:15"), "Europe/London")).toBe("2026-08-27");
});

test.each([
  ["2026-03-29", "Europe/Berlin", 23],
  ["2026-10-25", "Europe/Berlin", 25],
  ["2026-09-06", "America/Santiago", 23],
  ["2026-04-05", "Australia/Lord_Howe", 24.5],
])("%s in %s lasts %d hours", (date, timeZone, expectedHours) => {
  const { startAt, endAt } = getDay(date, timeZone);
  expect((endAt - startAt) / HOUR_MS).toBe(expectedHours);
});

test("a skipped wall-clock time moves forward by the transition", () => {
  expect(getLocalTime(getInstant("2026-03-29", "02:30", "Europe/Berlin"), "Europe/Berlin")).toBe("03:30");
});

test("a repeated wall-clock time resolves to its first occurrence", () => {
  expect(getInstant("2026-10-25", "02:30", "Europe/Berlin")).toBe(parseUtc("2026-10-25T00:30"));
});

test("the local date and time agree with Intl in every zone", () => {
  const property = fc.property(instantArbitrary, timeZoneArbitrary, (at, timeZone) => {
    const expectedText = new Date(at).toLocaleString("sv-SE", { timeZone }).slice(0, 16);
    expect(`${getLocalDate(at, timeZone)} ${getLocalTime(at, timeZone)}`).toBe(expectedText);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("every instant lies within the day of its local date", () => {
  const property = fc.property(instantArbitrary, timeZoneArbitrary, (at, timeZone) => {
    const { startAt, endAt } = getDay(getLocalDate(at, timeZone), timeZone);
    expect(startAt <= at && at < endAt).toBe(true);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

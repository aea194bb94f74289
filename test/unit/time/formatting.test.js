import { createFormatter } from "@/features/time/createFormatter";
import { formatDuration, formatShortDuration, formatStopwatch } from "@/features/time/formatDuration";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/features/time/timeUnits";
import { parseUtc } from "../../fakes/recordBuilders";
import { formatter, LOCALE_SETTINGS } from "../../fakes/testFormatter";

const createLocaleFormatter = (settings) =>
  createFormatter({ ...LOCALE_SETTINGS, todayDate: "2027-01-08", ...settings });

test.each([
  [-40 * SECOND_MS, "0 min"],
  [59 * SECOND_MS, "0 min"],
  [66 * MINUTE_MS, "1h 6m"],
  [7 * HOUR_MS, "7h"],
  [30 * HOUR_MS, "1d 6h"],
])("formatDuration(%i) is %s", (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [20 * SECOND_MS, "20 s"],
  [65 * SECOND_MS, "1m 5s"],
])("formatShortDuration(%i) is %s", (durationMs, expected) => {
  expect(formatShortDuration(durationMs)).toBe(expected);
});

test.each([
  [7 * SECOND_MS, "0:07"],
  [26 * HOUR_MS + 3 * SECOND_MS, "26:00:03"],
])("formatStopwatch(%i) is %s", (durationMs, expected) => {
  expect(formatStopwatch(durationMs)).toBe(expected);
});

test.each([
  ["2027-01-07T23:50", "Yesterday, 23:50"],
  ["2027-01-12T15:30", "Tue 12 Jan, 15:30"],
  ["2027-12-15T09:00", "15 Dec 2027, 09:00"],
])("on 8 January 2027, %s reads %s", (dateTime, expected) => {
  expect(formatter.formatDateTime(parseUtc(dateTime))).toBe(expected);
});

test("a month-first locale with a 12-hour clock is followed", () => {
  const { formatDateTime } = createLocaleFormatter({ is24HourClock: false, isMonthFirst: true });
  expect(formatDateTime(parseUtc("2027-01-12T00:05"))).toBe("Tue, Jan 12, 12:05 AM");
});

test("a number uses the locale's decimal separator", () => {
  expect(createLocaleFormatter({ decimalSeparator: "," }).formatNumber(4.54)).toBe("4,5");
});

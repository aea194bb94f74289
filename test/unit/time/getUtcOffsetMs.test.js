import { getUtcOffsetMs } from "@/features/time/getUtcOffsetMs";
import { HOUR_MS } from "@/features/time/timeUnits";

const JANUARY_AT = Date.UTC(2026, 0, 15);
const JULY_AT = Date.UTC(2026, 6, 15);

function removeSystemZone(missingZone) {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locale, options) => {
    if (options.timeZone === missingZone) throw new RangeError(`Invalid time zone: ${missingZone}`);
    return new DateTimeFormat(locale, options);
  });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ["America/Ciudad_Juarez", [-7, -6]],
  ["America/Coyhaique", [-3, -3]],
  ["America/Nuuk", [-2, -1]],
  ["America/Punta_Arenas", [-3, -3]],
  ["Asia/Atyrau", [5, 5]],
  ["Asia/Famagusta", [2, 3]],
  ["Asia/Qostanay", [5, 5]],
  ["Asia/Yangon", [6.5, 6.5]],
  ["Europe/Kyiv", [2, 3]],
  ["Europe/Saratov", [4, 4]],
  ["Pacific/Kanton", [13, 13]],
])("%s has its offsets on a system that lacks the name", (timeZone, expectedOffsetHours) => {
  removeSystemZone(timeZone);
  expect([JANUARY_AT, JULY_AT].map((at) => getUtcOffsetMs(at, timeZone) / HOUR_MS)).toEqual(
    expectedOffsetHours,
  );
});

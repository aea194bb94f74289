import { range } from "d3-array";
import { getTodayHint } from "@/features/insights/getTodayHint";
import { predictNextPee } from "@/features/insights/predictNextPee";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/features/time/timeUnits";
import { scoreForecast } from "../../../bench/backtest/scoreForecast";
import { generateRoutine } from "../../../dev/seed/generateRoutine";
import { buildEntry, DOG_ID, parseUtc } from "../../fakes/recordBuilders";

const TODAY = parseUtc("2027-01-08T00:00");
const getHourAt = (hour) => TODAY + hour * HOUR_MS;
const WAKING_PATTERN = { triggerType: "sleep", outcomeType: "pee", windowMin: 15 };

/** Ten days with pees at the hours that getHours(dayIndex) returns. */
function buildHistory(getHours = () => [7, 9, 14, 22]) {
  return range(10).flatMap((dayIndex) =>
    getHours(dayIndex).map((hour) => buildEntry("pee", getHourAt(hour) - (10 - dayIndex) * DAY_MS)),
  );
}

const predict = (entries, now) => predictNextPee({ entries, now, timeZone: "UTC" });
const getHint = (entries, now) => getTodayHint({ entries, patterns: [WAKING_PATTERN], now, timeZone: "UTC" });

test("a morning pee is followed by the morning's usual gap", () => {
  expect(predict([...buildHistory(), buildEntry("pee", getHourAt(7))], getHourAt(7)).expectedAt).toBe(
    getHourAt(9),
  );
});

test("the last pee of the evening is followed by the night's usual gap", () => {
  expect(predict(buildHistory(), TODAY).expectedAt).toBe(getHourAt(7));
});

test.each([
  ["pee", 9],
  [null, 9],
  ["poop", 7],
])(
  "after an accident of kind %s at 07:00, the next pee is expected at hour %i",
  (accidentKind, expectedHour) => {
    const entries = [...buildHistory(), buildEntry("accident", getHourAt(7), { accidentKind })];
    expect(predict(entries, getHourAt(7)).expectedAt).toBe(getHourAt(expectedHour));
  },
);

test("entries after now do not change the prediction", () => {
  expect(predict([...buildHistory(), buildEntry("pee", getHourAt(3))], TODAY)).toEqual(
    predict(buildHistory(), TODAY),
  );
});

test("four gaps give no prediction", () => {
  expect(predict(buildHistory().slice(-5), TODAY)).toBeNull();
});

test("a last pee over 12 hours ago gives no prediction", () => {
  expect(predict(buildHistory(), getHourAt(11))).toBeNull();
});

test("on a generated year, the forecast's error is under 0.8 of the rolling median's", () => {
  const { entries } = generateRoutine({
    dogId: DOG_ID,
    authorIds: ["a"],
    now: TODAY,
    timeZone: "UTC",
    dayCount: 365,
  });
  const { forecastErrorMin, rollingMedianErrorMin } = scoreForecast(entries);
  expect(forecastErrorMin / rollingMedianErrorMin).toBeLessThan(0.8);
});

describe("the hint on Today", () => {
  test("is the learned window", () => {
    expect(getHint(buildHistory(), TODAY)).toMatchObject({
      window: { startAt: getHourAt(7), isNight: true },
    });
  });

  test("is hidden when the window is wider than 2 hours", () => {
    expect(
      getHint(
        buildHistory((dayIndex) => [dayIndex % 2 === 0 ? 4 : 9, 14, 22]),
        TODAY,
      ),
    ).toBeNull();
  });

  test("is the pattern just after its trigger", () => {
    const entries = [buildEntry("sleep", getHourAt(6), { endAt: getHourAt(7) })];
    expect(getHint(entries, getHourAt(7) + 5 * MINUTE_MS)).toEqual({ pattern: WAKING_PATTERN });
  });

  test("drops the pattern once its outcome is logged", () => {
    const entries = [
      buildEntry("sleep", getHourAt(6), { endAt: getHourAt(7) }),
      buildEntry("pee", getHourAt(7) + MINUTE_MS),
    ];
    expect(getHint(entries, getHourAt(7) + 5 * MINUTE_MS)).toBeNull();
  });
});

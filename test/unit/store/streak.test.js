import { range } from "d3-array";
import { getDay } from "@/features/time/calendar";
import { DAY_MS } from "@/features/time/timeUnits";
import { selectAccidentFreeDayCount } from "@/store/selectors/pottySelectors";
import { NOW } from "../../fakes/createTestClient";
import { buildEntry, DOG_ID } from "../../fakes/recordBuilders";
import { launchSyncedClient } from "./support";

test.each([
  ["an accident on Monday and nothing logged until Friday", { accident: [4], pee: [0] }, 0],
  ["logged days since an accident", { accident: [3], pee: [3, 2, 1, 0] }, 2],
  ["an accident today", { accident: [0], pee: [2, 1] }, 0],
  ["an unlogged day in between", { pee: [5, 4, 2, 1] }, 2],
  ["logged days across three months", { pee: range(70) }, 69],
])("the accident-free streak after %s", async (description, daysAgoByType, expectedDayCount) => {
  const entries = Object.entries(daysAgoByType).flatMap(([type, daysAgo]) =>
    daysAgo.map((dayCount) => buildEntry(type, NOW - dayCount * DAY_MS)),
  );
  const { client } = await launchSyncedClient({ records: { entries } });
  expect(
    client.select(selectAccidentFreeDayCount, DOG_ID, {
      today: getDay("2027-01-08", "UTC"),
      timeZone: "UTC",
    }),
  ).toBe(expectedDayCount);
});

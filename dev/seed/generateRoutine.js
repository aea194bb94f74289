import { sort } from "d3-array";
import { randomLcg } from "d3-random";
import { createEntryFields, getDefaultLocation } from "@/features/entries/createEntryFields";
import { isTimerType } from "@/features/entries/entryTypes";
import { getDaysEndingOn, getLocalDate } from "@/features/time/calendar";
import { MINUTE_MS } from "@/features/time/timeUnits";
import { planPuppyDay } from "./planPuppyDay";

const DAYS_TO_MATURITY = 42;

/** A UUID-shaped id, so that stored sizes match real ones. */
function formatId(index) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`;
}

function createTimerStop({ id, dogId, authorId, type, startAt, endAt }) {
  return {
    id: `${id}_${authorId}`,
    dogId,
    authorId,
    entryId: id,
    type,
    timerStartAt: startAt,
    stoppedAt: endAt,
    updatedAt: endAt,
    deleted: false,
  };
}

/**
 * Generates { entries, timerStops } for the dayCount days up to `now`. The same arguments give the same
 * records. Days whose index is in unloggedDayIndexes get no entries.
 */
export function generateRoutine({
  dogId,
  authorIds,
  now,
  timeZone,
  dayCount,
  seed = 0.42,
  unloggedDayIndexes = [],
}) {
  const random = randomLcg(seed);
  const days = getDaysEndingOn(getLocalDate(now, timeZone), dayCount, timeZone);
  const wakeMinutes = Array.from({ length: dayCount + 1 }, () => 380 + random() * 35);

  const plannedEntries = days.flatMap((day, dayIndex) => {
    const maturity = Math.min(1, dayIndex / DAYS_TO_MATURITY);
    const events = planPuppyDay({
      random,
      maturity,
      wakeMin: wakeMinutes[dayIndex],
      nextWakeMin: wakeMinutes[dayIndex + 1],
    });
    const isLogged = ({ startMin, lengthMin = 0 }) =>
      !unloggedDayIndexes.includes(dayIndex) &&
      !(startMin + lengthMin >= 24 * 60 && unloggedDayIndexes.includes(dayIndex + 1));
    return events.filter(isLogged).map(({ startMin, lengthMin, ...fields }) => {
      const startAt = Math.round(day.startAt + startMin * MINUTE_MS);
      const endAt = lengthMin ? Math.round(startAt + lengthMin * MINUTE_MS) : Infinity;
      const authorId = authorIds[Math.floor(random() * authorIds.length)];
      return { ...fields, startAt, endAt: endAt <= now ? endAt : null, authorId };
    });
  });

  const entries = sort(
    plannedEntries.filter((entry) => entry.startAt <= now),
    (entry) => entry.startAt,
  ).map((fields, index) => ({
    ...createEntryFields({ location: getDefaultLocation(fields.type, "outside"), ...fields }),
    id: formatId(index),
    dogId,
    updatedAt: fields.endAt ?? fields.startAt,
    deleted: false,
  }));
  return {
    entries,
    timerStops: entries.filter((entry) => isTimerType(entry.type) && entry.endAt).map(createTimerStop),
  };
}

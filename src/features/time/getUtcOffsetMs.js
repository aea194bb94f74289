import { DAY_MS, MINUTE_MS } from "./timeUnits";

const zoneCaches = new Map();

// Only numeric fields are requested, because Hermes supports them without an Intl polyfill.
function getZoneCache(timeZone) {
  if (!zoneCaches.has(timeZone)) {
    const dateTimeFormat = new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    });
    zoneCaches.set(timeZone, { dateTimeFormat, offsetsByDayIndex: new Map() });
  }
  return zoneCaches.get(timeZone);
}

function readOffsetMs({ dateTimeFormat }, at) {
  const minuteStartAt = Math.floor(at / MINUTE_MS) * MINUTE_MS;
  const [month, day, year, hour, minute] = dateTimeFormat.format(minuteStartAt).match(/\d+/g).map(Number);
  // With hour12: false, some engines print midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - minuteStartAt;
}

function getUtcMidnightOffsetMs(zoneCache, dayIndex) {
  if (!zoneCache.offsetsByDayIndex.has(dayIndex)) {
    zoneCache.offsetsByDayIndex.set(dayIndex, readOffsetMs(zoneCache, dayIndex * DAY_MS));
  }
  return zoneCache.offsetsByDayIndex.get(dayIndex);
}

/**
 * Returns the offset of timeZone from UTC at the instant `at`. Intl is slow on Hermes, so it is called
 * once per UTC day, and per instant only on a day with a daylight-saving transition.
 */
export function getUtcOffsetMs(at, timeZone) {
  const zoneCache = getZoneCache(timeZone);
  const dayIndex = Math.floor(at / DAY_MS);
  const dayStartOffsetMs = getUtcMidnightOffsetMs(zoneCache, dayIndex);
  const dayEndOffsetMs = getUtcMidnightOffsetMs(zoneCache, dayIndex + 1);
  return dayStartOffsetMs === dayEndOffsetMs ? dayStartOffsetMs : readOffsetMs(zoneCache, at);
}

import { DAY_MS, MINUTE_MS } from "./timeUnits";

// A medication's zone comes from another phone, and Hermes throws on a name that this phone's system lacks.
// Each name added to the tz database since Android 7 maps to an older zone with the same current rules.
const OLDER_ZONE_NAMES = {
  "America/Ciudad_Juarez": "America/Denver",
  "America/Coyhaique": "Etc/GMT+3",
  "America/Nuuk": "America/Godthab",
  "America/Punta_Arenas": "Etc/GMT+3",
  "Asia/Atyrau": "Asia/Aqtau",
  "Asia/Famagusta": "Asia/Nicosia",
  "Asia/Qostanay": "Asia/Aqtobe",
  "Asia/Yangon": "Asia/Rangoon",
  "Europe/Kyiv": "Europe/Kiev",
  "Europe/Saratov": "Europe/Samara",
  "Pacific/Kanton": "Pacific/Enderbury",
};

const zoneCaches = new Map();

// Only numeric fields are requested, because Hermes supports them without an Intl polyfill.
function getZoneCache(timeZone) {
  if (!zoneCaches.has(timeZone)) {
    const dateTimeFormat = new Intl.DateTimeFormat("en-US", {
      timeZone: OLDER_ZONE_NAMES[timeZone] ?? timeZone,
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

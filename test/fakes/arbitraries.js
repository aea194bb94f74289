import fc from "fast-check";
import { DAY_MS } from "@/features/time/timeUnits";

export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 400 };

// Zones with half-hour offsets, a half-hour transition, and a transition at midnight.
export const timeZoneArbitrary = fc.constantFrom(
  "UTC",
  "Europe/Berlin",
  "America/New_York",
  "America/Santiago",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
);

/** Instants within two days of those zones' transitions in 2026. */
export const instantArbitrary = fc
  .tuple(
    fc.constantFrom(
      "2026-03-08",
      "2026-03-29",
      "2026-04-05",
      "2026-09-06",
      "2026-10-04",
      "2026-10-25",
      "2026-11-01",
    ),
    fc.noBias(fc.integer({ min: -2 * DAY_MS, max: 2 * DAY_MS })),
  )
  .map(([date, offsetMs]) => Date.parse(date) + offsetMs);

import { MINUTE_MS } from "@/features/time/timeUnits";

export const LOCATION_LABELS = { outside: "Outside", inside: "Inside" };
export const ACCIDENT_KIND_LABELS = { pee: "Pee", poop: "Poop", both: "Both" };
export const SCORE_LABELS = { 1: "Not yet", 2: "Shaky", 3: "Okay", 4: "Good", 5: "Great" };
export const DEFAULT_COMMANDS = ["Sit", "Down", "Place", "Heel", "Stay", "Come"];
export const DEFAULT_AREA_NAMES = ["Playpen", "Kitchen", "Garden"];

/** The one-tap corrections for an entry that was made late. */
export const TIME_SHIFTS = [5, 15, 30].map((minutes) => ({
  label: `−${minutes} min`,
  shiftMs: minutes * MINUTE_MS,
}));

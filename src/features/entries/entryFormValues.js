import { parseDecimal } from "@/features/forms/numberSchemas";
import { MINUTE_MS, SECOND_MS } from "@/features/time/timeUnits";
import { normalizeName } from "@/utils/text";
import { getDefaultLocation } from "./createEntryFields";
import { isTimerType } from "./entryTypes";

/** The types whose length is typed as a number. Other timers have an end time instead. */
export const DURATION_UNITS = {
  training: { unitMs: MINUTE_MS, symbol: "min", label: "Minutes", presets: [2, 5, 10] },
  foodWait: { unitMs: SECOND_MS, symbol: "s", label: "Seconds", presets: [10, 20, 30, 60] },
};

function getDurationText(entry) {
  const unit = DURATION_UNITS[entry?.type];
  if (!unit || entry.endAt === null) return "";
  return String(Math.max(1, Math.round((entry.endAt - entry.startAt) / unit.unitMs)));
}

/** The form's initial values for `entry`, or for a new entry of `type` when entry is null. */
export function createEntryFormValues({ entry, type, defaultPottyLocation, now }) {
  return {
    type: entry?.type ?? type,
    startAt: entry?.startAt ?? now,
    // Until the user sets the start of a new entry, choosing a length moves it so that the entry ends now.
    isStartAutomatic: !entry,
    endAt: entry?.endAt ?? null,
    durationText: getDurationText(entry),
    location: entry?.location ?? defaultPottyLocation,
    accidentKind: entry?.accidentKind ?? null,
    areaName: entry?.areaName ?? "",
    command: entry?.command ?? "",
    score: entry?.score ?? null,
    note: entry?.note ?? "",
  };
}

/** The end that the form describes: an instant, null for none, or NaN for a length that is not a number. */
export function getFormEndAt(values, entry) {
  const unit = DURATION_UNITS[values.type];
  if (!unit) return isTimerType(values.type) ? values.endAt : null;
  // The field shows a rounded length, so an untouched one keeps the stored length.
  if (entry?.type === values.type && entry.endAt !== null && values.durationText === getDurationText(entry)) {
    return values.startAt + entry.endAt - entry.startAt;
  }
  const unitCount = parseDecimal(values.durationText);
  return unitCount === null ? null : values.startAt + Math.round(unitCount * unit.unitMs);
}

function getTimeFields(values, entry) {
  const { type, startAt } = values;
  const endAt = getFormEndAt(values, entry);
  // Unchanged times are left out, so that a stop made on another phone still applies.
  if (entry?.type === type && entry.startAt === startAt && entry.endAt === endAt) return {};
  return { startAt, endAt, isEndAtManual: isTimerType(type) && endAt !== null };
}

/** The fields to save for validated form values. Fields that do not fit the type are null. */
export function getEntryFields(values, entry) {
  const { type, note } = values;
  return {
    type,
    ...getTimeFields(values, entry),
    location: getDefaultLocation(type, values.location),
    accidentKind: type === "accident" ? values.accidentKind : null,
    areaName: type === "area" && values.areaName ? normalizeName(values.areaName) : null,
    command: type === "training" && values.command ? normalizeName(values.command) : null,
    score: type === "training" ? values.score : null,
    note,
  };
}

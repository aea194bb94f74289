import { array, mixed, number, object, string } from "yup";
import { createRuleTest } from "@/features/forms/createRuleTest";
import { createIntegerSchema } from "@/features/forms/numberSchemas";
import { createRequiredTextSchema } from "@/features/forms/textSchemas";
import { getLocalDate } from "@/features/time/calendar";
import { INTERVAL_KINDS, isIntervalSchedule } from "./scheduleVersions";

export const MAX_TIME_COUNT = 12;

export function createIntervalCountSchema(scheduleKind) {
  return createIntegerSchema(1, INTERVAL_KINDS[scheduleKind].maxCount);
}

function getTimesError(values) {
  if (isIntervalSchedule(values)) return null;
  if (values.times.length === 0) return "Add at least one time.";
  return new Set(values.times).size < values.times.length ? "The same time is listed twice." : null;
}

function getNextDoseError(values, { getNow }) {
  if (!isIntervalSchedule(values)) return null;
  return values.nextDoseAt > getNow() ? null : "Pick a time that’s still ahead.";
}

function getEndError(values, { medication, timeZone }) {
  if (!values.endOn) return null;
  const nextDoseDate = values.nextDoseAt && getLocalDate(values.nextDoseAt, timeZone);
  const possibleStarts = isIntervalSchedule(values)
    ? [medication?.startOn, nextDoseDate].filter(Boolean)
    : [values.startOn];
  return possibleStarts.length > 0 && possibleStarts.every((startOn) => values.endOn < startOn)
    ? "The end can’t be before the start."
    : null;
}

/** Context: { medication (null when new), timeZone, getNow }. */
export const medicationFormSchema = object({
  name: createRequiredTextSchema(80, "Enter the medication’s name."),
  dose: createRequiredTextSchema(80, "Enter the dose as it is on the label."),
  times: array().test(createRuleTest(getTimesError)),
  intervalCount: mixed().when("scheduleKind", ([kind], schema) =>
    kind in INTERVAL_KINDS ? createIntervalCountSchema(kind) : schema,
  ),
  nextDoseAt: number().nullable().test(createRuleTest(getNextDoseError)),
  endOn: string().nullable().test(createRuleTest(getEndError)),
});

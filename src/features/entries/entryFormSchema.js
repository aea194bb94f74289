import { number, object, string } from "yup";
import { createRuleTest } from "@/features/forms/createRuleTest";
import { createOptionalTextSchema } from "@/features/forms/textSchemas";
import { DURATION_UNITS, getFormEndAt } from "./entryFormValues";
import { getEndError, getStartError } from "./entryTimeRules";
import { isRunningTimer, isTimerType } from "./entryTypes";

function getFormStartError({ startAt }, { entry, getNow }) {
  return startAt === entry?.startAt ? null : getStartError({ startAt, now: getNow() });
}

/** A timer without an end keeps running, which only the newest timer of its type may do. */
function getMissingEndError({ type, startAt }, { entry, getTimerStatus }) {
  if (!isTimerType(type)) return null;
  const { isRunning, previousEndAt } = getTimerStatus(type);
  if (entry && !(entry.type === type && isRunningTimer(entry))) return "Say how long it lasted.";
  if (!entry && isRunning) return "This timer is already running, so say how long this one lasted.";
  if (startAt !== entry?.startAt && startAt < previousEndAt) {
    return "Another one ended after this start. Start later, or say how long this one lasted.";
  }
  return null;
}

function getFormEndError(values, context) {
  const { entry, getNow } = context;
  const endAt = getFormEndAt(values, entry);
  if (endAt === null) return getMissingEndError(values, context);
  if (Number.isNaN(endAt)) return "Enter a number, such as 5.";
  // An end that another phone's fast clock wrote stays valid while it is unchanged.
  return getEndError({ startAt: values.startAt, endAt, now: Math.max(getNow(), entry?.endAt ?? 0) });
}

const hasDurationField = (values) => values.type in DURATION_UNITS;

const nameSchema = createOptionalTextSchema(40);
export const noteSchema = createOptionalTextSchema(500);

/** Context: { entry (null when new), getNow, getTimerStatus(type) => { isRunning, previousEndAt } }. */
export const entryFormSchema = object({
  startAt: number().test(createRuleTest(getFormStartError)),
  endAt: number()
    .nullable()
    .test(
      createRuleTest((values, context) =>
        hasDurationField(values) ? null : getFormEndError(values, context),
      ),
    ),
  durationText: string().test(
    createRuleTest((values, context) => (hasDurationField(values) ? getFormEndError(values, context) : null)),
  ),
  areaName: string().when("type", { is: "area", then: () => nameSchema }),
  command: string().when("type", { is: "training", then: () => nameSchema }),
  note: noteSchema,
});

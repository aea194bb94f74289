import { mixed, number, object } from "yup";
import { noteSchema } from "@/features/entries/entryFormSchema";
import { createIntegerSchema } from "@/features/forms/numberSchemas";
import { createRequiredTextSchema } from "@/features/forms/textSchemas";

/** A stopwatch that ran longer than this was probably left on, so the user confirms the length. */
export const MAX_UNCONFIRMED_MINUTES = 60;

export const practiceStartSchema = object({ command: createRequiredTextSchema(40, "Pick a command.") });

/** Context: { stopwatchMinutes }. */
export const practiceFinishSchema = object({
  score: number().required("Pick a score."),
  note: noteSchema,
  minutes: mixed().when("$stopwatchMinutes", ([stopwatchMinutes], schema) =>
    stopwatchMinutes > MAX_UNCONFIRMED_MINUTES ? createIntegerSchema(1, stopwatchMinutes) : schema.strip(),
  ),
});

import { useEffect, useEffectEvent } from "react";
import { useWatch } from "react-hook-form";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { PickerField } from "@/components/forms/PickerField";
import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { describeTimeZone } from "@/features/medications/describeMedication";
import { findLastGivenMark } from "@/features/medications/doseMarks";
import { createIntervalCountSchema } from "@/features/medications/medicationFormSchema";
import { getDefaultNextDoseAt } from "@/features/medications/medicationFormValues";
import { INTERVAL_KINDS } from "@/features/medications/scheduleVersions";
import { useCalendar } from "@/hooks/useClock";
import { createOptions } from "@/utils/createOptions";
import { TimesField } from "./TimesField";

const KIND_OPTIONS = createOptions({
  timesOfDay: "Times of day",
  everyHours: "Every few hours",
  everyDays: "Every few days",
  everyMonths: "Monthly",
});

export function ScheduleFields({ form, context }) {
  const { control } = form;
  const { medication, markMonths } = context;
  const { today, timeZone, formatter } = useCalendar();
  const [scheduleKind, intervalText] = useWatch({ control, name: ["scheduleKind", "intervalCount"] });
  const intervalKind = INTERVAL_KINDS[scheduleKind];
  const lastMark = medication && findLastGivenMark(markMonths, medication.id);

  // The next dose follows the interval until the user picks its time.
  const fillNextDose = useEffectEvent(() => {
    if (!intervalKind || form.getFieldState("nextDoseAt").isTouched) return;
    const countSchema = createIntervalCountSchema(scheduleKind);
    if (!countSchema.isValidSync(intervalText)) return;
    const nextDoseAt = getDefaultNextDoseAt({
      ...context,
      scheduleKind,
      intervalCount: countSchema.cast(intervalText),
    });
    form.setValue("nextDoseAt", nextDoseAt, { shouldValidate: true });
  });
  useEffect(() => {
    fillNextDose();
  }, [scheduleKind, intervalText]);

  return (
    <Card>
      <ChoiceField control={control} name="scheduleKind" label="Schedule" options={KIND_OPTIONS} />
      {intervalKind && (
        <>
          <TextField
            control={control}
            name="intervalCount"
            label="Every"
            inputMode="numeric"
            unit={intervalText === "1" ? intervalKind.unit : `${intervalKind.unit}s`}
          />
          <PickerField
            control={control}
            name="nextDoseAt"
            label="Next dose"
            mode="datetime"
            minDate={today.date}
            hint={lastMark && `Last given ${formatter.formatTimePhrase(lastMark.at)}.`}
          />
        </>
      )}
      {!intervalKind && (
        <>
          <TimesField control={control} hint={medication && describeTimeZone(medication, timeZone)} />
          <PickerField control={control} name="startOn" label="Start date" mode="date" />
        </>
      )}
      <PickerField
        control={control}
        name="endOn"
        label="End date"
        mode="date"
        placeholder="No end"
        isOptional
      />
    </Card>
  );
}

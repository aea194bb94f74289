import { useState } from "react";
import { useController } from "react-hook-form";
import { FieldFrame } from "@/components/forms/FieldFrame";
import { PickerInput } from "@/components/forms/PickerField";
import { PresetField } from "@/components/forms/PresetField";
import { Card } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/Chip";
import { DURATION_UNITS } from "@/features/entries/entryFormValues";
import { TIME_SHIFTS } from "@/features/entries/entryOptions";
import { MAX_BACKDATE_DAYS, resolvePickedTime } from "@/features/entries/entryTimeRules";
import { isRunningTimer, isTimerType } from "@/features/entries/entryTypes";
import { parseDecimal } from "@/features/forms/numberSchemas";
import { addCalendarDays } from "@/features/time/calendar";
import { formatDuration } from "@/features/time/formatDuration";
import { DAY_MS, MINUTE_MS } from "@/features/time/timeUnits";
import { useCalendar } from "@/hooks/useClock";
import { useServices } from "@/hooks/useServices";

const START_OPTIONS = [
  { value: 0, label: "Now" },
  ...TIME_SHIFTS.map(({ label, shiftMs }) => ({ value: shiftMs, label })),
];
const LENGTH_OPTIONS = [10, 20, 30, 60].map((minutes) => ({
  value: minutes * MINUTE_MS,
  label: formatDuration(minutes * MINUTE_MS),
}));

export function EntryTimeFields({ form, type, entry }) {
  const { control } = form;
  const { getNow } = useServices();
  const { today, timeZone } = useCalendar();
  const start = useController({ control, name: "startAt" });
  const end = useController({ control, name: "endAt" });
  const [selectedShiftMs, setSelectedShiftMs] = useState(form.getValues("isStartAutomatic") ? 0 : null);
  const durationUnit = DURATION_UNITS[type];
  const lengthMs = end.field.value && end.field.value - start.field.value;
  const resolvePick = (pickedAt, previousAt) =>
    resolvePickedTime({ pickedAt, previousAt, now: getNow(), timeZone });

  function setTimes(times) {
    for (const [name, value] of Object.entries(times)) form.setValue(name, value, { shouldDirty: true });
    // A missing end is reported on Save, not while the start is still being chosen.
    const isEndChecked =
      form.formState.isSubmitted || form.getValues("endAt") || form.getValues("durationText");
    form.trigger(isEndChecked ? ["startAt", "endAt", "durationText"] : "startAt");
  }

  function changeStart(startAt, shiftMs = null) {
    setSelectedShiftMs(shiftMs);
    const keepsLength = !entry && LENGTH_OPTIONS.some((option) => option.value === lengthMs);
    setTimes({ startAt, isStartAutomatic: false, ...(keepsLength && { endAt: startAt + lengthMs }) });
  }

  function changeLength(durationMs) {
    const isStartAutomatic = form.getValues("isStartAutomatic");
    const startAt = isStartAutomatic ? getNow() - durationMs : start.field.value;
    if (isStartAutomatic) setSelectedShiftMs(durationMs);
    if (durationUnit) form.setValue("startAt", startAt, { shouldValidate: true });
    else setTimes({ startAt, endAt: startAt + durationMs });
  }

  function changeTypedLength(text) {
    const durationMs = Math.round(parseDecimal(text) * durationUnit.unitMs);
    changeLength(durationMs <= DAY_MS ? durationMs : 0);
  }

  return (
    <Card>
      <FieldFrame label="When" errorMessage={start.fieldState.error?.message}>
        <PickerInput
          label="When"
          mode="datetime"
          value={start.field.value}
          minDate={addCalendarDays(today.date, -MAX_BACKDATE_DAYS)}
          maxDate={today.date}
          isInvalid={start.fieldState.invalid}
          onChange={(pickedAt) => changeStart(resolvePick(pickedAt, start.field.value))}
        />
      </FieldFrame>
      {!entry && (
        <ChipGroup
          options={START_OPTIONS}
          value={selectedShiftMs}
          onChange={(shiftMs) => changeStart(getNow() - shiftMs, shiftMs)}
        />
      )}
      {durationUnit && (
        <PresetField
          key={type}
          control={control}
          name="durationText"
          label="How long"
          presets={durationUnit.presets.map((count) => ({
            value: String(count),
            label: `${count} ${durationUnit.symbol}`,
          }))}
          isOptional
          placeholder={durationUnit.label}
          inputMode="decimal"
          unit={durationUnit.symbol}
          onChange={changeTypedLength}
        />
      )}
      {isTimerType(type) && !durationUnit && (
        <>
          <FieldFrame label="How long">
            <ChipGroup options={LENGTH_OPTIONS} value={lengthMs} onChange={changeLength} />
          </FieldFrame>
          <FieldFrame
            label="Ended"
            hint={lengthMs > 0 ? `Lasted ${formatDuration(lengthMs)}` : null}
            errorMessage={end.fieldState.error?.message}
          >
            <PickerInput
              label="Ended"
              mode="datetime"
              placeholder="Still going"
              value={end.field.value}
              maxDate={today.date}
              isOptional={!entry || isRunningTimer(entry)}
              isInvalid={end.fieldState.invalid}
              onChange={(pickedAt) =>
                setTimes({ endAt: pickedAt && resolvePick(pickedAt, end.field.value ?? getNow()) })
              }
            />
          </FieldFrame>
        </>
      )}
    </Card>
  );
}

import { useWatch } from "react-hook-form";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { PickerField } from "@/components/forms/PickerField";
import { PresetField } from "@/components/forms/PresetField";
import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { parseDecimal } from "@/features/forms/numberSchemas";
import {
  APPOINTMENT_STATUS_LABELS,
  appointmentSchema,
  describeReminderOffset,
} from "@/features/health/appointments";
import { MINUTE_MS } from "@/features/time/timeUnits";
import { useFormatter, useNow } from "@/hooks/useClock";
import { createOptions } from "@/utils/createOptions";
import { HealthRecordScreen } from "./HealthRecordScreen";

const REMINDER_PRESETS = [0, 30, 60, 120, 1440].map((minutes) => ({
  value: String(minutes),
  label: describeReminderOffset(minutes),
}));

function ReminderField({ control }) {
  const now = useNow();
  const [at, offsetText] = useWatch({ control, name: ["at", "remindMinBefore"] });
  const isReminderPast = at > now && at - parseDecimal(offsetText) * MINUTE_MS <= now;
  return (
    <PresetField
      control={control}
      name="remindMinBefore"
      label="Reminder"
      hint={isReminderPast ? "That time has already passed, so no reminder will arrive." : null}
      presets={REMINDER_PRESETS}
      placeholder="Minutes before"
      inputMode="numeric"
      unit="min before"
    />
  );
}

/** params: { recordId }, or none for a new appointment. */
export function AppointmentScreen({ route }) {
  const formatter = useFormatter();
  return (
    <HealthRecordScreen
      collection="appointments"
      recordId={route.params?.recordId}
      schema={appointmentSchema}
      getFormValues={(appointment) => ({
        reason: appointment?.reason ?? "",
        at: appointment?.at ?? null,
        clinic: appointment?.clinic ?? "",
        remindMinBefore: String(appointment?.remindMinBefore ?? 60),
        status: appointment?.status ?? "upcoming",
      })}
      getDetailFields={({ reason, at, clinic, remindMinBefore, status }) => [
        { label: "Reason", value: reason },
        { label: "When", value: formatter.formatDateTime(at) },
        { label: "Clinic", value: clinic },
        { label: "Reminder", value: describeReminderOffset(remindMinBefore) },
        { label: "Status", value: APPOINTMENT_STATUS_LABELS[status] },
      ]}
      renderFields={(control, appointment) => (
        <>
          <Card>
            <TextField control={control} name="reason" label="Reason" placeholder="What the visit is for" />
            <PickerField
              control={control}
              name="at"
              label="When"
              mode="datetime"
              placeholder="Pick a date and time"
            />
            <TextField
              control={control}
              name="clinic"
              label="Clinic"
              placeholder="Optional"
              autoCapitalize="words"
            />
          </Card>
          <Card>
            <ReminderField control={control} />
            {appointment && (
              <ChoiceField
                control={control}
                name="status"
                label="Status"
                options={createOptions(APPOINTMENT_STATUS_LABELS)}
              />
            )}
          </Card>
        </>
      )}
    />
  );
}

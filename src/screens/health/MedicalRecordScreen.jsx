import { PickerField } from "@/components/forms/PickerField";
import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { medicalRecordSchema } from "@/features/health/medicalRecordSchema";
import { useCalendar } from "@/hooks/useClock";
import { HealthRecordScreen } from "./HealthRecordScreen";

/** params: { recordId }, or none for a new record. */
export function MedicalRecordScreen({ route }) {
  const { today, formatter } = useCalendar();
  return (
    <HealthRecordScreen
      collection="records"
      recordId={route.params?.recordId}
      schema={medicalRecordSchema}
      getFormValues={(record) => ({
        title: record?.title ?? "",
        date: record?.date ?? today.date,
        notes: record?.notes ?? "",
      })}
      getDetailFields={({ title, date, notes }) => [
        { label: "Title", value: title },
        { label: "Date", value: formatter.formatDate(date, "withYear") },
        { label: "Notes", value: notes },
      ]}
      renderFields={(control) => (
        <Card>
          <TextField control={control} name="title" label="Title" placeholder="What happened" />
          <PickerField control={control} name="date" label="Date" mode="date" maxDate={today.date} />
          <TextField
            control={control}
            name="notes"
            label="Notes"
            placeholder="What you saw, and what the vet said"
            multiline
          />
        </Card>
      )}
    />
  );
}

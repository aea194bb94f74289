import { useState } from "react";
import { useDispatch } from "react-redux";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { medicationFormSchema } from "@/features/medications/medicationFormSchema";
import { createMedicationFormValues, getMedicationFields } from "@/features/medications/medicationFormValues";
import { useCalendar } from "@/hooks/useClock";
import { useDeleteRecord } from "@/hooks/useDeleteRecord";
import { useDog } from "@/hooks/useDog";
import { useInitialSelection } from "@/hooks/useInitialSelection";
import { useMedications } from "@/hooks/useMedications";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useServices } from "@/hooks/useServices";
import { selectRecord } from "@/store/selectors/recordSelectors";
import { saveMedication } from "@/store/thunks/medicationThunks";
import { DosePreviewCard } from "./DosePreviewCard";
import { ScheduleFields } from "./ScheduleFields";

/** params: { recordId, isResuming }, or none for a new medication. */
export function MedicationFormScreen({ navigation, route }) {
  const { recordId, isResuming = false } = route.params ?? {};
  const dispatch = useDispatch();
  const dog = useDog();
  const { getNow } = useServices();
  const { today, timeZone } = useCalendar();
  const { markMonths, now } = useMedications(dog.id);
  const deleteMedication = useDeleteRecord("medications");
  const medication = useInitialSelection((state) => selectRecord(state, dog.id, "medications", recordId));
  const context = {
    medication,
    markMonths,
    now,
    getNow,
    timeZone: medication?.timeZone ?? timeZone,
    active: isResuming || (medication?.active ?? true),
  };
  const [defaultValues] = useState(() => createMedicationFormValues({ ...context, todayDate: today.date }));
  const form = useSchemaForm({ schema: medicationFormSchema, defaultValues, context });

  return (
    <FormScreen
      title={medication ? medication.name : "New medication"}
      form={form}
      saveLabel={isResuming ? "Resume" : "Save"}
      onSave={(values) =>
        dispatch(saveMedication(dog.id, { ...getMedicationFields(values, context), id: recordId }))
      }
      deleteLabel="Delete medication"
      onDelete={medication && (() => deleteMedication(medication, `${medication.name} deleted`))}
      onDeleted={() => navigation.pop(2)}
    >
      <Card>
        <TextField control={form.control} name="name" label="Name" autoCorrect={false} />
        <TextField
          control={form.control}
          name="dose"
          label="Dose"
          placeholder="As written on the label"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <ScheduleFields form={form} context={context} />
      <DosePreviewCard control={form.control} context={context} />
    </FormScreen>
  );
}

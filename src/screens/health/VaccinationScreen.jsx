import { useDispatch } from "react-redux";
import { PickerField } from "@/components/forms/PickerField";
import { TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { getSeriesKey, getSeriesName, vaccinationSchema } from "@/features/health/vaccinations";
import { useCalendar } from "@/hooks/useClock";
import { ROUTES } from "@/navigation/routeNames";
import { saveRecord } from "@/store/thunks/recordThunks";
import { HealthRecordScreen } from "./HealthRecordScreen";

/** params: { recordId }, or { previousShot } to record the shot that follows it, or none. */
export function VaccinationScreen({ navigation, route }) {
  const { recordId, previousShot } = route.params ?? {};
  const dispatch = useDispatch();
  const { today, formatter } = useCalendar();

  // A shot of the same series settles the previous one by itself. Under another name, the due date is cleared.
  function settlePreviousShot(shot) {
    if (!previousShot || getSeriesKey(previousShot) === getSeriesKey(shot)) return;
    dispatch(
      saveRecord({
        dogId: shot.dogId,
        collection: "vaccinations",
        fields: { id: previousShot.id, dueOn: null },
      }),
    );
  }

  return (
    <HealthRecordScreen
      collection="vaccinations"
      recordId={recordId}
      schema={vaccinationSchema}
      onRecordSaved={settlePreviousShot}
      getFormValues={(shot) => ({
        name: shot?.name ?? getSeriesName(previousShot?.name ?? ""),
        givenOn: shot?.givenOn ?? today.date,
        dueOn: shot?.dueOn ?? null,
        note: shot?.note ?? "",
      })}
      getDetailFields={({ name, givenOn, dueOn, note }) => [
        { label: "Vaccine", value: name },
        { label: "Date given", value: formatter.formatDate(givenOn, "withYear") },
        { label: "Next one due", value: dueOn && formatter.formatDate(dueOn, "withYear") },
        { label: "Note", value: note },
      ]}
      renderFields={(control, shot) => (
        <>
          <Card>
            <TextField
              control={control}
              name="name"
              label="Vaccine"
              placeholder="As on the vaccination card"
            />
            <PickerField
              control={control}
              name="givenOn"
              label="Date given"
              mode="date"
              maxDate={today.date}
            />
            <PickerField
              control={control}
              name="dueOn"
              label="Next one due"
              mode="date"
              placeholder="Optional"
              isOptional
            />
            <TextField
              control={control}
              name="note"
              label="Note"
              placeholder="Batch number, who gave it"
              multiline
            />
          </Card>
          {shot?.dueOn && (
            <Button
              label="Record the next shot"
              icon="needle"
              variant="tonal"
              onPress={() => navigation.replace(ROUTES.vaccination, { previousShot: shot })}
            />
          )}
        </>
      )}
    />
  );
}

import { sort } from "d3-array";
import { MedicalDisclaimer } from "@/components/health/MedicalDisclaimer";
import { RecordRow } from "@/components/health/RecordRow";
import { ReminderPermissionNotice } from "@/components/reminders/ReminderPermissionNotice";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedRowGroup } from "@/components/ui/PagedRowGroup";
import { Screen } from "@/components/ui/Screen";
import { DetailHeader } from "@/components/ui/ScreenHeader";
import {
  describeCourse,
  describeSchedule,
  getMedicationState,
} from "@/features/medications/describeMedication";
import { findNextDose } from "@/features/medications/findCurrentDoses";
import { useFormatter } from "@/hooks/useClock";
import { useDog, useIsOwner } from "@/hooks/useDog";
import { useMedications } from "@/hooks/useMedications";
import { ROUTES } from "@/navigation/routeNames";

const STATE_LABELS = { active: "Active", paused: "Paused", finished: "Finished" };

export function MedicationsScreen({ navigation }) {
  const formatter = useFormatter();
  const isOwner = useIsOwner();
  const { medications, markMonths, now } = useMedications(useDog().id);
  const sortedMedications = sort(medications, (medication) => medication.name.toLowerCase());

  function renderRow(medication) {
    const nextDose = findNextDose({ medication, markMonths, now });
    const timingText = nextDose
      ? `Next: ${formatter.formatDateTime(nextDose.dueAt)}`
      : describeCourse(medication, formatter);
    return (
      <RecordRow
        key={medication.id}
        collection="medications"
        record={medication}
        routeName={ROUTES.medication}
        title={medication.name}
        subtitle={`${medication.dose} · ${describeSchedule(medication, formatter)}`}
        detail={timingText}
        detailColor={nextDose && "text"}
      />
    );
  }

  return (
    <Screen
      header={<DetailHeader title="Medications" isAboutDog />}
      footer={
        isOwner && (
          <Button
            label="Add medication"
            icon="plus"
            onPress={() => navigation.navigate(ROUTES.medicationForm)}
          />
        )
      }
    >
      <MedicalDisclaimer />
      <ReminderPermissionNotice />
      {medications.length === 0 && (
        <EmptyState
          icon="pill"
          color="medication"
          title="No medications"
          message="With a schedule here, everyone sees what’s due and who gave it."
        />
      )}
      {Object.entries(STATE_LABELS).map(([state, label]) => (
        <PagedRowGroup
          key={state}
          label={label}
          items={sortedMedications.filter((medication) => getMedicationState(medication, now) === state)}
          renderRow={renderRow}
        />
      ))}
    </Screen>
  );
}

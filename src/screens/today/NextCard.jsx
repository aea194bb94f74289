import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useSelector } from "react-redux";
import { DoseListRow } from "@/components/medications/DoseListRow";
import { DoseSheet } from "@/components/medications/DoseSheet";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { findNextAppointment } from "@/features/health/appointments";
import { isGivenTwice } from "@/features/medications/describeMedication";
import { findCurrentDoses, isMarkableSoon, listDayDoses } from "@/features/medications/findCurrentDoses";
import { useRepeatGuard } from "@/hooks/logging/useRepeatGuard";
import { useCalendar, useFormatter } from "@/hooks/useClock";
import { useMarkDose } from "@/hooks/useMarkDose";
import { useMedications } from "@/hooks/useMedications";
import { ROUTES } from "@/navigation/routeNames";
import { selectRecords } from "@/store/selectors/recordSelectors";
import { NextPotty } from "./NextPotty";

function NextDoseRow({ row, now, onMarkGiven }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { medication, dueAt, status } = row;
  const isMissed = status === "missed";

  return (
    <>
      <DoseListRow
        row={row}
        title={medication.name}
        timeText={formatter.formatRecentTime(dueAt)}
        onPress={() => navigation.navigate(ROUTES.medication, { recordId: medication.id })}
        controls={
          status !== "given" &&
          isMarkableSoon(row, now) && (
            <Button
              label="Mark given"
              aria-label={`Mark given ${medication.name}`}
              variant="tonal"
              isSmall
              onPress={() => (isMissed ? setIsSheetOpen(true) : onMarkGiven(row))}
            />
          )
        }
      />
      {isSheetOpen && <DoseSheet row={row} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function NextCard({ dog }) {
  const navigation = useNavigation();
  const { today, formatter } = useCalendar();
  const markDose = useMarkDose();
  const medicationQuery = useMedications(dog.id);
  const { now } = medicationQuery;
  // A dose that two people marked stays in view for the day, so that both of them find out.
  const doseRows = useMemo(
    () => [
      ...listDayDoses({ ...medicationQuery, day: today }).filter(isGivenTwice),
      ...findCurrentDoses(medicationQuery),
    ],
    [medicationQuery, today],
  );
  const appointment = useSelector((state) =>
    findNextAppointment(selectRecords(state, dog.id, "appointments"), now),
  );
  // A marked row gives way to the next dose, which a double tap must not mark too.
  const markGiven = useRepeatGuard((row) => markDose(row, "given"));

  return (
    <RowGroup>
      <NextPotty dog={dog} />
      {doseRows.map((row) => (
        <NextDoseRow key={row.id} row={row} now={now} onMarkGiven={markGiven} />
      ))}
      {appointment && (
        <ListRow
          icon="stethoscope"
          iconColor="appointment"
          title={appointment.reason}
          subtitle={formatter.formatDateTime(appointment.at)}
          onPress={() => navigation.navigate(ROUTES.appointment, { recordId: appointment.id })}
        />
      )}
    </RowGroup>
  );
}

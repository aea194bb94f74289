import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { DoseRow } from "@/components/medications/DoseRow";
import { DOSE_STATUS_ICONS } from "@/components/medications/doseStatusIcons";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { DividedRows, RowGroup } from "@/components/ui/RowGroup";
import { listDayDoses } from "@/features/medications/findCurrentDoses";
import { useCalendar } from "@/hooks/useClock";
import { useMedications } from "@/hooks/useMedications";
import { ROUTES } from "@/navigation/routeNames";

export function TodayDosesCard({ dogId }) {
  const navigation = useNavigation();
  const { today, formatter } = useCalendar();
  const medicationQuery = useMedications(dogId);
  const rows = useMemo(() => listDayDoses({ ...medicationQuery, day: today }), [medicationQuery, today]);
  const openMedications = () => navigation.navigate(ROUTES.medications);

  if (rows.length === 0) {
    return (
      <RowGroup>
        <ListRow
          {...DOSE_STATUS_ICONS.due}
          title="Medications"
          subtitle={medicationQuery.medications.length > 0 ? "No doses today" : "None added yet"}
          onPress={openMedications}
        />
      </RowGroup>
    );
  }
  return (
    <Card
      title="Medications today"
      hasRows
      action={
        <Button label="See all" aria-label="See all medications" variant="text" onPress={openMedications} />
      }
    >
      <DividedRows>
        {rows.map((row) => (
          <DoseRow
            key={row.id}
            row={row}
            title={row.medication.name}
            timeText={formatter.formatRecentTime(row.dueAt)}
          />
        ))}
      </DividedRows>
    </Card>
  );
}

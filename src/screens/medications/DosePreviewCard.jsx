import { useWatch } from "react-hook-form";
import { DoseListRow } from "@/components/medications/DoseListRow";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { getUpcomingDoses } from "@/features/medications/getDoseTimeline";
import { medicationFormSchema } from "@/features/medications/medicationFormSchema";
import { getMedicationFields } from "@/features/medications/medicationFormValues";
import { appendScheduleVersion } from "@/features/medications/scheduleVersions";
import { useCalendar } from "@/hooks/useClock";

const UPCOMING_ROW_COUNT = 3;
const scheduleSchema = medicationFormSchema.omit(["name", "dose"]);

/** Today's and the next doses as they will be once the form is saved. It shows while the schedule is valid. */
export function DosePreviewCard({ control, context }) {
  const calendar = useCalendar();
  const values = useWatch({ control });
  if (!scheduleSchema.isValidSync(values, { context })) return null;

  const { medication, markMonths, now } = context;
  const fields = getMedicationFields(scheduleSchema.cast(values), context);
  const draft = {
    ...medication,
    ...fields,
    scheduleHistory: appendScheduleVersion(medication?.scheduleHistory ?? [], fields, now),
  };
  const { todayRows, upcomingRows } = getUpcomingDoses({
    medication: draft,
    markMonths,
    today: calendar.today,
    now,
  });
  const rows = [...todayRows, ...upcomingRows.slice(0, UPCOMING_ROW_COUNT)];

  return (
    <RowGroup label="Doses after saving">
      {rows.map((row) => (
        <DoseListRow key={row.id} row={row} title={calendar.formatter.formatDateTime(row.dueAt)} />
      ))}
      {rows.length === 0 && (
        <ListRow
          icon="calendar-blank-outline"
          iconColor="note"
          title="No doses ahead"
          subtitle={fields.active ? "The course has ended." : "This medication is paused."}
        />
      )}
    </RowGroup>
  );
}

import { RecordRow } from "@/components/health/RecordRow";
import { PagedRowGroup } from "@/components/ui/PagedRowGroup";
import { groupVaccinations } from "@/features/health/vaccinations";
import { countDaysBetween } from "@/features/time/calendar";
import { useCalendar } from "@/hooks/useClock";
import { ROUTES } from "@/navigation/routeNames";
import { formatCount, joinDetails } from "@/utils/text";

function getDueBadge(dayCount) {
  if (dayCount < 0) return { label: `${formatCount(-dayCount, "day")} ago`, tone: "danger" };
  return {
    label: dayCount === 0 ? "Today" : `In ${formatCount(dayCount, "day")}`,
    tone: dayCount <= 7 ? "warning" : "primary",
  };
}

export function VaccinationList({ records }) {
  const { today, formatter } = useCalendar();
  const { overdue, comingUp, later, done } = groupVaccinations(records, today.date);

  function renderRow(vaccination) {
    const { id, name, givenOn, dueOn } = vaccination;
    const isOpen = !done.includes(vaccination);
    return (
      <RecordRow
        key={id}
        collection="vaccinations"
        record={vaccination}
        routeName={ROUTES.vaccination}
        title={name}
        subtitle={joinDetails([
          `Given ${formatter.formatDate(givenOn)}`,
          isOpen && `due ${formatter.formatDate(dueOn)}`,
        ])}
        badge={isOpen && !later.includes(vaccination) && getDueBadge(countDaysBetween(today.date, dueOn))}
      />
    );
  }

  return (
    <>
      <PagedRowGroup label="Overdue" items={overdue} renderRow={renderRow} />
      <PagedRowGroup label="Coming up" items={comingUp} renderRow={renderRow} />
      <PagedRowGroup label="Later and done" items={[...later, ...done]} renderRow={renderRow} />
    </>
  );
}

import { useMemo, useState } from "react";
import { DoseRow } from "@/components/medications/DoseRow";
import { DoseSheet } from "@/components/medications/DoseSheet";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { Button } from "@/components/ui/Button";
import { MissingRecordScreen } from "@/components/ui/DetailsScreen";
import { PagedRowGroup } from "@/components/ui/PagedRowGroup";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { DetailHeader } from "@/components/ui/ScreenHeader";
import { getDoseRows } from "@/features/medications/getDoseRows";
import { getDoseTimeline } from "@/features/medications/getDoseTimeline";
import { getLocalDate } from "@/features/time/calendar";
import { useCalendar } from "@/hooks/useClock";
import { useDog } from "@/hooks/useDog";
import { useMedications } from "@/hooks/useMedications";
import { MedicationSummaryCard } from "./MedicationSummaryCard";

const HISTORY_PAGE_SIZE = 14;

function DoseTimeline({ medication, markMonths, now }) {
  const { today, timeZone, formatter } = useCalendar();
  const [historyCount, setHistoryCount] = useState(HISTORY_PAGE_SIZE);
  const { todayRows, upcomingRows, pastRows, hasEarlierRows } = useMemo(
    () => getDoseTimeline({ medication, markMonths, today, historyCount, now }),
    [historyCount, markMonths, medication, now, today],
  );
  const renderTodayRow = (row) => <DoseRow key={row.id} row={row} title={formatter.formatTime(row.dueAt)} />;
  const renderRow = (row) => (
    <DoseRow
      key={row.id}
      row={row}
      title={formatter.formatRelativeDate(getLocalDate(row.dueAt, timeZone))}
      timeText={formatter.formatTime(row.dueAt)}
    />
  );

  return (
    <>
      <PagedRowGroup label="Today" items={todayRows} renderRow={renderTodayRow} />
      <PagedRowGroup label="Coming up" items={upcomingRows} initialCount={2} renderRow={renderRow} />
      {(pastRows.length > 0 || hasEarlierRows) && (
        <RowGroup label="History">
          {pastRows.map(renderRow)}
          {hasEarlierRows && (
            <Button
              label="Show earlier"
              variant="text"
              onPress={() => setHistoryCount(historyCount + HISTORY_PAGE_SIZE)}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}

/** params: { recordId, dueAt? }. With dueAt, that dose's sheet is open. */
export function MedicationScreen({ navigation, route }) {
  const { recordId, dueAt } = route.params;
  const { medications, markMonths, now } = useMedications(useDog().id);
  const medication = medications.find(({ id }) => id === recordId);
  if (!medication) return <MissingRecordScreen title="Medication" />;

  const [openRow] = dueAt ? getDoseRows({ medication, markMonths, fromAt: dueAt, toAt: dueAt + 1, now }) : [];
  return (
    <Screen header={<DetailHeader title="Medication" isAboutDog />}>
      <SyncNotice />
      <MedicationSummaryCard medication={medication} now={now} />
      <DoseTimeline medication={medication} markMonths={markMonths} now={now} />
      {openRow && <DoseSheet row={openRow} onClose={() => navigation.setParams({ dueAt: null })} />}
    </Screen>
  );
}

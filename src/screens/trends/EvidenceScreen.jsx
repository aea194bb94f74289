import { useMemo } from "react";
import { EntryTypeDisc } from "@/components/entries/EntryTypeDisc";
import { Timeline } from "@/components/entries/Timeline";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { DetailHeader } from "@/components/ui/ScreenHeader";
import { buildLogRows } from "@/features/log/buildLogRows";
import { RANGE_OPTIONS } from "@/features/trends/createTrendPeriods";
import { useCalendar } from "@/hooks/useClock";
import { useDog } from "@/hooks/useDog";
import { useRecentEntries } from "@/hooks/useRecentEntries";

/** The entries behind a statement. params: { type, title, evidence, entryIds }. */
export function EvidenceScreen({ route }) {
  const { type, title, evidence, entryIds } = route.params;
  const { today, timeZone } = useCalendar();
  const { entries } = useRecentEntries(useDog().id, RANGE_OPTIONS.at(-1).value);
  const rows = useMemo(() => {
    const idSet = new Set(entryIds);
    return buildLogRows({
      entries: entries.filter((entry) => idSet.has(entry.id)),
      endAt: today.endAt,
      timeZone,
    });
  }, [entries, entryIds, timeZone, today]);

  return (
    <Screen isScrollable={false} header={<DetailHeader title="From the log" />}>
      <Timeline
        rows={rows}
        ListHeaderComponent={
          <RowGroup>
            <ListRow leading={<EntryTypeDisc type={type} />} title={title} subtitle={evidence} />
          </RowGroup>
        }
      />
    </Screen>
  );
}

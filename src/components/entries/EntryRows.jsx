import { DividedRows } from "@/components/ui/RowGroup";
import { useFormatter } from "@/hooks/useClock";
import { EntryRow } from "./EntryRow";
import { EntryTypeDisc } from "./EntryTypeDisc";

/** A short list of entries inside a card, each with its icon and time. */
export function EntryRows({ entries }) {
  const formatter = useFormatter();
  return (
    <DividedRows>
      {entries.map((entry) => (
        <EntryRow
          key={entry.id}
          entry={entry}
          leading={<EntryTypeDisc type={entry.type} />}
          timeText={formatter.formatRecentTime(entry.startAt)}
        />
      ))}
    </DividedRows>
  );
}

import { EntryTypeDisc } from "@/components/entries/EntryTypeDisc";
import { WalkEntriesCard } from "@/components/entries/WalkEntriesCard";
import { DetailsScreen } from "@/components/ui/DetailsScreen";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { describeEntryFields, formatEntryDuration } from "@/features/entries/describeEntry";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { useFormatter } from "@/hooks/useClock";
import { useMemberName } from "@/hooks/useDog";
import { formatInlineName } from "@/utils/text";

/** Another member's entry, as a caregiver sees it. */
export function EntryDetails({ entry }) {
  const formatter = useFormatter();
  const authorName = useMemberName(entry.dogId, entry.authorId);
  return (
    <DetailsScreen
      title="Entry"
      summary={
        <RowGroup>
          <ListRow
            leading={<EntryTypeDisc type={entry.type} />}
            title={ENTRY_TYPES[entry.type].label}
            subtitle={`Logged by ${formatInlineName(authorName)}`}
          />
        </RowGroup>
      }
      fields={[
        { label: "When", value: formatter.formatDateTime(entry.startAt) },
        {
          label: "How long",
          value: entry.endAt && formatEntryDuration(entry.type, entry.endAt - entry.startAt),
        },
        { label: "Details", value: describeEntryFields(entry) },
        { label: "Note", value: entry.note },
      ]}
      notice="Only the person who logged this, or the owner, can change it."
    >
      {entry.type === "walk" && <WalkEntriesCard walk={entry} />}
    </DetailsScreen>
  );
}

import { useSelector } from "react-redux";
import { Card } from "@/components/ui/Card";
import { getEntriesDuringWalk } from "@/features/log/describeEntryContext";
import { selectNearbyEntries } from "@/store/selectors/entrySelectors";
import { EntryRows } from "./EntryRows";

export function WalkEntriesCard({ walk, title = "On this walk" }) {
  const entries = getEntriesDuringWalk(
    walk,
    useSelector((state) => selectNearbyEntries(state, walk)),
  );
  if (entries.length === 0) return null;
  return (
    <Card title={title} hasRows>
      <EntryRows entries={entries} />
    </Card>
  );
}

import { useSelector } from "react-redux";
import { MissingRecordScreen } from "@/components/ui/DetailsScreen";
import { useDog } from "@/hooks/useDog";
import { useInitialSelection } from "@/hooks/useInitialSelection";
import { selectCanEditEntry, selectEntry } from "@/store/selectors/entrySelectors";
import { EntryDetails } from "./EntryDetails";
import { EntryForm } from "./EntryForm";

/** params: { entryId, shouldFocusNote? } for an existing entry, or { type, date? } for a new one. */
export function EntryScreen({ route }) {
  const { entryId, type, date, shouldFocusNote = false } = route.params;
  const dog = useDog();
  const entry = useInitialSelection((state) => (entryId ? selectEntry(state, dog.id, entryId) : null));
  const canEdit = useSelector((state) => !entry || selectCanEditEntry(state, entry));

  if (entryId && !entry) return <MissingRecordScreen title="Entry" />;
  if (!canEdit) return <EntryDetails entry={entry} />;
  return (
    <EntryForm
      dog={dog}
      entry={entry}
      initialType={type}
      initialDate={date}
      shouldFocusNote={shouldFocusNote}
    />
  );
}

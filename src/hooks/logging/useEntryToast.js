import { useNavigation } from "@react-navigation/native";
import { useDispatch, useStore } from "react-redux";
import { describeLoggedEntry } from "@/features/entries/describeEntry";
import { TIME_SHIFTS } from "@/features/entries/entryOptions";
import { getFieldRefinements } from "@/features/entries/getFieldRefinements";
import { useFormatter } from "@/hooks/useClock";
import { useToast } from "@/hooks/useToast";
import { ROUTES } from "@/navigation/routeNames";
import { selectMemberName } from "@/store/selectors/dogSelectors";
import { selectNameSuggestions, selectSimilarEntry } from "@/store/selectors/entrySelectors";
import { shiftEntryStart, updateEntry } from "@/store/thunks/entryThunks";
import { deleteRecord } from "@/store/thunks/recordThunks";

/** Returns a function that shows a logged entry with Undo, its one-tap refinements and any extraActions. */
export function useEntryToast() {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { showToast, hideToast } = useToast();

  function describeSimilarEntry(entry) {
    const similarEntry = selectSimilarEntry(store.getState(), entry);
    if (!similarEntry) return null;
    const authorName = selectMemberName(store.getState(), entry.dogId, similarEntry.authorId);
    return `${authorName} also logged this at ${formatter.formatTime(similarEntry.startAt)}`;
  }

  function openNoteForm(entry) {
    hideToast();
    navigation.navigate(ROUTES.entry, { entryId: entry.id, shouldFocusNote: true });
  }

  return function showEntryToast(entry, { extraActions = [], detail = describeSimilarEntry(entry) } = {}) {
    function shiftStart(shiftMs) {
      const shiftedEntry = dispatch(shiftEntryStart(entry, shiftMs));
      const isLimited = entry.startAt - shiftedEntry.startAt < shiftMs;
      showEntryToast(shiftedEntry, {
        extraActions,
        detail: isLimited ? "That’s when the one before it ended" : undefined,
      });
    }

    const getNames = (field) => selectNameSuggestions(store.getState(), entry.dogId, field);
    const timeActions = TIME_SHIFTS.map(({ label, shiftMs }) => ({
      label,
      onPress: () => shiftStart(shiftMs),
    }));
    const fieldActions = getFieldRefinements(entry, getNames).map(({ label, changes }) => ({
      label,
      onPress: () => showEntryToast(dispatch(updateEntry(entry, changes)), { extraActions }),
    }));
    const noteActions =
      entry.type === "note" ? [{ label: "Add text", onPress: () => openNoteForm(entry) }] : [];

    showToast({
      message: describeLoggedEntry(entry, formatter),
      detail,
      onUndo: () => dispatch(deleteRecord({ dogId: entry.dogId, collection: "entries", id: entry.id })),
      actionGroups: [timeActions, [...fieldActions, ...noteActions, ...extraActions]],
    });
  };
}

import { useDispatch } from "react-redux";
import { markDose } from "@/store/thunks/medicationThunks";
import { deleteRecord } from "@/store/thunks/recordThunks";
import { useFormatter } from "./useClock";
import { useServices } from "./useServices";
import { useToast } from "./useToast";

/** Returns a function that marks a dose row "given" or "skipped" and offers Undo. */
export function useMarkDose() {
  const dispatch = useDispatch();
  const formatter = useFormatter();
  const { haptics } = useServices();
  const { showToast } = useToast();

  return function markWithUndo(row, status, at) {
    const { dogId, id } = dispatch(markDose(row, status, at));
    haptics.playSuccess();
    showToast({
      message: `${row.medication.name} marked ${status}`,
      detail: `The dose due ${formatter.formatTimePhrase(row.dueAt)}`,
      onUndo: () => dispatch(deleteRecord({ dogId, collection: "doses", id })),
    });
  };
}

import { useDispatch } from "react-redux";
import { deleteRecord, restoreRecord } from "@/store/thunks/recordThunks";
import { useToast } from "./useToast";

/** Returns a function that deletes a record of the collection and shows `message` with Undo. */
export function useDeleteRecord(collection) {
  const dispatch = useDispatch();
  const { showToast } = useToast();

  return function deleteWithUndo({ dogId, id }, message) {
    dispatch(deleteRecord({ dogId, collection, id }));
    showToast({ message, onUndo: () => dispatch(restoreRecord({ dogId, collection, id })) });
  };
}

import { getWinningRemoteRecords } from "@/features/records/partitions";
import { recordDiscarded, remoteRecordsAccepted } from "@/store/actions";
import { selectPartitions } from "@/store/selectors/recordSelectors";
import { outboxItemRemoved } from "@/store/slices/outboxSlice";
import { wipeDog } from "./dogThunks";

export function mergeRemoteRecords({ dogId, collection, records }) {
  return (dispatch, getState) => {
    const winningRecords = getWinningRemoteRecords(selectPartitions(getState(), dogId, collection), records);
    if (winningRecords.length > 0)
      dispatch(remoteRecordsAccepted({ dogId, collection, records: winningRecords }));
  };
}

export function retrySync() {
  return (dispatch, getState, { syncEngine }) => syncEngine.retryNow();
}

/** Gives up an unsynced change and restores the server's copy. Rejects when the server is unreachable. */
export function discardChange(item) {
  return async (dispatch, getState, { database }) => {
    const { id, op, dogId, collection, recordId } = item;
    if (op === "createDog") {
      dispatch(wipeDog(dogId, "left"));
    } else if (op === "deleteDog") {
      dispatch(outboxItemRemoved(id));
    } else {
      const record = await database.getRecord({ dogId, collection, recordId });
      if (!(id in getState().outbox)) return;
      dispatch(
        record
          ? remoteRecordsAccepted({ dogId, collection, records: [record] })
          : recordDiscarded({ dogId, collection, recordId }),
      );
    }
  };
}

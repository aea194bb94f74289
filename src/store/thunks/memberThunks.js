import { ServiceError } from "@/features/errors/ServiceError";
import { selectUserId } from "@/store/selectors/sessionSelectors";
import { selectIsDogOperationPending, selectOutboxItems } from "@/store/selectors/syncSelectors";
import { wipeDog } from "./dogThunks";
import { mergeRemoteRecords } from "./syncThunks";

/** Resolves to { code, expiresAt }. */
export function createInvite(dogId) {
  return async (dispatch, getState, { callFunction }) => {
    if (selectIsDogOperationPending(getState(), dogId, "createDog")) {
      throw new ServiceError("unavailable", `Dog ${dogId} has not reached the server`);
    }
    return callFunction("createInvite", { dogId });
  };
}

/** Resolves to the dog's id once its profile is on this phone. Its records follow. */
export function joinWithCode(code) {
  return async (dispatch, getState, { callFunction, database }) => {
    const userId = selectUserId(getState());
    const { dogId } = await callFunction("joinWithCode", { code });
    const dog = await database.getRecord({ dogId, collection: "dogs", recordId: dogId });
    if (selectUserId(getState()) !== userId) {
      throw new ServiceError("unauthenticated", `User ${userId} signed out while joining dog ${dogId}`);
    }
    dispatch(mergeRemoteRecords({ dogId, collection: "dogs", records: [dog] }));
    return dogId;
  };
}

export function removeMember(dogId, userId) {
  return (dispatch, getState, { callFunction }) => callFunction("removeMember", { dogId, userId });
}

export function leaveDog(dogId) {
  return async (dispatch, getState, { syncEngine }) => {
    if (selectOutboxItems(getState()).some((item) => item.dogId === dogId)) {
      throw new ServiceError("unsynced-changes", `Leaving dog ${dogId} would lose its outbox items`);
    }
    await syncEngine.runWhilePaused(async () => {
      await dispatch(removeMember(dogId, selectUserId(getState())));
      dispatch(wipeDog(dogId, "left"));
    });
  };
}
